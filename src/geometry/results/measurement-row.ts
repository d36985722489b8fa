import type { Real } from '../exact/real';
import { createLazy } from '../figures/memoize';
import { createDecimalNode, createExactNode } from '../format/exact-form';
import {
  createRadiansNode,
  createSixteenthsNode,
  formatAsDecimal,
  formatFraction,
} from '../format/fraction';
import type { FormattedValue } from '../format/fraction';
import { getUnitText } from '../input/units';
import type { DisplayOptions } from '../model/display-options';
import { PI_NODE, createRow, createText } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { formatMathAsText } from '../notation/plain-text';
import { SELF_INTERSECTION_REASON } from '../polygons/polygon-measurements';
import type { Dimension, KnownResult, Measurement } from './measurement';
import type { ReasonDisplay, ResultRow, ValueDisplay } from './result-row';
import { appendDegreeSign, createRelation, formatPi, markRounding } from './value-format';

export type NoteGetter = (measurement: Measurement) => readonly MathNode[];

interface Forms {
  readonly primary: FormattedValue;
  readonly secondary: FormattedValue | null;
  /** The exact form before the decimal, whichever is selected. */
  readonly chain: readonly FormattedValue[];
}

/** Beside an exact decimal, a longer fraction such as 2537/1000 adds no information. */
const MAX_REDUNDANT_FRACTION_LENGTH = 6;
/** A shorter length in inches rounds to 0/16. */
const MIN_SIXTEENTHS_LENGTH = 1 / 32;

export function createMeasurementRow(
  measurement: Measurement,
  options: DisplayOptions,
  getExtraNotes?: NoteGetter,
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
  const forms = formatBothForms(value, result.isApproximation === true, options);
  const addSign = ({ node, isRounded }: FormattedValue): FormattedValue => ({
    node: appendDegreeSign(node, dimension),
    isRounded,
  });
  return {
    kind: 'value',
    primary: markRounding(addSign(forms.primary)),
    secondary: forms.secondary && markRounding(addSign(forms.secondary)),
    chain: forms.chain.map(addSign).reduce(createRelation, createRow()),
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

function formatBothForms(value: Real, isApproximation: boolean, options: DisplayOptions): Forms {
  const { node, isRounded } = formatAsDecimal(value, options);
  const decimal = { node, isRounded: isRounded || isApproximation };
  const exact = formatExactForm(value, decimal, options);
  const chain = exact ? [exact, decimal] : [decimal];
  if (options.numberFormat === 'decimal') {
    // A decimal is understood to be rounded, so only an approximate formula marks it with "≈".
    return { primary: { node, isRounded: isApproximation }, secondary: exact, chain };
  }
  const fraction = exact ?? formatFraction(value, options);
  return { primary: fraction, secondary: haveSameText(fraction, decimal) ? null : decimal, chain };
}

/** The exact form, or null when there is none or it adds no information to `decimal`. */
function formatExactForm(
  value: Real,
  decimal: FormattedValue,
  options: DisplayOptions,
): FormattedValue | null {
  const node = createExactNode(value);
  if (node === null) return null;
  const exact = { node, isRounded: false };
  const isShort = (): boolean => formatMathAsText(node).length <= MAX_REDUNDANT_FRACTION_LENGTH;
  if (!decimal.isRounded) return isShort() && !haveSameText(exact, decimal) ? exact : null;
  if (options.numberFormat === 'fraction') return exact;
  // 7855.507632 is easier to read than 490969227/62500.
  const decimalNode = createDecimalNode(value, options.decimalSeparator);
  return decimalNode && !isShort() ? { node: decimalNode, isRounded: false } : exact;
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
    Math.abs(value.float) >= MIN_SIXTEENTHS_LENGTH;
  return hasSixteenths
    ? [createRow(markRounding(createSixteenthsNode(value)), createText(' in'))]
    : [];
}

function createPiNote(options: DisplayOptions): MathNode {
  return createRow(createText('with '), PI_NODE, createText(` as ${formatPi(options)}`));
}
