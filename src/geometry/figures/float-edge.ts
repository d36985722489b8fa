import { RADIANS_PER_DEGREE } from '../exact/angle-units';
import type { Edge, Point } from './figure';
import { toPoint } from './real-vector';
import {
  addPoints,
  getDirectionDegrees,
  getDistance,
  getDistanceToSegment,
  getPolarPoint,
  interpolatePoints,
  normalizeDegrees,
  normalizeVector,
  rotateVector,
  subtractPoints,
} from './vector';

interface FloatLine {
  readonly kind: 'line';
  readonly start: Point;
  readonly end: Point;
}

export interface FloatArc {
  readonly kind: 'arc';
  readonly start: Point;
  readonly end: Point;
  readonly center: Point;
  readonly radius: number;
  readonly startDegrees: number;
  /** Positive is counterclockwise. */
  readonly sweepDegrees: number;
}

export interface FloatEllipse {
  readonly kind: 'ellipse';
  readonly center: Point;
  readonly semiAxisX: number;
  readonly semiAxisY: number;
  readonly rotationDegrees: number;
}

export type FloatEdge = FloatLine | FloatArc | FloatEllipse;

const ELLIPSE_ITERATION_COUNT = 8;

export function toFloatEdge(edge: Edge): FloatEdge {
  switch (edge.kind) {
    case 'line':
      return { kind: 'line', start: toPoint(edge.start), end: toPoint(edge.end) };
    case 'arc': {
      const start = toPoint(edge.start);
      const center = toPoint(edge.center);
      return {
        kind: 'arc',
        start,
        end: toPoint(edge.end),
        center,
        radius: edge.radius.float,
        startDegrees: getDirectionDegrees(subtractPoints(start, center)),
        sweepDegrees: edge.sweepDegrees.float,
      };
    }
    case 'ellipse':
      return {
        kind: 'ellipse',
        center: toPoint(edge.center),
        semiAxisX: edge.semiAxisX.float,
        semiAxisY: edge.semiAxisY.float,
        rotationDegrees: edge.rotationDegrees.float,
      };
  }
}

/** The start of `edge` at `parameter` 0 and its end at 1. */
export function getEdgePoint(edge: FloatEdge, parameter: number): Point {
  switch (edge.kind) {
    case 'line':
      return interpolatePoints(edge.start, edge.end, parameter);
    case 'arc':
      return getPolarPoint(
        edge.center,
        edge.radius,
        edge.startDegrees + edge.sweepDegrees * parameter,
      );
    case 'ellipse': {
      const radians = 360 * parameter * RADIANS_PER_DEGREE;
      const offset = {
        x: edge.semiAxisX * Math.cos(radians),
        y: edge.semiAxisY * Math.sin(radians),
      };
      return addPoints(edge.center, rotateVector(offset, edge.rotationDegrees));
    }
  }
}

/** `segmentCount + 1` points along `edge`, both ends included. */
export function sampleEdge(edge: FloatEdge, segmentCount: number): Point[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    getEdgePoint(edge, index / segmentCount),
  );
}

/** True when the ray from the centre of `arc` in the direction `degrees` meets the arc. */
export function isDirectionOnArc(arc: FloatArc, degrees: number): boolean {
  const offsetDegrees = (degrees - arc.startDegrees) * Math.sign(arc.sweepDegrees);
  return normalizeDegrees(offsetDegrees) <= Math.abs(arc.sweepDegrees);
}

/** `point` relative to the centre and the axes of `ellipse`. */
export function toEllipseFrame(point: Point, ellipse: FloatEllipse): Point {
  return rotateVector(subtractPoints(point, ellipse.center), -ellipse.rotationDegrees);
}

export function getDistanceToEdge(point: Point, edge: FloatEdge): number {
  switch (edge.kind) {
    case 'line':
      return getDistanceToSegment(point, edge.start, edge.end);
    case 'arc':
      return isDirectionOnArc(edge, getDirectionDegrees(subtractPoints(point, edge.center)))
        ? Math.abs(getDistance(point, edge.center) - edge.radius)
        : Math.min(getDistance(point, edge.start), getDistance(point, edge.end));
    case 'ellipse':
      return getDistanceToEllipse(point, edge);
  }
}

/** Refines the nearest point in the first quadrant by projecting onto its osculating circle. */
function getDistanceToEllipse(point: Point, ellipse: FloatEllipse): number {
  const { semiAxisX, semiAxisY } = ellipse;
  const offset = toEllipseFrame(point, ellipse);
  const target = { x: Math.abs(offset.x), y: Math.abs(offset.y) };
  const squaredAxisDifference = semiAxisX ** 2 - semiAxisY ** 2;
  let nearest = { x: semiAxisX * Math.SQRT1_2, y: semiAxisY * Math.SQRT1_2 };
  for (let iteration = 0; iteration < ELLIPSE_ITERATION_COUNT; iteration++) {
    const curvatureCenter = {
      x: (squaredAxisDifference * (nearest.x / semiAxisX) ** 3) / semiAxisX,
      y: (-squaredAxisDifference * (nearest.y / semiAxisY) ** 3) / semiAxisY,
    };
    const targetDistance = getDistance(target, curvatureCenter);
    if (targetDistance === 0) break;
    const ratio = getDistance(nearest, curvatureCenter) / targetDistance;
    const projection = interpolatePoints(curvatureCenter, target, ratio);
    const direction = normalizeVector({
      x: Math.max(0, projection.x / semiAxisX),
      y: Math.max(0, projection.y / semiAxisY),
    });
    nearest = { x: semiAxisX * direction.x, y: semiAxisY * direction.y };
  }
  return getDistance(target, nearest);
}
