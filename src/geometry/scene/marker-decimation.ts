import type { Point } from '../figures/figure';
import type { InteractionHandle } from './handle-nodes';
import { unprojectPoint } from './scene-context';
import type { Rectangle } from './scene-node';
import type { Viewport } from './viewport';

/** A handle, or a point that can be picked. */
type Marker = Partial<InteractionHandle> & { readonly position: Point };

/** In points: the width of a handle, and the distance that keeps very many of them legible. */
const MIN_SPACING = 13;
const MIN_DENSE_SPACING = 18;
const MAX_SPARSE_MARKER_COUNT = 64;
/** Exceeds the number of grid columns in any screen area. */
const MAX_COLUMN_COUNT = 2 ** 12;

/**
 * The `markers` within the screen `area` that do not overlap the one before, and of very many at most
 * one in each cell of a grid. An active or rotation handle always stays. The others can still be grabbed.
 */
export function decimateMarkers<Item extends Marker>(
  markers: readonly Item[],
  area: Rectangle,
  viewport: Viewport,
): Item[] {
  const isDense = markers.length > MAX_SPARSE_MARKER_COUNT;
  const spacing = (isDense ? MIN_DENSE_SPACING : MIN_SPACING) / viewport.pointsPerUnit;
  const min = unprojectPoint(viewport, { x: area.left, y: area.bottom });
  const max = unprojectPoint(viewport, { x: area.right, y: area.top });
  const occupiedCells = new Set<number>();
  let previousX = Infinity;
  let previousY = Infinity;
  return markers.filter(({ position: { x, y }, kind, isActive }) => {
    if (x < min.x || x > max.x || y < min.y || y > max.y) return false;
    const deltaX = x - previousX;
    const deltaY = y - previousY;
    const isRequired = isActive === true || kind === 'rotation';
    if (!isRequired && deltaX * deltaX + deltaY * deltaY < spacing * spacing) return false;
    if (isDense && !isRequired) {
      const cell = Math.floor(y / spacing) * MAX_COLUMN_COUNT + Math.floor(x / spacing);
      if (occupiedCells.has(cell)) return false;
      occupiedCells.add(cell);
    }
    previousX = x;
    previousY = y;
    return true;
  });
}
