import type { Figure, Point, ShapeGeometry } from '../figures/figure';
import { sampleEdge, toFloatEdge } from '../figures/float-edge';
import { unmapPoint } from '../figures/matrix';
import { memoizeByIdentity } from '../figures/memoize';
import { toPoint } from '../figures/real-vector';
import { getWorldMatrix } from '../figures/transform';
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
import type { PathCommand, SceneNode, Stroke } from './scene-node';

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

const sampleOutline = memoizeByIdentity(({ contours }: ShapeGeometry): Point[][] =>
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
  const overlays = getOverlayGeometry(figure);
  let lineNodes: readonly SceneNode[] = [];
  let contours: readonly ScreenContour[] = [];
  const addContours = (addedContours: readonly ScreenContour[], stroke: Stroke): void => {
    lineNodes = lineNodes.concat(buildOutlineNodes(addedContours, { stroke }, clip));
    contours = contours.concat(addedContours);
  };
  overlays.forEach((overlay) => {
    if (overlay.extensions.length > 0) {
      addContours(
        overlay.extensions.map((segment) => projectSegment(viewport, segment)),
        createDashedStroke(color, style.overlayWidth * 0.7, EXTENSION_PATTERN),
      );
    }
    addContours(projectOverlay(overlay, figure, context), createStroke(overlay.key, color, style));
  });
  return { lineNodes, markNodes: buildMarks(overlays, color, style, context), contours };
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
  return segments.concat(lines, circles);
}

/** The part of `line` that crosses the figure and reaches the overlay's centres, in world units. */
function trimLine(
  line: Line,
  overlay: OverlayGeometry,
  figure: Figure,
  extensionLength: number,
): Segment {
  const localLine = toLocalLine(line, figure);
  const distances = findCrossings(localLine, sampleOutline(figure.localGeometry))
    .map((point) => getDistanceAlong(localLine, point))
    .concat(
      0,
      overlay.centers.map(({ position }) => getDistanceAlong(line, position)),
    );
  return {
    start: movePoint(line.point, line.direction, Math.min(...distances) - extensionLength),
    end: movePoint(line.point, line.direction, Math.max(...distances) + extensionLength),
  };
}

function toLocalLine({ point, direction }: Line, { transform }: Figure): Line {
  const matrix = getWorldMatrix(transform);
  return {
    point: unmapPoint(matrix, point),
    direction: unmapPoint({ ...matrix, offsetX: 0, offsetY: 0 }, direction),
  };
}

/** The signed distance from the line's point to the foot of `position`. */
function getDistanceAlong({ point, direction }: Line, position: Point): number {
  return getDotProduct(subtractPoints(position, point), direction);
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
  overlays: readonly OverlayGeometry[],
  color: string,
  { overlayWidth }: ShapeStyle,
  context: SceneContext,
): SceneNode[] {
  const { viewport } = context;
  const clip = getClipRectangle(context);
  const size = RIGHT_ANGLE_SIZE - 3 + overlayWidth;
  let commands: readonly PathCommand[] = [];
  const dots: SceneNode[] = [];
  for (const { rightAngles, centers } of overlays) {
    for (const { vertex, firstDirection, secondDirection } of rightAngles) {
      const position = projectPoint(viewport, vertex);
      if (!isPointInRectangle(position, clip)) continue;
      commands = commands.concat(
        createRightAngleCommands(position, flipY(firstDirection), flipY(secondDirection), size),
      );
    }
    for (const center of centers) {
      const position = projectPoint(viewport, center.position);
      if (isPointInRectangle(position, clip))
        dots.push(createDotNode(position, 2.25 + overlayWidth * 0.7, color));
    }
  }
  const stroke = { color, width: overlayWidth * 0.7 };
  return commands.length > 0 ? [{ kind: 'path', commands, stroke }, ...dots] : dots;
}

function flipY({ x, y }: Point): Point {
  return { x, y: -y };
}
