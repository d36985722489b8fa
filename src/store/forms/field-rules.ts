import { Real } from '../../geometry/exact/real';
import { MAX_LENGTH } from '../../geometry/model/limits';
import type { Dimension } from '../../geometry/results/measurement';
import { readField } from './field-value';
import type { FieldReading, FieldValue, InputOptions } from './field-value';

export interface FieldRule {
  readonly dimension: Dimension;
  /** Returns the message for a value that is out of range, or null. */
  readonly findRangeError: (value: Real) => string | null;
}

const MAX_MAGNITUDE = Real.fromInteger(MAX_LENGTH);

function findMagnitudeError(value: Real): string | null {
  return value.abs().compareTo(MAX_MAGNITUDE) > 0
    ? 'Must be between −1,000,000 and 1,000,000'
    : null;
}

export const COORDINATE_RULE: FieldRule = {
  dimension: 'length',
  findRangeError: findMagnitudeError,
};

export const LENGTH_RULE: FieldRule = {
  dimension: 'length',
  findRangeError: (value) =>
    value.getSign() <= 0 || value.compareTo(MAX_MAGNITUDE) > 0
      ? 'Must be above 0 and at most 1,000,000'
      : null,
};

export const ROTATION_RULE: FieldRule = { dimension: 'angle', findRangeError: findMagnitudeError };

export const FACTOR_RULE: FieldRule = {
  dimension: 'ratio',
  findRangeError: (value) => (value.isZero() ? 'The factor can’t be 0' : findMagnitudeError(value)),
};

/** Reads `field`, and reports a value outside the range of `rule` as invalid. */
export function validateField(
  field: FieldValue,
  rule: FieldRule,
  options: InputOptions,
): FieldReading {
  const reading = readField(field, rule.dimension, options);
  const message = reading.status === 'valid' ? rule.findRangeError(reading.value) : null;
  return message === null ? reading : { status: 'invalid', message };
}
