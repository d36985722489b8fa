import type { ArcEdge, LineEdge } from '../figures/figure';
import type { RegionOperation } from '../model/shape';
import {
  buildArrangement,
  type ArrangementFailure,
  type ClassifiedEllipse,
  type Sides,
} from './arrangement';
import { traceLoops, type DirectedFragment } from './boundary-loops';
import {
  flattenCurves,
  getPartOutline,
  listArcs,
  listSides,
  type Curve,
  type ResolvedPart,
} from './part-outline';

interface BoundaryEllipse extends ClassifiedEllipse {
  readonly isHole: boolean;
}

/** Bit i is set when part i has that operation. */
export interface OperationMasks {
  readonly addMask: number;
  readonly intersectMask: number;
}

export interface Region {
  readonly kind: 'region';
  readonly parts: readonly ResolvedPart[];
  /** The boundary: closed loops with the region on their left, and whole ellipses. */
  readonly loops: readonly (readonly Curve[])[];
  readonly ellipses: readonly BoundaryEllipse[];
  /** The curves of `loops`, by kind. */
  readonly arcs: readonly ArcEdge[];
  readonly sides: readonly LineEdge[];
  /** The sides of every boundary of every part, whether or not it bounds the region. */
  readonly partBoundaries: readonly Sides[];
}

export interface UnsupportedRegion {
  readonly kind: 'unsupported';
  readonly reason: string;
}

const FAILURE_REASONS: Readonly<Record<ArrangementFailure | 'openLoop', string>> = {
  ellipseCrossing: 'An ellipse can’t cross another part. Move it wholly inside or outside',
  tooComplex: 'These parts cross each other too many times to combine',
  openLoop: 'Two edges are too close to tell apart. Move one of the parts slightly',
};

/** Applies the parts' operations in order, starting from the empty set. No part has a rejection reason. */
export function combineParts(parts: readonly ResolvedPart[]): Region | UnsupportedRegion {
  if (parts.length === 0)
    return {
      kind: 'region',
      parts,
      loops: [],
      ellipses: [],
      arcs: [],
      sides: [],
      partBoundaries: [],
    };
  const arrangement = buildArrangement(parts.map(({ figure }) => getPartOutline(figure)));
  if (typeof arrangement === 'string')
    return { kind: 'unsupported', reason: FAILURE_REASONS[arrangement] };

  const masks = getOperationMasks(parts);
  const directedFragments: DirectedFragment[] = [];
  for (const fragment of arrangement.fragments) {
    const { source, start, end } = fragment;
    const direction = getBoundaryDirection(fragment, masks);
    if (direction > 0) directedFragments.push({ source, start, end, direction });
    if (direction < 0) directedFragments.push({ source, start: end, end: start, direction });
  }
  const loops = traceLoops(directedFragments, arrangement.junctions);
  if (loops === null) return { kind: 'unsupported', reason: FAILURE_REASONS.openLoop };
  const ellipses = arrangement.ellipses.flatMap((ellipse) => {
    const direction = getBoundaryDirection(ellipse, masks);
    return direction === 0 ? [] : [{ ...ellipse, isHole: direction < 0 }];
  });
  const partBoundaries = [...arrangement.fragments, ...arrangement.ellipses];
  const curves = flattenCurves(loops);
  const arcs = listArcs(curves);
  const sides = listSides(curves);
  return { kind: 'region', parts, loops, ellipses, arcs, sides, partBoundaries };
}

export function isRegionEmpty({ loops, ellipses }: Region): boolean {
  return loops.length === 0 && ellipses.length === 0;
}

/** 1 when the region lies only on the left, −1 when only on the right, and otherwise 0. */
export function getBoundaryDirection(
  { leftMask, rightMask }: Sides,
  masks: OperationMasks,
): number {
  return Number(isFaceInRegion(leftMask, masks)) - Number(isFaceInRegion(rightMask, masks));
}

export function getOperationMasks(parts: readonly ResolvedPart[]): OperationMasks {
  const getMask = (operation: RegionOperation): number =>
    parts.reduce(
      (mask, part, index) => (part.operation === operation ? mask | (1 << index) : mask),
      0,
    );
  return { addMask: getMask('add'), intersectMask: getMask('intersect') };
}

/**
 * `face` is the set of points that lie in exactly the parts of that mask. An added or subtracted part
 * decides about the faces inside it, an intersected part about those outside, and the last one wins.
 */
export function isFaceInRegion(face: number, { addMask, intersectMask }: OperationMasks): boolean {
  const decidingMask = face ^ intersectMask;
  const lastDecidingBit = 1 << (31 - Math.clz32(decidingMask));
  return (decidingMask & lastDecidingBit & addMask) !== 0;
}
