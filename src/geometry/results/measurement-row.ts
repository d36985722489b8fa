import type { Real } from '../exact/real';
import { createLazy } from '../figures/memoize';
import { createExactNode } from '../format/exact-form';
import { createRadiansNode, createSixteenthsNode, formatFraction } from '../format/fraction';
import { getUnitText } from '../input/units';
import type { DisplayOptions } from '../model/display-options';
import { PI_NODE, createRow, createText } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { formatMathAsText } from '../notation/plain-text';
import { SELF_INTERSECTION_REASON } from '../polygons/polygon-measurements';
import type { Dimension, KnownResult, Measurement } from './measurement';
import type { ReasonDisplay, ResultRow, ValueDisplay } from './result-row';
import { appendDegreeSign, formatAsDecimal, markRounding } from './value-format';
import type { FormattedValue } from './value-format';

/** Beside an exact decimal, a longer fraction such as 2537/1000 adds no information. */
const MAX_REDUNDANT_FRACTION_LENGTH = 6;

export function createMeasurementRow(
  measurement: Measurement,
  options: DisplayOptions,
  getExtraNotes?: (measurement: Measurement) => readonly MathNode[],
): ResultRow {
  const { key, label, isGiven, dimension } = measurement;
  const getDisplay = (): ValueDisplay | ReasonDisplay => {
    const { result } = measurement;
    if (result.status !== 'known') return createReasonDisplay(result.reason);
    return createValueDisplay(result, dimension, options, getExtraNotes?.(measurement) ?? []);
  };
  return { key, label, isGiven, getDisplay: createLazy(getDisplay) };
}

export function createReasonDisplay(reason: string): ReasonDisplay {
  return { kind: 'reason', reason, isWarning: reason === SELF_INTERSECTION_REASON };
}

function createValueDisplay(
  result: KnownResult,
  dimension: Dimension,
  options: DisplayOptions,
  extraNotes: readonly MathNode[],
): ValueDisplay {
  const value = result.getDisplayedValue(options);
  const [primary, secondary] =
    options.numberFormat === 'decimal'
      ? formatDecimalFirst(value, result, options)
      : formatFractionFirst(value, options);
  const createNode = ({ node, isRounded }: FormattedValue): MathNode =>
    markRounding({ node: appendDegreeSign(node, dimension), isRounded });
  return {
    kind: 'value',
    primary: createNode(primary),
    secondary: secondary && !haveSameText(primary, secondary) ? createNode(secondary) : null,
    unitText: getUnitText(options.unit, dimension),
    notes: [
      ...getConversionNotes(value, dimension, options),
      ...(value === result.value ? [] : [createPiNote(options)]),
      ...(result.getNotes?.(options) ?? []),
      ...extraNotes,
    ],
    getSteps: createLazy(() => result.getSteps(options)),
  };
}

/** A decimal is understood to be rounded, so only an approximate formula marks it with "≈". */
function formatDecimalFirst(
  value: Real,
  result: KnownResult,
  options: DisplayOptions,
): [FormattedValue, FormattedValue | null] {
  const decimal = formatAsDecimal(value, options);
  const exactNode = createExactNode(value);
  const isInformative =
    exactNode !== null &&
    (decimal.isRounded || formatMathAsText(exactNode).length <= MAX_REDUNDANT_FRACTION_LENGTH);
  return [
    { node: decimal.node, isRounded: result.isApproximation === true },
    isInformative ? { node: exactNode, isRounded: false } : null,
  ];
}

function formatFractionFirst(value: Real, options: DisplayOptions): [FormattedValue, FormattedValue] {
  return [formatFraction(value, options), formatAsDecimal(value, options)];
}

function haveSameText(a: FormattedValue, b: FormattedValue): boolean {
  return formatMathAsText(a.node) === formatMathAsText(b.node);
}

function getConversionNotes(
  value: Real,
  dimension: Dimension,
  options: DisplayOptions,
): MathNode[] {
  if (dimension === 'angle' && options.showRadians) {
    return [createRow(markRounding(createRadiansNode(value, options)), createText(' rad'))];
  }
  const hasSixteenths =
    dimension === 'length' &&
    options.unit === 'in' &&
    value.toInteger() === null &&
    Math.abs(value.float) >= 1 / 32;
  return hasSixteenths
    ? [createRow(markRounding(createSixteenthsNode(value)), createText(' in'))]
    : [];
}

function createPiNote({ piValue, decimalSeparator }: DisplayOptions): MathNode {
  const text = piValue.replace('.', decimalSeparator);
  return createRow(createText('with '), PI_NODE, createText(` as ${text}`));
}
