import { Real } from '../exact/real';
import type { Figure, RealPoint } from '../figures/figure';
import { parseStoredPoint, toStoredPoint } from '../figures/real-vector';
import { isIdentityTransform, toWorldPoint } from '../figures/transform';
import { parseStoredValue } from '../input/stored-value';
import { IDENTITY_TRANSFORM } from '../model/shape';
import type { Shape, StoredPoint } from '../model/shape';
import { remapLabelOverrides } from './label-remapping';

const RIGHT_ANGLE = Real.fromInteger(90);

/** True for a polygon of any kind, a line segment or a point. A region's corners are derived. */
export function hasOwnVertices(figure: Figure): boolean {
  return (
    figure.shape.parts.length === 0 &&
    figure.contours.every(({ edges }) => edges.every((edge) => edge.kind === 'line'))
  );
}

/** The same figure as a shape that stores its vertices. `figure` must have its own vertices. */
export function convertToFreeShape(figure: Figure): Shape {
  const { shape } = figure;
  if (shape.vertices.length > 0) return shape;
  const polygon = applyTransformToVertices({
    ...shape,
    type: 'polygon',
    mode: 'free',
    givens: {},
    convertedInputs: {},
    variant: null,
    solutionIndex: 0,
    assumedValues: {},
    vertices: figure.localGeometry.vertices.map(({ position }) => toStoredPoint(position)),
  });
  return remapLabelOverrides(figure, polygon);
}

/**
 * Stores world coordinates in place of local ones, so that steps quote the coordinates on the
 * canvas. An oblique rotation, or a transform that would cost exactness, stays a transform.
 */
export function applyTransformToVertices(shape: Shape): Shape {
  const { transform, vertices } = shape;
  if (vertices.length === 0 || isIdentityTransform(transform)) return shape;
  if (parseStoredValue(transform.rotation).divide(RIGHT_ANGLE).toInteger() === null) return shape;
  const worldVertices = vertices.map((vertex) => toWorldPoint(transform, parseStoredPoint(vertex)));
  return storeWorldVertices(shape, worldVertices) ?? shape;
}

/** `shape` with `worldVertices` and no transform, or null when an exact vertex would turn inexact. */
export function storeWorldVertices(
  shape: Shape,
  worldVertices: readonly RealPoint[],
): Shape | null {
  const vertices = worldVertices.map(toStoredPoint);
  if (countExactValues(vertices) < countExactValues(shape.vertices)) return null;
  return { ...shape, vertices, transform: IDENTITY_TRANSFORM };
}

function countExactValues(points: readonly StoredPoint[]): number {
  return points.reduce(
    (count, { x, y }) => count + Number(typeof x === 'string') + Number(typeof y === 'string'),
    0,
  );
}
