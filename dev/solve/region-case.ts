import type { Figure } from '../../src/geometry/figures/figure';
import {
  parseStoredPoint,
  subtractRealPoints,
  toStoredPoint,
} from '../../src/geometry/figures/real-vector';
import { resolveFigure } from '../../src/geometry/figures/resolve-figures';
import {
  createShape,
  REGION_OPERATIONS,
  type RegionPart,
  type Shape,
} from '../../src/geometry/model/shape';
import {
  createCaseShape,
  InvalidCaseError,
  parseCasePoint,
  parseCaseValue,
  solveCaseShape,
  type CasePart,
  type SolveCase,
} from './solve-case';

export function resolveRegionCase({ id, parts = [] }: SolveCase): Figure {
  if (parts.length === 0) throw new InvalidCaseError('Pick the shapes to combine');
  const region = createShape({ id, type: 'region', parts: parts.map(createRegionPart) });
  const figure = resolveFigure(region, parts.map(createPartShape));
  for (const { result } of figure.getMeasurements()) {
    if (result.status === 'unavailable') throw new InvalidCaseError(result.reason);
  }
  return figure;
}

function createRegionPart(part: CasePart, index: number): RegionPart {
  const operation = REGION_OPERATIONS.find((candidate) => candidate === part.operation);
  if (!operation) throw new InvalidCaseError(`There is no operation "${part.operation}"`);
  return { shapeId: `part-${index}`, operation };
}

function createPartShape(part: CasePart, index: number): Shape {
  const shape = completeShape(createCaseShape({ ...part, id: `part-${index}` }));
  const transform = { ...shape.transform, rotation: parseCaseValue(part.rotation ?? '0', 'angle') };
  const { center } = resolveFigure({ ...shape, transform });
  if (!part.center || !center) return { ...shape, transform };
  const position = toStoredPoint(
    subtractRealPoints(parseStoredPoint(parseCasePoint(part.center)), center),
  );
  return { ...shape, transform: { ...transform, position } };
}

function completeShape(shape: Shape): Shape {
  if (shape.type === 'polygon') return shape;
  const outcome = solveCaseShape(shape);
  return outcome.status === 'solved' ? shape : { ...shape, assumedValues: outcome.assumedValues };
}
