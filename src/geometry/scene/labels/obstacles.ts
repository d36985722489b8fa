import type { Point } from '../../figures/figure';
import { clipSegment, forEachSegment } from '../clipping';
import { flattenContour } from '../outline';
import type { ScreenContour } from '../outline';
import { doRectanglesIntersect } from '../rectangle';
import type { Rectangle } from '../scene-node';

/** A line segment with its bounding rectangle. */
export interface LineObstacle extends Rectangle {
  readonly start: Point;
  readonly end: Point;
}

/** What the labels of one figure avoid. */
export interface Obstacles {
  /** A label never covers the figure's outline or another label. */
  readonly outline: readonly LineObstacle[];
  readonly labels: readonly Rectangle[];
  /** An important label with no other room may cover overlays, other figures and the axes. */
  readonly lines: readonly LineObstacle[];
  readonly strips: readonly Rectangle[];
}

const FLATNESS_TOLERANCE = 1;

/** The segments of `contours` that meet `area`. */
export function createLineObstacles(
  contours: readonly ScreenContour[],
  area: Rectangle,
): LineObstacle[] {
  const obstacles: LineObstacle[] = [];
  for (const contour of contours) {
    forEachSegment(flattenContour(contour, area, FLATNESS_TOLERANCE), (start, end) => {
      const obstacle = {
        left: Math.min(start.x, end.x),
        top: Math.min(start.y, end.y),
        right: Math.max(start.x, end.x),
        bottom: Math.max(start.y, end.y),
        start,
        end,
      };
      if (doRectanglesIntersect(obstacle, area)) obstacles.push(obstacle);
    });
  }
  return obstacles;
}

// The two tests below run for every candidate position, so they inline the rectangle comparison.

export function doesCrossAnyLine(rectangle: Rectangle, lines: readonly LineObstacle[]): boolean {
  const { left, top, right, bottom } = rectangle;
  for (let index = 0, line = lines[0]; line; line = lines[++index]) {
    const isNear =
      line.left <= right && line.right >= left && line.top <= bottom && line.bottom >= top;
    if (isNear && clipSegment(line.start, line.end, rectangle)) return true;
  }
  return false;
}

export function doesOverlapAny(
  { left, top, right, bottom }: Rectangle,
  others: readonly Rectangle[],
): boolean {
  for (let index = 0, other = others[0]; other; other = others[++index]) {
    if (other.left <= right && other.right >= left && other.top <= bottom && other.bottom >= top)
      return true;
  }
  return false;
}
