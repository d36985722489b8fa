import {
  appendUnit,
  createFraction,
  createNumber,
  createRoot,
  createRow,
  createSquare,
  createSymbol,
  joinNodes,
  PI_NODE,
} from './math-builders';
import { formatMathAsText } from './plain-text';

const [one, two, five] = [createNumber('1'), createNumber('2'), createNumber('5')];
const sum = joinNodes([one, five], '+');
const half = createFraction(one, two);

test.each([
  ['a product numerator bare', createFraction(createRow(five, PI_NODE), two), '5π/2'],
  ['a sum numerator in parentheses', createFraction(sum, two), '(1 + 5)/2'],
  ['a product denominator in parentheses', createFraction(five, createRow(two, PI_NODE)), '5/(2π)'],
  ['a fraction denominator in parentheses', createFraction(five, half), '5/(1/2)'],
  ['a fractional coefficient in parentheses', createRow(half, createSymbol('x')), '(1/2)x'],
  ['a compound radicand in parentheses', createRoot(sum), '√(1 + 5)'],
  ['a negative base in parentheses', createSquare(createNumber('−3')), '(−3)²'],
  ['a unit after a bare fraction', appendUnit(half, 'cm²'), '1/2 cm²'],
])('prints %s', (_name, node, expected) => {
  expect(formatMathAsText(node)).toBe(expected);
});
