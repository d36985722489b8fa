import { createSolvedFigure } from '../../../../test/geometry/figure-fixtures';
import { buildTestExportScene, measureTestText } from '../../../../test/geometry/scene-fixtures';
import type { Unit } from '../../model/drawing';
import { serializeSceneToSvg } from './svg';

function serializeSquare(unit: Unit, title = 'Square', labelText?: string): string {
  const { shape } = createSolvedFigure(
    'square',
    { side: '100' },
    { labelOverrides: { side: { text: labelText } } },
  );
  const scene = buildTestExportScene(
    { shapes: [shape] },
    { area: 'all', background: 'transparent' },
  );
  return serializeSceneToSvg(scene, {
    title,
    unit,
    measureText: measureTestText,
    encodeFont: (font) => `[${font}]`,
  });
}

/** The width of the first path, in the unit of the document's width. */
function measureFirstPath(svg: string): { readonly length: number; readonly unit: string } {
  const [, width = '', unit = '', viewBoxWidth = ''] =
    /width="([\d.]+)(\w*)".*viewBox="0 0 (\d+)/.exec(svg) ?? [];
  const pathData = / d="([^"]+)"/.exec(svg)?.[1] ?? '';
  const xs = Array.from(pathData.matchAll(/[ML]([\d.]+)/g), (match) => Number(match[1]));
  return {
    length: ((Math.max(...xs) - Math.min(...xs)) * Number(width)) / Number(viewBoxWidth),
    unit,
  };
}

test.each<[Unit, number, string]>([
  ['mm', 100, 'mm'],
  ['cm', 1000, 'mm'],
  ['in', 100, 'in'],
  ['ft', 1200, 'in'],
])('a square of 100 %s measures %d %s', (drawingUnit, expectedLength, expectedUnit) => {
  const { length, unit } = measureFirstPath(serializeSquare(drawingUnit));
  expect(unit).toBe(expectedUnit);
  expect(length).toBeCloseTo(expectedLength, 2);
});

test('a drawing without a unit is sized in pixels', () => {
  expect(measureFirstPath(serializeSquare('none')).unit).toBe('');
});

test('markup in the title stays text', () => {
  expect(serializeSquare('none', '</title><script>"a" & b')).toContain(
    '<title>&lt;/title&gt;&lt;script&gt;&quot;a&quot; &amp; b</title>',
  );
});

test('markup in a label stays text', () => {
  expect(serializeSquare('none', 'Square', '<tspan>&amp;')).toContain(
    '>&lt;tspan&gt;&amp;amp;</text>',
  );
});

test('code points that XML forbids are removed', () => {
  expect(serializeSquare('none', 'a\u0000\u001b\ud800b')).toContain('<title>ab</title>');
});

test('a code point above U+FFFF is kept', () => {
  expect(serializeSquare('none', 'a📐')).toContain('<title>a📐</title>');
});

test('only the fonts in use are embedded', () => {
  expect(
    serializeSquare('none')
      .match(/\[\w+\]/g)
      ?.sort(),
  ).toEqual(['[sansMedium]', '[serifItalic]']);
});
