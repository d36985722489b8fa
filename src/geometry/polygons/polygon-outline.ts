import type { Real } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import type { RealPoint, ShapeGeometry } from '../figures/figure';
import { memoizeByIdentity } from '../figures/memoize';
import { getRealDotProduct, subtractRealPoints } from '../figures/real-vector';
import { getEqualityClasses } from './equality-classes';
import { analyzePolygon } from './polygon-ring';
import type { PolygonRing, SimpleRing } from './polygon-ring';

/** A vertex at which the outline changes direction. */
export interface Corner {
  /** The index in the figure's vertex list. */
  readonly vertexIndex: number;
  readonly position: RealPoint;
  /** The vector to the next corner. */
  readonly side: RealPoint;
  /** Equal for exactly those corners whose sides have equal lengths. */
  readonly sideClass: number;
  /** Of the vectors to both neighbours: positive at an acute angle and zero at a right angle. */
  readonly dotProduct: Real;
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
  return isPolygon ? analyzePolygon(vertices.map(({ position }) => position)) : null;
});

/** The corners of a simple polygon in outline order; none for any other figure. */
export const getCorners = memoizeByIdentity((geometry: ShapeGeometry): readonly Corner[] => {
  const ring = getPolygonRing(geometry);
  return ring?.kind === 'simple' ? findCorners(ring) : [];
});

export function isRightAngle(corner: Corner): boolean {
  return !corner.isReflex && corner.dotProduct.isZero();
}

export function isEquilateral(corners: readonly Corner[]): boolean {
  return new Set(corners.map(({ sideClass }) => sideClass)).size === 1;
}

function findCorners(ring: SimpleRing): Corner[] {
  const turningVertices = ring.vertices.filter(({ turn }) => turn !== 0);
  const sides = turningVertices.map(({ position }, index) =>
    subtractRealPoints(getCyclicItem(turningVertices, index + 1).position, position),
  );
  const sideClasses = getEqualityClasses(sides.map((side) => getRealDotProduct(side, side)));
  return turningVertices.map((vertex, index) => {
    const side = getCyclicItem(sides, index);
    return {
      vertexIndex: vertex.index,
      position: vertex.position,
      side,
      sideClass: getCyclicItem(sideClasses, index),
      dotProduct: getRealDotProduct(getCyclicItem(sides, index - 1), side).negate(),
      isReflex: vertex.turn !== ring.winding,
    };
  });
}
