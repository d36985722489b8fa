import { createPolygonFigure, createSolvedFigure } from '../../../test/geometry/figure-fixtures';
import type { Shape } from '../model/shape';
import { getFigureTitle } from './figure-title';

describe('getFigureTitle', () => {
  test.each([
    ['Equilateral triangle', '0,0 2,0 1,√3'],
    ['Acute isosceles triangle', '0,0 2,0 1,1.7320508075688772'],
    ['Right isosceles triangle', '0,0 3,0 0,3'],
    ['Right triangle', '0,0 4,0 0,3'],
    ['Obtuse scalene triangle', '0,0 6,0 8,4'],
    ['Square', '0,0 2,1 1,3 -1,2'],
    ['Rectangle', '0,0 2,0 4,0 4,3 0,3'],
    ['Rhombus', '0,0 5,0 8,4 3,4'],
    ['Parallelogram', '0,0 6,0 8,4 2,4'],
    ['Kite', '0,0 2,1 0,5 -2,1'],
    ['Isosceles trapezoid', '0,0 6,0 4,3 2,3'],
    ['Right trapezoid', '0,0 6,0 4,3 0,3'],
    ['Trapezoid', '1,3 0,0 6,0 4,3'],
    ['Quadrilateral', '0,0 6,0 4,3 1,5'],
    ['Concave hexagon', '0,0 4,0 4,2 2,2 2,4 0,4'],
    ['Regular hexagon', '2,0 1,√3 -1,√3 -2,0 -1,-√3 1,-√3'],
    ['Hexagon', '0,0 5,0 8,4 5,8 0,8 -3,4'],
    ['Self-intersecting polygon', '0,0 2,2 2,0 0,2'],
    ['Degenerate polygon', '0,0 1,1 2,2'],
  ])('%s from %s', (expected, coordinates) => {
    expect(getFigureTitle(createPolygonFigure(coordinates))).toBe(expected);
  });

  test('recognises a regular polygon whose vertices have no exact form', () => {
    const figure = createSolvedFigure('regularPolygon', { sideCount: '7', side: '2' });
    expect(getFigureTitle(figure)).toBe('Regular heptagon');
  });

  test('does not classify an example figure', () => {
    const figure = createSolvedFigure('triangle', { sideC: '6', altitudeC: '3' });
    expect(getFigureTitle(figure)).toBe('Triangle');
  });

  test.each<Shape['givens']>([
    { angle: '180' },
    { radius: '2', angle: '180.0' },
    { radius: '2', chord: '4' },
  ])('names a sector with %j a semicircle', (givens) => {
    expect(getFigureTitle(createSolvedFigure('sector', givens))).toBe('Semicircle');
  });

  test('does not name a sector after an assumed angle', () => {
    const figure = createSolvedFigure(
      'sector',
      { radius: '2' },
      { assumedValues: { angle: '180' } },
    );
    expect(getFigureTitle(figure)).toBe('Sector');
  });

  test('prefers the name that the user gave', () => {
    expect(getFigureTitle(createPolygonFigure('0,0 4,0 0,3', { label: 'Sail' }))).toBe('Sail');
  });
});
