import { RADIANS_PER_DEGREE } from '../exact/angle-units';
import type { Point } from './figure';

/** Keeps rounding from moving a midpoint to either half of its segment. */
const MIDPOINT_TOLERANCE = 1e-9;

export function addPoints(a: Point, b: Point): Point {
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtractPoints(a: Point, b: Point): Point {
  return { x: a.x - b.x, y: a.y - b.y };
}

export function scalePoint(point: Point, factor: number): Point {
  return { x: point.x * factor, y: point.y * factor };
}

/** `point` displaced by `distance` along the unit vector `direction`. */
export function movePoint(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export function getDotProduct(a: Point, b: Point): number {
  return a.x * b.x + a.y * b.y;
}

/** Positive when `b` points to the left of `a`. */
export function getCrossProduct(a: Point, b: Point): number {
  return a.x * b.y - a.y * b.x;
}

export function getLength(vector: Point): number {
  return Math.sqrt(vector.x * vector.x + vector.y * vector.y);
}

export function getDistance(a: Point, b: Point): number {
  const deltaX = a.x - b.x;
  const deltaY = a.y - b.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function getMidpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** `start` at `parameter` 0 and `end` at 1. */
export function interpolatePoints(start: Point, end: Point, parameter: number): Point {
  return {
    x: start.x + (end.x - start.x) * parameter,
    y: start.y + (end.y - start.y) * parameter,
  };
}

/** The unit vector along `vector`. The zero vector is returned as it is. */
export function normalizeVector(vector: Point): Point {
  const length = getLength(vector);
  return length === 0 ? vector : { x: vector.x / length, y: vector.y / length };
}

/** The unit vector from `start` towards `end`, or the zero vector when they are equal. */
export function getUnitDirection(start: Point, end: Point): Point {
  const length = getDistance(start, end) || 1;
  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

/** `vector` rotated by 90° counterclockwise. */
export function getPerpendicular(vector: Point): Point {
  return { x: -vector.y, y: vector.x };
}

export function rotateVector(vector: Point, degrees: number): Point {
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  return { x: vector.x * cosine - vector.y * sine, y: vector.x * sine + vector.y * cosine };
}

/** Counterclockwise from the x axis, in (−180, 180]. */
export function getDirectionDegrees(vector: Point): number {
  return Math.atan2(vector.y, vector.x) / RADIANS_PER_DEGREE;
}

/** The equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

export function getPolarPoint(center: Point, radius: number, degrees: number): Point {
  const radians = degrees * RADIANS_PER_DEGREE;
  return { x: center.x + radius * Math.cos(radians), y: center.y + radius * Math.sin(radians) };
}

/** The `interpolatePoints` parameter of the projection of `point` onto the line; 0 for a point. */
export function getProjectionParameter(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return 0;
  return ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
}

export function projectOntoLine(point: Point, start: Point, end: Point): Point {
  return interpolatePoints(start, end, getProjectionParameter(point, start, end));
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const parameter = Math.min(1, Math.max(0, getProjectionParameter(point, start, end)));
  return getDistance(point, interpolatePoints(start, end, parameter));
}

/** True when `point` projects onto the half of the line towards `start`, or onto the midpoint. */
export function isNearerToStart(point: Point, start: Point, end: Point): boolean {
  return getProjectionParameter(point, start, end) <= 0.5 + MIDPOINT_TOLERANCE;
}
