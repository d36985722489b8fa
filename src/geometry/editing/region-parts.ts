import { expandBounds, isPointInBounds } from '../figures/bounds';
import type { Figure } from '../figures/figure';
import type { RegionOperation, RegionPart, Shape } from '../model/shape';

/** Bounds of tangent figures may differ by this fraction of their width through rounding. */
const BOUNDS_TOLERANCE = 1e-9;

/** A region starts from its first part, so that part is always added. */
export function normalizeParts(parts: readonly RegionPart[]): RegionPart[] {
  return parts.map((part, index) => (index === 0 ? { ...part, operation: 'add' } : part));
}

/** Removes the shape from the drawing and from every region. A region without parts goes too. */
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
  if (isWithinBounds(figure, base)) return [...parts, createPart(figure, 'subtract')];
  if (parts.length === 1 && isWithinBounds(base, figure)) {
    return [createPart(figure, 'add'), createPart(base, 'subtract')];
  }
  return [...parts, createPart(figure, 'add')];
}

function isWithinBounds({ bounds: inner }: Figure, { bounds: outer }: Figure): boolean {
  const bounds = expandBounds(outer, (outer.maxX - outer.minX) * BOUNDS_TOLERANCE);
  return (
    isPointInBounds({ x: inner.minX, y: inner.minY }, bounds) &&
    isPointInBounds({ x: inner.maxX, y: inner.maxY }, bounds)
  );
}
