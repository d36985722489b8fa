import { Real } from '../exact/real';
import {
  MINUS_SIGN_NODE,
  createOperator,
  createParentheses,
  createRow,
} from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { parenthesizeOperation } from '../notation/parentheses';
import type { ValueFormatter } from './value-format';

/** `coefficient` times `variable`, without a written coefficient of ±1. */
export function createLinearTerm(
  coefficient: Real,
  variable: MathNode,
  formatValue: ValueFormatter,
): MathNode {
  if (coefficient.equals(Real.ONE)) return variable;
  if (coefficient.negate().equals(Real.ONE)) return createRow(MINUS_SIGN_NODE, variable);
  const node = parenthesizeOperation(formatValue(coefficient));
  return createRow(endsInRoot(node) ? createParentheses(node) : node, variable);
}

/** `expression` plus `term`, written with a minus sign for a negative term and omitted for zero. */
export function appendSignedTerm(
  expression: MathNode,
  term: Real,
  formatValue: ValueFormatter,
): MathNode {
  const sign = term.getSign();
  if (sign === 0) return expression;
  return sign > 0
    ? createRow(expression, createOperator('+'), formatValue(term))
    : createRow(expression, createOperator('−'), parenthesizeOperation(formatValue(term.negate())));
}

/** In plain text, a factor directly after a root reads as part of the radicand. */
function endsInRoot(node: MathNode): boolean {
  const lastNode = node.kind === 'row' ? node.children[node.children.length - 1] : node;
  return lastNode?.kind === 'root';
}
