import * as fc from 'fast-check';
import type { TypedTransform } from '../../src/geometry/editing/typed-transform';
import { getBoundsCenter } from '../../src/geometry/figures/bounds';
import { toPoint } from '../../src/geometry/figures/real-vector';
import { createExampleShape } from '../../src/geometry/formulas/example-shape';
import { BACKGROUNDS, PI_VALUES, UNITS } from '../../src/geometry/model/drawing';
import {
  OVERLAY_KEYS,
  REGION_OPERATIONS,
  SHAPE_TYPES,
  type StoredPoint,
} from '../../src/geometry/model/shape';
import { getShapeParameters } from '../../src/geometry/shapes/definitions';
import { addShape, duplicateShape } from '../../src/store/editor/add-actions';
import { setPartOperation, toggleRegionPart } from '../../src/store/editor/combine-actions';
import { setBackground, setPiValue, setUnit } from '../../src/store/editor/drawing-actions';
import { toggleOverlay } from '../../src/store/editor/overlay-actions';
import { getSelectionRotationHandle } from '../../src/store/editor/pointer-targets';
import { closePanel, openPanel } from '../../src/store/editor/selection-actions';
import { addCircleOf, addSemicircle, centerShapeOn } from '../../src/store/editor/setup-actions';
import { deleteShape, setMode } from '../../src/store/editor/shape-actions';
import { setStyle } from '../../src/store/editor/style-actions';
import { transformShape } from '../../src/store/editor/transform-actions';
import { deleteVertex, insertVertex, setEdgeLength } from '../../src/store/editor/vertex-actions';
import { revealShape } from '../../src/store/editor/view-actions';
import type { Coordinates, TestEditor } from './test-editor';

/** The arguments of one edit. Each edit takes those that it needs. */
export interface RandomEdit {
  readonly name: keyof typeof EDITS;
  /** Choose the shape to edit, and an item of any other list, modulo the list's length. */
  readonly shapeIndex: number;
  readonly index: number;
  readonly points: readonly Coordinates[];
  readonly target: Coordinates;
}

type Edit = (editor: TestEditor, edit: RandomEdit) => unknown;

const PARAMETRIC_TYPES = SHAPE_TYPES.filter((type) => getShapeParameters(type) !== null);
const VALUES = ['2', '1/3', '√2', '-1', '37', '90', '0'];

function pickItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items is empty.');
  return item;
}

function toExactPoint([x, y]: Coordinates): StoredPoint {
  return { x: `${x}`, y: `${y}` };
}

function createTransform({ index, target }: RandomEdit): TypedTransform {
  const point = toExactPoint(target);
  const value = pickItem(VALUES, index);
  return pickItem<TypedTransform>(
    [
      { kind: 'position', point },
      { kind: 'translate', offset: { x: value, y: point.y } },
      { kind: 'rotate', degrees: value, center: point },
      { kind: 'reflect', axis: { kind: 'line', start: { x: '0', y: '0' }, end: point } },
      { kind: 'scale', factor: value, center: null },
    ],
    index,
  );
}

const EDITS = {
  addShape: ({ store }, { index }) =>
    addShape(store, createExampleShape(pickItem(PARAMETRIC_TYPES, index))),
  addPolygon: ({ store }, { points }) =>
    addShape(store, { type: 'polygon', vertices: points.map(toExactPoint) }),
  draw: (editor, { points, index }) => {
    openPanel(editor.store, 'draw');
    editor.tap(...points.slice(index % 3));
    closePanel(editor.store);
  },
  dragShape: (editor, { target }) => {
    const { x, y } = getBoundsCenter(editor.figure.bounds);
    editor.drag([x, y], target);
  },
  dragHandle: (editor, { index, target }) => {
    setMode(editor.store, 'free');
    const { handles } = editor.figure;
    if (handles.length === 0) return;
    const { x, y } = toPoint(pickItem(handles, index).position);
    editor.drag([x, y], target);
  },
  rotate: (editor, { target }) => {
    const handle = getSelectionRotationHandle(editor.state);
    if (handle) editor.drag([handle.x, handle.y], target);
  },
  transform: ({ store, figure }, edit) =>
    transformShape(store, figure.shape.id, createTransform(edit), {
      keepOriginal: edit.index % 4 === 0,
    }),
  insertVertex: ({ store }, { index }) => insertVertex(store, index % 4),
  deleteVertex: ({ store }, { index }) => deleteVertex(store, index % 4),
  setEdgeLength: ({ store }, { index }) => setEdgeLength(store, index % 3, pickItem(VALUES, index)),
  duplicate: ({ store, figure }) => duplicateShape(store, figure.shape.id),
  delete: ({ store, figure }) => deleteShape(store, figure.shape.id),
  combine: ({ store, shapes }, { index }) => toggleRegionPart(store, pickItem(shapes, index).id),
  setOperation: ({ store }, { index }) =>
    setPartOperation(store, 1, pickItem(REGION_OPERATIONS, index)),
  addCircle: ({ store, figure }, { index }) =>
    addCircleOf(store, figure.shape.id, index % 2 ? 'incircle' : 'circumcircle'),
  addSemicircle: ({ store, figure }, { index }) =>
    addSemicircle(store, figure.shape.id, index % 3, 'outside'),
  center: ({ store, figure, shapes }, { index }) =>
    centerShapeOn(store, figure.shape.id, pickItem(shapes, index).id),
  toggleOverlay: ({ store }, { index }) => toggleOverlay(store, pickItem(OVERLAY_KEYS, index)),
  setStyle: ({ store }, { index }) => setStyle(store, { strokeWidth: 1 + (index % 8) }),
  setBackground: ({ store }, { index }) => setBackground(store, pickItem(BACKGROUNDS, index)),
  setPiValue: ({ store }, { index }) => setPiValue(store, pickItem(PI_VALUES, index)),
  setUnit: ({ store }, { index }) =>
    setUnit(store, pickItem(UNITS, index), index % 3 ? 'keep' : 'convert'),
  toggleSnap: (editor) => (editor.isSnapEnabled = !editor.isSnapEnabled),
} satisfies Record<string, Edit>;

const coordinate = fc.integer({ min: -4, max: 4 });
const point = fc.tuple(coordinate, coordinate);

/** The points lie on a small lattice, so that coincident and collinear vertices are common. */
export const randomEditArbitrary: fc.Arbitrary<RandomEdit> = fc.noBias(
  fc.record({
    name: fc.constantFrom(...(Object.keys(EDITS) as (keyof typeof EDITS)[])),
    shapeIndex: fc.nat(1000),
    index: fc.nat(1000),
    points: fc.array(point, { minLength: 3, maxLength: 6 }),
    target: point,
  }),
);

/** Selects a shape and applies `edit` to it. An empty drawing gets a shape instead. */
export function applyRandomEdit(editor: TestEditor, edit: RandomEdit): void {
  if (editor.shapes.length === 0) {
    EDITS.addShape(editor, edit);
    return;
  }
  revealShape(editor.store, pickItem(editor.shapes, edit.shapeIndex).id);
  const applyEdit: Edit = EDITS[edit.name];
  applyEdit(editor, edit);
}
