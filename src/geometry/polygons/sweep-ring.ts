import { getBoundsMagnitude, getPointsBounds } from '../figures/bounds';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Bounds, Point, RealPoint } from '../figures/figure';
import { getOrientation } from '../figures/real-vector';

/** Covers the rounding of the float predicates themselves. */
const ROUNDING_MARGIN = 8 * Number.EPSILON;
/** Covers the tolerance within which `Real` treats approximate values as equal. */
const APPROXIMATE_MARGIN = 4e-9;

export interface SweepVertex extends Point {
  readonly point: RealPoint;
  /** The position in ring order. */
  readonly index: number;
  previous: SweepVertex;
  next: SweepVertex;
  /** The position in sweep order, once the ring is sorted. */
  rank: number;
}

/** A polygon's linked vertices. Floats decide a comparison only where they cannot be wrong. */
export interface SweepRing {
  readonly vertices: readonly SweepVertex[];
  readonly bounds: Bounds;
  /** Coordinates whose floats differ by more are unequal. */
  readonly differenceError: number;
  /** A cross product of differences whose float is larger has that float's sign. */
  readonly productError: number;
}

/** Stands for a neighbour until it exists. A literal takes a third of a constructor's time on Hermes. */
const UNLINKED_VERTEX = {} as SweepVertex;

/** `points` must not be empty. */
export function createSweepRing(points: readonly RealPoint[]): SweepRing {
  let maxError = 0;
  let margin = ROUNDING_MARGIN;
  const vertices = points.map((point, index): SweepVertex => {
    const { x, y } = point;
    if (x.error > maxError) maxError = x.error;
    if (y.error > maxError) maxError = y.error;
    if (x.isApproximate || y.isApproximate) margin = APPROXIMATE_MARGIN;
    const neighbor = UNLINKED_VERTEX;
    return {
      x: x.float,
      y: y.float,
      point,
      index,
      previous: neighbor,
      next: neighbor,
      rank: index,
    };
  });
  let previous = getCyclicItem(vertices, -1);
  for (const vertex of vertices) {
    vertex.previous = previous;
    previous.next = vertex;
    previous = vertex;
  }
  const bounds = getPointsBounds(vertices);
  const { minX, minY, maxX, maxY } = bounds;
  const differenceError = 2 * (maxError + getBoundsMagnitude(bounds) * margin);
  const productError = 4 * differenceError * (maxX - minX + maxY - minY + differenceError);
  return { vertices, bounds, differenceError, productError };
}

/** `getOrientation` of three vertices of `ring`. */
export function getTurn(ring: SweepRing, a: SweepVertex, b: SweepVertex, c: SweepVertex): number {
  const product = (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
  if (product > ring.productError) return 1;
  if (product < -ring.productError) return -1;
  return getOrientation(a.point, b.point, c.point);
}

/** Orders by x and then by y. Zero for vertices that coincide. */
export function compareVertices(ring: SweepRing, a: SweepVertex, b: SweepVertex): number {
  const difference = a.x - b.x;
  if (difference > ring.differenceError || difference < -ring.differenceError) return difference;
  return a.point.x.compareTo(b.point.x) || a.point.y.compareTo(b.point.y);
}
