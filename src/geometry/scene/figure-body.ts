import { getPointsBounds, mergeBounds } from '../figures/bounds';
import { isFullCircle } from '../figures/edges';
import type { Bounds, Figure, ShapeGeometry } from '../figures/figure';
import { createLazy, memoizeByIdentity } from '../figures/memoize';
import { toPoint } from '../figures/real-vector';
import { isRegion } from '../model/shape';
import { getOverlayBounds } from '../overlays/overlay-geometry';
import { FILL_OPACITY, resolveColor } from './colors';
import { LABEL_REACH, getLabelArea } from './labels/label-layout';
import { countObstacles, createLineObstacles, groupObstacles } from './labels/obstacles';
import type { Obstacle } from './labels/obstacles';
import { createDashedStroke, createDotNode } from './marks';
import { buildOutlineNodes, getScreenContours, isArc } from './outline';
import type { ScreenContour } from './outline';
import { buildOverlayScene } from './overlay-nodes';
import {
  doRectanglesIntersect,
  expandRectangle,
  getRectangleCenter,
  getRectangleSize,
  isPointInRectangle,
  projectBounds,
} from './rectangle';
import { getClipRectangle, projectRealPoint } from './scene-context';
import type { SceneContext } from './scene-context';
import type { Fill, Rectangle, SceneNode, Stroke } from './scene-node';
import type { Viewport } from './viewport';

/** A figure on the screen, without its labels. */
export interface FigureBody {
  readonly figure: Figure;
  /** Encloses the outline and the overlays. */
  readonly rectangle: Rectangle;
  /** Encloses every point that a label of the figure can reach. */
  readonly reach: Rectangle;
  readonly contours: readonly ScreenContour[];
  /** The fill and the overlays' lines. */
  readonly interiorNodes: readonly SceneNode[];
  readonly overlayMarkNodes: readonly SceneNode[];
  readonly outlineNodes: readonly SceneNode[];
  readonly canFitLabels: () => boolean;
  readonly getOutlineObstacles: () => readonly Obstacle[];
  readonly getOverlayObstacles: () => readonly Obstacle[];
  /** The outline and the overlays, as the labels of other figures meet them. */
  readonly getLineObstacle: () => Obstacle;
}

const REGION_FILL_OPACITY = 0.3;
const OUTLINE_DASH_PATTERN = [2.4, 2.8];
/** Below this size in points, a figure has no marks or labels. */
const MIN_DETAILED_SIZE = 40;
/** A small circle in a region is a hole, whose given size is labelled beside it. */
const MIN_LABELED_HOLE_SIZE = 6;
/** With more of its edges in view, a polygon has no labels. */
const MAX_LABELED_EDGE_COUNT = 64;

/** Null for a figure out of view. A region's part is not filled, so only the region is shaded. */
export function buildFigureBody(
  figure: Figure,
  context: SceneContext,
  isRegionPart: boolean,
  reach = getFigureReach(figure, context.viewport),
): FigureBody | null {
  const { viewport } = context;
  const clip = getClipRectangle(context);
  if (!doRectanglesIntersect(reach, clip)) return null;

  const labelArea = getLabelArea(context);
  const outlineRectangle = projectBounds(viewport, figure.bounds);
  const rectangle = projectBounds(viewport, getBodyBounds(figure));
  const size = getRectangleSize(rectangle);
  const contours = getScreenContours(figure, viewport);
  const overlays = buildOverlayScene(figure, context);
  const fill = isRegionPart ? undefined : getFill(figure, context);
  // The same array lets the fill and the stroke share their path commands.
  const closedContours = contours.every(isClosed) ? contours : contours.filter(isClosed);
  const fillNodes: SceneNode[] = fill ? buildOutlineNodes(closedContours, { fill }, clip) : [];
  const getOutlineObstacles = createLazy(() => createLineObstacles(contours, labelArea));
  const getOverlayObstacles = createLazy(() => createLineObstacles(overlays.contours, labelArea));
  const vertexCount = figure.localGeometry.vertices.length;
  const isPoint = contours.length === 0 && vertexCount === 1;
  const isHole = isRegionPart && isCircle(figure.localGeometry);
  return {
    figure,
    rectangle,
    reach,
    contours,
    interiorNodes: fillNodes.concat(overlays.lineNodes),
    overlayMarkNodes: overlays.markNodes,
    outlineNodes: buildStrokeNodes(figure, contours, outlineRectangle, context),
    canFitLabels: () =>
      (isPoint || size >= (isHole ? MIN_LABELED_HOLE_SIZE : MIN_DETAILED_SIZE)) &&
      (vertexCount <= MAX_LABELED_EDGE_COUNT ||
        (!hasManyVerticesIn(labelArea, contours) &&
          countObstacles(getOutlineObstacles()) <= MAX_LABELED_EDGE_COUNT)),
    getOutlineObstacles,
    getOverlayObstacles,
    getLineObstacle: createLazy(() =>
      groupObstacles(getOutlineObstacles().concat(getOverlayObstacles())),
    ),
  };
}

/** The `reach` of the figure's body. */
export function getFigureReach(figure: Figure, viewport: Viewport): Rectangle {
  const rectangle = projectBounds(viewport, getBodyBounds(figure));
  return expandRectangle(rectangle, LABEL_REACH + getMaxLabelOffset(figure));
}

function isCircle({ contours }: ShapeGeometry): boolean {
  return contours.length === 1 && contours.every(({ edges }) => edges.every(isFullCircle));
}

function isClosed(contour: ScreenContour): boolean {
  return contour.isClosed;
}

/** Stops at the limit, so that a polygon far above it is not turned into obstacles. */
function hasManyVerticesIn(area: Rectangle, contours: readonly ScreenContour[]): boolean {
  let vertexCount = 0;
  return contours.some(({ steps }) =>
    steps.some(
      (step) =>
        !isArc(step) && isPointInRectangle(step, area) && ++vertexCount > MAX_LABELED_EDGE_COUNT,
    ),
  );
}

/** The centre of an arc or segment lies outside its outline, and its radius is drawn from there. */
const getBodyBounds = memoizeByIdentity((figure: Figure): Bounds => {
  const bounds = getOverlayBounds(figure);
  const center = figure.localGeometry.vertices.length === 2 ? figure.center : null;
  return center ? mergeBounds(bounds, getPointsBounds([toPoint(center)])) : bounds;
});

function getMaxLabelOffset({ shape }: Figure): number {
  let maxOffset = 0;
  for (const { offset } of Object.values(shape.labelOverrides)) {
    if (offset) maxOffset = Math.max(maxOffset, Math.abs(offset.x), Math.abs(offset.y));
  }
  return maxOffset;
}

function getFill({ shape }: Figure, { scheme }: SceneContext): Fill | undefined {
  const { fillColor } = shape.style;
  if (fillColor === null) return undefined;
  const opacity = isRegion(shape) ? REGION_FILL_OPACITY : FILL_OPACITY;
  return { color: resolveColor(fillColor, scheme), opacity };
}

function buildStrokeNodes(
  figure: Figure,
  contours: readonly ScreenContour[],
  rectangle: Rectangle,
  context: SceneContext,
): SceneNode[] {
  const { style } = figure.shape;
  const { strokeWidth: width } = style;
  // A region's outline runs along its parts, which draw it in their own styles.
  if (isRegion(figure.shape)) return [];
  const color = resolveColor(style.strokeColor, context.scheme);
  const clip = getClipRectangle(context);
  const size = getRectangleSize(rectangle);
  // Skia strokes an outline that is smaller than its line width unreliably.
  if (contours.length > 0 && size < width) {
    return [createDotNode(getRectangleCenter(rectangle), (size + width) / 2, color)];
  }
  const stroke: Stroke = style.isDashed
    ? createDashedStroke(color, width, OUTLINE_DASH_PATTERN)
    : { color, width };
  const nodes: SceneNode[] = buildOutlineNodes(contours, { stroke }, clip);
  if (contours.some(({ isClosed }) => isClosed)) return nodes;
  for (const vertex of figure.vertices) {
    const position = projectRealPoint(context.viewport, vertex.position);
    if (isPointInRectangle(position, clip))
      nodes.push(createDotNode(position, 2 + 0.7 * width, color));
  }
  return nodes;
}
