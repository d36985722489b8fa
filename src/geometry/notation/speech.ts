import type { MathNode, OperatorSymbol } from './math-node';
import { hasOperator, isAtom } from './node-queries';

const OPERATOR_WORDS: Record<OperatorSymbol, string> = {
  '+': 'plus',
  '−': 'minus',
  '·': 'times',
  '=': 'equals',
  '≈': 'approximately',
};

const SYMBOL_WORDS = new Map([
  ['π', 'pi'],
  ['θ', 'theta'],
  ['Δ', 'delta'],
  ['′', 'prime'],
  ['″', 'double prime'],
]);

const INLINE_SYMBOL_WORDS = new Map([
  ...SYMBOL_WORDS,
  ...Object.entries(OPERATOR_WORDS),
  ['√', 'root'],
  ['²', 'squared'],
  ['°', 'degrees'],
]);

const TEXT_WORDS = new Map([
  ['sin', 'sine'],
  ['cos', 'cosine'],
  ['tan', 'tangent'],
  ['arcsin', 'inverse sine'],
  ['arccos', 'inverse cosine'],
  ['arctan', 'inverse tangent'],
  ['rad', 'radians'],
  ['mm', 'millimetres'],
  ['cm', 'centimetres'],
  ['m', 'metres'],
  ['km', 'kilometres'],
  ['in', 'inches'],
  ['ft', 'feet'],
  ['yd', 'yards'],
]);

/** Words for a screen reader. `unitText` is a unit symbol such as "cm²", or an empty string. */
export function formatMathAsSpeech(node: MathNode, unitText = ''): string {
  return `${speakNode(node)} ${speakText(unitText)}`.replace(/ +/g, ' ').replace(/ ,/g, ',').trim();
}

/** Words for the symbols in a sentence such as "c ≈ 5√2". */
export function formatTextAsSpeech(text: string): string {
  return text
    .replace(/−(?=\S)/g, 'negative ')
    .replace(/(\S)\/(?=\S)/g, '$1 over ')
    .replace(/[√²°πθΔ′″−·=≈]/g, (symbol) => ` ${INLINE_SYMBOL_WORDS.get(symbol) ?? symbol} `)
    .replace(/ +/g, ' ')
    .replace(/ (?=[,.)]|$)/g, '')
    .trim();
}

function speakNode(node: MathNode): string {
  switch (node.kind) {
    case 'number':
      return node.text;
    case 'text':
    case 'unit':
      return speakText(node.text);
    case 'symbol':
      return `${speakSymbol(node.name)} ${speakSymbol(node.subscript ?? '')}`;
    case 'operator':
      return OPERATOR_WORDS[node.symbol];
    case 'mark':
      return node.symbol === '°' ? 'degrees' : 'negative';
    case 'separator':
      return ',';
    case 'row':
      return node.children.map(speakNode).join(' ');
    case 'fraction':
      return speakFraction(node.numerator, node.denominator);
    case 'root':
      return isAtom(node.radicand)
        ? `root ${speakNode(node.radicand)}`
        : `root of ${speakNode(node.radicand)}, end root`;
    case 'square':
      return `${speakNode(node.base)} squared`;
    case 'parentheses':
      return `open bracket ${speakNode(node.content)} close bracket`;
    case 'absolute':
      return `absolute value of ${speakNode(node.content)}, end absolute value`;
    case 'emphasis':
      return speakNode(node.content);
  }
}

function speakFraction(numerator: MathNode, denominator: MathNode): string {
  const quotient = `${speakNode(numerator)} over ${speakNode(denominator)}`;
  const isCompound = hasOperator(numerator) || !isAtom(denominator);
  return isCompound ? `fraction ${quotient}, end fraction` : quotient;
}

function speakSymbol(name: string): string {
  return Array.from(name, (character) => SYMBOL_WORDS.get(character) ?? character).join(' ');
}

function speakText(text: string): string {
  const word = text.trim();
  if (word.endsWith('²')) return `square ${speakText(word.slice(0, -1))}`;
  return TEXT_WORDS.get(word) ?? word;
}
