import { parseStoredPoints } from '../../../test/geometry/figure-fixtures';
import { TestEditor, createFreePolygon } from '../../../test/store/test-editor';
import { DEFAULT_VIEW } from '../../geometry/model/drawing';
import { addShape, duplicateShape } from './add-actions';
import { selectShape } from './selection-actions';
import { setMode } from './shape-actions';
import { setStyle } from './style-actions';
import { setCoveredInsets, setView } from './view-actions';

const TRIANGLE = createFreePolygon('triangle', '0,0 4,0 0,3');

function addCircle(editor: TestEditor, radius: string): void {
  addShape(editor.store, { type: 'circle', givens: { radius } });
}

describe('addShape', () => {
  test('names a point with the first unused letter', () => {
    const editor = new TestEditor([TRIANGLE]);
    addShape(editor.store, { type: 'point', vertices: parseStoredPoints('1,1') });
    expect(editor.figure.vertices.map(({ name }) => name)).toEqual(['D']);
  });

  test('centres a shape on the origin when that is near the centre of the view', () => {
    const editor = new TestEditor([], { view: { zoom: 1, panX: 0, panY: -1 } });
    addCircle(editor, '2');
    expect(editor.figure.shape.transform.position).toEqual({ x: '0', y: '0' });
  });

  test('centres the shape on the snap point nearest the view centre', () => {
    const editor = new TestEditor();
    setView(editor.store, { zoom: 1, panX: 10.2, panY: -3.4 });
    addCircle(editor, '2');
    expect(editor.figure.shape.transform.position).toEqual({ x: '10', y: '-3.5' });
  });

  test('centres the shape in the part of the canvas that no panel covers', () => {
    const editor = new TestEditor();
    setCoveredInsets(editor.store, { top: 0, right: 0, bottom: 192, left: 0 });
    addCircle(editor, '2');
    expect(editor.figure.shape.transform.position).toEqual({ x: '0', y: '3' });
  });

  test('keeps the view for a shape that fits', () => {
    const editor = new TestEditor();
    addShape(editor.store, { type: 'triangle', givens: { sideA: '7', sideB: '8', sideC: '9' } });
    expect(editor.state.drawing.view).toBe(DEFAULT_VIEW);
  });

  test.each([
    ['20', 1],
    ['0.3', 1],
    ['750', 200],
    ['0.01', 0.005],
    ['1000000', 500_000],
  ])('a circle of radius %s fits the canvas at base scale %d', (radius, baseScale) => {
    const editor = new TestEditor();
    addCircle(editor, radius);
    expect(editor.state.drawing.baseScale).toBe(baseScale);
    expect(editor.figureScreenWidth).toBeGreaterThan(150);
    expect(editor.figureScreenWidth).toBeLessThan(390);
  });

  test('leaves typed coordinates where they are and pans to them', () => {
    const editor = new TestEditor();
    addShape(editor.store, {
      type: 'polygon',
      vertices: parseStoredPoints('100,50 104,50 100,52'),
    });
    expect(editor.vertexText).toBe('100,50 104,50 100,52');
    expect(editor.state.drawing.view).toEqual({ zoom: 1, panX: 102, panY: 51 });
  });

  test('a polygon from coordinates starts in Free mode', () => {
    const editor = new TestEditor();
    addShape(editor.store, { type: 'polygon', vertices: TRIANGLE.vertices });
    expect(editor.figure.shape.mode).toBe('free');
  });

  test('takes the mode chosen with no selection', () => {
    const editor = new TestEditor();
    setMode(editor.store, 'free');
    addCircle(editor, '2');
    expect(editor.figure.shape.mode).toBe('free');
  });

  test('takes the last style used', () => {
    const editor = new TestEditor([TRIANGLE]);
    setStyle(editor.store, { strokeColor: '#0F766E' });
    selectShape(editor.store, null);
    addCircle(editor, '2');
    expect(editor.figure.shape.style.strokeColor).toBe('#0F766E');
  });

  test('refuses invalid givens with the reason', () => {
    const givens = { outerRadius: '3', innerRadius: '5' };
    expect(addShape(new TestEditor().store, { type: 'annulus', givens })).toEqual({
      status: 'refused',
      message: 'Outer radius must exceed inner',
    });
  });
});

test('a duplicate is selected, one cell right and down', () => {
  const editor = new TestEditor([TRIANGLE]);
  duplicateShape(editor.store, 'triangle');
  expect(editor.vertexText).toBe('1,-1 5,-1 1,2');
});
