import { createPolygonFigure, createSolvedFigure } from '../../../test/geometry/figure-fixtures';
import { getFigureMarks } from './marks';

describe('getFigureMarks', () => {
  test('gives each group of equal sides its own number of ticks', () => {
    const { tickCounts } = getFigureMarks(createPolygonFigure('0,0 6,0 8,4 2,4'));
    expect(Object.fromEntries(tickCounts)).toEqual({ sideAB: 1, sideCD: 1, sideBC: 2, sideDA: 2 });
  });

  test('does not tick sides that are nearly equal', () => {
    const figure = createPolygonFigure('0,0 1000,0 500.000000001,700');
    expect(getFigureMarks(figure).tickCounts.size).toBe(0);
  });

  test('does not tick the sides of a 13-gon', () => {
    const figure = createSolvedFigure('regularPolygon', { sideCount: '13', side: '2' });
    expect(getFigureMarks(figure).tickCounts.size).toBe(0);
  });

  test('marks right angles but not an angle of 270°', () => {
    const { rightAngleKeys } = getFigureMarks(createPolygonFigure('0,0 4,0 4,2 2,2 2,4 0,4'));
    expect([...rightAngleKeys]).toEqual(['angleA', 'angleB', 'angleC', 'angleE', 'angleF']);
  });

  test('marks nothing that an example figure assumes', () => {
    const figure = createSolvedFigure(
      'triangle',
      { sideA: '3', sideB: '3' },
      { assumedValues: { angleC: '90' } },
    );
    expect(getFigureMarks(figure).rightAngleKeys.size).toBe(0);
  });
});
