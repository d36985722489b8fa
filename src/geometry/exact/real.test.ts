import * as fc from 'fast-check';

import { formatExact } from '../../../test/geometry/figure-fixtures';
import { parseStoredValue, toStoredValue } from '../input/stored-value';
import { Real } from './real';
import { cosDegrees, sinDegrees } from './trigonometry';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 1000 };

const leafArbitrary = fc.oneof(
  fc
    .tuple(fc.integer({ min: -30, max: 30 }), fc.integer({ min: 1, max: 12 }))
    .map(([numerator, denominator]) => Real.fromRatio(numerator, denominator)),
  fc.constantFrom(2, 3, 5, 6, 8, 12).map((radicand) => Real.fromInteger(radicand).sqrt()),
  fc
    .constantFrom(15, 18, 22.5, 36, 72)
    .map((degrees) => sinDegrees(Real.fromRatio(2 * degrees, 2))),
  fc.constant(Real.PI),
);

const realArbitrary = fc
  .letrec<{ real: Real }>((tie) => ({
    real: fc.oneof(
      { maxDepth: 3 },
      leafArbitrary,
      fc
        .tuple(tie('real'), fc.constantFrom('add', 'subtract', 'multiply', 'divide'), tie('real'))
        .map(([left, operation, right]) => left[operation](right)),
      tie('real').map((value) => value.abs().sqrt()),
    ),
  }))
  .real.filter((value) => value.isDefined());

describe('simplest forms', () => {
  test.each([
    ['√72', '6√2'],
    ['√(9/8)', '3√2/4'],
    ['1/(1 + √2 + √3)', '1/2 + √2/4 − √6/4'],
    ['−9√3 + 6π', '6π − 9√3'],
    ['50/(2π)', '25/π'],
    ['5/(2π)', '5/(2π)'],
    ['√(50/π)', '√(50/π)'],
    ['√(50/π)²π', '50'],
    ['√(25 − 12√2)', '√(25 − 12√2)'],
    ['√(6 − 2√5)', '√5 − 1'],
    ['√(2 + √3)', '√2/2 + √6/2'],
    ['√(10 + 2√6 + 2√10 + 2√15)', '√2 + √3 + √5'],
    ['√(720 − 288√5)', '12√(5 − 2√5)'],
    ['√(2 + √2)√(2 − √2)', '√2'],
    ['√(2 + √2) + √(2 − √2)', '√(4 + 2√2)'],
    ['√(4 + 4π + π²)', '2 + π'],
    ['√(100 − 60π + 9π²)', '10 − 3π'],
    ['(40 + 10π/3)/(2 + π/6)', '20'],
    ['√999999999989', '√999999999989'],
    ['√(3 × 999983²)', '999983√3'],
    ['√(999999.999999² + 0)', '999999999999/1000000'],
  ])('%s is %s', (text, expected) => {
    expect(formatExact(parseStoredValue(text))).toBe(expected);
  });

  test.each([
    ['a quotient that is no polynomial in π', '1/(2 + π)'],
    ['five terms', '1 + √2 + √3 + √5 + √7'],
    ['a radicand that cannot be factored within the budget', '√(999999.123457² + 999998.654323²)'],
    ['a radicand with a large hidden square', '√(1000003 × 1000003 × 1000033)'],
  ])('%s has no displayed form', (_description, text) => {
    expect(formatExact(parseStoredValue(text))).toBeNull();
  });

  test('the square of a root that is over budget is exact', () => {
    expect(formatExact(parseStoredValue('(2√1000000000000000003)²'))).toBe('4000000000000000012');
  });

  test('a float is never matched to an exact form', () => {
    expect(Real.fromFloat(2).multiply(Real.TWO).getExact()).toBeNull();
  });
});

describe('comparison', () => {
  test.each([
    ['0.1 + 0.2', '0.3', 0],
    ['3.141592653589793', 'π', -1],
    ['1.4142135623730950488016887242096980786', '√2', 1],
    ['√(1000003 × 1000003 × 1000033)', '1000003√1000033', 0],
    ['√(1e30 + 1)', '1e15', 1],
    ['1 + 1e-90', '1', 1],
  ])('%s against %s is %d', (left, right, expected) => {
    expect(parseStoredValue(left).compareTo(parseStoredValue(right))).toBe(expected);
  });

  test('an identity holds for values without an exact form', () => {
    const angle = Real.fromInteger(37);
    expect(sinDegrees(angle).square().add(cosDegrees(angle).square()).equals(Real.ONE)).toBe(true);
  });

  test.each([
    [1 + 1e-10, true],
    [1 + 1e-8, false],
  ])('the approximate value %d equals 1: %s', (value, expected) => {
    expect(Real.fromFloat(value).equals(Real.ONE)).toBe(expected);
  });
});

describe('undefined values', () => {
  test('division by a zero that the float misses is undefined', () => {
    const zero = parseStoredValue('0.1 + 0.2 − 0.3');
    expect(Real.ONE.divide(zero).isDefined()).toBe(false);
  });

  test('the root of a negative value is undefined', () => {
    expect(Real.fromInteger(-4).sqrt().isDefined()).toBe(false);
  });

  test('subtracting an undefined value from itself stays undefined', () => {
    expect(Real.UNDEFINED.subtract(Real.UNDEFINED).isDefined()).toBe(false);
  });
});

describe('accuracy', () => {
  test('a thin segment keeps its digits', () => {
    const degrees = parseStoredValue('0.000001');
    const radians = degrees.multiply(Real.PI).divide(Real.fromInteger(180));
    const expected = Math.pow(radians.float, 3) / 6;
    expect(radians.subtract(sinDegrees(degrees)).toNumber() / expected).toBeCloseTo(1, 12);
  });

  test('a difference of large roots keeps its digits', () => {
    expect(parseStoredValue('√(1e24 + 1) − 1e12').toNumber() / 5e-13).toBeCloseTo(1, 12);
  });

  test('a chain of 20,000 additions does not overflow the stack', () => {
    const terms = Array.from({ length: 20_000 }, () => Real.fromRatio(1, 10));
    expect(formatExact(Real.sum(terms))).toBe('2000');
  });

  test('a long chain without an exact form is evaluated precisely', () => {
    const terms = Array.from({ length: 1000 }, (_, index) => Real.fromInteger(index).sqrt());
    expect(Real.sum(terms).equals(Real.sum([...terms].reverse()))).toBe(true);
  });
});

describe('properties', () => {
  test('the precise value lies within the error bound of the float', () => {
    fc.assert(
      fc.property(realArbitrary, (value) => {
        const precise = value.toNearestNumber();
        const bound = value.error + 2 * Number.EPSILON * Math.abs(precise);
        expect(Math.abs(precise - value.float)).toBeLessThanOrEqual(bound);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the exact form, printed and parsed, agrees with the float', () => {
    fc.assert(
      fc.property(realArbitrary, (value) => {
        const parsedNumber = parseStoredValue(toStoredValue(value)).toNumber();
        expect(Math.abs(parsedNumber - value.float)).toBeLessThanOrEqual(
          value.error + 1e-12 * Math.abs(value.float),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('formatting and then parsing returns the value', () => {
    fc.assert(
      fc.property(realArbitrary, (value) => {
        expect(parseStoredValue(toStoredValue(value)).equals(value)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the root of an expanded square is denested', () => {
    const termArbitrary = fc
      .tuple(
        fc.integer({ min: -9, max: 9 }),
        fc.constantFrom('', '√2', '√3', '√5', '√6', '√7', '√10', 'π', 'π√2', '/π'),
      )
      .map(([factor, suffix]) => `${factor}${suffix}`);
    fc.assert(
      fc.property(fc.array(termArbitrary, { minLength: 1, maxLength: 4 }), (terms) => {
        const value = parseStoredValue(terms.join(' + '));
        const expandedSquare = parseStoredValue(toStoredValue(value.square()));
        fc.pre(!expandedSquare.isApproximate);
        expect(formatExact(expandedSquare.sqrt())).toBe(formatExact(value.abs()));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('the rounding errors of stored approximate values read 0', () => {
  expect(Real.fromFloat(1.00000000000003).subtract(Real.ONE).divide(Real.TWO).toNumber()).toBe(0);
});
