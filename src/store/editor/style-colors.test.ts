import { DEFAULT_STYLE } from '../../geometry/model/shape';
import { createColorChanges, parseHexColor } from './style-colors';

test.each([
  ['#1e90ff', '#1E90FF'],
  [' 1E90FF ', '#1E90FF'],
  ['#f80', '#FF8800'],
  ['#1E90F', null],
  ['blue', null],
])('parses the hex code %j as %j', (text, expectedColor) => {
  expect(parseHexColor(text)).toBe(expectedColor);
});

test('a fill that matches the line follows the line colour', () => {
  expect(createColorChanges(DEFAULT_STYLE, 'strokeColor', '#0F766E')).toEqual({
    strokeColor: '#0F766E',
    fillColor: '#0F766E',
  });
});

test.each(['#BE185D', null])('the fill %j does not follow the line colour', (fillColor) => {
  expect(createColorChanges({ ...DEFAULT_STYLE, fillColor }, 'strokeColor', '#0F766E')).toEqual({
    strokeColor: '#0F766E',
  });
});
