import type { Real } from '../exact/real';
import type { RealPoint } from '../figures/figure';
import { isNearDecimal } from '../format/decimal';
import { createExactNode } from '../format/exact-form';
import { formatAsDecimal } from '../format/fraction';
import type { FormattedValue } from '../format/fraction';
import type { DisplayOptions } from '../model/display-options';
import {
  DEGREE_SIGN_NODE,
  createCoordinates,
  createOperator,
  createRow,
} from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { parenthesizeOperation } from '../notation/parentheses';
import type { Dimension } from './measurement';

export type ValueFormatter = (value: Real) => MathNode;

const LABEL_PRECISION = 2;
const ANGLE_LABEL_PRECISION = 1;

/** The selected number format, with a decimal in place of an approximate fraction. */
export function formatExactOrDecimal(value: Real, options: DisplayOptions): FormattedValue {
  const node = options.numberFormat === 'fraction' ? createExactNode(value) : null;
  return node ? { node, isRounded: false } : formatAsDecimal(value, options);
}

export function formatPoint(point: RealPoint, options: DisplayOptions): MathNode {
  return createCoordinates(
    formatExactOrDecimal(point.x, options).node,
    formatExactOrDecimal(point.y, options).node,
    options.decimalSeparator,
  );
}

/** A value as it is written on the figure, without its unit: exact, or else a short decimal. */
export function formatLabelValue(
  value: Real,
  dimension: Dimension,
  options: DisplayOptions,
): FormattedValue {
  const mayBeExact = options.numberFormat === 'fraction' || isNearDecimal(value, options.precision);
  const fullValue = mayBeExact ? formatExactOrDecimal(value, options) : null;
  const maxPrecision = dimension === 'angle' ? ANGLE_LABEL_PRECISION : LABEL_PRECISION;
  const { node, isRounded } =
    fullValue?.isRounded === false
      ? fullValue
      : formatAsDecimal(value, {
          precision: Math.min(maxPrecision, options.precision),
          decimalSeparator: options.decimalSeparator,
        });
  return { node: appendDegreeSign(node, dimension), isRounded };
}

/** Returns `node` as it is unless `dimension` is an angle. */
export function appendDegreeSign(node: MathNode, dimension: Dimension): MathNode {
  return dimension === 'angle' ? createRow(parenthesizeOperation(node), DEGREE_SIGN_NODE) : node;
}

/** Puts "≈" before a rounded value. */
export function markRounding({ node, isRounded }: FormattedValue): MathNode {
  return isRounded ? createRow(createOperator('≈'), node) : node;
}

/** "left = value", or "left ≈ value" for a rounded value. */
export function createRelation(left: MathNode, { node, isRounded }: FormattedValue): MathNode {
  return createRow(left, createOperator(isRounded ? '≈' : '='), node);
}

/** The approximation of π in use, such as 3.14. */
export function formatPi({ piValue, decimalSeparator }: DisplayOptions): string {
  return piValue.replace('.', decimalSeparator);
}
