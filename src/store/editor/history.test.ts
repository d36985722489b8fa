import {
  TestEditor,
  createFreePolygon,
  createParametricShape,
} from '../../../test/store/test-editor';
import { createShape, type StoredPoint } from '../../geometry/model/shape';
import { addShape, duplicateShape } from './add-actions';
import { renameDrawing, setBackground, setUnit } from './drawing-actions';
import { commitEdit, redo, undo } from './history';
import { renameShape } from './label-actions';
import { clearShapes } from './shape-actions';
import { previewStyle, setStyle } from './style-actions';
import { setView } from './view-actions';

const TRIANGLE = createFreePolygon('triangle', '0,0 4,0 0,3');
const CIRCLE = createParametricShape('circle', { radius: '2' });

function createParabola(vertexCount: number): StoredPoint[] {
  return Array.from({ length: vertexCount }, (_, x) => ({ x: `${x}`, y: `${x * x}` }));
}

describe('history', () => {
  test('undo restores cleared shapes', () => {
    const editor = new TestEditor([TRIANGLE, CIRCLE]);
    clearShapes(editor.store);
    undo(editor.store);
    expect(editor.shapes).toEqual([TRIANGLE, CIRCLE]);
  });

  test('redo repeats the undone edit', () => {
    const editor = new TestEditor();
    setBackground(editor.store, 'dot');
    undo(editor.store);
    redo(editor.store);
    expect(editor.state.drawing.background).toBe('dot');
  });

  test('a new edit empties the redo stack', () => {
    const editor = new TestEditor();
    setBackground(editor.store, 'dot');
    undo(editor.store);
    setBackground(editor.store, 'plain');
    expect(editor.state.redoStack).toEqual([]);
  });

  test('keeps the last 100 edits', () => {
    const editor = new TestEditor([TRIANGLE]);
    for (let index = 1; index <= 105; index++) renameShape(editor.store, 'triangle', `${index}`);
    for (let index = 1; index <= 105; index++) undo(editor.store);
    expect(editor.figure.shape.label).toBe('5');
  });

  test('an edit that changes nothing is no undo step', () => {
    const editor = new TestEditor([TRIANGLE]);
    setStyle(editor.store, { strokeWidth: TRIANGLE.style.strokeWidth });
    expect(editor.state.undoStack).toEqual([]);
  });

  test('a slider drag is one undo step', () => {
    const editor = new TestEditor([TRIANGLE]);
    for (const strokeWidth of [3, 4, 5]) previewStyle(editor.store, { strokeWidth });
    setStyle(editor.store, { strokeWidth: 5 });
    expect(editor.state.undoStack).toHaveLength(1);
  });

  test('undo leaves the view and the title alone', () => {
    const editor = new TestEditor();
    const view = { zoom: 2, panX: 3, panY: 4 };
    setBackground(editor.store, 'dot');
    setView(editor.store, view);
    renameDrawing(editor.store, '  Homework  4 ');
    undo(editor.store);
    expect(editor.state.drawing).toMatchObject({ view, title: 'Homework 4' });
  });

  test('undoing an added shape clears the selection', () => {
    const editor = new TestEditor();
    addShape(editor.store, { type: 'circle', givens: { radius: '2' } });
    undo(editor.store);
    expect(editor.state.selectedShapeId).toBeNull();
  });
});

describe('limits', () => {
  test('the 501st shape is refused and nothing is lost', () => {
    const shapes = Array.from({ length: 500 }, (_, index) => ({ ...TRIANGLE, id: `id-${index}` }));
    const editor = new TestEditor(shapes);
    duplicateShape(editor.store, 'id-0');
    expect(editor.state).toMatchObject({
      notice: 'A drawing holds at most 500 shapes',
      undoStack: [],
    });
    expect(editor.shapes).toBe(shapes);
  });

  test('a polygon of 1,001 vertices is refused', () => {
    const outcome = addShape(new TestEditor().store, {
      type: 'polygon',
      vertices: createParabola(1001),
    });
    expect(outcome).toEqual({ status: 'refused', message: 'A polygon has at most 1,000 vertices' });
  });

  test('the 10,001st vertex of a drawing is refused', () => {
    const vertices = createParabola(1000);
    const editor = new TestEditor(
      Array.from({ length: 10 }, (_, index) =>
        createShape({ id: `id-${index}`, type: 'polygon', vertices }),
      ),
    );
    addShape(editor.store, { type: 'point', vertices: [{ x: '0', y: '0' }] });
    expect(editor.state.notice).toBe('A drawing holds at most 10,000 vertices');
  });

  test('a drawing above 1.5 MB is refused', () => {
    const vertexNames = Array.from({ length: 4 }, () => 'n'.repeat(1000));
    const shapes = Array.from({ length: 400 }, (_, index) => ({
      ...TRIANGLE,
      id: `id-${index}`,
      vertexNames,
    }));
    expect(commitEdit(new TestEditor().store, 'Add', { shapes })).toMatchObject({
      message: 'A drawing holds at most 1.5 MB',
    });
  });

  test('a coordinate above 10⁶ is refused', () => {
    const editor = new TestEditor();
    addShape(editor.store, { type: 'point', vertices: [{ x: '1000000.5', y: '0' }] });
    expect(editor.state.notice).toBe('Coordinates must be between −10⁶ and 10⁶');
  });

  test('a unit conversion that passes the length limit is refused whole', () => {
    const editor = new TestEditor([CIRCLE], { unit: 'km' });
    setUnit(editor.store, 'mm', 'convert');
    expect(editor.state.drawing).toMatchObject({ unit: 'km', shapes: [CIRCLE] });
  });

  test('a shape that could not be loaded again is refused', () => {
    const editor = new TestEditor([TRIANGLE]);
    expect(setStyle(editor.store, { strokeColor: 'blue' }).status).toBe('refused');
  });

  test('a title of 61 characters is refused', () => {
    expect(renameDrawing(new TestEditor().store, 'x'.repeat(61)).status).toBe('refused');
  });
});
