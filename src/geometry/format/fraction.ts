import { getGcd } from '../exact/integer';
import { Real } from '../exact/real';
import { convertDegreesToRadians } from '../exact/trigonometry';
import {
  MINUS_SIGN_NODE,
  createFraction,
  createNumber,
  createRow,
  createText,
} from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { formatDecimal, type DecimalOptions } from './decimal';
import { createExactNode } from './exact-form';
import { findNearestFraction } from './nearest-fraction';

/** `node` never includes "≈": the caller puts it before a rounded value. */
export interface FormattedValue {
  readonly node: MathNode;
  readonly isRounded: boolean;
}

const SIXTEEN = Real.fromInteger(16);

/** The exact form, or else the nearest fraction with a denominator up to 1000 unless that is 0. */
export function formatFraction(value: Real, options: DecimalOptions): FormattedValue {
  const exactNode = createExactNode(value);
  if (exactNode !== null) return { node: exactNode, isRounded: false };
  const fraction = findNearestFraction(value);
  if (fraction === null || fraction.numerator === 0) return formatAsDecimal(value, options);
  const { numerator, denominator } = fraction;
  const node = applySign(numerator, createRatioNode(Math.abs(numerator), denominator));
  return { node, isRounded: true };
}

/** An angle in radians: exact, as π/3, or else a decimal. */
export function createRadiansNode(degrees: Real, options: DecimalOptions): FormattedValue {
  const radians = convertDegreesToRadians(degrees);
  const exactNode = createExactNode(radians);
  return exactNode ? { node: exactNode, isRounded: false } : formatAsDecimal(radians, options);
}

/** A length to the nearest sixteenth, as a mixed number: 26 13/16. */
export function createSixteenthsNode(value: Real): FormattedValue {
  const sixteenths = value.abs().multiply(SIXTEEN);
  const lowerCount = Math.floor(sixteenths.toNumber());
  const isNearerLower = sixteenths.compareTo(Real.fromRatio(2 * lowerCount + 1, 2)) < 0;
  const count = isNearerLower ? lowerCount : lowerCount + 1;
  const remainder = count % 16;
  const divisor = Number(getGcd(BigInt(remainder), 16n));
  const node = createMixedNumber((count - remainder) / 16, remainder / divisor, 16 / divisor);
  return {
    node: count === 0 ? node : applySign(value.getSign(), node),
    isRounded: value.getExact() === null || sixteenths.toInteger() === null,
  };
}

function createMixedNumber(whole: number, numerator: number, denominator: number): MathNode {
  if (numerator === 0) return createNumber(String(whole));
  const fraction = createRatioNode(numerator, denominator);
  return whole === 0 ? fraction : createRow(createNumber(String(whole)), createText(' '), fraction);
}

export function formatAsDecimal(value: Real, options: DecimalOptions): FormattedValue {
  const { text, isRounded } = formatDecimal(value, options);
  return { node: createNumber(text), isRounded };
}

function createRatioNode(numerator: number, denominator: number): MathNode {
  const numeratorNode = createNumber(String(numerator));
  if (denominator === 1) return numeratorNode;
  return createFraction(numeratorNode, createNumber(String(denominator)));
}

function applySign(sign: number, magnitude: MathNode): MathNode {
  return sign < 0 ? createRow(MINUS_SIGN_NODE, magnitude) : magnitude;
}
