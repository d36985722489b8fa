import * as fc from 'fast-check';

import { parseRealPoints } from '../../../test/geometry/figure-fixtures';
import { toApproximatePoint, toPoint } from '../figures/real-vector';
import { analyzePolygon } from './polygon-ring';
import type { PolygonRing } from './polygon-ring';
import { analyzeEditedPolygon } from './ring-update';

const TOOTH_COUNT = 34;

/** A saw on a lattice of tenths, where a moved vertex often touches or lines up with other edges. */
const sawArbitrary = fc
  .array(fc.integer({ min: 1, max: 4 }), { minLength: TOOTH_COUNT, maxLength: TOOTH_COUNT })
  .map((heights) => {
    const teeth = heights.map((height, index) => `${index / 10},${height / 10}`);
    return parseRealPoints([...teeth, '3.3,0', '0,0'].join(' '));
  });
const moveArbitrary = fc.record({
  x: fc.integer({ min: -3, max: 3 }),
  y: fc.integer({ min: -3, max: 3 }),
});

function describeRing(ring: PolygonRing): unknown {
  if (ring.kind !== 'simple') return ring;
  const vertices = ring.vertices.map((vertex) => ({
    ...vertex,
    position: toPoint(vertex.position),
  }));
  return JSON.stringify({ ...ring, vertices });
}

test('every frame of a vertex drag has the ring that an analysis from scratch gives', () => {
  const moves = fc.array(moveArbitrary, { minLength: 5, maxLength: 10 });
  const index = fc.nat(TOOTH_COUNT + 1);
  const property = fc.property(
    sawArbitrary,
    fc.boolean(),
    index,
    moves,
    (saw, isApproximate, movedIndex, offsets) => {
      const points = isApproximate ? saw.map(toPoint).map(toApproximatePoint) : saw;
      analyzeEditedPolygon(points);
      for (const offset of offsets) {
        const movedPoints = points.flatMap((point, pointIndex) => {
          if (pointIndex !== movedIndex) return point;
          const x = Math.round(10 * point.x.float + offset.x) / 10;
          return parseRealPoints(`${x},${Math.round(10 * point.y.float + offset.y) / 10}`);
        });
        expect(describeRing(analyzeEditedPolygon(movedPoints))).toEqual(
          describeRing(analyzePolygon(movedPoints)),
        );
      }
    },
  );
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test('a ring with merged vertices is not reused for a shorter list of points', () => {
  const teeth = Array.from({ length: TOOTH_COUNT }, (_, index) => `${index},${1 + (index % 2)}`);
  const saw = parseRealPoints([...teeth, '33,0', '0,0', '0,0'].join(' '));
  analyzeEditedPolygon(saw);
  const points = saw.slice(0, -1);
  points.splice(10, 1, ...parseRealPoints('10,5'));
  expect(describeRing(analyzeEditedPolygon(points))).toEqual(describeRing(analyzePolygon(points)));
});
