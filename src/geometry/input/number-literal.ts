import { Real } from '../exact/real';
import type { DecimalSeparator } from '../model/display-options';
import { InputError } from './input-error';

const MAX_SAFE_DIGIT_COUNT = 15;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*$/;

/**
 * Rewrites digits with points and commas to have a decimal point and no digit grouping.
 * @throws InputError when `text` is malformed, or ambiguous under `regionSeparator`.
 */
export function normalizeNumberLiteral(text: string, regionSeparator: DecimalSeparator): string {
  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (separatorIndex < 0) return text;
  const separator = text.charAt(separatorIndex);
  const integerPart = text.slice(0, separatorIndex);
  const fractionPart = text.slice(separatorIndex + 1);
  const integerDigits = integerPart.replace(/[.,]/g, '');
  const hasOneSeparator = integerDigits === integerPart;

  if (GROUPED_INTEGER_PATTERN.test(text)) {
    if (!hasOneSeparator) return integerDigits + fractionPart;
    if (separator !== regionSeparator) {
      const decimalText = (integerPart + regionSeparator + fractionPart).replace(/[.,]?0+$/, '');
      throw new InputError(
        `${text} could mean ${integerPart}${fractionPart} or ${decimalText}. Type the one you mean`,
      );
    }
  }
  const isWellFormed = hasOneSeparator
    ? text.length > 1
    : GROUPED_INTEGER_PATTERN.test(integerPart) && !integerPart.includes(separator);
  if (!isWellFormed) throw new InputError(`“${text}” isn’t a number`);
  return `${integerDigits}.${fractionPart}`;
}

/** The exact value of digits with an optional leading "-" and decimal point. */
export function parseDecimalLiteral(text: string): Real {
  const pointIndex = text.indexOf('.');
  const decimalCount = pointIndex < 0 ? 0 : text.length - pointIndex - 1;
  const digits = pointIndex < 0 ? text : text.slice(0, pointIndex) + text.slice(pointIndex + 1);
  const isSafe = digits.length <= MAX_SAFE_DIGIT_COUNT;
  return Real.fromDecimal(isSafe ? Number(digits) : BigInt(digits), decimalCount);
}

/** Multiplies an unsigned decimal literal by 10^exponent: ("1.5", −3) gives "0.0015". */
export function shiftDecimalPoint(text: string, exponent: number): string {
  const [integerPart = '', fractionPart = ''] = text.split('.');
  const pointIndex = integerPart.length + exponent;
  const digits = (integerPart + fractionPart).padEnd(pointIndex, '0');
  if (pointIndex <= 0) return `0.${'0'.repeat(-pointIndex)}${digits}`;
  if (pointIndex === digits.length) return digits;
  return `${digits.slice(0, pointIndex)}.${digits.slice(pointIndex)}`;
}
