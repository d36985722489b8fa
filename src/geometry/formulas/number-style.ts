import { UNKNOWN_DECIMAL_COUNT } from '../exact/decimal-scale';
import { getExactAsRational } from '../exact/exact';
import type { Real } from '../exact/real';
import { getPiReal } from '../exact/substitute-pi';
import { formatDecimal, formatTerminatingDecimal, isNearDecimal } from '../format/decimal';
import { createExactNode, createLiteralNode } from '../format/exact-form';
import type { DisplayOptions } from '../model/display-options';
import { createNumber, createParentheses } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { getChildren, isAtom } from '../notation/node-queries';
import { formatMathAsText } from '../notation/plain-text';
import { appendDegreeSign } from '../results/value-format';
import type { Constant } from './expression';
import type { Variable } from './variable';

/** An exact form with more characters is harder to follow than its rounded value. */
const MAX_COMPACT_LENGTH = 20;
const MAX_DECIMAL_LENGTH = 12;
/** Intermediate values keep enough digits for a calculator to reproduce the rounded result. */
const GUARD_DIGIT_COUNT = 2;
const MIN_SIGNIFICANT_DIGIT_COUNT = 5;

/** How the numbers within one derivation are written. */
export interface NumberStyle {
  readonly options: DisplayOptions;
  /** A terminating rational is written 2.5 rather than 5/2. */
  readonly prefersDecimals: boolean;
  /** The longest exact form, other than a short decimal, that is not rounded. */
  readonly maxExactLength: number;
  /** These values are written exactly at any length. */
  readonly givenValues: ReadonlySet<Real>;
}

/** Follows the way that `givens` were typed, and stays exact when `result` is shown exactly. */
export function chooseNumberStyle(
  givens: readonly Variable[],
  result: Real,
  options: DisplayOptions,
): NumberStyle {
  const isDecimalFormat = options.numberFormat === 'decimal';
  const hasFractions = givens.some(({ source }) => source.kind === 'given' && source.isFraction);
  const hasDecimals = !hasFractions && givens.some(({ value }) => hasDecimalPlaces(value));
  const style: NumberStyle = {
    options,
    prefersDecimals: hasDecimals || (isDecimalFormat && !hasFractions),
    maxExactLength: isDecimalFormat && hasDecimals ? 0 : MAX_COMPACT_LENGTH,
    givenValues: new Set([getPiReal(options.piValue), ...givens.map(({ value }) => value)]),
  };
  const isResultExact =
    (isDecimalFormat ? formatExactly(result, style) : createExactNode(result)) !== null;
  return isResultExact ? { ...style, maxExactLength: Infinity } : style;
}

/** Returns null when `style` rounds `value`. */
export function formatExactly(value: Real, style: NumberStyle): MathNode | null {
  const node = style.prefersDecimals
    ? createLiteralNode(value, style.options.decimalSeparator)
    : createExactNode(value);
  if (!node || style.givenValues.has(value)) return node;
  const maxLength = Math.max(style.maxExactLength, isDecimal(node) ? MAX_DECIMAL_LENGTH : 0);
  return formatMathAsText(node).length <= maxLength ? node : null;
}

/** True for a value that is short enough for a line of simplification. */
export function isCompact({ value, isAngle }: Constant, style: NumberStyle): boolean {
  const node = formatExactly(value, style);
  if (!node || (isAngle && !isDecimal(node))) return false;
  return formatMathAsText(node).length <= MAX_COMPACT_LENGTH;
}

export function formatWithGuardDigits(value: Real, { options }: NumberStyle): MathNode {
  const magnitude = value.isZero() ? 0 : getDecimalExponent(value);
  const precision = Math.max(
    options.precision + GUARD_DIGIT_COUNT,
    MIN_SIGNIFICANT_DIGIT_COUNT - 1 - magnitude,
  );
  return createNumber(formatDecimal(value, { ...options, precision }).text);
}

/** The float decides, unless a power of ten lies within its error. */
function getDecimalExponent(value: Real): number {
  const getExponent = (magnitude: number): number => Math.floor(Math.log10(magnitude));
  const exponent = getExponent(Math.abs(value.float) + value.error);
  return exponent === getExponent(Math.abs(value.float) - value.error)
    ? exponent
    : getExponent(Math.abs(value.toNumber()));
}

/** Writes an angle as 60° or (360/π)°, and returns another value as it is. */
export function formatAngleNode(node: MathNode, isAngle: boolean): MathNode {
  if (!isAngle) return node;
  return appendDegreeSign(
    isAtom(node) || isDecimal(node) ? node : createParentheses(node),
    'angle',
  );
}

/** True for digits with an optional sign. */
function isDecimal(node: MathNode): boolean {
  return getChildren(node).every(({ kind }) => kind === 'number' || kind === 'mark');
}

function hasDecimalPlaces(value: Real): boolean {
  // A root that terminates has half the decimal places of its radicand.
  const radicandDecimalCount = value.operation === 'root' ? value.left?.decimalCount : undefined;
  const decimalCount = Math.ceil((radicandDecimalCount ?? UNKNOWN_DECIMAL_COUNT) / 2);
  if (decimalCount !== UNKNOWN_DECIMAL_COUNT && !isNearDecimal(value, decimalCount)) return false;
  const rational = getExactAsRational(value.getExact());
  if (rational === null || rational.denominator === 1n) return false;
  return formatTerminatingDecimal(rational, '.') !== null;
}
