import { resolveFigure } from '../../geometry/figures/resolve-figures';
import { DEFAULT_DISPLAY_OPTIONS } from '../../geometry/model/display-options';
import { createShape, IDENTITY_TRANSFORM } from '../../geometry/model/shape';
import type { VertexShapeType } from '../../geometry/model/vertex-shapes';
import { createTypedValue } from './field-value';
import {
  createCoordinateReader,
  evaluateVertexForm,
  findPastedRows,
  type VertexContext,
} from './vertex-form';
import { loadFigureRows, padRows, type VertexRow } from './vertex-rows';

function createContext(type: VertexShapeType = 'polygon'): VertexContext {
  const options = DEFAULT_DISPLAY_OPTIONS;
  return { type, options, readCoordinate: createCoordinateReader(options) };
}

function createRow(x: string, y: string, name: string | null = null): VertexRow {
  return { x: createTypedValue(x), y: createTypedValue(y), name };
}

const TRIANGLE_ROWS = [createRow('0', '0'), createRow('4', '0'), createRow('0', '3')];

test('an empty row does not prevent submission', () => {
  const rows = [...TRIANGLE_ROWS, createRow('', '')];
  expect(evaluateVertexForm(rows, createContext(), null).blockingMessage).toBeNull();
});

test('a row with one coordinate is named', () => {
  const rows = [...TRIANGLE_ROWS, createRow('1', '')];
  expect(evaluateVertexForm(rows, createContext(), null).blockingMessage).toBe(
    'Enter x and y for D',
  );
});

test('an error names its vertex and axis', () => {
  const rows = [...TRIANGLE_ROWS, createRow('1', '2000000')];
  expect(evaluateVertexForm(rows, createContext(), null).blockingMessage).toMatch(/^y of D: /);
});

test('a half-typed coordinate blocks submission without an error', () => {
  const rows = [...TRIANGLE_ROWS, createRow('1', '3/')];
  expect(evaluateVertexForm(rows, createContext(), 'y3')).toMatchObject({
    errors: [],
    blockingMessage: 'Enter x and y for D',
  });
});

test('a line segment needs two different ends', () => {
  const rows = [createRow('1', '0.5'), createRow('1', '1/2')];
  expect(evaluateVertexForm(rows, createContext('lineSegment'), null).blockingMessage).toBe(
    'The two ends must be different points',
  );
});

test.each(['(0,0), (4,0), (0,3)', '0\t0\n4\t0\n0\t3'])('%j in one field is a list', (text) => {
  expect(findPastedRows(text, createContext())?.map(({ x }) => x.text)).toEqual(['0', '4', '0']);
});

test.each(['1,5', '(1+√5)/2', '1 3/4', '(1+'])('%j in one field is not a list', (text) => {
  expect(findPastedRows(text, createContext('point'))).toBeNull();
});

test('a row that joins named rows gets an unused name', () => {
  const rows = [createRow('0', '0', 'A'), createRow('1', '0', 'C')];
  expect(padRows(rows, 3).map(({ name }) => name)).toEqual(['A', 'C', 'B']);
});

test('a moved shape lists its world coordinates', () => {
  const shape = createShape({
    id: 'point',
    type: 'point',
    vertices: [{ x: '1', y: '2' }],
    transform: { ...IDENTITY_TRANSFORM, position: { x: '0.5', y: '0' } },
  });
  expect(loadFigureRows(resolveFigure(shape), ',')[0]?.x.text).toBe('1,5');
});
