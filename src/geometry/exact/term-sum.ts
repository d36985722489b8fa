import {
  FIXED_ONE,
  FIXED_PI,
  divideFixed,
  getFixedRoot,
  multiplyFixed,
  type FixedPoint,
} from './fixed-point';
import {
  convertIntegerToFloat,
  divideExactly,
  getGcd,
  getLcm,
  getNumericSign,
  isSafeInteger,
  type Sign,
} from './integer';
import {
  RATIONAL_ONE,
  RATIONAL_ZERO,
  addRationals,
  convertRationalToFloat,
  createRational,
  multiplyRationals,
  negateRational,
  type Rational,
} from './rational';
import { MAX_LARGE_PRODUCT_COUNT, MAX_TERM_COUNT, NoExactFormError } from './work-budget';

/** coefficient · √radicand · π^piPower, with a non-zero coefficient and a square-free radicand. */
export interface Term {
  readonly coefficient: Rational;
  readonly radicand: bigint;
  readonly piPower: number;
}

/**
 * Unlike terms, ordered by `piPower` and then `radicand`. They are linearly independent, so every
 * value has one representation, and zero is the empty sum.
 */
export type TermSum = readonly Term[];

const SIGN_FILTER_TOLERANCE = 1e-13;

export const SUM_ONE = createTermSum(RATIONAL_ONE);

export function createTermSum(coefficient: Rational, radicand = 1n, piPower = 0): TermSum {
  return coefficient.numerator === 0n ? [] : [{ coefficient, radicand, piPower }];
}

export function getSumAsRational(sum: TermSum): Rational | null {
  const term = sum[0];
  if (term === undefined) return RATIONAL_ZERO;
  return sum.length === 1 && term.radicand === 1n && term.piPower === 0 ? term.coefficient : null;
}

function compareTerms(a: Term, b: Term): number {
  if (a.piPower !== b.piPower) return a.piPower - b.piPower;
  if (a.radicand === b.radicand) return 0;
  return a.radicand < b.radicand ? -1 : 1;
}

/** Merges two ordered sums and combines their like terms. */
function mergeSums(a: TermSum, b: TermSum): TermSum {
  if (a.length === 0) return b;
  const sum: Term[] = [];
  let index = 0;
  for (const termB of b) {
    let termA = a[index];
    for (; termA && compareTerms(termA, termB) < 0; termA = a[++index]) sum.push(termA);
    if (termA && compareTerms(termA, termB) === 0) {
      const coefficient = addRationals(termA.coefficient, termB.coefficient);
      if (coefficient.numerator !== 0n) sum.push(replaceCoefficient(termA, coefficient));
      index++;
    } else sum.push(termB);
  }
  return index < a.length ? sum.concat(a.slice(index)) : sum;
}

function requireTermLimit(sum: TermSum): TermSum {
  if (sum.length > MAX_TERM_COUNT) throw new NoExactFormError('The sum has too many terms.');
  return sum;
}

function replaceCoefficient(term: Term, coefficient: Rational): Term {
  return { coefficient, radicand: term.radicand, piPower: term.piPower };
}

export function addSums(a: TermSum, b: TermSum): TermSum {
  return requireTermLimit(mergeSums(a, b));
}

export function negateSum(sum: TermSum): TermSum {
  return sum.map((term) => replaceCoefficient(term, negateRational(term.coefficient)));
}

export function subtractSums(a: TermSum, b: TermSum): TermSum {
  return addSums(a, negateSum(b));
}

export function scaleSum(sum: TermSum, factor: Rational): TermSum {
  return multiplySums(sum, createTermSum(factor));
}

function multiplyTerms(a: Term, b: Term): Term {
  const coefficient = multiplyRationals(a.coefficient, b.coefficient);
  const piPower = a.piPower + b.piPower;
  if (a.radicand === 1n) return { coefficient, radicand: b.radicand, piPower };
  if (b.radicand === 1n) return { coefficient, radicand: a.radicand, piPower };
  const commonFactor = getGcd(a.radicand, b.radicand);
  if (commonFactor === 1n) return { coefficient, radicand: a.radicand * b.radicand, piPower };
  return {
    coefficient: multiplyRationals(coefficient, createRational(commonFactor)),
    radicand: divideExactly(a.radicand * b.radicand, commonFactor * commonFactor),
    piPower,
  };
}

function multiplyByTerm(sum: TermSum, factor: Term): Term[] {
  return sum.map((term) => multiplyTerms(term, factor));
}

/** Each product of terms with large coefficients needs a greatest common divisor of BigInts. */
function isProductTooCostly(a: TermSum, b: TermSum): boolean {
  if (a.length < 2 || b.length < 2 || a.length * b.length <= MAX_LARGE_PRODUCT_COUNT) return false;
  return a
    .concat(b)
    .some(
      ({ coefficient }) =>
        !isSafeInteger(coefficient.numerator) || !isSafeInteger(coefficient.denominator),
    );
}

export function multiplySums(a: TermSum, b: TermSum): TermSum {
  if (a === SUM_ONE) return b;
  if (b === SUM_ONE) return a;
  if (a.length === 1 && b.length === 1 && a[0] && b[0]) return [multiplyTerms(a[0], b[0])];
  // A factor without a root keeps the order of the terms.
  if (b.length === 1 && b[0]?.radicand === 1n) return multiplyByTerm(a, b[0]);
  if (a.length === 1 && a[0]?.radicand === 1n) return multiplyByTerm(b, a[0]);
  if (isProductTooCostly(a, b))
    throw new NoExactFormError('The factors of the product are too large.');
  if (a.length * b.length <= MAX_LARGE_PRODUCT_COUNT || a.length === 1 || b.length === 1) {
    return expandProduct(a, b);
  }
  // With integer coefficients, a fraction is reduced once for each term and not for each pair.
  const denominatorA = getCommonDenominator(a);
  const denominatorB = getCommonDenominator(b);
  const product = expandProduct(scaleToIntegers(a, denominatorA), scaleToIntegers(b, denominatorB));
  return scaleSum(product, { numerator: 1n, denominator: denominatorA * denominatorB });
}

function getCommonDenominator(sum: TermSum): bigint {
  return sum.reduce((multiple, { coefficient }) => getLcm(multiple, coefficient.denominator), 1n);
}

function scaleToIntegers(sum: TermSum, commonDenominator: bigint): TermSum {
  return sum.map((term) => {
    const { numerator, denominator } = term.coefficient;
    const integer = numerator * divideExactly(commonDenominator, denominator);
    return replaceCoefficient(term, { numerator: integer, denominator: 1n });
  });
}

function expandProduct(a: TermSum, b: TermSum): TermSum {
  let product: TermSum = [];
  for (const termA of a) {
    const terms = multiplyByTerm(b, termA);
    // Multiplying by one term keeps unlike terms unlike, but can change their order.
    product = mergeSums(product, terms.length > 1 ? terms.sort(compareTerms) : terms);
  }
  return requireTermLimit(product);
}

export function squareSum(sum: TermSum): TermSum {
  return multiplySums(sum, sum);
}

export function getSumSign(sum: TermSum): Sign {
  let total = 0;
  let magnitude = 0;
  for (const { coefficient, radicand, piPower } of sum) {
    const factor = Math.sqrt(convertIntegerToFloat(radicand)) * Math.pow(Math.PI, piPower);
    const value = convertRationalToFloat(coefficient) * factor;
    total += value;
    magnitude += Math.abs(value);
  }
  if (Math.abs(total) >= magnitude * SIGN_FILTER_TOLERANCE) return getNumericSign(total);
  // Integer coefficients keep the fixed-point error relative to the terms, however small they are.
  let scaledTotal = 0n;
  for (const term of scaleToIntegers(sum, getCommonDenominator(sum))) {
    scaledTotal += term.coefficient.numerator * evaluateIrrationalFactor(term);
  }
  return getNumericSign(scaledTotal);
}

function evaluateIrrationalFactor({ radicand, piPower }: Term): FixedPoint {
  let factor = getFixedRoot(radicand * FIXED_ONE);
  for (let power = 0; power < piPower; power++) factor = multiplyFixed(factor, FIXED_PI);
  for (let power = 0; power > piPower; power--) factor = divideFixed(factor, FIXED_PI);
  return factor;
}
