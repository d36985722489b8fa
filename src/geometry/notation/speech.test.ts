import {
  createFraction,
  createNumber,
  createRoot,
  createRow,
  createSymbol,
  DEGREE_SIGN_NODE,
  joinNodes,
  PI_NODE,
} from './math-builders';
import { formatMathAsSpeech, formatTextAsSpeech } from './speech';

const [two, five] = [createNumber('2'), createNumber('5')];
const sum = joinNodes([two, five], '+');

test('speaks a radical with its squared unit', () => {
  const node = createRow(createNumber('12'), createRoot(five));
  expect(formatMathAsSpeech(node, 'cm²')).toBe('12 root 5 square centimetres');
});

test.each([
  ['a simple fraction', createFraction(createRow(five, PI_NODE), two), '5 pi over 2'],
  [
    'the extent of a compound fraction',
    createFraction(sum, two),
    'fraction 2 plus 5 over 2, end fraction',
  ],
  ['the extent of a compound root', createRoot(sum), 'root of 2 plus 5, end root'],
  ['a negative angle', createRow(createNumber('−5'), DEGREE_SIGN_NODE), 'negative 5 degrees'],
  ['a primed vertex name', createSymbol('A′'), 'A prime'],
])('speaks %s', (_name, node, expected) => {
  expect(formatMathAsSpeech(node)).toBe(expected);
});

test.each([
  ['They give angle A ≈ 48.190°.', 'They give angle A approximately 48.190 degrees.'],
  ['c = 8√5/9 − 2', 'c equals 8 root 5 over 9 minus 2'],
  ['(−3, 2π)', '(negative 3, 2 pi)'],
  ['Couldn’t save', 'Couldn’t save'],
])('speaks the symbols in the sentence "%s"', (text, expected) => {
  expect(formatTextAsSpeech(text)).toBe(expected);
});
