import * as fc from 'fast-check';

import { createPolygonFigure, createSolvedFigure } from '../../../test/geometry/figure-fixtures';
import { isPointInsideContours } from './containment';
import { getDistanceToEdge, sampleEdge, toFloatEdge } from './float-edge';
import { getDistance } from './vector';

const annulus = createSolvedFigure('annulus', { outerRadius: '3', innerRadius: '1' });
const ellipse = createSolvedFigure('ellipse', { semiAxisA: '5', semiAxisB: '1' });
const sector = createSolvedFigure('sector', { radius: '2', angle: '90' });
const majorSector = createSolvedFigure('sector', { radius: '2', angle: '270' });
const arc = createSolvedFigure('arc', { radius: '2', angle: '180' });
const diamond = createPolygonFigure('0,-2 2,0 0,2 -2,0');

describe('isPointInsideContours', () => {
  test.each([
    ['the ring of an annulus', annulus, 2, 0, true],
    ['the hole of an annulus', annulus, 0.5, 0, false],
    ['the inside of an ellipse', ellipse, 4, 0.5, true],
    ['the corner beside an ellipse', ellipse, 4, 0.9, false],
    ['the chord of a sector', sector, 1, 1, true],
    ['the part of a sector beyond its chord', sector, 1.3, 1.3, true],
    ['the gap of a major sector', majorSector, 0.5, -0.5, false],
    ['the area under an open arc', arc, 0, 1, false],
    ['a point level with two vertices', diamond, 0, 0, true],
    ['a point level with the top vertex', diamond, -1, 2, false],
  ])('classifies %s', (_, figure, x, y, expected) => {
    expect(isPointInsideContours({ x, y }, figure.contours)).toBe(expected);
  });
});

describe('getDistanceToEdge', () => {
  const coordinate = fc.integer({ min: -24, max: 24 }).map((value) => value / 4);

  test.each([ellipse, arc])('agrees with the sampled outline of the $shape.type', (figure) => {
    for (const edge of figure.contours.flatMap(({ edges }) => edges.map(toFloatEdge))) {
      const samples = sampleEdge(edge, 4000);
      fc.assert(
        fc.property(fc.record({ x: coordinate, y: coordinate }), (point) => {
          const expected = Math.min(...samples.map((sample) => getDistance(point, sample)));
          expect(getDistanceToEdge(point, edge)).toBeCloseTo(expected, 2);
        }),
        { seed: 1 },
      );
    }
  });
});
