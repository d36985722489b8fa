import type { RealPoint } from '../figures/figure';
import { areRealPointsEqual } from '../figures/real-vector';
import { LazyMeasurement } from '../results/lazy-measurement';
import type { Measurement } from '../results/measurement';
import { createUnavailableResult } from '../results/unavailable-result';
import {
  createPointVariables,
  deriveDistance,
  deriveMidpointCoordinate,
  deriveSlope,
} from './point-formulas';

export const SAME_POINT_REASON = 'needs two different points';

export interface PointPairMeasurements {
  readonly distance: Measurement;
  readonly midpointX: Measurement;
  readonly midpointY: Measurement;
  readonly slope: Measurement;
}

export function measurePointPair(from: RealPoint, to: RealPoint): PointPairMeasurements {
  const first = createPointVariables({ name: '1', position: from });
  const second = createPointVariables({ name: '2', position: to });
  return {
    distance: new LazyMeasurement('distance', 'Distance', 'length', () =>
      deriveDistance(first, second, 'd'),
    ),
    midpointX: new LazyMeasurement('midpointX', 'Midpoint x', 'length', () =>
      deriveMidpointCoordinate(first, second, 'x'),
    ),
    midpointY: new LazyMeasurement('midpointY', 'Midpoint y', 'length', () =>
      deriveMidpointCoordinate(first, second, 'y'),
    ),
    slope: new LazyMeasurement('slope', 'Slope', 'ratio', () => {
      if (areRealPointsEqual(from, to)) return createUnavailableResult(SAME_POINT_REASON);
      if (from.x.equals(to.x)) return createUnavailableResult('undefined slope');
      return deriveSlope(first, second);
    }),
  };
}
