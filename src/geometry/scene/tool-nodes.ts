import type { Real } from '../exact/real';
import type { Point, RealPoint } from '../figures/figure';
import { getRealDistance } from '../figures/real-vector';
import {
  getDistance,
  getDotProduct,
  getMidpoint,
  getUnitDirection,
  movePoint,
  scalePoint,
  subtractPoints,
} from '../figures/vector';
import { DEFAULT_STYLE } from '../model/shape';
import { createRow, createSymbol, createText } from '../notation/math-builders';
import { getAxisStrips } from './axes';
import { FILL_OPACITY } from './colors';
import {
  combineAnchors,
  createSegmentAnchor,
  getUpwardNormal,
  restrictAnchor,
} from './labels/anchors';
import type { LabelAnchor } from './labels/anchors';
import { buildLabelNodes, createLabelObstacle, positionLabels } from './labels/label-layout';
import type { LabelRequest } from './labels/label-layout';
import { createValueContent, typesetLabel } from './labels/label-text';
import { createLineObstacles } from './labels/obstacles';
import { createDashedStroke, createDotNode } from './marks';
import { buildOutlineNodes, createSegmentContour } from './outline';
import type { ScreenContour } from './outline';
import { PALETTES } from './palette';
import { createCircleCommands } from './path-commands';
import { createCenteredRectangle, isPointInRectangle, isRectangleInside } from './rectangle';
import { getClipRectangle, getScreenRectangle, projectRealPoint } from './scene-context';
import type { SceneContext } from './scene-context';
import type { Rectangle, SceneNode } from './scene-node';
import type { Size } from './viewport';

const FONT_SIZE = DEFAULT_STYLE.annotationSize;
const LABEL_GAP = 7;
/** Only the latest edges of a long polyline show their lengths. */
const MAX_LENGTH_LABEL_COUNT = 24;
const MIN_LABELED_LENGTH = 12;

/** The polygon of the Draw tool, with its edge lengths. The first point is the one that closes it. */
export function buildDrawPreview(points: readonly RealPoint[], context: SceneContext): SceneNode[] {
  const positions = points.map((point) => projectRealPoint(context.viewport, point));
  const [first] = positions;
  const last = positions[positions.length - 1];
  if (!first || !last) return [];
  const { accent, canvasBackground } = PALETTES[context.scheme];
  const clip = getClipRectangle(context);
  const polyline: ScreenContour = { start: first, steps: positions.slice(1), isClosed: false };
  const canClose = points.length >= 3;
  const closingEdge = canClose ? [createSegmentContour(last, first)] : [];
  const nodes: SceneNode[] = [
    ...buildOutlineNodes([polyline], { fill: { color: accent, opacity: FILL_OPACITY } }, clip),
    ...buildOutlineNodes(closingEdge, { stroke: createDashedStroke(accent, 1.25, [2.5, 4]) }, clip),
    ...buildOutlineNodes(
      [polyline],
      { stroke: { color: accent, width: DEFAULT_STYLE.strokeWidth } },
      clip,
    ),
  ];
  positions.forEach((position, index) => {
    if (!isPointInRectangle(position, clip)) return;
    const isClosingPoint = index === 0 && canClose;
    nodes.push({
      kind: 'path',
      commands: createCircleCommands(position, isClosingPoint ? 9 : 4.5),
      fill: { color: index === positions.length - 1 ? accent : canvasBackground },
      stroke: { color: accent, width: 2.25 },
    });
  });
  const requests = requestEdgeLengths(points.slice(-MAX_LENGTH_LABEL_COUNT - 1), context);
  return nodes.concat(buildToolLabels(requests, [polyline], [], context));
}

/** The latest edge comes first, so its label has priority. */
function requestEdgeLengths(points: readonly RealPoint[], context: SceneContext): LabelRequest[] {
  const { viewport, displayOptions, measureText } = context;
  const middle = points
    .map((point) => projectRealPoint(viewport, point))
    .reduce((sum, position) => movePoint(sum, position, 1 / points.length), { x: 0, y: 0 });
  const requests: LabelRequest[] = [];
  points.forEach((point, index) => {
    const previousPoint = points[index - 1];
    if (!previousPoint) return;
    const start = projectRealPoint(viewport, previousPoint);
    const end = projectRealPoint(viewport, point);
    if (getDistance(start, end) < MIN_LABELED_LENGTH) return;
    const content = createValueContent(
      getRealDistance(previousPoint, point),
      'length',
      displayOptions,
    );
    const label = typesetLabel(content, 'sansMedium', FONT_SIZE, measureText);
    requests.unshift({
      key: `edge:${index}`,
      label,
      color: PALETTES[context.scheme].text,
      anchor: preferScreen(createOuterAnchor(start, end, middle), label, context),
      fallback: 'coverLines',
    });
  });
  return requests;
}

/** The Coordinates tool's points and, with two, their segment, its midpoint, Δx and Δy. */
export function buildPointPair(
  points: readonly RealPoint[],
  labelBoxes: readonly Rectangle[],
  context: SceneContext,
): SceneNode[] {
  const { viewport, displayOptions, measureText } = context;
  const color = PALETTES[context.scheme].overlay;
  const clip = getClipRectangle(context);
  const buildDot = (center: Point, radius: number): SceneNode[] =>
    isPointInRectangle(center, clip) ? [createDotNode(center, radius, color)] : [];
  const dots = points.flatMap((point) => buildDot(projectRealPoint(viewport, point), 7.5));
  const [from, to] = points;
  if (!from || !to) return dots;

  const start = projectRealPoint(viewport, from);
  const end = projectRealPoint(viewport, to);
  const corner = { x: start.x, y: end.y };
  const middle = getMidpoint(start, end);
  const requestDelta = (axis: string, delta: Real, legEnd: Point): LabelRequest[] => {
    if (delta.isZero()) return [];
    const symbol = createRow(createText('Δ'), createSymbol(axis));
    const content = createValueContent(delta, 'length', displayOptions, symbol);
    const label = typesetLabel(content, 'sansMedium', FONT_SIZE, measureText);
    const anchor = preferScreen(createOuterAnchor(corner, legEnd, middle), label, context);
    return [{ key: axis, label, color, anchor, fallback: 'show' }];
  };
  const requests = [
    ...requestDelta('x', to.x.subtract(from.x), end),
    ...requestDelta('y', to.y.subtract(from.y), start),
  ];
  const segment = createSegmentContour(start, end);
  const legs: ScreenContour = { start, steps: [corner, end], isClosed: false };
  return [
    ...buildOutlineNodes([legs], { stroke: createDashedStroke(color, 1.5, [2.4, 3.2]) }, clip),
    ...buildOutlineNodes([segment], { stroke: { color, width: 3 } }, clip),
    ...buildDot(middle, 4),
    ...dots,
    ...buildToolLabels(requests, [segment, legs], labelBoxes, context),
  ];
}

/** Beside a segment, on the side that faces away from `innerPoint`. */
function createOuterAnchor(start: Point, end: Point, innerPoint: Point): LabelAnchor {
  const normal = getUpwardNormal(getUnitDirection(start, end));
  const isInward = getDotProduct(normal, subtractPoints(innerPoint, start)) > 0.01;
  return createSegmentAnchor(start, end, isInward ? scalePoint(normal, -1) : normal, LABEL_GAP);
}

/** Tries first the candidates at which a label of `size` is wholly on screen. */
function preferScreen(anchor: LabelAnchor, size: Size, context: SceneContext): LabelAnchor {
  const screen = getScreenRectangle(context);
  const isOnScreen = (center: Point): boolean =>
    isRectangleInside(createCenteredRectangle(center, size), screen);
  return combineAnchors(restrictAnchor(anchor, isOnScreen), anchor);
}

function buildToolLabels(
  requests: readonly LabelRequest[],
  contours: readonly ScreenContour[],
  labels: readonly Rectangle[],
  context: SceneContext,
): SceneNode[] {
  const lines = createLineObstacles(contours, getClipRectangle(context));
  const obstacles = {
    hard: lines.concat(labels.map(createLabelObstacle)),
    soft: getAxisStrips(context),
  };
  return buildLabelNodes(positionLabels(requests, obstacles, context), context);
}
