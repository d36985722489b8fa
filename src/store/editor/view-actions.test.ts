import {
  TestEditor,
  createFreePolygon,
  createParametricShape,
} from '../../../test/store/test-editor';
import { NO_INSETS } from '../../geometry/editing/insets';
import { DEFAULT_VIEW } from '../../geometry/model/drawing';
import { projectBounds } from '../../geometry/scene/rectangle';
import { projectPoint } from '../../geometry/scene/scene-context';
import type { Rectangle } from '../../geometry/scene/scene-node';
import { addShape } from './add-actions';
import { toggleRegionPart } from './combine-actions';
import { setCoordinatePick } from './coordinate-actions';
import { openPanel } from './selection-actions';
import { getDisplayedView, getDisplayedViewport } from './selectors';
import {
  fitView,
  previewView,
  resetView,
  revealShape,
  setCoveredInsets,
  setView,
} from './view-actions';

const CIRCLE = createParametricShape('circle', { radius: '3' });

function setBottomInset(editor: TestEditor, bottom: number): void {
  setCoveredInsets(editor.store, { ...NO_INSETS, bottom });
}

function getScreenBounds({ state, figure }: TestEditor): Rectangle {
  return projectBounds(getDisplayedViewport(state), figure.bounds);
}

describe('a typed point of the Coordinates tool', () => {
  function pickTypedPoint(y: number): TestEditor {
    const editor = new TestEditor([CIRCLE]);
    openPanel(editor.store, 'coordinates');
    setBottomInset(editor, 240);
    setCoordinatePick(editor.store, { kind: 'typed', point: { x: '0', y: String(y) } });
    return editor;
  }

  test.each([
    ['under the panel', -6],
    ['off the canvas', -40],
  ])('is shown above the panel when it lies %s', (_, y) => {
    expect(pickTypedPoint(y).toScreenPoint([0, y]).screenY).toBeLessThan(400);
  });

  test('leaves the stored view as it is', () => {
    expect(pickTypedPoint(-40).state.drawing.view).toEqual(DEFAULT_VIEW);
  });
});

test('selecting a small hole keeps its region in view', () => {
  const hole = createParametricShape('circle', { radius: '0.1' }, '1', '1');
  const editor = new TestEditor([createParametricShape('square', { side: '4' }), hole]);
  openPanel(editor.store, 'combine');
  toggleRegionPart(editor.store, hole.id);
  revealShape(editor.store, hole.id);
  expect(getDisplayedView(editor.state)).toEqual(DEFAULT_VIEW);
});

describe('Fit and Reset view', () => {
  test('Fit fills the width of the canvas, less a margin for labels', () => {
    const editor = new TestEditor([createFreePolygon('triangle', '20,20 24,20 20,23')]);
    fitView(editor.store);
    expect(getScreenBounds(editor)).toMatchObject({ left: 56, right: 334 });
  });

  test('Fit changes the base scale for a field that 10% cannot show', () => {
    const editor = new TestEditor([createParametricShape('square', { side: '1500' })]);
    fitView(editor.store);
    expect(editor.state.drawing.baseScale).toBe(200);
  });

  test('Fit returns an empty drawing to the default base scale', () => {
    const editor = new TestEditor([], { baseScale: 200 });
    fitView(editor.store);
    expect(editor.state.drawing.baseScale).toBe(1);
  });

  test('Reset view is 100% with the origin centred', () => {
    const editor = new TestEditor([], { view: { zoom: 3, panX: 5, panY: 5 } });
    resetView(editor.store);
    expect(getDisplayedView(editor.state)).toEqual(DEFAULT_VIEW);
  });

  test('Fit returns an ordinary figure to the default base scale', () => {
    const editor = new TestEditor([createParametricShape('square', { side: '20' })], {
      baseScale: 50,
    });
    fitView(editor.store);
    expect(editor.state.drawing.baseScale).toBe(1);
  });

  test('the next problem on a cleared canvas does not inherit the scale of the last', () => {
    const editor = new TestEditor([], { baseScale: 5 });
    addShape(editor.store, { type: 'circle', givens: { radius: '3' } });
    expect(editor.state.drawing.baseScale).toBe(1);
  });

  test('a pan in progress is not stored', () => {
    const editor = new TestEditor();
    previewView(editor.store, { zoom: 2, panX: 1, panY: 1 });
    expect(editor.state.drawing.view).toBe(DEFAULT_VIEW);
  });
});

describe('the view shift', () => {
  test('does not happen while the figure is clear of the panel', () => {
    const editor = new TestEditor([CIRCLE]);
    setBottomInset(editor, 150);
    expect(editor.state.shiftedView).toBeNull();
  });

  test('moves a covered figure up without zooming', () => {
    const editor = new TestEditor([CIRCLE]);
    setBottomInset(editor, 340);
    expect(getScreenBounds(editor)).toMatchObject({ top: 80, bottom: 272 });
  });

  test('shrinks a figure that does not fit above the panel', () => {
    const editor = new TestEditor([CIRCLE]);
    setBottomInset(editor, 480);
    expect(getScreenBounds(editor).top).toBeCloseTo(28);
    expect(getScreenBounds(editor).bottom).toBeCloseTo(132);
  });

  test('moves a figure clear of a side panel', () => {
    const editor = new TestEditor([CIRCLE]);
    setCoveredInsets(editor.store, { ...NO_INSETS, right: 150 });
    expect(getScreenBounds(editor).right).toBeCloseTo(196);
  });

  test('leaves a margin for labels at the uncovered edge', () => {
    const editor = new TestEditor([CIRCLE]);
    setCoveredInsets(editor.store, { ...NO_INSETS, right: 160 });
    expect(getScreenBounds(editor).left).toBeCloseTo(44);
  });

  test('keeps the centre of an arc clear of the panel', () => {
    const editor = new TestEditor([createParametricShape('arc', { radius: '5', angle: '50' })]);
    setBottomInset(editor, 340);
    expect(projectPoint(getDisplayedViewport(editor.state), { x: 0, y: 0 }).y).toBeCloseTo(272);
  });

  test('is not stored', () => {
    const editor = new TestEditor([CIRCLE]);
    const { drawing } = editor.state;
    setBottomInset(editor, 480);
    expect(editor.state.drawing).toBe(drawing);
  });

  test('ends when the panel closes', () => {
    const editor = new TestEditor([CIRCLE]);
    setBottomInset(editor, 480);
    setBottomInset(editor, 0);
    expect(getDisplayedView(editor.state)).toBe(DEFAULT_VIEW);
  });

  test('leaves a figure alone that the user has zoomed into', () => {
    const editor = new TestEditor([CIRCLE]);
    setView(editor.store, { zoom: 8, panX: 0, panY: 0 });
    setBottomInset(editor, 300);
    expect(editor.state.shiftedView).toBeNull();
  });

  test('does not interrupt a pan', () => {
    const editor = new TestEditor([CIRCLE]);
    const view = { zoom: 1, panX: 2, panY: 0 };
    previewView(editor.store, view);
    setBottomInset(editor, 340);
    expect(getDisplayedView(editor.state)).toBe(view);
  });

  test('never moves the view under a dragging finger', () => {
    const editor = new TestEditor([CIRCLE]);
    editor.dragWithoutRelease([0, 0], [0, -1]);
    setBottomInset(editor, 340);
    expect(editor.state.shiftedView).toBeNull();
  });
});
