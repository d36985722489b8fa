import { convertIntegerToFloat, getIntegerRoot } from './integer';
import type { Rational } from './rational';

/** A real number times 2³²⁰, which gives about 96 decimal places. */
export type FixedPoint = bigint;

const FRACTION_BIT_COUNT = 320n;
export const FIXED_ONE: FixedPoint = 1n << FRACTION_BIT_COUNT;
const FIXED_HALF_TURN: FixedPoint = 180n * FIXED_ONE;
const SINE_GUARD_BIT_COUNT = 64n;
const SCALE = convertIntegerToFloat(FIXED_ONE);
/** Bounds the rounding error of any one function in this module. */
export const FIXED_ROUNDING_ERROR = 1e6 / SCALE;

export function convertRationalToFixed(value: Rational): FixedPoint {
  return (value.numerator << FRACTION_BIT_COUNT) / value.denominator;
}

export function convertFloatToFixed(value: number): FixedPoint {
  const scaledValue = value * SCALE;
  return Number.isFinite(scaledValue)
    ? BigInt(Math.trunc(scaledValue))
    : BigInt(value) << FRACTION_BIT_COUNT;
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
  // Rounding down leaves a negative power at −1.
  for (let divisor = 1n; power > 1n || power < -1n; divisor += 2n) {
    sum += power / divisor;
    power = multiplyFixed(power, ratio);
  }
  return sum;
}

/** Machin's formula. */
export const FIXED_PI: FixedPoint =
  16n * sumArctanSeries(FIXED_ONE / 5n) - 4n * sumArctanSeries(FIXED_ONE / 239n);
const FIXED_RADIANS_PER_DEGREE: FixedPoint = FIXED_PI / 180n;

/** 1/77!, 1/75!, …, 1/1!, with guard bits. The series' next term is below 2⁻³²⁰ up to 90°. */
const SINE_COEFFICIENTS = listSineCoefficients(39);

function listSineCoefficients(count: number): bigint[] {
  const coefficients: bigint[] = [];
  let coefficient = FIXED_ONE << SINE_GUARD_BIT_COUNT;
  for (let index = 1; index <= count; index++) {
    coefficients.push(coefficient);
    coefficient /= BigInt(2 * index * (2 * index + 1));
  }
  return coefficients.reverse();
}

/** The Taylor series by Horner's rule, which needs no division. */
export function getFixedSine(degrees: FixedPoint): FixedPoint {
  const turnDegrees = degrees % (2n * FIXED_HALF_TURN);
  const halfTurnCount = Math.round(convertFixedToFloat(turnDegrees) / 180);
  const reducedDegrees = turnDegrees - BigInt(halfTurnCount) * FIXED_HALF_TURN;
  const radians = multiplyFixed(reducedDegrees, FIXED_RADIANS_PER_DEGREE);
  const square = multiplyFixed(radians, radians);
  let sum = 0n;
  for (const coefficient of SINE_COEFFICIENTS) sum = coefficient - multiplyFixed(sum, square);
  const sine = multiplyFixed(sum, radians) >> SINE_GUARD_BIT_COUNT;
  return halfTurnCount % 2 === 0 ? sine : -sine;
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
