import { getDecimalScale, isScalingExact } from '../exact/decimal-scale';
import { Real, getRoundingError } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Point, RealPoint } from '../figures/figure';
import { createLazy } from '../figures/memoize';
import { getRealCrossProduct, getRealDistance } from '../figures/real-vector';

const { abs, round, sqrt } = Math;

/** A path's floats times `scale`, relative to its first point. Decimals become exact integers. */
interface ScaledPath {
  readonly offsets: readonly Point[];
  readonly scale: number;
  /** The exponent of `scale`, or null when the offsets are not exact integers. */
  readonly decimalCount: number | null;
  /** Bounds the error of a coordinate of an offset. */
  readonly error: number;
  readonly isApproximate: boolean;
  readonly hasPi: boolean;
}

/**
 * Consecutive points of a long path. Its sums are computed in plain floats, and a `Real` is built
 * for each edge only when a sum's exact form or further digits are needed.
 */
export class PathBlock {
  private readonly path: ScaledPath;
  private cachedLength?: Real;
  private cachedShoelaceSum?: Real;

  constructor(readonly points: readonly RealPoint[]) {
    this.path = scalePath(points);
  }

  get length(): Real {
    return (this.cachedLength ??= measureLength(this.points, this.path));
  }

  /** Twice the signed area between the path and its chord. */
  get shoelaceSum(): Real {
    return (this.cachedShoelaceSum ??= measureShoelaceSum(this.points, this.path));
  }
}

function scalePath(points: readonly RealPoint[]): ScaledPath {
  let decimalCount = 0;
  let magnitude = 0;
  let error = 0;
  let isApproximate = false;
  let hasPi = false;
  const includeCoordinate = (coordinate: Real): void => {
    if (coordinate.decimalCount > decimalCount) decimalCount = coordinate.decimalCount;
    if (coordinate.error > error) error = coordinate.error;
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
  const isDecimal = isScalingExact(magnitude, error, getDecimalScale(decimalCount));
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
    error: isDecimal ? 0 : 2 * error + getRoundingError(magnitude),
    isApproximate,
    hasPi,
  };
}

function measureLength(points: readonly RealPoint[], path: ScaledPath): Real {
  let length = 0;
  let previous = getCyclicItem(path.offsets, 0);
  for (const offset of path.offsets) {
    const deltaX = offset.x - previous.x;
    const deltaY = offset.y - previous.y;
    length += sqrt(deltaX * deltaX + deltaY * deltaY);
    previous = offset;
  }
  length /= path.scale;
  // Both ends of an edge can be off by √2 times the error of a coordinate.
  const error = points.length * 3 * path.error + getSumRoundingError(points.length, length);
  return deferSum(length, error, path, () =>
    points.slice(1).map((end, index) => getRealDistance(getCyclicItem(points, index), end)),
  );
}

function measureShoelaceSum(points: readonly RealPoint[], path: ScaledPath): Real {
  let sum = 0;
  let productMagnitude = 0;
  let offsetMagnitude = 0;
  let previous = getCyclicItem(path.offsets, 0);
  for (const offset of path.offsets) {
    const firstProduct = previous.x * offset.y;
    const secondProduct = previous.y * offset.x;
    sum += firstProduct - secondProduct;
    productMagnitude += abs(firstProduct) + abs(secondProduct);
    if (path.error > 0) offsetMagnitude += abs(offset.x) + abs(offset.y) + path.error;
    previous = offset;
  }
  if (path.decimalCount !== null) {
    const isSafe = productMagnitude <= Number.MAX_SAFE_INTEGER;
    return Real.fromDecimal(isSafe ? sum : sumIntegerProducts(path.offsets), 2 * path.decimalCount);
  }
  // Each coordinate is a factor of two products.
  const error =
    2 * offsetMagnitude * path.error + getSumRoundingError(points.length, productMagnitude);
  return deferSum(sum, error, path, () =>
    points.map((start, index) => getRealCrossProduct(start, getCyclicItem(points, index + 1))),
  );
}

function sumIntegerProducts(offsets: readonly Point[]): bigint {
  return offsets.reduce((sum, { x }, index) => {
    const rise = getCyclicItem(offsets, index + 1).y - getCyclicItem(offsets, index - 1).y;
    return sum + BigInt(x) * BigInt(rise);
  }, 0n);
}

/** Covers one rounding for each term, and four more within a term. */
function getSumRoundingError(termCount: number, magnitude: number): number {
  return (termCount + 4) * getRoundingError(magnitude);
}

/** A sum with π is built at once, because "Use π as" rewrites its expression. */
function deferSum(float: number, error: number, path: ScaledPath, listTerms: () => Real[]): Real {
  const getSum = createLazy(() => Real.sum(listTerms()));
  return path.hasPi ? getSum() : Real.defer(float, error, path.isApproximate, getSum);
}
