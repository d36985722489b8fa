import type { Real } from '../exact/real';
import { clampNumber } from '../figures/clamp';
import { capitalizeText } from '../format/capitalization';
import { formatDecimal } from '../format/decimal';
import { createLiteralNode } from '../format/exact-form';
import type { DecimalSeparator } from '../model/display-options';
import { formatMathAsText } from '../notation/plain-text';
import { getTypicalFigure } from './assumptions';
import { findFigures, getVariable } from './find-figures';
import type { Given } from './givens';
import type { Problem } from './propagation';
import type { Conflict } from './redundancy';
import type { Quantity } from './shape-parameters';
import { getQuantityLabel } from './symbols';
import type { Variables } from './variable';

const COUNT_WORDS = ['no', 'one', 'two', 'three', 'four'];
const MAX_EXACT_TEXT_LENGTH = 12;
const DEFAULT_PRECISION = 3;
const MAX_CONFLICT_PRECISION = 12;
const MAX_SUGGESTION_COUNT = 2;

export interface MessageContext {
  readonly problem: Problem;
  readonly givens: readonly Given[];
  readonly vertexNames: readonly string[] | null | undefined;
  readonly decimalSeparator: DecimalSeparator;
}

export function describeSolved(context: MessageContext, figureCount: number): string {
  const { noun, describeGivens } = context.problem.system.parameters;
  if (figureCount > 1) {
    return `${capitalizeText(formatCount(figureCount))} ${noun}s fit these values. Pick one.`;
  }
  const quantities = context.givens.map(({ quantity }) => quantity);
  const names = quantities.map((quantity) => getQuantityName(context, quantity));
  return `Solved from ${describeGivens?.(quantities.map(({ key }) => key)) ?? joinWords(names, 'and')}`;
}

export function describeUnderdetermined(missingCount: number): string {
  const noun = missingCount === 1 ? 'value' : 'values';
  return `Add ${formatCount(missingCount)} more ${noun}, or place this example`;
}

export function describeConflict(
  context: MessageContext,
  { given, impliedValues }: Conflict,
): string {
  const { quantity, variable } = given;
  const name = getQuantityName(context, quantity);
  const impliedTexts = impliedValues.map((value) =>
    formatValue(context, quantity, value, getDistinguishingPrecision(value, variable.value)),
  );
  const subject = context.givens.length === 2 ? 'The other value gives' : 'The other values give';
  const opening = context.givens.length === 1 ? 'This shape has' : subject;
  return `${opening} ${name} ${impliedTexts.join(' or ')}. Change or clear it.`;
}

/** Suggests the quantities that would open a route, judged on the typical figure. */
export function describeUnsupported(context: MessageContext): string {
  const { problem, givens } = context;
  const typicalFigure = getTypicalFigure(problem.system);
  const givenSymbols = givens.map(({ quantity }) => quantity.symbol);
  const names: string[] = [];
  for (const quantity of problem.system.parameters.quantities) {
    const { symbol } = quantity;
    if (givenSymbols.includes(symbol) || names.length === MAX_SUGGESTION_COUNT) continue;
    const typicalGivens = Object.fromEntries(
      [...givenSymbols, symbol].map((name) => [name, typicalFigure[name]]),
    );
    if (findFigures(problem, typicalGivens).figures.length > 0)
      names.push(getQuantityName(context, quantity));
  }
  const addition = names.length > 0 ? joinWords(names, 'or') : 'another value';
  return `These values are enough to fix the ${problem.system.parameters.noun}, but Apothem has no formula for them. Add ${addition}.`;
}

/** Returns for each figure the first value that tells it from the others, such as "c ≈ 9.928". */
export function createCaptions(context: MessageContext, figures: readonly Variables[]): string[] {
  const { system, getSymbolNode } = context.problem;
  const listValues = ({ symbol }: Quantity): Real[] =>
    figures.map((figure) => getVariable(figure, symbol).value);
  const quantity = system.parameters.quantities.find((candidate) =>
    listValues(candidate).every(
      (value, index, values) => values.findIndex((other) => other.equals(value)) === index,
    ),
  );
  if (figures.length === 1) return [''];
  if (!quantity) return figures.map((_, index) => `Solution ${index + 1}`);
  const symbolText = formatMathAsText(getSymbolNode(quantity.symbol));
  return listValues(quantity).map(
    (value) => `${symbolText} ${formatDecimalValue(context, quantity, value, DEFAULT_PRECISION)}`,
  );
}

/** Returns "= 12", "≈ 48.190°" or "= 5√2 ≈ 7.071". */
function formatValue(
  context: MessageContext,
  quantity: Quantity,
  value: Real,
  precision: number,
): string {
  const decimalText = formatDecimalValue(context, quantity, value, precision);
  const exactNode =
    decimalText.startsWith('≈') && createLiteralNode(value, context.decimalSeparator);
  const exactText = exactNode ? formatMathAsText(exactNode) : '';
  return exactText && exactText.length <= MAX_EXACT_TEXT_LENGTH && quantity.dimension !== 'angle'
    ? `= ${exactText} ${decimalText}`
    : decimalText;
}

function formatDecimalValue(
  { decimalSeparator }: MessageContext,
  { dimension }: Quantity,
  value: Real,
  precision: number,
): string {
  const { text, isRounded } = formatDecimal(value, { precision, decimalSeparator });
  return `${isRounded ? '≈' : '='} ${text}${dimension === 'angle' ? '°' : ''}`;
}

/** Returns enough decimal places to show that a rounded given differs from `implied`. */
function getDistinguishingPrecision(implied: Real, given: Real): number {
  const difference = Math.abs(implied.subtract(given).toNumber());
  const precision = Math.ceil(-Math.log10(difference));
  return clampNumber(precision, DEFAULT_PRECISION, MAX_CONFLICT_PRECISION);
}

/** The label as it reads within a sentence. */
function getQuantityName({ problem, vertexNames }: MessageContext, quantity: Quantity): string {
  const label = getQuantityLabel(problem.system.parameters, quantity, vertexNames);
  return quantity.name ?? label.charAt(0).toLowerCase() + label.slice(1);
}

function joinWords(words: readonly string[], conjunction: string): string {
  if (words.length <= 1) return words.join('');
  return `${words.slice(0, -1).join(', ')} ${conjunction} ${words.slice(-1).join('')}`;
}

function formatCount(count: number): string {
  return COUNT_WORDS[count] ?? String(count);
}
