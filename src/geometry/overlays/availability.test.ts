import { createPolygonFigure, createSolvedFigure } from '../../../test/geometry/figure-fixtures';
import type { Figure } from '../figures/figure';
import { OVERLAY_KEYS } from '../model/shape';
import { getOverlayAvailability, getOverlayTargets } from './availability';

const CIRCLES_AND_AXES = ['incircle', 'circumcircle', 'symmetryAxes', 'grid'];
const AXES = ['symmetryAxes', 'grid'];

const triangle = createPolygonFigure('0,0 6,0 8,4');
const circle = createSolvedFigure('circle', { radius: '2' });

function getAvailableKeys(figure: Figure): string[] {
  return OVERLAY_KEYS.filter((key) => getOverlayAvailability(figure, key).isAvailable);
}

describe('getOverlayAvailability', () => {
  test.each([
    ['a free triangle', triangle, [...OVERLAY_KEYS]],
    [
      'a regular heptagon',
      createSolvedFigure('regularPolygon', { sideCount: '7', side: '2' }),
      CIRCLES_AND_AXES,
    ],
    [
      'a regular polygon of assumed size',
      createSolvedFigure('regularPolygon', { sideCount: '6' }),
      CIRCLES_AND_AXES,
    ],
    ['a rectangle', createPolygonFigure('0,0 4,0 4,3 0,3'), ['circumcircle', ...AXES]],
    ['a kite', createPolygonFigure('0,0 2,1 0,7 -2,1'), ['incircle', ...AXES]],
    ['a dart', createPolygonFigure('0,2 2,1 0,7 -2,1'), AXES],
    [
      'a polygon within 1e-6 of cyclic',
      createPolygonFigure('0,0 4,0 4,3 0,3.000001'),
      ['circumcircle', ...AXES],
    ],
    ['a polygon further from cyclic', createPolygonFigure('0,0 4,0 4,3 0,3.0001'), AXES],
    ['a circle', circle, AXES],
    ['a sector', createSolvedFigure('sector', { radius: '2', angle: '60' }), AXES],
    [
      'a rectangle of assumed proportions',
      createSolvedFigure('rectangle', { area: '12' }),
      ['grid'],
    ],
    ['collinear vertices', createPolygonFigure('0,0 1,1 2,2'), ['grid']],
    ['crossing edges', createPolygonFigure('0,0 2,2 2,0 0,2'), ['grid']],
    ['a point', createPolygonFigure('1,2', { type: 'point' }), ['grid']],
  ])('lists the overlays of %s', (_, figure, expected) => {
    expect(getAvailableKeys(figure)).toEqual(expected);
  });

  test('gives the reason why a circle has no medians', () => {
    expect(getOverlayAvailability(circle, 'medians')).toEqual({
      isAvailable: false,
      reason: 'Triangles only',
    });
  });

  test.each([
    [triangle, 'This triangle has none'],
    [circle, 'Infinitely many; two are drawn'],
  ])('notes the number of axes of symmetry (%#)', (figure, note) => {
    expect(getOverlayAvailability(figure, 'symmetryAxes')).toEqual({ isAvailable: true, note });
  });
});

describe('getOverlayTargets', () => {
  test.each([
    ['medians', ['From A', 'From B', 'From C']],
    ['perpBisectors', ['Side BC', 'Side CA', 'Side AB']],
    ['incircle', []],
  ] as const)('lists what %s can be limited to', (key, expected) => {
    expect(getOverlayTargets(triangle, key).map(({ label }) => label)).toEqual(expected);
  });
});
