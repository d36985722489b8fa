import { MAX_BIGINT_TRIAL_DIVISOR, MAX_TRIAL_DIVISOR, NoExactFormError } from './work-budget';

export type Sign = -1 | 0 | 1;

/** An integer written as root² · squareFree. */
interface SquareDecomposition {
  readonly root: bigint;
  readonly squareFree: bigint;
}

const MAX_SAFE_INTEGER = BigInt(Number.MAX_SAFE_INTEGER);
const MIN_SAFE_INTEGER = -MAX_SAFE_INTEGER;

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

/** `Number(value)` is wrong from 2⁶³ up on some Hermes versions, so this converts 53 bits at a time. */
export function convertIntegerToFloat(value: bigint): number {
  if (value < 0n) return -convertIntegerToFloat(-value);
  if (value <= MAX_SAFE_INTEGER) return Number(value);
  const lowBits = Number(value & MAX_SAFE_INTEGER);
  return convertIntegerToFloat(value >> 53n) * (Number.MAX_SAFE_INTEGER + 1) + lowBits;
}

export function getPowerOfTen(exponent: number): bigint {
  return BigInt(`1${'0'.repeat(exponent)}`);
}

export function getGcd(first: bigint, second: bigint): bigint {
  let a = getAbsoluteInteger(first);
  let b = getAbsoluteInteger(second);
  while (a > MAX_SAFE_INTEGER || b > MAX_SAFE_INTEGER) {
    if (b === 0n) return a;
    const remainder = a % b;
    a = b;
    b = remainder;
  }
  return BigInt(getSafeIntegerGcd(Number(a), Number(b)));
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

/** Returns ⌊√value⌋ for a non-negative `value`, by Newton's method from above. */
export function getIntegerRoot(value: bigint): bigint {
  if (value === 0n) return 0n;
  const estimate = Math.sqrt(convertIntegerToFloat(value)) * (1 + 4 * Number.EPSILON);
  let root = Number.isFinite(estimate)
    ? BigInt(Math.ceil(estimate))
    : (getIntegerRoot(value >> 512n) + 1n) << 256n;
  for (;;) {
    const nextRoot = (root + value / root) >> 1n;
    if (nextRoot >= root) return root;
    root = nextRoot;
  }
}

export function findPerfectSquareRoot(value: bigint): bigint | null {
  const root = getIntegerRoot(value);
  return root * root === value ? root : null;
}

/** @throws NoExactFormError when trial division cannot prove the remainder square-free. */
export function decomposeSquare(value: bigint): SquareDecomposition {
  if (value <= MAX_SAFE_INTEGER) return decomposeSafeInteger(Number(value));
  let root = 1n;
  let squareFree = 1n;
  let cofactor = value;
  for (let divisor = 2; divisor <= MAX_BIGINT_TRIAL_DIVISOR; divisor = getNextDivisor(divisor)) {
    const factor = BigInt(divisor);
    for (; cofactor % factor === 0n; cofactor /= factor) {
      if (squareFree % factor === 0n) {
        squareFree /= factor;
        root *= factor;
      } else squareFree *= factor;
    }
  }
  const cofactorRoot = findPerfectSquareRoot(cofactor);
  if (cofactorRoot !== null) return { root: root * cofactorRoot, squareFree };
  if (cofactor > MAX_SAFE_INTEGER) throw new NoExactFormError('The radicand is too large.');
  const rest = decomposeSafeInteger(Number(cofactor));
  return { root: root * rest.root, squareFree: squareFree * rest.squareFree };
}

/** A cofactor below the cube of its least prime factor is a prime, a square or a semiprime. */
function decomposeSafeInteger(value: number): SquareDecomposition {
  let root = 1;
  let squareFree = 1;
  let cofactor = value;
  let isSquare = isPerfectSquare(cofactor);
  let divisor = 2;
  for (; !isSquare && divisor * divisor * divisor <= cofactor; divisor = getNextDivisor(divisor)) {
    if (divisor > MAX_TRIAL_DIVISOR) throw new NoExactFormError('The radicand is too large.');
    if (cofactor % divisor !== 0) continue;
    for (; cofactor % (divisor * divisor) === 0; cofactor /= divisor * divisor) root *= divisor;
    if (cofactor % divisor === 0) {
      cofactor /= divisor;
      squareFree *= divisor;
    }
    isSquare = isPerfectSquare(cofactor);
  }
  return isSquare
    ? { root: BigInt(root * Math.sqrt(cofactor)), squareFree: BigInt(squareFree) }
    : { root: BigInt(root), squareFree: BigInt(squareFree * cofactor) };
}

function isPerfectSquare(value: number): boolean {
  const root = Math.round(Math.sqrt(value));
  return root * root === value;
}

/** Steps through 2, 3 and the integers 6k ± 1, which include every prime. */
function getNextDivisor(divisor: number): number {
  if (divisor === 2) return 3;
  return divisor % 6 === 1 ? divisor + 4 : divisor + 2;
}
