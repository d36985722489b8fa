import { DEFAULT_DISPLAY_OPTIONS } from '../../geometry/model/display-options';
import { formatMathAsText } from '../../geometry/notation/plain-text';
import type { Dimension } from '../../geometry/results/measurement';
import { getFieldPreview } from './field-preview';
import { COORDINATE_RULE, FACTOR_RULE, LENGTH_RULE, validateField } from './field-rules';
import { createTypedValue, isHalfTyped, loadFieldValue, readField } from './field-value';

const OPTIONS = { ...DEFAULT_DISPLAY_OPTIONS, unit: 'cm' } as const;

function getPreviewText(text: string, dimension: Dimension): string {
  const preview = getFieldPreview({ text, dimension, impliedValue: null }, OPTIONS);
  if (preview.kind === 'hint') return preview.text;
  if (preview.kind === 'unitSuggestion') return preview.unit;
  return `${formatMathAsText(preview.node)} ${preview.unitText}`.trim();
}

test.each([
  '3/',
  '0',
  '0.',
  '0,0',
  '3/0',
  '√',
  '5√',
  '−',
  '.',
  '(1+',
  '(1+√5',
  '1 3',
  '1 3/',
  'sq',
  '2 c',
  '2 ft 3',
])('"%s" is half typed', (text) => {
  expect(isHalfTyped(text, 'length', OPTIONS)).toBe(true);
});

test.each(['', '3', '10', '2.0', '3//', '1,000', 'abc', '2)', '1.2.3'])(
  '"%s" is not half typed',
  (text) => {
    expect(isHalfTyped(text, 'length', OPTIONS)).toBe(false);
  },
);

test('an unedited approximate value stays approximate', () => {
  const reading = readField(loadFieldValue(Math.SQRT2, '.'), 'length', OPTIONS);
  expect(reading).toMatchObject({ storedValue: Math.SQRT2 });
});

test.each([
  ['a length of 0', LENGTH_RULE, '0', 'invalid'],
  ['a length of 10⁶', LENGTH_RULE, '1000000', 'valid'],
  ['a length above 10⁶', LENGTH_RULE, '1000000.1', 'invalid'],
  ['a negative coordinate', COORDINATE_RULE, '−3', 'valid'],
  ['a coordinate below −10⁶', COORDINATE_RULE, '−1000001', 'invalid'],
  ['a factor of 0', FACTOR_RULE, '0', 'invalid'],
])('validates %s', (_name, rule, text, expectedStatus) => {
  expect(validateField(createTypedValue(text), rule, OPTIONS).status).toBe(expectedStatus);
});

test.each<[string, Dimension, string]>([
  ['2,5', 'length', '2.5 cm'],
  ['7 cm', 'length', '7 cm'],
  ['60', 'angle', '60°'],
  ['5√2', 'length', '5√2 ≈ 7.071 cm'],
  ['15 mm', 'length', '15 mm = 1.5 cm'],
  ['1 ', 'length', 'Add the fraction, as in 1 3/4'],
])('previews "%s" as it was read', (text, dimension, expected) => {
  expect(getPreviewText(text, dimension)).toBe(expected);
});
