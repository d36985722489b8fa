import type { Real } from '../exact/real';
import { FULL_ANGLE, arctan2Degrees } from '../exact/trigonometry';
import { getCyclicItem } from '../figures/cyclic-list';
import { createLineEdge } from '../figures/edges';
import type { ArcEdge } from '../figures/figure';
import { appendToGroup } from '../figures/groups';
import {
  getOrientation,
  getRealCrossProduct,
  getRealDotProduct,
  subtractRealPoints,
} from '../figures/real-vector';
import type { Fragment } from './fragments';
import { type Junction, type JunctionSet } from './junctions';
import { flattenCurves, getSweepSign, type Curve } from './part-outline';

/** A fragment of the region's boundary, with the region on its left. */
export interface DirectedFragment extends Fragment {
  /** 1 along its source curve and −1 against it. */
  readonly direction: number;
}

/** Joins fragments into closed loops of whole sides and arcs. Returns null if one stays open. */
export function traceLoops(
  fragments: readonly DirectedFragment[],
  junctions: JunctionSet,
): Curve[][] | null {
  const unusedByStart = new Map<Junction, DirectedFragment[]>();
  for (const fragment of fragments) appendToGroup(unusedByStart, fragment.start, fragment);
  const loops: Curve[][] = [];
  for (const first of fragments) {
    if (unusedByStart.get(first.start)?.includes(first) !== true) continue;
    const loop: DirectedFragment[] = [];
    let current: DirectedFragment | null = first;
    do {
      loop.push(current);
      current = takeSuccessor(current, unusedByStart.get(current.end) ?? []);
      if (current === null) return null;
    } while (current !== first);
    loops.push(mergeFragments(loop, junctions));
  }
  return loops;
}

/** Stays on the same part where boundaries only touch, so a tangent hole remains its own loop. */
function takeSuccessor(
  current: DirectedFragment,
  candidates: DirectedFragment[],
): DirectedFragment | null {
  const samePartIndex = candidates.findIndex(
    ({ source }) => source.partIndex === current.source.partIndex,
  );
  return candidates.splice(Math.max(0, samePartIndex), 1)[0] ?? null;
}

function mergeFragments(loop: readonly DirectedFragment[], junctions: JunctionSet): Curve[] {
  const cornerIndexes: number[] = [];
  loop.forEach((fragment, index) => {
    if (!isContinuation(getCyclicItem(loop, index - 1), fragment, junctions))
      cornerIndexes.push(index);
  });
  if (cornerIndexes.length === 0) cornerIndexes.push(0);
  const pieces = cornerIndexes.map((startIndex, index) => {
    const first = getCyclicItem(loop, startIndex);
    const last = getCyclicItem(loop, getCyclicItem(cornerIndexes, index + 1) - 1);
    const { run } = first.source;
    if (run === null) return createCurve(first, last);
    return first.direction > 0
      ? run
      : run.map(({ start, end }) => createLineEdge(end, start)).reverse();
  });
  return flattenCurves(pieces);
}

function getTurnSign({ source, direction }: DirectedFragment): number {
  return getSweepSign(source.curve) * direction;
}

function isContinuation(a: DirectedFragment, b: DirectedFragment, junctions: JunctionSet): boolean {
  if (getTurnSign(a) !== getTurnSign(b)) return false;
  if (a.source === b.source) return true;
  if (a.source.curve.kind === 'arc' && b.source.curve.kind === 'arc') {
    return junctions.areOnSameCircle(a.source.curve, b.source.curve);
  }
  if (a.source.partIndex === b.source.partIndex) return false;
  return getOrientation(a.start.position, a.end.position, b.end.position) === 0;
}

/** The curve that starts with the fragment `first` and ends with `last`. */
function createCurve(first: DirectedFragment, last: DirectedFragment): Curve {
  const { curve } = first.source;
  const start = first.start.position;
  const end = last.end.position;
  if (curve.kind === 'line') return createLineEdge(start, end);
  const angle = getCentralAngle(curve, first, last);
  const sweepDegrees = getTurnSign(first) > 0 ? angle : angle.negate();
  return { kind: 'arc', start, end, center: curve.center, radius: curve.radius, sweepDegrees };
}

function getCentralAngle(arc: ArcEdge, first: DirectedFragment, last: DirectedFragment): Real {
  if (first.start === last.end) return FULL_ANGLE;
  const [from, to] = first.direction > 0 ? [first.start, last.end] : [last.end, first.start];
  if (from === first.source.start && to === first.source.end) return arc.sweepDegrees.abs();
  const fromRadius = subtractRealPoints(from.position, arc.center);
  const toRadius = subtractRealPoints(to.position, arc.center);
  const crossProduct = getRealCrossProduct(fromRadius, toRadius);
  const sine = getSweepSign(arc) > 0 ? crossProduct : crossProduct.negate();
  const angle = arctan2Degrees(sine, getRealDotProduct(fromRadius, toRadius));
  return (angle.float || sine.float) < 0 ? angle.add(FULL_ANGLE) : angle;
}
