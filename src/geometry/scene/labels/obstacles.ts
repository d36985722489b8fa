import type { Point } from '../../figures/figure';
import { getLength } from '../../figures/vector';
import { flattenContour, isArc } from '../outline';
import type { ScreenContour } from '../outline';
import { FULL_TURN_RADIANS } from '../path-commands';
import { createCenteredRectangle, doRectanglesIntersect } from '../rectangle';
import type { Rectangle } from '../scene-node';

interface Segment extends Rectangle {
  readonly start: Point;
  readonly end: Point;
}

interface Circle extends Rectangle {
  readonly center: Point;
  readonly radius: number;
}

/** A line segment or a whole circle, with its bounding rectangle. */
export type LineObstacle = Segment | Circle;

/** What the labels of one figure avoid. */
export interface Obstacles {
  /** A label never covers the figure's outline or another label. */
  readonly outline: readonly LineObstacle[];
  readonly labels: readonly Rectangle[];
  /** An important label with no free position may cover overlays, other figures and the axes. */
  readonly lines: readonly LineObstacle[];
  readonly strips: readonly Rectangle[];
}

const FLATNESS_TOLERANCE = 1;

/** The parts of `contours` that meet `area`. Every curve but a whole circle becomes segments. */
export function createLineObstacles(
  contours: readonly ScreenContour[],
  area: Rectangle,
): LineObstacle[] {
  const obstacles: LineObstacle[] = [];
  for (const contour of contours) {
    const circle = findCircle(contour);
    if (circle) {
      obstacles.push(circle);
      continue;
    }
    let start: Point | null = null;
    for (const end of flattenContour(contour, area, FLATNESS_TOLERANCE)) {
      const segment = start && createSegment(start, end);
      if (segment && doRectanglesIntersect(segment, area)) obstacles.push(segment);
      start = end;
    }
  }
  return obstacles;
}

function createSegment(start: Point, end: Point): Segment {
  const isRightward = start.x < end.x;
  const isDownward = start.y < end.y;
  return {
    left: isRightward ? start.x : end.x,
    top: isDownward ? start.y : end.y,
    right: isRightward ? end.x : start.x,
    bottom: isDownward ? end.y : start.y,
    start,
    end,
  };
}

function findCircle({ steps }: ScreenContour): Circle | null {
  const arc = steps[0];
  if (!arc || !isArc(arc) || Math.abs(arc.sweepRadians) < FULL_TURN_RADIANS) return null;
  const radius = getLength(arc.xAxis);
  if (radius !== getLength(arc.yAxis)) return null;
  const size = { width: 2 * radius, height: 2 * radius };
  return { ...createCenteredRectangle(arc.center, size), center: arc.center, radius };
}

// The two tests below run for every candidate position, so they inline the rectangle comparison.

export function doesCrossAnyLine(rectangle: Rectangle, lines: readonly LineObstacle[]): boolean {
  const { left, top, right, bottom } = rectangle;
  for (const line of lines) {
    if (line.left > right || line.right < left || line.top > bottom || line.bottom < top) continue;
    if ('start' in line ? doesCrossSegment(rectangle, line) : doesCrossCircle(rectangle, line))
      return true;
  }
  return false;
}

export function doesOverlapAny(
  rectangle: Rectangle,
  others: readonly Rectangle[],
  margin = 0,
): boolean {
  const left = rectangle.left - margin;
  const top = rectangle.top - margin;
  const right = rectangle.right + margin;
  const bottom = rectangle.bottom + margin;
  for (const other of others) {
    if (other.left <= right && other.right >= left && other.top <= bottom && other.bottom >= top)
      return true;
  }
  return false;
}

/** The bounding rectangles overlap, so only the segment's own line can separate the two. */
function doesCrossSegment({ left, top, right, bottom }: Rectangle, segment: Segment): boolean {
  const { start, end } = segment;
  const centerOffset =
    (end.x - start.x) * (top + bottom - 2 * start.y) -
    (end.y - start.y) * (left + right - 2 * start.x);
  const reach =
    (segment.right - segment.left) * (bottom - top) +
    (segment.bottom - segment.top) * (right - left);
  return centerOffset <= reach && centerOffset >= -reach;
}

/** The rectangle's nearest point is inside the circle, and its farthest point outside. */
function doesCrossCircle(
  { left, top, right, bottom }: Rectangle,
  { center: { x, y }, radius }: Circle,
): boolean {
  const farX = Math.max(x - left, right - x);
  const farY = Math.max(y - top, bottom - y);
  if (farX * farX + farY * farY < radius * radius) return false;
  const nearX = Math.max(left - x, 0, x - right);
  const nearY = Math.max(top - y, 0, y - bottom);
  return nearX * nearX + nearY * nearY <= radius * radius;
}
