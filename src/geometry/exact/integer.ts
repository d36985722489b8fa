import { findSmallPrimeFactors, getTrialPrimes } from './primes';
import { MAX_TRIAL_DIVISOR, NoExactFormError } from './work-budget';

export type Sign = -1 | 0 | 1;

/** An integer written as root² · squareFree. */
interface SquareDecomposition {
  readonly root: bigint;
  readonly squareFree: bigint;
}

const { isInteger } = Number;
const { floor } = Math;
const MAX_SAFE_INTEGER = BigInt(Number.MAX_SAFE_INTEGER);
const MIN_SAFE_INTEGER = -MAX_SAFE_INTEGER;
const LIMB_SCALE = 2 ** 53;
const TWO_LIMB_LIMIT = 1n << 106n;
const MAX_FLOAT_EXPONENT = 1024;
const GUARD_BIT_COUNT = 4;
/** A float's 53 bits determine the quotients of Euclid's algorithm until it has shrunk this much. */
const MAX_LEHMER_FACTOR = 2 ** 25;

const powersOfTen: bigint[] = [];

export function isSafeInteger(value: bigint): boolean {
  return value <= MAX_SAFE_INTEGER && value >= MIN_SAFE_INTEGER;
}

export function getNumericSign(value: number | bigint): Sign {
  if (value > 0) return 1;
  return value < 0 ? -1 : 0;
}

export function getAbsoluteInteger(value: bigint): bigint {
  return value < 0n ? -value : value;
}

/** `Number(value)` is wrong from 2⁶³ up on some Hermes versions, so this converts two 53-bit limbs. */
export function convertIntegerToFloat(value: bigint): number {
  if (value < 0n) return -convertIntegerToFloat(-value);
  if (value <= MAX_SAFE_INTEGER) return Number(value);
  let limbs = value;
  let scale = 1;
  for (; limbs >= TWO_LIMB_LIMIT; limbs >>= 53n) scale *= LIMB_SCALE;
  return (Number(limbs >> 53n) * LIMB_SCALE + Number(limbs & MAX_SAFE_INTEGER)) * scale;
}

export function getPowerOfTen(exponent: number): bigint {
  return (powersOfTen[exponent] ??= BigInt(`1${'0'.repeat(exponent)}`));
}

export function getGcd(first: bigint, second: bigint): bigint {
  let a = getAbsoluteInteger(first);
  let b = getAbsoluteInteger(second);
  while (a > MAX_SAFE_INTEGER || b > MAX_SAFE_INTEGER) {
    if (a === 0n || b === 0n) return a + b;
    const pair = a < b ? reducePair(b, a) : reducePair(a, b);
    a = pair.a;
    b = pair.b;
  }
  return BigInt(getSafeIntegerGcd(Number(a), Number(b)));
}

/**
 * Lehmer's method: a smaller pair with the same divisors, from Euclid's steps on the floats of
 * `a` ≥ `b` > 0. A step preserves the divisors even where rounding makes its quotient wrong.
 */
function reducePair(a: bigint, b: bigint): { readonly a: bigint; readonly b: bigint } {
  let x = convertIntegerToFloat(a);
  let y = convertIntegerToFloat(b);
  const limit = x / MAX_LEHMER_FACTOR;
  if (y <= limit) return { a: b, b: a % b };
  // x and y stay near xa·a + xb·b and ya·a + yb·b.
  let xa = 1;
  let xb = 0;
  let ya = 0;
  let yb = 1;
  while (y > limit) {
    const quotient = floor(x / y);
    const remainder = x - quotient * y;
    const remainderA = xa - quotient * ya;
    const remainderB = xb - quotient * yb;
    x = y;
    xa = ya;
    xb = yb;
    y = remainder;
    ya = remainderA;
    yb = remainderB;
  }
  return {
    a: getAbsoluteInteger(BigInt(xa) * a + BigInt(xb) * b),
    b: getAbsoluteInteger(BigInt(ya) * a + BigInt(yb) * b),
  };
}

/** The least common multiple of two positive integers. */
export function getLcm(a: bigint, b: bigint): bigint {
  return a === b ? a : a * divideExactly(b, getGcd(a, b));
}

/** `divisor` must divide `dividend`. A BigInt division takes ten times as long as a float's on Hermes. */
export function divideExactly(dividend: bigint, divisor: bigint): bigint {
  if (divisor === 1n) return dividend;
  return isSafeInteger(dividend) && isSafeInteger(divisor)
    ? BigInt(Number(dividend) / Number(divisor))
    : dividend / divisor;
}

/** For non-negative safe integers. */
export function getSafeIntegerGcd(first: number, second: number): number {
  let a = first;
  for (let b = second; b !== 0;) {
    const remainder = a % b;
    a = b;
    b = remainder;
  }
  return a;
}

/** Returns ⌊√value⌋ for a non-negative `value`. */
export function getIntegerRoot(value: bigint): bigint {
  let root = estimateRootFromAbove(value, convertIntegerToFloat(value));
  while (root * root > value) root = (root + value / root) >> 1n;
  return root;
}

/** One step of Newton's method doubles the correct bits of the root of the leading half. */
function estimateRootFromAbove(value: bigint, float: number): bigint {
  if (value < TWO_LIMB_LIMIT)
    return BigInt(Math.floor(Math.sqrt(float) * (1 + 4 * Number.EPSILON)));
  const shift = Math.floor(Math.min(Math.log2(float), MAX_FLOAT_EXPONENT) / 4) - GUARD_BIT_COUNT;
  const leadingBits = value >> BigInt(2 * shift);
  const leadingRoot = estimateRootFromAbove(leadingBits, convertIntegerToFloat(leadingBits));
  const root = (leadingRoot + 1n) << BigInt(shift);
  return (root + value / root) >> 1n;
}

export function findPerfectSquareRoot(value: bigint): bigint | null {
  const root = getIntegerRoot(value);
  return root * root === value ? root : null;
}

/** @throws NoExactFormError when trial division cannot prove the remainder square-free. */
export function decomposeSquare(value: bigint): SquareDecomposition {
  if (isSafeInteger(value)) return decomposeSafeInteger(Number(value));
  let root = 1n;
  let squareFree = 1n;
  let cofactor = value;
  for (const factor of findSmallPrimeFactors(value)) {
    const square = factor * factor;
    for (; cofactor % square === 0n; cofactor /= square) root *= factor;
    if (cofactor % factor === 0n) {
      cofactor /= factor;
      squareFree *= factor;
    }
  }
  const cofactorRoot = findPerfectSquareRoot(cofactor);
  if (cofactorRoot !== null) return { root: root * cofactorRoot, squareFree };
  if (!isSafeInteger(cofactor)) throw new NoExactFormError('The radicand is too large.');
  const rest = decomposeSafeInteger(Number(cofactor));
  return { root: root * rest.root, squareFree: squareFree * rest.squareFree };
}

/** A cofactor below the cube of its least prime factor is a prime, a square or a semiprime. */
function decomposeSafeInteger(value: number): SquareDecomposition {
  let root = 1;
  let squareFree = 1;
  let cofactor = value;
  let isSquare = isPerfectSquare(cofactor);
  for (const prime of getTrialPrimes(isSquare ? 1 : value)) {
    if (isSquare || prime * prime * prime > cofactor) break;
    // The quotient rejects nearly every prime, in a third of the time of the remainder.
    if (!isInteger(cofactor / prime) || cofactor % prime !== 0) continue;
    for (; cofactor % (prime * prime) === 0; cofactor /= prime * prime) root *= prime;
    if (cofactor % prime === 0) {
      cofactor /= prime;
      squareFree *= prime;
    }
    isSquare = isPerfectSquare(cofactor);
  }
  if (isSquare) return { root: BigInt(root * Math.sqrt(cofactor)), squareFree: BigInt(squareFree) };
  if (cofactor > MAX_TRIAL_DIVISOR ** 3) throw new NoExactFormError('The radicand is too large.');
  return { root: BigInt(root), squareFree: BigInt(squareFree * cofactor) };
}

function isPerfectSquare(value: number): boolean {
  const root = Math.round(Math.sqrt(value));
  return root * root === value;
}
