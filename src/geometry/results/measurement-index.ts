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
