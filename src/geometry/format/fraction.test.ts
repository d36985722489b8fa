import { sinDegrees } from '../exact/trigonometry';
import { parseStoredValue } from '../input/stored-value';
import { DEFAULT_DISPLAY_OPTIONS } from '../model/display-options';
import { formatMathAsText } from '../notation/plain-text';
import {
  createRadiansNode,
  createSixteenthsNode,
  formatFraction,
  type FormattedValue,
} from './fraction';

function formatAsText({ node, isRounded }: FormattedValue): string {
  return (isRounded ? '≈ ' : '') + formatMathAsText(node);
}

test.each([
  ['2.5²π', '25π/4'],
  ['3.141593', '3141593/1000000'],
  [Math.PI, '≈ 355/113'],
  [-0.3333333, '≈ −1/3'],
  [7.0000001, '≈ 7'],
  [0.00012, '≈ 0.0001'],
  [0.0007, '≈ 1/1000'],
  [2.9999, '≈ 3'],
  [0.5, '≈ 1/2'],
])('%s as a fraction is %s', (value, expected) => {
  expect(formatAsText(formatFraction(parseStoredValue(value), DEFAULT_DISPLAY_OPTIONS))).toBe(
    expected,
  );
});

test.each([
  ['62500000000', '≈ 37387758313321/994'],
  ['-62500000000', '≈ −37387758313321/994'],
  ['1000000000000000', '≈ 601815023152048'],
])('%s sin 37°, whose float has too few decimal places, is %s', (factor, expected) => {
  const value = parseStoredValue(factor).multiply(sinDegrees(parseStoredValue('37')));
  expect(formatAsText(formatFraction(value, DEFAULT_DISPLAY_OPTIONS))).toBe(expected);
});

test.each([
  ['12√5', '≈ 26 13/16'],
  ['2.5', '2 1/2'],
  ['0.375', '3/8'],
  ['2.99', '≈ 3'],
  ['1/32', '≈ 1/16'],
  ['-1.25', '−1 1/4'],
])('%s to the nearest sixteenth is %s', (value, expected) => {
  expect(formatAsText(createSixteenthsNode(parseStoredValue(value)))).toBe(expected);
});

test.each([
  ['60', 'π/3'],
  ['180/π', '1'],
  [60, '≈ 1.047'],
])('%s degrees in radians is %s', (value, expected) => {
  expect(formatAsText(createRadiansNode(parseStoredValue(value), DEFAULT_DISPLAY_OPTIONS))).toBe(
    expected,
  );
});
