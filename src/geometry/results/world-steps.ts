import type { Figure } from '../figures/figure';
import { parseStoredPoint } from '../figures/real-vector';
import { countQuarterTurns, isIdentityTransform } from '../figures/transform';
import { parseStoredValue } from '../input/stored-value';
import type { DisplayOptions } from '../model/display-options';
import type { ShapeTransform } from '../model/shape';
import { LazyMeasurement } from './lazy-measurement';
import type { KnownResult, Measurement, MeasurementLookup, Step } from './measurement';

/**
 * Keeps the values of `localMeasurements`, which no transform can make inexact, and takes their
 * steps from `measureWorld`, so that the steps quote the coordinates that the user sees.
 */
export function attachWorldSteps(
  { shape: { transform } }: Figure,
  localMeasurements: readonly Measurement[],
  measureWorld: MeasurementLookup,
): readonly Measurement[] {
  if (isIdentityTransform(transform)) return localMeasurements;
  return replaceSteps(localMeasurements, (key) =>
    keepsCoordinatesSimple(transform) ? measureWorld(key) : undefined,
  );
}

/** A result that `measureWorld` lacks keeps its steps, with a note about their coordinates. */
export function replaceSteps(
  localMeasurements: readonly Measurement[],
  measureWorld: MeasurementLookup,
): readonly Measurement[] {
  const getSteps = (key: string, result: KnownResult, options: DisplayOptions): readonly Step[] => {
    const worldResult = measureWorld(key)?.result;
    if (worldResult?.status === 'known') return worldResult.getSteps(options);
    return appendCoordinatesNote(result.getSteps(options));
  };
  return localMeasurements.map((measurement) => {
    const { key, label, dimension } = measurement;
    return new LazyMeasurement(key, label, dimension, () => {
      const { result } = measurement;
      if (result.status !== 'known') return result;
      return { ...result, getSteps: (options) => getSteps(key, result, options) };
    });
  });
}

/** Other transforms give coordinates that are rounded, or too long to follow. */
function keepsCoordinatesSimple({ position, rotation }: ShapeTransform): boolean {
  const { x, y } = parseStoredPoint(position);
  const isApproximate = x.isApproximate || y.isApproximate;
  return !isApproximate && countQuarterTurns(parseStoredValue(rotation)) !== null;
}

function appendCoordinatesNote(steps: readonly Step[]): Step[] {
  return steps.map((step, index) =>
    index === 0 ? { ...step, title: `${step.title} (coordinates before the shape moved)` } : step,
  );
}
