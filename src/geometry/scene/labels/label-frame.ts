import { isPointInsideContours } from '../../figures/containment';
import type { Figure, Point, RealPoint } from '../../figures/figure';
import { movePoint } from '../../figures/vector';
import { isPointInRectangle } from '../rectangle';
import { projectRealPoint, unprojectPoint } from '../scene-context';
import type { SceneContext } from '../scene-context';
import { getLabelArea } from './label-layout';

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

/** True when a label at `point` could reach into the clip rectangle. */
export function isInLabelReach({ context }: LabelFrame, point: RealPoint): boolean {
  return isPointInRectangle(projectRealPoint(context.viewport, point), getLabelArea(context));
}

export function isInsideFigure({ figure, context }: LabelFrame, point: Point): boolean {
  return isPointInsideContours(unprojectPoint(context.viewport, point), figure.contours);
}

/** True when the unit `direction` leads from `outlinePoint` into the figure. */
export function isInward(frame: LabelFrame, outlinePoint: Point, direction: Point): boolean {
  return isInsideFigure(frame, movePoint(outlinePoint, direction, PROBE_DISTANCE));
}
