import * as fc from 'fast-check';

import { formatMathAsText } from '../notation/plain-text';
import { parseInput, type InputContext, type ValidInput } from './parse-input';
import { parseStoredValue, toStoredValue } from './stored-value';

const DEFAULT_CONTEXT: InputContext = { dimension: 'length', unit: 'none', decimalSeparator: '.' };

function parseValidInput(text: string, context: Partial<InputContext> = {}): ValidInput {
  const input = parseInput(text, { ...DEFAULT_CONTEXT, ...context });
  if (input.status !== 'valid')
    throw new Error(`"${text}" was not valid: ${JSON.stringify(input)}`);
  return input;
}

test.each([
  [' 2,5 ', '2.5'],
  ['.5', '0.5'],
  ['5.', '5'],
  ['1 3/4', '1.75'],
  ['-1 3/4', '-1.75'],
  ['1 125/128', '1.9765625'],
  ['2½', '2.5'],
  ['2 ¾', '2.75'],
  ['SQRT(8)', '2√2'],
  ['√3/2', '√3/2'],
  ['2Pi', '2π'],
  ['−3²', '-9'],
  ['3^2', '9'],
  ['3 x 4 ÷ 2', '6'],
  ['2(1+√5)', '2 + 2√5'],
  ['1,234.5', '1234.5'],
  ['1.234,5', '1234.5'],
  ['1,000,000', '1000000'],
  ['12\u202F500', '12500'],
  ['0,125', '0.125'],
  ['1.5E-3', '0.0015'],
])('%s is read as %s', (text, expected) => {
  expect(toStoredValue(parseValidInput(text).value)).toBe(expected);
});

test.each<[string, Partial<InputContext>, string]>([
  ['1,000', { decimalSeparator: ',' }, '1'],
  ['2.5', { decimalSeparator: ',' }, '2.5'],
  ['15 mm', { unit: 'cm' }, '1.5'],
  ['π/3', { dimension: 'angle' }, '60'],
  ['360/π', { dimension: 'angle' }, '360/π'],
  ['15MM / 2', { unit: 'cm' }, '0.75'],
  ['2 ft 3 in', { unit: 'in' }, '27'],
  ['-2 ft 3 in', { unit: 'in' }, '-27'],
  [`2'-3 1/2"`, { unit: 'in' }, '27.5'],
  ['2 feet − 3 inches', { unit: 'ft' }, '1.75'],
  ['1 cm', { unit: 'in' }, '50/127'],
  ['2 m²', { dimension: 'area', unit: 'cm' }, '20000'],
  ['1 sq ft', { dimension: 'area', unit: 'in' }, '144'],
  ['50 mm2', { dimension: 'area', unit: 'cm' }, '0.5'],
  ['60°', { dimension: 'angle' }, '60'],
  ['360°/8', { dimension: 'angle' }, '45'],
  ['π/3 rad', { dimension: 'angle' }, '60'],
  ['2 rad', { dimension: 'angle' }, '360/π'],
  [`30°15'`, { dimension: 'angle' }, '30.25'],
])('%s with %j is read as %s', (text, context, expected) => {
  expect(toStoredValue(parseValidInput(text, context).value)).toBe(expected);
});

test.each<[string, Partial<InputContext>, string]>([
  ['1,000', {}, '1,000 could mean 1000 or 1.'],
  ['1.250', { decimalSeparator: ',' }, '1.250 could mean 1250 or 1,25.'],
  ['2..5', {}, '“2..5” isn’t a number'],
  ['1,23.4', {}, 'isn’t a number'],
  ['abc', {}, '“abc” isn’t a number or a unit'],
  ['2 3', {}, '“3” can’t follow “2”'],
  ['2 +', {}, 'Add a number after “+”'],
  ['(2', {}, 'Add a closing bracket'],
  ['1/(3 − 3)', {}, 'Can’t divide by zero'],
  ['√(-1)', {}, 'no square root'],
  ['2^3', {}, 'The only power'],
  [`9${'²'.repeat(20)}`, {}, 'too large'],
  ['1'.repeat(101), {}, 'At most 100 characters'],
  ['15 mm', {}, 'Choose a unit for this drawing'],
  ['2 ft 3', { unit: 'in' }, 'Add a unit after 3'],
  ['1-1/2"', { unit: 'in' }, 'Type 1 1/2 for a mixed number'],
  ['5 cm', { dimension: 'area', unit: 'cm' }, 'isn’t a unit for an area'],
  ['5 cm', { dimension: 'angle', unit: 'cm' }, '° or rad'],
  ['5°', { dimension: 'count' }, 'has no unit'],
])('%s with %j is refused with “%s”', (text, context, message) => {
  expect(parseInput(text, { ...DEFAULT_CONTEXT, ...context })).toMatchObject({
    status: 'invalid',
    message: expect.stringContaining(message) as string,
  });
});

test('spaces alone are empty', () => {
  expect(parseInput('  ', DEFAULT_CONTEXT)).toEqual({ status: 'empty' });
});

test('the stored value is the typed text with a decimal point', () => {
  expect(parseValidInput(' 2,50 + sqrt(2) ').storedValue).toBe('2.50 + sqrt(2)');
});

test('the notation shows how the text was read', () => {
  expect(formatMathAsText(parseValidInput('1/2pi*sqrt(1+2)').notation)).toBe('(1/2)π · √(1 + 2)');
});

test('a value in another unit keeps its text and its conversion', () => {
  const { convertedInput, conversion } = parseValidInput('2,5 ft 3 in', { unit: 'in' });
  expect([convertedInput, conversion && formatMathAsText(conversion)]).toEqual([
    '2.5 ft 3 in',
    '2.5 · 12 + 3',
  ]);
});

test('whatever is accepted is stored as the same value', () => {
  const keys = [
    '1',
    '25',
    '000',
    '.',
    ',',
    ' ',
    '/',
    '-',
    '+',
    '×',
    '√',
    'π',
    '²',
    '(',
    ')',
    '½',
    ' ft',
    ' in',
  ];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...keys), { maxLength: 7 }),
      fc.constantFrom('.', ','),
      (parts, decimalSeparator) => {
        const input = parseInput(parts.join(''), {
          dimension: 'length',
          unit: 'in',
          decimalSeparator,
        });
        expect(
          input.status !== 'valid' || parseStoredValue(input.storedValue).equals(input.value),
        ).toBe(true);
      },
    ),
    { seed: 11, numRuns: 5000 },
  );
});

test('a numerator that may be a group of digits gets a message with both readings', () => {
  expect(parseInput('12 500/3', DEFAULT_CONTEXT)).toEqual({
    status: 'invalid',
    message: 'Type 12500/3 without the space, or 12 + 500/3 to add',
  });
});
