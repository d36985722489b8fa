import type { Real } from '../exact/real';
import { getPiReal, isWithinPiTolerance, substitutePi } from '../exact/substitute-pi';
import type { DisplayOptions } from '../model/display-options';
import { createConstant, listVariables, mapLeaves } from './expression';
import type { Expression } from './expression';
import { evaluateSource, getBoundExpression } from './variable';
import type { FormulaSource, Variable } from './variable';

/**
 * Returns the value of `variable` as worked out with `options.piValue`. It is `variable.value`
 * itself for a dimension other than length and area, where π cancels, and where the value would
 * change by more than 1%.
 */
export function getDisplayedValue(variable: Variable, options: DisplayOptions): Real {
  const { value, source, dimension } = variable;
  if (options.piValue === 'pi' || (dimension !== 'length' && dimension !== 'area')) return value;
  if (source.kind === 'result') return source.result.getDisplayedValue(options);
  if (source.kind === 'given') return substitutePi(value, options.piValue);
  if (!source.isApproximation && substitutePi(value, options.piValue) === value) return value;

  const displayedValue = evaluateSource(source, substituteValues(source, options));
  const isChanged = displayedValue.toNumber() !== value.toNumber();
  return isChanged && isWithinPiTolerance(displayedValue, value) ? displayedValue : value;
}

/** Replaces the variables of `source`, and its π, with their values under `options.piValue`. */
export function substituteValues(source: FormulaSource, options: DisplayOptions): Expression {
  const expression = getBoundExpression(source);
  // The π that converts an angle from radians must cancel the true π in that angle's degrees.
  const hasRadianAngle = listVariables(expression).some(
    (input) => input.dimension === 'angle' && input.value.hasPi,
  );
  const isPiReplaced = options.piValue !== 'pi' && !hasRadianAngle;
  return mapLeaves(expression, (leaf) => {
    if (leaf.kind === 'variable') {
      return createConstant(getDisplayedValue(leaf, options), leaf.dimension === 'angle');
    }
    return leaf.kind === 'pi' && isPiReplaced ? createConstant(getPiReal(options.piValue)) : leaf;
  });
}
