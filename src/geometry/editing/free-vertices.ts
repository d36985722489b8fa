import type { Figure } from '../figures/figure';
import { isExactPoint, parseStoredPoint, toStoredPoint } from '../figures/real-vector';
import { toWorldPoint } from '../figures/transform';
import { IDENTITY_TRANSFORM, isRegion } from '../model/shape';
import type { Shape, StoredPoint } from '../model/shape';
import { remapLabelOverrides } from './label-remapping';

/** True for a polygon of any kind, a line segment or a point. A region's corners are derived. */
export function hasOwnVertices(figure: Figure): boolean {
  return (
    !isRegion(figure.shape) &&
    figure.contours.every(({ edges }) => edges.every((edge) => edge.kind === 'line'))
  );
}

/**
 * The same figure as a shape that stores its vertices. They stay local, so that a rotation costs no
 * exactness. `figure` must have its own vertices.
 */
export function convertToFreeShape(figure: Figure): Shape {
  const { shape } = figure;
  if (shape.vertices.length > 0) return shape;
  return remapLabelOverrides(figure, {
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
}

/**
 * Like `convertToFreeShape`, for a vertex that is about to get world coordinates. They would turn
 * approximate in the frame of a shape that is rotated by 37°, so such a transform is applied first.
 */
export function prepareVertexMove(figure: Figure): Shape {
  const shape = convertToFreeShape(figure);
  const toWorldVertex = (vertex: StoredPoint): StoredPoint =>
    toStoredPoint(toWorldPoint(shape.transform, parseStoredPoint(vertex)));
  if (isExactPoint(toWorldVertex({ x: '1', y: '0' }))) return shape;
  return { ...shape, vertices: shape.vertices.map(toWorldVertex), transform: IDENTITY_TRANSFORM };
}
