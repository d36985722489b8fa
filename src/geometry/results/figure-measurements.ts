import type { Figure } from '../figures/figure';
import { memoizeByIdentity } from '../figures/memoize';
import { measureOverlays } from '../overlays/overlay-measurements';
import { deriveAngleSum } from '../polygons/polygon-formulas';
import { getAngleKey } from '../polygons/polygon-measurements';
import { getPolygonRing } from '../polygons/polygon-outline';
import { getShapeDefinition } from '../shapes/definitions';
import { LazyMeasurement } from './lazy-measurement';
import type { Measurement } from './measurement';
import { getMeasurementsByKey } from './measurement-index';
import { attachWorldSteps, replaceSteps } from './world-steps';

/** The figure's own measurements, then its angle sum and those of its active overlays. */
export const getFigureMeasurements = memoizeByIdentity((figure: Figure): readonly Measurement[] =>
  extendMeasurements(figure, getTransformedMeasurements(figure)),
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

function extendMeasurements(figure: Figure, measurements: readonly Measurement[]): Measurement[] {
  return insertAngleSum(figure, measurements).concat(measureOverlays(figure, measurements));
}

function getTransformedMeasurements(figure: Figure): readonly Measurement[] {
  const measurements = figure.getMeasurements();
  const { measureVertices } = getShapeDefinition(figure.shape.type);
  if (figure.measureMovedRegion) return replaceSteps(measurements, figure.measureMovedRegion);
  if (measureVertices === undefined) return measurements;
  return attachWorldSteps(figure, measurements, () => measureVertices(figure.vertices));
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
