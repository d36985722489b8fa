import type { Figure } from '../figures/figure';
import { toStoredPoint } from '../figures/real-vector';
import type { Shape } from '../model/shape';
import { remapLabelOverrides } from './label-remapping';

/** True for a polygon of any kind, a line segment or a point. A region's corners are derived. */
export function hasOwnVertices(figure: Figure): boolean {
  return (
    figure.shape.parts.length === 0 &&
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
