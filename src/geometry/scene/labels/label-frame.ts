import { isPointInsideContours } from '../../figures/containment';
import type { Figure, Point, RealPoint } from '../../figures/figure';
import { mapRealPoint, unmapPoint } from '../../figures/matrix';
import type { Matrix } from '../../figures/matrix';
import { movePoint } from '../../figures/vector';
import { getWorldWinding } from '../../polygons/polygon-outline';
import { isPointInRectangle } from '../rectangle';
import { getScreenMatrix } from '../scene-context';
import type { SceneContext } from '../scene-context';
import { getLabelArea } from './label-layout';

/** A figure and the context in which it is labelled. */
export interface LabelFrame {
  readonly figure: Figure;
  readonly context: SceneContext;
  /** Maps the figure's local geometry, and so its annotations, to the screen. */
  readonly matrix: Matrix;
}

/** Points between a line's edge and its label. */
const LINE_GAP = 6;
/** A step in points that leaves the outline without crossing even a thin figure. */
const PROBE_DISTANCE = 0.01;

export function createLabelFrame(figure: Figure, context: SceneContext): LabelFrame {
  return { figure, context, matrix: getScreenMatrix(figure, context.viewport) };
}

export function getLabelGap({ figure }: LabelFrame): number {
  return LINE_GAP + figure.shape.style.strokeWidth / 2;
}

/** True when a label at `localPoint` could reach into the clip rectangle. */
export function isInLabelReach({ context, matrix }: LabelFrame, localPoint: RealPoint): boolean {
  return isPointInRectangle(mapRealPoint(matrix, localPoint), getLabelArea(context));
}

/**
 * For a simple polygon from coordinates, 1 when `getPerpendicular` of each side's screen direction
 * points outward and −1 when it points inward. For any other figure it is 0, and `isInward` decides.
 */
export function getOutwardSign(figure: Figure): number {
  return figure.shape.vertices.length > 0 ? getWorldWinding(figure) : 0;
}

export function isInsideFigure({ figure, matrix }: LabelFrame, point: Point): boolean {
  return isPointInsideContours(unmapPoint(matrix, point), figure.localGeometry.contours);
}

/** True when the unit `direction` leads from `outlinePoint` into the figure. */
export function isInward(frame: LabelFrame, outlinePoint: Point, direction: Point): boolean {
  return isInsideFigure(frame, movePoint(outlinePoint, direction, PROBE_DISTANCE));
}
