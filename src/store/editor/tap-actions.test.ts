import {
  TestEditor,
  createFreePolygon,
  createParametricShape,
} from '../../../test/store/test-editor';
import { toPoint } from '../../geometry/figures/real-vector';
import type { Shape } from '../../geometry/model/shape';
import { resolveCoordinatePick } from './coordinate-actions';
import { discardDrawPoints, commitDrawPoints, removeLastDrawPoint } from './draw-actions';
import type { PanelName } from './editor-state';
import { closePanel, openPanel, selectShape } from './selection-actions';
import { deleteShape } from './shape-actions';
import { tapCanvas } from './tap-actions';

const TRIANGLE = createFreePolygon('triangle', '0,0 4,0 0,3');
const SQUARE = createParametricShape('square', { side: '8' }, '-4', '-4');
const CIRCLE = createParametricShape('circle', { radius: '2' });

function createEditor(panel: PanelName, ...shapes: readonly Shape[]): TestEditor {
  const editor = new TestEditor(shapes);
  selectShape(editor.store, null);
  openPanel(editor.store, panel);
  return editor;
}

describe('selection', () => {
  test('a tap inside a shape selects it', () => {
    const editor = createEditor('results', TRIANGLE);
    editor.tap([1, 1]);
    expect(editor.state.selectedShapeId).toBe('triangle');
  });

  test('a tap beside an arc selects it', () => {
    const editor = createEditor(
      'results',
      createParametricShape('arc', { radius: '3', angle: '120' }),
    );
    editor.tap([0, 3.3]);
    expect(editor.state.selectedShapeId).toBe('arc');
  });

  test('a tap on the empty canvas clears the selection', () => {
    const editor = new TestEditor([TRIANGLE]);
    editor.tap([-4, -4]);
    expect(editor.state.selectedShapeId).toBeNull();
  });

  test('repeated taps cycle through overlapping shapes, the smallest first', () => {
    const editor = createEditor('results', CIRCLE, SQUARE);
    const selectedIds = [1, 2, 3].map(() => {
      editor.tap([-1, -1]);
      return editor.state.selectedShapeId;
    });
    expect(selectedIds).toEqual(['circle', 'square', 'circle']);
  });

  test('a tap on a vertex of the selected shape picks the vertex', () => {
    const editor = new TestEditor([TRIANGLE]);
    editor.tap([4.1, 0.1]);
    expect(editor.state.selectedElement).toEqual({ kind: 'vertex', index: 1 });
  });

  test('a tap on an edge of the selected shape picks the edge', () => {
    const editor = new TestEditor([TRIANGLE]);
    editor.tap([0, 2]);
    expect(editor.state.selectedElement).toEqual({ kind: 'edge', index: 2 });
  });

  test('a tap on a label of the selected shape picks the label', () => {
    const editor = new TestEditor([TRIANGLE]);
    tapCanvas(editor.store, editor.getLabelCenter('sideC'), editor.labelBoxes);
    expect(editor.state.selectedElement).toEqual({ kind: 'label', key: 'sideC' });
  });

  test('a second tap on an edge selects the shape under it', () => {
    const editor = new TestEditor([TRIANGLE, { ...TRIANGLE, id: 'copy' }]);
    editor.tap([0, 2], [0, 2]);
    expect(editor.state.selectedShapeId).toBe('copy');
  });
});

describe('Draw', () => {
  test('a tap near the first vertex closes the polygon', () => {
    const editor = createEditor('draw');
    editor.tap([0.1, 0], [3.9, 0.2], [0, 3.1], [0.4, 0.3]);
    expect(editor.vertexText).toBe('0,0 4,0 0,3');
    expect(editor.state.panel).toBe('results');
  });

  test.each([
    [1, 'point'],
    [2, 'lineSegment'],
    [3, 'polygon'],
  ])('finishing after %d taps leaves a %s', (tapCount, expectedType) => {
    const editor = createEditor('draw');
    for (let index = 0; index < tapCount; index++) editor.tap([index, index * index]);
    commitDrawPoints(editor.store);
    expect(editor.figure.shape.type).toBe(expectedType);
  });

  test('a double tap adds one vertex', () => {
    const editor = createEditor('draw');
    editor.tap([1, 1], [1, 1]);
    expect(editor.state.drawPoints).toHaveLength(1);
  });

  test('a drag from the last vertex adds the next one where it ends', () => {
    const editor = createEditor('draw');
    editor.tap([0, 0]);
    editor.drag([0, 0], [3, 2]);
    expect(editor.state.drawPoints[1]).toEqual({ x: '3', y: '2' });
  });

  test('the last vertex can be removed', () => {
    const editor = createEditor('draw');
    editor.tap([0, 0], [2, 0]);
    removeLastDrawPoint(editor.store);
    expect(editor.state.drawPoints).toEqual([{ x: '0', y: '0' }]);
  });

  test('closing the panel keeps what was drawn', () => {
    const editor = createEditor('draw');
    editor.tap([0, 0], [2, 0]);
    closePanel(editor.store);
    expect(editor.vertexText).toBe('0,0 2,0');
  });

  test('cancelling leaves no shape', () => {
    const editor = createEditor('draw');
    editor.tap([0, 0], [2, 0]);
    discardDrawPoints(editor.store);
    expect(editor.state).toMatchObject({ drawing: { shapes: [] }, drawPoints: [] });
  });
});

describe('Coordinates', () => {
  test('two taps pick two vertices', () => {
    const editor = createEditor('coordinates', TRIANGLE);
    editor.tap([0, 0], [0.2, 3.2]);
    expect(
      ([0, 1] as const).map((index) => resolveCoordinatePick(editor.state, index)?.name),
    ).toEqual(['A', 'C']);
  });

  test('a pick follows its vertex during a drag', () => {
    const editor = createEditor('coordinates', TRIANGLE);
    editor.tap([4, 0]);
    editor.dragWithoutRelease([4, 0], [5, 1]);
    const pick = resolveCoordinatePick(editor.state, 0);
    expect(pick && toPoint(pick.position)).toEqual({ x: 5, y: 1 });
  });

  test('a pick is empty once its shape is deleted', () => {
    const editor = createEditor('coordinates', TRIANGLE);
    editor.tap([4, 0]);
    deleteShape(editor.store, 'triangle');
    expect(resolveCoordinatePick(editor.state, 0)).toBeNull();
  });
});
