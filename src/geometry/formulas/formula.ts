import { createConstant, evaluateExpression, listNodes } from './expression';
import type { Expression } from './expression';
import { parseFormula } from './parse-formula';
import type { GetValue } from './shape-parameters';

/** A special case, such as a right angle. */
export interface Condition {
  /** The symbols that `isMet` reads. */
  readonly symbols: readonly string[];
  readonly isMet: (getValue: GetValue) => boolean;
}

interface FormulaOptions {
  readonly when?: Condition;
  /** The equation of a second solution. An equation with `±` implies it. */
  readonly secondEquation?: string;
  /** The reason that no figure exists when the formula has no value within the range. */
  readonly failureMessage?: string;
  /** Extra cost in steps, for a formula that a teacher uses only as a last resort. */
  readonly penalty?: number;
}

/** An equation that holds in every figure that meets `when`, solved for one quantity. */
export interface Formula extends FormulaOptions {
  readonly title: string;
  /** Such as `c = √(a² + b²)`. With `≈` it is an approximation. */
  readonly equation: string;
}

export interface CompiledFormula extends Formula {
  readonly target: string;
  /** One expression per solution. */
  readonly expressions: readonly Expression[];
  /** The names in `expressions`. */
  readonly inputSymbols: readonly string[];
  readonly isApproximation: boolean;
  readonly hasInverseTrigonometry: boolean;
}

export function defineFormula(title: string, equation: string, options?: FormulaOptions): Formula {
  return { title, equation, ...options };
}

/** Defines an angle from its sine, which fits an acute and an obtuse angle. */
export function defineAngleFromSine(
  title: string,
  angle: string,
  sine: string,
  options?: FormulaOptions,
): Formula {
  const secondEquation = `${angle} = 180° − arcsin(${sine})`;
  return defineFormula(title, `${angle} = arcsin(${sine})`, { ...options, secondEquation });
}

/** Holds when the angle or count `symbol` equals `expected`. */
export function whenEqualTo(symbol: string, expected: number): Condition {
  return {
    symbols: [symbol],
    isMet: (getValue) => {
      const value = getValue(symbol);
      return Math.abs(value.float - expected) < 1e-6 && value.toInteger() === expected;
    },
  };
}

/** Holds when `left` is less than `right`, both in the notation of `parseFormula`. */
export function whenLess(left: string, right: string): Condition {
  return createComparison(left, right, -1);
}

/** Holds when `left` equals `right`, both in the notation of `parseFormula`. */
export function whenEqual(left: string, right: string): Condition {
  return createComparison(left, right, 0);
}

export function compileFormula(formula: Formula): CompiledFormula {
  const { equation, secondEquation } = formula;
  const equations = equation.includes('±')
    ? [equation.replace('±', '+'), equation.replace('±', '−')]
    : [equation, ...(secondEquation ? [secondEquation] : [])];
  const target = equation.slice(0, equation.indexOf(' '));
  const expressions = equations.map((text) => parseFormula(text.slice(`${target} = `.length)));
  return {
    ...formula,
    target,
    expressions,
    inputSymbols: listNames(expressions),
    isApproximation: equation.includes('≈'),
    hasInverseTrigonometry: equation.includes('arc'),
  };
}

function createComparison(left: string, right: string, expectedSign: number): Condition {
  const leftExpression = parseFormula(left);
  const rightExpression = parseFormula(right);
  const symbols = listNames([leftExpression, rightExpression]);
  return {
    symbols,
    isMet: (getValue) => {
      const inputs: Record<string, Expression> = {};
      for (const symbol of symbols) inputs[symbol] = createConstant(getValue(symbol));
      const leftValue = evaluateExpression(leftExpression, inputs);
      return leftValue.compareTo(evaluateExpression(rightExpression, inputs)) === expectedSign;
    },
  };
}

function listNames(expressions: readonly Expression[]): string[] {
  const nodes = expressions.flatMap((expression) => listNodes(expression));
  return [...new Set(nodes.flatMap((node) => (node.kind === 'name' ? [node.name] : [])))];
}
