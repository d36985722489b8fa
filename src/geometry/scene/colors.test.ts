import * as fc from 'fast-check';

import { SWATCHES, getContrastRatio, resolveColor } from './colors';
import { PALETTES } from './palette';

const colorArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

test.each(SWATCHES)('the $name swatch is unchanged on a light background', ({ color }) => {
  expect(resolveColor(color, 'light')).toBe(color);
});

test.each(SWATCHES)('the $name swatch has a legible variant on a dark background', ({ color }) => {
  expect(
    getContrastRatio(resolveColor(color, 'dark'), PALETTES.dark.canvasBackground),
  ).toBeGreaterThan(7);
});

test('a swatch is recognized in lower case', () => {
  expect(resolveColor('#2450d8', 'dark')).toBe(PALETTES.dark.accent);
});

test('every custom colour is legible on a dark background', () => {
  const property = fc.property(colorArbitrary, (color) => {
    const contrast = getContrastRatio(resolveColor(color, 'dark'), PALETTES.dark.canvasBackground);
    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
  fc.assert(property, { seed: 1 });
});

test('white does not disappear on a light background', () => {
  expect(
    getContrastRatio(resolveColor('#FFFFFF', 'light'), PALETTES.light.canvasBackground),
  ).toBeGreaterThan(1.2);
});
