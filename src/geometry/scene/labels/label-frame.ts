import { isPointInsideContours } from '../../figures/containment';
import type { Figure, Point } from '../../figures/figure';
import { movePoint } from '../../figures/vector';
import type { SceneContext } from '../scene-context';
import { toWorldPoint } from '../viewport';

/** A figure and the context in which it is labelled. */
export interface LabelFrame {
  readonly figure: Figure;
  readonly context: SceneContext;
}

/** Points between a line's edge and its label. */
const LINE_GAP = 6;
/** A step in points that leaves the outline without crossing even a thin figure. */
const PROBE_DISTANCE = 0.01;

export function getLabelGap({ figure }: LabelFrame): number {
  return LINE_GAP + figure.shape.style.strokeWidth / 2;
}

export function isInsideFigure({ figure, context }: LabelFrame, { x, y }: Point): boolean {
  const worldPoint = toWorldPoint(context.viewport, { screenX: x, screenY: y });
  return isPointInsideContours(worldPoint, figure.contours);
}

/** True when the unit `direction` leads from `outlinePoint` into the figure. */
export function isInward(frame: LabelFrame, outlinePoint: Point, direction: Point): boolean {
  return isInsideFigure(frame, movePoint(outlinePoint, direction, PROBE_DISTANCE));
}
