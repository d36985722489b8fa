import type { Real } from '../../src/geometry/exact/real';
import type { Figure } from '../../src/geometry/figures/figure';
import { resolveFigure } from '../../src/geometry/figures/resolve-figures';
import { createShape } from '../../src/geometry/model/shape';
import type {
  RegionOperation,
  Shape,
  ShapeType,
  StoredValue,
} from '../../src/geometry/model/shape';
import type { KnownResult, Measurement } from '../../src/geometry/results/measurement';
import { formatExact, parseStoredPoints } from './figure-fixtures';

export type Part = readonly [RegionOperation, Shape];
export type Pose = readonly [
  x: StoredValue,
  y: StoredValue,
  rotation?: StoredValue,
  isReflected?: boolean,
];

export function createPosedShape(
  type: ShapeType,
  givens: Shape['givens'],
  pose: Pose = ['0', '0'],
): Shape {
  const [x, y, rotation = '0', isReflected = false] = pose;
  return createShape({
    id: '',
    type,
    givens,
    transform: { position: { x, y }, rotation, isReflected },
  });
}

/** `coordinates` lists exact points as "0,0 4,0 0,3". */
export function createPolygon(coordinates: string): Shape {
  return createShape({ id: '', type: 'polygon', vertices: parseStoredPoints(coordinates) });
}

export function resolveRegionFigure(parts: readonly Part[]): Figure {
  const shapes = parts.map(([, shape], index) => ({ ...shape, id: String(index) }));
  const regionParts = parts.map(([operation], index) => ({ shapeId: String(index), operation }));
  return resolveFigure(createShape({ id: 'region', type: 'region', parts: regionParts }), shapes);
}

export function findResult(figure: Figure, key: string): Measurement['result'] | undefined {
  return figure.getMeasurements().find((measurement) => measurement.key === key)?.result;
}

export function getKnownResult(figure: Figure, key: string): KnownResult {
  const result = findResult(figure, key);
  if (result?.status !== 'known') throw new Error(`${key} is unavailable: ${result?.reason ?? ''}`);
  return result;
}

export function getArea(parts: readonly Part[]): Real {
  return getKnownResult(resolveRegionFigure(parts), 'area').value;
}

export function createCircle(radius: string, pose?: Pose): Shape {
  return createPosedShape('circle', { radius }, pose);
}

export function createRectangle(width: string, height: string, pose?: Pose): Shape {
  return createPosedShape('rectangle', { width, height }, pose);
}

export function createEllipse(semiAxisA: string, semiAxisB: string, pose?: Pose): Shape {
  return createPosedShape('ellipse', { semiAxisA, semiAxisB }, pose);
}

export function formatExactResult(figure: Figure, key: string): string | null {
  return formatExact(getKnownResult(figure, key).value);
}
