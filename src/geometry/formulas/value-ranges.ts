import { Real } from '../exact/real';
import { MAX_LENGTH } from '../model/limits';
import type { Dimension } from '../results/measurement';
import type { ValueRange } from './shape-parameters';

const MAX_TYPED_LENGTH = Real.fromInteger(MAX_LENGTH);
/** No figure within the limit of a length has a larger area. */
const MAX_AREA = 100 * MAX_LENGTH * MAX_LENGTH;
/** Powers of a smaller value would underflow in the formulas. */
const MIN_MAGNITUDE = 1e-20;

export const POSITIVE_RANGE: ValueRange = {
  contains: (value) => value.getSign() > 0,
  describe: (label) => `${label} must be greater than 0`,
};

export function createAngleRange(maxDegrees: number): ValueRange {
  const maximum = Real.fromInteger(maxDegrees);
  return {
    contains: (value) => value.getSign() > 0 && value.compareTo(maximum) < 0,
    describe: (label) => `${label} must be above 0° and below ${maxDegrees}°`,
  };
}

export const CONVEX_ANGLE_RANGE = createAngleRange(180);

const MAGNITUDE_RANGE: ValueRange = {
  contains: (value) => value.isZero() || value.toNumber() >= MIN_MAGNITUDE,
  describe: (label) => `${label} is too small to draw`,
};

/** The limits of a typed value, besides the range of its quantity. */
export const SIZE_LIMITS: Readonly<Partial<Record<Dimension, readonly ValueRange[]>>> = {
  length: [
    MAGNITUDE_RANGE,
    {
      contains: (value) => value.compareTo(MAX_TYPED_LENGTH) <= 0,
      describe: (label) => `${label} must be at most 1,000,000`,
    },
  ],
  area: [
    MAGNITUDE_RANGE,
    {
      contains: (value) => value.float <= MAX_AREA,
      describe: (label) => `${label} needs lengths above the limit of 1,000,000`,
    },
  ],
  angle: [MAGNITUDE_RANGE],
};
