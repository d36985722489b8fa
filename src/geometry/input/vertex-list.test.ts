import * as fc from 'fast-check';

import type { DecimalSeparator } from '../model/display-options';
import { parseVertexList } from './vertex-list';

function parseList(text: string, decimalSeparator: DecimalSeparator = '.') {
  return parseVertexList(text, { unit: 'none', decimalSeparator });
}

const VERTICES = [
  { x: '0', y: '0' },
  { x: '4.5', y: '0' },
  { x: '0', y: '-3' },
];

test.each([
  '(0,0), (4.5,0), (0,-3)',
  '(0, 0) (4.5, 0) and (0, -3).',
  'Triangle ABC has vertices A(0, 0), B(4.5, 0), and C(0, -3).',
  '(0|0) (4,5|0) (0|-3)',
  '(0; 0), (4,5; 0), (0; -3)',
  '(0, 0), (4,5, 0), (0, -3)',
  '1. (0, 0)\n2. (4.5, 0)\n3. (0, -3)',
  '[[0,0],[4.5,0],[0,-3]]',
  '{(0, 0), (4.5, 0), (0, -3)}',
  '[{"x": 0, "y": 0}, {"x": 4.5, "y": 0}, {"x": 0, "y": -3}]',
  'POLYGON((0 0, 4.5 0, 0 -3))',
  '0,0 4.5,0 0,-3',
  '0,0; 4.5,0; 0,-3',
  '0, 0, 4.5, 0, 0, -3',
  '0 0\n4.5 0\n\n0 -3\n',
  'x,y\r\n0,0\r\n"4,5",0\r\n0,-3',
  'A\t0\t0\nB\t4,5\t0\nC\t0\t-3',
])('reads %j', (text) => {
  expect(parseList(text)).toMatchObject({ vertices: VERTICES });
});

test.each(['0 0\n4,5 0\n0 -3', '(0,0) (4,5;0) (0,-3)', '0;0\n4,5;0\n0;-3'])(
  'reads %j where the separator is a comma',
  (text) => {
    expect(parseList(text, ',')).toMatchObject({ vertices: VERTICES });
  },
);

test.each([
  ['(sqrt(2), (1+√5)/2)', 'sqrt(2)', '(1+√5)/2'],
  ['((1 + √5), (2 - √3))', '(1 + √5)', '(2 - √3)'],
  ['(1 1/2,3)', '1 1/2', '3'],
  ['(1,200)', '1', '200'],
  ['1 1/2, 2 3/4', '1 1/2', '2 3/4'],
])('reads %s as one point', (text, x, y) => {
  expect(parseList(text)).toMatchObject({ vertices: [{ x, y }] });
});

test('keeps the names of the vertices', () => {
  expect(parseList('P = (0, 0), Q1(4, 0), R′(0, 3)')).toMatchObject({ names: ['P', 'Q1', 'R′'] });
});

test.each([
  ['', 'Paste a list of points'],
  ['(0,0), (4,0', 'A closing bracket is missing'],
  ['(0,0), (1,5,2)', 'Point 2: Give two coordinates'],
  ['(0, 0), (1, 2, 3)', 'Point 2: Give two coordinates'],
  ['A(0, 0), B(1,000, 2)', 'Point B: 1,000 could mean'],
  ['(0,0), (2000000,0)', 'Point 2: Coordinates must be between'],
  ['0 0 4 0 0 3 5', 'Point 4: A coordinate is missing'],
])('refuses %j with “%s”', (text, message) => {
  expect(parseList(text)).toMatchObject({ message: expect.stringContaining(message) as string });
});

test('refuses a long text that is not a list', () => {
  expect(parseList('1 word '.repeat(30_000))).toMatchObject({
    message: 'A coordinate can have at most 100 characters',
  });
});

test('refuses 1,001 vertices', () => {
  const text = Array.from({ length: 1001 }, (_, index) => `(${index}, 1)`).join(', ');
  expect(parseList(text)).toMatchObject({ message: 'A polygon can have at most 1,000 vertices' });
});

test('a plain pair reads as it does with axis labels, which take the general parser', () => {
  const number = fc.stringMatching(/^-?\d{1,7}([.,]\d{1,4})?$/);
  const delimiter = fc.constantFrom(',', ', ', ';', '; ', ' ', '\t');
  const separator = fc.constantFrom<DecimalSeparator>('.', ',');
  const property = fc.property(number, delimiter, number, separator, (x, text, y, region) => {
    expect(parseList(`(${x}${text}${y})`, region)).toEqual(
      parseList(`(x=${x}${text}${y})`, region),
    );
  });
  fc.assert(property, { seed: 7, numRuns: 1000 });
});
