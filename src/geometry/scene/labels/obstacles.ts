import { getPointsBounds } from '../../figures/bounds';
import type { Point } from '../../figures/figure';
import { createLazy } from '../../figures/memoize';
import { getLength } from '../../figures/vector';
import { flattenContour, isArc } from '../outline';
import type { ScreenContour } from '../outline';
import { FULL_TURN_RADIANS } from '../path-commands';
import { doRectanglesIntersect } from '../rectangle';
import type { Rectangle } from '../scene-node';

/**
 * What a label avoids, given by its bounding rectangle: all of its area, one of its diagonals, the
 * circle inscribed in it, or a group of members. Every kind has the same properties, because
 * Hermes reads objects of one shape much faster than mixed ones.
 */
export interface Obstacle extends Rectangle {
  readonly kind: 'area' | 'descendingLine' | 'ascendingLine' | 'circle' | 'group';
  readonly getMembers: () => readonly Obstacle[];
}

/** What the labels of one figure avoid. */
export interface Obstacles {
  /** The figure's outline and other labels, which a label never covers. */
  readonly hard: readonly Obstacle[];
  /** Overlays, other figures and the axes, which an important label with no free position may cover. */
  readonly soft: readonly Obstacle[];
}

const FLATNESS_TOLERANCE = 1;
/** A longer polyline is split into groups of this many segments. */
const GROUP_SEGMENT_COUNT = 24;

const getNoMembers = (): readonly Obstacle[] => [];

function createObstacle(
  kind: Obstacle['kind'],
  left: number,
  top: number,
  right: number,
  bottom: number,
  getMembers = getNoMembers,
): Obstacle {
  return { left, top, right, bottom, kind, getMembers };
}

export function createAreaObstacle({ left, top, right, bottom }: Rectangle, margin = 0): Obstacle {
  return createObstacle('area', left - margin, top - margin, right + margin, bottom + margin);
}

/** Lets one comparison rule out all of `members`. An empty group meets nothing. */
export function groupObstacles(members: readonly Obstacle[]): Obstacle {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const member of members) {
    if (member.left < left) left = member.left;
    if (member.top < top) top = member.top;
    if (member.right > right) right = member.right;
    if (member.bottom > bottom) bottom = member.bottom;
  }
  return createObstacle('group', left, top, right, bottom, () => members);
}

/** The parts of `contours` that meet `area`. Every curve but a whole circle becomes segments. */
export function createLineObstacles(
  contours: readonly ScreenContour[],
  area: Rectangle,
): Obstacle[] {
  const obstacles: Obstacle[] = [];
  for (const contour of contours) {
    const circle = findCircle(contour);
    if (circle) {
      obstacles.push(circle);
      continue;
    }
    const points = flattenContour(contour, area, FLATNESS_TOLERANCE);
    if (points.length <= GROUP_SEGMENT_COUNT) appendSegments(obstacles, points, area);
    else appendSegmentGroups(obstacles, points, area);
  }
  return obstacles;
}

function appendSegments(obstacles: Obstacle[], points: readonly Point[], area: Rectangle): void {
  let start: Point | null = null;
  for (const end of points) {
    const segment = start && createSegment(start, end);
    if (segment && doRectanglesIntersect(segment, area)) obstacles.push(segment);
    start = end;
  }
}

/** A group creates its segments only when a label comes near it. */
function appendSegmentGroups(
  obstacles: Obstacle[],
  points: readonly Point[],
  area: Rectangle,
): void {
  for (let index = 0; index < points.length - 1; index += GROUP_SEGMENT_COUNT) {
    const groupPoints = points.slice(index, index + GROUP_SEGMENT_COUNT + 1);
    const { minX, minY, maxX, maxY } = getPointsBounds(groupPoints);
    const getSegments = createLazy(() => {
      const segments: Obstacle[] = [];
      appendSegments(segments, groupPoints, area);
      return segments;
    });
    const group = createObstacle('group', minX, minY, maxX, maxY, getSegments);
    if (doRectanglesIntersect(group, area)) obstacles.push(group);
  }
}

/** The number of `obstacles`, with each group counted by its members. */
export function countObstacles(obstacles: readonly Obstacle[]): number {
  return obstacles.reduce(
    (count, { kind, getMembers }) => count + (kind === 'group' ? getMembers().length : 1),
    0,
  );
}

function createSegment(start: Point, end: Point): Obstacle {
  const leftEnd = start.x < end.x ? start : end;
  const rightEnd = leftEnd === start ? end : start;
  return leftEnd.y < rightEnd.y
    ? createObstacle('descendingLine', leftEnd.x, leftEnd.y, rightEnd.x, rightEnd.y)
    : createObstacle('ascendingLine', leftEnd.x, rightEnd.y, rightEnd.x, leftEnd.y);
}

function findCircle({ steps }: ScreenContour): Obstacle | null {
  const arc = steps[0];
  if (!arc || !isArc(arc) || Math.abs(arc.sweepRadians) < FULL_TURN_RADIANS) return null;
  const radius = getLength(arc.xAxis);
  if (radius !== getLength(arc.yAxis)) return null;
  const { x, y } = arc.center;
  return createObstacle('circle', x - radius, y - radius, x + radius, y + radius);
}

/** The first of `obstacles` that meets the rectangle; for a group, the member that does. */
export function findObstacle(
  { left, top, right, bottom }: Rectangle,
  obstacles: readonly Obstacle[],
): Obstacle | null {
  return findObstacleWithin(left, top, right, bottom, obstacles);
}

/**
 * `findObstacle` for every candidate position of every label. It takes no rectangle, inlines its
 * comparisons, and avoids `for…of`, which keeps Hermes from optimizing a function.
 */
export function findObstacleWithin(
  left: number,
  top: number,
  right: number,
  bottom: number,
  obstacles: readonly Obstacle[],
): Obstacle | null {
  const count = obstacles.length;
  for (let index = 0; index < count; index++) {
    const obstacle = obstacles[index];
    if (!obstacle || obstacle.left > right || obstacle.right < left) continue;
    if (obstacle.top > bottom || obstacle.bottom < top) continue;
    const { kind } = obstacle;
    if (kind === 'area') return obstacle;
    if (kind === 'group') {
      const member = findObstacleWithin(left, top, right, bottom, obstacle.getMembers());
      if (member) return member;
    } else if (kind === 'circle') {
      if (doesCrossCircle({ left, top, right, bottom }, obstacle)) return obstacle;
    } else {
      // The bounding rectangles overlap, so only the diagonal's own line can separate the two.
      const width = obstacle.right - obstacle.left;
      const height = obstacle.bottom - obstacle.top;
      const offsetX = height * (left + right - obstacle.left - obstacle.right);
      const offsetY = width * (top + bottom - obstacle.top - obstacle.bottom);
      const offset = kind === 'descendingLine' ? offsetX - offsetY : offsetX + offsetY;
      const reach = height * (right - left) + width * (bottom - top);
      if (offset <= reach && offset >= -reach) return obstacle;
    }
  }
  return null;
}

/** The rectangle's nearest point is inside the circle, and its farthest point outside. */
function doesCrossCircle({ left, top, right, bottom }: Rectangle, circle: Obstacle): boolean {
  const radius = (circle.right - circle.left) / 2;
  const x = circle.left + radius;
  const y = circle.top + radius;
  const farX = x - left > right - x ? x - left : right - x;
  const farY = y - top > bottom - y ? y - top : bottom - y;
  if (farX * farX + farY * farY < radius * radius) return false;
  const nearX = Math.max(left - x, 0, x - right);
  const nearY = Math.max(top - y, 0, y - bottom);
  return nearX * nearX + nearY * nearY <= radius * radius;
}
