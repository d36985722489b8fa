import { createParentheses } from './math-builders';
import type { MathNode } from './math-node';
import { hasLeadingMinus, hasOperator, isAtom, isSumNode } from './node-queries';

/** Parenthesizes a sum, so that it can be a factor. */
export function parenthesizeSum(node: MathNode): MathNode {
  return isSumNode(node) ? createParentheses(node) : node;
}

/** Parenthesizes a sum or a product with a dot, so that a unit or a variable can follow it. */
export function parenthesizeOperation(node: MathNode): MathNode {
  return hasOperator(node) ? createParentheses(node) : node;
}

/** Parenthesizes a node that starts with a minus sign, so that it can follow an operator. */
export function parenthesizeNegative(node: MathNode): MathNode {
  return hasLeadingMinus(node) ? createParentheses(node) : node;
}

/** Parenthesizes everything but a single token or a delimited node. */
export function parenthesizeCompound(node: MathNode): MathNode {
  return isAtom(node) ? node : createParentheses(node);
}

export function removeParentheses(node: MathNode): MathNode {
  return node.kind === 'parentheses' ? node.content : node;
}
