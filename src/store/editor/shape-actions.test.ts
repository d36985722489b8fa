import { createSolvedFigure, parseStoredPoints } from '../../../test/geometry/figure-fixtures';
import { TestEditor, createFreePolygon, createGivenShape } from '../../../test/store/test-editor';
import { DEFAULT_VIEW } from '../../geometry/model/drawing';
import { addShape, duplicateShape } from './add-actions';
import { setUnit } from './drawing-actions';
import { undo } from './history';
import { renameShape, renameVertices, setLabelOverride } from './label-actions';
import { toggleOverlay, setOverlayVertex } from './overlay-actions';
import { selectShape } from './selection-actions';
import { getDisplayedViewport } from './selectors';
import { editShape, setMode } from './shape-actions';
import { setStyle } from './style-actions';
import { setCoveredInsets, setView } from './view-actions';

const TRIANGLE = createFreePolygon('triangle', '0,0 4,0 0,3');

function addCircle(editor: TestEditor, radius: string): void {
  addShape(editor.store, { type: 'circle', givens: { radius } });
}

function getScreenWidth({ figure, state }: TestEditor): number {
  return (figure.bounds.maxX - figure.bounds.minX) * getDisplayedViewport(state).pointsPerUnit;
}

describe('addShape', () => {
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
    expect(getScreenWidth(editor)).toBeGreaterThan(150);
    expect(getScreenWidth(editor)).toBeLessThan(390);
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

describe('editing a shape', () => {
  test('new givens keep its position', () => {
    const editor = new TestEditor([createGivenShape('square', { side: '2' }, '1', '1')]);
    editShape(editor.store, 'square', { givens: { side: '3' } });
    expect(editor.vertexText).toBe('1,1 4,1 4,4 1,4');
  });

  test('typed vertices are world coordinates after a move', () => {
    const editor = new TestEditor([TRIANGLE]);
    editor.drag([1, 1], [2, 2]);
    editShape(editor.store, 'triangle', { vertices: parseStoredPoints('1,1 5,1 1,5') });
    expect(editor.vertexText).toBe('1,1 5,1 1,5');
  });

  test('a duplicate is selected, one cell right and down', () => {
    const editor = new TestEditor([TRIANGLE]);
    duplicateShape(editor.store, 'triangle');
    expect(editor.vertexText).toBe('1,-1 5,-1 1,2');
  });

  test('a blank name restores the derived title', () => {
    const editor = new TestEditor([{ ...TRIANGLE, label: 'Roof' }]);
    renameShape(editor.store, 'triangle', '  ');
    expect(editor.figure.shape.label).toBeNull();
  });

  test('vertices take new names', () => {
    const editor = new TestEditor([TRIANGLE]);
    renameVertices(editor.store, 'triangle', ['P', ' Q ', '']);
    expect(editor.figure.vertices.map(({ name }) => name)).toEqual(['P', 'Q', 'C']);
  });

  test('two vertices cannot share a name', () => {
    const editor = new TestEditor([TRIANGLE]);
    expect(renameVertices(editor.store, 'triangle', ['P', 'P', 'Q']).status).toBe('refused');
  });

  test('toggling the mode alone keeps the givens', () => {
    const hexagon = createGivenShape('regularPolygon', { sideCount: '6', side: '2' });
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

  test('an overlay toggles off again', () => {
    const editor = new TestEditor([TRIANGLE]);
    for (const key of ['medians', 'incircle', 'medians'] as const) toggleOverlay(editor.store, key);
    expect(editor.figure.shape.overlays).toEqual(['incircle']);
  });

  test('an overlay limited to one vertex can show all of them again', () => {
    const editor = new TestEditor([{ ...TRIANGLE, overlayVertexIndexes: { medians: 1 } }]);
    setOverlayVertex(editor.store, 'medians', null);
    expect(editor.figure.shape.overlayVertexIndexes).toStrictEqual({});
  });

  test('blank text removes a label override', () => {
    const editor = new TestEditor([{ ...TRIANGLE, labelOverrides: { sideA: { text: 'x' } } }]);
    setLabelOverride(editor.store, 'sideA', { text: ' ' });
    expect(editor.figure.shape.labelOverrides).toStrictEqual({});
  });
});

describe('setUnit', () => {
  const square = createGivenShape('square', { area: '4' }, '1', '0');

  test('converts lengths, areas and positions exactly', () => {
    const editor = new TestEditor([square], { unit: 'in' });
    setUnit(editor.store, 'cm', 'convert');
    expect(editor.vertexText).toBe('2.54,0 7.62,0 7.62,5.08 2.54,5.08');
  });

  test('converts free vertices', () => {
    const editor = new TestEditor([TRIANGLE], { unit: 'cm' });
    setUnit(editor.store, 'mm', 'convert');
    expect(editor.vertexText).toBe('0,0 40,0 0,30');
  });

  test('keeps the numbers but not the text typed in another unit', () => {
    const circle = {
      ...createGivenShape('circle', { radius: '1.5' }),
      convertedInputs: { radius: '15 mm' },
    };
    const editor = new TestEditor([circle], { unit: 'cm' });
    setUnit(editor.store, 'm', 'keep');
    expect(editor.shapes).toEqual([{ ...circle, convertedInputs: {} }]);
  });

  test('undoing a conversion brings the shapes back into view', () => {
    const editor = new TestEditor([square], { unit: 'm' });
    setUnit(editor.store, 'mm', 'convert');
    undo(editor.store);
    expect(getScreenWidth(editor)).toBeGreaterThan(32);
  });
});
