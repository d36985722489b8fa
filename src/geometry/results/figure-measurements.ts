import { Real } from '../exact/real';
import type { Figure } from '../figures/figure';
import { createLazy, memoizeByIdentity } from '../figures/memoize';
import { isIdentityTransform } from '../figures/transform';
import { parseStoredValue } from '../input/stored-value';
import type { DisplayOptions } from '../model/display-options';
import { measureOverlays } from '../overlays/overlay-measurements';
import { deriveAngleSum } from '../polygons/polygon-formulas';
import { getAngleKey } from '../polygons/polygon-measurements';
import { getPolygonRing } from '../polygons/polygon-outline';
import { getShapeDefinition } from '../shapes/definitions';
import { LazyMeasurement } from './lazy-measurement';
import type { KnownResult, Measurement, Step } from './measurement';
import { getMeasurementsByKey } from './measurement-index';

const ANGLE_SUM_KEY = 'angleSum';
const QUARTER_TURN_DEGREES = Real.fromInteger(90);

/** The figure's own measurements, then its angle sum and those of its active overlays. */
export const getFigureMeasurements = memoizeByIdentity((figure: Figure): readonly Measurement[] => {
  const measurements = getTransformedMeasurements(figure);
  return insertAngleSum(figure, measurements).concat(measureOverlays(figure, measurements));
});

/** For the value of a measurement. Its steps are those of `getFigureMeasurements`. */
export function findMeasurement(figure: Figure, key: string): Measurement | null {
  return (
    getMeasurementsByKey(figure.localGeometry).get(key) ??
    getFigureMeasurements(figure).find((measurement) => measurement.key === key) ??
    null
  );
}

/** Values come from the local geometry, but steps must quote the coordinates that the user sees. */
function getTransformedMeasurements(figure: Figure): readonly Measurement[] {
  const measurements = figure.getMeasurements();
  const { measureVertices } = getShapeDefinition(figure.shape.type);
  if (!measureVertices || isIdentityTransform(figure.shape.transform)) return measurements;
  const getWorldMeasurements = createLazy(() => measureVertices(figure.vertices));
  return measurements.map((measurement) => {
    const { key, label, dimension } = measurement;
    const getSteps = (result: KnownResult, options: DisplayOptions): readonly Step[] => {
      const worldResult = isAxisAligned(figure)
        ? getWorldMeasurements().find((candidate) => candidate.key === key)?.result
        : undefined;
      if (worldResult?.status === 'known') return worldResult.getSteps(options);
      return noteOriginalCoordinates(result.getSteps(options));
    };
    return new LazyMeasurement(key, label, dimension, () => {
      const { result } = measurement;
      if (result.status !== 'known') return result;
      return { ...result, getSteps: (options) => getSteps(result, options) };
    });
  });
}

/** Other rotations give coordinates that are rounded, or too long to follow. */
function isAxisAligned({ shape }: Figure): boolean {
  const degrees = parseStoredValue(shape.transform.rotation);
  return degrees.divide(QUARTER_TURN_DEGREES).toInteger() !== null;
}

function noteOriginalCoordinates(steps: readonly Step[]): Step[] {
  return steps.map((step, index) =>
    index === 0 ? { ...step, title: `${step.title} (coordinates before the rotation)` } : step,
  );
}

/** A polygon that lists the angle at each vertex lists their exact sum after them. */
function insertAngleSum(figure: Figure, measurements: readonly Measurement[]): Measurement[] {
  const ring = getPolygonRing(figure.localGeometry);
  if (ring?.kind !== 'simple') return measurements.slice();
  const lastAngleKey = getAngleKey(figure.localGeometry.vertices.length - 1);
  const index = measurements.findIndex(({ key }) => key === lastAngleKey);
  if (index < 0) return measurements.slice();
  const angleSum = new LazyMeasurement(ANGLE_SUM_KEY, 'Angle sum', 'angle', () =>
    deriveAngleSum(ring.vertices.length),
  );
  return measurements.slice(0, index + 1).concat(angleSum, measurements.slice(index + 1));
}
