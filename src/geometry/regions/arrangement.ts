import { doBoundsIntersect, expandBounds, getPointsBounds } from '../figures/bounds';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Edge, EllipseEdge, RealPoint } from '../figures/figure';
import { appendToGroup } from '../figures/groups';
import { toPoint } from '../figures/real-vector';
import { getEllipseRelation, isEllipseInsidePart } from './ellipse-relation';
import {
  getFragmentMidpoint,
  splitIntoFragments,
  type CutFragment,
  type Fragment,
} from './fragments';
import { JunctionSet } from './junctions';
import { isPointInsideLoops } from './part-containment';
import { getSweepSign, listEdgeLoops, type PartOutline } from './part-outline';

/** The parts that cover each side of a boundary, as bit masks. The left of an ellipse is inside. */
export interface Sides {
  readonly leftMask: number;
  readonly rightMask: number;
}

interface ClassifiedFragment extends Fragment, Sides {}

export interface ClassifiedEllipse extends Sides {
  readonly ellipse: EllipseEdge;
  readonly partIndex: number;
}

/** All boundaries of all parts. A stretch that several parts share is listed once. */
export interface Arrangement {
  readonly fragments: readonly ClassifiedFragment[];
  readonly ellipses: readonly ClassifiedEllipse[];
  readonly junctions: JunctionSet;
}

export type ArrangementFailure = 'ellipseCrossing' | 'tooComplex';

interface EllipseMasks {
  readonly insideMask: number;
  readonly identicalMask: number;
}

/** Exceeds any junction index, so that two indexes make one key. */
const JUNCTION_KEY_BASE = 1e6;

export function buildArrangement(
  outlines: readonly PartOutline[],
): Arrangement | ArrangementFailure {
  const ellipseMasksByPart: EllipseMasks[][] = [];
  for (const outline of outlines) {
    const masks = listEdgeLoops(outline).map((loop) => relateToEllipses(loop, outline, outlines));
    if (!masks.every((mask) => mask !== null)) return 'ellipseCrossing';
    ellipseMasksByPart.push(masks);
  }
  const junctions = new JunctionSet(outlines.map(({ bounds }) => bounds));
  const loops = splitIntoFragments(outlines, junctions);
  if (loops === null) return 'tooComplex';

  const fragmentsByEnds = new Map<number, Fragment[]>();
  for (const fragment of loops.flat()) {
    if (canBeShared(fragment)) appendToGroup(fragmentsByEnds, getEndsKey(fragment), fragment);
  }
  const loopMasks = ellipseMasksByPart
    .filter((_, index) => outlines[index]?.ellipse === null)
    .flat();
  const fragments = loops.flatMap((loop, index) =>
    classifyLoop(loop, getCyclicItem(loopMasks, index).insideMask, {
      outlines,
      junctions,
      fragmentsByEnds,
    }),
  );
  const ellipses = ellipseMasksByPart.flatMap((masks, partIndex) =>
    classifyEllipse(partIndex, getCyclicItem(masks, 0), outlines),
  );
  return { fragments, ellipses, junctions };
}

/** The ellipses that contain `loop` and those that equal it; null when it crosses one. */
function relateToEllipses(
  loop: readonly Edge[],
  owner: PartOutline,
  outlines: readonly PartOutline[],
): EllipseMasks | null {
  let insideMask = 0;
  let identicalMask = 0;
  for (let index = 0; index < outlines.length; index++) {
    const { ellipse, bounds } = getCyclicItem(outlines, index);
    if (ellipse === null || !doBoundsIntersect(bounds, owner.bounds)) continue;
    const relation = ellipse === owner.ellipse ? 'identical' : getEllipseRelation(loop, ellipse);
    if (relation === 'crossing' || (relation === 'identical' && owner.ellipse === null))
      return null;
    if (relation === 'inside') insideMask |= 1 << index;
    if (relation === 'identical') identicalMask |= 1 << index;
  }
  return { insideMask, identicalMask };
}

function classifyEllipse(
  partIndex: number,
  { insideMask, identicalMask }: EllipseMasks,
  outlines: readonly PartOutline[],
): ClassifiedEllipse[] {
  const part = getCyclicItem(outlines, partIndex);
  if (part.ellipse === null || hasEarlierPart(identicalMask, partIndex)) return [];
  const rightMask = outlines.reduce(
    (mask, outline, index) =>
      outline.ellipse === null && isEllipseInsidePart(part, outline) ? mask | (1 << index) : mask,
    insideMask,
  );
  return [{ ellipse: part.ellipse, partIndex, leftMask: rightMask | identicalMask, rightMask }];
}

function hasEarlierPart(mask: number, partIndex: number): boolean {
  return (mask & ((1 << partIndex) - 1)) !== 0;
}

interface ClassificationContext {
  readonly outlines: readonly PartOutline[];
  readonly junctions: JunctionSet;
  readonly fragmentsByEnds: ReadonlyMap<number, readonly Fragment[]>;
}

/** A loop can enter or leave a part only at a junction with it, so it is tested only there, and not at a plain crossing. */
function classifyLoop(
  loop: readonly CutFragment[],
  ellipseMask: number,
  context: ClassificationContext,
): ClassifiedFragment[] {
  const classifiedFragments: ClassifiedFragment[] = [];
  let insideMask = 0;
  loop.forEach((fragment, index) => {
    const { source, start, end, crossedMask } = fragment;
    const owners = findOwners(fragment, context);
    const ownerMask = owners.leftMask | owners.rightMask;
    const testedMask = index === 0 ? ~0 : start.partMask & ~crossedMask;
    insideMask =
      ((insideMask ^ crossedMask) & ~testedMask) |
      findContainingParts(fragment, testedMask & ~ownerMask, context);
    if (hasEarlierPart(ownerMask, source.partIndex)) return;
    const coverMask = insideMask | ellipseMask;
    classifiedFragments.push({
      source,
      start,
      end,
      leftMask: coverMask | owners.leftMask,
      rightMask: coverMask | owners.rightMask,
    });
  });
  return classifiedFragments;
}

function getEndsKey({ start, end }: Fragment): number {
  return Math.min(start.index, end.index) * JUNCTION_KEY_BASE + Math.max(start.index, end.index);
}

/** True when another part's boundary passes through both ends of `fragment`. */
function canBeShared({ start, end, source }: Fragment): boolean {
  return (start.partMask & end.partMask) !== 1 << source.partIndex;
}

/** The parts whose boundaries run along `fragment`, by the side that their interior is on. */
function findOwners(
  fragment: Fragment,
  { fragmentsByEnds, junctions }: ClassificationContext,
): Sides {
  if (!canBeShared(fragment)) return { leftMask: 1 << fragment.source.partIndex, rightMask: 0 };
  let leftMask = 0;
  let rightMask = 0;
  for (const other of fragmentsByEnds.get(getEndsKey(fragment)) ?? []) {
    const alignment = other === fragment ? 1 : getAlignment(fragment, other, junctions);
    if (alignment > 0) leftMask |= 1 << other.source.partIndex;
    if (alignment < 0) rightMask |= 1 << other.source.partIndex;
  }
  return { leftMask, rightMask };
}

/** For fragments between the same junctions: 1 if equal, −1 if reversed, 0 if their paths differ. */
function getAlignment(a: Fragment, b: Fragment, junctions: JunctionSet): number {
  const curveA = a.source.curve;
  const curveB = b.source.curve;
  const endAlignment = a.start === b.start ? 1 : -1;
  if (curveA.kind === 'line' || curveB.kind === 'line')
    return curveA.kind === curveB.kind ? endAlignment : 0;
  if (!junctions.areOnSameCircle(curveA, curveB)) return 0;
  const sweepAlignment = getSweepSign(curveA) * getSweepSign(curveB);
  return a.start === a.end || sweepAlignment === endAlignment ? sweepAlignment : 0;
}

function findContainingParts(
  fragment: Fragment,
  candidateMask: number,
  { outlines, junctions }: ClassificationContext,
): number {
  if (candidateMask === 0) return 0;
  const point = getProbePoint(fragment, junctions);
  const area = expandBounds(getPointsBounds([toPoint(point)]), junctions.floatMargin);
  return outlines.reduce((mask, outline, index) => {
    const isInside =
      (candidateMask & (1 << index)) !== 0 &&
      doBoundsIntersect(area, outline.bounds) &&
      isPointInsideLoops(point, outline, junctions.floatMargin);
    return isInside ? mask | (1 << index) : mask;
  }, 0);
}

/** A point of `fragment` that is on no other part's boundary. Its start serves where that is certain. */
function getProbePoint(fragment: Fragment, junctions: JunctionSet): RealPoint {
  const { start, source } = fragment;
  const isStartClear = start.partMask === 1 << source.partIndex && !junctions.hasApproximatePoint;
  return isStartClear ? start.position : getFragmentMidpoint(fragment);
}
