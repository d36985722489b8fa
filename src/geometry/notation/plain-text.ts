import { DEGREE_SIGN_NODE } from './math-builders';
import type { MathNode } from './math-node';
import { getChildren, isAdditiveOperator, isAtom } from './node-queries';

/** Prints `node` on one line, adding the parentheses that stacked notation leaves implicit. */
export function formatMathAsText(node: MathNode): string {
  switch (node.kind) {
    case 'number':
    case 'text':
      return node.text;
    case 'unit':
      return ` ${node.text}`;
    case 'symbol':
      return node.subscript === undefined ? node.name : `${node.name}_${node.subscript}`;
    case 'operator':
      return ` ${node.symbol} `;
    case 'mark':
      return node.symbol;
    case 'separator':
      return `${node.symbol} `;
    case 'row':
      return formatRow(node.children);
    case 'fraction':
      return `${formatNumerator(node.numerator)}/${formatDenominator(node.denominator)}`;
    case 'root':
      return `√${formatOperand(node.radicand, isAtom(node.radicand))}`;
    case 'square':
      return `${formatMathAsText(node.base)}²`;
    case 'parentheses':
      return `(${formatMathAsText(node.content)})`;
    case 'absolute':
      return `|${formatMathAsText(node.content)}|`;
    case 'emphasis':
      return formatMathAsText(node.content);
  }
}

function formatRow(children: readonly MathNode[]): string {
  const texts = children.map((child, index) => {
    const next = children[index + 1];
    const isAmbiguous =
      child.kind === 'fraction' &&
      (isFactor(children[index - 1]) ||
        isFactor(next) ||
        (next === DEGREE_SIGN_NODE && child.denominator.kind !== 'number'));
    return formatOperand(child, !isAmbiguous);
  });
  return texts.join('').trimStart();
}

/** True for a neighbour that multiplies a fraction by juxtaposition, as x does in (1/2)x. */
function isFactor(node: MathNode | undefined): boolean {
  if (node === undefined) return false;
  if (node.kind === 'text') return node.text === node.text.trim();
  return !['operator', 'mark', 'separator', 'unit'].includes(node.kind);
}

function formatNumerator(node: MathNode): string {
  const needsParentheses = getChildren(node).some(
    (child) => child.kind === 'fraction' || isAdditiveOperator(child),
  );
  return formatOperand(node, !needsParentheses);
}

function formatDenominator(node: MathNode): string {
  return formatOperand(node, isAtom(node) || node.kind === 'root' || node.kind === 'square');
}

function formatOperand(node: MathNode, isUnambiguous: boolean): string {
  const text = formatMathAsText(node);
  return isUnambiguous ? text : `(${text})`;
}
