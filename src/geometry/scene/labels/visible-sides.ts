import { getPointsBounds, isPointInBounds } from '../../figures/bounds';
import type { Bounds, Vertex } from '../../figures/figure';
import { unmapPoint, type Matrix } from '../../figures/matrix';
import { toPoint } from '../../figures/real-vector';
import type { Rectangle } from '../scene-node';

/**
 * The index of the first vertex of each side that has an end within the screen `area`, and under a
 * rotation of some more. `matrix` maps the polygon's `vertices` to the screen.
 */
export function findVisibleSides(
  vertices: readonly Vertex[],
  matrix: Matrix,
  area: Rectangle,
): number[] {
  const bounds = unprojectRectangle(matrix, area);
  const insideFlags = vertices.map(({ position }) => isPointInBounds(toPoint(position), bounds));
  const indexes: number[] = [];
  insideFlags.forEach((isStartInside, index) => {
    if (isStartInside || insideFlags[(index + 1) % insideFlags.length]) indexes.push(index);
  });
  return indexes;
}

/** Encloses the local points that `matrix` maps into the rectangle. */
function unprojectRectangle(matrix: Matrix, { left, top, right, bottom }: Rectangle): Bounds {
  return getPointsBounds(
    [left, right].flatMap((x) => [top, bottom].map((y) => unmapPoint(matrix, { x, y }))),
  );
}
