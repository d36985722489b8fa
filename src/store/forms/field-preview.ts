import type { Real } from '../../geometry/exact/real';
import { formatDecimal } from '../../geometry/format/decimal';
import { createExactNode } from '../../geometry/format/exact-form';
import { parseInput } from '../../geometry/input/parse-input';
import { formatStoredValue } from '../../geometry/input/stored-value';
import { getUnitText, type LengthUnit } from '../../geometry/input/units';
import type { DisplayOptions } from '../../geometry/model/display-options';
import {
  createNumber,
  createOperator,
  createRow,
  DEGREE_SIGN_NODE,
} from '../../geometry/notation/math-builders';
import type { MathNode } from '../../geometry/notation/math-node';
import { formatMathAsText } from '../../geometry/notation/plain-text';
import type { Dimension } from '../../geometry/results/measurement';

export type FieldPreview =
  | { readonly kind: 'hint'; readonly text: string }
  | { readonly kind: 'unitSuggestion'; readonly unit: LengthUnit }
  | { readonly kind: 'value'; readonly node: MathNode; readonly unitText: string };

/** What a math field shows. */
export interface FieldContent {
  readonly dimension: Dimension;
  readonly text: string;
  /** The value that applies while the field is empty: one that the givens determine, or a default. */
  readonly impliedValue: Real | null;
}

const EMPTY_FIELD_HINTS: Readonly<Record<Dimension, string>> = {
  length: 'Such as 2, 3/4 or 5√2',
  area: 'Such as 24, 6√3 or 36π',
  angle: 'Such as 60, or π/3 rad',
  count: 'A whole number',
  ratio: 'Such as 2 or 3/4',
};

const PLAIN_NUMBER_PATTERN = /^[-−]?[\d.]+$/;
const UNFINISHED_MIXED_NUMBER_PATTERN = /^[-−]?\d+ (\d+\/?)?$/;

/** Shows how the text of a field was read, or what to type next. */
export function getFieldPreview(field: FieldContent, options: DisplayOptions): FieldPreview {
  const { dimension, text, impliedValue } = field;
  const { unit, decimalSeparator } = options;
  if (UNFINISHED_MIXED_NUMBER_PATTERN.test(text)) {
    return { kind: 'hint', text: 'Add the fraction, as in 1 3/4' };
  }
  const unitText = getUnitText(unit, dimension);
  const input = parseInput(text, { dimension, unit, decimalSeparator });
  if (input.status === 'invalid') {
    return input.missingUnit
      ? { kind: 'unitSuggestion', unit: input.missingUnit }
      : { kind: 'hint', text: 'Not a complete value' };
  }
  if (input.status === 'empty') {
    return impliedValue === null
      ? { kind: 'hint', text: EMPTY_FIELD_HINTS[dimension] }
      : { kind: 'value', node: createImpliedNode(impliedValue, dimension, options), unitText };
  }
  const isPlainNumber =
    input.convertedInput === null && PLAIN_NUMBER_PATTERN.test(input.storedValue);
  const node = isPlainNumber
    ? createValueNode(formatStoredValue(input.storedValue, decimalSeparator), dimension)
    : appendDecimal(input.notation, input.value, dimension, options);
  return { kind: 'value', node, unitText };
}

/** The muted one-line text of an empty field, in the selected number format. */
export function formatImpliedValue(
  value: Real,
  dimension: Dimension,
  options: DisplayOptions,
): string {
  const exactNode = options.numberFormat === 'fraction' ? createExactNode(value) : null;
  const node = exactNode ?? createNumber(formatDecimal(value, options).text);
  const isSum = node.kind === 'row' && node.children.some(({ kind }) => kind === 'operator');
  if (dimension !== 'angle') return formatMathAsText(node);
  return isSum ? `(${formatMathAsText(node)})°` : `${formatMathAsText(node)}°`;
}

function createImpliedNode(value: Real, dimension: Dimension, options: DisplayOptions): MathNode {
  const { text, isRounded } = formatDecimal(value, options);
  const decimalNode = createValueNode(text, dimension);
  if (!isRounded) return decimalNode;
  const exactNode = dimension === 'angle' ? null : createExactNode(value);
  return createRow(...(exactNode ? [exactNode] : []), createOperator('≈'), decimalNode);
}

function appendDecimal(
  notation: MathNode,
  value: Real,
  dimension: Dimension,
  options: DisplayOptions,
): MathNode {
  const { text, isRounded } = formatDecimal(value, options);
  return createRow(
    notation,
    createOperator(isRounded ? '≈' : '='),
    createValueNode(text, dimension),
  );
}

function createValueNode(decimalText: string, dimension: Dimension): MathNode {
  const node = createNumber(decimalText);
  return dimension === 'angle' ? createRow(node, DEGREE_SIGN_NODE) : node;
}
