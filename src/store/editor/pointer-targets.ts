import { getRotationHandle, hasDraggableHandles } from '../../geometry/editing/handles';
import {
  HANDLE_HIT_RADIUS,
  OUTLINE_HIT_DISTANCE,
  findFiguresAt,
  findMinimumIndex,
  findNearestIndex,
  findNearestItem,
} from '../../geometry/editing/hit-testing';
import { getSides } from '../../geometry/editing/setups';
import { isPointInsideContours } from '../../geometry/figures/containment';
import type { Figure, Handle, Point } from '../../geometry/figures/figure';
import { parseStoredPoint, toPoint } from '../../geometry/figures/real-vector';
import { getDistance, getDistanceToSegment } from '../../geometry/figures/vector';
import { isRegion } from '../../geometry/model/shape';
import { expandRectangle, isPointInRectangle } from '../../geometry/scene/rectangle';
import type { LabelBox } from '../../geometry/scene/scene-node';
import { toWorldPoint, type ScreenPoint } from '../../geometry/scene/viewport';
import type { EditorState, ShapeElement } from './editor-state';
import { getDisplayedViewport, getFigures, getSelectedFigure, getVisibleArea } from './selectors';
import { listElementActions } from './vertex-actions';

export type DragTarget =
  | { readonly kind: 'drawPoint' }
  | { readonly kind: 'shape'; readonly figure: Figure }
  | { readonly kind: 'handle'; readonly figure: Figure; readonly handle: Handle }
  | { readonly kind: 'rotation'; readonly figure: Figure; readonly position: Point }
  | { readonly kind: 'label'; readonly figure: Figure; readonly key: string };

/** A touch in world coordinates, with the key of the selected shape's label under it. */
export interface Pointer {
  readonly point: Point;
  readonly pointsPerUnit: number;
  readonly labelKey: string | null;
}

const LABEL_HIT_MARGIN = 4;
const SELECTED_LABEL_HIT_MARGIN = 14;

export function createPointer(
  state: EditorState,
  screenPoint: ScreenPoint,
  labelBoxes: readonly LabelBox[],
): Pointer {
  const viewport = getDisplayedViewport(state);
  const position = { x: screenPoint.screenX, y: screenPoint.screenY };
  const box = labelBoxes.find((candidate) => {
    const isSelected = isLabelSelected(state, candidate.key);
    const margin = isSelected ? SELECTED_LABEL_HIT_MARGIN : LABEL_HIT_MARGIN;
    return (
      candidate.shapeId === state.selectedShapeId &&
      isPointInRectangle(position, expandRectangle(candidate, margin))
    );
  });
  return {
    point: toWorldPoint(viewport, screenPoint),
    pointsPerUnit: viewport.pointsPerUnit,
    labelKey: box?.key ?? null,
  };
}

/** True when the touch is within `HANDLE_HIT_RADIUS` of the world `position`. */
export function isPointerNear({ point, pointsPerUnit }: Pointer, position: Point): boolean {
  return getDistance(point, position) * pointsPerUnit <= HANDLE_HIT_RADIUS;
}

/** The world position of the selection's rotation handle, which the picking tools do not show. */
export function getSelectionRotationHandle(state: EditorState): Point | null {
  const figure = getSelectedFigure(state);
  if (figure === null || state.panel !== 'results' || state.selectedElement !== null) return null;
  return getRotationHandle(figure, getDisplayedViewport(state), getVisibleArea(state));
}

/** What a drag from `pointer` would move. Null means that it pans the view. */
export function findDragTarget(state: EditorState, pointer: Pointer): DragTarget | null {
  if (state.panel === 'draw') {
    const lastPoint = state.drawPoints[state.drawPoints.length - 1];
    const isOnLastPoint = lastPoint && isPointerNear(pointer, toPoint(parseStoredPoint(lastPoint)));
    return isOnLastPoint ? { kind: 'drawPoint' } : null;
  }
  const selectedFigure = getSelectedFigure(state);
  const target = selectedFigure && findSelectionTarget(state, selectedFigure, pointer);
  if (target) return target;
  const figures = findFiguresAt(getFigures(state), pointer.point, pointer.pointsPerUnit);
  if (state.panel === 'combine') {
    const part = figures.find(({ shape }) => !isRegion(shape));
    return part ? { kind: 'shape', figure: part } : null;
  }
  const figure = figures.find((candidate) => candidate === selectedFigure) ?? figures[0];
  if (figure === undefined) return null;
  // The other handles of an unselected shape are hidden, but its vertices are visible.
  const handle = findHandle(figure, pointer, OUTLINE_HIT_DISTANCE);
  return handle?.kind === 'vertex' ? { kind: 'handle', figure, handle } : { kind: 'shape', figure };
}

function findSelectionTarget(
  state: EditorState,
  figure: Figure,
  pointer: Pointer,
): DragTarget | null {
  const { labelKey: key } = pointer;
  if (key !== null && isLabelSelected(state, key)) return { kind: 'label', figure, key };
  const handle = findHandle(figure, pointer, HANDLE_HIT_RADIUS);
  if (handle) return { kind: 'handle', figure, handle };
  const position = getSelectionRotationHandle(state);
  if (position && isPointerNear(pointer, position)) return { kind: 'rotation', figure, position };
  // Inside the figure a drag moves the shape, so a label there must be selected first.
  const isLabelHit = key !== null && !isPointInsideContours(pointer.point, figure.contours);
  return isLabelHit ? { kind: 'label', figure, key } : null;
}

/** The vertex, label or edge of the selected `figure` under a tap, if it has any action. */
export function findElement(figure: Figure, pointer: Pointer): ShapeElement | null {
  const { point, pointsPerUnit, labelKey } = pointer;
  const vertexRadius = labelKey === null ? HANDLE_HIT_RADIUS : OUTLINE_HIT_DISTANCE;
  const vertexIndex = findNearestIndex(figure.vertices, point, vertexRadius / pointsPerUnit);
  const edgeIndex = findMinimumIndex(
    getSides(figure),
    ({ start, end }) => getDistanceToSegment(point, toPoint(start), toPoint(end)) * pointsPerUnit,
    OUTLINE_HIT_DISTANCE,
  );
  const candidates: (ShapeElement | null)[] = [
    vertexIndex === null ? null : { kind: 'vertex', index: vertexIndex },
    labelKey === null ? null : { kind: 'label', key: labelKey },
    edgeIndex === null ? null : { kind: 'edge', index: edgeIndex },
  ];
  return (
    candidates.find((element) => element && listElementActions(figure, element).length > 0) ?? null
  );
}

function findHandle(
  figure: Figure,
  { point, pointsPerUnit }: Pointer,
  radius: number,
): Handle | null {
  if (!hasDraggableHandles(figure)) return null;
  return findNearestItem(figure.handles, point, radius / pointsPerUnit);
}

function isLabelSelected({ selectedElement }: EditorState, key: string): boolean {
  return selectedElement?.kind === 'label' && selectedElement.key === key;
}
