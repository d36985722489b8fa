import { createCircleFields, createSemicircleFields } from '../../geometry/editing/setups';
import type { CircleKind, EdgeSide } from '../../geometry/editing/setups';
import { translateShape } from '../../geometry/editing/shape-transforms';
import { getAnchor } from '../../geometry/editing/typed-transform';
import { subtractRealPoints } from '../../geometry/figures/real-vector';
import type { EditorStore } from './editor-store';
import { commitShapes, refuseEdit, refuseMissingShape } from './history';
import type { EditOutcome } from './history';
import { getFigureById, getMovableFigures } from './selectors';
import { addShape } from './shape-actions';

export { getAvailableSetups } from '../../geometry/editing/setups';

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
  const state = store.getState();
  const figure = getFigureById(state, shapeId);
  const target = getFigureById(state, targetShapeId);
  if (figure === null || target === null) return refuseMissingShape(store);
  if (target.isExample) return refuseEdit(store, 'The centre of an example figure isn’t known');
  const offset = subtractRealPoints(getAnchor(target), getAnchor(figure));
  const movedShapes = getMovableFigures(state, figure).map(({ shape }) =>
    translateShape(shape, offset),
  );
  return commitShapes(store, 'Centre shape', movedShapes);
}
