import { Real } from '../exact/real';
import { memoizeByText } from '../figures/memoize';
import { bindNames, createConstant, createSum, FUNCTIONS } from './expression';
import type { Expression, FunctionName, Inputs } from './expression';

const TOKEN_PATTERN = /(?:arc)?(?:sin|cos|tan)|Area|\d+°?|Δ?[A-Za-zθαβ](?:_(?:\d+|[A-Za-z]))?|\S/g;
const OPERAND_START_PATTERN = /^[\dA-Za-zθαβΔπ√(]/;

/**
 * Parses textbook notation such as `√(s(s − a)(s − b)(s − c))`. A name is `Area` or one letter with
 * an optional subscript (`h_a`). Juxtaposition binds tighter than `/`, and `/` tighter than `·`.
 */
export const parseFormula = memoizeByText((formula): Expression =>
  new FormulaParser(formula).parse(),
);

/** Parses `formula` and replaces each of its names with the entry of `inputs`. */
export function createExpression(formula: string, inputs: Inputs): Expression {
  return bindNames(parseFormula(formula), inputs);
}

class FormulaParser {
  private readonly tokens: readonly string[];
  private index = 0;

  constructor(private readonly formula: string) {
    this.tokens = formula.match(TOKEN_PATTERN) ?? [];
  }

  parse(): Expression {
    const expression = this.parseSum();
    if (this.index < this.tokens.length) throw this.createError();
    return expression;
  }

  private parseSum(): Expression {
    const isSubtracted = [this.acceptToken('−')];
    const firstTerm = this.parseProduct();
    const terms = [firstTerm];
    while (this.tokens[this.index] === '+' || this.tokens[this.index] === '−') {
      isSubtracted.push(this.tokens[this.index++] === '−');
      terms.push(this.parseProduct());
    }
    return terms.length === 1 && !isSubtracted[0] ? firstTerm : createSum(terms, isSubtracted);
  }

  private parseProduct(): Expression {
    const factors = [this.parseQuotient()];
    while (this.acceptToken('·')) factors.push(this.parseQuotient());
    return createProduct(factors);
  }

  private parseQuotient(): Expression {
    const numerator = this.parseJuxtaposition();
    if (!this.acceptToken('/')) return numerator;
    const denominator = this.parseJuxtaposition();
    return {
      kind: 'quotient',
      numerator: removeGrouping(numerator),
      denominator: removeGrouping(denominator),
    };
  }

  private parseJuxtaposition(): Expression {
    const factors = [this.parsePower()];
    while (OPERAND_START_PATTERN.test(this.tokens[this.index] ?? '')) {
      factors.push(this.parsePower());
    }
    return createProduct(factors);
  }

  private parsePower(): Expression {
    const base = this.parseAtom();
    return this.acceptToken('²') ? createCall('square', base) : base;
  }

  private parseAtom(): Expression {
    const token = this.tokens[this.index++] ?? '';
    if (token === 'π') return { kind: 'pi' };
    if (token === '(') return this.parseDelimited('group', ')');
    if (token === '|') return this.parseDelimited('absolute', '|');
    if (token === '√') return createCall('root', this.parseAtom());
    if (isFunctionName(token)) return createCall(token, this.parseAtom());
    if (/^\d/.test(token)) {
      return createConstant(Real.fromInteger(parseInt(token, 10)), token.endsWith('°'));
    }
    if (OPERAND_START_PATTERN.test(token)) return { kind: 'name', name: token };
    throw this.createError();
  }

  private parseDelimited(name: FunctionName, closingToken: string): Expression {
    const content = this.parseSum();
    if (!this.acceptToken(closingToken)) throw this.createError();
    return createCall(name, content);
  }

  private acceptToken(token: string): boolean {
    const isNext = this.tokens[this.index] === token;
    if (isNext) this.index++;
    return isNext;
  }

  private createError(): Error {
    return new Error(`Syntax error at token ${this.index} of the formula "${this.formula}"`);
  }
}

function isFunctionName(token: string): token is FunctionName {
  return token in FUNCTIONS;
}

function createCall(name: FunctionName, argument: Expression): Expression {
  return { kind: 'function', name, argument: removeGrouping(argument) };
}

function createProduct(factors: readonly Expression[]): Expression {
  const [firstFactor] = factors;
  if (firstFactor && factors.length === 1) return firstFactor;
  return {
    kind: 'product',
    factors: factors.flatMap((factor) => (factor.kind === 'product' ? factor.factors : [factor])),
  };
}

/** A fraction bar, a radical and a function call delimit their operands themselves. */
function removeGrouping(expression: Expression): Expression {
  return expression.kind === 'function' && expression.name === 'group'
    ? expression.argument
    : expression;
}
