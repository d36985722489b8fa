import { createSolvedFigure, getResultTexts } from '../../../test/geometry/figure-fixtures';
import { createShape } from '../model/shape';
import type { Shape } from '../model/shape';
import { getShapeParameters } from '../shapes/definitions';
import { getDrawnFigure, solveInput } from './solve-input';

function getDrawnValue(shape: Shape, symbol: string): number | undefined {
  const parameters = getShapeParameters(shape.type);
  return parameters ? getDrawnFigure(solveInput(parameters, shape), 0)[symbol]?.value.float : NaN;
}

test('the same givens are solved again for other assumed values', () => {
  const shape = createShape({ id: '', type: 'rectangle', givens: { width: '4' } });
  const heights = ['3', '5'].map((height) =>
    getDrawnValue({ ...shape, assumedValues: { height } }, 'h'),
  );
  expect(heights).toEqual([3, 5]);
});

test('the same givens are solved again for another type', () => {
  const shape = createShape({ id: '', type: 'square', givens: { side: '2' } });
  const rhombus: Shape = { ...shape, type: 'rhombus', assumedValues: { angle: '30' } };
  expect([shape, rhombus].map((input) => getDrawnValue(input, 'Area'))).toEqual([4, 2]);
});

test('a rectangle from large equal diagonals keeps its exact right angle', () => {
  const givens = { area: '2+π', diagonalQ: '√999999999989', diagonalP: '√999999999989' };
  const figure = createSolvedFigure('parallelogram', givens);
  expect(getResultTexts(figure).angle).toBe('90°');
});
