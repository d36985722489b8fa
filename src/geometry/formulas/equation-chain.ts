import { createEmphasis, createOperator, createRow } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { formatMathAsText } from '../notation/plain-text';

/** One member of an equation chain, with its relation to the member before it. */
export interface ChainLink {
  readonly relation: '=' | '≈';
  readonly node: MathNode;
  readonly isEmphasized?: boolean;
}

/** Joins `links` to `head`. Of consecutive links that differ at most in the order of their summands, the last remains. */
export function createChain(head: MathNode, links: readonly ChainLink[]): MathNode {
  const distinctLinks: ChainLink[] = [];
  for (const link of links) {
    const previous = distinctLinks[distinctLinks.length - 1];
    if (previous && getSortedText(previous.node) === getSortedText(link.node)) {
      const isEmphasized = previous.isEmphasized === true || link.isEmphasized === true;
      distinctLinks[distinctLinks.length - 1] = { ...previous, node: link.node, isEmphasized };
    } else {
      distinctLinks.push(link);
    }
  }
  return createRow(
    head,
    ...distinctLinks.flatMap(({ relation, node, isEmphasized }) => [
      createOperator(relation),
      isEmphasized ? createEmphasis(node) : node,
    ]),
  );
}

function getSortedText(node: MathNode): string {
  const text = formatMathAsText(node);
  return text.includes('(') ? text : text.split(' + ').sort().join(' + ');
}
