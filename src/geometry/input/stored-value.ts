import { getDecimalScale } from '../exact/decimal-scale';
import { isDeterminedByFloat } from '../exact/evaluate-exact';
import { Real } from '../exact/real';
import { formatDecimal } from '../format/decimal';
import { formatExactAsText } from '../format/exact-form';
import type { DecimalSeparator } from '../model/display-options';
import type { Unit } from '../model/drawing';
import { MAX_EXPRESSION_LENGTH } from '../model/limits';
import type { StoredValue } from '../model/shape';
import type { Dimension } from '../results/measurement';
import { ExpressionParser } from './expression-parser';
import { catchInputError } from './input-error';
import { parseDecimalLiteral } from './number-literal';
import { splitIntoTokens } from './tokens';
import { getUnitFactor } from './units';

/** A unit conversion can make a stored expression longer than the typed one. */
const MAX_STORED_LENGTH = 10 * MAX_EXPRESSION_LENGTH;
/** Holds both coordinates of every vertex in the largest drawing. */
const MAX_CACHE_SIZE = 30_000;
const APPROXIMATE_FIELD_PRECISION = 10;
/** The limit of `toFixed`. */
const MAX_FIXED_DECIMAL_COUNT = 100;
/** `String` writes a smaller number than 10⁻⁶ with an exponent. */
const MAX_PLAIN_DECIMAL_COUNT = 6;
const PLAIN_DECIMAL_PATTERN = /^-?\d{1,20}(?:\.\d{1,20})?$/;

const valueCache = new Map<string, Real>();

/** The result is not `isDefined()` when `value` is invalid. */
export function parseStoredValue(value: StoredValue): Real {
  if (typeof value === 'number') return Real.fromFloat(value);
  let real = valueCache.get(value);
  if (real === undefined) {
    real = PLAIN_DECIMAL_PATTERN.test(value) ? parseDecimalLiteral(value) : parseExpression(value);
    if (valueCache.size === MAX_CACHE_SIZE) valueCache.clear();
    valueCache.set(value, real);
  }
  return real;
}

function parseExpression(text: string): Real {
  if (text.length > MAX_STORED_LENGTH) return Real.UNDEFINED;
  const result = catchInputError(() =>
    new ExpressionParser(splitIntoTokens(text, '.'), '.').parseAll(),
  );
  return 'value' in result ? result.value : Real.UNDEFINED;
}

export function isStoredValueValid(value: StoredValue): boolean {
  return parseStoredValue(value).isDefined();
}

/** The exact form as text when a field can hold it; otherwise a number, which is approximate. */
export function toStoredValue(value: Real): StoredValue {
  if (value.isApproximate) return value.toNumber();
  if (hasShortDecimal(value)) return String(value.float);
  if (value.decimalCount <= MAX_PLAIN_DECIMAL_COUNT && isDeterminedByFloat(value)) {
    const scale = getDecimalScale(value.decimalCount);
    return String(Math.round(value.float * scale) / scale);
  }
  const text = formatExactAsText(value);
  return text !== null && text.length <= MAX_EXPRESSION_LENGTH ? text : value.toNearestNumber();
}

/** A multiple of 2⁻¹⁰ below 10⁵ has at most 15 significant digits, which `String` prints in full. */
function hasShortDecimal({ float, error }: Real): boolean {
  return error === 0 && Number.isSafeInteger(float * 1024) && Math.abs(float) < 1e5;
}

/** The exact decimal nearest to `value` with `decimalCount` places, which may be negative. */
export function roundToStoredValue(value: number, decimalCount: number): string {
  if (decimalCount <= 0) {
    const step = Math.pow(10, -decimalCount);
    return (Math.round(value / step) * step + 0).toFixed(0);
  }
  const text = value.toFixed(Math.min(decimalCount, MAX_FIXED_DECIMAL_COUNT)).replace(/\.?0+$/, '');
  return text === '-0' ? '0' : text;
}

/** The text that a field shows for `value`. */
export function formatStoredValue(value: StoredValue, decimalSeparator: DecimalSeparator): string {
  if (typeof value === 'string') return localizeText(value, decimalSeparator);
  const options = { precision: APPROXIMATE_FIELD_PRECISION, decimalSeparator };
  const { text } = formatDecimal(Real.fromFloat(value), options);
  return text.includes(decimalSeparator) ? text.replace(/[.,]?0+$/, '') : text;
}

/** The point of an abbreviation such as "ft." is not a decimal separator. */
function localizeText(text: string, decimalSeparator: DecimalSeparator): string {
  const signedText = text.includes('-') ? text.replace(/-/g, '−') : text;
  return decimalSeparator === '.' ? signedText : signedText.replace(/(^|[^a-z])\./gi, '$1,');
}

/** Converts exactly, unless `value` is approximate. */
export function convertStoredValue(
  value: StoredValue,
  dimension: Dimension,
  fromUnit: Unit,
  toUnit: Unit,
): StoredValue {
  const factor = getUnitFactor(fromUnit, toUnit, dimension);
  if (factor.equals(Real.ONE)) return value;
  const convertedValue = toStoredValue(parseStoredValue(value).multiply(factor));
  if (typeof convertedValue === 'string' || typeof value === 'number') return convertedValue;
  const product = `(${value}) × ${toStoredValue(factor)}`;
  return product.length <= MAX_EXPRESSION_LENGTH ? product : convertedValue;
}
