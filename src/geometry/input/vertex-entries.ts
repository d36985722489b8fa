import type { DecimalSeparator } from '../model/display-options';
import { MAX_EXPRESSION_LENGTH } from '../model/limits';
import { InputError } from './input-error';

/** The text of one vertex's two coordinates. */
export interface VertexEntry {
  readonly name: string | null;
  readonly text: string;
}

interface BracketGroup {
  readonly prefix: string;
  readonly content: string;
}

const MAX_WRAPPER_DEPTH = 3;
const MAX_ENTRY_LENGTH = 3 * MAX_EXPRESSION_LENGTH;
const MAX_PREFIX_LENGTH = 200;
const NAME_SOURCE = `[A-Z][\\d₀-₉]{0,3}['′’]{0,2}`;
const TRAILING_NAME_PATTERN = new RegExp(`(?:^|[^A-Za-z])(${NAME_SOURCE})\\s?[=:]?\\s?$`);
const LEADING_NAME_PATTERN = new RegExp(
  `^(${NAME_SOURCE})(?:\\s*[=:,;\\t]\\s*|\\s+)(?=\\S+[\\s,;|]+\\S)`,
);
const LIST_NUMBER_PATTERN = /(^|\n)[ \t]*\d+[.:)][ \t]+(?=[A-Z([])/g;
const VALUE_PATTERN = /[\d√π½¼¾]/;

export function splitIntoEntries(text: string, separator: DecimalSeparator): VertexEntry[] {
  return splitList(text.replace(LIST_NUMBER_PATTERN, '$1').trim(), separator, 0);
}

function splitList(text: string, separator: DecimalSeparator, depth: number): VertexEntry[] {
  const groups = findBracketGroups(text);
  const [firstGroup] = groups;
  if (firstGroup === undefined) return splitRows(text, separator).map(createRowEntry);
  if (groups.length === 1 && depth < MAX_WRAPPER_DEPTH && isWrappedList(firstGroup.content)) {
    return splitList(firstGroup.content.trim(), separator, depth + 1);
  }
  return groups.map(({ prefix, content }) => ({
    name: TRAILING_NAME_PATTERN.exec(prefix)?.[1] ?? null,
    text: checkEntryLength(content.trim()),
  }));
}

/** True for the content of [[0, 0], [4, 0]] or of (0 0, 4 0, 0 3), and false for that of (0, 0). */
function isWrappedList(content: string): boolean {
  const groups = findBracketGroups(content);
  if (groups.length > 0) return groups.every((group) => /[\d)][,;|\s]+[^+−*/]/.test(group.content));
  return content.split(/[,;\n]\s*/).filter((row) => /\d\s+[-−\d]/.test(row)).length > 2;
}

/** The outermost bracket groups, or none when a value stands outside them. */
function findBracketGroups(text: string): BracketGroup[] {
  const groups: BracketGroup[] = [];
  let depth = 0;
  let prefixStart = 0;
  let groupStart = 0;
  for (let index = 0; index < text.length; index++) {
    const character = text.charAt(index);
    if ('([{'.includes(character) && depth++ === 0) groupStart = index;
    if (')]}'.includes(character) && --depth === 0) {
      const prefix = text.slice(prefixStart, groupStart);
      if (hasValue(prefix)) return [];
      groups.push({ prefix, content: text.slice(groupStart + 1, index) });
      prefixStart = index + 1;
    }
    if (depth < 0) throw new InputError('An opening bracket is missing');
  }
  if (depth > 0) throw new InputError('A closing bracket is missing');
  return hasValue(text.slice(prefixStart)) ? [] : groups;
}

function hasValue(text: string): boolean {
  return (
    text.length > MAX_PREFIX_LENGTH || VALUE_PATTERN.test(text.replace(TRAILING_NAME_PATTERN, ''))
  );
}

function splitRows(text: string, separator: DecimalSeparator): string[] {
  const lines = splitAndTrim(text, /[\r\n]+/);
  const [header] = lines;
  if (header !== undefined && !VALUE_PATTERN.test(header)) lines.shift();
  const [line] = lines;
  return line !== undefined && lines.length === 1 ? splitLine(line, separator) : lines;
}

/** Splits "0,0; 4,0", "0 0, 4 0", "0,0 4,0" or "0, 0, 4, 0" into pairs, but not "1 1/2, 2 3/4". */
function splitLine(line: string, separator: DecimalSeparator): string[] {
  const candidates = [
    { rows: splitAndTrim(line, /;/), pairPattern: /[,\s]/ },
    { rows: splitAndTrim(line, /,/), pairPattern: /^(?![-−]?\d+ \d+\/\d+$).*\s/ },
    { rows: splitAndTrim(line, /,?\s+/), pairPattern: /^[^,]+,[^,]+$/ },
  ];
  // With a decimal comma, "1,5 2,5" and "1,5; 2,5" are each one point.
  const minRowCount = separator === ',' ? 3 : 2;
  for (const { rows, pairPattern } of candidates) {
    if (rows.length >= minRowCount && rows.every((row) => pairPattern.test(row))) return rows;
  }
  const values = splitAndTrim(line, separator === ',' ? /,?[\s;]+/ : /[\s,;]+/);
  const isFlatList = values.length >= 6 && values.every((value) => /^[-−]?[\d.,]+$/.test(value));
  if (!isFlatList) return [line];
  return values.flatMap((x, index) => (index % 2 === 0 ? [`${x};${values[index + 1] ?? ''}`] : []));
}

function splitAndTrim(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter((part) => part !== '');
}

function checkEntryLength(text: string): string {
  if (text.length <= MAX_ENTRY_LENGTH) return text;
  throw new InputError(`A coordinate can have at most ${MAX_EXPRESSION_LENGTH} characters`);
}

function createRowEntry(row: string): VertexEntry {
  const nameMatch = LEADING_NAME_PATTERN.exec(checkEntryLength(row));
  const text = row.slice(nameMatch?.[0].length ?? 0).replace(/([,;|\s].+)[,;]$/, '$1');
  return { name: nameMatch?.[1] ?? null, text };
}
