import type { Real } from '../../geometry/exact/real';
import { parseInput } from '../../geometry/input/parse-input';
import { formatStoredValue, parseStoredValue } from '../../geometry/input/stored-value';
import type { DecimalSeparator, DisplayOptions } from '../../geometry/model/display-options';
import { UNITS } from '../../geometry/model/drawing';
import type { StoredValue } from '../../geometry/model/shape';
import type { Dimension } from '../../geometry/results/measurement';
import { countOpenParentheses } from './text-editing';

export type InputOptions = Pick<DisplayOptions, 'unit' | 'decimalSeparator'>;

/** The content of one math field. */
export interface FieldValue {
  readonly text: string;
  /**
   * The stored value that `text` displays, until the text is edited. Parsing the text instead would
   * turn an approximate value into an exact one.
   */
  readonly storedValue: StoredValue | null;
}

interface ValidReading {
  readonly status: 'valid';
  readonly value: Real;
  readonly storedValue: StoredValue;
  readonly convertedInput: string | null;
}

export type FieldReading =
  | { readonly status: 'empty' }
  | { readonly status: 'invalid'; readonly message: string }
  | ValidReading;

/** A validation message and the names of the fields at fault. It shows beside the last of them. */
export interface FormError {
  readonly message: string;
  readonly fieldNames: readonly string[];
}

/** "0", "0.0" and "3/0" are prefixes of values such as 0.05 and 3/0.5. */
const TRAILING_ZERO_PATTERN = /(^|[^\d.,])0[.,]?0*$/;
const TRAILING_LETTERS_PATTERN = /[a-z]+$/i;
const INPUT_WORDS = ['sqrt', 'pi', 'rad', 'deg', ...UNITS.filter((unit) => unit !== 'none')];

export function createTypedValue(text: string): FieldValue {
  return { text, storedValue: null };
}

export const EMPTY_FIELD_VALUE = createTypedValue('');

export function loadFieldValue(storedValue: StoredValue, separator: DecimalSeparator): FieldValue {
  return { text: formatStoredValue(storedValue, separator), storedValue };
}

export function readField(
  { text, storedValue }: FieldValue,
  dimension: Dimension,
  { unit, decimalSeparator }: InputOptions,
): FieldReading {
  if (storedValue === null) return parseInput(text, { dimension, unit, decimalSeparator });
  return {
    status: 'valid',
    value: parseStoredValue(storedValue),
    storedValue,
    convertedInput: null,
  };
}

/** True when `text` is the start of a value, so that an error about it would be premature. */
export function isHalfTyped(text: string, dimension: Dimension, options: InputOptions): boolean {
  const isValid = (candidate: string): boolean =>
    readField(createTypedValue(candidate), dimension, options).status === 'valid';
  if (TRAILING_ZERO_PATTERN.test(text)) return true;
  if (text.trim() === '' || isValid(text)) return false;

  const letters = TRAILING_LETTERS_PATTERN.exec(text)?.[0].toLowerCase();
  if (letters !== undefined && INPUT_WORDS.some((word) => isProperPrefix(letters, word))) {
    return true;
  }
  const closingParentheses = ')'.repeat(Math.max(0, countOpenParentheses(text)));
  const endings = /\d$/.test(text) ? ['', '/999999', ' in'] : ['', '1'];
  return endings.some((ending) => isValid(text + ending + closingParentheses));
}

function isProperPrefix(prefix: string, word: string): boolean {
  return word.startsWith(prefix) && word !== prefix;
}
