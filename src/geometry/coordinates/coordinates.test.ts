import {
  FRACTION_OPTIONS,
  createPolygonFigure,
  createSolvedFigure,
  createTransform,
  getRowTexts,
  getValueDisplay,
  parseRealPoints,
} from '../../../test/geometry/figure-fixtures';
import { getCyclicItem } from '../figures/cyclic-list';
import { toPoint } from '../figures/real-vector';
import { DEFAULT_DISPLAY_OPTIONS } from '../model/display-options';
import { formatMathAsText } from '../notation/plain-text';
import type { ResultRow } from '../results/result-row';
import { findPickablePoint, getPickablePoints } from './pickable-points';
import { getPointPairRows } from './point-pair-rows';

function getRows(coordinates: string, options = FRACTION_OPTIONS): ResultRow[] {
  const points = parseRealPoints(coordinates);
  return getPointPairRows(getCyclicItem(points, 0), getCyclicItem(points, 1), options);
}

describe('getPointPairRows', () => {
  test('measures a pair exactly', () => {
    expect(getRowTexts(getRows('1,1 5,3'))).toEqual({
      distance: '2√5',
      midpoint: '(3, 2)',
      slope: '1/2',
      line: 'y = (1/2)x + 1/2',
    });
  });

  test('a vertical line has an undefined slope', () => {
    expect(getRowTexts(getRows('0,0 0,3', DEFAULT_DISPLAY_OPTIONS))).toEqual({
      distance: '3',
      midpoint: '(0, 1.5)',
      slope: 'undefined slope',
      line: 'x = 0',
    });
  });

  test.each([
    ['0,0 2,2', 'y = x'],
    ['0,-1 2,-3', 'y = −x − 1'],
    ['0,-4 2,-4', 'y = −4'],
    ['0,0 1,√3', 'y = (√3)x'],
    ['0,1-√2 1,3-√2', 'y = 2x − (√2 − 1)'],
    ['1,2 1,2', 'needs two different points'],
  ])('the line through %s is %s', (coordinates, expected) => {
    expect(getRowTexts(getRows(coordinates)).line).toBe(expected);
  });

  test('a line with rounded coefficients is marked as approximate', () => {
    expect(getRowTexts(getRows('0,0 3,1', DEFAULT_DISPLAY_OPTIONS)).line).toBe('y ≈ 0.333x');
  });

  test('the steps of a line end in its exact equation', () => {
    const steps = getValueDisplay(getRows('0,0 3,1', DEFAULT_DISPLAY_OPTIONS), 'line').getSteps();
    expect(formatMathAsText(getCyclicItem(steps, -1).equation)).toBe('y = (1/3)x');
  });

  test('a decimal comma separates coordinates with a semicolon', () => {
    const rows = getRows('0,0 1,3', { ...DEFAULT_DISPLAY_OPTIONS, decimalSeparator: ',' });
    expect(getRowTexts(rows).midpoint).toBe('(0,5; 1,5)');
  });
});

describe('pickable points', () => {
  test.each([
    [createPolygonFigure('0,0 4,0 0,3', { overlays: ['medians', 'incircle'] }), 'A B C G I'],
    [createPolygonFigure('0,0 4,0', { type: 'lineSegment' }), 'A B M'],
    [createPolygonFigure('0,0 2,2 2,0 0,2'), 'A B C D'],
    [createSolvedFigure('circle', { radius: '2' }), 'Centre'],
    [createSolvedFigure('rectangle', { area: '12' }), ''],
  ])('lists those of a figure (%#)', (figure, expected) => {
    const names = getPickablePoints(figure).map(({ name }) => name);
    expect(names.join(' ')).toBe(expected);
  });

  test('an id finds the same vertex after the shape has moved', () => {
    const { id } = getCyclicItem(getPickablePoints(createPolygonFigure('0,0 4,0 0,3')), 1);
    const moved = createPolygonFigure('0,0 4,0 0,3', { transform: createTransform('1', '2') });
    const point = findPickablePoint([moved], id);
    expect(point && toPoint(point.position)).toEqual({ x: 5, y: 2 });
  });
});
