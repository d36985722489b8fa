import { layoutMath } from './layout';
import type { MathStyle } from './layout';
import { mergeBoxes } from './math-box';
import type { MathBox, PositionedBox } from './math-box';
import { createOperator, createParentheses, createText } from './math-builders';
import type { MathNode } from './math-node';
import { getChildren, isAdditiveOperator, isAtom } from './node-queries';
import { parenthesizeCompound } from './parentheses';

const LINE_GAP_EM = 0.4;
/** Continuation lines align with the first relation while it is within this share of the width. */
const MAX_INDENT_RATIO = 0.25;

type NodeList = readonly MathNode[];
/** Tests whether `nodes` fit a line, or with `isShrunk`, a line at the caller's minimum scale. */
type FitTest = (nodes: NodeList, isShrunk?: boolean) => boolean;

/**
 * Typesets `node` in lines of at most `maxWidth`. A line breaks before a relation where it can,
 * then after a comma, then before another operator. A single token that is wider than `maxWidth` overflows, and so does
 * a product, root or fraction that stays whole when the caller shrinks the box by at most `minScale`.
 */
export function layoutMathLines(
  node: MathNode,
  style: MathStyle,
  maxWidth: number,
  minScale = 1,
): MathBox {
  const singleLine = layoutMath(node, style);
  if (singleLine.width <= maxWidth) return singleLine;

  const measureWidth = (children: NodeList): number =>
    layoutMath({ kind: 'row', children }, style).width;
  const clauses = splitBefore(getChildren(node), isRelation);
  const subjectWidth = measureWidth(clauses[0] ?? []) + measureOperatorSpace(style);
  const indent = subjectWidth <= MAX_INDENT_RATIO * maxWidth ? subjectWidth : style.fontSize;
  const canFit: FitTest = (children, isShrunk) =>
    measureWidth(children) <= maxWidth / (isShrunk ? minScale : 1) - indent;

  const lines: MathNode[][] = [];
  let isPreviousClauseSplit = false;
  for (const [clauseIndex, clause] of clauses.entries()) {
    const chunks = splitToFit(clause, canFit);
    // A clause that takes several lines shares them with nothing but the subject.
    const startsLine = isPreviousClauseSplit || (chunks.length > 1 && clauseIndex > 1);
    for (const [chunkIndex, chunk] of chunks.entries()) {
      const line = startsLine && chunkIndex === 0 ? undefined : lines[lines.length - 1];
      const lineWidth = lines.length === 1 ? maxWidth : maxWidth - indent;
      const isBesideSubject = clauseIndex === 1 && chunkIndex === 0 && indent === subjectWidth;
      if (line && (isBesideSubject || measureWidth([...line, ...chunk]) <= lineWidth)) {
        line.push(...chunk);
      } else {
        lines.push([...chunk]);
      }
    }
    isPreviousClauseSplit = chunks.length > 1;
  }
  const boxes = lines.map((children) => layoutMath({ kind: 'row', children }, style));
  return stackLines(boxes, indent, LINE_GAP_EM * style.fontSize);
}

function measureOperatorSpace(style: MathStyle): number {
  const operator = createOperator('=');
  return (
    layoutMath(operator, style).width -
    layoutMath({ kind: 'row', children: [operator] }, style).width
  );
}

function stackLines(boxes: readonly MathBox[], indent: number, gap: number): MathBox {
  const items: PositionedBox[] = [];
  for (const box of boxes) {
    const previous = items[items.length - 1];
    items.push(
      previous
        ? { box, x: indent, y: previous.y + previous.box.descent + gap + box.ascent }
        : { box, x: 0, y: 0 },
    );
  }
  return mergeBoxes(items);
}

/** Splits `nodes` into chunks that fit, at the loosest operators first. */
function splitToFit(nodes: NodeList, canFit: FitTest): NodeList[] {
  if (canFit(nodes)) return [nodes];
  const items = splitBefore(nodes, (_node, previousNode) => previousNode?.kind === 'separator');
  if (items.length > 1) return items.flatMap((item) => splitToFit(item, canFit));
  const terms = splitBefore(nodes, isAdditiveOperator);
  if (terms.length > 1) return terms.flatMap((term) => splitToFit(term, canFit));
  if (canFit(nodes, true)) return [nodes];
  const factors = splitBefore(nodes, isOperator);
  if (factors.length > 1) return factors.flatMap((factor) => splitToFit(factor, canFit));
  const overflowIndex = findOverflowIndex(nodes, canFit);
  const overflowNode = nodes[overflowIndex];
  const inlineNodes = overflowNode && toInlineNodes(overflowNode);
  if (!inlineNodes) return nodes.length > 2 ? splitInHalf(nodes, canFit) : [nodes];
  return splitToFit(
    [...nodes.slice(0, overflowIndex), ...inlineNodes, ...nodes.slice(overflowIndex + 1)],
    canFit,
  );
}

/** The index of the first compound node that does not fit after a leading operator, or −1. */
function findOverflowIndex(nodes: NodeList, canFit: FitTest): number {
  const leadingNodes = nodes.slice(0, 1).filter(isOperator);
  return nodes.findIndex(
    (node) => toInlineNodes(node) !== null && !canFit([...leadingNodes, node]),
  );
}

function splitInHalf(nodes: NodeList, canFit: FitTest): NodeList[] {
  const middleIndex = Math.ceil(nodes.length / 2);
  return [nodes.slice(0, middleIndex), nodes.slice(middleIndex)].flatMap((half) =>
    splitToFit(half, canFit),
  );
}

/** An equivalent of `node` whose operators are at the top level, so that it can break. */
function toInlineNodes(node: MathNode): NodeList | null {
  switch (node.kind) {
    case 'row':
      return node.children;
    case 'parentheses':
      return [createText('('), ...getChildren(node.content), createText(')')];
    case 'absolute':
      return [createText('|'), ...getChildren(node.content), createText('|')];
    case 'root':
      return isAtom(node.radicand) ? null : [createText('√'), createParentheses(node.radicand)];
    case 'square':
      return [node.base, createText('²')];
    case 'fraction':
      return [
        parenthesizeCompound(node.numerator),
        createText(' / '),
        parenthesizeCompound(node.denominator),
      ];
    case 'emphasis':
      return (
        toInlineNodes(node.content)?.map((content) =>
          isOperator(content) ? content : { kind: 'emphasis', content },
        ) ?? null
      );
    default:
      return null;
  }
}

function splitBefore(
  nodes: NodeList,
  isBreak: (node: MathNode, previousNode?: MathNode) => boolean,
): NodeList[] {
  const parts: MathNode[][] = [];
  for (const node of nodes) {
    const part = parts[parts.length - 1];
    if (part && !isBreak(node, part[part.length - 1])) part.push(node);
    else parts.push([node]);
  }
  return parts;
}

function isOperator(node: MathNode): boolean {
  return node.kind === 'operator';
}

function isRelation(node: MathNode): boolean {
  return node.kind === 'operator' && (node.symbol === '=' || node.symbol === '≈');
}
