import type { DragFunction } from '../../geometry/editing/drag-frame';
import {
  createCurveHandleDrag,
  createLabelDrag,
  createRotationDrag,
} from '../../geometry/editing/handle-drags';
import {
  createDrawPointDrag,
  createShapeDrag,
  createVertexDrag,
} from '../../geometry/editing/point-drags';
import { toPoint } from '../../geometry/figures/real-vector';
import type { LabelBox } from '../../geometry/scene/scene-node';
import { toWorldPoint } from '../../geometry/scene/viewport';
import type { ScreenPoint } from '../../geometry/scene/viewport';
import { NO_DRAFT, createSelection } from './editor-state';
import type { DragKind, EditorState } from './editor-state';
import type { EditorStore } from './editor-store';
import { commitShapes } from './history';
import { createPointer, findDragTarget } from './pointer-targets';
import type { DragTarget, Pointer } from './pointer-targets';
import { getDisplayedViewport, getMovableFigures } from './selectors';
import { createSnapContext } from './snap-context';
import { drawAtPointer } from './tap-actions';

const UNDO_LABELS: Record<DragKind, string> = {
  drawPoint: 'Draw',
  shape: 'Move',
  handle: 'Reshape',
  rotation: 'Rotate',
  label: 'Move label',
};

/** Whether a drag from `screenPoint` would edit the drawing. Otherwise it pans the view. */
export function hasDragTarget(
  state: EditorState,
  screenPoint: ScreenPoint,
  labelBoxes: readonly LabelBox[],
): boolean {
  return findDragTarget(state, createPointer(state, screenPoint, labelBoxes)) !== null;
}

/** Starts dragging what is at `screenPoint` and selects its shape. False when nothing is there. */
export function beginDrag(
  store: EditorStore,
  screenPoint: ScreenPoint,
  labelBoxes: readonly LabelBox[] = [],
): boolean {
  const state = store.getState();
  const pointer = createPointer(state, screenPoint, labelBoxes);
  const target = findDragTarget(state, pointer);
  if (target === null) return false;
  store.setState({
    ...NO_DRAFT,
    ...getSelectionChanges(state, target),
    drag: {
      kind: target.kind,
      previousShapeId: state.selectedShapeId,
      getFrame: createTargetDrag(store, target, pointer),
      viewport: getDisplayedViewport(state),
    },
  });
  return true;
}

/** One frame: it replaces the draft shapes and leaves the drawing and the history alone. */
export function updateDrag(store: EditorStore, screenPoint: ScreenPoint): void {
  const { drag, dragFeedback } = store.getState();
  if (drag === null) return;
  const { shapes, feedback, isSnapped } = drag.getFrame(toWorldPoint(drag.viewport, screenPoint));
  if (feedback === dragFeedback) return;
  store.setState({ draftShapes: shapes, dragFeedback: feedback });
  if (isSnapped && dragFeedback !== null) store.dependencies.triggerHaptic();
}

/** Commits the last frame as one undo step. */
export function endDrag(store: EditorStore): void {
  const { drag, dragFeedback, draftShapes, panel } = store.getState();
  if (drag === null) return;
  commitShapes(store, UNDO_LABELS[drag.kind], draftShapes);
  if (panel === 'draw' && dragFeedback?.kind === 'point') {
    const { pointsPerUnit } = drag.viewport;
    drawAtPointer(store, { point: toPoint(dragFeedback.position), pointsPerUnit, labelKey: null });
  }
}

export function cancelDrag(store: EditorStore): void {
  const { drag } = store.getState();
  if (drag !== null) store.setState({ ...NO_DRAFT, selectedShapeId: drag.previousShapeId });
}

/** The Combine panel keeps its region selected while a part moves. */
function getSelectionChanges(state: EditorState, target: DragTarget): Partial<EditorState> {
  if (target.kind === 'drawPoint' || target.kind === 'label' || state.panel === 'combine')
    return {};
  const shapeId = target.figure.shape.id;
  return shapeId === state.selectedShapeId ? { selectedElement: null } : createSelection(shapeId);
}

function createTargetDrag(store: EditorStore, target: DragTarget, pointer: Pointer): DragFunction {
  if (target.kind === 'drawPoint') return createDrawPointDrag(createSnapContext(store));
  const { figure } = target;
  const start = pointer.point;
  const movedFigures = getMovableFigures(store.getState(), figure);
  switch (target.kind) {
    case 'label':
      return createLabelDrag(figure, target.key, start, pointer.pointsPerUnit);
    case 'rotation': {
      const isSnapEnabled = store.dependencies.isSnapEnabled();
      return createRotationDrag(figure, movedFigures, target.position, start, isSnapEnabled);
    }
    case 'handle': {
      const createDrag = target.handle.kind === 'vertex' ? createVertexDrag : createCurveHandleDrag;
      return createDrag(figure, target.handle, start, createSnapContext(store, movedFigures));
    }
    case 'shape': {
      const [firstFigure = figure, ...otherFigures] = movedFigures;
      return createShapeDrag(
        [firstFigure, ...otherFigures],
        start,
        createSnapContext(store, movedFigures),
      );
    }
  }
}
