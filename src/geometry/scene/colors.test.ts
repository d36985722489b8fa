import * as fc from 'fast-check';

import { SWATCHES, getContrastRatio, resolveColor } from './colors';
import { PALETTES } from './palette';

const colorArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

test.each(SWATCHES)('the $name swatch is unchanged on light paper', ({ color }) => {
  expect(resolveColor(color, 'light')).toBe(color);
});

test.each(SWATCHES)('the $name swatch has a legible twin on dark paper', ({ color }) => {
  expect(getContrastRatio(resolveColor(color, 'dark'), PALETTES.dark.paper)).toBeGreaterThan(7);
});

test('a swatch is recognized in lower case', () => {
  expect(resolveColor('#2450d8', 'dark')).toBe(PALETTES.dark.accent);
});

test('every custom colour is legible on dark paper', () => {
  const property = fc.property(colorArbitrary, (color) => {
    const contrast = getContrastRatio(resolveColor(color, 'dark'), PALETTES.dark.paper);
    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
  fc.assert(property, { seed: 1 });
});

test('white does not disappear on light paper', () => {
  expect(getContrastRatio(resolveColor('#FFFFFF', 'light'), PALETTES.light.paper)).toBeGreaterThan(
    1.2,
  );
});
