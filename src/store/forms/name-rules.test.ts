import { parseVertexNames } from './name-rules';

test.each([
  ['PQR', ['P', 'Q', 'R']],
  [' P Q  R ', ['P', 'Q', 'R']],
  ['P, Q; R', ['P', 'Q', 'R']],
  ["P'Q’R′", ['P′', 'Q′', 'R′']],
  ['P1P2P10', ['P1', 'P2', 'P10']],
  ['Top Left Right', ['Top', 'Left', 'Right']],
])('parses %j as three names', (text, expectedNames) => {
  expect(parseVertexNames(text, 3)).toEqual(expectedNames);
});

test('keeps a word whole when it names the only vertex', () => {
  expect(parseVertexNames('Home', 1)).toEqual(['Home']);
});
