import { createTransform } from '../../../test/geometry/figure-fixtures';
import {
  TestEditor,
  createFreePolygon,
  createParametricShape,
} from '../../../test/store/test-editor';
import { deleteVertex, insertVertex, setEdgeLength, setVertexPosition } from './vertex-actions';

const TRIANGLE = createFreePolygon('triangle', '0,0 4,0 0,3');
const SQUARE = createFreePolygon('square', '0,0 2,0 2,2 0,2');

test('typed coordinates are stored exactly', () => {
  const editor = new TestEditor([TRIANGLE]);
  setVertexPosition(editor.store, 2, { x: '2', y: '2√3' });
  expect(editor.results.perimeter).toBe('12');
});

test('typed coordinates are world coordinates on a rotated polygon', () => {
  const editor = new TestEditor([{ ...TRIANGLE, transform: createTransform('1', '1', '90') }]);
  setVertexPosition(editor.store, 1, { x: '1', y: '7' });
  expect(editor.vertexText).toBe('1,1 1,7 -2,1');
});

test('a vertex is inserted at the midpoint of the closing edge', () => {
  const editor = new TestEditor([TRIANGLE]);
  insertVertex(editor.store, 2);
  expect(editor.vertexText).toBe('0,0 4,0 0,3 0,1.5');
});

test('an inserted vertex takes an unused name', () => {
  const editor = new TestEditor([{ ...TRIANGLE, vertexNames: ['D', 'Q', 'R'] }]);
  insertVertex(editor.store, 0);
  expect(editor.figure.shape.vertexNames).toEqual(['D', 'E', 'Q', 'R']);
});

test('a label override stays on its side when a vertex is inserted', () => {
  const editor = new TestEditor([{ ...TRIANGLE, labelOverrides: { sideA: { text: 'x' } } }]);
  insertVertex(editor.store, 0);
  expect(editor.figure.shape.labelOverrides).toEqual({ sideCD: { text: 'x' } });
});

test('deleting a vertex of a square leaves a triangle', () => {
  const editor = new TestEditor([SQUARE]);
  deleteVertex(editor.store, 1);
  expect(editor.vertexText).toBe('0,0 2,2 0,2');
});

test('a triangle keeps its three vertices', () => {
  expect(deleteVertex(new TestEditor([TRIANGLE]).store, 0).status).toBe('refused');
});

test('a typed length moves the end of the edge along it', () => {
  const editor = new TestEditor([TRIANGLE]);
  setEdgeLength(editor.store, 1, '10');
  expect(editor.vertexText).toBe('0,0 4,0 -4,6');
});

test('a typed length keeps the right angles of a square', () => {
  const editor = new TestEditor([SQUARE]);
  setEdgeLength(editor.store, 3, '5');
  expect(editor.vertexText).toBe('0,-3 2,-3 2,2 0,2');
});

test('lengths typed in order turn a sketched L into the dimensioned L', () => {
  const editor = new TestEditor([createFreePolygon('sketch', '0,0 6,0 6,2 3,2 3,5 0,5')]);
  ['60', '24', '36', '24'].forEach((length, index) => setEdgeLength(editor.store, index, length));
  expect(editor.vertexText).toBe('0,0 60,0 60,24 24,24 24,48 0,48');
});

test('a typed length is exact on an edge of irrational length', () => {
  const editor = new TestEditor([createFreePolygon('triangle', '0,0 2,3 -2,3')]);
  setEdgeLength(editor.store, 0, '5');
  expect(editor.results.sideC).toBe('5');
});

test('a typed length is exact on a polygon rotated by 37°', () => {
  const editor = new TestEditor([{ ...TRIANGLE, transform: createTransform('0', '0', '37') }]);
  setEdgeLength(editor.store, 0, '3');
  expect(editor.results.sideA).toBe('3√2');
});

test('an edge of length 0 cannot take a length', () => {
  const editor = new TestEditor([createFreePolygon('polygon', '0,0 0,0 2,0 2,2')]);
  expect(setEdgeLength(editor.store, 0, '1').status).toBe('refused');
});

test('a shape in Parameter mode has no editable vertices', () => {
  const editor = new TestEditor([createParametricShape('square', { side: '2' })]);
  expect(setVertexPosition(editor.store, 0, { x: '1', y: '1' }).status).toBe('refused');
});

test('typed coordinates are exact on a polygon rotated by 37°', () => {
  const editor = new TestEditor([{ ...TRIANGLE, transform: createTransform('0', '0', '37') }]);
  setVertexPosition(editor.store, 1, { x: '5', y: '0' });
  setVertexPosition(editor.store, 2, { x: '0', y: '12' });
  expect(editor.results.sideA).toBe('13');
});
