import { isPointInsideContours } from '../figures/containment';
import type { Figure } from '../figures/figure';
import { sampleEdge, toFloatEdge } from '../figures/float-edge';
import type { RegionOperation, RegionPart, Shape } from '../model/shape';
import { isPointNearOutline } from './hit-testing';

const SAMPLES_PER_EDGE = 12;
const MAX_SAMPLE_COUNT = 64;
/** A point of contact may lie outside by this fraction of the figure's width, through rounding. */
const TANGENCY_TOLERANCE = 1e-9;

/** A region starts from its first part, so that part is always added. */
export function normalizeParts(parts: readonly RegionPart[]): RegionPart[] {
  return parts.map((part, index) => (index === 0 ? { ...part, operation: 'add' } : part));
}

/** Removes the shape from the drawing and from every region. A region without parts is removed too. */
export function removeShape(shapes: readonly Shape[], shapeId: string): Shape[] {
  return shapes.flatMap((shape) => {
    if (shape.id === shapeId) return [];
    const parts = shape.parts.filter((part) => part.shapeId !== shapeId);
    if (parts.length === shape.parts.length) return [shape];
    return parts.length === 0 ? [] : [{ ...shape, parts: normalizeParts(parts) }];
  });
}

/**
 * `parts` with `figure` in its usual role: subtracted when it lies within `base`, the shape that
 * a lone `base` is subtracted from when it surrounds `base`, and otherwise added.
 */
export function appendPart(
  parts: readonly RegionPart[],
  base: Figure,
  figure: Figure,
): RegionPart[] {
  const createPart = ({ shape }: Figure, operation: RegionOperation): RegionPart => ({
    shapeId: shape.id,
    operation,
  });
  if (isFigureWithin(figure, base)) return [...parts, createPart(figure, 'subtract')];
  if (parts.length === 1 && isFigureWithin(base, figure)) {
    return [createPart(figure, 'add'), createPart(base, 'subtract')];
  }
  return [...parts, createPart(figure, 'add')];
}

/** Decided on a sample of the outline: it only chooses the operation that the user starts from. */
function isFigureWithin(inner: Figure, outer: Figure): boolean {
  const points = inner.contours.flatMap(({ edges }) =>
    edges.flatMap((edge) => sampleEdge(toFloatEdge(edge), SAMPLES_PER_EDGE)),
  );
  const stride = Math.ceil(points.length / MAX_SAMPLE_COUNT);
  const tolerance = (outer.bounds.maxX - outer.bounds.minX) * TANGENCY_TOLERANCE;
  return points
    .filter((_, index) => index % stride === 0)
    .every(
      (point) =>
        isPointInsideContours(point, outer.contours) || isPointNearOutline(point, outer, tolerance),
    );
}
