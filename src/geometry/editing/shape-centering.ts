import { getBoundsCenter } from '../figures/bounds';
import { toPoint, subtractRealPoints } from '../figures/real-vector';
import { resolveFigure } from '../figures/resolve-figures';
import { addPoints, subtractPoints } from '../figures/vector';
import type { Point } from '../figures/figure';
import type { Background } from '../model/drawing';
import type { Shape } from '../model/shape';
import { getPosition, translateShape } from './shape-transforms';
import { getGridPoint } from './snapping';
import { getViewBounds } from './view-bounds';

/** Centres `shape` on the world point `center`, as nearly as its origin on a snap point allows. */
export function centerShapeAt(
  shape: Shape,
  center: Point,
  background: Background,
  baseScale: number,
): Shape {
  const origin = getPosition(shape);
  const offset = subtractPoints(center, getBoundsCenter(getViewBounds(resolveFigure(shape))));
  const target = getGridPoint(addPoints(toPoint(origin), offset), background, baseScale);
  return translateShape(shape, subtractRealPoints(target, origin));
}
