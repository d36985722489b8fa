import { getCyclicItem } from '../figures/cyclic-list';
import type { Figure, Point } from '../figures/figure';
import { memoizeByIdentity } from '../figures/memoize';
import { getCrossProduct, getDotProduct, getDistance, subtractPoints } from '../figures/vector';
import { getCornerPoints } from './figure-triangle';
import type { CenterName } from './triangle-centers';

/** The centres of a triangle in floats, for drawing on every frame. */
export const getCenterPositions = memoizeByIdentity((figure: Figure): Record<CenterName, Point> => {
  const points = getCornerPoints(figure);
  const a = getCyclicItem(points, 0);
  const b = getCyclicItem(points, 1);
  const c = getCyclicItem(points, 2);
  const ab = subtractPoints(b, a);
  const ac = subtractPoints(c, a);
  const getBarycenter = (weightA: number, weightB: number, weightC: number): Point => {
    const weightSum = weightA + weightB + weightC;
    return {
      x: a.x + (ab.x * weightB + ac.x * weightC) / weightSum,
      y: a.y + (ab.y * weightB + ac.y * weightC) / weightSum,
    };
  };
  // A sliver can be collinear in floats; its circumcentre is then far off screen, but finite.
  const determinant = 2 * getCrossProduct(ab, ac) || Number.EPSILON;
  const squaredAb = getDotProduct(ab, ab);
  const squaredAc = getDotProduct(ac, ac);
  const offsetX = (squaredAb * ac.y - squaredAc * ab.y) / determinant;
  const offsetY = (squaredAc * ab.x - squaredAb * ac.x) / determinant;
  return {
    G: getBarycenter(1, 1, 1),
    H: { x: b.x + ac.x - 2 * offsetX, y: b.y + ac.y - 2 * offsetY },
    I: getBarycenter(getDistance(b, c), getDistance(c, a), getDistance(a, b)),
    O: { x: a.x + offsetX, y: a.y + offsetY },
  };
});
