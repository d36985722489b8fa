import { RADIANS_PER_DEGREE } from '../exact/angle-units';
import { expandBounds } from '../figures/bounds';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Bounds, Point, RealPoint } from '../figures/figure';
import { toFloatEdge, type FloatEdge } from '../figures/float-edge';
import {
  addRealPoints,
  getOrientation,
  getRealDotProduct,
  getRealMidpoint,
  scaleRealPoint,
  subtractRealPoints,
  toPoint,
} from '../figures/real-vector';
import {
  getDirectionDegrees,
  getDistance,
  getLength,
  normalizeDegrees,
  subtractPoints,
} from '../figures/vector';
import { groupIntoRuns, type OutlinePiece } from './curve-runs';
import { findContacts } from './intersections';
import type { Junction, JunctionSet } from './junctions';
import { getSweepSign, type Curve, type PartOutline } from './part-outline';

/** One piece of a part's outline. */
interface SourceCurve {
  readonly curve: Curve;
  /** The sides that begin with `curve` and are treated as one, because nothing cuts them. */
  readonly run: readonly Curve[] | null;
  readonly partIndex: number;
  readonly start: Junction;
  readonly end: Junction;
  readonly bounds: Bounds;
  readonly cuts: Cut[];
}

/** A junction strictly inside a source curve. */
interface Cut {
  readonly junction: Junction;
  /** The parts whose boundaries the curve crosses here, away from their corners. */
  crossedMask: number;
}

/** A stretch of a source curve that no other part's boundary crosses, touches or leaves. */
export interface Fragment {
  readonly source: SourceCurve;
  readonly start: Junction;
  readonly end: Junction;
}

export interface CutFragment extends Fragment {
  /** The parts that the loop certainly enters or leaves at `start`. */
  readonly crossedMask: number;
}

/** Bounds the work for outlines that cross each other very often. */
const MAX_CONTACT_COUNT = 5000;

/** Cuts every loop at its contacts with other parts. Returns null above MAX_CONTACT_COUNT. */
export function splitIntoFragments(
  outlines: readonly PartOutline[],
  junctions: JunctionSet,
): CutFragment[][] | null {
  const loops = outlines.flatMap((outline, partIndex) =>
    outline.loops.map((loop) =>
      createSourceCurves(
        groupIntoRuns(loop, partIndex, outlines, junctions.floatMargin),
        partIndex,
        junctions,
      ),
    ),
  );
  const singleCurves = loops.flat().filter(({ run }) => run === null);
  if (!recordCuts(singleCurves, junctions)) return null;
  return loops.map((loop) =>
    loop.flatMap((source) => splitSourceCurve(source, junctions.floatMargin)),
  );
}

function createSourceCurves(
  loop: readonly OutlinePiece[],
  partIndex: number,
  junctions: JunctionSet,
): SourceCurve[] {
  const starts = loop.map(({ curve }) => junctions.addPoint(curve.start, 1 << partIndex));
  return loop.map(({ curve, bounds, run = null }, index) => ({
    curve,
    run,
    partIndex,
    start: getCyclicItem(starts, index),
    end: getCyclicItem(starts, index + 1),
    bounds: expandBounds(bounds, junctions.floatMargin),
    cuts: [],
  }));
}

/** Sweeps from left to right, so that only curves whose bounds overlap are intersected. */
function recordCuts(sources: SourceCurve[], junctions: JunctionSet): boolean {
  sources.sort((a, b) => a.bounds.minX - b.bounds.minX);
  let contactCount = 0;
  return sources.every((a, index) => {
    for (let otherIndex = index + 1; ; otherIndex++) {
      const b = sources[otherIndex];
      if (b === undefined || b.bounds.minX > a.bounds.maxX)
        return contactCount <= MAX_CONTACT_COUNT;
      if (a.partIndex === b.partIndex) continue;
      if (b.bounds.minY > a.bounds.maxY || a.bounds.minY > b.bounds.maxY) continue;
      contactCount += cutAtContacts(a, b, junctions);
    }
  });
}

/** Returns the number of contacts. */
function cutAtContacts(a: SourceCurve, b: SourceCurve, junctions: JunctionSet): number {
  const { points, isTangent } = findContacts(a.curve, b.curve, junctions);
  for (const point of points) {
    const junction = junctions.addPoint(point, (1 << a.partIndex) | (1 << b.partIndex));
    const cutA = addCut(a, junction);
    const cutB = addCut(b, junction);
    if (isTangent || cutA === null || cutB === null) continue;
    cutA.crossedMask ^= 1 << b.partIndex;
    cutB.crossedMask ^= 1 << a.partIndex;
  }
  return points.length;
}

/** Returns null at an end of the curve. */
function addCut({ start, end, cuts }: SourceCurve, junction: Junction): Cut | null {
  if (junction === start || junction === end) return null;
  let cut = cuts.find((existingCut) => existingCut.junction === junction);
  if (cut === undefined) {
    cut = { junction, crossedMask: 0 };
    cuts.push(cut);
  }
  return cut;
}

function splitSourceCurve(source: SourceCurve, floatMargin: number): CutFragment[] {
  const { curve, start, end, cuts } = source;
  if (curve.kind === 'line' && start === end) return [];
  if (cuts.length === 0) return [{ source, start, end, crossedMask: 0 }];
  const starts = [{ junction: start, crossedMask: 0 }].concat(
    cuts.length === 1 ? cuts : sortCuts(source, floatMargin),
  );
  return starts.map(({ junction, crossedMask }, index) => ({
    source,
    start: junction,
    end: starts[index + 1]?.junction ?? end,
    crossedMask,
  }));
}

/** Floating-point distances along the curve order the cuts, unless they are too close to decide. */
function sortCuts({ curve, cuts }: SourceCurve, floatMargin: number): Cut[] {
  const floatCurve = toFloatEdge(curve);
  return cuts
    .map((cut) => ({
      cut,
      distance: estimateDistanceAlong(floatCurve, toPoint(cut.junction.position), floatMargin),
    }))
    .sort((a, b) =>
      Math.abs(a.distance - b.distance) > floatMargin
        ? a.distance - b.distance
        : compareAlongCurve(curve, a.cut.junction, b.cut.junction),
    )
    .map(({ cut }) => cut);
}

/** NaN within `floatMargin` of an arc's start, where the float cannot tell 0° from 360°. */
function estimateDistanceAlong(edge: FloatEdge, point: Point, floatMargin: number): number {
  if (edge.kind === 'ellipse') return NaN;
  const distance = getDistance(edge.start, point);
  if (edge.kind === 'line') return distance;
  const degrees = getDirectionDegrees(subtractPoints(point, edge.center)) - edge.startDegrees;
  const length =
    normalizeDegrees(degrees * Math.sign(edge.sweepDegrees)) * RADIANS_PER_DEGREE * edge.radius;
  return distance > floatMargin ? length : NaN;
}

/** Three points of a circle, in the order of a counterclockwise arc, form a left turn. */
function compareAlongCurve(
  curve: Curve,
  { position: a }: Junction,
  { position: b }: Junction,
): number {
  if (curve.kind === 'arc') return getOrientation(curve.start, b, a) * getSweepSign(curve);
  return getRealDotProduct(
    subtractRealPoints(a, b),
    subtractRealPoints(curve.end, curve.start),
  ).getSign();
}

export function getFragmentMidpoint({ source: { curve }, start, end }: Fragment): RealPoint {
  const chordMidpoint = getRealMidpoint(start.position, end.position);
  if (curve.kind === 'line') return chordMidpoint;
  const { center, radius } = curve;
  const offset = subtractRealPoints(chordMidpoint, center);
  if (start === end) return subtractRealPoints(center, offset);
  const chord = subtractRealPoints(end.position, start.position);
  // Both vectors lie along the arc's axis. The longer one has the more accurate direction.
  const normal = { x: chord.y, y: chord.x.negate() };
  const axis = getLength(toPoint(normal)) > getLength(toPoint(offset)) ? normal : offset;
  const isOutward = getRealDotProduct(axis, normal).float * getSweepSign(curve) > 0;
  const radiusVector = scaleRealPoint(axis, radius.divide(getRealDotProduct(axis, axis).sqrt()));
  return isOutward ? addRealPoints(center, radiusVector) : subtractRealPoints(center, radiusVector);
}
