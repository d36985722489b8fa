import { parseStoredValue, toStoredValue } from '../input/stored-value';
import { Real } from './real';
import { substitutePi } from './substitute-pi';
import { sinDegrees } from './trigonometry';

test.each([
  ['64π', '3.14', '200.96'],
  ['49π', '22/7', '154'],
  ['√(314/π)', '3.14', '10'],
  ['36/(2 + π)', '22/7', '7'],
] as const)('%s with π as %s is %s', (text, piValue, expected) => {
  expect(toStoredValue(substitutePi(parseStoredValue(text), piValue))).toBe(expected);
});

test('π inside a trigonometric argument is kept', () => {
  const sine = sinDegrees(parseStoredValue('180/π'));
  expect(substitutePi(sine.add(Real.PI), '3.14').toNumber()).toBeCloseTo(Math.sin(1) + 3.14, 12);
});

test.each([
  ['would move by more than 1%', 'π − 3.1'],
  ['has π only in a quotient that cancels', '36π/(4π)'],
])('a value that %s is returned itself', (_description, text) => {
  const value = parseStoredValue(text);
  expect(substitutePi(value, '3.14')).toBe(value);
});
