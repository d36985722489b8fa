import type { Figure } from '../figures/figure';
import { MAX_REGION_PART_COUNT } from '../model/limits';
import { isRegion } from '../model/shape';
import { getPolygonRing } from '../polygons/polygon-outline';
import { combineParts, isRegionEmpty, type Region, type UnsupportedRegion } from './combine-parts';
import type { ResolvedPart } from './part-outline';

export type RegionStatus = { readonly kind: 'ready' | 'empty' } | UnsupportedRegion;

/** Why `figure` cannot be a part of any region, or null when it can. */
export function getPartRejectionReason(figure: Figure): string | null {
  const { shape, isExample, localGeometry } = figure;
  const { contours } = localGeometry;
  if (isRegion(shape)) return 'A region can’t be a part of another region';
  if (contours.length === 0 || contours.some(({ isClosed }) => !isClosed)) {
    return 'Only closed shapes can be combined';
  }
  if (isExample) return 'An example figure needs more information before it can be combined';
  const ringKind = getPolygonRing(localGeometry)?.kind;
  if (ringKind === 'selfIntersecting') return 'A polygon that crosses itself can’t be combined';
  return ringKind === 'collinear' ? 'A polygon with no area can’t be combined' : null;
}

export function resolveRegion(parts: readonly ResolvedPart[]): Region | UnsupportedRegion {
  const reason = findRejectionReason(parts);
  return reason === null ? combineParts(parts) : { kind: 'unsupported', reason };
}

export function getRegionStatus(parts: readonly ResolvedPart[]): RegionStatus {
  const region = resolveRegion(parts);
  if (region.kind === 'unsupported') return region;
  return { kind: isRegionEmpty(region) ? 'empty' : 'ready' };
}

function findRejectionReason(parts: readonly ResolvedPart[]): string | null {
  if (parts.length > MAX_REGION_PART_COUNT)
    return `A region can have at most ${MAX_REGION_PART_COUNT} parts`;
  for (const { figure } of parts) {
    const reason = getPartRejectionReason(figure);
    if (reason !== null) return reason;
  }
  return null;
}
