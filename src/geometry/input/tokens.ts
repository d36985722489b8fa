import type { DecimalSeparator } from '../model/display-options';
import { InputError } from './input-error';
import { normalizeNumberLiteral, shiftDecimalPoint } from './number-literal';
import type { LengthUnit } from './units';

/** A prime is feet or arcminutes, and a double prime inches or arcseconds, by the field. */
export type UnitName = LengthUnit | 'degree' | 'radian' | 'prime' | 'doublePrime';
type SymbolName = '+' | '−' | '×' | '/' | '(' | ')' | '√' | 'π' | '²';

interface TokenBase {
  /** The typed text with its leading spaces. A number has a decimal point and no grouping. */
  readonly source: string;
}

export interface NumberToken extends TokenBase {
  readonly kind: 'number';
  readonly digits: string;
}

export interface UnitToken extends TokenBase {
  readonly kind: 'unit';
  readonly name: UnitName;
  readonly isSquared: boolean;
}

export type Token =
  | NumberToken
  | UnitToken
  | (TokenBase & { readonly kind: SymbolName })
  /** A single-character fraction such as ½. */
  | (TokenBase & { readonly kind: 'fraction'; readonly parts: readonly string[] });

const SYMBOL_SPELLINGS: readonly (readonly [SymbolName, string])[] = [
  ['²', '²|(?:\\^|\\*\\*) ?2(?![\\d.,])'],
  ['+', '\\+'],
  ['−', '[-−–—‐‑]'],
  ['×', '[*×·⋅∙x]'],
  ['/', '[/÷⁄∕]'],
  ['(', '[([]'],
  [')', '[)\\]]'],
  ['√', '√|sqrt|root'],
  ['π', 'π|pi'],
];

const UNIT_SPELLINGS: readonly (readonly [UnitName, string])[] = [
  ['mm', 'mm|millimet(?:re|er)s?'],
  ['cm', 'cm|centimet(?:re|er)s?'],
  ['km', 'km|kilomet(?:re|er)s?'],
  ['m', 'met(?:re|er)s?|m'],
  ['in', 'inch(?:es)?|in'],
  ['ft', 'ft|feet|foot'],
  ['yd', 'yds?|yards?'],
  ['degree', '[°º˚]|deg(?:ree)?s?'],
  ['radian', 'rad(?:ian)?s?'],
  ['doublePrime', `["″”“]|['′’]{2}`],
  ['prime', `['′’‘]`],
];

const SYMBOL_PATTERNS = SYMBOL_SPELLINGS.map(
  ([kind, spelling]) => [kind, new RegExp(`^(?:${spelling})`, 'i')] as const,
);
const UNIT_PATTERNS = UNIT_SPELLINGS.map(([name, spelling]) => {
  const squareSuffix = '(²|\\^2|2(?=\\s*$))?';
  const pattern = `^(sq(?:uare|\\.)? ?)?(?:${spelling})(?![a-z])(?:\\.(?!\\d))?${squareSuffix}`;
  return [name, new RegExp(pattern, 'i')] as const;
});
const SPACE_PATTERN = /^[\s\u200B-\u200F\u202A-\u202E]*/;
/** Spaces group digits in 12 500, but not in the mixed number 1 125/128. */
const NUMBER_PATTERN =
  /^([1-9]\d{0,2}(?:\s\d{3})+(?!\d|\s*\/)[\d.,]*|[\d.,]+)(?:e([-+−]?\d{1,2})(?!\d))?/i;
const FRACTION_PATTERN = /^[¼-¾⅐-⅞]/;

/** @throws InputError at the first text that is not a token. */
export function splitIntoTokens(text: string, separator: DecimalSeparator): Token[] {
  const tokens: Token[] = [];
  for (let rest = text; ;) {
    const spaceCount = SPACE_PATTERN.exec(rest)?.[0].length ?? 0;
    if (spaceCount === rest.length) return tokens;
    rest = rest.slice(spaceCount);
    const { token, length } = readToken(rest, separator);
    tokens.push(spaceCount > 0 ? { ...token, source: ` ${token.source}` } : token);
    rest = rest.slice(length);
  }
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens
    .map((token) => token.source)
    .join('')
    .trim();
}

function readToken(text: string, separator: DecimalSeparator): { token: Token; length: number } {
  const numberMatch = NUMBER_PATTERN.exec(text);
  if (numberMatch !== null) {
    const [source, mantissa = '', exponent] = numberMatch;
    const literal = normalizeNumberLiteral(mantissa.replace(/\s/g, ''), separator);
    const digits =
      exponent === undefined
        ? literal
        : shiftDecimalPoint(literal, Number(exponent.replace('−', '-')));
    const token = {
      kind: 'number',
      digits,
      source: literal + source.slice(mantissa.length),
    } as const;
    return { token, length: source.length };
  }
  const token = readSymbol(text) ?? readUnit(text) ?? readFraction(text);
  if (token !== null) return { token, length: token.source.length };
  if (/^[\^³]/.test(text)) throw new InputError('The only power you can use is ²');
  const [unknownText = ''] = /^[a-z]+/i.exec(text) ?? Array.from(text);
  throw new InputError(`“${unknownText}” isn’t a number or a unit`);
}

function readSymbol(text: string): Token | null {
  for (const [kind, pattern] of SYMBOL_PATTERNS) {
    const match = pattern.exec(text);
    if (match !== null) return { kind, source: match[0] };
  }
  return null;
}

function readUnit(text: string): Token | null {
  for (const [name, pattern] of UNIT_PATTERNS) {
    const match = pattern.exec(text);
    if (match === null) continue;
    const [source, squarePrefix, squareSuffix] = match;
    return { kind: 'unit', name, source, isSquared: (squarePrefix ?? squareSuffix) !== undefined };
  }
  return null;
}

function readFraction(text: string): Token | null {
  const source = FRACTION_PATTERN.exec(text)?.[0];
  if (source === undefined) return null;
  return { kind: 'fraction', source, parts: source.normalize('NFKD').split('⁄') };
}
