import { Real } from '../exact/real';
import {
  arccosDegrees,
  arcsinDegrees,
  arctanDegrees,
  cosDegrees,
  sinDegrees,
  tanDegrees,
} from '../exact/trigonometry';
import type { Variable } from './variable';

export const FUNCTIONS = {
  sin: sinDegrees,
  cos: cosDegrees,
  tan: tanDegrees,
  arcsin: arcsinDegrees,
  arccos: arccosDegrees,
  arctan: arctanDegrees,
  root: (value: Real): Real => value.sqrt(),
  square: (value: Real): Real => value.square(),
  absolute: (value: Real): Real => value.abs(),
  group: (value: Real): Real => value,
};
export type FunctionName = keyof typeof FUNCTIONS;

export interface Constant {
  readonly kind: 'constant';
  readonly value: Real;
  readonly isAngle: boolean;
  /** The value is known as a fraction, like sin(30°) or 90°/360°, and is never written as a decimal. */
  readonly isFraction?: boolean;
}

/** The steps do not write out a sum with more terms. */
export const MAX_WRITTEN_TERM_COUNT = 24;

export interface Sum {
  readonly kind: 'sum';
  readonly terms: readonly Expression[];
  readonly isSubtracted: readonly boolean[];
}

/** A formula's right-hand side. A `name` stands for an input until `bindNames` replaces it. */
export type Expression =
  | Variable
  | Constant
  | Sum
  | { readonly kind: 'name'; readonly name: string }
  | { readonly kind: 'pi' }
  | { readonly kind: 'product'; readonly factors: readonly Expression[] }
  | { readonly kind: 'quotient'; readonly numerator: Expression; readonly denominator: Expression }
  | { readonly kind: 'function'; readonly name: FunctionName; readonly argument: Expression };

export type Inputs = Readonly<Partial<Record<string, Expression>>>;

export function createSum(
  terms: readonly Expression[],
  isSubtracted: readonly boolean[] = [],
): Sum {
  return { kind: 'sum', terms, isSubtracted };
}

export function createConstant(value: Real, isAngle = false): Constant {
  return { kind: 'constant', value, isAngle };
}

export function getOperands(expression: Expression): readonly Expression[] {
  switch (expression.kind) {
    case 'sum':
      return expression.terms;
    case 'product':
      return expression.factors;
    case 'quotient':
      return [expression.numerator, expression.denominator];
    case 'function':
      return [expression.argument];
    default:
      return [];
  }
}

export function mapOperands(
  expression: Expression,
  map: (operand: Expression) => Expression,
): Expression {
  switch (expression.kind) {
    case 'sum':
      return createSum(expression.terms.map(map), expression.isSubtracted);
    case 'product':
      return { kind: 'product', factors: expression.factors.map(map) };
    case 'quotient':
      return {
        kind: 'quotient',
        numerator: map(expression.numerator),
        denominator: map(expression.denominator),
      };
    case 'function':
      return { kind: 'function', name: expression.name, argument: map(expression.argument) };
    default:
      return expression;
  }
}

/** Replaces every node without operands. */
export function mapLeaves(
  expression: Expression,
  map: (leaf: Expression) => Expression,
): Expression {
  return getOperands(expression).length === 0
    ? map(expression)
    : mapOperands(expression, (operand) => mapLeaves(operand, map));
}

/** Returns `expression` and all nodes below it, parents first. It does not descend into variables. */
export function listNodes(expression: Expression, nodes: Expression[] = []): Expression[] {
  nodes.push(expression);
  for (const operand of getOperands(expression)) listNodes(operand, nodes);
  return nodes;
}

export function listVariables(expression: Expression): Variable[] {
  return listNodes(expression).filter((node) => node.kind === 'variable');
}

export function bindNames(expression: Expression, inputs: Inputs): Expression {
  return mapLeaves(expression, (leaf) =>
    leaf.kind === 'name' ? getInput(inputs, leaf.name) : leaf,
  );
}

/** `inputs` supplies the values of unbound names. */
export function evaluateExpression(expression: Expression, inputs: Inputs = {}): Real {
  switch (expression.kind) {
    case 'variable':
    case 'constant':
      return expression.value;
    case 'name':
      return evaluateExpression(getInput(inputs, expression.name), inputs);
    case 'pi':
      return Real.PI;
    case 'sum':
      return evaluateSum(expression, inputs);
    case 'product':
      return evaluateProduct(expression.factors, inputs);
    case 'quotient':
      return evaluateExpression(expression.numerator, inputs).divide(
        evaluateExpression(expression.denominator, inputs),
      );
    case 'function':
      return FUNCTIONS[expression.name](evaluateExpression(expression.argument, inputs));
  }
}

function evaluateSum({ terms, isSubtracted }: Sum, inputs: Inputs): Real {
  return terms.reduce((sum, term, index) => {
    const value = evaluateExpression(term, inputs);
    return isSubtracted[index] ? sum.subtract(value) : sum.add(value);
  }, Real.ZERO);
}

function evaluateProduct(factors: readonly Expression[], inputs: Inputs): Real {
  return factors.reduce(
    (product, factor) => product.multiply(evaluateExpression(factor, inputs)),
    Real.ONE,
  );
}

function getInput(inputs: Inputs, name: string): Expression {
  const input = inputs[name];
  if (!input) throw new Error(`inputs has no entry for the name "${name}"`);
  return input;
}

/** Returns the distinct unbound names in `expressions`. */
export function listNames(expressions: readonly Expression[]): string[] {
  const nodes = expressions.flatMap((expression) => listNodes(expression));
  return [...new Set(nodes.flatMap((node) => (node.kind === 'name' ? [node.name] : [])))];
}
