import type { Bounds, Point } from '../figures/figure';
import { projectPoint } from './scene-context';
import type { Rectangle } from './scene-node';
import type { Size, Viewport } from './viewport';

export function createCenteredRectangle(
  center: Point,
  { width, height }: Size,
  margin = 0,
): Rectangle {
  const { x, y } = center;
  const halfWidth = width / 2 + margin;
  const halfHeight = height / 2 + margin;
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

export function getSegmentRectangle(start: Point, end: Point, margin = 0): Rectangle {
  return {
    left: Math.min(start.x, end.x) - margin,
    top: Math.min(start.y, end.y) - margin,
    right: Math.max(start.x, end.x) + margin,
    bottom: Math.max(start.y, end.y) + margin,
  };
}

/** The screen rectangle that shows the world `bounds`. */
export function projectBounds(viewport: Viewport, bounds: Bounds): Rectangle {
  const topLeft = projectPoint(viewport, { x: bounds.minX, y: bounds.maxY });
  const bottomRight = projectPoint(viewport, { x: bounds.maxX, y: bounds.minY });
  return { left: topLeft.x, top: topLeft.y, right: bottomRight.x, bottom: bottomRight.y };
}

export function expandRectangle(rectangle: Rectangle, margin: number): Rectangle {
  return {
    left: rectangle.left - margin,
    top: rectangle.top - margin,
    right: rectangle.right + margin,
    bottom: rectangle.bottom + margin,
  };
}

export function mergeRectangles(first: Rectangle, second: Rectangle): Rectangle {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

export function getRectangleCenter({ left, top, right, bottom }: Rectangle): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function doRectanglesIntersect(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left <= second.right &&
    second.left <= first.right &&
    first.top <= second.bottom &&
    second.top <= first.bottom
  );
}

export function isPointInRectangle({ x, y }: Point, rectangle: Rectangle): boolean {
  return x >= rectangle.left && x <= rectangle.right && y >= rectangle.top && y <= rectangle.bottom;
}

export function isRectangleInside(inner: Rectangle, outer: Rectangle): boolean {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

/** The longer of the width and the height. */
export function getRectangleSize({ left, top, right, bottom }: Rectangle): number {
  return Math.max(right - left, bottom - top);
}
