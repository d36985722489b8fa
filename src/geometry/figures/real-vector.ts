import { Real } from '../exact/real';
import { cosDegrees, sinDegrees } from '../exact/trigonometry';
import { parseStoredValue, toStoredValue } from '../input/stored-value';
import type { StoredPoint } from '../model/shape';
import { getCyclicItem } from './cyclic-list';
import type { Point, RealPoint } from './figure';

/** Exceeds both float rounding and the tolerance of approximate values, relative to a product. */
const PRODUCT_MARGIN = 1e-8;

export const REAL_ORIGIN: RealPoint = { x: Real.ZERO, y: Real.ZERO };

export function toPoint(point: RealPoint): Point {
  return { x: point.x.float, y: point.y.float };
}

export function toApproximatePoint({ x, y }: Point): RealPoint {
  return { x: Real.fromFloat(x), y: Real.fromFloat(y) };
}

export function parseStoredPoint(point: StoredPoint): RealPoint {
  return { x: parseStoredValue(point.x), y: parseStoredValue(point.y) };
}

export function toStoredPoint(point: RealPoint): StoredPoint {
  return { x: toStoredValue(point.x), y: toStoredValue(point.y) };
}

export function addRealPoints(a: RealPoint, b: RealPoint): RealPoint {
  return { x: a.x.add(b.x), y: a.y.add(b.y) };
}

export function subtractRealPoints(a: RealPoint, b: RealPoint): RealPoint {
  return { x: a.x.subtract(b.x), y: a.y.subtract(b.y) };
}

export function scaleRealPoint(point: RealPoint, factor: Real): RealPoint {
  return { x: point.x.multiply(factor), y: point.y.multiply(factor) };
}

export function getRealDotProduct(a: RealPoint, b: RealPoint): Real {
  return a.x.multiply(b.x).add(a.y.multiply(b.y));
}

/** Positive when `b` points to the left of `a`. */
export function getRealCrossProduct(a: RealPoint, b: RealPoint): Real {
  return a.x.multiply(b.y).subtract(a.y.multiply(b.x));
}

/** 1 when `a`, `b`, `c` turn counterclockwise, −1 when clockwise, 0 when they are collinear. */
export function getOrientation(a: RealPoint, b: RealPoint, c: RealPoint): number {
  const estimate =
    (b.x.float - a.x.float) * (c.y.float - a.y.float) -
    (b.y.float - a.y.float) * (c.x.float - a.x.float);
  if (isSignCertain(estimate, a, b, c)) return estimate > 0 ? 1 : -1;
  return getRealCrossProduct(subtractRealPoints(b, a), subtractRealPoints(c, a)).getSign();
}

/** 1 when the smaller angle at `a` between `b` and `c` is acute, −1 when obtuse, 0 when right. */
export function getCosineSign(a: RealPoint, b: RealPoint, c: RealPoint): number {
  const estimate =
    (b.x.float - a.x.float) * (c.x.float - a.x.float) +
    (b.y.float - a.y.float) * (c.y.float - a.y.float);
  if (isSignCertain(estimate, a, b, c)) return estimate > 0 ? 1 : -1;
  return getRealDotProduct(subtractRealPoints(b, a), subtractRealPoints(c, a)).getSign();
}

/** `estimate` is the dot or cross product of `b − a` and `c − a`, computed in floats. */
function isSignCertain(estimate: number, a: RealPoint, b: RealPoint, c: RealPoint): boolean {
  const error = a.x.error + a.y.error + b.x.error + b.y.error + c.x.error + c.y.error;
  const size =
    Math.abs(b.x.float - a.x.float) +
    Math.abs(b.y.float - a.y.float) +
    Math.abs(c.x.float - a.x.float) +
    Math.abs(c.y.float - a.y.float) +
    error;
  return Math.abs(estimate) > size * (2 * error + size * PRODUCT_MARGIN);
}

export function getFloatDistance(a: RealPoint, b: RealPoint): number {
  const deltaX = a.x.float - b.x.float;
  const deltaY = a.y.float - b.y.float;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function getRealSquaredDistance(a: RealPoint, b: RealPoint): Real {
  return b.x.subtract(a.x).square().add(b.y.subtract(a.y).square());
}

export function getRealDistance(a: RealPoint, b: RealPoint): Real {
  return getRealSquaredDistance(a, b).sqrt();
}

export function getRealMidpoint(a: RealPoint, b: RealPoint): RealPoint {
  return { x: a.x.add(b.x).divide(Real.TWO), y: a.y.add(b.y).divide(Real.TWO) };
}

export function getRealPolarPoint(center: RealPoint, radius: Real, degrees: Real): RealPoint {
  return {
    x: center.x.add(radius.multiply(cosDegrees(degrees))),
    y: center.y.add(radius.multiply(sinDegrees(degrees))),
  };
}

/** `start` and `end` must differ. */
export function projectOntoRealLine(point: RealPoint, start: RealPoint, end: RealPoint): RealPoint {
  const direction = subtractRealPoints(end, start);
  const parameter = getRealDotProduct(subtractRealPoints(point, start), direction).divide(
    getRealDotProduct(direction, direction),
  );
  return addRealPoints(start, scaleRealPoint(direction, parameter));
}

export function areRealPointsEqual(a: RealPoint, b: RealPoint): boolean {
  return a === b || (a.x.equals(b.x) && a.y.equals(b.y));
}

export function isExactPoint({ x, y }: StoredPoint): boolean {
  return typeof x === 'string' && typeof y === 'string';
}

export function getRealUnitDirection(from: RealPoint, to: RealPoint): RealPoint {
  return scaleRealPoint(subtractRealPoints(to, from), Real.ONE.divide(getRealDistance(from, to)));
}

/** The sign of the shoelace sum: 1 for a counterclockwise polygon and 0 for one without area. */
export function getPolygonWinding(points: readonly RealPoint[]): number {
  const offsets = points.map((point) => subtractRealPoints(point, getCyclicItem(points, 0)));
  return Real.sum(
    offsets.map((offset, index) => getRealCrossProduct(offset, getCyclicItem(offsets, index + 1))),
  ).getSign();
}
