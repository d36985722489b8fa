import { createSolvedFigure } from '../../../test/geometry/figure-fixtures';
import { getKnownValues } from '../../../test/geometry/solver-fixtures';
import { Real } from '../exact/real';
import type { Point } from '../figures/figure';
import type { Shape, ShapeType } from '../model/shape';
import { getShapeDefinition } from './definitions';
import { scaleGivens } from './scale-givens';

function dragHandle(
  type: ShapeType,
  givens: Shape['givens'],
  key: string,
  position: Point,
): Shape | undefined {
  const { shape } = createSolvedFigure(type, givens);
  return getShapeDefinition(type).moveHandle?.(shape, key, {
    position,
    lengthStep: 0.5,
    angleStep: 15,
  });
}

describe('dragging a handle', () => {
  test('rounds a radius to the step and replaces the givens', () => {
    expect(dragHandle('circle', { area: '9π' }, 'radius', { x: 3, y: 3.3 })?.givens).toEqual({
      radius: '4.5',
    });
  });

  test('keeps the other defining value exact', () => {
    const shape = dragHandle('sector', { chord: '2', angle: '90' }, 'angle', { x: -1, y: -1.1 });
    expect(shape?.givens).toEqual({ radius: '√2', angle: '225' });
  });

  test.each([
    ['circle', { radius: '2' }, 'radius', { x: 0, y: 0 }, '0.5'],
    ['arc', { radius: '2', angle: '90' }, 'angle', { x: 1, y: -0.01 }, '345'],
    ['annulus', { outerRadius: '3', innerRadius: '1' }, 'innerRadius', { x: 9, y: 0 }, '2.5'],
    ['annulus', { outerRadius: '3', innerRadius: '1' }, 'outerRadius', { x: 0.2, y: 0 }, '1.5'],
    ['ellipse', { semiAxisA: '3', semiAxisB: '1' }, 'semiAxisB', { x: 0, y: 5e6 }, '999999.5'],
  ] as const)(
    'stays within the limits of a %s with %j',
    (type, givens, key, position, expected) => {
      expect(dragHandle(type, givens, key, position)?.givens[key]).toBe(expected);
    },
  );

  test('does not turn an assumed value into a given', () => {
    expect(dragHandle('sector', { angle: '60' }, 'angle', { x: 0, y: 1 })?.givens).toEqual({
      angle: '90',
    });
  });
});

describe('an example figure', () => {
  test('measures only what its givens determine', () => {
    const figure = createSolvedFigure('triangle', { sideA: '6', altitudeA: '4' });
    expect(getKnownValues(figure.getMeasurements())).toEqual({ area: 12, sideA: 6, altitudeA: 4 });
  });

  test('is drawn with its stored assumed values', () => {
    const figure = createSolvedFigure(
      'rectangle',
      { width: '6' },
      { assumedValues: { height: '1' } },
    );
    expect(figure.bounds).toEqual({ minX: 0, minY: 0, maxX: 6, maxY: 1 });
  });
});

describe('scaleGivens', () => {
  test('scales lengths once, areas twice and angles not at all', () => {
    const { shape } = createSolvedFigure('triangle', { sideA: '√2', area: '3', angleB: '30' });
    expect(scaleGivens(shape, Real.TWO).givens).toEqual({ sideA: '2√2', area: '12', angleB: '30' });
  });

  test('drops the typed text of a scaled length', () => {
    const convertedInputs = { radius: '15 mm', angle: 'π/3 rad' };
    const { shape } = createSolvedFigure(
      'sector',
      { radius: '1.5', angle: '60' },
      { convertedInputs },
    );
    expect(scaleGivens(shape, Real.TWO).convertedInputs).toEqual({ angle: 'π/3 rad' });
  });
});
