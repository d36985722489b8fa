import * as fc from 'fast-check';

import { formatExact, parseRealPoints } from '../../../test/geometry/figure-fixtures';
import { longPolygonArbitrary } from '../../../test/geometry/long-polygons';
import { evaluatePrecise } from '../exact/evaluate-precise';
import { Real } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import type { RealPoint } from '../figures/figure';
import {
  getRealCrossProduct,
  getRealDistance,
  parseStoredPoint,
  toApproximatePoint,
  toPoint,
} from '../figures/real-vector';
import { getRingLength, getRingShoelaceSum } from './path-sums';

const RUN_OPTIONS = { seed: 7, numRuns: 60 };
const pointsArbitrary = longPolygonArbitrary.map((points) => points.map(parseStoredPoint));

function sumEdges(points: readonly RealPoint[], getTerm: typeof getRealDistance): Real {
  return Real.sum(points.map((point, index) => getTerm(point, getCyclicItem(points, index + 1))));
}

function expectWithinErrorBound(actual: Real, expected: Real): void {
  const { float } = evaluatePrecise(expected);
  const tolerance = actual.error + Math.abs(float) * Number.EPSILON;
  expect(Math.abs(actual.float - float)).toBeLessThanOrEqual(tolerance);
}

test('the shoelace sum has the exact form of the sum of its terms', () => {
  const property = fc.property(pointsArbitrary, (points) => {
    const exact = getRingShoelaceSum(points).getExact();
    expect(exact).not.toBeNull();
    expect(exact).toEqual(sumEdges(points, getRealCrossProduct).getExact());
  });
  fc.assert(property, RUN_OPTIONS);
});

test('the floats of both sums are within their error bounds', () => {
  const property = fc.property(pointsArbitrary, fc.boolean(), (exactPoints, isApproximate) => {
    const points = isApproximate ? exactPoints.map(toPoint).map(toApproximatePoint) : exactPoints;
    expectWithinErrorBound(getRingShoelaceSum(points), sumEdges(points, getRealCrossProduct));
    expectWithinErrorBound(getRingLength(points), sumEdges(points, getRealDistance));
  });
  fc.assert(property, RUN_OPTIONS);
});

test('blocks of earlier rings do not change the sums after points are replaced or removed', () => {
  const edit = fc.record({ index: fc.nat(), removedCount: fc.nat(3), x: fc.nat(9) });
  const property = fc.property(pointsArbitrary, fc.array(edit), (points, edits) => {
    for (const { index, removedCount, x } of edits) {
      points.splice(index % points.length, removedCount, ...parseRealPoints(`${x}.1,2`));
      expect(getRingShoelaceSum(points).equals(sumEdges(points, getRealCrossProduct))).toBe(true);
      expectWithinErrorBound(getRingLength(points), sumEdges(points, getRealDistance));
    }
  });
  fc.assert(property, { ...RUN_OPTIONS, numRuns: 25 });
});

test('a long zigzag has an exact length', () => {
  const zigzag = Array.from({ length: 101 }, (_, index) => `${index / 10},${(index % 2) / 10}`);
  expect(formatExact(getRingLength(parseRealPoints(zigzag.join(' '))))).toBe('10 + 10√2');
});

test('one approximate point makes both sums approximate', () => {
  const points = parseRealPoints('0,0 4,0').concat(toApproximatePoint({ x: 0, y: 3 }));
  expect([getRingLength(points).getExact(), getRingShoelaceSum(points).getExact()]).toEqual([
    null,
    null,
  ]);
});

describe('an approximate ring far from the origin keeps its area', () => {
  /** A rectangle of width 40, with a point at each integer of its lower side. */
  function createStrip(y: number, height: number): RealPoint[] {
    const lowerSide = Array.from({ length: 41 }, (_, index) => ({ x: 999_000 + index, y }));
    const upperSide = [999_040, 999_000].map((x) => ({ x, y: y + height }));
    return lowerSide.concat(upperSide).map(toApproximatePoint);
  }

  test('when it is thin', () => {
    expect(getRingShoelaceSum(createStrip(0, 1e-6)).toNumber()).toBeCloseTo(80e-6, 15);
  });

  test('when a coordinate has π', () => {
    const points = createStrip(999_000, 0.5);
    points.splice(4, 0, ...parseRealPoints('999000+π,999000'));
    expect(getRingShoelaceSum(points).toNumber()).toBeCloseTo(40, 9);
  });
});
