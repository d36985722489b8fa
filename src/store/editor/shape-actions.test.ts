import { createSolvedFigure, parseStoredPoints } from '../../../test/geometry/figure-fixtures';
import {
  TestEditor,
  createFreePolygon,
  createParametricShape,
} from '../../../test/store/test-editor';
import { editShape, setMode } from './shape-actions';

const TRIANGLE = createFreePolygon('triangle', '0,0 4,0 0,3');

test('new givens keep its position', () => {
  const editor = new TestEditor([createParametricShape('square', { side: '2' }, '1', '1')]);
  editShape(editor.store, 'square', { givens: { side: '3' } });
  expect(editor.vertexText).toBe('1,1 4,1 4,4 1,4');
});

test('typed vertices are world coordinates after a move', () => {
  const editor = new TestEditor([TRIANGLE]);
  editor.drag([1, 1], [2, 2]);
  editShape(editor.store, 'triangle', { vertices: parseStoredPoints('1,1 5,1 1,5') });
  expect(editor.vertexText).toBe('1,1 5,1 1,5');
});

test('toggling the mode alone keeps the givens', () => {
  const hexagon = createParametricShape('regularPolygon', { sideCount: '6', side: '2' });
  const editor = new TestEditor([hexagon]);
  setMode(editor.store, 'free');
  expect(editor.shapes).toEqual([{ ...hexagon, mode: 'free' }]);
});

test('an example figure cannot be freed', () => {
  const editor = new TestEditor([
    createSolvedFigure('triangle', { sideC: '6', altitudeC: '4' }).shape,
  ]);
  setMode(editor.store, 'free');
  expect(editor.figure.shape.mode).toBe('parameter');
  expect(editor.state.notice).toMatch(/only an example/);
});
