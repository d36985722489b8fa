import type { Figure, Point } from '../figures/figure';
import { sampleEdge, toFloatEdge } from '../figures/float-edge';
import { memoizeByIdentity } from '../figures/memoize';
import { toPoint } from '../figures/real-vector';
import { getDotProduct, interpolatePoints, movePoint, subtractPoints } from '../figures/vector';
import type { OverlayKey, ShapeStyle } from '../model/shape';
import type { Line, OverlayGeometry, Segment } from '../overlays/overlay';
import { getOverlayGeometry } from '../overlays/overlay-geometry';
import { forEachSegment } from './clipping';
import { resolveColor } from './colors';
import {
  EXTENSION_PATTERN,
  RIGHT_ANGLE_SIZE,
  createDashedStroke,
  createDotNode,
  createRightAngleCommands,
} from './marks';
import { buildOutlineNodes, createArcContour, projectSegment } from './outline';
import type { ScreenContour } from './outline';
import { createCircularArc } from './path-commands';
import { isPointInRectangle } from './rectangle';
import { getClipRectangle, projectPoint } from './scene-context';
import type { SceneContext } from './scene-context';
import type { SceneNode, Stroke } from './scene-node';

export interface OverlayScene {
  readonly lineNodes: readonly SceneNode[];
  /** Right-angle marks and the dots of centres. */
  readonly markNodes: readonly SceneNode[];
  /** The drawn lines and circles, which labels avoid. */
  readonly contours: readonly ScreenContour[];
}

/** Dash and gap lengths in line widths. The incircle is solid, and the grid is part of the background. */
const DASH_PATTERNS: Partial<Record<OverlayKey, readonly number[]>> = {
  altitudes: [9, 2.6],
  medians: [3, 3],
  angleBisectors: [0, 2.6],
  perpBisectors: [6, 2.6, 0, 2.6],
  circumcircle: [1.6, 3],
  symmetryAxes: [10, 2.6, 0, 2.6, 0, 2.6],
};

/** Points by which an infinite line is drawn past the figure and its marked centres. */
const LINE_EXTENSION_LENGTH = 22;

const CURVE_SAMPLE_COUNT = 32;
const CROSSING_TOLERANCE = 1e-6;

const EMPTY_OVERLAY_SCENE: OverlayScene = { lineNodes: [], markNodes: [], contours: [] };

const sampleOutline = memoizeByIdentity(({ contours }: Figure): Point[][] =>
  contours.flatMap(({ edges }) =>
    edges.map((edge) =>
      edge.kind === 'line'
        ? [toPoint(edge.start), toPoint(edge.end)]
        : sampleEdge(toFloatEdge(edge), CURVE_SAMPLE_COUNT),
    ),
  ),
);

export function buildOverlayScene(figure: Figure, context: SceneContext): OverlayScene {
  if (figure.shape.overlays.length === 0) return EMPTY_OVERLAY_SCENE;
  const { viewport, scheme } = context;
  const { style } = figure.shape;
  const clip = getClipRectangle(context);
  const color = resolveColor(style.overlayColor, scheme);
  const extensionStroke = createDashedStroke(color, style.overlayWidth * 0.7, EXTENSION_PATTERN);
  const lineNodes: SceneNode[] = [];
  const markNodes: SceneNode[] = [];
  const contours: ScreenContour[] = [];
  for (const overlay of getOverlayGeometry(figure)) {
    const lines = projectOverlay(overlay, figure, context);
    const extensions = overlay.extensions.map((segment) => projectSegment(viewport, segment));
    lineNodes.push(
      ...buildOutlineNodes(extensions, { stroke: extensionStroke }, clip),
      ...buildOutlineNodes(lines, { stroke: createStroke(overlay.key, color, style) }, clip),
    );
    markNodes.push(...buildMarks(overlay, color, style, context));
    contours.push(...lines, ...extensions);
  }
  return { lineNodes, markNodes, contours };
}

function createStroke(key: OverlayKey, color: string, { overlayWidth }: ShapeStyle): Stroke {
  const pattern = DASH_PATTERNS[key];
  return pattern
    ? createDashedStroke(color, overlayWidth, pattern)
    : { color, width: overlayWidth };
}

function projectOverlay(
  overlay: OverlayGeometry,
  figure: Figure,
  { viewport }: SceneContext,
): ScreenContour[] {
  const circles = overlay.circles.map(({ center, radius }) => {
    const arc = createCircularArc(projectPoint(viewport, center), radius * viewport.pointsPerUnit);
    return createArcContour(arc, true);
  });
  const lines = overlay.lines.map((line) =>
    projectSegment(
      viewport,
      trimLine(line, overlay, figure, LINE_EXTENSION_LENGTH / viewport.pointsPerUnit),
    ),
  );
  const segments = overlay.segments.map((segment) => projectSegment(viewport, segment));
  return [...segments, ...lines, ...circles];
}

/** The part of `line` that crosses the figure and reaches the overlay's centres, in world units. */
function trimLine(
  line: Line,
  overlay: OverlayGeometry,
  figure: Figure,
  extensionLength: number,
): Segment {
  const distances = findCrossings(line, sampleOutline(figure))
    .concat(
      line.point,
      overlay.centers.map(({ position }) => position),
    )
    .map((point) => getDotProduct(subtractPoints(point, line.point), line.direction));
  return {
    start: movePoint(line.point, line.direction, Math.min(...distances) - extensionLength),
    end: movePoint(line.point, line.direction, Math.max(...distances) + extensionLength),
  };
}

/** Where `polylines` meet the line. */
function findCrossings({ point, direction }: Line, polylines: readonly Point[][]): Point[] {
  const getOffset = ({ x, y }: Point): number =>
    direction.x * (y - point.y) - direction.y * (x - point.x);
  const crossings: Point[] = [];
  for (const polyline of polylines) {
    forEachSegment(polyline, (start, end) => {
      const startOffset = getOffset(start);
      const fraction = startOffset / (startOffset - getOffset(end));
      if (Math.abs(fraction - 0.5) <= 0.5 + CROSSING_TOLERANCE) {
        crossings.push(interpolatePoints(start, end, fraction));
      }
    });
  }
  return crossings;
}

function buildMarks(
  overlay: OverlayGeometry,
  color: string,
  { overlayWidth }: ShapeStyle,
  context: SceneContext,
): SceneNode[] {
  const clip = getClipRectangle(context);
  const commands = overlay.rightAngles.flatMap(({ vertex, firstDirection, secondDirection }) => {
    const position = projectPoint(context.viewport, vertex);
    if (!isPointInRectangle(position, clip)) return [];
    const size = RIGHT_ANGLE_SIZE - 3 + overlayWidth;
    return createRightAngleCommands(position, flipY(firstDirection), flipY(secondDirection), size);
  });
  const dots = overlay.centers
    .map(({ position }) => projectPoint(context.viewport, position))
    .filter((position) => isPointInRectangle(position, clip))
    .map((position) => createDotNode(position, 2.25 + overlayWidth * 0.7, color));
  const stroke = { color, width: overlayWidth * 0.7 };
  return commands.length > 0 ? [{ kind: 'path', commands, stroke }, ...dots] : dots;
}

function flipY({ x, y }: Point): Point {
  return { x, y: -y };
}
