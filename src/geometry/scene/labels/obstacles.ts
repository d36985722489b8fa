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

export function doesCrossAnyLine(rectangle: Rectangle, lines: readonly LineObstacle[]): boolean {
  return lines.some(
    (line) =>
      doRectanglesIntersect(line, rectangle) &&
      clipSegment(line.start, line.end, rectangle) !== null,
  );
}

export function doesOverlapAny(rectangle: Rectangle, others: readonly Rectangle[]): boolean {
  return others.some((other) => doRectanglesIntersect(other, rectangle));
}
