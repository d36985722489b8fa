import { isDeterminedByFloat } from '../exact/evaluate-exact';
import { Real, getRoundingError } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Point, RealPoint } from '../figures/figure';
import { createLazy } from '../figures/memoize';
import { getRealCrossProduct, getRealDistance, subtractRealPoints } from '../figures/real-vector';
import { scalePath, type ScaledPath } from './scaled-path';

const { abs, sqrt } = Math;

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

  get hasCachedLength(): boolean {
    return this.cachedLength !== undefined;
  }

  get length(): Real {
    return (this.cachedLength ??= measureLength(this.points, this.path));
  }

  /** Twice the signed area between the path and its chord. */
  get shoelaceSum(): Real {
    return (this.cachedShoelaceSum ??= measureShoelaceSum(this.points, this.path));
  }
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
  // A coordinate moves the two edges at its point. An offset is no longer than the path.
  const offsetError = 2 * points.length * getRoundingError(length);
  const error = 2 * path.totalError + offsetError + getSumRoundingError(points.length, length);
  return deferSum(length, error, path, () =>
    points.slice(1).map((end, index) => getRealDistance(getCyclicItem(points, index), end)),
  );
}

function measureShoelaceSum(points: readonly RealPoint[], path: ScaledPath): Real {
  let sum = 0;
  let productMagnitude = 0;
  let previous = getCyclicItem(path.offsets, 0);
  for (const offset of path.offsets) {
    const firstProduct = previous.x * offset.y;
    const secondProduct = previous.y * offset.x;
    sum += firstProduct - secondProduct;
    productMagnitude += abs(firstProduct) + abs(secondProduct);
    previous = offset;
  }
  if (path.decimalCount !== null) {
    const isSafe = productMagnitude <= Number.MAX_SAFE_INTEGER;
    return Real.fromDecimal(isSafe ? sum : sumIntegerProducts(path.offsets), 2 * path.decimalCount);
  }
  const error = getShoelaceError(points) + getSumRoundingError(points.length, productMagnitude);
  // A sum with π has the error bound of its terms, whose products are large far from the origin.
  return deferSum(sum, error, path, () =>
    listShoelaceTerms(path.hasPi ? translateToOrigin(points) : points),
  );
}

/**
 * How far the coordinates' errors can move the sum: an error in x times the heights of the two edges
 * at its point, and one in y times their widths. A looser bound makes a thin approximate area read 0.
 */
function getShoelaceError(points: readonly RealPoint[]): number {
  let error = 0;
  let start = getCyclicItem(points, -1);
  for (const end of points) {
    const errorX = start.x.error + end.x.error;
    const errorY = start.y.error + end.y.error;
    const width = abs(end.x.float - start.x.float);
    const height = abs(end.y.float - start.y.float);
    error += errorX * (height + errorY) + errorY * width;
    start = end;
  }
  return error;
}

function translateToOrigin(points: readonly RealPoint[]): RealPoint[] {
  const origin = getCyclicItem(points, 0);
  return points.map((point) => subtractRealPoints(point, origin));
}

/** A stretch of decimal points counts as its chord, plus its own sum in integers. */
function listShoelaceTerms(points: readonly RealPoint[]): Real[] {
  const terms: Real[] = [];
  for (let startIndex = 0; startIndex < points.length;) {
    const stretch = findDecimalStretch(points, startIndex);
    const endIndex = startIndex + (stretch ? stretch.points.length - 1 : 1);
    terms.push(
      getRealCrossProduct(getCyclicItem(points, startIndex), getCyclicItem(points, endIndex)),
    );
    if (stretch) terms.push(measureShoelaceSum(stretch.points, stretch.path));
    startIndex = endIndex;
  }
  return terms;
}

/** The three or more points from `startIndex` on that scale to integers, or null. */
function findDecimalStretch(
  points: readonly RealPoint[],
  startIndex: number,
): { readonly points: readonly RealPoint[]; readonly path: ScaledPath } | null {
  let endIndex = startIndex;
  while (isDecimalPoint(points[endIndex])) endIndex++;
  if (endIndex - startIndex < 3) return null;
  const stretch = points.slice(startIndex, endIndex);
  const path = scalePath(stretch);
  return path.decimalCount === null ? null : { points: stretch, path };
}

function isDecimalPoint(point: RealPoint | undefined): boolean {
  return point !== undefined && isDeterminedByFloat(point.x) && isDeterminedByFloat(point.y);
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
