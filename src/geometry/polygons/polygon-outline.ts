import type { Real } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Figure, RealPoint, ShapeGeometry } from '../figures/figure';
import { memoizeByIdentity } from '../figures/memoize';
import {
  getCosineSign,
  getRealDotProduct,
  getRealSquaredDistance,
  subtractRealPoints,
} from '../figures/real-vector';
import { getLengthClasses } from './equality-classes';
import type { PolygonRing, SimpleRing } from './polygon-ring';
import { analyzeEditedPolygon } from './ring-update';

/** A vertex at which the outline changes direction. Its side leads to the next corner. */
export interface Corner {
  /** The index in the figure's vertex list. */
  readonly vertexIndex: number;
  readonly position: RealPoint;
  readonly previous: RealPoint;
  readonly next: RealPoint;
  readonly isReflex: boolean;
}

/** The ring of a figure whose outline is a polygon through its vertices; null for other figures. */
export const getPolygonRing = memoizeByIdentity((geometry: ShapeGeometry): PolygonRing | null => {
  const { contours, vertices } = geometry;
  const [contour] = contours;
  const isPolygon =
    contours.length === 1 &&
    contour?.isClosed === true &&
    contour.edges.length === vertices.length &&
    contour.edges.every((edge) => edge.kind === 'line');
  return isPolygon ? analyzeEditedPolygon(vertices.map(({ position }) => position)) : null;
});

/** For a simple polygon after its transform, 1 when counterclockwise and −1 when clockwise; otherwise 0. */
export function getWorldWinding({ shape, localGeometry }: Figure): number {
  const ring = getPolygonRing(localGeometry);
  if (ring?.kind !== 'simple') return 0;
  return shape.transform.isReflected ? -ring.winding : ring.winding;
}

/** The corners of a simple polygon in outline order; none for any other figure. */
export const getCorners = memoizeByIdentity((geometry: ShapeGeometry): readonly Corner[] => {
  const ring = getPolygonRing(geometry);
  return ring?.kind === 'simple' ? findCorners(ring) : [];
});

/** For each corner, a number that exactly the corners with an equally long side share. */
export const getSideClasses = memoizeByIdentity((geometry: ShapeGeometry): readonly number[] =>
  getLengthClasses(
    getCorners(geometry).map(({ position, next }) => ({ start: position, end: next })),
  ),
);

export function getSideVector({ position, next }: Corner): RealPoint {
  return subtractRealPoints(next, position);
}

export function getSquaredSideLength({ position, next }: Corner): Real {
  return getRealSquaredDistance(position, next);
}

/** Of the vectors to both neighbours. With the lengths of both sides, it determines the angle. */
export function getCornerDotProduct(corner: Corner): Real {
  const { position, previous } = corner;
  return getRealDotProduct(subtractRealPoints(previous, position), getSideVector(corner));
}

/** −1, 0 or 1 as the angle at the convex `corner` is less than, equal to or greater than 90°. */
export function compareToRightAngle({ position, previous, next }: Corner): number {
  return -getCosineSign(position, previous, next);
}

function findCorners(ring: SimpleRing): Corner[] {
  const turningVertices = ring.vertices.filter(({ turn }) => turn !== 0);
  return turningVertices.map(({ index, position, turn }, cornerIndex) => ({
    vertexIndex: index,
    position,
    previous: getCyclicItem(turningVertices, cornerIndex - 1).position,
    next: getCyclicItem(turningVertices, cornerIndex + 1).position,
    isReflex: turn !== ring.winding,
  }));
}
