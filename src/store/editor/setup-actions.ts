import {
  createCircleFields,
  createSemicircleFields,
  type CircleKind,
  type EdgeSide,
} from '../../geometry/editing/setups';
import { translateShape } from '../../geometry/editing/shape-transforms';
import { getAnchor } from '../../geometry/editing/typed-transform';
import type { RealPoint } from '../../geometry/figures/figure';
import { subtractRealPoints } from '../../geometry/figures/real-vector';
import { addShape } from './add-actions';
import type { EditorStore } from './editor-store';
import { commitShapes, refuseEdit, refuseMissingShape, type EditOutcome } from './history';
import { getFigureById, getMovableFigures } from './selectors';
import { revealSelection } from './view-actions';

export function addCircleOf(store: EditorStore, shapeId: string, kind: CircleKind): EditOutcome {
  const figure = getFigureById(store.getState(), shapeId);
  const fields = figure && createCircleFields(figure, kind);
  return fields ? addShape(store, fields) : refuseEdit(store, `This shape has no ${kind}`);
}

export function addSemicircle(
  store: EditorStore,
  shapeId: string,
  edgeIndex: number,
  side: EdgeSide,
): EditOutcome {
  const figure = getFigureById(store.getState(), shapeId);
  const fields = figure && createSemicircleFields(figure, edgeIndex, side);
  if (fields === null) return refuseEdit(store, 'A semicircle needs a side of known length');
  return addShape(store, fields);
}

export function centerShapeOn(
  store: EditorStore,
  shapeId: string,
  targetShapeId: string,
): EditOutcome {
  const target = getFigureById(store.getState(), targetShapeId);
  if (target === null) return refuseMissingShape(store);
  if (target.isExample) return refuseEdit(store, 'The centre of an example figure isn’t known');
  return moveShapeAnchor(store, shapeId, getAnchor(target));
}

/** Moves the shape's centre to `position`, and leaves the selection as it is. */
export function moveShapeAnchor(
  store: EditorStore,
  shapeId: string,
  position: RealPoint,
): EditOutcome {
  const state = store.getState();
  const figure = getFigureById(state, shapeId);
  if (figure === null) return refuseMissingShape(store);
  const offset = subtractRealPoints(position, getAnchor(figure));
  const movedShapes = getMovableFigures(state, figure).map(({ shape }) =>
    translateShape(shape, offset),
  );
  const outcome = commitShapes(store, 'Move shape', movedShapes);
  if (outcome.status === 'applied') revealSelection(store);
  return outcome;
}
