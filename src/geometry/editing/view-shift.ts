import type { Bounds } from '../figures/figure';
import type { View } from '../model/drawing';
import { projectBounds } from '../scene/rectangle';
import type { Rectangle } from '../scene/scene-node';
import { CELL_SIZE, toWorldPoint } from '../scene/viewport';
import type { Viewport } from '../scene/viewport';
import { clampZoom, toView } from './view-fitting';

/** Points kept visible around the figure, for its labels. */
const LABEL_MARGIN = { x: 44, y: 28 };
/** The largest share of the visible extent that one margin takes. */
const MAX_MARGIN_RATIO = 0.22;

/** An interval of one screen axis, in points. */
interface Interval {
  readonly start: number;
  readonly end: number;
}

/**
 * The least shift, with a shrink if needed, that moves the on-screen part of `bounds` into
 * `visible`. Null when none is needed, when `bounds` are off screen, or when the user has zoomed in
 * so far that they overflow the canvas.
 */
export function getShiftedView(
  bounds: Bounds,
  viewport: Viewport,
  visible: Rectangle,
  baseScale: number,
): View | null {
  const { left, top, right, bottom } = projectBounds(viewport, bounds);
  if (right - left > viewport.width || bottom - top > viewport.height) return null;
  if (right < 0 || left > viewport.width || bottom < 0 || top > viewport.height) return null;
  const figureX = { start: Math.max(0, left), end: Math.min(viewport.width, right) };
  const figureY = { start: Math.max(0, top), end: Math.min(viewport.height, bottom) };
  const targetX = getTargetInterval(visible.left, visible.right, LABEL_MARGIN.x);
  const targetY = getTargetInterval(visible.top, visible.bottom, LABEL_MARGIN.y);
  const isClearX = isClearOfPanels(
    figureX,
    visible.left > 0,
    visible.right < viewport.width,
    targetX,
  );
  const isClearY = isClearOfPanels(
    figureY,
    visible.top > 0,
    visible.bottom < viewport.height,
    targetY,
  );
  if (isClearX && isClearY) return null;
  const requiredRatio = Math.min(
    1,
    getExtent(targetX) / getExtent(figureX),
    getExtent(targetY) / getExtent(figureY),
  );
  const zoom = (viewport.pointsPerUnit * baseScale) / CELL_SIZE;
  const ratio = requiredRatio < 1 ? clampZoom(zoom * requiredRatio) / zoom : 1;
  const screenX = getSourceCenter(figureX, targetX, ratio, viewport.width);
  const screenY = getSourceCenter(figureY, targetY, ratio, viewport.height);
  const center = toWorldPoint(viewport, { screenX, screenY });
  return toView({ ...viewport, center, pointsPerUnit: viewport.pointsPerUnit * ratio }, baseScale);
}

function getTargetInterval(start: number, end: number, labelMargin: number): Interval {
  const margin = Math.min(labelMargin, (end - start) * MAX_MARGIN_RATIO);
  return { start: start + margin, end: end - margin };
}

/** A figure at an uncovered edge of the canvas causes no shift. */
function isClearOfPanels(
  figure: Interval,
  isStartCovered: boolean,
  isEndCovered: boolean,
  target: Interval,
): boolean {
  return (
    (!isStartCovered || figure.start >= target.start) && (!isEndCovered || figure.end <= target.end)
  );
}

function getExtent({ start, end }: Interval): number {
  return end - start;
}

/** The screen coordinate that becomes the canvas centre once `figure` is scaled into `target`. */
function getSourceCenter(
  figure: Interval,
  target: Interval,
  ratio: number,
  canvasExtent: number,
): number {
  const middle = (figure.start + figure.end) / 2;
  const halfExtent = (getExtent(figure) * ratio) / 2;
  const shiftedMiddle = Math.max(
    target.start + halfExtent,
    Math.min(target.end - halfExtent, middle),
  );
  return middle + (canvasExtent / 2 - shiftedMiddle) / ratio;
}
