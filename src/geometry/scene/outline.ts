import { RADIANS_PER_DEGREE } from '../exact/angle-units';
import type { Contour, Edge, Figure, Point } from '../figures/figure';
import { IdentityCache } from '../figures/identity-cache';
import { getDeterminant, mapRealPoint, mapVector } from '../figures/matrix';
import type { Matrix } from '../figures/matrix';
import { memoizeByIdentity } from '../figures/memoize';
import { toPoint } from '../figures/real-vector';
import { rotateVector, subtractPoints } from '../figures/vector';
import type { Segment } from '../overlays/overlay';
import { clipPolygon, clipPolyline } from './clipping';
import { getCommandsRectangle } from './node-bounds';
import {
  FULL_TURN_RADIANS,
  appendArc,
  createCircularArc,
  createPolygonCommands,
  getArcPoint,
  getMaxRadius,
} from './path-commands';
import type { ScreenArc } from './path-commands';
import {
  doRectanglesIntersect,
  expandRectangle,
  getSegmentRectangle,
  isRectangleInside,
} from './rectangle';
import { getScreenMatrix, projectPoint } from './scene-context';
import type { Fill, PathCommand, PathNode, Rectangle, Stroke } from './scene-node';
import type { Viewport } from './viewport';

/** A contour in screen points: from `start`, each step is a line to a point, or an arc. */
export interface ScreenContour {
  readonly start: Point;
  readonly steps: readonly (Point | ScreenArc)[];
  readonly isClosed: boolean;
}

interface ProjectedFigure {
  readonly viewport: Viewport;
  readonly contours: readonly ScreenContour[];
}

export interface OutlineStyle {
  readonly fill?: Fill;
  readonly stroke?: Stroke;
}

/** An outline within this many points of the clip rectangle is drawn whole, with true curves. */
const UNCLIPPED_MARGIN = 600;
/** Keeps the caps and joins of a clipped stroke out of view. */
const STROKE_MARGIN = 16;
const FLATNESS_TOLERANCE = 0.02;
const MAX_SUBDIVISION_DEPTH = 40;

/** A figure's fill, stroke and selection glow have the same path. */
const getContourPath = memoizeByIdentity((contours: readonly ScreenContour[]) => {
  const commands = createContourCommands(contours);
  return { commands, rectangle: getCommandsRectangle(commands) };
});

/** The points of a contour that has no arc. Its fill, stroke, glow and obstacles all need them. */
const findPolyline = memoizeByIdentity(
  ({ start, steps }: ScreenContour): readonly Point[] | null =>
    steps.every((step): step is Point => !isArc(step)) ? [start].concat(steps) : null,
);

const screenContours = new IdentityCache<Figure, ProjectedFigure>();

/** The same array for the figure's body and for its highlights, so that they share one path. */
export function getScreenContours(figure: Figure, viewport: Viewport): readonly ScreenContour[] {
  const cached = screenContours.get(figure);
  if (cached?.viewport === viewport) return cached.contours;
  const matrix = getScreenMatrix(figure, viewport);
  const contours = figure.localGeometry.contours.map((contour) => projectContour(matrix, contour));
  screenContours.set(figure, { viewport, contours });
  return contours;
}

function projectContour(matrix: Matrix, { edges, isClosed }: Contour): ScreenContour {
  const steps = edges.map((edge) =>
    edge.kind === 'line' ? mapRealPoint(matrix, edge.end) : projectArc(matrix, edge),
  );
  const [firstEdge] = edges;
  if (firstEdge === undefined) return { start: { x: 0, y: 0 }, steps, isClosed };
  const start =
    firstEdge.kind === 'line'
      ? mapRealPoint(matrix, firstEdge.start)
      : createArcContour(projectArc(matrix, firstEdge)).start;
  return { start, steps, isClosed };
}

/** `matrix` is the `getScreenMatrix` of the figure whose local geometry has `edge`. */
export function projectArc(matrix: Matrix, edge: Exclude<Edge, { kind: 'line' }>): ScreenArc {
  const center = mapRealPoint(matrix, edge.center);
  const determinant = getDeterminant(matrix);
  // The y axis flips, so counterclockwise angles become negative unless the figure is reflected.
  const orientation = Math.sign(determinant);
  if (edge.kind === 'arc') {
    const start = mapVector(matrix, subtractPoints(toPoint(edge.start), toPoint(edge.center)));
    return createCircularArc(
      center,
      edge.radius.float * Math.sqrt(Math.abs(determinant)),
      Math.atan2(start.y, start.x),
      orientation * edge.sweepDegrees.float * RADIANS_PER_DEGREE,
    );
  }
  const mapAxis = (axis: Point): Point =>
    mapVector(matrix, rotateVector(axis, edge.rotationDegrees.float));
  return {
    center,
    xAxis: mapAxis({ x: edge.semiAxisX.float, y: 0 }),
    yAxis: mapAxis({ x: 0, y: orientation * edge.semiAxisY.float }),
    startRadians: 0,
    sweepRadians: FULL_TURN_RADIANS,
  };
}

export function createArcContour(arc: ScreenArc, isClosed = false): ScreenContour {
  return { start: getArcPoint(arc, arc.startRadians), steps: [arc], isClosed };
}

export function createSegmentContour(start: Point, end: Point): ScreenContour {
  return { start, steps: [end], isClosed: false };
}

export function projectSegment(viewport: Viewport, segment: Segment): ScreenContour {
  return createSegmentContour(
    projectPoint(viewport, segment.start),
    projectPoint(viewport, segment.end),
  );
}

/**
 * Draws `contours`. Skia's coordinates are 32-bit floats and its dashes cost in proportion to the
 * path's length, so an outline that reaches far beyond `clip` is flattened and clipped here.
 */
export function buildOutlineNodes(
  contours: readonly ScreenContour[],
  { fill, stroke }: OutlineStyle,
  clip: Rectangle,
): PathNode[] {
  if (contours.length === 0) return [];
  const { rectangle, commands } = getContourPath(contours);
  if (isRectangleInside(rectangle, expandRectangle(clip, UNCLIPPED_MARGIN))) {
    return [{ kind: 'path', commands, fill, stroke }];
  }
  const area = expandRectangle(clip, STROKE_MARGIN);
  const polylines = contours.map((contour) => flattenContour(contour, area, FLATNESS_TOLERANCE));
  const nodes: PathNode[] = [];
  if (fill) {
    const clippedCommands = polylines.flatMap((points) =>
      createPolygonCommands(clipPolygon(points, area)),
    );
    nodes.push({ kind: 'path', commands: clippedCommands, fill });
  }
  if (stroke) {
    const dashPeriod = stroke.dash?.reduce((sum, length) => sum + length, 0);
    const clippedCommands = polylines.flatMap((points) => clipPolyline(points, area, dashPeriod));
    nodes.push({ kind: 'path', commands: clippedCommands, stroke });
  }
  return nodes.filter((node) => node.commands.length > 0);
}

function createContourCommands(contours: readonly ScreenContour[]): PathCommand[] {
  const commands: PathCommand[] = [];
  for (const { start, steps, isClosed } of contours) {
    commands.push(['M', start.x, start.y]);
    for (const step of steps) {
      if (isArc(step)) appendArc(commands, step);
      else commands.push(['L', step.x, step.y]);
    }
    if (isClosed) commands.push(['Z']);
  }
  return commands;
}

/** A polyline that follows `contour` within `tolerance` inside `area`, and coarsely outside it. */
export function flattenContour(
  contour: ScreenContour,
  area: Rectangle,
  tolerance: number,
): readonly Point[] {
  const polyline = findPolyline(contour);
  if (polyline) return polyline;
  const points = [contour.start];
  for (const step of contour.steps) {
    if (isArc(step)) flattenArc(points, step, area, tolerance);
    else points.push(step);
  }
  return points;
}

function flattenArc(points: Point[], arc: ScreenArc, area: Rectangle, tolerance: number): void {
  const radius = getMaxRadius(arc);

  function appendPart(start: Point, startRadians: number, sweep: number, depth: number): Point {
    const end = getArcPoint(arc, startRadians + sweep);
    const sagitta = 2 * radius * Math.sin(sweep / 4) ** 2;
    const isFlat = sagitta <= tolerance || depth === MAX_SUBDIVISION_DEPTH;
    if (isFlat || !doRectanglesIntersect(getSegmentRectangle(start, end, sagitta), area)) {
      points.push(end);
      return end;
    }
    const middle = appendPart(start, startRadians, sweep / 2, depth + 1);
    return appendPart(middle, startRadians + sweep / 2, sweep / 2, depth + 1);
  }

  appendPart(getArcPoint(arc, arc.startRadians), arc.startRadians, arc.sweepRadians, 0);
}

export function isArc(step: Point | ScreenArc): step is ScreenArc {
  return 'center' in step;
}
