import { Real } from '../exact/real';
import type { ShapeGeometry } from '../figures/figure';
import { memoizeByIdentity } from '../figures/memoize';
import type { Measurement } from './measurement';

export const getMeasurementsByKey = memoizeByIdentity(
  (geometry: ShapeGeometry): ReadonlyMap<string, Measurement> => {
    const measurements = new Map<string, Measurement>();
    geometry.getMeasurements().forEach((entry) => measurements.set(entry.key, entry));
    return measurements;
  },
);

/** The value of the measurement `key`, or null when there is none or it is unavailable. */
export function findKnownValue(geometry: ShapeGeometry, key: string): Real | null {
  const result = getMeasurementsByKey(geometry).get(key)?.result;
  return result?.status === 'known' ? result.value : null;
}
