import * as fc from 'fast-check';

import { getResultTexts, transformArbitrary } from '../../../test/geometry/figure-fixtures';
import { createLongPolygonArbitrary } from '../../../test/geometry/long-polygons';
import {
  createCircle,
  createPolygon,
  createRectangle,
  getArea,
  getKnownResult,
  resolveRegionFigure,
} from '../../../test/geometry/region-fixtures';
import { toPoint } from '../figures/real-vector';
import { resolveFigure } from '../figures/resolve-figures';
import { createShape } from '../model/shape';
import type { RegionOperation, Shape } from '../model/shape';

const polygonArbitrary = createLongPolygonArbitrary().map((vertices) =>
  createShape({ id: '', type: 'polygon', vertices }),
);
const coordinate = fc.integer({ min: -10, max: 10 }).map((halves) => String(halves / 2));
const pose = fc.tuple(coordinate, coordinate, fc.constantFrom('0', '30'));

/** A copy that shares no object with `shape`, and so none of its cached measurements. */
function copyShape(shape: Shape): Shape {
  return JSON.parse(JSON.stringify(shape)) as Shape;
}

test('an edited polygon has the results of one that is measured from scratch', () => {
  const edit = fc.record({
    index: fc.nat(),
    removedCount: fc.nat(2),
    x: coordinate,
    y: coordinate,
  });
  const edits = fc.array(edit, { minLength: 1, maxLength: 3 });
  const property = fc.property(polygonArbitrary, edits, (polygon, editList) => {
    let shape = polygon;
    getResultTexts(resolveFigure(shape));
    for (const { index, removedCount, x, y } of editList) {
      const vertices = shape.vertices.slice();
      vertices.splice(index % vertices.length, removedCount, { x, y });
      shape = { ...shape, vertices };
      const expected = getResultTexts(resolveFigure(copyShape(shape)));
      expect(getResultTexts(resolveFigure(shape))).toEqual(expected);
    }
  });
  fc.assert(property, { seed: 7, numRuns: 12 });
});

test('a polygon that moves again has the vertices of one that is transformed from scratch', () => {
  const listPoints = (shape: Shape) =>
    resolveFigure(shape).vertices.map(({ position }) => toPoint(position));
  const triangle = createPolygon('0,0 4.1,0 1/3,√2');
  const property = fc.property(transformArbitrary, (transform) => {
    const shape = { ...triangle, transform };
    expect(listPoints(shape)).toEqual(listPoints(copyShape(shape)));
  });
  fc.assert(property, { seed: 7, numRuns: 200 });
});

describe('a long polygon in a region', () => {
  const otherArbitrary = fc.oneof(
    pose.map((value) => createCircle('2', value)),
    pose.map((value) => createRectangle('6', '2.5', value)),
    polygonArbitrary,
  );
  const RUN_OPTIONS = { seed: 7, numRuns: 40 };

  test('the union and the intersection have the area and perimeter of both parts', () => {
    const property = fc.property(polygonArbitrary, otherArbitrary, (polygon, other) => {
      const measure = (key: string, first: Shape, operation: RegionOperation, second: Shape) =>
        getKnownResult(
          resolveRegionFigure([
            ['add', first],
            [operation, second],
          ]),
          key,
        ).value.float;
      for (const key of ['area', 'perimeter']) {
        expect(
          measure(key, polygon, 'add', other) + measure(key, polygon, 'intersect', other),
        ).toBeCloseTo(measure(key, polygon, 'add', polygon) + measure(key, other, 'add', other), 8);
      }
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('subtracting it removes the area of the intersection', () => {
    const property = fc.property(polygonArbitrary, otherArbitrary, (polygon, other) => {
      const remainder = getArea([
        ['add', other],
        ['subtract', polygon],
      ]);
      const intersection = getArea([
        ['add', other],
        ['intersect', polygon],
      ]);
      expect(remainder.float + intersection.float).toBeCloseTo(getArea([['add', other]]).float, 8);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
