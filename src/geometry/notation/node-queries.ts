import type { MathNode } from './math-node';

/** The children of a row, or else `node` alone. */
export function getChildren(node: MathNode): readonly MathNode[] {
  return node.kind === 'row' ? node.children : [node];
}

/** True for a node that needs no parentheses as an operand. */
export function isAtom(node: MathNode): boolean {
  switch (node.kind) {
    case 'number':
    case 'symbol':
    case 'text':
    case 'parentheses':
    case 'absolute':
      return true;
    case 'emphasis':
      return isAtom(node.content);
    default:
      return false;
  }
}

export function hasOperator(node: MathNode): boolean {
  return node.kind === 'row' && node.children.some((child) => child.kind === 'operator');
}

/** True for an operator that binds more loosely than multiplication. */
export function isAdditiveOperator(node: MathNode): boolean {
  return node.kind === 'operator' && node.symbol !== '·';
}

export function isSumNode(node: MathNode): boolean {
  return node.kind === 'row' && node.children.some(isAdditiveOperator);
}

export function hasLeadingMinus(node: MathNode): boolean {
  const firstNode = node.kind === 'row' ? node.children[0] : node;
  return firstNode?.kind === 'mark' && firstNode.symbol === '−';
}
