import { isFullCircle } from '../figures/edges';
import type { Figure, Point } from '../figures/figure';
import {
  expandRectangle,
  getRectangleCenter,
  isPointInRectangle,
  projectBounds,
} from '../scene/rectangle';
import { unprojectPoint } from '../scene/scene-context';
import type { Rectangle } from '../scene/scene-node';
import type { Viewport } from '../scene/viewport';
import { HANDLE_HIT_RADIUS } from './hit-testing';

/** Points between the figure's bounds and its rotation handle, which clears the labels. */
const ROTATION_HANDLE_DISTANCE = 54;

/** An example figure has no handles: a drag would turn its assumed values into givens. */
export function hasDraggableHandles({ shape, isExample }: Figure): boolean {
  return shape.mode === 'free' && !isExample;
}

/**
 * The world position of the rotation handle: beside the first of the top, right, left and bottom
 * of the figure that lies in `visible`. Null when none does, or when rotation changes nothing.
 */
export function getRotationHandle(
  figure: Figure,
  viewport: Viewport,
  visible: Rectangle,
): Point | null {
  if (isRotationInvariant(figure)) return null;
  const rectangle = projectBounds(viewport, figure.bounds);
  const { left, top, right, bottom } = expandRectangle(rectangle, ROTATION_HANDLE_DISTANCE);
  const { x, y } = getRectangleCenter(rectangle);
  const cornerInset = ROTATION_HANDLE_DISTANCE / 3;
  const candidates = [
    { x, y: top },
    // Level with the top, the handle is clear of the labels at the middle of the sides.
    { x: right - cornerInset / 2, y: rectangle.top },
    { x: left + cornerInset / 2, y: rectangle.top },
    { x: right, y },
    { x: left, y },
    { x, y: bottom },
    { x: right - cornerInset, y: top + cornerInset },
  ];
  const allowed = expandRectangle(visible, -HANDLE_HIT_RADIUS / 2);
  const position = candidates.find((candidate) => isPointInRectangle(candidate, allowed));
  return position ? unprojectPoint(viewport, position) : null;
}

/** True for a point, a circle and an annulus. */
function isRotationInvariant({ localGeometry }: Figure): boolean {
  return localGeometry.contours.every(({ edges }) => edges.every(isFullCircle));
}
