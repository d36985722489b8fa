import { Real } from '../exact/real';
import type { RealPoint } from '../figures/figure';
import {
  addRealPoints,
  getRealSquaredDistance,
  projectOntoRealLine,
  scaleRealPoint,
} from '../figures/real-vector';
import { locateDimension, locateHeight } from './outline';
import type { AnnotationLocation } from './outline';

export type TrianglePoints = readonly [RealPoint, RealPoint, RealPoint];

/** Locates the three heights, the inradius and the circumradius. */
export function locateTriangleDimensions(points: TrianglePoints): AnnotationLocation[] {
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
    locatePerpendicular('altitudeA', pointA, pointB, pointC),
    locatePerpendicular('altitudeB', pointB, pointC, pointA),
    locatePerpendicular('altitudeC', pointC, pointA, pointB),
    locatePerpendicular('inradius', incenter, pointA, pointB),
    locateDimension('circumradius', circumcenter, pointC),
  ];
}

function locatePerpendicular(
  key: string,
  apex: RealPoint,
  start: RealPoint,
  end: RealPoint,
): AnnotationLocation {
  return locateHeight(key, apex, projectOntoRealLine(apex, start, end), [start, end]);
}

function getBarycenter(points: TrianglePoints, weights: readonly Real[]): RealPoint {
  const weightedSum = points
    .map((point, index) => scaleRealPoint(point, weights[index] ?? Real.ZERO))
    .reduce(addRealPoints);
  return scaleRealPoint(weightedSum, Real.ONE.divide(Real.sum(weights)));
}
