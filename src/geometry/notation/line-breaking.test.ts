import type { MathStyle } from './layout';
import { layoutMathLines } from './line-breaking';
import type { MathBox } from './math-box';
import {
  createCoordinates,
  createEmphasis,
  createFraction,
  createNumber,
  createRoot,
  createSymbol,
  joinNodes,
} from './math-builders';

const style: MathStyle = {
  fontSize: 10,
  measureText: (text, _font, fontSize) => (text.length * fontSize) / 2,
};
const createSum = (termCount: number) =>
  joinNodes(
    Array.from({ length: termCount }, () => createNumber('123')),
    '+',
  );

function getLines(box: MathBox): string[] {
  const lines = new Map<number, string>();
  for (const { y, text } of box.runs) lines.set(y, (lines.get(y) ?? '') + text);
  return [...lines.values()];
}

test('keeps notation that fits on one line', () => {
  expect(getLines(layoutMathLines(createSum(3), style, 200))).toEqual(['123+123+123']);
});

test('breaks before a relation in preference to a sum', () => {
  const chain = joinNodes([createSymbol('P'), createSum(3), createSum(3)], '=');
  expect(getLines(layoutMathLines(chain, style, 120))).toEqual(['P=123+123+123', '=123+123+123']);
});

test('breaks a long sum before an operator', () => {
  expect(getLines(layoutMathLines(createSum(4), style, 70))).toEqual(['123+123+123', '+123']);
});

test.each([
  ['root', createRoot(createSum(30))],
  ['fraction', createFraction(createSum(30), createNumber('2'))],
  ['emphasized sum', createEmphasis(createSum(30))],
])('fits a long %s into maxWidth', (_name, node) => {
  const chain = joinNodes([createSymbol('A'), node], '=');
  expect(layoutMathLines(chain, style, 150).width).toBeLessThanOrEqual(150);
});

test('breaks a coordinate pair after its comma', () => {
  const pair = createCoordinates(createSum(2), createSum(2), '.');
  expect(getLines(layoutMathLines(pair, style, 70))).toEqual(['(123+123,', '123+123)']);
});

test('never separates a number from its radical sign', () => {
  const root = createRoot(createNumber('502010'));
  expect(getLines(layoutMathLines(root, style, 30))).toEqual(['502010']);
});

test('leaves a single oversized token whole', () => {
  const digits = '1'.repeat(40);
  expect(getLines(layoutMathLines(createNumber(digits), style, 50))).toEqual([digits]);
});

test('starts a new line after a clause that takes several', () => {
  const chain = joinNodes([createSymbol('P'), createSum(5), createNumber('1')], '=');
  expect(getLines(layoutMathLines(chain, style, 120))).toEqual(['P=123+123+123+123', '+123', '=1']);
});

test('keeps a root whole when it fits at minScale', () => {
  const root = createRoot(createSum(4));
  const { width } = layoutMathLines(root, style, Infinity);
  expect(layoutMathLines(root, style, 0.95 * width, 0.8).width).toBe(width);
});
