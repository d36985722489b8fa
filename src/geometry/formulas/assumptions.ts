import { memoizeByIdentity } from '../figures/memoize';
import { roundToStoredValue } from '../input/stored-value';
import type { StoredValue } from '../model/shape';
import { getQuantity } from './compile-system';
import type { CompiledSystem } from './compile-system';
import { findDrawableFigures, findFigures, getVariable } from './find-figures';
import { createGivens, indexGivens } from './givens';
import type { Given } from './givens';
import type { Problem } from './propagation';
import type { Quantity } from './shape-parameters';
import { getDefaultSymbolNode } from './symbols';
import type { Variables } from './variable';

const FALLBACK_ANGLES = [60, 90, 45, 120, 30, 150, 15, 5, 175, 1];
const LENGTH_FACTORS = [1, 0.7, 1.4, 0.4, 2, 0.85, 1.2, 3, 0.1, 6, 0.01];
/** Bounds the time that impossible givens take. */
const MAX_ATTEMPT_COUNT = 80;

type StoredValues = Readonly<Record<string, StoredValue>>;

export interface Example {
  readonly assumedValues: StoredValues;
  readonly figure: Variables;
}

/** The figure that the system's example givens describe. */
export const getTypicalFigure = memoizeByIdentity((system: CompiledSystem): Variables => {
  const problem: Problem = { system, getSymbolNode: getDefaultSymbolNode };
  const givens = createGivens(problem, system.equations.exampleGivens);
  const [figure] = findFigures(problem, indexGivens(givens)).figures;
  if (!figure) throw new Error(`The exampleGivens of a ${system.parameters.noun} have no solution`);
  return figure;
});

/** Completes `givens` to a figure: with `preferredValues` where they fit, else with typical values. */
export function findExample(
  problem: Problem,
  givens: readonly Given[],
  missingCount: number,
  preferredValues: StoredValues,
): Example | null {
  const { parameters } = problem.system;
  const scale = estimateScale(problem.system, givens);
  let attemptCount = 0;

  const extendAssumptions = (
    assumedValues: StoredValues,
    remainingCount: number,
  ): Example | null => {
    if (attemptCount++ >= MAX_ATTEMPT_COUNT) return null;
    const allGivens = indexGivens([...createGivens(problem, assumedValues), ...givens]);
    const { figures, partialBranches } = findDrawableFigures(problem, allGivens);
    if (figures[0]) return { assumedValues, figure: figures[0] };
    if (remainingCount === 0 || partialBranches.length === 0) return null;

    for (const key of parameters.assumableKeys) {
      const quantity = getQuantity(parameters, key);
      if (partialBranches.some((branch) => branch[quantity.symbol])) continue;
      for (const value of listCandidates(problem.system, quantity, scale)) {
        const example = extendAssumptions({ ...assumedValues, [key]: value }, remainingCount - 1);
        if (example) return example;
      }
    }
    return null;
  };

  const hasPreferredValues = Object.keys(preferredValues).length === missingCount;
  return (
    (hasPreferredValues ? extendAssumptions(preferredValues, 0) : null) ??
    extendAssumptions({}, missingCount)
  );
}

/** The geometric mean of the givens' sizes, relative to the typical figure. */
function estimateScale(system: CompiledSystem, givens: readonly Given[]): number {
  const logRatios = givens.flatMap(({ quantity: { symbol, dimension }, variable: { value } }) => {
    if ((dimension !== 'length' && dimension !== 'area') || value.isZero()) return [];
    const logRatio = Math.log(
      value.float / getVariable(getTypicalFigure(system), symbol).value.float,
    );
    return [dimension === 'area' ? logRatio / 2 : logRatio];
  });
  return Math.exp(logRatios.reduce((sum, logRatio) => sum + logRatio / logRatios.length, 0));
}

function listCandidates(system: CompiledSystem, quantity: Quantity, scale: number): string[] {
  const typicalValue = getVariable(getTypicalFigure(system), quantity.symbol).value.float;
  switch (quantity.dimension) {
    case 'angle':
      return [...new Set([Math.round(typicalValue), ...FALLBACK_ANGLES])].map(String);
    case 'length':
      return LENGTH_FACTORS.map((factor) => roundToTwoDigits(typicalValue * scale * factor));
    case 'ratio':
      return [roundToTwoDigits(typicalValue), '0'];
    default:
      return [roundToTwoDigits(typicalValue)];
  }
}

function roundToTwoDigits(value: number): string {
  return roundToStoredValue(value, Math.max(0, 1 - Math.floor(Math.log10(value))));
}
