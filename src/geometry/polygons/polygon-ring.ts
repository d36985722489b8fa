import { Real } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Point, RealPoint } from '../figures/figure';
import {
  areRealPointsEqual,
  getOrientation,
  getRealCrossProduct,
  subtractRealPoints,
} from '../figures/real-vector';
import { findSelfIntersection } from './self-intersection';

/** A vertex of the outline after merged neighbours are reduced to one. */
interface RingVertex {
  /** The index in the polygon's vertex list; the first of a run of merged vertices. */
  readonly index: number;
  readonly position: RealPoint;
  readonly isMerged: boolean;
  /** 1 for a left turn, −1 for a right turn, 0 for none. */
  readonly turn: number;
}

export type PolygonRing =
  | { readonly kind: 'collinear' }
  | { readonly kind: 'selfIntersecting'; readonly intersection: Point }
  | SimpleRing;

export interface SimpleRing {
  readonly kind: 'simple';
  readonly vertices: readonly RingVertex[];
  /** 1 for counterclockwise, −1 for clockwise. */
  readonly winding: number;
}

export function analyzePolygon(points: readonly RealPoint[]): PolygonRing {
  const vertices = getRingVertices(points);
  if (vertices.every(({ turn }) => turn === 0)) return { kind: 'collinear' };
  const intersection = canSelfIntersect(vertices)
    ? findSelfIntersection(vertices.map(({ position }) => position))
    : null;
  if (intersection) return { kind: 'selfIntersecting', intersection };
  return { kind: 'simple', vertices, winding: getWinding(vertices) };
}

/** The area-weighted centre of a simple polygon, and the mean of the vertices of any other. */
export function getPolygonCentroid(
  points: readonly RealPoint[],
  ring = analyzePolygon(points),
): RealPoint {
  if (ring.kind !== 'simple' || points.length === 3) return getMeanPoint(points);
  // Triangles fan out from the first vertex, which keeps the floats accurate far from the origin.
  const origin = getCyclicItem(points, 0);
  const weights: Real[] = [];
  const momentsX: Real[] = [];
  const momentsY: Real[] = [];
  for (let index = 1; index < points.length - 1; index++) {
    const a = subtractRealPoints(getCyclicItem(points, index), origin);
    const b = subtractRealPoints(getCyclicItem(points, index + 1), origin);
    const weight = getRealCrossProduct(a, b);
    weights.push(weight);
    momentsX.push(a.x.add(b.x).multiply(weight));
    momentsY.push(a.y.add(b.y).multiply(weight));
  }
  const divisor = Real.sum(weights).multiply(Real.fromInteger(3));
  return {
    x: origin.x.add(Real.sum(momentsX).divide(divisor)),
    y: origin.y.add(Real.sum(momentsY).divide(divisor)),
  };
}

function getMeanPoint(points: readonly RealPoint[]): RealPoint {
  const count = Real.fromInteger(points.length);
  return {
    x: Real.sum(points.map(({ x }) => x)).divide(count),
    y: Real.sum(points.map(({ y }) => y)).divide(count),
  };
}

function getRingVertices(points: readonly RealPoint[]): RingVertex[] {
  const indexes: number[] = [];
  points.forEach((point, index) => {
    if (!areRealPointsEqual(point, getCyclicItem(points, index - 1))) indexes.push(index);
  });
  const positions = indexes.map((index) => getCyclicItem(points, index));
  return positions.map((position, ringIndex) => {
    const index = getCyclicItem(indexes, ringIndex);
    const previous = getCyclicItem(positions, ringIndex - 1);
    return {
      index,
      position,
      isMerged: getCyclicItem(indexes, ringIndex + 1) !== (index + 1) % points.length,
      turn: getOrientation(position, getCyclicItem(positions, ringIndex + 1), previous),
    };
  });
}

/** A triangle is simple, and so is a quadrilateral whose turns all have the same direction. */
function canSelfIntersect(vertices: readonly RingVertex[]): boolean {
  const turnSum = vertices.reduce((sum, { turn }) => sum + turn, 0);
  return vertices.length > 4 || Math.abs(turnSum) !== vertices.length;
}

/** The lowest of the leftmost vertices of a simple polygon is convex, so it turns as the ring does. */
function getWinding(vertices: readonly RingVertex[]): number {
  return vertices.reduce((extreme, vertex) => {
    const order =
      vertex.position.x.compareTo(extreme.position.x) ||
      vertex.position.y.compareTo(extreme.position.y);
    return order < 0 ? vertex : extreme;
  }).turn;
}
