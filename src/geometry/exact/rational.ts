import {
  convertIntegerToFloat,
  divideExactly,
  getGcd,
  getSafeIntegerGcd,
  isSafeInteger,
} from './integer';
import { MAX_INTEGER, NoExactFormError } from './work-budget';

/** A reduced fraction with a positive denominator. */
export interface Rational {
  readonly numerator: bigint;
  readonly denominator: bigint;
}

const MIN_INTEGER = -MAX_INTEGER;

export const RATIONAL_ZERO: Rational = { numerator: 0n, denominator: 1n };
export const RATIONAL_ONE: Rational = { numerator: 1n, denominator: 1n };
export const RATIONAL_HALF: Rational = { numerator: 1n, denominator: 2n };

/** `denominator` must not be zero. */
export function createRational(numerator: bigint, denominator = 1n): Rational {
  if (denominator < 0n) return createRational(-numerator, -denominator);
  requireSizeLimit(numerator, denominator);
  if (denominator === 1n) return { numerator, denominator };
  if (isSafeInteger(numerator) && isSafeInteger(denominator)) {
    return reduceSafeFraction(numerator, denominator);
  }
  return divideBoth(numerator, denominator, getGcd(numerator, denominator));
}

function requireSizeLimit(numerator: bigint, denominator: bigint): void {
  if (numerator > MAX_INTEGER || numerator < MIN_INTEGER || denominator > MAX_INTEGER) {
    throw new NoExactFormError('The numerator or denominator is too large.');
  }
}

function divideBoth(numerator: bigint, denominator: bigint, divisor: bigint): Rational {
  return {
    numerator: divideExactly(numerator, divisor),
    denominator: divideExactly(denominator, divisor),
  };
}

/** Divides floats, because a BigInt division takes ten times as long on Hermes. */
function reduceSafeFraction(numerator: bigint, denominator: bigint): Rational {
  const floatNumerator = Number(numerator);
  const floatDenominator = Number(denominator);
  const divisor = getSafeIntegerGcd(Math.abs(floatNumerator), floatDenominator);
  return divisor === 1
    ? { numerator, denominator }
    : {
        numerator: BigInt(floatNumerator / divisor),
        denominator: BigInt(floatDenominator / divisor),
      };
}

/** Both must be safe integers, and `denominator` positive. */
export function createSafeRational(numerator: number, denominator: number): Rational {
  const divisor = getSafeIntegerGcd(Math.abs(numerator), denominator);
  return { numerator: BigInt(numerator / divisor), denominator: BigInt(denominator / divisor) };
}

/** The exact value of a finite float, whose denominator is a power of two. */
export function convertFloatToRational(value: number): Rational {
  if (Number.isInteger(value)) return { numerator: BigInt(value), denominator: 1n };
  let scaledValue = value;
  let exponent = 0;
  for (; !Number.isInteger(scaledValue); exponent++) scaledValue *= 2;
  return { numerator: BigInt(scaledValue), denominator: 1n << BigInt(exponent) };
}

export function convertRationalToFloat(value: Rational): number {
  return convertIntegerToFloat(value.numerator) / convertIntegerToFloat(value.denominator);
}

export function addRationals(a: Rational, b: Rational): Rational {
  if (a.denominator === b.denominator) {
    return createRational(a.numerator + b.numerator, a.denominator);
  }
  const numerator = a.numerator * b.denominator + b.numerator * a.denominator;
  return createRational(numerator, a.denominator * b.denominator);
}

export function multiplyRationals(a: Rational, b: Rational): Rational {
  const numerator = a.numerator * b.numerator;
  const denominator = a.denominator * b.denominator;
  if (denominator === 1n || (isSafeInteger(numerator) && isSafeInteger(denominator))) {
    return createRational(numerator, denominator);
  }
  requireSizeLimit(numerator, denominator);
  // Both fractions are reduced, so only these two smaller pairs can have common divisors.
  const divisor = getGcd(a.numerator, b.denominator) * getGcd(b.numerator, a.denominator);
  return divideBoth(numerator, denominator, divisor);
}

export function negateRational(value: Rational): Rational {
  return { numerator: -value.numerator, denominator: value.denominator };
}

export function invertRational(value: Rational): Rational {
  const { numerator, denominator } = value;
  return numerator < 0n
    ? { numerator: -denominator, denominator: -numerator }
    : { numerator: denominator, denominator: numerator };
}
