import * as fc from 'fast-check';

import record from '../../../test/fixtures/drawing-v1.json';
import { measureTestText } from '../../../test/geometry/scene-fixtures';
import { createTestDrawing } from '../../../test/store/stored-drawings';
import { resolveFigures } from '../../geometry/figures/resolve-figures';
import { DEFAULT_DISPLAY_OPTIONS } from '../../geometry/model/display-options';
import { DEFAULT_VIEW, type Drawing } from '../../geometry/model/drawing';
import { createShape, DEFAULT_STYLE } from '../../geometry/model/shape';
import { formatWorkedSolution } from '../../geometry/results/result-text';
import { buildScene } from '../../geometry/scene/build-scene';
import { buildThumbnailScene } from '../../geometry/scene/thumbnail';
import { createViewport } from '../../geometry/scene/viewport';
import { parseDrawing } from './drawing-schema';

const CIRCLE = createShape({ id: 'circle', type: 'circle', givens: { radius: '2' } });

function createPolygon(vertexCount: number, id = 'polygon'): unknown {
  const vertices = Array.from({ length: vertexCount }, (_, x) => ({ x, y: x % 2 }));
  return createShape({ id, type: 'polygon', vertices });
}

function createCircles(count: number): unknown[] {
  return Array.from({ length: count }, (_, index) => ({ ...CIRCLE, id: `circle-${index}` }));
}

function createLargestPolygons(count: number): unknown[] {
  return Array.from({ length: count }, (_, index) => createPolygon(1000, `polygon-${index}`));
}

function parseFields(fields: object): ReturnType<typeof parseDrawing> {
  return parseDrawing({ ...createTestDrawing(), ...fields });
}

test.each([
  ['500 shapes', createCircles(500)],
  ['10,000 vertices', createLargestPolygons(10)],
])('a drawing with %s is valid', (_, shapes) => {
  expect(parseFields({ shapes }).status).toBe('valid');
});

test.each([
  ['501 shapes', createCircles(501), 'shapes'],
  ['10,003 vertices', [...createLargestPolygons(10), createPolygon(3)], 'shapes'],
  ['a repeated shape id', [CIRCLE, CIRCLE], 'shapes'],
  ['a polygon of 2 vertices', [createPolygon(2)], 'shapes.0.vertices'],
  ['a polygon of 1,001 vertices', [createPolygon(1001)], 'shapes.0.vertices'],
  ['an unknown shape type', [{ ...CIRCLE, type: 'star' }], 'shapes.0.type'],
  ['a negative radius', [{ ...CIRCLE, givens: { radius: '-2' } }], 'shapes.0.givens'],
  ['a radius of 1e300', [{ ...CIRCLE, givens: { radius: 1e300 } }], 'shapes.0.givens.radius'],
  ['a radius of 1e-300', [{ ...CIRCLE, givens: { radius: 1e-300 } }], 'shapes.0.givens.radius'],
  ['a radius that is a word', [{ ...CIRCLE, givens: { radius: 'two' } }], 'shapes.0.givens.radius'],
  [
    'a regular polygon of a million sides',
    [{ ...CIRCLE, type: 'regularPolygon', givens: { sideCount: '1000000', side: '1' } }],
    'shapes.0.givens',
  ],
  [
    'a circle with parts',
    [{ ...CIRCLE, parts: [{ shapeId: 'circle', operation: 'add' }] }],
    'shapes.0.parts',
  ],
  [
    'a colour name',
    [{ ...CIRCLE, style: { ...DEFAULT_STYLE, strokeColor: 'red' } }],
    'shapes.0.style.strokeColor',
  ],
])('a drawing with %s is corrupt', (_, shapes, path) => {
  expect(parseFields({ shapes })).toEqual({ status: 'corrupt', path });
});

test('an id that is no valid file name is corrupt', () => {
  expect(parseFields({ id: '../other' })).toEqual({ status: 'corrupt', path: 'id' });
});

test('a timestamp with an offset is converted to UTC', () => {
  expect(parseFields({ updatedAt: '2026-03-01T05:30:00+05:30' })).toMatchObject({
    drawing: { updatedAt: '2026-03-01T00:00:00.000Z' },
  });
});

test('a timestamp that is no date is corrupt', () => {
  expect(parseFields({ updatedAt: 'yesterday' })).toEqual({ status: 'corrupt', path: 'updatedAt' });
});

test('a title is read as one line', () => {
  expect(parseFields({ title: ' Page 12\r\n(a)' })).toMatchObject({
    drawing: { title: 'Page 12 (a)' },
  });
});

test('an invalid view is reset, and the drawing kept', () => {
  expect(parseFields({ view: { zoom: 0, panX: null }, baseScale: -1 })).toMatchObject({
    drawing: { view: DEFAULT_VIEW, baseScale: 1 },
  });
});

describe('a record with replaced values', () => {
  const REPLACEMENTS = [
    ...[undefined, null, true, [], {}, 0, 1, 2, -1, 0.5, 21, 360, 1e-300, 1e-9, 1e6, 1e9, 1e15],
    ...['', '0', '-1', 'π', '0.000001', '999999999999999', '√999999937', '1/0', 'constructor'],
    ...['circle', 'region', 'polygon', 'point', 'triangle', 'right', 'isosceles', 'free'],
  ];

  function listPaths(value: unknown): string[][] {
    if (typeof value !== 'object' || value === null) return [];
    return Object.entries(value)
      .filter(([key]) => key !== 'style')
      .flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
  }

  function replaceValue(value: unknown, [key, ...path]: string[], replacement: unknown): unknown {
    if (key === undefined) return replacement;
    const container = value as Record<string, unknown>;
    const child = replaceValue(container[key], path, replacement);
    return Object.assign(Array.isArray(value) ? [] : {}, container, { [key]: child });
  }

  function renderEverything(drawing: Drawing): string {
    const { view, baseScale, background, unit, piValue } = drawing;
    const figures = resolveFigures(drawing.shapes);
    const displayOptions = { ...DEFAULT_DISPLAY_OPTIONS, unit, piValue };
    const context = {
      viewport: createViewport(view, baseScale, { width: 1000, height: 1000 }),
      scheme: 'light',
      measureText: measureTestText,
      displayOptions,
      labelVisibility: 'all',
      overscan: 0,
    } as const;
    return JSON.stringify([
      buildScene(figures, context, { background, baseScale, hasCoordinateGrid: true }).nodes.length,
      buildThumbnailScene(drawing).nodes.length,
      figures.map((figure) => formatWorkedSolution(figure, displayOptions, background)),
    ]);
  }

  test('is either rejected or rendered without an invalid number', () => {
    const paths = fc.constantFrom(...listPaths(record));
    fc.assert(
      fc.property(paths, fc.constantFrom<unknown>(...REPLACEMENTS), (path, replacement) => {
        const result = parseDrawing(replaceValue(record, path, replacement));
        fc.pre(result.status === 'valid');
        expect(renderEverything(result.drawing)).not.toMatch(/NaN|Infinity/);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});
