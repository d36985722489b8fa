import { Real } from '../exact/real';
import { FULL_ANGLE, STRAIGHT_ANGLE } from '../exact/trigonometry';
import { getCyclicItem } from './cyclic-list';
import type { ArcEdge, Contour, Edge, LineEdge, RealPoint } from './figure';
import { getRealPolarPoint } from './real-vector';

export function createLineEdge(start: RealPoint, end: RealPoint): LineEdge {
  return { kind: 'line', start, end };
}

export function createArcEdge(
  center: RealPoint,
  radius: Real,
  startDegrees: Real,
  sweepDegrees: Real,
): ArcEdge {
  return {
    kind: 'arc',
    start: getRealPolarPoint(center, radius, startDegrees),
    end: getRealPolarPoint(center, radius, startDegrees.add(sweepDegrees)),
    center,
    radius,
    sweepDegrees,
  };
}

export function createCircleContour(center: RealPoint, radius: Real): Contour {
  const start = { x: center.x.add(radius), y: center.y };

  return {
    edges: [{ kind: 'arc', start, end: start, center, radius, sweepDegrees: FULL_ANGLE }],
    isClosed: true,
  };
}

export function createPolygonContour(points: readonly RealPoint[]): Contour {
  return {
    edges: points.map((point, index) =>
      createLineEdge(point, points[index + 1] ?? getCyclicItem(points, 0)),
    ),
    isClosed: true,
  };
}

export function reverseEdge(edge: Edge): Edge {
  switch (edge.kind) {
    case 'line':
      return createLineEdge(edge.end, edge.start);
    case 'arc':
      return {
        ...edge,
        start: edge.end,
        end: edge.start,
        sweepDegrees: edge.sweepDegrees.negate(),
      };
    case 'ellipse':
      return edge;
  }
}

export function isFullCircle(edge: Edge): boolean {
  return edge.kind === 'arc' && Math.abs(edge.sweepDegrees.float) === 360;
}

export function isSemicircle(edge: Edge): boolean {
  return edge.kind === 'arc' && edge.sweepDegrees.abs().equals(STRAIGHT_ANGLE);
}
