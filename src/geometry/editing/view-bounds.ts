import { getBoundsSize, getPointsBounds, mergeBounds } from '../figures/bounds';
import type { Bounds, Figure } from '../figures/figure';
import { toPoint } from '../figures/real-vector';

/** The factor by which the centre may enlarge the bounds. A flatter arc is shown without it. */
const MAX_GROWTH_RATIO = 3;

/** The bounds to keep in view: the outline, and the centre that an arc's radius is drawn from. */
export function getViewBounds({ bounds, center, vertices }: Figure): Bounds {
  if (vertices.length !== 2 || center === null) return bounds;
  const merged = mergeBounds(bounds, getPointsBounds([toPoint(center)]));
  return getBoundsSize(merged) <= MAX_GROWTH_RATIO * getBoundsSize(bounds) ? merged : bounds;
}
