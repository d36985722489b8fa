import { MAX_UNFILTERED_VERTEX_COUNT, listAnnotations } from '../../figures/annotation-lookup';
import { isPointInsideContours } from '../../figures/containment';
import type { Annotation, Figure, Point, RealPoint } from '../../figures/figure';
import { mapRealPoint, unmapPoint } from '../../figures/matrix';
import type { Matrix } from '../../figures/matrix';
import { createLazy } from '../../figures/memoize';
import { movePoint } from '../../figures/vector';
import { getWorldWinding } from '../../polygons/polygon-outline';
import { isPointInRectangle } from '../rectangle';
import { getScreenMatrix } from '../scene-context';
import type { SceneContext } from '../scene-context';
import { getLabelArea } from './label-layout';
import { findVisibleSides } from './visible-sides';

/** A figure and the context in which it is labelled. */
export interface LabelFrame {
  readonly figure: Figure;
  readonly context: SceneContext;
  /** Maps the figure's local geometry, and so its annotations, to the screen. */
  readonly matrix: Matrix;
  /** The ascending indexes of the vertices that start a side whose labels can be in view. */
  readonly getVertexIndexes: () => readonly number[];
  /** The annotations at those vertices, or more. */
  readonly getAnnotations: () => readonly Annotation[];
}

/** Points between a line's edge and its label. */
const LINE_GAP = 6;
/** A step in points that leaves the outline without crossing even a thin figure. */
const PROBE_DISTANCE = 0.01;

export function createLabelFrame(figure: Figure, context: SceneContext): LabelFrame {
  const { localGeometry, shape } = figure;
  const { vertices } = localGeometry;
  const matrix = getScreenMatrix(figure, context.viewport);
  const isLong = vertices.length > MAX_UNFILTERED_VERTEX_COUNT;
  const getVertexIndexes = createLazy(() =>
    isLong
      ? findVisibleSides(vertices, matrix, getLabelArea(context))
      : vertices.map((_, index) => index),
  );
  // The user can move a label into view from any side.
  const getAnnotations = createLazy(() =>
    listAnnotations(figure, getVertexIndexes(), Object.keys(shape.labelOverrides)),
  );
  return { figure, context, matrix, getVertexIndexes, getAnnotations };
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
