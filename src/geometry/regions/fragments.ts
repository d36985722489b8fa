import { expandBounds } from '../figures/bounds';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Bounds, RealPoint } from '../figures/figure';
import {
  addRealPoints,
  getOrientation,
  getRealDotProduct,
  getRealMidpoint,
  scaleRealPoint,
  subtractRealPoints,
  toPoint,
} from '../figures/real-vector';
import { getLength } from '../figures/vector';
import { findContactPoints } from './intersections';
import type { Junction, JunctionSet } from './junctions';
import { getSweepSign, type BoundedCurve, type Curve, type PartOutline } from './part-outline';

/** One curve of a part's outline. */
export interface SourceCurve {
  readonly curve: Curve;
  readonly partIndex: number;
  readonly start: Junction;
  readonly end: Junction;
  readonly bounds: Bounds;
  /** The junctions strictly between `start` and `end`. */
  readonly cuts: Junction[];
}

/** A stretch of a source curve that no other part's boundary crosses, touches or leaves. */
export interface Fragment {
  readonly source: SourceCurve;
  readonly start: Junction;
  readonly end: Junction;
}

/** Bounds the work for outlines that cross each other very often. */
const MAX_CONTACT_COUNT = 5000;

/** Cuts every loop at its contacts with other parts. Returns null above MAX_CONTACT_COUNT. */
export function splitIntoFragments(
  outlines: readonly PartOutline[],
  junctions: JunctionSet,
): Fragment[][] | null {
  const loops = outlines.flatMap((outline, partIndex) =>
    outline.loops.map((loop) => createSourceCurves(loop, partIndex, junctions)),
  );
  if (!recordCuts(loops.flat(), junctions)) return null;
  return loops.map((loop) => loop.flatMap(splitSourceCurve));
}

function createSourceCurves(
  loop: readonly BoundedCurve[],
  partIndex: number,
  junctions: JunctionSet,
): SourceCurve[] {
  const starts = loop.map(({ curve }) => junctions.addPoint(curve.start, 1 << partIndex));
  return loop.map(({ curve, bounds }, index) => ({
    curve,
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
      for (const point of findContactPoints(a.curve, b.curve, junctions)) {
        const junction = junctions.addPoint(point, (1 << a.partIndex) | (1 << b.partIndex));
        addCut(a, junction);
        addCut(b, junction);
        contactCount++;
      }
    }
  });
}

function addCut({ start, end, cuts }: SourceCurve, junction: Junction): void {
  if (junction !== start && junction !== end && !cuts.includes(junction)) cuts.push(junction);
}

function splitSourceCurve(source: SourceCurve): Fragment[] {
  const { curve, start, end, cuts } = source;
  if (curve.kind === 'line' && start === end) return [];
  if (cuts.length === 0) return [{ source, start, end }];
  cuts.sort((a, b) => compareAlongCurve(curve, a, b));
  return [start, ...cuts].map((junction, index) => ({
    source,
    start: junction,
    end: cuts[index] ?? end,
  }));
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
  return (isOutward ? addRealPoints : subtractRealPoints)(center, radiusVector);
}
