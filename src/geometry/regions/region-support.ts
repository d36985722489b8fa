import { combineParts, isRegionEmpty, type UnsupportedRegion } from './combine-parts';
import type { ResolvedPart } from './part-outline';

export { getPartRefusal } from './part-refusal';

export type RegionStatus = { readonly kind: 'ready' | 'empty' } | UnsupportedRegion;

export function getRegionStatus(parts: readonly ResolvedPart[]): RegionStatus {
  const region = combineParts(parts);
  if (region.kind === 'unsupported') return region;
  return { kind: isRegionEmpty(region) ? 'empty' : 'ready' };
}
