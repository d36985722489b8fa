import * as fc from 'fast-check';

import { Real } from '../exact/real';
import { parseStoredValue } from '../input/stored-value';
import { formatDecimal, formatTerminatingDecimal } from './decimal';

test.each([
  ['1.005', 2, '1.01', true],
  ['-1.005', 2, '−1.01', true],
  ['2.5', 0, '3', true],
  ['1.0049999999999999999999', 2, '1.00', true],
  ['12', 3, '12', false],
  ['1200', 3, '1200', false],
  ['0.1 + 1.4', 3, '1.5', false],
  ['48.1897', 3, '48.190', true],
  ['0.1 + 0.2 − 0.3', 3, '0', false],
  ['0.0001', 3, '0.0001', false],
  ['0.00014', 3, '0.0001', true],
  ['0.000096', 3, '0.0001', true],
  ['-0.4', 0, '−0.4', false],
  ['0.9996', 3, '1.000', true],
  ['1 + 1e-40 − 1', 3, `0.${'0'.repeat(39)}1`, false],
  ['999999.999²', 6, '999999998000.000', true],
  ['999999999999.9999', 6, '1000000000000.00', true],
  ['1e12π', 6, '3141592653589.79', true],
  ['1e18/3', 3, '333333333333333000', true],
])('%s at precision %d is %s', (text, precision, expectedText, isRounded) => {
  const result = formatDecimal(parseStoredValue(text), { precision, decimalSeparator: '.' });
  expect(result).toEqual({ text: expectedText, isRounded });
});

test('the separator follows the region', () => {
  expect(formatDecimal(Real.PI, { precision: 2, decimalSeparator: ',' }).text).toBe('3,14');
});

test('an approximate value keeps its trailing zeros', () => {
  expect(formatDecimal(Real.fromFloat(2), { precision: 2, decimalSeparator: '.' }).text).toBe(
    '2.00',
  );
});

test('the rounding noise of approximate values reads 0', () => {
  const noise = Real.fromFloat(0.1 + 0.2).subtract(Real.fromFloat(0.3));
  expect(formatDecimal(noise, { precision: 3, decimalSeparator: '.' }).text).toBe('0');
});

test('a value far from a tie is rounded without its exact form', () => {
  const value = Real.fromInteger(7).sqrt();
  formatDecimal(value, { precision: 3, decimalSeparator: '.' });
  expect(value.exactCache).toBeUndefined();
});

test('a tie always rounds away from zero', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e9 }),
      fc.integer({ min: 0, max: 6 }),
      (count, precision) => {
        const tie = Real.fromRatio(2 * count + 1, 2 * 10 ** precision);
        const { text } = formatDecimal(tie, { precision, decimalSeparator: '.' });
        expect(Number(text.replace('.', ''))).toBe(count + 1);
      },
    ),
    { seed: 3, numRuns: 500 },
  );
});

describe('formatTerminatingDecimal', () => {
  const exponentArbitrary = fc.bigInt(0n, 120n);

  test('writes all digits of 1/(2ᵃ · 5ᵇ), and no trailing zero', () => {
    fc.assert(
      fc.property(exponentArbitrary, exponentArbitrary, (twoCount, fiveCount) => {
        const denominator = 2n ** twoCount * 5n ** fiveCount;
        const text = formatTerminatingDecimal({ numerator: 1n, denominator }, '.');
        const [integerPart = '', decimals = ''] = text?.split('.') ?? [];
        expect(BigInt(integerPart + decimals) * denominator).toBe(10n ** BigInt(decimals.length));
        expect(decimals).not.toMatch(/0$/);
      }),
    );
  });

  test('returns null when the denominator has another prime factor', () => {
    fc.assert(
      fc.property(exponentArbitrary, fc.constantFrom(3n, 7n, 999_983n), (exponent, prime) => {
        const denominator = 10n ** exponent * prime;
        expect(formatTerminatingDecimal({ numerator: 1n, denominator }, '.')).toBeNull();
      }),
    );
  });
});
