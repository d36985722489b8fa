import { prepareVertexMove, hasOwnVertices } from '../../geometry/editing/free-vertices';
import { getSides } from '../../geometry/editing/setups';
import {
  insertMidpointVertex,
  moveVertex,
  removeVertex,
  resizeEdge,
} from '../../geometry/editing/vertex-editing';
import type { Figure } from '../../geometry/figures/figure';
import { areRealPointsEqual, parseStoredPoint } from '../../geometry/figures/real-vector';
import { parseStoredValue } from '../../geometry/input/stored-value';
import { MAX_LENGTH } from '../../geometry/model/limits';
import type { Shape, StoredPoint, StoredValue } from '../../geometry/model/shape';
import { VERTEX_COUNT_RANGES } from '../../geometry/model/vertex-shapes';
import type { ShapeElement } from './editor-state';
import type { EditorStore } from './editor-store';
import { APPLIED, commitShapes, refuseEdit, type EditOutcome } from './history';
import { getSelectedFigure } from './selectors';
import { revealSelection } from './view-actions';

export type ElementAction =
  | 'setVertexPosition'
  | 'deleteVertex'
  | 'insertVertex'
  | 'setEdgeLength'
  | 'addSemicircle'
  | 'editLabel';

const MIN_POLYGON_VERTEX_COUNT = VERTEX_COUNT_RANGES.polygon.min;
const UNAVAILABLE_MESSAGE = 'This needs a straight-sided shape in Free mode';

/** What can be done with `element` of `figure`. */
export function listElementActions(figure: Figure, element: ShapeElement): ElementAction[] {
  if (element.kind === 'label') return ['editLabel'];
  if (figure.isExample || !hasOwnVertices(figure)) return [];
  const isFree = figure.shape.mode === 'free';
  const vertexCount = figure.vertices.length;
  if (element.kind === 'vertex') {
    if (!isFree || element.index >= vertexCount) return [];
    return vertexCount > MIN_POLYGON_VERTEX_COUNT
      ? ['setVertexPosition', 'deleteVertex']
      : ['setVertexPosition'];
  }
  if (element.index >= getSides(figure).length) return [];
  if (!isFree) return ['addSemicircle'];
  return vertexCount >= MIN_POLYGON_VERTEX_COUNT
    ? ['setEdgeLength', 'insertVertex', 'addSemicircle']
    : ['setEdgeLength', 'addSemicircle'];
}

/** `point` is in world coordinates. */
export function setVertexPosition(
  store: EditorStore,
  index: number,
  point: StoredPoint,
): EditOutcome {
  const figure = findEditableFigure(store, { kind: 'vertex', index }, 'setVertexPosition');
  const current = figure?.vertices[index]?.position;
  if (!figure || !current) return refuseEdit(store, UNAVAILABLE_MESSAGE);
  const position = parseStoredPoint(point);
  const isExact = !current.x.isApproximate && !current.y.isApproximate;
  if (isExact && areRealPointsEqual(position, current)) return APPLIED;
  return commitAndReveal(
    store,
    'Move vertex',
    moveVertex(prepareVertexMove(figure), index, position),
  );
}

/** Inserts a vertex at the midpoint of the edge and selects it. */
export function insertVertex(store: EditorStore, edgeIndex: number): EditOutcome {
  const figure = findEditableFigure(store, { kind: 'edge', index: edgeIndex }, 'insertVertex');
  if (figure === null) return refuseEdit(store, UNAVAILABLE_MESSAGE);
  return commitShapes(store, 'Insert vertex', [insertMidpointVertex(figure, edgeIndex)], {
    selectedElement: { kind: 'vertex', index: edgeIndex + 1 },
  });
}

export function deleteVertex(store: EditorStore, index: number): EditOutcome {
  const figure = findEditableFigure(store, { kind: 'vertex', index }, 'deleteVertex');
  if (figure === null) return refuseEdit(store, 'A polygon needs at least 3 vertices');
  return commitShapes(store, 'Delete vertex', [removeVertex(figure, index)], {
    selectedElement: null,
  });
}

/** Keeps the edge's start and direction, and moves its end. */
export function setEdgeLength(
  store: EditorStore,
  edgeIndex: number,
  value: StoredValue,
): EditOutcome {
  const figure = findEditableFigure(store, { kind: 'edge', index: edgeIndex }, 'setEdgeLength');
  if (figure === null) return refuseEdit(store, UNAVAILABLE_MESSAGE);
  const length = parseStoredValue(value);
  if (length.getSign() <= 0 || length.float > MAX_LENGTH) {
    return refuseEdit(store, 'A length must be above 0 and at most 10⁶');
  }
  const shape = resizeEdge(figure, edgeIndex, length);
  if (shape === null) return refuseEdit(store, 'Drag the ends of this side apart first');
  return commitAndReveal(store, 'Change length', shape);
}

function findEditableFigure(
  store: EditorStore,
  element: ShapeElement,
  action: ElementAction,
): Figure | null {
  const figure = getSelectedFigure(store.getState());
  return figure && listElementActions(figure, element).includes(action) ? figure : null;
}

function commitAndReveal(store: EditorStore, label: string, shape: Shape): EditOutcome {
  const outcome = commitShapes(store, label, [shape]);
  if (outcome.status === 'applied') revealSelection(store);
  return outcome;
}
