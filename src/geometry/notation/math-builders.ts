import type { MathNode, OperatorSymbol } from './math-node';
import { isAtom } from './node-queries';

export const PI_NODE: MathNode = { kind: 'symbol', name: 'π' };
export const MINUS_SIGN_NODE: MathNode = { kind: 'mark', symbol: '−' };
export const DEGREE_SIGN_NODE: MathNode = { kind: 'mark', symbol: '°' };

/** `text` is digits with an optional decimal separator and an optional leading "−". */
export function createNumber(text: string): MathNode {
  return text.startsWith('−')
    ? createRow(MINUS_SIGN_NODE, { kind: 'number', text: text.slice(1) })
    : { kind: 'number', text };
}

export function createSymbol(name: string, subscript?: string): MathNode {
  return subscript === undefined ? { kind: 'symbol', name } : { kind: 'symbol', name, subscript };
}

export function createText(text: string): MathNode {
  return { kind: 'text', text };
}

/** Appends a unit symbol to `node`. An empty `unitText` leaves it unchanged. */
export function appendUnit(node: MathNode, unitText: string): MathNode {
  return unitText === '' ? node : createRow(node, { kind: 'unit', text: unitText });
}

export function createOperator(symbol: OperatorSymbol): MathNode {
  return { kind: 'operator', symbol };
}

/** Concatenates `nodes`, flattening nested rows. A single node is returned as it is. */
export function createRow(...nodes: readonly MathNode[]): MathNode {
  const children = nodes.some(isRow) ? flattenRows(nodes) : nodes;
  const firstChild = children[0];
  return firstChild && children.length === 1 ? firstChild : { kind: 'row', children };
}

function isRow(node: MathNode): boolean {
  return node.kind === 'row';
}

function flattenRows(nodes: readonly MathNode[]): MathNode[] {
  const children: MathNode[] = [];
  for (const node of nodes) {
    if (node.kind === 'row') children.push(...node.children);
    else children.push(node);
  }
  return children;
}

export function joinNodes(nodes: readonly MathNode[], symbol: OperatorSymbol): MathNode {
  const operator = createOperator(symbol);
  return createRow(...nodes.flatMap((node, index) => (index === 0 ? [node] : [operator, node])));
}

export function createFraction(numerator: MathNode, denominator: MathNode): MathNode {
  return { kind: 'fraction', numerator, denominator };
}

export function createRoot(radicand: MathNode): MathNode {
  return { kind: 'root', radicand };
}

/** Parenthesizes `base` unless it is a single token or already delimited. */
export function createSquare(base: MathNode): MathNode {
  return { kind: 'square', base: isAtom(base) ? base : createParentheses(base) };
}

export function createParentheses(content: MathNode): MathNode {
  return { kind: 'parentheses', content };
}

export function createAbsolute(content: MathNode): MathNode {
  return { kind: 'absolute', content };
}

export function createEmphasis(content: MathNode): MathNode {
  return { kind: 'emphasis', content };
}

/** A function application such as sin(30°). */
export function createFunctionCall(name: string, argument: MathNode): MathNode {
  return createRow(createText(name), createParentheses(argument));
}

/** Coordinates (x, y). They are separated by a semicolon where the decimal separator is a comma. */
export function createCoordinates(x: MathNode, y: MathNode, decimalSeparator: string): MathNode {
  const symbol = decimalSeparator === ',' ? ';' : ',';
  return createParentheses(createRow(x, { kind: 'separator', symbol }, y));
}
