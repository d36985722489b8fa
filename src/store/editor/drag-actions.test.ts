import { createSolvedFigure } from '../../../test/geometry/figure-fixtures';
import {
  TestEditor,
  createFreePolygon,
  createParametricShape,
} from '../../../test/store/test-editor';
import { getAnchor } from '../../geometry/editing/typed-transform';
import { toPoint } from '../../geometry/figures/real-vector';
import { addPoints, rotateVector, subtractPoints } from '../../geometry/figures/vector';
import type { Shape } from '../../geometry/model/shape';
import { beginDrag, cancelDrag, endDrag, updateDrag } from './drag-actions';
import { undo } from './history';
import { getSelectionRotationHandle } from './pointer-targets';
import { selectShape } from './selection-actions';

const TRIANGLE = createFreePolygon('triangle', '0,0 4,0 0,3');
const HEXAGON: Shape = {
  ...createParametricShape('regularPolygon', { sideCount: '6', side: '2' }),
  mode: 'free',
};

function dragRotationHandle(editor: TestEditor, degrees: number): void {
  const anchor = toPoint(getAnchor(editor.figure));
  const start = getSelectionRotationHandle(editor.state) ?? anchor;
  const end = addPoints(anchor, rotateVector(subtractPoints(start, anchor), degrees));
  editor.drag([start.x, start.y], [end.x, end.y]);
}

describe('a vertex drag', () => {
  test('updates the results before the release', () => {
    const editor = new TestEditor([TRIANGLE]);
    editor.dragWithoutRelease([4, 0], [6, 0]);
    expect(editor.results.area).toBe('9');
  });

  test('leaves the drawing alone until the release', () => {
    const editor = new TestEditor([TRIANGLE]);
    const { drawing } = editor.state;
    editor.dragWithoutRelease([4, 0], [6, 0]);
    expect(editor.state.drawing).toBe(drawing);
  });

  test('is one undo step', () => {
    const editor = new TestEditor([TRIANGLE]);
    editor.dragWithoutRelease([4, 0], [5, 0]);
    editor.moveTo([6, 1]);
    endDrag(editor.store);
    undo(editor.store);
    expect(editor.shapes).toEqual([TRIANGLE]);
  });

  test('keeps the offset at which the handle was grabbed', () => {
    const editor = new TestEditor([TRIANGLE]);
    editor.drag([4.5, 0.4], [5.5, 0.4]);
    expect(editor.vertexText).toBe('0,0 5,0 0,3');
  });

  test('that returns to an off-grid start changes nothing', () => {
    const editor = new TestEditor([HEXAGON]);
    editor.dragWithoutRelease([1, 1.73], [3, 3]);
    editor.moveTo([1.02, 1.75]);
    endDrag(editor.store);
    expect(editor.shapes).toEqual([HEXAGON]);
  });

  test('frees a regular polygon and keeps its other vertices exact', () => {
    const editor = new TestEditor([HEXAGON]);
    editor.drag([2, 0], [3, 0]);
    expect(editor.figure.shape.type).toBe('polygon');
    expect(editor.results.area).toBe('7√3');
  });

  test('moves the whole shape in Parameter mode', () => {
    const editor = new TestEditor([createParametricShape('square', { side: '2' })]);
    editor.drag([2, 2], [3, 2]);
    expect(editor.vertexText).toBe('1,0 3,0 3,2 1,2');
  });

  test('never turns the assumed values of an example into results', () => {
    const { shape } = createSolvedFigure(
      'triangle',
      { sideC: '4', altitudeC: '3' },
      { mode: 'free' },
    );
    const editor = new TestEditor([shape]);
    editor.drag([0, 0], [-1, -1]);
    expect(editor.results.perimeter).toBe('needs more information');
  });

  test('is rolled back by a second finger', () => {
    const editor = new TestEditor([TRIANGLE]);
    editor.dragWithoutRelease([4, 0], [6, 0]);
    cancelDrag(editor.store);
    editor.moveTo([7, 0]);
    endDrag(editor.store);
    expect(editor.vertexText).toBe('0,0 4,0 0,3');
  });
});

describe('snapping', () => {
  test.each(['cartesian', 'grid', 'dot'] as const)(
    'is half a cell on a %s background',
    (background) => {
      const editor = new TestEditor([TRIANGLE], { background });
      editor.drag([4, 0], [5.4, -0.6]);
      expect(editor.vertexText).toBe('0,0 5.5,-0.5 0,3');
    },
  );

  test('follows the base scale exactly', () => {
    const editor = new TestEditor([createFreePolygon('pin', '0,0 0.02,0 0,0.02')], {
      baseScale: 0.005,
    });
    editor.drag([0.02, 0], [0.0223, 0]);
    expect(editor.vertexText).toBe('0,0 0.0225,0 0,0.02');
  });

  test('is the exact lattice on an isometric background', () => {
    const editor = new TestEditor([TRIANGLE], { background: 'isometric' });
    editor.drag([4, 0], [2.7, 1.4]);
    expect(editor.vertexText).toBe('0,0 3√3/2,1.5 0,3');
  });

  test('takes the exact vertex of another shape', () => {
    const editor = new TestEditor([createFreePolygon('triangle', '-4,-4 4,-4 0,-3'), HEXAGON]);
    editor.drag([0, -3], [1.1, 1.6]);
    expect(editor.vertexText).toBe('-4,-4 4,-4 1,√3');
  });

  test('takes the midpoint of another shape’s side', () => {
    const editor = new TestEditor([TRIANGLE, createFreePolygon('other', '1,5 1.5,5.5 1,8')], {
      background: 'plain',
    });
    editor.drag([0, 3], [0.9, 6.4]);
    expect(editor.vertexText).toBe('0,0 4,0 1,6.5');
  });

  test('takes the centre of an arc, which lies outside its bounds', () => {
    const arc = createParametricShape('arc', { radius: '5', angle: '20' }, '-10/3', '5');
    const editor = new TestEditor([TRIANGLE, arc]);
    editor.drag([0, 3], [-3.2, 5.1]);
    expect(editor.vertexText).toBe('0,0 4,0 -10/3,5');
  });

  test('switched off, rounds to a decimal step near one screen point', () => {
    const editor = new TestEditor([TRIANGLE]);
    editor.isSnapEnabled = false;
    editor.drag([4, 0], [5.4321, 0.1234]);
    expect(editor.vertexText).toBe('0,0 5.43,0.12 0,3');
  });

  test('triggers one haptic for each new snap point', () => {
    const editor = new TestEditor([TRIANGLE]);
    editor.dragWithoutRelease([4, 0], [4.1, 0]);
    for (const x of [4.4, 4.5, 4.6, 5]) editor.moveTo([x, 0]);
    expect(editor.triggerHaptic).toHaveBeenCalledTimes(2);
  });
});

describe('a shape drag', () => {
  test('selects and moves an unselected shape', () => {
    const editor = new TestEditor([TRIANGLE]);
    selectShape(editor.store, null);
    editor.drag([1, 1], [-0.9, 2.1]);
    expect(editor.vertexText).toBe('-2,1 2,1 -2,4');
  });

  test('restores the selection when it is cancelled', () => {
    const editor = new TestEditor([TRIANGLE]);
    selectShape(editor.store, null);
    editor.dragWithoutRelease([1, 1], [2, 2]);
    cancelDrag(editor.store);
    expect(editor.state.selectedShapeId).toBeNull();
  });

  test('snaps a centre to another shape’s centre', () => {
    const editor = new TestEditor([
      createParametricShape('circle', { radius: '1' }, '-3', '-3'),
      TRIANGLE,
    ]);
    editor.drag([-3, -3], [1.4, 0.9]);
    expect(editor.figure.shape.transform.position).toEqual({ x: '4/3', y: '1' });
  });

  test('does not begin on the empty canvas', () => {
    const editor = new TestEditor([TRIANGLE]);
    expect(beginDrag(editor.store, editor.toScreenPoint([-4, -4]))).toBe(false);
  });
});

describe('other handles', () => {
  test('the radius handle resizes a free circle', () => {
    const editor = new TestEditor([
      { ...createParametricShape('circle', { radius: '2' }), mode: 'free' },
    ]);
    editor.drag([2, 0], [3.4, 0]);
    expect(editor.results.radius).toBe('7/2');
  });

  test('the angle handle opens a free sector', () => {
    const sector = createParametricShape('sector', { radius: '3', angle: '90' });
    const editor = new TestEditor([{ ...sector, mode: 'free' }]);
    editor.drag([0, 3], [-2, 2.1]);
    expect(editor.results.angle).toBe('135°');
  });

  test('the rotation handle snaps to 15°', () => {
    const editor = new TestEditor([TRIANGLE]);
    dragRotationHandle(editor, 41);
    expect(editor.figure.shape.transform.rotation).toBe('45');
  });

  test('the rotation handle turns the shape about its centre', () => {
    const editor = new TestEditor([
      createParametricShape('rectangle', { width: '4', height: '2' }),
    ]);
    dragRotationHandle(editor, -88);
    expect(editor.vertexText).toBe('1,3 1,-1 3,-1 3,3');
  });

  test('a label moves by the finger’s distance', () => {
    const editor = new TestEditor([TRIANGLE]);
    const start = editor.getLabelCenter('sideC');
    beginDrag(editor.store, start, editor.labelBoxes);
    updateDrag(editor.store, { screenX: start.screenX + 20, screenY: start.screenY + 12 });
    endDrag(editor.store);
    expect(editor.figure.shape.labelOverrides).toEqual({ sideC: { offset: { x: 20, y: 12 } } });
  });
});
