import { evaluatePrecise } from '../exact/evaluate-precise';
import { getExactAsRational } from '../exact/exact';
import { FIXED_ONE, convertFloatToFixed } from '../exact/fixed-point';
import { getAbsoluteInteger, getPowerOfTen } from '../exact/integer';
import type { Rational } from '../exact/rational';
import { getRoundingError, type Real } from '../exact/real';
import type { DecimalSeparator, DisplayOptions } from '../model/display-options';

export type DecimalOptions = Pick<DisplayOptions, 'precision' | 'decimalSeparator'>;

export interface FormattedDecimal {
  readonly text: string;
  readonly isRounded: boolean;
}

const MAX_SIGNIFICANT_DIGIT_COUNT = 15;
const UNDEFINED_TEXT = '—';
/** An approximate value within this fraction of the last digit from a tie rounds as the tie does. */
const MAX_TIE_DISTANCE = 1e-3;
/** Above this ratio to its error, a float gives the sign and the decimal exponent of its value. */
const MIN_VALUE_TO_ERROR_RATIO = 1e3;

/**
 * Rounds half away from zero. An unrounded value drops its trailing zeros, and a non-zero value
 * gets the digits up to its first significant one. The text never includes "≈".
 */
export function formatDecimal(value: Real, options: DecimalOptions): FormattedDecimal {
  if (!value.isDefined()) return { text: UNDEFINED_TEXT, isRounded: false };
  const number =
    Math.abs(value.float) > MIN_VALUE_TO_ERROR_RATIO * value.error ? value.float : value.toNumber();
  if (number === 0) return { text: '0', isRounded: false };

  const magnitude = Math.abs(number);
  const exponent = Math.floor(Math.log10(magnitude));
  let decimalCount = Math.min(options.precision, MAX_SIGNIFICANT_DIGIT_COUNT - 1 - exponent);
  let digits = roundScaledMagnitude(value, decimalCount);
  if (digits === 0) {
    decimalCount = -exponent;
    digits = roundScaledMagnitude(value, decimalCount);
  }
  // Rounding up can add a digit: 0.000096 is 0.0001, not 0.00010.
  if (digits === 1e15 || (digits === 10 && decimalCount > options.precision)) {
    digits /= 10;
    decimalCount--;
  }
  const isRounded = !equalsDecimal(value, digits, decimalCount);
  for (; !isRounded && decimalCount > 0 && digits % 10 === 0; decimalCount--) digits /= 10;
  const text = insertSeparator(String(digits), decimalCount, options.decimalSeparator);
  return { text: number < 0 ? `−${text}` : text, isRounded };
}

/** All digits of a rational whose decimal expansion ends, or null when it repeats. */
export function formatTerminatingDecimal(
  { numerator, denominator }: Rational,
  separator: DecimalSeparator,
): string | null {
  const digitCount = denominator.toString().length;
  // 2⁴ exceeds 10, so the denominator has fewer than four factors 2 or 5 for each of its digits.
  if (getPowerOfTen(4 * digitCount) % denominator !== 0n) return null;
  let decimalCount = digitCount - 1;
  while (getPowerOfTen(decimalCount) % denominator !== 0n) decimalCount++;
  const digits = (getAbsoluteInteger(numerator) * getPowerOfTen(decimalCount)) / denominator;
  const text = insertSeparator(digits.toString(), decimalCount, separator);
  return numerator < 0n ? `−${text}` : text;
}

function insertSeparator(digits: string, decimalCount: number, separator: string): string {
  if (decimalCount <= 0) return digits + '0'.repeat(-decimalCount);
  const paddedDigits = digits.padStart(decimalCount + 1, '0');
  return paddedDigits.slice(0, -decimalCount) + separator + paddedDigits.slice(-decimalCount);
}

function getScaledError(value: Real, scale: number): number {
  return (value.error + 2 * getRoundingError(value.float)) * scale;
}

/** |value| · 10^decimalCount, rounded half up. The float decides unless it is too near a tie. */
function roundScaledMagnitude(value: Real, decimalCount: number): number {
  const scale = Math.pow(10, decimalCount);
  const scaledMagnitude = Math.abs(value.float) * scale;
  const scaledError = getScaledError(value, scale);
  const tieDistance = Math.abs((scaledMagnitude % 1) - 0.5);
  if (tieDistance > scaledError) return Math.round(scaledMagnitude);
  if (value.isApproximate && scaledError < MAX_TIE_DISTANCE) return Math.ceil(scaledMagnitude);
  const { numerator, denominator } = scaleByPowerOfTen(getMagnitudeBound(value), decimalCount);
  return Number((2n * numerator + denominator) / (2n * denominator));
}

/** |value| itself if it is rational, and otherwise an upper bound that shares 80 decimal places. */
function getMagnitudeBound(value: Real): Rational {
  const rational = getExactAsRational(value.getExact());
  if (rational !== null) {
    return { numerator: getAbsoluteInteger(rational.numerator), denominator: rational.denominator };
  }
  const precise = evaluatePrecise(value);
  const error = convertFloatToFixed(Number.isFinite(precise.error) ? precise.error : 0);
  return { numerator: getAbsoluteInteger(precise.value) + error, denominator: FIXED_ONE };
}

function scaleByPowerOfTen({ numerator, denominator }: Rational, exponent: number): Rational {
  return exponent < 0
    ? { numerator, denominator: denominator * getPowerOfTen(-exponent) }
    : { numerator: numerator * getPowerOfTen(exponent), denominator };
}

/** False when the float proves that |value| is not `digits`, or any integer, times 10^−decimalCount. */
export function isNearDecimal(value: Real, decimalCount: number, digits?: number): boolean {
  if (value.isApproximate) return false;
  const scale = Math.pow(10, decimalCount);
  const scaledMagnitude = Math.abs(value.float) * scale;
  const distance = Math.abs(scaledMagnitude - (digits ?? Math.round(scaledMagnitude)));
  return distance <= getScaledError(value, scale);
}

/** True when |value| is exactly digits · 10^−decimalCount. */
function equalsDecimal(value: Real, digits: number, decimalCount: number): boolean {
  if (!isNearDecimal(value, decimalCount, digits)) return false;
  if (value.decimalCount <= decimalCount) return true;
  // A binary fraction has as many decimal places as binary places.
  if (value.error === 0 && decimalCount >= 0) {
    return Number.isInteger(value.float * Math.pow(2, decimalCount));
  }
  const rational = getExactAsRational(value.getExact());
  if (rational === null) return false;
  const { numerator, denominator } = scaleByPowerOfTen(rational, decimalCount);
  return numerator % denominator === 0n;
}
