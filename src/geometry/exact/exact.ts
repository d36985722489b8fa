import { findSumRoot } from './denesting';
import { RATIONAL_HALF, invertRational, type Rational } from './rational';
import {
  SUM_ONE,
  addSums,
  createTermSum,
  getSumAsRational,
  getSumSign,
  multiplySums,
  negateSum,
  scaleSum,
  squareSum,
  subtractSums,
  type TermSum,
} from './term-sum';
import { divideSums } from './term-sum-division';
import { MAX_DENESTED_TERM_COUNT, MAX_NESTED_ROOT_COUNT, NoExactFormError } from './work-budget';

/** factor · √radicand, where the root cannot be denested. */
export interface NestedRoot {
  readonly factor: TermSum;
  readonly radicand: TermSum;
}

/**
 * `terms` plus `nestedRoots`, no two of which can be merged into one. The functions below throw
 * NoExactFormError when their result has no such form within the work budget.
 */
export interface Exact {
  readonly terms: TermSum;
  readonly nestedRoots: readonly NestedRoot[];
}

const NO_NESTED_ROOTS: readonly NestedRoot[] = [];

export function createExact(terms: TermSum): Exact {
  return { terms, nestedRoots: NO_NESTED_ROOTS };
}

export function createRationalExact(value: Rational): Exact {
  return createExact(createTermSum(value));
}

export function getExactAsRational(value: Exact | null): Rational | null {
  return value === null || value.nestedRoots.length > 0 ? null : getSumAsRational(value.terms);
}

export function isExactZero(value: Exact): boolean {
  return value.terms.length === 0 && value.nestedRoots.length === 0;
}

function createNestedExact(factor: TermSum, radicand: TermSum): Exact {
  return { terms: [], nestedRoots: factor.length === 0 ? [] : [{ factor, radicand }] };
}

/** Returns √(first · second) when it denests, in which case the two roots are proportional. */
function findProductRoot(first: TermSum, second: TermSum): TermSum | null {
  if (first === second) return first;
  const product = multiplySums(first, second);
  if (product.length > MAX_DENESTED_TERM_COUNT) {
    throw new NoExactFormError('The product of two radicands has too many terms.');
  }
  return findSumRoot(product);
}

function addNestedRoot(roots: readonly NestedRoot[], addend: NestedRoot): readonly NestedRoot[] {
  for (const root of roots) {
    const productRoot = findProductRoot(root.radicand, addend.radicand);
    if (productRoot === null) continue;
    const addedFactor = divideSums(multiplySums(addend.factor, productRoot), root.radicand);
    const merged = createNestedExact(addSums(root.factor, addedFactor), root.radicand);
    return roots.filter((other) => other !== root).concat(merged.nestedRoots);
  }
  if (roots.length === MAX_NESTED_ROOT_COUNT) {
    throw new NoExactFormError('The sum has too many nested roots.');
  }
  return roots.concat(addend);
}

export function addExact(a: Exact, b: Exact): Exact {
  return {
    terms: addSums(a.terms, b.terms),
    nestedRoots:
      a.nestedRoots.length === 0
        ? b.nestedRoots
        : b.nestedRoots.reduce(addNestedRoot, a.nestedRoots),
  };
}

/** Applies a linear function that maps no non-zero sum to zero to every factor of `value`. */
function mapFactors(value: Exact, mapSum: (sum: TermSum) => TermSum): Exact {
  if (value.nestedRoots.length === 0) return createExact(mapSum(value.terms));
  return {
    terms: mapSum(value.terms),
    nestedRoots: value.nestedRoots.map(({ factor, radicand }) => ({
      factor: mapSum(factor),
      radicand,
    })),
  };
}

export function negateExact(value: Exact): Exact {
  return mapFactors(value, negateSum);
}

export function subtractExact(a: Exact, b: Exact): Exact {
  return addExact(a, negateExact(b));
}

function multiplyBySum(value: Exact, sum: TermSum): Exact {
  if (sum.length === 0) return createExact(sum);
  return mapFactors(value, (factor) => multiplySums(factor, sum));
}

function multiplyNestedRoots(a: NestedRoot, b: NestedRoot): Exact {
  const factor = multiplySums(a.factor, b.factor);
  const productRoot = findProductRoot(a.radicand, b.radicand);
  return productRoot === null
    ? createNestedExact(factor, multiplySums(a.radicand, b.radicand))
    : createExact(multiplySums(factor, productRoot));
}

export function multiplyExact(a: Exact, b: Exact): Exact {
  if (a.nestedRoots.length + b.nestedRoots.length === 0)
    return createExact(multiplySums(a.terms, b.terms));
  let product = multiplyBySum(a, b.terms);
  for (const rootB of b.nestedRoots) {
    const scaledRoot = createNestedExact(multiplySums(a.terms, rootB.factor), rootB.radicand);
    product = addExact(product, scaledRoot);
    for (const rootA of a.nestedRoots) {
      product = addExact(product, multiplyNestedRoots(rootA, rootB));
    }
  }
  return product;
}

export function divideExact(dividend: Exact, divisor: Exact): Exact {
  const rationalDivisor = getExactAsRational(divisor);
  if (rationalDivisor !== null && !isExactZero(divisor)) {
    return multiplyBySum(dividend, createTermSum(invertRational(rationalDivisor)));
  }
  const [firstRoot, ...otherRoots] = divisor.nestedRoots;
  if (firstRoot === undefined) {
    return mapFactors(dividend, (factor) => divideSums(factor, divisor.terms));
  }
  const summandCount = divisor.nestedRoots.length + Math.sign(divisor.terms.length);
  if (summandCount > 2) throw new NoExactFormError('The divisor has too many nested roots.');
  const conjugate: Exact = {
    terms: divisor.terms,
    nestedRoots: [
      { factor: negateSum(firstRoot.factor), radicand: firstRoot.radicand },
      ...otherRoots,
    ],
  };
  const rationalizedDivisor = multiplyExact(divisor, conjugate).terms;
  return divideExact(multiplyExact(dividend, conjugate), createExact(rationalizedDivisor));
}

/** The square of a nested root, which is a plain sum. */
export function squareNestedRoot({ factor, radicand }: NestedRoot): TermSum {
  return multiplySums(squareSum(factor), radicand);
}

function getRootOfSum(sum: TermSum): Exact {
  const root = findSumRoot(sum);
  return root === null ? createNestedExact(SUM_ONE, sum) : createExact(root);
}

/** `value` must not be negative. With a nested root, it must denest as √(a + b) does. */
export function getExactRoot(value: Exact): Exact {
  const [root] = value.nestedRoots;
  if (root === undefined) return getRootOfSum(value.terms);
  const norm = subtractSums(squareSum(value.terms), squareNestedRoot(root));
  const normRoot = value.nestedRoots.length === 1 ? findSumRoot(norm) : null;
  if (normRoot === null) throw new NoExactFormError('The root is nested twice.');
  const largerRoot = getRootOfSum(scaleSum(addSums(value.terms, normRoot), RATIONAL_HALF));
  const smallerRoot = getRootOfSum(scaleSum(subtractSums(value.terms, normRoot), RATIONAL_HALF));
  return getSumSign(root.factor) > 0
    ? addExact(largerRoot, smallerRoot)
    : subtractExact(largerRoot, smallerRoot);
}
