import * as fc from 'fast-check';

import { parseRealPoints } from '../../../test/geometry/figure-fixtures';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Point, RealPoint } from '../figures/figure';
import { getCrossProduct, getDistanceToSegment, subtractPoints } from '../figures/vector';
import { findRingIntersection } from './self-intersection';
import { createSweepRing } from './sweep-ring';

function findSelfIntersection(points: readonly RealPoint[]): Point | null {
  return findRingIntersection(createSweepRing(points));
}

function getTurn(a: Point, b: Point, c: Point): number {
  return Math.sign(getCrossProduct(subtractPoints(b, a), subtractPoints(c, a)));
}

function isOnEdge(point: Point, points: readonly Point[], index: number): boolean {
  const [start, end] = [getCyclicItem(points, index), getCyclicItem(points, index + 1)];
  return getDistanceToSegment(point, start, end) < 1e-9;
}

function hasIntersectionByBruteForce(points: readonly Point[]): boolean {
  return points.some((a, index) =>
    points.some((c, otherIndex) => {
      const [b, d] = [getCyclicItem(points, index + 1), getCyclicItem(points, otherIndex + 1)];
      const isTouching = c !== a && c !== b && isOnEdge(c, points, index);
      const isCrossing =
        getTurn(a, b, c) * getTurn(a, b, d) < 0 && getTurn(c, d, a) * getTurn(c, d, b) < 0;
      return isTouching || isCrossing;
    }),
  );
}

/** Integer points become tenths, which floats cannot represent. */
function findScaledIntersection(points: readonly Point[]): Point | null {
  const coordinates = points.map(({ x, y }) => `${x}/10,${y}/10`).join(' ');
  const intersection = findSelfIntersection(parseRealPoints(coordinates));
  return intersection && { x: intersection.x * 10, y: intersection.y * 10 };
}

const coordinateArbitrary = fc.nat(20).map((value) => (value % 7) - 3);
const pointArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });

/** Sorting by direction gives mostly simple rings; one unsorted point makes about half cross. */
const ringArbitrary = fc
  .tuple(fc.array(pointArbitrary, { minLength: 3, maxLength: 14 }), pointArbitrary, fc.boolean())
  .map(([points, extraPoint, isSorted]) => [
    ...(isSorted ? points.sort((a, b) => Math.atan2(a.y, a.x) - Math.atan2(b.y, b.x)) : points),
    extraPoint,
  ])
  .map((points) =>
    points.filter((point, index) => {
      const next = getCyclicItem(points, index + 1);
      return point.x !== next.x || point.y !== next.y;
    }),
  )
  .filter((points) => points.length >= 4);

describe('findRingIntersection', () => {
  test.each([
    ['crossing edges', '0,0 2,2 2,0 0,2', { x: 1, y: 1 }],
    ['a vertex on an edge', '0,0 4,0 4,4 2,0 0,4', { x: 2, y: 0 }],
    ['a vertex on a vertical edge', '0,0 0,4 4,4 0,2 4,0', { x: 0, y: 2 }],
    ['a repeated vertex', '0,0 2,2 4,0 4,4 2,2 0,4', { x: 2, y: 2 }],
    ['an edge that doubles back', '0,0 6,0 4,0 4,4', { x: 4, y: 0 }],
  ])('locates %s', (_, coordinates, expected) => {
    expect(findSelfIntersection(parseRealPoints(coordinates))).toEqual(expected);
  });

  test('finds a contact that floats miss', () => {
    expect(findSelfIntersection(parseRealPoints('0,0 0.3,0.9 1,1 0.1,0.3 1,0'))).not.toBeNull();
  });

  test('accepts a gap that floats cannot resolve', () => {
    const coordinates = '0,0 3,1 3,3 1,0.33333333333333333334 0,3';
    expect(findSelfIntersection(parseRealPoints(coordinates))).toBeNull();
  });

  test('agrees with brute force', () => {
    fc.assert(
      fc.property(ringArbitrary, (points) => {
        expect(findScaledIntersection(points) !== null).toBe(hasIntersectionByBruteForce(points));
      }),
      { seed: 1, numRuns: 3000 },
    );
  });

  test('returns a location that lies on two edges', () => {
    fc.assert(
      fc.property(ringArbitrary.filter(hasIntersectionByBruteForce), (points) => {
        const location = findScaledIntersection(points) ?? { x: NaN, y: NaN };
        const edges = points.filter((_, index) => isOnEdge(location, points, index));
        expect(edges.length).toBeGreaterThanOrEqual(2);
      }),
      { seed: 2, numRuns: 1000 },
    );
  });
});
