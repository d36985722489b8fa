import type { Real } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import type { RealPoint } from '../figures/figure';
import { IdentityCache } from '../figures/identity-cache';
import { areRealPointsEqual, getOrientation } from '../figures/real-vector';
import { analyzePolygon } from './polygon-ring';
import type { PolygonRing, SimpleRing } from './polygon-ring';

/** A smaller polygon is analysed from scratch about as quickly. */
const MIN_VERTEX_COUNT = 32;
/** Relative to a coordinate, this exceeds the tolerance of approximate values. */
const BOUNDS_MARGIN = 1e-8;

/** A ring is stored on its first two points, one of which outlasts the drag of a vertex. */
const simpleRingsByPoint = new IdentityCache<RealPoint, SimpleRing>();

/** The result of `analyzePolygon`, without a sweep where one vertex has moved clear of the other edges. */
export function analyzeEditedPolygon(points: readonly RealPoint[]): PolygonRing {
  if (points.length < MIN_VERTEX_COUNT) return analyzePolygon(points);
  const keys = points.slice(0, 2);
  for (const key of keys) {
    const baseRing = simpleRingsByPoint.get(key);
    const ring = baseRing && updateRing(baseRing, points);
    if (ring) return ring;
  }
  const ring = analyzePolygon(points);
  if (ring.kind === 'simple') for (const key of keys) simpleRingsByPoint.set(key, ring);
  return ring;
}

/** Null unless `points` differ from those of `ring` in one vertex, whose edges touch no others. */
function updateRing(ring: SimpleRing, points: readonly RealPoint[]): SimpleRing | null {
  const movedIndex = findMovedIndex(ring, points);
  if (movedIndex === null || !areEdgesClear(points, movedIndex)) return null;
  const vertices = ring.vertices.slice();
  for (const offset of [-1, 0, 1]) {
    const index = (movedIndex + offset + points.length) % points.length;
    const position = getCyclicItem(points, index);
    const next = getCyclicItem(points, index + 1);
    const turn = getOrientation(position, next, getCyclicItem(points, index - 1));
    // Neighbouring edges that are in line can overlap.
    if (turn === 0) return null;
    vertices[index] = { index, position, isMerged: false, turn };
  }
  const { position } = getCyclicItem(vertices, movedIndex);
  const extreme = getCyclicItem(vertices, ring.extremeIndex);
  const isExtremeKept =
    extreme.index !== movedIndex && extreme.position.x.compareTo(position.x) < 0;
  return isExtremeKept ? { ...ring, vertices, winding: extreme.turn } : null;
}

/** Null when no point has changed, or several have, or `ring` has merged vertices. */
function findMovedIndex({ vertices }: SimpleRing, points: readonly RealPoint[]): number | null {
  if (vertices.length !== points.length) return null;
  let movedIndex: number | null = null;
  for (const { index, position, isMerged } of vertices) {
    // The ring of a longer list has as many vertices when some of its points are merged.
    if (isMerged) return null;
    if (position === points[index]) continue;
    if (movedIndex !== null) return null;
    movedIndex = index;
  }
  return movedIndex;
}

/** True when the two edges at `points[index]` certainly meet no edge other than their neighbours. */
function areEdgesClear(points: readonly RealPoint[], index: number): boolean {
  const previous = getCyclicItem(points, index - 1);
  const moved = getCyclicItem(points, index);
  const next = getCyclicItem(points, index + 1);
  const xRange = getRange([previous.x, moved.x, next.x]);
  const yRange = getRange([previous.y, moved.y, next.y]);
  // The other edges, from `next` round to `previous`.
  const path = points.slice(index + 1).concat(points.slice(0, index));
  let start = next;
  for (const end of path.slice(1)) {
    if (mayOverlap(start.x, end.x, xRange) && mayOverlap(start.y, end.y, yRange)) {
      const isClear =
        !areRealPointsEqual(start, moved) &&
        !areRealPointsEqual(end, moved) &&
        (end === previous || areSegmentsDisjoint(previous, moved, start, end)) &&
        (start === next || areSegmentsDisjoint(moved, next, start, end));
      if (!isClear) return false;
    }
    start = end;
  }
  return true;
}

interface Range {
  readonly min: number;
  readonly max: number;
}

function getRange(values: readonly Real[]): Range {
  const getMargin = ({ float, error }: Real): number => error + BOUNDS_MARGIN * Math.abs(float);
  return {
    min: Math.min(...values.map((value) => value.float - getMargin(value))),
    max: Math.max(...values.map((value) => value.float + getMargin(value))),
  };
}

function mayOverlap(a: Real, b: Real, { min, max }: Range): boolean {
  return (
    (a.float + a.error >= min || b.float + b.error >= min) &&
    (a.float - a.error <= max || b.float - b.error <= max)
  );
}

/** True when `ab` or `cd` lies strictly on one side of the other's line. */
function areSegmentsDisjoint(a: RealPoint, b: RealPoint, c: RealPoint, d: RealPoint): boolean {
  return (
    getOrientation(a, b, c) * getOrientation(a, b, d) > 0 ||
    getOrientation(c, d, a) * getOrientation(c, d, b) > 0
  );
}
