import { createSolvedFigure } from '../../../test/geometry/figure-fixtures';
import {
  TestEditor,
  createFreePolygon,
  createParametricShape,
} from '../../../test/store/test-editor';
import type { TypedTransform } from '../../geometry/editing/typed-transform';
import { DEFAULT_VIEW } from '../../geometry/model/drawing';
import type { Shape } from '../../geometry/model/shape';
import { addShape, duplicateShape } from './add-actions';
import { moveRegionPart, setPartOperation, toggleRegionPart } from './combine-actions';
import { undo } from './history';
import { closePanel, openPanel } from './selection-actions';
import { addCircleOf, addSemicircle, centerShapeOn } from './setup-actions';
import { deleteShape } from './shape-actions';
import { setStyle } from './style-actions';
import { transformShape } from './transform-actions';
import { setCoveredInsets } from './view-actions';

const SQUARE = createParametricShape('square', { side: '8' }, '-4', '-4');
const CIRCLE = createParametricShape('circle', { radius: '1' });

function openCombine(...shapes: readonly Shape[]): TestEditor {
  const editor = new TestEditor(shapes);
  openPanel(editor.store, 'combine');
  return editor;
}

/** The region is selected, and its hole has radius 1. */
function createSquareWithHole(): TestEditor {
  const editor = openCombine(SQUARE, CIRCLE);
  toggleRegionPart(editor.store, 'circle');
  return editor;
}

describe('parts', () => {
  test('a tapped shape inside the first is subtracted', () => {
    const editor = openCombine(SQUARE, CIRCLE);
    editor.tap([0, 0]);
    expect(editor.results.area).toBe('64 − π');
  });

  test('a shape around the first becomes the one subtracted from', () => {
    const editor = openCombine(CIRCLE, SQUARE);
    editor.tap([3, 3]);
    expect(editor.results.area).toBe('64 − π');
  });

  test('a shape elsewhere is added', () => {
    const editor = openCombine(SQUARE, createParametricShape('circle', { radius: '1' }, '0', '7'));
    editor.tap([0, 7]);
    expect(editor.results.area).toBe('64 + π');
  });

  test('tapping the second part again removes the region', () => {
    const editor = createSquareWithHole();
    editor.tap([0, 0]);
    expect(editor.shapes).toEqual([SQUARE, CIRCLE]);
  });

  test('an operation can be changed', () => {
    const editor = createSquareWithHole();
    setPartOperation(editor.store, 1, 'intersect');
    expect(editor.results.area).toBe('π');
  });

  test('swapping the first two parts keeps the operation between them', () => {
    const editor = createSquareWithHole();
    moveRegionPart(editor.store, 1, 0);
    expect(editor.figure.shape.parts).toEqual([
      { shapeId: 'circle', operation: 'add' },
      { shapeId: 'square', operation: 'subtract' },
    ]);
  });

  test('an open shape is refused', () => {
    const editor = openCombine(SQUARE, createParametricShape('arc', { radius: '1', angle: '90' }));
    expect(toggleRegionPart(editor.store, 'arc').status).toBe('refused');
  });

  test('a new shape joins the region, centred on the first part', () => {
    const editor = openCombine(createParametricShape('square', { side: '8' }, '1', '1'));
    addShape(editor.store, { type: 'circle', givens: { radius: '4' } });
    expect(editor.results.area).toBe('64 − 16π');
  });
});

describe('a region', () => {
  test('follows a part during its drag', () => {
    const editor = createSquareWithHole();
    editor.dragWithoutRelease([0, 0], [4, 0]);
    expect(editor.results.area).toBe('64 − π/2');
  });

  test('is dragged with all of its parts', () => {
    const editor = createSquareWithHole();
    closePanel(editor.store);
    editor.drag([2, 2], [3, 2]);
    expect(editor.shapes.slice(0, 2).map(({ transform }) => transform.position.x)).toEqual([
      '-3',
      '1',
    ]);
  });

  test('is scaled through its parts', () => {
    const editor = createSquareWithHole();
    const transform = { kind: 'scale', factor: '1/2', center: null } as const;
    transformShape(editor.store, editor.figure.shape.id, transform, { keepOriginal: false });
    expect(editor.results.area).toBe('16 − π/4');
  });

  test('is duplicated with parts of its own', () => {
    const editor = createSquareWithHole();
    duplicateShape(editor.store, editor.figure.shape.id);
    deleteShape(editor.store, 'circle');
    expect(editor.results.area).toBe('64 − π');
  });

  test('loses a deleted part', () => {
    const editor = createSquareWithHole();
    deleteShape(editor.store, 'circle');
    expect(editor.results.area).toBe('64');
  });

  test('stays in the Combine panel when its second part is undone', () => {
    const editor = openCombine(SQUARE);
    addCircleOf(editor.store, SQUARE.id, 'incircle');
    undo(editor.store);
    expect(editor.state).toMatchObject({ panel: 'combine', selectedShapeId: SQUARE.id });
  });

  test('passes a line style on to the parts that draw its outline', () => {
    const editor = createSquareWithHole();
    setStyle(editor.store, { isDashed: true });
    expect(editor.shapes.map(({ style }) => style.isDashed)).toEqual([true, true, true]);
  });

  test('gets a deleted part back on undo', () => {
    const editor = createSquareWithHole();
    deleteShape(editor.store, 'circle');
    undo(editor.store);
    expect(editor.results.area).toBe('64 − π');
  });

  test('is deleted with its last part', () => {
    const editor = createSquareWithHole();
    for (const id of ['circle', 'square']) deleteShape(editor.store, id);
    expect(editor.shapes).toEqual([]);
  });
});

describe('set-ups', () => {
  test('a square minus its incircle is one undo step', () => {
    const editor = openCombine(SQUARE);
    addCircleOf(editor.store, 'square', 'incircle');
    expect(editor.results.area).toBe('64 − 16π');
    expect(editor.state.undoStack).toHaveLength(1);
  });

  test('a part that only the panel hides leaves the stored view alone', () => {
    const editor = openCombine(SQUARE);
    setCoveredInsets(editor.store, { top: 60, right: 0, bottom: 350, left: 0 });
    addSemicircle(editor.store, 'square', 0, 'outside');
    expect(editor.state.drawing.view).toBe(DEFAULT_VIEW);
  });

  test('a circumcircle minus its square is exact', () => {
    const editor = openCombine(SQUARE);
    addCircleOf(editor.store, 'square', 'circumcircle');
    expect(editor.results.area).toBe('32π − 64');
  });

  test('outside the Combine panel the circle is a shape of its own', () => {
    const editor = new TestEditor([createFreePolygon('triangle', '0,0 4,0 0,3')]);
    addCircleOf(editor.store, 'triangle', 'incircle');
    expect(editor.figure.shape).toMatchObject({
      givens: { radius: '1' },
      transform: { position: { x: '1', y: '1' } },
    });
  });

  test.each([
    ['outside', '0,0 4,0 4,4 0,4', '16 + 2π'],
    ['outside', '0,0 0,4 4,4 4,0', '16 + 2π'],
    ['inside', '0,0 4,0 4,4 0,4', '16 − 2π'],
  ] as const)('a semicircle %s the polygon %s gives %s', (side, coordinates, expectedArea) => {
    const editor = openCombine(createFreePolygon('polygon', coordinates));
    addSemicircle(editor.store, 'polygon', 1, side);
    expect(editor.results.area).toBe(expectedArea);
  });

  test('a semicircle on the hypotenuse of a 3-4-5 triangle is exact', () => {
    const editor = openCombine(createFreePolygon('triangle', '0,0 4,0 0,3'));
    addSemicircle(editor.store, 'triangle', 1, 'outside');
    expect(editor.results.area).toBe('6 + 25π/8');
  });

  test('an example figure gives no circle', () => {
    const editor = new TestEditor([
      createSolvedFigure('triangle', { sideC: '6', altitudeC: '4' }).shape,
    ]);
    expect(addCircleOf(editor.store, 'triangle', 'incircle').status).toBe('refused');
  });

  test('a shape is centred on a centroid exactly', () => {
    const editor = new TestEditor([CIRCLE, createFreePolygon('triangle', '0,0 4,0 0,3')]);
    centerShapeOn(editor.store, 'circle', 'triangle');
    expect(editor.figure.shape.transform.position).toEqual({ x: '4/3', y: '1' });
  });
});

test('a shape cannot take the assumed centre of an example figure', () => {
  const example = createSolvedFigure('rectangle', { width: '4' }).shape;
  const editor = new TestEditor([example, createParametricShape('circle', { radius: '1' })]);
  expect(centerShapeOn(editor.store, 'circle', example.id).status).toBe('refused');
});

describe('while a whole region is dragged', () => {
  function dragSquareWithHole(): TestEditor {
    const editor = createSquareWithHole();
    closePanel(editor.store);
    editor.dragWithoutRelease([2.5, 2], [4.5, 3]);
    return editor;
  }

  test('its shading moves with its parts', () => {
    expect(dragSquareWithHole().figure.bounds).toEqual({ minX: -2, minY: -3, maxX: 6, maxY: 5 });
  });

  test('its area stays the same', () => {
    expect(dragSquareWithHole().results.area).toBe('64 − π');
  });
});

test.each<TypedTransform>([
  { kind: 'rotate', degrees: '90', center: null },
  { kind: 'rotate', degrees: '30', center: null },
  { kind: 'reflect', axis: { kind: 'vertical', x: null } },
  { kind: 'position', point: { x: '1', y: '2' } },
])('a region stays exact after the transform %j about its anchor', (transform) => {
  const editor = openCombine(SQUARE, createParametricShape('circle', { radius: '2' }, '4', '4'));
  toggleRegionPart(editor.store, 'circle');
  transformShape(editor.store, editor.figure.shape.id, transform, { keepOriginal: false });
  expect(editor.results.area).toBe('64 + 3π');
});
