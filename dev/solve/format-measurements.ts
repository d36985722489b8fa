import { DEFAULT_DISPLAY_OPTIONS } from '../../src/geometry/model/display-options';
import type { DisplayOptions } from '../../src/geometry/model/display-options';
import { formatMathAsText } from '../../src/geometry/notation/plain-text';
import type { Measurement } from '../../src/geometry/results/measurement';
import { createMeasurementRow } from '../../src/geometry/results/measurement-row';

type FormattedResult =
  | { value: number; decimalText: string; fractionText: string; steps: string[] }
  | { value: null; reason: string };

export type FormattedSolution = Record<string, FormattedResult>;

export function formatMeasurements(
  measurements: readonly Measurement[],
  precision = DEFAULT_DISPLAY_OPTIONS.precision,
): FormattedSolution {
  const options = { ...DEFAULT_DISPLAY_OPTIONS, precision };
  return Object.fromEntries(
    measurements.map((measurement) => [measurement.key, formatResult(measurement, options)]),
  );
}

function formatResult(measurement: Measurement, options: DisplayOptions): FormattedResult {
  const { result } = measurement;
  if (result.status === 'unavailable') return { value: null, reason: result.reason };
  const fractionOptions: DisplayOptions = { ...options, numberFormat: 'fraction' };
  return {
    value: result.value.toNumber(),
    decimalText: formatDisplayedValue(measurement, options),
    fractionText: formatDisplayedValue(measurement, fractionOptions),
    steps: result.getSteps(fractionOptions).map(({ equation }) => formatMathAsText(equation)),
  };
}

function formatDisplayedValue(measurement: Measurement, options: DisplayOptions): string {
  // Any dimension but an angle is displayed without a degree sign.
  const display = createMeasurementRow(
    {
      key: measurement.key,
      label: '',
      isGiven: false,
      result: measurement.result,
      dimension: 'ratio',
    },
    options,
  ).getDisplay();
  return display.kind === 'value' ? formatMathAsText(display.primary) : display.reason;
}
