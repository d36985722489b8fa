import { getCyclicItem } from '../figures/cyclic-list';
import type { Point, RealPoint } from '../figures/figure';
import { findRingIntersection } from './self-intersection';
import { compareVertices, createSweepRing, getTurn } from './sweep-ring';
import type { SweepRing, SweepVertex } from './sweep-ring';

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
  /** The index in `vertices` of the lowest of the leftmost ones. It is convex, so it turns as the ring does. */
  readonly extremeIndex: number;
}

export function analyzePolygon(points: readonly RealPoint[]): PolygonRing {
  if (points.length === 0) return { kind: 'collinear' };
  const fullRing = createSweepRing(points);
  const distinctVertices = omitMergedVertices(fullRing);
  if (distinctVertices.length === 0) return { kind: 'collinear' };
  const ring =
    distinctVertices.length === points.length
      ? fullRing
      : createSweepRing(distinctVertices.map(({ point }) => point));
  const vertices = getRingVertices(ring, distinctVertices, points.length);
  if (vertices.every(({ turn }) => turn === 0)) return { kind: 'collinear' };
  const intersection = canSelfIntersect(vertices) ? findRingIntersection(ring) : null;
  if (intersection) return { kind: 'selfIntersecting', intersection };
  const extremeIndex = findExtremeIndex(ring);
  const winding = getCyclicItem(vertices, extremeIndex).turn;
  return { kind: 'simple', vertices, winding, extremeIndex };
}

/** Keeps the first of each run of equal vertices. */
function omitMergedVertices(ring: SweepRing): readonly SweepVertex[] {
  for (const vertex of ring.vertices) {
    if (compareVertices(ring, vertex, vertex.previous) !== 0) continue;
    return ring.vertices.filter((other) => compareVertices(ring, other, other.previous) !== 0);
  }
  return ring.vertices;
}

/** `sources` has, for each vertex of `ring`, the same one in the ring of all `pointCount` points. */
function getRingVertices(
  ring: SweepRing,
  sources: readonly SweepVertex[],
  pointCount: number,
): RingVertex[] {
  const hasMergedVertices = sources.length < pointCount;
  return ring.vertices.map((vertex) => {
    const source = hasMergedVertices ? getCyclicItem(sources, vertex.index) : vertex;
    return {
      index: source.index,
      position: vertex.point,
      isMerged: hasMergedVertices && source.next !== sources[vertex.next.index],
      turn: getTurn(ring, vertex, vertex.next, vertex.previous),
    };
  });
}

/** A triangle is simple, and so is a quadrilateral whose turns all have the same direction. */
function canSelfIntersect(vertices: readonly RingVertex[]): boolean {
  if (vertices.length > 4) return true;
  return Math.abs(vertices.reduce((sum, { turn }) => sum + turn, 0)) !== vertices.length;
}

function findExtremeIndex(ring: SweepRing): number {
  let extreme = getCyclicItem(ring.vertices, 0);
  for (const vertex of ring.vertices) {
    if (compareVertices(ring, vertex, extreme) < 0) extreme = vertex;
  }
  return extreme.index;
}
