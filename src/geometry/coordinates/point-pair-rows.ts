import type { Real } from '../exact/real';
import type { RealPoint } from '../figures/figure';
import { areRealPointsEqual } from '../figures/real-vector';
import { createKnownResult } from '../formulas/known-result';
import type { DisplayOptions } from '../model/display-options';
import { createSymbol } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { createCoordinatesRow, createEquationDisplay } from '../results/composite-rows';
import { appendSignedTerm, createLinearTerm } from '../results/equation-terms';
import { createMeasurementRow, createReasonDisplay } from '../results/measurement-row';
import type { ReasonDisplay, ResultRow, ValueDisplay } from '../results/result-row';
import type { ValueFormatter } from '../results/value-format';
import { createPointVariables, deriveIntercept, deriveSlope } from './point-formulas';
import { SAME_POINT_REASON, measurePointPair } from './point-pair';

const X_NODE = createSymbol('x');
const Y_NODE = createSymbol('y');

/** Distance, midpoint, slope and the equation of the line. */
export function getPointPairRows(
  from: RealPoint,
  to: RealPoint,
  options: DisplayOptions,
): ResultRow[] {
  const { distance, midpointX, midpointY, slope } = measurePointPair(from, to);
  return [
    createMeasurementRow(distance, options),
    createCoordinatesRow('midpoint', 'Midpoint', [midpointX, midpointY], options),
    createMeasurementRow(slope, options),
    {
      key: 'line',
      label: 'Line',
      isGiven: false,
      getDisplay: () => getLineDisplay(from, to, options),
    },
  ];
}

function getLineDisplay(
  from: RealPoint,
  to: RealPoint,
  options: DisplayOptions,
): ValueDisplay | ReasonDisplay {
  if (areRealPointsEqual(from, to)) {
    return createReasonDisplay(SAME_POINT_REASON);
  }
  if (from.x.equals(to.x)) {
    return createEquationDisplay(
      {
        buildSides: (formatValue) => [X_NODE, formatValue(from.x)],
        title: 'The points have the same x-coordinate, so the line is vertical',
      },
      options,
    );
  }
  const first = createPointVariables({ name: '1', position: from });
  const slope = deriveSlope(first, createPointVariables({ name: '2', position: to }));
  const intercept = deriveIntercept(first, slope);
  return createEquationDisplay(
    {
      buildSides: (formatValue) => [
        Y_NODE,
        buildLinearExpression(slope.value, intercept.value, formatValue),
      ],
      title: 'Write y = mx + b',
      derivation: createKnownResult(intercept),
    },
    options,
  );
}

function buildLinearExpression(
  slope: Real,
  intercept: Real,
  formatValue: ValueFormatter,
): MathNode {
  if (slope.isZero()) return formatValue(intercept);
  return appendSignedTerm(createLinearTerm(slope, X_NODE, formatValue), intercept, formatValue);
}
