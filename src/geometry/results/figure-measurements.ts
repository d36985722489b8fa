import type { Figure } from '../figures/figure';
import { memoizeByIdentity } from '../figures/memoize';
import { createPointMapper } from '../figures/transform';
import { measureOverlays } from '../overlays/overlay-measurements';
import { deriveAngleSum } from '../polygons/polygon-formulas';
import { getAngleKey } from '../polygons/polygon-keys';
import { getPolygonRing } from '../polygons/polygon-outline';
import { LazyMeasurement } from './lazy-measurement';
import type { Measurement } from './measurement';
import { getMeasurementsByKey } from './measurement-index';
import { createLookup } from './measurement-lookup';
import { attachWorldSteps, replaceSteps } from './world-steps';

/** The figure's own measurements, then its angle sum and those of its active overlays. */
export const getFigureMeasurements = memoizeByIdentity((figure: Figure): readonly Measurement[] =>
  extendMeasurements(figure, transformSteps(figure, figure.getMeasurements())),
);

/** `getFigureMeasurements` with steps in local coordinates. A move keeps the figure's own ones. */
export function listLocalMeasurements(figure: Figure): readonly Measurement[] {
  return extendMeasurements(figure, figure.getMeasurements());
}

/** For the value of a measurement. Its steps are those of `getFigureMeasurements`. */
export function findMeasurement(figure: Figure, key: string): Measurement | null {
  return (
    getMeasurementsByKey(figure.localGeometry).get(key) ??
    getFigureMeasurements(figure).find((measurement) => measurement.key === key) ??
    null
  );
}

/** The entry of `getFigureMeasurements` for one of `listLocalMeasurements`, without creating the others. */
export function toWorldMeasurement(figure: Figure, measurement: Measurement): Measurement {
  const candidates = figure.getMeasurements().includes(measurement)
    ? transformSteps(figure, [measurement])
    : getFigureMeasurements(figure);
  return candidates.find(({ key }) => key === measurement.key) ?? measurement;
}

function extendMeasurements(figure: Figure, measurements: readonly Measurement[]): Measurement[] {
  return insertAngleSum(figure, measurements).concat(measureOverlays(figure, measurements));
}

/** Gives the figure's own `measurements` steps in world coordinates. */
function transformSteps(
  figure: Figure,
  measurements: readonly Measurement[],
): readonly Measurement[] {
  const { localGeometry, transform, measureMovedRegion } = figure;
  if (measureMovedRegion) return replaceSteps(measurements, createLookup(measureMovedRegion));
  const mapPoint = createPointMapper(transform);
  const lookup = localGeometry.measureMapped?.(({ name, position }) => ({
    name,
    position: mapPoint(position),
  }));
  return lookup ? attachWorldSteps(figure, measurements, lookup) : measurements;
}

/** A polygon that lists the angle at each vertex lists their exact sum after them. */
function insertAngleSum(figure: Figure, measurements: readonly Measurement[]): Measurement[] {
  const ring = getPolygonRing(figure.localGeometry);
  if (ring?.kind !== 'simple') return measurements.slice();
  const lastAngleKey = getAngleKey(figure.localGeometry.vertices.length - 1);
  const index = measurements.findIndex(({ key }) => key === lastAngleKey);
  if (index < 0) return measurements.slice();
  const angleSum = new LazyMeasurement('angleSum', 'Angle sum', 'angle', () =>
    deriveAngleSum(ring.vertices.length),
  );
  return measurements.slice(0, index + 1).concat(angleSum, measurements.slice(index + 1));
}
