import { getExactAsRational } from '../exact/exact';
import { Real } from '../exact/real';
import { createLiteralNode, formatExactAsText } from '../format/exact-form';
import type { DecimalSeparator } from '../model/display-options';
import type { Unit } from '../model/drawing';
import { MAX_EXPRESSION_LENGTH } from '../model/limits';
import {
  createOperator,
  createParentheses,
  createRow,
  createText,
} from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { parenthesizeNegative, parenthesizeSum } from '../notation/parentheses';
import { formatMathAsText } from '../notation/plain-text';
import type { Dimension } from '../results/measurement';
import { ExpressionParser, isInteger, type Operand } from './expression-parser';
import { InputError, catchInputError, type InvalidInput } from './input-error';
import { joinTokens, splitIntoTokens, type Token } from './tokens';
import { findLengthUnit, resolveTypedUnit, type TypedUnit } from './typed-units';

export interface InputContext {
  readonly dimension: Dimension;
  readonly unit: Unit;
  readonly decimalSeparator: DecimalSeparator;
}

export interface ValidInput {
  readonly status: 'valid';
  /** In the drawing's unit, or in degrees. Its range is not checked. */
  readonly value: Real;
  readonly storedValue: string;
  /** How the text was read, with its units. */
  readonly notation: MathNode;
  /** The typed text, with a decimal point, when it used another unit. */
  readonly convertedInput: string | null;
  /** The arithmetic that converts `notation` to `value`, such as 2 · 12 + 3. */
  readonly conversion: MathNode | null;
}

export type ParsedInput = { readonly status: 'empty' } | InvalidInput | ValidInput;

/** One number with its unit: "2 ft 3 in" has two. */
interface Component extends Operand {
  readonly unit: TypedUnit;
  /** The typed operator before this component. Without one it takes the previous one's sign. */
  readonly operator: '+' | '−' | null;
  readonly isSubtracted: boolean;
}

/** The tokens of 1-1/2 before its unit. */
const HYPHENATED_TOKEN_COUNT = 5;

export function parseInput(text: string, context: InputContext): ParsedInput {
  return catchInputError((): ParsedInput => {
    const trimmedText = text.trim();
    if (trimmedText.length > MAX_EXPRESSION_LENGTH) {
      throw new InputError(`At most ${MAX_EXPRESSION_LENGTH} characters`);
    }
    const tokens = splitIntoTokens(trimmedText, context.decimalSeparator);
    if (tokens.length === 0) return { status: 'empty' };
    const input = parseTokens(tokens, context);
    if (!input.value.isDefined()) throw new InputError('This number is too large');
    return context.dimension === 'angle' && isRadianMeasure(tokens, input.value)
      ? parseTokens([...tokens, ...splitIntoTokens(' rad', context.decimalSeparator)], context)
      : input;
  });
}

/** A multiple of π without a unit, such as π/3, is in radians. 360/π is in degrees. */
function isRadianMeasure(tokens: readonly Token[], value: Real): boolean {
  if (!value.hasPi || value.isZero() || tokens.some(({ kind }) => kind === 'unit')) return false;
  return getExactAsRational(value.divide(Real.PI).getExact()) !== null;
}

function parseTokens(tokens: readonly Token[], context: InputContext): ValidInput {
  const units = tokens.flatMap((token) =>
    token.kind === 'unit' ? [resolveTypedUnit(token, context.dimension, context.unit)] : [],
  );
  if (context.dimension === 'length') rejectHyphenatedInches(tokens);
  if (units.some((unit) => !unit.factor.equals(Real.ONE)))
    return parseWithConversion(tokens, context);

  const numericTokens = tokens.filter((token) => token.kind !== 'unit');
  const { value, notation } = new ExpressionParser(
    numericTokens,
    context.decimalSeparator,
  ).parseAll();
  const [unit] = units;
  return {
    status: 'valid',
    value,
    storedValue: joinTokens(numericTokens),
    notation: unit ? createRow(parenthesizeSum(notation), unit.notation) : notation,
    convertedInput: null,
    conversion: null,
  };
}

/** Hardware catalogues write 1½ inches as 1-1/2", which is also a subtraction. */
function rejectHyphenatedInches(tokens: readonly Token[]): void {
  tokens.forEach((token, index) => {
    if (
      token.kind !== 'unit' ||
      findLengthUnit(token.name) !== 'in' ||
      index < HYPHENATED_TOKEN_COUNT
    )
      return;
    const [whole, hyphen, numerator, slash, denominator] = tokens.slice(
      index - HYPHENATED_TOKEN_COUNT,
      index,
    );
    const isHyphenated = hyphen?.source === '-' && slash?.kind === '/';
    if (!isHyphenated || !isInteger(whole) || !isInteger(numerator) || !isInteger(denominator))
      return;
    const fraction = `${numerator.digits}/${denominator.digits}`;
    throw new InputError(
      `Type ${whole.digits} ${fraction} for a mixed number, or ${whole.digits} − ${fraction} to subtract`,
    );
  });
}

function parseWithConversion(tokens: readonly Token[], context: InputContext): ValidInput {
  const components = parseComponents(tokens, context);
  const value = Real.sum(
    components.map(({ value: amount, unit, isSubtracted }) =>
      (isSubtracted ? amount.negate() : amount).multiply(unit.factor),
    ),
  );
  const conversion = createConversionNode(components, context.decimalSeparator);
  const exactText = formatExactAsText(value);
  const isShort = exactText !== null && exactText.length <= MAX_EXPRESSION_LENGTH;
  return {
    status: 'valid',
    value,
    storedValue: isShort ? exactText : formatMathAsText(conversion).replace(/,/g, '.'),
    notation: createComponentsNode(components),
    convertedInput: joinTokens(tokens),
    conversion,
  };
}

function parseComponents(tokens: readonly Token[], context: InputContext): Component[] {
  const parser = new ExpressionParser(tokens, context.decimalSeparator);
  const components: Component[] = [];
  while (parser.peekToken() !== undefined) {
    const previous = components[components.length - 1];
    const operator = previous ? acceptComponentOperator(parser) : null;
    const amount = previous ? parser.parseTerm() : parser.parseSum();
    const unitToken = parser.acceptUnit();
    if (unitToken === null) {
      throw parser.peekToken()?.kind === ')' || !previous
        ? parser.createUnexpectedTokenError()
        : new InputError(`Add a unit after ${formatMathAsText(amount.notation)}`);
    }
    const isPreviousNegative =
      components.length === 1 ? tokens[0]?.kind === '−' : previous?.isSubtracted === true;
    const scaledAmount = parser.parseProduct(amount, false);
    if (scaledAmount !== amount && previous && operator === null) {
      throw new InputError('Use one unit in a value that you multiply or divide');
    }
    components.push({
      ...scaledAmount,
      unit: resolveTypedUnit(unitToken, context.dimension, context.unit),
      operator,
      isSubtracted: operator === null ? isPreviousNegative : operator === '−',
    });
  }
  return components;
}

/** Architects write 2 ft 3 in as 2'-3", where the hyphen is not a minus sign. */
function acceptComponentOperator(parser: ExpressionParser): Component['operator'] {
  const previousToken = parser.peekToken(-1);
  const isHyphen =
    previousToken?.kind === 'unit' &&
    previousToken.name === 'prime' &&
    parser.peekToken()?.source.length === 1;
  if (parser.acceptToken('−')) return isHyphen ? null : '−';
  return parser.acceptToken('+') ? '+' : null;
}

function createComponentsNode(components: readonly Component[]): MathNode {
  return createRow(
    ...components.flatMap(({ notation, unit, operator }, index) => {
      const nodes = [parenthesizeSum(notation), unit.notation];
      if (index === 0) return nodes;
      return [operator === null ? createText(' ') : createOperator(operator), ...nodes];
    }),
  );
}

function createConversionNode(
  components: readonly Component[],
  separator: DecimalSeparator,
): MathNode {
  return createRow(
    ...components.flatMap(({ value, notation, unit, isSubtracted }, index) => {
      const literal = createLiteralNode(value, separator);
      const amount = literal ? parenthesizeSum(literal) : createParentheses(notation);
      const nodes =
        index === 0
          ? [amount]
          : [createOperator(isSubtracted ? '−' : '+'), parenthesizeNegative(amount)];
      const factor = unit.factor.equals(Real.ONE)
        ? null
        : createLiteralNode(unit.factor, separator);
      return factor === null ? nodes : [...nodes, createOperator('·'), factor];
    }),
  );
}
