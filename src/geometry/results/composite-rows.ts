import type { RealPoint } from '../figures/figure';
import type { FormattedValue } from '../format/fraction';
import type { DisplayOptions, NumberFormat } from '../model/display-options';
import { createCoordinates, createEmphasis } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { formatMathAsText } from '../notation/plain-text';
import type { KnownResult, Measurement, Step } from './measurement';
import { createReasonDisplay } from './measurement-row';
import type { ResultRow, ValueDisplay } from './result-row';
import { createRelation, formatExactOrDecimal, markRounding } from './value-format';
import type { ValueFormatter } from './value-format';

type EquationSides = readonly [left: MathNode, right: MathNode];

export interface Equation {
  readonly buildSides: (formatValue: ValueFormatter) => EquationSides;
  /** The title of the last step, which states the equation. */
  readonly title: string;
  /** Its steps derive the equation's coefficients. */
  readonly derivation?: KnownResult;
}

/** A row whose value is the point (x, y), with the steps of both coordinates. */
export function createCoordinatesRow(
  key: string,
  label: string,
  [x, y]: readonly [x: Measurement, y: Measurement],
  options: DisplayOptions,
): ResultRow {
  const getDisplay: ResultRow['getDisplay'] = () => {
    const [xResult, yResult] = [x.result, y.result];
    if (xResult.status !== 'known') return createReasonDisplay(xResult.reason);
    if (yResult.status !== 'known') return createReasonDisplay(yResult.reason);
    return createPointDisplay({ x: xResult.value, y: yResult.value }, options, () =>
      omitRepeatedSteps(
        [xResult, yResult].flatMap((result) => getCoordinateSteps(result, options)),
      ),
    );
  };
  return { key, label, isGiven: false, getDisplay };
}

function omitRepeatedSteps(steps: readonly Step[]): Step[] {
  const texts = steps.map(({ equation }) => formatMathAsText(equation));
  return steps.filter(({ equation }, index) => texts.indexOf(formatMathAsText(equation)) === index);
}

export function createPointDisplay(
  point: RealPoint,
  options: DisplayOptions,
  getSteps: () => readonly Step[],
): ValueDisplay {
  const [selected, other] = formatInBothFormats(options, (formatValue) =>
    createCoordinates(formatValue(point.x), formatValue(point.y), options.decimalSeparator),
  );
  return {
    kind: 'value',
    primary: selected.content,
    secondary: null,
    unitText: '',
    notes: other ? [markRounding({ node: other.content, isRounded: other.isRounded })] : [],
    getSteps,
  };
}

export function createEquationDisplay(equation: Equation, options: DisplayOptions): ValueDisplay {
  const [selected, other] = formatInBothFormats(options, equation.buildSides);
  const exact = selected.isRounded && other ? other : selected;
  return {
    kind: 'value',
    primary: joinSides(selected),
    secondary: null,
    unitText: '',
    notes: other ? [joinSides(other)] : [],
    getSteps: () => [
      ...(equation.derivation ? getCoordinateSteps(equation.derivation, options) : []),
      { title: equation.title, equation: joinSides(exact, createEmphasis) },
    ],
  };
}

interface Composite<Content> {
  readonly content: Content;
  readonly isRounded: boolean;
}

/** The selected format, and the other one where exactly one of the two is rounded. */
function formatInBothFormats<Content>(
  options: DisplayOptions,
  build: (formatValue: ValueFormatter) => Content,
): readonly [Composite<Content>, Composite<Content> | null] {
  const formatAs = (numberFormat: NumberFormat): Composite<Content> => {
    const values: FormattedValue[] = [];
    const content = build((value) => {
      const formatted = formatExactOrDecimal(value, { ...options, numberFormat });
      values.push(formatted);
      return formatted.node;
    });
    return { content, isRounded: values.some(({ isRounded }) => isRounded) };
  };
  const selected = formatAs(options.numberFormat);
  const other = formatAs(options.numberFormat === 'decimal' ? 'fraction' : 'decimal');
  return [selected, selected.isRounded === other.isRounded ? null : other];
}

function joinSides(
  { content: [left, right], isRounded }: Composite<EquationSides>,
  decorate: (node: MathNode) => MathNode = (node) => node,
): MathNode {
  return createRelation(left, { node: decorate(right), isRounded });
}

/** Coordinates belong to the figure, so "Use π as" never applies to them. */
function getCoordinateSteps(result: KnownResult, options: DisplayOptions): readonly Step[] {
  return result.getSteps({ ...options, piValue: 'pi' });
}
