import * as fc from 'fast-check';

import {
  createCoordinatesArbitrary,
  createPolygonFigure,
  createSolvedFigure,
  createTransform,
  transformArbitrary,
} from '../../../test/geometry/figure-fixtures';
import type { Figure } from '../figures/figure';
import { toStoredPoint } from '../figures/real-vector';
import { getDistance, projectOntoLine } from '../figures/vector';
import { toStoredValue } from '../input/stored-value';
import { OVERLAY_KEYS } from '../model/shape';
import { findMeasurement } from '../results/figure-measurements';
import { isTriangle } from './figure-triangle';
import { findOverlayHighlight, getOverlayBounds, getOverlayGeometry } from './overlay-geometry';
import { getCircumcircle, getIncircle } from './polygon-circles';
import type { RealCircle } from './polygon-circles';
import { findSymmetry } from './symmetry';

const triangleArbitrary = fc
  .tuple(createCoordinatesArbitrary(3, 3), transformArbitrary)
  .map(([coordinates, transform]) =>
    createPolygonFigure(coordinates, { transform, overlays: OVERLAY_KEYS }),
  )
  .filter(isTriangle);

function getMeasuredValue(figure: Figure, key: string): number {
  const result = findMeasurement(figure, key)?.result;
  return result?.status === 'known' ? result.value.toNumber() : NaN;
}

function formatCircle(circle: RealCircle | null): object | null {
  return circle && { ...toStoredPoint(circle.center), radius: toStoredValue(circle.radius) };
}

describe('the altitudes of an obtuse triangle', () => {
  const figure = createPolygonFigure('0,0 6,0 8,4', { overlays: ['altitudes'] });
  const [altitudes] = getOverlayGeometry(figure);

  test('have a foot outside the side', () => {
    expect(altitudes?.segments[2]?.end).toEqual({ x: 8, y: 0 });
  });

  test('extend the side to that foot', () => {
    expect(altitudes?.extensions).toContainEqual({ start: { x: 6, y: 0 }, end: { x: 8, y: 0 } });
  });

  test('mark the right angle at that foot', () => {
    expect(altitudes?.rightAngles[2]).toEqual({
      vertex: { x: 8, y: 0 },
      firstDirection: { x: -1, y: 0 },
      secondDirection: { x: 0, y: 1 },
    });
  });

  test('meet at the orthocentre', () => {
    expect(altitudes?.centers).toEqual([{ name: 'H', position: { x: 8, y: -4 } }]);
  });

  test('widen the bounds to the orthocentre', () => {
    expect(getOverlayBounds(figure).minY).toBe(-4);
  });
});

describe('triangle overlays', () => {
  test('an overlay limited to one vertex draws one line and no centre', () => {
    const figure = createPolygonFigure('0,0 6,0 8,4', {
      overlays: ['medians'],
      overlayVertexIndexes: { medians: 2 },
    });
    expect(getOverlayGeometry(figure)).toMatchObject([
      { segments: [{ start: { x: 8, y: 4 }, end: { x: 3, y: 0 } }], centers: [] },
    ]);
  });

  test('coinciding centres share one mark', () => {
    const figure = createPolygonFigure('0,0 2,0 1,√3', { overlays: OVERLAY_KEYS });
    const centers = getOverlayGeometry(figure).flatMap((overlay) => overlay.centers);
    expect(centers.map(({ name }) => name)).toEqual(['G = H = I = O']);
  });

  test('an overlay that no longer applies draws nothing', () => {
    const figure = createPolygonFigure('0,0 1,1 2,2', { overlays: OVERLAY_KEYS });
    expect(getOverlayGeometry(figure)).toEqual([]);
  });

  test('every highlighted segment is as long as its measurement', () => {
    const keys = ['altitudeA', 'medianB', 'bisectorC', 'inradius', 'circumradius'];
    fc.assert(
      fc.property(triangleArbitrary, fc.constantFrom(...keys), (figure, key) => {
        const segment = findOverlayHighlight(figure, key);
        const length = segment ? getDistance(segment.start, segment.end) : NaN;
        expect(length).toBeCloseTo(getMeasuredValue(figure, key), 6);
      }),
      { seed: 1 },
    );
  });

  test('the lines of each overlay pass through its centre', () => {
    fc.assert(
      fc.property(triangleArbitrary, (figure) => {
        for (const { segments, centers } of getOverlayGeometry(figure)) {
          for (const { position } of centers) {
            const distances = segments.map(({ start, end }) =>
              getDistance(position, projectOntoLine(position, start, end)),
            );
            expect(Math.max(0, ...distances)).toBeCloseTo(0, 5);
          }
        }
      }),
      { seed: 2 },
    );
  });
});

describe('exact circles', () => {
  test.each([
    ['a right triangle', createPolygonFigure('0,0 4,0 0,3'), { x: '1', y: '1', radius: '1' }],
    ['a square', createPolygonFigure('0,0 8,0 8,8 0,8'), { x: '4', y: '4', radius: '4' }],
    ['a rhombus', createPolygonFigure('4,0 0,3 -4,0 0,-3'), { x: '0', y: '0', radius: '2.4' }],
  ])('finds the incircle of %s', (_, figure, expected) => {
    expect(formatCircle(getIncircle(figure))).toEqual(expected);
  });

  test('a moved heptagon has an exact circumcircle', () => {
    const figure = createSolvedFigure(
      'regularPolygon',
      { sideCount: '7', circumradius: '3' },
      { transform: createTransform('1', '2') },
    );
    expect(formatCircle(getCircumcircle(figure))).toEqual({ x: '1', y: '2', radius: '3' });
  });

  test('an example figure has no incircle to add', () => {
    expect(getIncircle(createSolvedFigure('triangle', { sideC: '6', altitudeC: '3' }))).toBeNull();
  });
});

describe('axes of symmetry', () => {
  test.each([
    ['a scalene triangle', '0,0 6,0 8,4', 0],
    ['an isosceles triangle', '0,0 6,0 3,7', 1],
    ['an equilateral triangle', '0,0 2,0 1,√3', 3],
    ['a parallelogram', '0,0 6,0 8,4 2,4', 0],
    ['a rectangle with a straight vertex', '0,0 1,0 4,0 4,3 0,3', 2],
    ['a rhombus', '0,0 5,0 8,4 3,4', 2],
    ['a square', '0,0 2,1 1,3 -1,2', 4],
    ['an L shape', '0,0 4,0 4,2 2,2 2,4 0,4', 1],
    ['an S shape', '0,0 2,0 2,1 3,1 3,2 1,2 1,1 0,1', 0],
  ])('counts those of %s', (_, coordinates, expected) => {
    expect(findSymmetry(createPolygonFigure(coordinates)).axes).toHaveLength(expected);
  });

  test.each([7, 20])('a regular polygon with %i sides has as many', (sideCount) => {
    const figure = createSolvedFigure('regularPolygon', { sideCount: `${sideCount}`, side: '2' });
    expect(findSymmetry(figure).axes).toHaveLength(sideCount);
  });

  test('the axis of a rotated sector halves its angle', () => {
    const transform = createTransform('0', '0', '60');
    const figure = createSolvedFigure('sector', { radius: '2', angle: '60' }, { transform });
    expect(findSymmetry(figure).axes[0]?.direction.y).toBeCloseTo(1, 12);
  });
});

test('a regular polygon with three sides has the medians of a triangle', () => {
  const givens = { sideCount: '3', side: '2' };
  const figure = createSolvedFigure('regularPolygon', givens, { overlays: ['medians'] });
  expect(getMeasuredValue(figure, 'medianA')).toBeCloseTo(Math.sqrt(3), 12);
});

test('the assumed sides of an example kite with a straight angle give no median', () => {
  const figure = createSolvedFigure('kite', { angleA: '180' }, { overlays: ['medians'] });
  expect(getMeasuredValue(figure, 'medianA')).toBeNaN();
});

test('the inradius of a square stays exact when it is rotated by 37°', () => {
  const transform = createTransform('0', '0', '37');
  const circle = getIncircle(createSolvedFigure('square', { side: '8' }, { transform }));
  expect(formatCircle(circle)).toMatchObject({ radius: '4' });
});
