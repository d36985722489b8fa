import { createPolygonFigure, createSolvedFigure } from '../../../test/geometry/figure-fixtures';
import type { Figure } from './figure';
import { getTickCounts, isRightAngle } from './marks';

function listRightAngleKeys(figure: Figure): string[] {
  return figure.localGeometry.annotations
    .filter((annotation) => isRightAngle(annotation, figure))
    .map(({ key }) => key);
}

describe('getTickCounts', () => {
  test('gives each group of equal sides its own number of ticks', () => {
    const tickCounts = getTickCounts(createPolygonFigure('0,0 6,0 8,4 2,4'));
    expect(Object.fromEntries(tickCounts)).toEqual({ sideAB: 1, sideCD: 1, sideBC: 2, sideDA: 2 });
  });

  test('does not tick sides that are nearly equal', () => {
    const figure = createPolygonFigure('0,0 1000,0 500.000000001,700');
    expect(getTickCounts(figure).size).toBe(0);
  });

  test('does not tick the sides of a 13-gon', () => {
    const figure = createSolvedFigure('regularPolygon', { sideCount: '13', side: '2' });
    expect(getTickCounts(figure).size).toBe(0);
  });
});

describe('isRightAngle', () => {
  test('marks right angles but not an angle of 270°', () => {
    const keys = listRightAngleKeys(createPolygonFigure('0,0 4,0 4,2 2,2 2,4 0,4'));
    expect(keys).toEqual(['angleA', 'angleB', 'angleC', 'angleE', 'angleF']);
  });

  test('marks nothing that an example figure assumes', () => {
    const figure = createSolvedFigure(
      'triangle',
      { sideA: '3', sideB: '3' },
      { assumedValues: { angleC: '90' } },
    );
    expect(listRightAngleKeys(figure)).toEqual([]);
  });
});
