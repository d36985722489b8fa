import { removeShape } from '../../geometry/editing/region-parts';
import { resolveFigure } from '../../geometry/figures/resolve-figures';
import { IDENTITY_TRANSFORM, type Shape, type ShapeMode } from '../../geometry/model/shape';
import { findShapeError } from './drawing-limits';
import type { EditorStore } from './editor-store';
import {
  commitEdit,
  commitShapes,
  refuseEdit,
  refuseMissingShape,
  type EditOutcome,
} from './history';
import { getFigureById, getSelectedFigure } from './selectors';
import { revealShape } from './view-actions';

const EXAMPLE_MESSAGE =
  'This figure is only an example. Give it more measurements to drag it freely.';

/** Applies a form's values. `changes.vertices` are world coordinates. */
export function editShape(
  store: EditorStore,
  shapeId: string,
  changes: Partial<Shape>,
): EditOutcome {
  const shape = getFigureById(store.getState(), shapeId)?.shape;
  if (shape === undefined) return refuseMissingShape(store);
  const transform = changes.vertices?.length ? IDENTITY_TRANSFORM : shape.transform;
  const editedShape = { ...shape, transform, ...changes, id: shapeId };
  const message = findShapeError(editedShape);
  if (message !== null) return refuseEdit(store, message);
  const outcome = commitShapes(store, 'Edit shape', [adjustToVertexCount(editedShape, shape)]);
  if (outcome.status === 'applied') revealShape(store, shapeId);
  return outcome;
}

/** Drops the names and per-vertex choices that no longer match the number of vertices. */
function adjustToVertexCount(shape: Shape, previousShape: Shape): Shape {
  const vertexCount = resolveFigure(shape).vertices.length;
  if (vertexCount === resolveFigure(previousShape).vertices.length) return shape;
  const vertexNames = shape.vertexNames?.length === vertexCount ? shape.vertexNames : null;
  return { ...shape, vertexNames, overlayVertexIndexes: {} };
}

export function deleteShape(store: EditorStore, shapeId: string): EditOutcome {
  const shapes = removeShape(store.getState().drawing.shapes, shapeId);
  return commitEdit(store, 'Delete', { shapes });
}

export function clearShapes(store: EditorStore): EditOutcome {
  return commitEdit(store, 'Clear', { shapes: [] }, { drawPoints: [] });
}

/** Sets the mode of the selected shape, or of the next shape when nothing is selected. */
export function setMode(store: EditorStore, mode: ShapeMode): void {
  const state = store.getState();
  const figure = getSelectedFigure(state);
  if (figure === null) {
    store.setState({ nextMode: mode });
  } else if (mode === 'free' && figure.isExample) {
    refuseEdit(store, EXAMPLE_MESSAGE);
  } else {
    commitShapes(store, 'Change mode', [{ ...figure.shape, mode }], { selectedElement: null });
  }
}
