import { measurePointPair } from '../../src/geometry/coordinates/point-pair';
import { parseStoredPoint } from '../../src/geometry/figures/real-vector';
import { resolveFigure } from '../../src/geometry/figures/resolve-figures';
import type { Measurement } from '../../src/geometry/results/measurement';
import { resolveRegionCase } from './region-case';
import {
  createCaseShape,
  InvalidCaseError,
  parseCasePoint,
  solveCaseShape,
  type SolveCase,
} from './solve-case';

export interface CaseMeasurements {
  readonly status: 'solved' | 'underdetermined';
  readonly solutions: readonly (readonly Measurement[])[];
}

export function measureCase(input: SolveCase): CaseMeasurements {
  if (input.shape === 'pointPair')
    return { status: 'solved', solutions: [measureCasePoints(input)] };
  if (input.shape === 'region') {
    return { status: 'solved', solutions: [resolveRegionCase(input).getMeasurements()] };
  }
  const shape = createCaseShape(input);
  if (shape.type === 'polygon') {
    return { status: 'solved', solutions: [resolveFigure(shape).getMeasurements()] };
  }
  const outcome = solveCaseShape(shape);
  return {
    status: outcome.status,
    solutions: outcome.solutions.map(({ measurements }) => measurements),
  };
}

function measureCasePoints({ vertices = [] }: SolveCase): readonly Measurement[] {
  const [from, to] = vertices.map(parseCasePoint).map(parseStoredPoint);
  if (!from || !to || vertices.length > 2) throw new InvalidCaseError('Enter two points');
  const { distance, midpointX, midpointY, slope } = measurePointPair(from, to);
  return [distance, midpointX, midpointY, slope];
}
