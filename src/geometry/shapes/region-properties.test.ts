import * as fc from 'fast-check';

import {
  createPolygon,
  createPosedShape,
  findResult,
  getArea,
  resolveRegionFigure,
  type Part,
} from '../../../test/geometry/region-fixtures';
import { isPointInsideContours } from '../figures/containment';
import { resolveFigure } from '../figures/resolve-figures';
import { REGION_OPERATIONS, type Shape, type ShapeType, type StoredValue } from '../model/shape';

describe('random parts on a coarse grid, where tangencies and shared edges are common', () => {
  const coordinate = fc.integer({ min: -2, max: 2 });
  const length = fc.constantFrom('1', '2', '3', '4', '√2', '2.5');
  const angle = fc.constantFrom('37', '60', '90', '180', '270');
  const storedCoordinate = fc.oneof(
    { weight: 5, arbitrary: coordinate.map(String) },
    { weight: 1, arbitrary: coordinate },
  );
  const pose = fc.tuple(
    storedCoordinate,
    storedCoordinate,
    fc.constantFrom<StoredValue>('0', '0', '90', '180', '45', '30', '37', 90, 53),
    fc.boolean(),
  );
  const createArbitrary = (
    type: ShapeType,
    givens: Record<string, fc.Arbitrary<string>>,
  ): fc.Arbitrary<Shape> =>
    fc
      .tuple(fc.record(givens), pose)
      .map(([values, shapePose]) => createPosedShape(type, values, shapePose));
  const shapeArbitrary = fc.oneof(
    createArbitrary('circle', { radius: length }),
    createArbitrary('rectangle', { width: length, height: length }),
    createArbitrary('sector', { radius: length, angle }),
    createArbitrary('segment', { radius: length, angle }),
    createArbitrary('annulus', { innerRadius: length, width: fc.constantFrom('1', '2') }),
    createArbitrary('regularPolygon', {
      sideCount: fc.constantFrom('3', '5', '6', '7'),
      circumradius: length,
    }),
    fc
      .array(fc.tuple(coordinate, coordinate), { minLength: 3, maxLength: 6 })
      .map((points) => createPolygon(points.join(' ')))
      .filter(
        (shape) => findResult(resolveRegionFigure([['add', shape]]), 'area')?.status === 'known',
      ),
  );
  const partsArbitrary = fc
    .tuple(
      shapeArbitrary,
      fc.array(fc.tuple(fc.constantFrom(...REGION_OPERATIONS), shapeArbitrary), {
        minLength: 1,
        maxLength: 4,
      }),
    )
    .map(([first, others]): Part[] => [['add', first], ...others]);

  test('area(A ∪ B) + area(A ∩ B) = area(A) + area(B)', () => {
    fc.assert(
      fc.property(partsArbitrary, shapeArbitrary, (partsA, shapeB) => {
        const combined = getArea([...partsA, ['add', shapeB]]).add(
          getArea([...partsA, ['intersect', shapeB]]),
        );
        const separate = getArea(partsA).add(getArea([['add', shapeB]]));
        expect(combined.toNumber()).toBeCloseTo(separate.toNumber(), 10);
      }),
      { seed: 5, numRuns: 100 },
    );
  });

  test('the area agrees with dense point sampling of the parts', () => {
    const step = 0.125;
    const coordinates = Array.from({ length: 128 }, (_, index) => (index - 64) * step);
    // A sheared grid keeps rows of samples from lining up with the parts' edges.
    const points = coordinates.flatMap((x) =>
      coordinates.map((y) => ({
        x: x + (((y + 8) * 0.618) % step),
        y: y + (((x + 8) * 0.414) % step),
      })),
    );
    fc.assert(
      fc.property(partsArbitrary, (parts) => {
        const coveredPoints = parts.reduce<typeof points>((covered, [operation, shape]) => {
          const { contours } = resolveFigure(shape);
          const isInPart = (point: (typeof points)[number]): boolean =>
            isPointInsideContours(point, contours);
          if (operation === 'add') return [...new Set([...covered, ...points.filter(isInPart)])];
          return covered.filter((point) => isInPart(point) === (operation === 'intersect'));
        }, []);
        expect(
          Math.abs(getArea(parts).toNumber() - coveredPoints.length * step * step),
        ).toBeLessThan(0.4);
      }),
      { seed: 6, numRuns: 25 },
    );
  });
});
