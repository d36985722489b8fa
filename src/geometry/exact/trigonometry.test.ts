import { parseStoredValue, toStoredValue } from '../input/stored-value';
import { Real } from './real';
import {
  arccosDegrees,
  arcsinDegrees,
  arctan2Degrees,
  arctanDegrees,
  cosDegrees,
  sinDegrees,
  tanDegrees,
} from './trigonometry';

const SPECIAL_ANGLES = Array.from({ length: 240 }, (_, index) => 180 - 1.5 * index).filter(
  (degrees) => degrees % 15 === 0 || degrees % 18 === 0 || degrees % 22.5 === 0,
);

/** Discards the expression of `value`, as saving and reopening does. */
function reloadValue(value: Real): Real {
  return parseStoredValue(toStoredValue(value));
}

test.each([
  ['sin 15°', sinDegrees, '15', '√6/4 - √2/4'],
  ['sin 18°', sinDegrees, '18', '√5/4 - 1/4'],
  ['sin 36°', sinDegrees, '36', '√(10 - 2√5)/4'],
  ['cos 22.5°', cosDegrees, '22.5', '√(2 + √2)/2'],
  ['cos 480°', cosDegrees, '480', '-0.5'],
  ['tan 36°', tanDegrees, '36', '√(5 - 2√5)'],
  ['tan 22.5°', tanDegrees, '22.5', '√2 - 1'],
  ['tan 105°', tanDegrees, '105', '-2 - √3'],
  ['arcsin', arcsinDegrees, '(√5 − 1)/4', '18'],
  ['arccos', arccosDegrees, '−√3/2', '150'],
  ['arctan', arctanDegrees, '√(5 + 2√5)', '72'],
])('%s is exact', (_name, apply, argument, expected) => {
  expect(toStoredValue(apply(parseStoredValue(argument)))).toBe(expected);
});

test('the reciprocal of a nested root has a rational denominator', () => {
  expect(toStoredValue(Real.ONE.divide(sinDegrees(parseStoredValue('22.5'))))).toBe('√(4 + 2√2)');
});

test('every special angle is recovered from its sine and cosine', () => {
  const recoveredAngles = SPECIAL_ANGLES.map((degrees) => {
    const angle = parseStoredValue(String(degrees));
    return toStoredValue(
      arctan2Degrees(reloadValue(sinDegrees(angle)), reloadValue(cosDegrees(angle))),
    );
  });
  expect(recoveredAngles).toEqual(SPECIAL_ANGLES.map(String));
});

test('a value that only rounds to a special sine gives no exact angle', () => {
  expect(arcsinDegrees(parseStoredValue('0.50000000000000000001')).getExact()).toBeNull();
});

test('the cosine of half an angle that was found by arcsin is exact', () => {
  const angle = Real.TWO.multiply(arcsinDegrees(parseStoredValue('3/5')));
  expect(toStoredValue(cosDegrees(angle.divide(Real.TWO)))).toBe('0.8');
});

test('the sine of a third angle is exact when the other two have exact sines', () => {
  const angle = Real.fromInteger(150).subtract(arcsinDegrees(parseStoredValue('4/5')));
  expect(toStoredValue(sinDegrees(angle))).toBe('3/10 + 2√3/5');
});

test('an angle without an exact form is recovered from its sine', () => {
  const angle = Real.fromInteger(37);
  expect(arcsinDegrees(sinDegrees(angle)).equals(angle)).toBe(true);
});

test('a tiny angle from arccos keeps its digits', () => {
  const expected = (Math.sqrt(2e-20) * 180) / Math.PI;
  expect(arccosDegrees(parseStoredValue('1 − 1e-20')).toNumber() / expected).toBeCloseTo(1, 12);
});

test.each([
  ['tan 90°', tanDegrees, '90'],
  ['arcsin just above 1', arcsinDegrees, '1 + 1e-30'],
])('%s is undefined', (_name, apply, argument) => {
  expect(apply(parseStoredValue(argument)).isDefined()).toBe(false);
});

test('two angles without exact forms can have an exact sum', () => {
  const angles = ['3/5', '4/5'].map((sine) => arcsinDegrees(parseStoredValue(sine)));
  expect(toStoredValue(Real.sum(angles))).toBe('90');
});

test('a sum of angles that only nears a special angle is not exact', () => {
  const angles = ['3/5', '0.80000000000000001'].map((sine) =>
    arcsinDegrees(parseStoredValue(sine)),
  );
  expect(Real.sum(angles).getExact()).toBeNull();
});
