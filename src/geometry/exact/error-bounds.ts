import { RADIANS_PER_DEGREE } from './angle-units';

// How the operands' errors carry into a result. The rounding of the result itself is not included.

export function getProductError(a: number, errorA: number, b: number, errorB: number): number {
  return Math.abs(a) * errorB + Math.abs(b) * errorA + errorA * errorB;
}

export function getQuotientError(a: number, errorA: number, b: number, errorB: number): number {
  const leastDivisor = Math.abs(b) - errorB;
  return leastDivisor > 0 ? (errorA + Math.abs(a / b) * errorB) / leastDivisor : Infinity;
}

export function getRootError(radicand: number, error: number): number {
  return radicand > error ? error / Math.sqrt(radicand) : Math.sqrt(2 * error);
}

/** The error of arctan2(y, x), in degrees. */
export function getDirectionError(y: number, errorY: number, x: number, errorX: number): number {
  const leastRadius = Math.max(Math.abs(x), Math.abs(y)) - errorX - errorY;
  if (leastRadius <= 0) return 360;
  const areaError = getProductError(x, errorX, y, errorY);
  return areaError / leastRadius / leastRadius / RADIANS_PER_DEGREE;
}
