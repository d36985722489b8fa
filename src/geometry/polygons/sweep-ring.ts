import { getBoundsMagnitude, getPointsBounds } from '../figures/bounds';
import type { Point, RealPoint } from '../figures/figure';
import { getOrientation } from '../figures/real-vector';
import { sortByMergingRuns } from './merge-sort';

/** Covers the rounding of the float predicates themselves. */
const ROUNDING_MARGIN = 8 * Number.EPSILON;
/** Covers the tolerance within which `Real` treats approximate values as equal. */
const APPROXIMATE_MARGIN = 4e-9;

export class SweepVertex implements Point {
  readonly x: number;
  readonly y: number;
  previous: SweepVertex = this;
  next: SweepVertex = this;
  /** The position in sweep order: by x, then by y. */
  rank = 0;

  constructor(readonly point: RealPoint) {
    this.x = point.x.float;
    this.y = point.y.float;
  }
}

/** A polygon prepared for a sweep. Floats decide a comparison only where they cannot be wrong. */
export interface SweepRing {
  readonly sortedVertices: readonly SweepVertex[];
  /** A vertex that coincides with another one. */
  readonly repeatedVertex: SweepVertex | null;
  /** 1 when `vertex` is above the edge from `start` to its successor, −1 below, 0 on its line. */
  readonly getSide: (vertex: SweepVertex, start: SweepVertex) => number;
}

export function createSweepRing(points: readonly RealPoint[]): SweepRing {
  const vertices = linkVertices(points);
  const bounds = getPointsBounds(vertices);
  const { minX, minY, maxX, maxY } = bounds;
  const differenceError = 2 * getMaxCoordinateError(points, getBoundsMagnitude(bounds));
  const productError = 4 * differenceError * (maxX - minX + maxY - minY + differenceError);

  const compareVertices = (a: SweepVertex, b: SweepVertex): number => {
    const difference = a.x - b.x;
    if (difference > differenceError || difference < -differenceError) return difference;
    return a.point.x.compareTo(b.point.x) || a.point.y.compareTo(b.point.y);
  };

  const getSide = (vertex: SweepVertex, start: SweepVertex): number => {
    const end = start.next;
    const direction = start.rank < end.rank ? 1 : -1;
    const product =
      (end.x - start.x) * (vertex.y - start.y) - (end.y - start.y) * (vertex.x - start.x);
    if (product > productError) return direction;
    if (product < -productError) return -direction;
    return direction * getOrientation(start.point, end.point, vertex.point);
  };

  const sortedVertices = sortByMergingRuns(vertices, compareVertices);
  let repeatedVertex: SweepVertex | null = null;
  let precedingVertex: SweepVertex | null = null;
  let rank = 0;
  for (const vertex of sortedVertices) {
    vertex.rank = rank++;
    if (precedingVertex && compareVertices(precedingVertex, vertex) === 0) repeatedVertex = vertex;
    precedingVertex = vertex;
  }
  return { sortedVertices, repeatedVertex, getSide };
}

function linkVertices(points: readonly RealPoint[]): SweepVertex[] {
  const vertices = points.map((point) => new SweepVertex(point));
  let previous = vertices[vertices.length - 1];
  for (const vertex of vertices) {
    vertex.previous = previous ?? vertex;
    vertex.previous.next = vertex;
    previous = vertex;
  }
  return vertices;
}

function getMaxCoordinateError(points: readonly RealPoint[], maxMagnitude: number): number {
  let maxError = 0;
  let margin = ROUNDING_MARGIN;
  for (const { x, y } of points) {
    if (x.error > maxError) maxError = x.error;
    if (y.error > maxError) maxError = y.error;
    if (x.isApproximate || y.isApproximate) margin = APPROXIMATE_MARGIN;
  }
  return maxError + maxMagnitude * margin;
}
