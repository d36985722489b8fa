import { shallow } from 'zustand/vanilla/shallow';
import { getPickablePoints } from '../../geometry/coordinates/pickable-points';
import {
  HANDLE_HIT_RADIUS,
  findFiguresAt,
  findNearestItem,
} from '../../geometry/editing/hit-testing';
import { snapPoint } from '../../geometry/editing/snapping';
import { parseStoredPoint, toPoint, toStoredPoint } from '../../geometry/figures/real-vector';
import { isRegion } from '../../geometry/model/shape';
import type { LabelBox } from '../../geometry/scene/scene-node';
import type { ScreenPoint } from '../../geometry/scene/viewport';
import { getCombineParts, toggleRegionPart } from './combine-actions';
import { setCoordinatePick } from './coordinate-actions';
import { addDrawPoint, commitDrawPoints } from './draw-actions';
import type { EditorStore } from './editor-store';
import {
  createPointer,
  findElement,
  getSelectionRotationHandle,
  isPointerNear,
  type Pointer,
} from './pointer-targets';
import { selectElement, selectShape } from './selection-actions';
import { getFigures, getSelectedFigure } from './selectors';
import { createSnapContext } from './snap-context';

/** A tap does what the open panel asks for. `labelBoxes` are those of the selected shape. */
export function tapCanvas(
  store: EditorStore,
  screenPoint: ScreenPoint,
  labelBoxes: readonly LabelBox[] = [],
): void {
  const state = store.getState();
  const pointer = createPointer(state, screenPoint, labelBoxes);
  switch (state.panel) {
    case 'draw':
      drawAtPointer(store, pointer);
      break;
    case 'coordinates':
      pickPoint(store, pointer);
      break;
    case 'combine':
      pickPart(store, pointer);
      break;
    default:
      if (!pickElement(store, pointer)) pickShape(store, pointer);
  }
}

/** Closes the polygon on its first vertex, and adds a vertex anywhere else. */
export function drawAtPointer(store: EditorStore, pointer: Pointer): void {
  const { drawPoints } = store.getState();
  const [firstPoint] = drawPoints;
  if (
    firstPoint &&
    drawPoints.length > 2 &&
    isPointerNear(pointer, toPoint(parseStoredPoint(firstPoint)))
  ) {
    commitDrawPoints(store);
    return;
  }
  const { position, kind } = snapPoint(pointer.point, createSnapContext(store));
  addDrawPoint(store, toStoredPoint(position));
  if (kind !== 'none') store.dependencies.triggerHaptic();
}

function pickPoint(store: EditorStore, { point, pointsPerUnit }: Pointer): void {
  const points = getFigures(store.getState()).flatMap((figure) => getPickablePoints(figure));
  const nearest = findNearestItem(points, point, HANDLE_HIT_RADIUS / pointsPerUnit);
  if (nearest === null) return;
  setCoordinatePick(store, { kind: 'shape', pointId: nearest.id });
  store.dependencies.triggerHaptic();
}

/** Adds a shape under the tap that is no part yet, or else removes a part other than the first. */
function pickPart(store: EditorStore, { point, pointsPerUnit }: Pointer): void {
  const state = store.getState();
  const partIds = getCombineParts(state).map(({ shapeId }) => shapeId);
  const hitIds = findFiguresAt(getFigures(state), point, pointsPerUnit)
    .filter(({ shape }) => !isRegion(shape) && shape.id !== partIds[0])
    .map(({ shape }) => shape.id);
  const shapeId = hitIds.find((id) => !partIds.includes(id)) ?? hitIds[0];
  if (shapeId !== undefined) toggleRegionPart(store, shapeId);
}

/** Returns false when the tap should instead select a shape, as a second tap on an element does. */
function pickElement(store: EditorStore, pointer: Pointer): boolean {
  const state = store.getState();
  const figure = getSelectedFigure(state);
  if (figure === null || state.panel !== 'results') return false;
  const rotationHandle = getSelectionRotationHandle(state);
  if (rotationHandle && isPointerNear(pointer, rotationHandle)) return true;
  const element = findElement(figure, pointer);
  if (element === null || shallow(element, state.selectedElement)) return false;
  selectElement(store, element);
  return true;
}

/** Repeated taps cycle through the shapes under the finger. */
function pickShape(store: EditorStore, { point, pointsPerUnit }: Pointer): void {
  const state = store.getState();
  const hitIds = findFiguresAt(getFigures(state), point, pointsPerUnit).map(
    ({ shape }) => shape.id,
  );
  const selectedIndex = hitIds.findIndex((id) => id === state.selectedShapeId);
  const nextId = hitIds[selectedIndex + 1] ?? hitIds[0];
  // With an element selected, a tap on the empty canvas deselects only that element.
  const fallbackId = state.selectedElement ? state.selectedShapeId : null;
  selectShape(store, nextId ?? fallbackId);
}
