import { getDecimalScale, isScalingExact } from '../exact/decimal-scale';
import type { Real } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Point, RealPoint } from '../figures/figure';

const { abs, round } = Math;

/** A path's floats times `scale`, relative to its first point. Decimals become exact integers. */
export interface ScaledPath {
  readonly offsets: readonly Point[];
  readonly scale: number;
  /** The exponent of `scale`, or null when the offsets are not exact integers. */
  readonly decimalCount: number | null;
  /** Bounds the sum of the errors of the points' coordinates. */
  readonly totalError: number;
  readonly isApproximate: boolean;
  readonly hasPi: boolean;
}

/** `points` must not be empty. */
export function scalePath(points: readonly RealPoint[]): ScaledPath {
  let decimalCount = 0;
  let magnitude = 0;
  let maxError = 0;
  let totalError = 0;
  let isApproximate = false;
  let hasPi = false;
  const includeCoordinate = (coordinate: Real): void => {
    if (coordinate.decimalCount > decimalCount) decimalCount = coordinate.decimalCount;
    if (coordinate.error > maxError) maxError = coordinate.error;
    totalError += coordinate.error;
    if (coordinate.float > magnitude || coordinate.float < -magnitude) {
      magnitude = abs(coordinate.float);
    }
    isApproximate ||= coordinate.isApproximate;
    hasPi ||= coordinate.hasPi;
  };
  for (const { x, y } of points) {
    includeCoordinate(x);
    includeCoordinate(y);
  }
  const isDecimal = isScalingExact(magnitude, maxError, getDecimalScale(decimalCount));
  const scale = isDecimal ? getDecimalScale(decimalCount) : 1;
  const scaleCoordinate = ({ float }: Real): number => (isDecimal ? round(float * scale) : float);
  const origin = getCyclicItem(points, 0);
  const originX = scaleCoordinate(origin.x);
  const originY = scaleCoordinate(origin.y);
  return {
    offsets: points.map(({ x, y }) => ({
      x: scaleCoordinate(x) - originX,
      y: scaleCoordinate(y) - originY,
    })),
    scale,
    decimalCount: isDecimal ? decimalCount : null,
    totalError: isDecimal ? 0 : totalError,
    isApproximate,
    hasPi,
  };
}
