import { Real } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Figure, RealPoint } from '../figures/figure';
import { memoizeByIdentity } from '../figures/memoize';
import {
  addRealPoints,
  areRealPointsEqual,
  getRealCrossProduct,
  getRealDistance,
  getRealUnitDirection,
  scaleRealPoint,
  subtractRealPoints,
  toPoint,
} from '../figures/real-vector';
import { getDistance, projectOntoLine } from '../figures/vector';
import { WorldFigure } from '../figures/world-figure';
import { IDENTITY_TRANSFORM } from '../model/shape';
import { getMeasurementsByKey } from '../results/measurement-index';
import {
  getCornerPoints,
  getCornerVertex,
  getFigureCorners,
  getTriangleCenters,
  isTriangle,
} from './figure-triangle';
import { deriveTriangleCenters, toRealPoint } from './triangle-centers';

/** In world coordinates. */
export interface RealCircle {
  readonly center: RealPoint;
  readonly radius: Real;
}

/** The deviation, relative to the radius, up to which a corner or side lies on a circle. */
const CIRCLE_TOLERANCE = 1e-6;

export const INRADIUS_KEYS = ['inradius', 'apothem'];
export const CIRCUMRADIUS_KEYS = ['circumradius'];

/** The circle through all corners of the outline as drawn, or null when it is not cyclic. */
export const findCircumcircle = memoizeByIdentity((figure: Figure): RealCircle | null => {
  if (!isConvexPolygon(figure)) return null;
  const centers = isTriangle(figure)
    ? getTriangleCenters(figure)
    : deriveTriangleCenters(
        getSpreadIndexes(figure).map((index) => getCornerVertex(figure, index)),
      );
  const center = toRealPoint(centers.O());
  const radius = getRealDistance(center, getCornerVertex(figure, 0).position);
  const floatCenter = toPoint(center);
  const isCyclic =
    isTriangle(figure) ||
    getCornerPoints(figure).every((point) =>
      isWithinTolerance(getDistance(floatCenter, point), radius),
    );
  return isCyclic ? { center, radius } : null;
});

/** The circle that touches all sides of the outline as drawn, or null when it is not tangential. */
export const findIncircle = memoizeByIdentity((figure: Figure): RealCircle | null => {
  if (!isConvexPolygon(figure)) return null;
  const center = isTriangle(figure)
    ? toRealPoint(getTriangleCenters(figure).I())
    : intersectBisectors(figure);
  const start = getCornerVertex(figure, 0).position;
  const direction = getRealUnitDirection(start, getCornerVertex(figure, 1).position);
  const radius = getRealCrossProduct(direction, subtractRealPoints(center, start)).abs();
  const floatCenter = toPoint(center);
  const isTangential =
    isTriangle(figure) ||
    getCornerPoints(figure).every((point, index, points) => {
      const foot = projectOntoLine(floatCenter, point, getCyclicItem(points, index + 1));
      return isWithinTolerance(getDistance(floatCenter, foot), radius);
    });
  return isTangential ? { center, radius } : null;
});

/** The incircle in its simplest exact form; null when there is none or it rests on assumptions. */
export function getIncircle(figure: Figure): RealCircle | null {
  return simplifyCircle(figure, findIncircle, INRADIUS_KEYS);
}

/** Like `getIncircle`, for the circumcircle. */
export function getCircumcircle(figure: Figure): RealCircle | null {
  return simplifyCircle(figure, findCircumcircle, CIRCUMRADIUS_KEYS);
}

/** The indexes of three corners that are far apart, and so determine a circle accurately. */
export function getSpreadIndexes(figure: Figure): number[] {
  const cornerCount = getFigureCorners(figure).length;
  return [0, 1, 2].map((third) => Math.floor((third * cornerCount) / 3));
}

/** The centre and radius can be exact where the vertices are not: in a heptagon, or once rotated. */
function simplifyCircle(
  figure: Figure,
  findCircle: (figure: Figure) => RealCircle | null,
  radiusKeys: readonly string[],
): RealCircle | null {
  const circle = findCircle(figure);
  if (circle === null || figure.isExample) return null;
  const measurements = getMeasurementsByKey(figure.localGeometry);
  const result = radiusKeys.map((key) => measurements.get(key)).find(Boolean)?.result;
  const { center, shape, localGeometry } = figure;
  const findLocalRadius = (): Real | undefined =>
    findCircle(new WorldFigure(shape, localGeometry, IDENTITY_TRANSFORM))?.radius;
  return {
    center: center && areRealPointsEqual(center, circle.center) ? center : circle.center,
    radius: result?.status === 'known' ? result.value : (findLocalRadius() ?? circle.radius),
  };
}

function isConvexPolygon(figure: Figure): boolean {
  const corners = getFigureCorners(figure);
  return corners.length > 0 && !corners.some(({ isReflex }) => isReflex);
}

function isWithinTolerance(distance: number, radius: Real): boolean {
  return Math.abs(distance - radius.float) <= CIRCLE_TOLERANCE * radius.float;
}

/** Where the angle bisectors at the first two corners of a convex polygon meet. */
function intersectBisectors(figure: Figure): RealPoint {
  const getPosition = (index: number): RealPoint => getCornerVertex(figure, index).position;
  const getBisector = (index: number): RealPoint => {
    const corner = getPosition(index);
    return addRealPoints(
      getRealUnitDirection(corner, getPosition(index - 1)),
      getRealUnitDirection(corner, getPosition(index + 1)),
    );
  };
  const start = getPosition(0);
  const [first, second] = [getBisector(0), getBisector(1)];
  const side = subtractRealPoints(getPosition(1), start);
  const parameter = getRealCrossProduct(side, second).divide(getRealCrossProduct(first, second));
  return addRealPoints(start, scaleRealPoint(first, parameter));
}
