import { createLazy } from '../figures/memoize';
import type { Measurement, MeasurementLookup } from './measurement';

/** Calls `listMeasurements` once, on the first lookup. */
export function createLookup(listMeasurements: () => readonly Measurement[]): MeasurementLookup {
  const getMeasurements = createLazy(listMeasurements);
  return (key) => getMeasurements().find((measurement) => measurement.key === key);
}
