import * as fc from 'fast-check';

import { createLongPolygonArbitrary } from '../../../test/geometry/long-polygons';
import { Real } from '../exact/real';
import { areRealPointsEqual, parseStoredPoint, scaleRealPoint } from '../figures/real-vector';
import { getPolygonCentroid } from './centroid';

test('a polygon and its third, whose coordinates are no decimals, have proportional centroids', () => {
  const third = Real.fromRatio(1, 3);
  const property = fc.property(createLongPolygonArbitrary({ center: 999_983 }), (vertices) => {
    const points = vertices.map(parseStoredPoint);
    const centroid = getPolygonCentroid(points.map((point) => scaleRealPoint(point, third)));
    const expected = scaleRealPoint(getPolygonCentroid(points), third);
    expect(areRealPointsEqual(centroid, expected)).toBe(true);
  });
  fc.assert(property, { seed: 7, numRuns: 20 });
});
