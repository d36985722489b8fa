import { applyTransformToVertices } from '../../geometry/editing/free-vertices';
import { createCircleFields, createSemicircleFields } from '../../geometry/editing/setups';
import type { CircleKind, EdgeSide, ShapeFields } from '../../geometry/editing/setups';
import { translateShape } from '../../geometry/editing/shape-transforms';
import { getAnchor } from '../../geometry/editing/typed-transform';
import { subtractRealPoints } from '../../geometry/figures/real-vector';
import { resolveFigure } from '../../geometry/figures/resolve-figures';
import { addRegionPart } from './combine-actions';
import { findShapeError } from './drawing-limits';
import type { EditorStore } from './editor-store';
import { commitShapes, refuseEdit, refuseMissingShape } from './history';
import type { EditOutcome } from './history';
import { getFigureById, getMovableFigures } from './selectors';
import { appendShapes, createNextShape } from './shape-actions';
import { revealFigures } from './view-actions';

export { getAvailableSetups } from '../../geometry/editing/setups';

export function addCircleOf(store: EditorStore, shapeId: string, kind: CircleKind): EditOutcome {
  const figure = getFigureById(store.getState(), shapeId);
  const fields = figure && createCircleFields(figure, kind);
  return fields ? addSetupShape(store, fields) : refuseEdit(store, `This shape has no ${kind}`);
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
  return addSetupShape(store, fields);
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
  const offset = subtractRealPoints(getAnchor(target), getAnchor(figure));
  const movedShapes = getMovableFigures(state, figure).map(({ shape }) =>
    applyTransformToVertices(translateShape(shape, offset)),
  );
  return commitShapes(store, 'Centre shape', movedShapes);
}

/** While the Combine panel is open, the new shape also becomes a part of the region. */
function addSetupShape(store: EditorStore, fields: ShapeFields): EditOutcome {
  const shape = createNextShape(store, fields);
  const message = findShapeError(shape);
  if (message !== null) return refuseEdit(store, message);
  if (store.getState().panel !== 'combine') return appendShapes(store, 'Add shape', [shape]);
  const figure = resolveFigure(shape);
  const outcome = addRegionPart(store, figure, [shape]);
  if (outcome.status === 'applied') revealFigures(store, [figure]);
  return outcome;
}
