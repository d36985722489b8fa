import { Real } from '../exact/real';
import type { ValueRange } from './shape-parameters';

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
