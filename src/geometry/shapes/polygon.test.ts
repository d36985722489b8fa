import * as fc from 'fast-check';

import {
  createCoordinatesArbitrary,
  createPolygonFigure,
  createTransform,
  getResultTexts,
  getStepTexts,
  transformArbitrary,
} from '../../../test/geometry/figure-fixtures';
import { findAnnotations } from '../figures/annotation-lookup';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Figure } from '../figures/figure';
import { toPoint } from '../figures/real-vector';
import { parseStoredValue } from '../input/stored-value';
import { DEFAULT_DISPLAY_OPTIONS } from '../model/display-options';
import { MAX_POLYGON_VERTEX_COUNT } from '../model/limits';
import { formatMathAsText } from '../notation/plain-text';

const L_SHAPE = '0,0 4,0 4,2 2,2 2,4 0,4';
const BOW_TIE = '0,0 2,2 2,0 0,2';

/** Points on the parabola y = x², which form a convex polygon. */
const LARGEST_POLYGON = Array.from(
  { length: MAX_POLYGON_VERTEX_COUNT },
  (_, index) => `${index},${index ** 2}`,
).join(' ');

function reverseWinding(coordinates: string): string {
  return coordinates.split(' ').reverse().join(' ');
}

function sumAngles(figure: Figure): number {
  return figure
    .getMeasurements()
    .filter(({ dimension }) => dimension === 'angle')
    .reduce(
      (sum, { result }) => sum + (result.status === 'known' ? result.value.toNumber() : NaN),
      0,
    );
}

describe('polygon measurements', () => {
  test.each([
    ['a reflex angle', L_SHAPE, { angleD: '270°', angleSum: '720°' }],
    ['a clockwise ring', reverseWinding(L_SHAPE), { area: '12', angleC: '270°' }],
    ['a straight vertex', '0,0 2,0 4,0 4,3 0,3', { area: '12', angleB: '180°' }],
    [
      'merged neighbours',
      '0,0 4,0 4,0 0,3',
      { area: '6', angleA: '90°', angleB: '—', angleC: '—' },
    ],
    ['merged last and first vertices', '0,0 0,0 4,0 0,3 0,0', { area: '6', angleA: '—' }],
    ['collinear vertices', '0,0 0.1,0.2 0.3,0.6', { area: '0', angleA: '—', angleB: '—' }],
    ['coincident vertices', '1,1 1,1 1,1', { area: '0', perimeter: '0', angleA: '—' }],
    ['a repeated closing vertex', '0,0 4,0 0,3 0,0', { angleA: '90°', inradius: '1' }],
    ['a perimeter with a radical', '0,0 6,0 0,3', { area: '9', perimeter: '9 + 3√5' }],
    ['irrational coordinates', '0,0 2,0 1,√3', { area: '√3', angleB: '60°' }],
    [
      'a small triangle far from the origin',
      '999999.1,999999.1 999999.4,999999.1 999999.1,999999.5',
      { area: '3/50', perimeter: '6/5' },
    ],
    [
      'crossing edges',
      BOW_TIE,
      { area: 'not defined for self-intersecting polygon', perimeter: '4 + 4√2' },
    ],
    [
      'three vertices as a triangle',
      '0,0 4,0 0,3',
      { sideA: '5', altitudeA: '12/5', circumradius: '5/2' },
    ],
  ])('handles %s', (_, coordinates, expected) => {
    expect(getResultTexts(createPolygonFigure(coordinates))).toMatchObject(expected);
  });

  test('measures a small triangle with an approximate coordinate far from the origin', () => {
    const vertices = [
      { x: '999992', y: '999991' },
      { x: '999989', y: 999990.1 },
      { x: '999988', y: '999990' },
    ];
    expect(getResultTexts(createPolygonFigure('', { vertices })).area).toBe('≈ 3/10');
  });

  test('measures the angles of a sliver with approximate coordinates', () => {
    const vertices = [
      { x: 0, y: 0 },
      { x: 2, y: 0 },
      { x: 1, y: 0.00001 },
    ];
    expect(sumAngles(createPolygonFigure('', { vertices }))).toBeCloseTo(180, 9);
  });

  test('measures the largest polygon exactly', () => {
    const [area] = createPolygonFigure(LARGEST_POLYGON).getMeasurements();
    expect(area?.result.status === 'known' && area.result.value.toNumber()).toBe(
      (999 ** 3 - 999) / 6,
    );
  });

  test('names vertices past Z', () => {
    const names = createPolygonFigure(LARGEST_POLYGON).vertices.map(({ name }) => name);
    expect([names[25], names[26], names[52]]).toEqual(['Z', 'A1', 'A2']);
  });

  test('moving, rotating and reflecting change no measurement', () => {
    fc.assert(
      fc.property(
        createCoordinatesArbitrary(3, 6),
        transformArbitrary,
        (coordinates, transform) => {
          expect(getResultTexts(createPolygonFigure(coordinates, { transform }))).toEqual(
            getResultTexts(createPolygonFigure(coordinates)),
          );
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });

  test('the angles of a simple polygon add up to (n − 2) · 180°', () => {
    const figureArbitrary = createCoordinatesArbitrary(3, 7)
      .map((coordinates) => createPolygonFigure(coordinates))
      .filter((figure) => !Number.isNaN(sumAngles(figure)));
    fc.assert(
      fc.property(figureArbitrary, (figure) => {
        expect(sumAngles(figure)).toBeCloseTo((figure.vertices.length - 2) * 180, 9);
      }),
      { seed: 2 },
    );
  });
});

describe('polygon steps', () => {
  test('a side uses the distance formula', () => {
    expect(getStepTexts(createPolygonFigure('1,1 5,3 0,6 -1,2'), 'sideAB').join()).toContain(
      '√((5 − 1)² + (3 − 1)²)',
    );
  });

  test('every derivation ends in the value of its measurement', () => {
    fc.assert(
      fc.property(createCoordinatesArbitrary(3, 5), (coordinates) => {
        for (const { result } of createPolygonFigure(coordinates).getMeasurements()) {
          if (result.status !== 'known') continue;
          const { equation } = getCyclicItem(result.getSteps(DEFAULT_DISPLAY_OPTIONS), -1);
          const links = formatMathAsText(equation)
            .replace(/°/g, '')
            .split(/ [=≈] /);
          const finalValue = parseStoredValue(getCyclicItem(links, -1));
          expect(finalValue.toNumber()).toBeCloseTo(result.value.toNumber(), 2);
        }
      }),
      { seed: 3, numRuns: 40 },
    );
  });

  test('a moved polygon quotes its new coordinates', () => {
    const figure = createPolygonFigure('1,1 5,3 0,6 -1,2', {
      transform: createTransform('10', '20'),
    });
    expect(getStepTexts(figure, 'sideAB').join()).toContain('√((15 − 11)² + (23 − 21)²)');
  });

  test.each(['area', 'perimeter'])('the %s of the largest polygon takes one short step', (key) => {
    expect(getStepTexts(createPolygonFigure(LARGEST_POLYGON), key).join().length).toBeLessThan(100);
  });
});

describe('polygon geometry', () => {
  test('the centre is the centroid of the area', () => {
    const { center } = createPolygonFigure(L_SHAPE);
    expect(center && toPoint(center)).toEqual({ x: 5 / 3, y: 5 / 3 });
  });

  test('the height of a triangle can be highlighted', () => {
    const [height] = findAnnotations(createPolygonFigure('0,0 6,0 8,4'), 'altitudeC');
    expect(height?.kind === 'dimension' && toPoint(height.end)).toEqual({ x: 8, y: 0 });
  });

  test('the self-intersection moves with the shape', () => {
    const figure = createPolygonFigure(BOW_TIE, { transform: createTransform('10', '20') });
    expect(figure.selfIntersection).toEqual({ x: 11, y: 21 });
  });
});

test('a sliver with approximate coordinates has heights', () => {
  const vertices = [
    { x: 0, y: 0 },
    { x: 10.1, y: 0 },
    { x: 5, y: 0.0001 },
  ];
  const figure = createPolygonFigure('', { vertices });
  expect(getResultTexts(figure, DEFAULT_DISPLAY_OPTIONS).altitudeC).toBe('0.0001');
});
