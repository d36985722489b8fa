import { Real } from '../exact/real';
import { MAX_EXPRESSION_LENGTH, MAX_LENGTH, MAX_POLYGON_VERTEX_COUNT } from '../model/limits';
import type { StoredPoint } from '../model/shape';
import { InputError, catchInputError, type InvalidInput } from './input-error';
import { parseInput, type InputContext } from './parse-input';
import { splitIntoEntries, type VertexEntry } from './vertex-entries';

export interface ValidVertexList {
  readonly status: 'valid';
  readonly vertices: StoredPoint[];
  /** Null unless every vertex has a name, as in "A(0, 0), B(4, 0)". */
  readonly names: string[] | null;
}

type ListContext = Omit<InputContext, 'dimension'>;

/** Two coordinates for each vertex, and half as much as one for its name and punctuation. */
const MAX_TEXT_LENGTH = 2.5 * MAX_EXPRESSION_LENGTH * MAX_POLYGON_VERTEX_COUNT;
const MAX_COORDINATE = Real.fromInteger(MAX_LENGTH);
const TOO_MANY_VERTICES_MESSAGE = 'A polygon can have at most 1,000 vertices';
const AXIS_LABEL_PATTERN = /"?\b[xy]"?\s*[:=]\s*/gi;
/** A spreadsheet quotes a number that has a decimal comma. */
const CSV_ROW_PATTERN = /^("[^"]+"|[-−\d.]+)[,;\t] ?("[^"]+"|[-−\d.]+)$/;
/** Separators that cannot be part of a value, in order of precedence. */
const DEFINITE_SEPARATORS = [/\s*[\t;|]\s*/, /,\s+/];
/** A comma can also be a decimal separator, and a space part of a mixed number or a sum. */
const POSSIBLE_SEPARATORS = { '.': [/,/, /\s+/], ',': [/\s+/, /,/] };

/** Two decimals below 10⁶ in the region's own notation, which have only one reading. */
const PLAIN_PAIR_PATTERNS = {
  '.': /^(-?\d{1,6}(?:\.\d{1,20})?)(?:[,;] ?|[\t ])(-?\d{1,6}(?:\.\d{1,20})?)$/,
  ',': /^(-?\d{1,6}(?:,\d{1,20})?)(?:; ?|, |[\t ])(-?\d{1,6}(?:,\d{1,20})?)$/,
};

/** Reads coordinate pairs in brackets, in lines, or in one line as SVG and WKT write them. */
export function parseVertexList(
  text: string,
  context: ListContext,
): ValidVertexList | InvalidInput {
  return catchInputError((): ValidVertexList => {
    if (text.length > MAX_TEXT_LENGTH) throw new InputError(TOO_MANY_VERTICES_MESSAGE);
    const entries = splitIntoEntries(text, context.decimalSeparator);
    if (entries.length === 0)
      throw new InputError('Paste a list of points such as (0, 0), (4, 0), (0, 3)');
    const [firstEntry] = entries;
    const isClosed = entries[entries.length - 1]?.text === firstEntry?.text;
    if (entries.length > MAX_POLYGON_VERTEX_COUNT + (isClosed ? 1 : 0)) {
      throw new InputError(TOO_MANY_VERTICES_MESSAGE);
    }
    const keptEntries = entries.slice(0, MAX_POLYGON_VERTEX_COUNT);
    const names = keptEntries.flatMap((entry) => entry.name ?? []);
    return {
      status: 'valid',
      vertices: keptEntries.map((entry, index) => parseVertex(entry, index, context)),
      names: names.length === keptEntries.length ? names : null,
    };
  });
}

function parseVertex(entry: VertexEntry, index: number, context: ListContext): StoredPoint {
  const plainVertex = parsePlainPair(entry.text, context);
  if (plainVertex !== null) return plainVertex;
  const text = removeQuotes(entry.text.replace(AXIS_LABEL_PATTERN, ''));
  const definiteSeparator = DEFINITE_SEPARATORS.find((separator) => separator.test(text));
  const separators = definiteSeparator
    ? [definiteSeparator]
    : POSSIBLE_SEPARATORS[context.decimalSeparator];
  let message: string | null = null;
  for (const separator of separators) {
    const [x, y, ...extraValues] = text.split(separator);
    if (x === undefined || y === undefined || extraValues.length > 0) continue;
    const result = catchInputError(() => ({
      x: parseCoordinate(x, context),
      y: parseCoordinate(y, context),
    }));
    if ('x' in result) return result;
    message ??= result.message;
  }
  const fallback = 'Give two coordinates, such as (1.5, 2) or (1,5; 2)';
  throw new InputError(`Point ${entry.name ?? index + 1}: ${message ?? fallback}`);
}

/** A long list is nearly always of such pairs, which need no tokens or notation. */
function parsePlainPair(text: string, { decimalSeparator }: ListContext): StoredPoint | null {
  const match = PLAIN_PAIR_PATTERNS[decimalSeparator].exec(text);
  const x = match?.[1];
  const y = match?.[2];
  if (x === undefined || y === undefined) return null;
  return decimalSeparator === '.' ? { x, y } : { x: x.replace(',', '.'), y: y.replace(',', '.') };
}

function removeQuotes(text: string): string {
  const [, x, y] = CSV_ROW_PATTERN.exec(text) ?? [];
  return x === undefined || y === undefined ? text : `${x};${y}`.replace(/"/g, '');
}

function parseCoordinate(text: string, context: ListContext): string {
  const input = parseInput(text, { ...context, dimension: 'length' });
  if (input.status === 'empty') throw new InputError('A coordinate is missing');
  if (input.status === 'invalid') throw new InputError(input.message);
  if (input.value.abs().compareTo(MAX_COORDINATE) > 0) {
    throw new InputError('Coordinates must be between −1,000,000 and 1,000,000');
  }
  return input.storedValue;
}
