import type { RegionOperation } from '../model/shape';
import {
  getBoundaryDirection,
  getOperationMasks,
  isFaceInRegion,
  type OperationMasks,
  type Region,
} from './combine-parts';

/** A part whose whole area or perimeter is added to, or subtracted from, the region's. */
export interface PartTerm {
  readonly partIndex: number;
  readonly isSubtracted: boolean;
}

/** How a part lies relative to the region that the parts before it form. */
interface Overlap {
  readonly isDisjoint: boolean;
  readonly isPartInRegion: boolean;
  readonly isRegionInPart: boolean;
}

/** The area as a sum of whole parts, when they are nested or disjoint; otherwise null. */
export function findAreaTerms({ parts, partBoundaries }: Region): PartTerm[] | null {
  const faceSet = new Set<number>();
  for (const { leftMask, rightMask } of partBoundaries) faceSet.add(leftMask).add(rightMask);
  const faces = Array.from(faceSet);
  const masks = getOperationMasks(parts);
  return parts.reduce<PartTerm[] | null>(
    (terms, { operation }, partIndex) =>
      extendTerms(terms, partIndex, operation, getOverlap(faces, masks, partIndex)),
    [],
  );
}

function getOverlap(faces: readonly number[], masks: OperationMasks, partIndex: number): Overlap {
  const partBit = 1 << partIndex;
  const earlierMasks = {
    addMask: masks.addMask & (partBit - 1),
    intersectMask: masks.intersectMask & (partBit - 1),
  };
  const overlap = { isDisjoint: true, isPartInRegion: true, isRegionInPart: true };
  for (const face of faces) {
    const isInPart = (face & partBit) !== 0;
    const isInRegion = isFaceInRegion(face & (partBit - 1), earlierMasks);
    if (isInPart && isInRegion) overlap.isDisjoint = false;
    else if (isInPart) overlap.isPartInRegion = false;
    else if (isInRegion) overlap.isRegionInPart = false;
    if (!overlap.isDisjoint && !overlap.isPartInRegion && !overlap.isRegionInPart) break;
  }
  return overlap;
}

function extendTerms(
  terms: PartTerm[] | null,
  partIndex: number,
  operation: RegionOperation,
  { isDisjoint, isPartInRegion, isRegionInPart }: Overlap,
): PartTerm[] | null {
  const term = { partIndex, isSubtracted: operation === 'subtract' };
  switch (operation) {
    case 'add':
      if (isPartInRegion) return terms;
      if (isRegionInPart) return [term];
      return isDisjoint && terms ? [...terms, term] : null;
    case 'subtract':
      if (isDisjoint) return terms;
      if (isPartInRegion && terms) return [...terms, term];
      return isRegionInPart ? [] : null;
    case 'intersect':
      if (isRegionInPart) return terms;
      if (isPartInRegion) return [term];
      return isDisjoint ? [] : null;
  }
}

/** The perimeter as a sum of whole parts, when no part's boundary is shared or cut; otherwise null. */
export function findPerimeterTerms({ parts, partBoundaries }: Region): PartTerm[] | null {
  const masks = getOperationMasks(parts);
  let keptMask = 0;
  let removedMask = 0;
  for (const sides of partBoundaries) {
    const ownerMask = sides.leftMask ^ sides.rightMask;
    const isShared = (ownerMask & (ownerMask - 1)) !== 0;
    if (getBoundaryDirection(sides, masks) === 0) removedMask |= ownerMask;
    else if (isShared) return null;
    else keptMask |= ownerMask;
  }
  if ((keptMask & removedMask) !== 0) return null;
  return parts.flatMap((_, partIndex) =>
    (keptMask & (1 << partIndex)) === 0 ? [] : [{ partIndex, isSubtracted: false }],
  );
}
