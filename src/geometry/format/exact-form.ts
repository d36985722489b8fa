import { getExactAsRational, squareNestedRoot, type Exact, type NestedRoot } from '../exact/exact';
import { decomposeSquare, getAbsoluteInteger, getGcd, getLcm } from '../exact/integer';
import { RATIONAL_ONE, createRational, type Rational } from '../exact/rational';
import type { Real } from '../exact/real';
import { getSumSign, scaleSum, type Term, type TermSum } from '../exact/term-sum';
import { attemptExactForm } from '../exact/work-budget';
import type { DecimalSeparator } from '../model/display-options';
import {
  MINUS_SIGN_NODE,
  PI_NODE,
  createFraction,
  createNumber,
  createOperator,
  createRoot,
  createRow,
  createSquare,
} from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { formatMathAsText } from '../notation/plain-text';
import { formatTerminatingDecimal } from './decimal';

interface Summand {
  readonly isNegative: boolean;
  readonly magnitude: MathNode;
}

const MAX_DISPLAYED_TERM_COUNT = 4;

/** The simplest form of a sum of at most four terms, or of the root of one; otherwise null. */
export function createExactNode(value: Real): MathNode | null {
  const exact = value.getExact();
  return exact && attemptExactForm(() => (isDisplayable(exact) ? createSumNode(exact) : null));
}

/** Like `createExactNode`, but a rational is a decimal when that terminates: 2.5, not 5/2. */
export function createLiteralNode(value: Real, separator: DecimalSeparator): MathNode | null {
  return createDecimalNode(value, separator) ?? createExactNode(value);
}

/** All digits of a rational whose decimal expansion terminates; otherwise null. */
export function createDecimalNode(value: Real, separator: DecimalSeparator): MathNode | null {
  const decimalText = findDecimalText(value.getExact(), separator);
  return decimalText === null ? null : createNumber(decimalText);
}

/** Any exact form as text that the expression parser reads back, or null when there is none. */
export function formatExactAsText(value: Real): string | null {
  const exact = value.getExact();
  if (exact === null) return null;
  const text =
    findDecimalText(exact, '.') ?? attemptExactForm(() => formatMathAsText(createSumNode(exact)));
  return text && text.replace(/−/g, '-');
}

function findDecimalText(exact: Exact | null, separator: DecimalSeparator): string | null {
  const rational = getExactAsRational(exact);
  return rational && formatTerminatingDecimal(rational, separator);
}

function isDisplayable({ terms, nestedRoots }: Exact): boolean {
  const [root] = nestedRoots;
  if (root === undefined) return terms.length <= MAX_DISPLAYED_TERM_COUNT;
  const isSingleRoot = terms.length === 0 && nestedRoots.length === 1;
  return isSingleRoot && squareNestedRoot(root).length <= MAX_DISPLAYED_TERM_COUNT;
}

function createSumNode({ terms, nestedRoots }: Exact): MathNode {
  return joinSummands(terms.map(createTermSummand).concat(nestedRoots.map(createRootSummand)));
}

/** Positive summands come first. */
function joinSummands(summands: readonly Summand[]): MathNode {
  if (summands.length === 0) return createNumber('0');
  const orderedSummands = summands
    .filter((summand) => !summand.isNegative)
    .concat(summands.filter((summand) => summand.isNegative));
  const nodes: MathNode[] = [];
  for (const { isNegative, magnitude } of orderedSummands) {
    if (nodes.length > 0) nodes.push(createOperator(isNegative ? '−' : '+'));
    else if (isNegative) nodes.push(MINUS_SIGN_NODE);
    nodes.push(magnitude);
  }
  return createRow(...nodes);
}

function createTermSummand({ coefficient, radicand, piPower }: Term): Summand {
  const factors = createPiFactors(piPower);
  if (radicand !== 1n) factors.push(createRoot(createNumber(radicand.toString())));
  return {
    isNegative: coefficient.numerator < 0n,
    magnitude: createProductNode(coefficient, factors, createPiFactors(-piPower)),
  };
}

function createPiFactors(piPower: number): MathNode[] {
  if (piPower <= 0) return [];
  return piPower === 1 ? [PI_NODE] : [createSquare(PI_NODE), ...createPiFactors(piPower - 2)];
}

/** |coefficient| · factors / divisors, without a factor of 1. */
function createProductNode(
  coefficient: Rational,
  factors: readonly MathNode[],
  divisors: readonly MathNode[],
): MathNode {
  const numerator = prependInteger(getAbsoluteInteger(coefficient.numerator), factors);
  if (coefficient.denominator === 1n && divisors.length === 0) return numerator;
  return createFraction(numerator, prependInteger(coefficient.denominator, divisors));
}

function prependInteger(integer: bigint, factors: readonly MathNode[]): MathNode {
  if (integer === 1n && factors.length > 0) return createRow(...factors);
  return createRow(createNumber(integer.toString()), ...factors);
}

/**
 * Writes the root with integer coefficients, 12√(5 − 2√5), unless that form is longer. A root
 * such as √(50/π) is rewritten only to shorten it.
 */
function createRootSummand(root: NestedRoot): Summand {
  const radicand = squareNestedRoot(root);
  const isNegative = getSumSign(root.factor) < 0;
  const plainNode = createScaledRoot(radicand, RATIONAL_ONE);
  const factoredNode = attemptExactForm(() =>
    createScaledRoot(radicand, getSquareFactorRoot(radicand)),
  );
  const isQuotientOfPi = radicand.every(({ piPower }) => piPower < 0);
  const maxSymbolCount = countSymbols(plainNode) + (isQuotientOfPi ? -1 : 1);
  const isFactored = factoredNode && countSymbols(factoredNode) <= maxSymbolCount;
  return { isNegative, magnitude: isFactored ? factoredNode : plainNode };
}

function countSymbols(node: MathNode): number {
  return formatMathAsText(node).length;
}

/** √radicand as factor · √(radicand / factor²). */
function createScaledRoot(radicand: TermSum, factor: Rational): MathNode {
  const { numerator, denominator } = factor;
  const terms = scaleSum(
    radicand,
    createRational(denominator * denominator, numerator * numerator),
  );
  return createProductNode(factor, [createRoot(joinSummands(terms.map(createTermSummand)))], []);
}

/** The greatest q for which sum / q² has integer coefficients. */
function getSquareFactorRoot(sum: TermSum): Rational {
  let numeratorGcd = 0n;
  let denominatorLcm = 1n;
  for (const { coefficient } of sum) {
    numeratorGcd = getGcd(numeratorGcd, coefficient.numerator);
    denominatorLcm = getLcm(denominatorLcm, coefficient.denominator);
  }
  const { root, squareFree } = decomposeSquare(denominatorLcm);
  return createRational(decomposeSquare(numeratorGcd).root, root * squareFree);
}
