import { getCyclicItem } from './cyclic-list';
import type { Bounds, Contour, Edge, Point } from './figure';
import { isDirectionOnArc, toFloatEdge } from './float-edge';
import type { FloatEdge } from './float-edge';
import { addPoints, getLength, getPolarPoint, rotateVector, subtractPoints } from './vector';

const AXIS_DIRECTIONS_DEGREES = [0, 90, 180, 270];
const ORIGIN_BOUNDS: Bounds = { minX: 0, minY: 0, maxX: 0, maxY: 0 };

/** The bounds of no points are the origin. */
export function getPointsBounds(points: readonly Point[]): Bounds {
  if (points.length === 0) return ORIGIN_BOUNDS;
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const { x, y } of points) {
    if (x < minX) minX = x;
    if (y < minY) minY = y;
    if (x > maxX) maxX = x;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

/** Points whose bounds are the bounds of `edge`. */
function getExtremePoints(edge: FloatEdge): Point[] {
  switch (edge.kind) {
    case 'line':
      return [edge.start, edge.end];
    case 'arc':
      return AXIS_DIRECTIONS_DEGREES.filter((degrees) => isDirectionOnArc(edge, degrees))
        .map((degrees) => getPolarPoint(edge.center, edge.radius, degrees))
        .concat(edge.start, edge.end);
    case 'ellipse': {
      const axisX = rotateVector({ x: edge.semiAxisX, y: 0 }, edge.rotationDegrees);
      const axisY = rotateVector({ x: 0, y: edge.semiAxisY }, edge.rotationDegrees);
      const halfSize = {
        x: getLength({ x: axisX.x, y: axisY.x }),
        y: getLength({ x: axisX.y, y: axisY.y }),
      };
      return [subtractPoints(edge.center, halfSize), addPoints(edge.center, halfSize)];
    }
  }
}

export function getEdgeBounds(edge: Edge): Bounds {
  if (edge.kind !== 'line') return getPointsBounds(getExtremePoints(toFloatEdge(edge)));
  const startX = edge.start.x.float;
  const startY = edge.start.y.float;
  const endX = edge.end.x.float;
  const endY = edge.end.y.float;
  return {
    minX: startX < endX ? startX : endX,
    minY: startY < endY ? startY : endY,
    maxX: startX < endX ? endX : startX,
    maxY: startY < endY ? endY : startY,
  };
}

/** The bounds of `contour`, which must have an edge. */
export function getContourBounds({ edges }: Contour): Bounds {
  // Every edge but the last ends where the next one starts.
  const lastBounds = getEdgeBounds(getCyclicItem(edges, -1));
  if (edges.length === 1) return lastBounds;
  let { minX, minY, maxX, maxY } = lastBounds;
  const curveBounds: Bounds[] = [];
  for (const edge of edges) {
    if (edge.kind === 'line') {
      const x = edge.start.x.float;
      const y = edge.start.y.float;
      if (x < minX) minX = x;
      if (y < minY) minY = y;
      if (x > maxX) maxX = x;
      if (y > maxY) maxY = y;
    } else curveBounds.push(getEdgeBounds(edge));
  }
  return curveBounds.reduce(mergeBounds, { minX, minY, maxX, maxY });
}

export function mergeBounds(a: Bounds, b: Bounds): Bounds {
  return {
    minX: Math.min(a.minX, b.minX),
    minY: Math.min(a.minY, b.minY),
    maxX: Math.max(a.maxX, b.maxX),
    maxY: Math.max(a.maxY, b.maxY),
  };
}

export function mergeAllBounds(boundsList: readonly Bounds[]): Bounds | null {
  const [first] = boundsList;
  if (first === undefined) return null;
  let { minX, minY, maxX, maxY } = first;
  for (const bounds of boundsList) {
    if (bounds.minX < minX) minX = bounds.minX;
    if (bounds.minY < minY) minY = bounds.minY;
    if (bounds.maxX > maxX) maxX = bounds.maxX;
    if (bounds.maxY > maxY) maxY = bounds.maxY;
  }
  return { minX, minY, maxX, maxY };
}

export function translateBounds({ minX, minY, maxX, maxY }: Bounds, { x, y }: Point): Bounds {
  return { minX: minX + x, minY: minY + y, maxX: maxX + x, maxY: maxY + y };
}

export function expandBounds(bounds: Bounds, margin: number): Bounds {
  return {
    minX: bounds.minX - margin,
    minY: bounds.minY - margin,
    maxX: bounds.maxX + margin,
    maxY: bounds.maxY + margin,
  };
}

export function doBoundsIntersect(a: Bounds, b: Bounds): boolean {
  return a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY;
}

export function isPointInBounds({ x, y }: Point, bounds: Bounds): boolean {
  return x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY;
}

export function getBoundsCenter(bounds: Bounds): Point {
  return { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 };
}

/** The longer of the width and the height. */
export function getBoundsSize({ minX, minY, maxX, maxY }: Bounds): number {
  return Math.max(maxX - minX, maxY - minY);
}

/** The greatest absolute value of a coordinate within the bounds. */
export function getBoundsMagnitude({ minX, minY, maxX, maxY }: Bounds): number {
  return Math.max(-minX, -minY, maxX, maxY);
}
