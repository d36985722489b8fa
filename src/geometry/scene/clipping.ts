import type { Point } from '../figures/figure';
import { getDistance, interpolatePoints } from '../figures/vector';
import { isPointInRectangle } from './rectangle';
import type { PathCommand, Rectangle } from './scene-node';

/** A part of a segment, as fractions of its length from its start. */
type Interval = readonly [startFraction: number, endFraction: number];

/** The part of the segment that lies in `clip` (Liang–Barsky), or null when none does. */
export function clipSegment(start: Point, end: Point, clip: Rectangle): Interval | null {
  if (start.x < clip.left ? end.x < clip.left : start.x > clip.right && end.x > clip.right)
    return null;
  if (start.y < clip.top ? end.y < clip.top : start.y > clip.bottom && end.y > clip.bottom)
    return null;
  let startFraction = 0;
  let endFraction = 1;
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  if (deltaX !== 0) {
    const leftFraction = (clip.left - start.x) / deltaX;
    const rightFraction = (clip.right - start.x) / deltaX;
    startFraction = Math.max(startFraction, Math.min(leftFraction, rightFraction));
    endFraction = Math.min(endFraction, Math.max(leftFraction, rightFraction));
  }
  if (deltaY !== 0) {
    const topFraction = (clip.top - start.y) / deltaY;
    const bottomFraction = (clip.bottom - start.y) / deltaY;
    startFraction = Math.max(startFraction, Math.min(topFraction, bottomFraction));
    endFraction = Math.min(endFraction, Math.max(topFraction, bottomFraction));
  }
  return startFraction <= endFraction ? [startFraction, endFraction] : null;
}

/**
 * The parts of a polyline that lie in `clip`. With a `dashPeriod` above 0, a part starts a whole
 * number of periods from the polyline's start, so the dashes stay fixed as the view moves.
 */
export function clipPolyline(
  points: readonly Point[],
  clip: Rectangle,
  dashPeriod = 0,
): PathCommand[] {
  const commands: PathCommand[] = [];
  let isConnected = false;
  let precedingLength = 0;
  forEachSegment(points, (start, end) => {
    const interval = clipSegment(start, end, clip);
    const length = dashPeriod > 0 ? getDistance(start, end) : 0;
    if (interval && !isConnected) {
      const phase = dashPeriod > 0 ? (precedingLength + interval[0] * length) % dashPeriod : 0;
      const entry = interpolatePoints(start, end, interval[0] - (length > 0 ? phase / length : 0));
      commands.push(['M', entry.x, entry.y]);
    }
    if (interval) {
      const exit = interpolatePoints(start, end, interval[1]);
      commands.push(['L', exit.x, exit.y]);
    }
    isConnected = interval?.[1] === 1;
    precedingLength += length;
  });
  return commands;
}

export function forEachSegment(
  points: readonly Point[],
  visit: (start: Point, end: Point) => void,
): void {
  let previous: Point | null = null;
  for (const point of points) {
    if (previous) visit(previous, point);
    previous = point;
  }
}

/** The polygon that fills the same part of `clip` as `points` does (Sutherland–Hodgman). */
export function clipPolygon(points: readonly Point[], clip: Rectangle): readonly Point[] {
  if (points.every((point) => isPointInRectangle(point, clip))) return points;
  const getDepths: ((point: Point) => number)[] = [
    ({ x }): number => x - clip.left,
    ({ x }): number => clip.right - x,
    ({ y }): number => y - clip.top,
    ({ y }): number => clip.bottom - y,
  ];
  return getDepths.reduce(clipToHalfPlane, points);
}

/** Keeps the part of the polygon where the signed distance `getDepth` is not negative. */
function clipToHalfPlane(
  points: readonly Point[],
  getDepth: (point: Point) => number,
): readonly Point[] {
  const clippedPoints: Point[] = [];
  forEachSegment(points.concat(points.slice(0, 1)), (start, end) => {
    const startDepth = getDepth(start);
    const endDepth = getDepth(end);
    if (startDepth >= 0) clippedPoints.push(start);
    if (startDepth >= 0 !== endDepth >= 0) {
      clippedPoints.push(interpolatePoints(start, end, startDepth / (startDepth - endDepth)));
    }
  });
  return clippedPoints;
}
