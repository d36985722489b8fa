import { Real } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import type { RealPoint } from '../figures/figure';
import { addRealPoints, getRealCrossProduct, subtractRealPoints } from '../figures/real-vector';
import { analyzePolygon } from './polygon-ring';
import { scalePath, type ScaledPath } from './scaled-path';

/** The area-weighted centre of a simple polygon, and the mean of the vertices of any other. */
export function getPolygonCentroid(
  points: readonly RealPoint[],
  ring = analyzePolygon(points),
): RealPoint {
  if (ring.kind !== 'simple' || points.length === 3) return getMeanPoint(points);
  // Triangles fan out from the first vertex, which keeps the floats accurate far from the origin.
  const origin = getCyclicItem(points, 0);
  const path = scalePath(points);
  if (path.decimalCount !== null) return addRealPoints(origin, getIntegerCentroid(path));
  const weights: Real[] = [];
  const momentsX: Real[] = [];
  const momentsY: Real[] = [];
  for (let index = 1; index < points.length - 1; index++) {
    const a = subtractRealPoints(getCyclicItem(points, index), origin);
    const b = subtractRealPoints(getCyclicItem(points, index + 1), origin);
    const weight = getRealCrossProduct(a, b);
    weights.push(weight);
    momentsX.push(a.x.add(b.x).multiply(weight));
    momentsY.push(a.y.add(b.y).multiply(weight));
  }
  const divisor = Real.sum(weights).multiply(Real.fromInteger(3));
  return {
    x: origin.x.add(Real.sum(momentsX).divide(divisor)),
    y: origin.y.add(Real.sum(momentsY).divide(divisor)),
  };
}

/** The same fan on the integer offsets of `path`, where a `Real` for each term takes 50 times as long. */
function getIntegerCentroid({ offsets, scale }: ScaledPath): RealPoint {
  let weightSum = 0n;
  let momentX = 0n;
  let momentY = 0n;
  let previousX = 0n;
  let previousY = 0n;
  for (const offset of offsets) {
    const x = BigInt(offset.x);
    const y = BigInt(offset.y);
    const weight = previousX * y - previousY * x;
    weightSum += weight;
    momentX += (previousX + x) * weight;
    momentY += (previousY + y) * weight;
    previousX = x;
    previousY = y;
  }
  const divisor = 3n * weightSum * BigInt(scale);
  return { x: Real.fromRatio(momentX, divisor), y: Real.fromRatio(momentY, divisor) };
}

function getMeanPoint(points: readonly RealPoint[]): RealPoint {
  const count = Real.fromInteger(points.length);
  return {
    x: Real.sum(points.map(({ x }) => x)).divide(count),
    y: Real.sum(points.map(({ y }) => y)).divide(count),
  };
}
