import { areRealPointsEqual, parseStoredPoint } from '../../geometry/figures/real-vector';
import { MAX_LENGTH, MAX_POLYGON_VERTEX_COUNT } from '../../geometry/model/limits';
import type { StoredPoint } from '../../geometry/model/shape';
import { getVertexShapeType } from '../../geometry/model/vertex-shapes';
import { createNextShape } from './add-actions';
import { COORDINATE_LIMIT_MESSAGE, VERTEX_LIMIT_MESSAGE } from './drawing-limits';
import { NO_DRAFT, createSelection } from './editor-state';
import type { EditorStore } from './editor-store';
import { APPLIED, commitEdit, refuseEdit, type EditOutcome } from './history';

/** Adds a vertex. The first vertex again closes the polygon, and the last again is ignored. */
export function addDrawPoint(store: EditorStore, point: StoredPoint): EditOutcome {
  const { drawPoints } = store.getState();
  const position = parseStoredPoint(point);
  const isSamePoint = (other: StoredPoint | undefined): boolean =>
    other !== undefined && areRealPointsEqual(position, parseStoredPoint(other));
  if (isSamePoint(drawPoints[drawPoints.length - 1])) return APPLIED;
  if (isSamePoint(drawPoints[0])) return drawPoints.length > 2 ? commitDrawPoints(store) : APPLIED;
  if (drawPoints.length >= MAX_POLYGON_VERTEX_COUNT) return refuseEdit(store, VERTEX_LIMIT_MESSAGE);
  if (Math.max(Math.abs(position.x.float), Math.abs(position.y.float)) > MAX_LENGTH) {
    return refuseEdit(store, COORDINATE_LIMIT_MESSAGE);
  }
  store.setState({ drawPoints: [...drawPoints, point] });
  return APPLIED;
}

export function removeLastDrawPoint(store: EditorStore): void {
  store.setState({ drawPoints: store.getState().drawPoints.slice(0, -1) });
}

/** Turns the tapped points into a point, a line segment or a polygon, and closes the Draw panel. */
export function commitDrawPoints(store: EditorStore): EditOutcome {
  const { drawPoints: vertices, drawing } = store.getState();
  if (vertices.length === 0) {
    discardDrawPoints(store);
    return APPLIED;
  }
  const shape = createNextShape(store, { type: getVertexShapeType(vertices.length), vertices });
  const outcome = commitEdit(
    store,
    'Draw',
    { shapes: [...drawing.shapes, shape] },
    { ...createSelection(shape.id), drawPoints: [], panel: 'results' },
  );
  if (outcome.status === 'applied') store.dependencies.triggerHaptic();
  return outcome;
}

export function discardDrawPoints(store: EditorStore): void {
  store.setState({ ...NO_DRAFT, drawPoints: [], panel: 'results' });
}
