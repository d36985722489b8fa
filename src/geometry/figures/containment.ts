import { getContourBounds } from './bounds';
import type { Bounds, Contour, Point } from './figure';
import { toEllipseFrame, toFloatEdge } from './float-edge';
import type { FloatArc, FloatEdge } from './float-edge';
import { createLazy, memoizeByIdentity } from './memoize';
import { getDistance } from './vector';

/** Consecutive edges, which a ray that passes above or below their bounds need not test. */
interface EdgeGroup {
  readonly bounds: Bounds;
  readonly getEdges: () => readonly FloatEdge[];
}

const GROUP_EDGE_COUNT = 32;

const groupClosedEdges = memoizeByIdentity((contours: readonly Contour[]): EdgeGroup[] => {
  const groups: EdgeGroup[] = [];
  for (const contour of contours.filter(({ isClosed }) => isClosed)) {
    for (let index = 0; index < contour.edges.length; index += GROUP_EDGE_COUNT) {
      const edges = contour.edges.slice(index, index + GROUP_EDGE_COUNT);
      const bounds = getContourBounds({ edges, isClosed: false });
      groups.push({ bounds, getEdges: createLazy(() => edges.map(toFloatEdge)) });
    }
  }
  return groups;
});

/** Applies the even-odd rule to the closed contours. A point on an edge may fall on either side. */
export function isPointInsideContours(point: Point, contours: readonly Contour[]): boolean {
  const { y } = point;
  let isInside = false;
  for (const { bounds, getEdges } of groupClosedEdges(contours)) {
    if (y < bounds.minY || y > bounds.maxY) continue;
    for (const edge of getEdges()) {
      // Most lines lie wholly above or below the ray, which needs no call to find.
      if (edge.kind === 'line' && edge.start.y > y === edge.end.y > y) continue;
      if (doesEdgeToggleParity(point, edge)) isInside = !isInside;
    }
  }
  return isInside;
}

/** An arc counts as its chord plus the circular segment between the two. */
function doesEdgeToggleParity(point: Point, edge: FloatEdge): boolean {
  switch (edge.kind) {
    case 'line':
      return doesRayCrossSegment(point, edge.start, edge.end);
    case 'arc':
      return doesRayCrossSegment(point, edge.start, edge.end) !== isInCircularSegment(point, edge);
    case 'ellipse': {
      const { x, y } = toEllipseFrame(point, edge);
      return (x / edge.semiAxisX) ** 2 + (y / edge.semiAxisY) ** 2 < 1;
    }
  }
}

/** The ray leaves `point` in the positive x direction. */
function doesRayCrossSegment(point: Point, start: Point, end: Point): boolean {
  const isUpward = end.y > point.y;
  return start.y > point.y !== isUpward && isLeftOfLine(point, start, end) === isUpward;
}

function isInCircularSegment(point: Point, arc: FloatArc): boolean {
  if (getDistance(point, arc.center) >= arc.radius) return false;
  if (Math.abs(arc.sweepDegrees) >= 360) return true;
  return isLeftOfLine(point, arc.start, arc.end) === arc.sweepDegrees < 0;
}

/**
 * A point on the line is treated as displaced right, then up, by infinitesimal amounts. The ray
 * and segment tests thus agree on a chord, which is inside the shape rather than on its outline.
 */
function isLeftOfLine(point: Point, start: Point, end: Point): boolean {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const crossProduct = deltaX * (point.y - start.y) - deltaY * (point.x - start.x);
  if (crossProduct !== 0) return crossProduct > 0;
  return deltaY === 0 ? deltaX > 0 : deltaY < 0;
}
