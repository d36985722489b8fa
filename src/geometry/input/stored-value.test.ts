import * as fc from 'fast-check';

import { Real } from '../exact/real';
import { formatExactAsText } from '../format/exact-form';
import {
  convertStoredValue,
  formatStoredValue,
  isStoredValueValid,
  parseStoredValue,
  roundToStoredValue,
  toStoredValue,
} from './stored-value';

test('a stored number stays approximate', () => {
  expect(toStoredValue(parseStoredValue(2.5))).toBe(2.5);
});

test('a value without an exact form is stored as a number', () => {
  expect(toStoredValue(parseStoredValue('1/(2 + π)'))).toBeCloseTo(1 / (2 + Math.PI), 15);
});

test.each(['', 'abc', '1/0', '5 cm', '('.repeat(5000), NaN, Infinity])(
  'invalid value %# is rejected',
  (value) => {
    expect(isStoredValueValid(value)).toBe(false);
  },
);

test.each([
  [1.2345, 2, '1.23'],
  [100, 2, '100'],
  [-0.001, 2, '0'],
  [-0.2, 0, '0'],
  [0.5, 101, '0.5'],
  [1549, -2, '1500'],
])('%d rounded to %d places is stored as %s', (value, decimalCount, expected) => {
  expect(roundToStoredValue(value, decimalCount)).toBe(expected);
});

test.each([
  ['-1.5√2', '−1,5√2'],
  [2.5, '2,5'],
  [100, '100'],
  [1e-7, '0,0000001'],
])('%s shows in a field as %s', (value, expected) => {
  expect(formatStoredValue(value, ',')).toBe(expected);
});

test.each([
  ['5√2', 'length', '127√2/10'],
  ['1', 'area', '6.4516'],
  ['60', 'angle', '60'],
  ['1/(2 + π)', 'length', '(1/(2 + π)) × 2.54'],
] as const)(
  '%s as a %s converts from inches to centimetres as %s',
  (value, dimension, expected) => {
    expect(convertStoredValue(value, dimension, 'in', 'cm')).toBe(expected);
  },
);

test('a sum of decimals is stored as the decimal that it equals', () => {
  const digitsArbitrary = fc.integer({ min: -1e12, max: 1e12 });
  const property = fc.property(digitsArbitrary, digitsArbitrary, fc.nat(8), (a, b, count) => {
    const sum = Real.fromDecimal(a, count).add(Real.fromDecimal(b, count));
    expect(toStoredValue(sum)).toBe(formatExactAsText(Real.fromRatio(a + b, 10 ** count)));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
