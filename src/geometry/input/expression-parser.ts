import { Real } from '../exact/real';
import type { DecimalSeparator } from '../model/display-options';
import {
  MINUS_SIGN_NODE,
  PI_NODE,
  createFraction,
  createNumber,
  createOperator,
  createParentheses,
  createRoot,
  createRow,
  createSquare,
  createText,
} from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { parenthesizeNegative, parenthesizeSum, removeParentheses } from '../notation/parentheses';
import { InputError } from './input-error';
import { parseDecimalLiteral } from './number-literal';
import type { NumberToken, Token, UnitToken } from './tokens';

export interface Operand {
  readonly value: Real;
  readonly notation: MathNode;
}

const FACTOR_START_KINDS: readonly Token['kind'][] = ['(', '√', 'π', 'number', 'fraction'];

/** A recursive-descent parser. Its methods throw InputError. */
export class ExpressionParser {
  private index = 0;

  /** `separator` is the decimal separator of the notation. */
  constructor(
    private readonly tokens: readonly Token[],
    private readonly separator: DecimalSeparator,
  ) {}

  parseAll(): Operand {
    const operand = this.parseSum();
    if (this.peekToken() !== undefined) throw this.createUnexpectedTokenError();
    return operand;
  }

  parseSum(): Operand {
    let sum = this.parseTerm();
    for (;;) {
      const operator = this.peekToken()?.kind;
      if (operator !== '+' && operator !== '−') return sum;
      this.index++;
      const term = this.parseTerm();
      sum = {
        value: operator === '+' ? sum.value.add(term.value) : sum.value.subtract(term.value),
        notation: createRow(
          sum.notation,
          createOperator(operator),
          parenthesizeNegative(term.notation),
        ),
      };
    }
  }

  parseTerm(): Operand {
    return this.parseProduct(this.parseFactor());
  }

  /** Applies the multiplications and divisions that follow `first`, from left to right. */
  parseProduct(first: Operand, allowsJuxtaposition = true): Operand {
    let product = first;
    for (;;) {
      if (this.acceptToken('/')) product = divideOperands(product, this.parseFactor());
      else if (this.acceptToken('×')) product = multiplyOperands(product, this.parseFactor(), true);
      else if (allowsJuxtaposition && this.isAtJuxtaposedFactor()) {
        const needsDot =
          this.peekToken()?.kind === 'number' || this.peekToken()?.kind === 'fraction';
        product = multiplyOperands(product, this.parseFactor(), needsDot);
      } else return product;
    }
  }

  peekToken(offset = 0): Token | undefined {
    return this.tokens[this.index + offset];
  }

  acceptUnit(): UnitToken | null {
    const token = this.peekToken();
    if (token?.kind !== 'unit') return null;
    this.index++;
    return token;
  }

  acceptToken(kind: Token['kind']): boolean {
    if (this.peekToken()?.kind !== kind) return false;
    this.index++;
    return true;
  }

  createUnexpectedTokenError(): InputError {
    const text = this.peekToken()?.source.trim();
    const previousText = this.peekToken(-1)?.source.trim();
    if (text === undefined) {
      return new InputError(
        previousText ? `Add a number after “${previousText}”` : 'Enter a number',
      );
    }
    if (previousText === undefined) return new InputError(`Add a number before “${text}”`);
    return new InputError(`“${text}” can’t follow “${previousText}”`);
  }

  /** Two numbers in a row are a typing error, not a product. */
  private isAtJuxtaposedFactor(): boolean {
    const token = this.peekToken();
    if (token === undefined || !FACTOR_START_KINDS.includes(token.kind)) return false;
    return !isNumeric(token) || !isNumeric(this.peekToken(-1));
  }

  private parseFactor(): Operand {
    if (this.acceptToken('+')) return this.parseFactor();
    if (this.acceptToken('−')) {
      const { value, notation } = this.parseFactor();
      return {
        value: value.negate(),
        notation: createRow(MINUS_SIGN_NODE, parenthesizeNegative(notation)),
      };
    }
    if (this.acceptToken('√')) {
      const { value, notation } = this.parseFactor();
      if (value.getSign() < 0) throw new InputError('A negative number has no square root');
      return { value: value.sqrt(), notation: createRoot(removeParentheses(notation)) };
    }
    let power = this.parseAtom();
    while (this.acceptToken('²')) {
      power = { value: power.value.square(), notation: createSquare(power.notation) };
    }
    return power;
  }

  private parseAtom(): Operand {
    if (this.acceptToken('π')) return { value: Real.PI, notation: PI_NODE };
    if (this.acceptToken('(')) {
      const { value, notation } = this.parseSum();
      if (this.acceptToken(')')) return { value, notation: createParentheses(notation) };
      throw this.peekToken()
        ? this.createUnexpectedTokenError()
        : new InputError('Add a closing bracket');
    }
    const token = this.peekToken();
    if (token?.kind === 'number') return this.parseNumber(token);
    const fraction = this.acceptFractionCharacter();
    if (fraction === null) throw this.createUnexpectedTokenError();
    return fraction;
  }

  private parseNumber(token: NumberToken): Operand {
    this.index++;
    const whole = this.createLiteral(token.digits);
    const fraction =
      isInteger(token) && (this.acceptFractionCharacter() ?? this.acceptIntegerRatio(token));
    if (!fraction) return whole;
    return {
      value: whole.value.add(fraction.value),
      notation: createRow(whole.notation, createText(' '), fraction.notation),
    };
  }

  private acceptFractionCharacter(): Operand | null {
    const token = this.peekToken();
    if (token?.kind !== 'fraction') return null;
    this.index++;
    const [numerator = '', denominator = ''] = token.parts;
    return divideOperands(this.createLiteral(numerator), this.createLiteral(denominator));
  }

  private acceptIntegerRatio(whole: NumberToken): Operand | null {
    const numerator = this.peekToken();
    const denominator = this.peekToken(2);
    if (!isInteger(numerator) || this.peekToken(1)?.kind !== '/' || !isInteger(denominator))
      return null;
    rejectGroupedNumerator(whole.digits, numerator.digits, denominator.digits);
    this.index += 3;
    return divideOperands(
      this.createLiteral(numerator.digits),
      this.createLiteral(denominator.digits),
    );
  }

  private createLiteral(digits: string): Operand {
    const text = (digits.startsWith('.') ? `0${digits}` : digits).replace(/\.$/, '');
    return {
      value: parseDecimalLiteral(text),
      notation: createNumber(text.replace('.', this.separator)),
    };
  }
}

export function isInteger(token: Token | undefined): token is NumberToken {
  return token?.kind === 'number' && !token.digits.includes('.');
}

/** In 1 000/3 and 12 500/3, the space is more likely to group digits than to start a fraction. */
function rejectGroupedNumerator(whole: string, numerator: string, denominator: string): void {
  if (numerator.length !== 3) return;
  if (!numerator.startsWith('0') && Number(numerator) < Number(denominator)) return;
  const fraction = `${numerator}/${denominator}`;
  throw new InputError(
    `Type ${whole}${fraction} without the space, or ${whole} + ${fraction} to add`,
  );
}

function isNumeric(token: Token | undefined): boolean {
  return token?.kind === 'number' || token?.kind === 'fraction';
}

function multiplyOperands(a: Operand, b: Operand, hasDot: boolean): Operand {
  const left = parenthesizeSum(a.notation);
  return {
    value: a.value.multiply(b.value),
    notation: hasDot
      ? createRow(left, createOperator('·'), parenthesizeNegative(b.notation))
      : createRow(left, b.notation),
  };
}

function divideOperands(a: Operand, b: Operand): Operand {
  if (b.value.isZero()) throw new InputError('Can’t divide by zero');
  return {
    value: a.value.divide(b.value),
    notation: createFraction(removeParentheses(a.notation), removeParentheses(b.notation)),
  };
}
