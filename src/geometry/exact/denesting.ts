import { decomposeSquare, findPerfectSquareRoot } from './integer';
import { RATIONAL_HALF, RATIONAL_ONE, createRational, type Rational } from './rational';
import {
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
import {
  getHighestPiPower,
  getLeadingTerms,
  getLowestPiPower,
  getRootGenerators,
  invertHomogeneousSum,
  splitSum,
} from './term-sum-division';

/** Finds the root of a positive rational, or returns null when that root is not permitted. */
type RationalRootFinder = (value: Rational) => TermSum | null;

/** Returns √sum as a sum without nested roots, or null when there is none. */
export function findSumRoot(sum: TermSum): TermSum | null {
  const rational = getSumAsRational(sum);
  if (rational !== null) return findAlgebraicRoot(sum, [], getRationalRoot);
  const highestPower = getHighestPiPower(sum);
  const lowestPower = getLowestPiPower(sum);
  if (highestPower % 2 !== 0 || lowestPower % 2 !== 0) return null;

  const leadingCoefficient = multiplyByPiPower(getLeadingTerms(sum), -highestPower);
  const generators = getRootGenerators(leadingCoefficient);
  const coefficientRoot = findAlgebraicRoot(leadingCoefficient, generators, getRationalRoot);
  if (coefficientRoot === null) return null;
  const leadingRoot = multiplyByPiPower(coefficientRoot, highestPower / 2);
  return highestPower === lowestPower ? leadingRoot : completePolynomialRoot(sum, leadingRoot);
}

function multiplyByPiPower(sum: TermSum, piPower: number): TermSum {
  return piPower === 0 ? sum : multiplySums(sum, createTermSum(RATIONAL_ONE, 1n, piPower));
}

/** Extends `leadingRoot` by one power of π at a time until its square is `sum`. That fixes it up to sign. */
function completePolynomialRoot(sum: TermSum, leadingRoot: TermSum): TermSum | null {
  const factor = scaleSum(invertHomogeneousSum(leadingRoot), RATIONAL_HALF);
  let root = leadingRoot;
  for (;;) {
    const remainder = subtractSums(sum, squareSum(root));
    if (remainder.length === 0) return getSumSign(root) < 0 ? negateSum(root) : root;
    const nextTerms = multiplySums(getLeadingTerms(remainder), factor);
    if (2 * getHighestPiPower(nextTerms) < getLowestPiPower(sum)) return null;
    root = addSums(root, nextTerms);
  }
}

/**
 * Applies √(a + b) = √((a + c)/2) ± √((a − c)/2) with c = √(a² − b²), where b holds the terms with
 * the first generator's root. The root denests only if c consists of the other generators' roots.
 */
function findAlgebraicRoot(
  sum: TermSum,
  generators: readonly bigint[],
  findRationalRoot: RationalRootFinder,
): TermSum | null {
  const generator = generators[0];
  if (generator === undefined) {
    const value = sum[0]?.coefficient;
    if (value === undefined) return sum;
    return value.numerator < 0n ? null : findRationalRoot(value);
  }
  const otherGenerators = generators.slice(1);
  const { withRoot: b, withoutRoot: a } = splitSum(sum, generator);
  if (b.length === 0) return findAlgebraicRoot(a, otherGenerators, findRationalRoot);

  const norm = subtractSums(squareSum(a), squareSum(b));
  const c = findAlgebraicRoot(norm, otherGenerators, (value) =>
    findRootFromGenerators(value, otherGenerators),
  );
  if (c === null) return null;
  const findHalfRoot = (value: TermSum): TermSum | null =>
    findAlgebraicRoot(scaleSum(value, RATIONAL_HALF), otherGenerators, findRationalRoot);
  const largerRoot = findHalfRoot(addSums(a, c));
  const smallerRoot = largerRoot && findHalfRoot(subtractSums(a, c));
  if (largerRoot === null || smallerRoot === null) return null;
  return getSumSign(b) > 0
    ? addSums(largerRoot, smallerRoot)
    : subtractSums(largerRoot, smallerRoot);
}

function getRationalRoot(value: Rational): TermSum {
  const numerator = decomposeSquare(value.numerator);
  if (value.denominator === 1n) {
    return createTermSum(createRational(numerator.root), numerator.squareFree);
  }
  const denominator = decomposeSquare(value.denominator);
  return createTermSum(
    createRational(numerator.root, denominator.root * denominator.squareFree),
    numerator.squareFree * denominator.squareFree,
  );
}

/** Returns √value if its radicand is a product of `generators`. This needs no factoring. */
function findRootFromGenerators(value: Rational, generators: readonly bigint[]): TermSum | null {
  const product = value.numerator * value.denominator;
  const radicands = generators.reduce(
    (products, generator) => products.concat(products.map((factor) => factor * generator)),
    [1n],
  );
  for (const radicand of radicands) {
    const root = product % radicand === 0n ? findPerfectSquareRoot(product / radicand) : null;
    if (root !== null) return createTermSum(createRational(root, value.denominator), radicand);
  }
  return null;
}
