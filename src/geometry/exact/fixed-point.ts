import { convertIntegerToFloat, getIntegerRoot } from './integer';
import { convertFloatToRational, type Rational } from './rational';

/** A real number times 2³²⁰, which gives about 96 decimal places. */
export type FixedPoint = bigint;

const FRACTION_BIT_COUNT = 320n;
export const FIXED_ONE: FixedPoint = 1n << FRACTION_BIT_COUNT;
const SCALE = convertIntegerToFloat(FIXED_ONE);
/** Bounds the rounding error of any one function in this module. */
export const FIXED_ROUNDING_ERROR = 1e6 / SCALE;

export function convertRationalToFixed(value: Rational): FixedPoint {
  return (value.numerator << FRACTION_BIT_COUNT) / value.denominator;
}

export function convertFloatToFixed(value: number): FixedPoint {
  return convertRationalToFixed(convertFloatToRational(value));
}

export function convertFixedToFloat(value: FixedPoint): number {
  return convertIntegerToFloat(value) / SCALE;
}

export function multiplyFixed(a: FixedPoint, b: FixedPoint): FixedPoint {
  return (a * b) >> FRACTION_BIT_COUNT;
}

/** A divisor that underflowed to zero counts as the least positive value. */
export function divideFixed(a: FixedPoint, b: FixedPoint): FixedPoint {
  return (a << FRACTION_BIT_COUNT) / (b === 0n ? 1n : b);
}

export function getFixedRoot(value: FixedPoint): FixedPoint {
  return value <= 0n ? 0n : getIntegerRoot(value << FRACTION_BIT_COUNT);
}

/** The Taylor series of arctan, in radians. It converges quickly for a small `tangent`. */
function sumArctanSeries(tangent: FixedPoint): FixedPoint {
  const ratio = -multiplyFixed(tangent, tangent);
  let sum = 0n;
  let power = tangent;
  for (let divisor = 1n; power / divisor !== 0n; divisor += 2n) {
    sum += power / divisor;
    power = multiplyFixed(power, ratio);
  }
  return sum;
}

/** Machin's formula. */
export const FIXED_PI: FixedPoint =
  16n * sumArctanSeries(FIXED_ONE / 5n) - 4n * sumArctanSeries(FIXED_ONE / 239n);

export function getFixedSine(degrees: FixedPoint): FixedPoint {
  const halfTurn = 180n * FIXED_ONE;
  const halfTurnCount = BigInt(Math.round(convertFixedToFloat(degrees) / 180));
  const reducedDegrees = (degrees - halfTurnCount * halfTurn) % (2n * halfTurn);
  const radians = multiplyFixed(reducedDegrees, FIXED_PI) / 180n;
  const ratio = -multiplyFixed(radians, radians);
  let sum = 0n;
  let term = radians;
  for (let index = 2n; term !== 0n; index += 2n) {
    sum += term;
    term = multiplyFixed(term, ratio) / (index * (index + 1n));
  }
  return halfTurnCount % 2n === 0n ? sum : -sum;
}

/** The direction of (x, y) in degrees: `estimateDegrees` plus the small angle that remains. */
export function getFixedDirection(
  y: FixedPoint,
  x: FixedPoint,
  estimateDegrees: number,
): FixedPoint {
  const estimate = convertFloatToFixed(estimateDegrees);
  const sine = getFixedSine(estimate);
  const cosine = getFixedSine(90n * FIXED_ONE - estimate);
  const tangent = divideFixed(y * cosine - x * sine, x * cosine + y * sine);
  const isResolvable = Math.abs(convertFixedToFloat(tangent)) < 0.5;
  return isResolvable
    ? estimate + divideFixed(sumArctanSeries(tangent) * 180n, FIXED_PI)
    : estimate;
}
