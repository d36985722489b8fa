import { Real } from '../exact/real';
import type { RealPoint } from '../figures/figure';
import {
  addRealPoints,
  getRealSquaredDistance,
  projectOntoRealLine,
  scaleRealPoint,
} from '../figures/real-vector';
import { placeDimension, placeHeight } from './outline';
import type { Placement } from './outline';

export type TrianglePoints = readonly [RealPoint, RealPoint, RealPoint];

/** Places the three heights, the inradius and the circumradius. */
export function placeTriangleDimensions(points: TrianglePoints): Placement[] {
  const [pointA, pointB, pointC] = points;
  const squares = [
    getRealSquaredDistance(pointB, pointC),
    getRealSquaredDistance(pointC, pointA),
    getRealSquaredDistance(pointA, pointB),
  ];
  const squareSum = Real.sum(squares);
  const incenter = getBarycenter(
    points,
    squares.map((square) => square.sqrt()),
  );
  const circumcenter = getBarycenter(
    points,
    squares.map((square) => square.multiply(squareSum.subtract(square.multiply(Real.TWO)))),
  );
  return [
    placePerpendicular('altitudeA', pointA, pointB, pointC),
    placePerpendicular('altitudeB', pointB, pointC, pointA),
    placePerpendicular('altitudeC', pointC, pointA, pointB),
    placePerpendicular('inradius', incenter, pointA, pointB),
    placeDimension('circumradius', circumcenter, pointC),
  ];
}

function placePerpendicular(
  key: string,
  apex: RealPoint,
  start: RealPoint,
  end: RealPoint,
): Placement {
  return placeHeight(key, apex, projectOntoRealLine(apex, start, end), [start, end]);
}

function getBarycenter(points: TrianglePoints, weights: readonly Real[]): RealPoint {
  const weightedSum = points
    .map((point, index) => scaleRealPoint(point, weights[index] ?? Real.ZERO))
    .reduce(addRealPoints);
  return scaleRealPoint(weightedSum, Real.ONE.divide(Real.sum(weights)));
}
