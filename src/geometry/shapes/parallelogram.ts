import { Real } from '../exact/real';
import { REAL_ORIGIN } from '../figures/real-vector';
import type { GetValue, ShapeParameters } from '../formulas/shape-parameters';
import { QUADRILATERAL_AREA_CONSTRAINT } from './failure-messages';
import { createPolygonOutline, locateDimension, locateHeight } from './outline';
import type { Outline } from './outline';
import { PARALLELOGRAM_FORMULAS } from './parallelogram-formulas';
import { AREA, defineAngle, defineLength, markPrimary, PERIMETER } from './quantities';
import { defineSolvedShape } from './solved-shape';

const parameters: ShapeParameters = {
  noun: 'parallelogram',
  prompt: 'Enter any three values',
  moreCaption: 'Area, diagonals and more',
  quantities: [
    ...markPrimary(
      defineLength('base', 'Base b', 'b'),
      defineLength('side', 'Side a', 'a'),
      defineAngle('angle', 'Angle A', 'A'),
      defineLength('height', 'Height h', 'h'),
    ),
    AREA,
    PERIMETER,
    defineAngle('angleB', 'Angle B', 'B'),
    defineLength('diagonalP', 'Diagonal p', 'p'),
    defineLength('diagonalQ', 'Diagonal q', 'q'),
  ],
  intermediates: [],
  definingKeys: ['base', 'side', 'angle'],
  exampleGivens: { base: '6', side: '4', angle: '60' },
  formulas: PARALLELOGRAM_FORMULAS,
  constraints: [
    { condition: 'h ≤ a', message: 'The height cannot be longer than the slanted side' },
    { condition: 'h ≤ p', message: 'The height cannot be longer than a diagonal' },
    { condition: 'h ≤ q', message: 'The height cannot be longer than a diagonal' },
    QUADRILATERAL_AREA_CONSTRAINT,
  ],
  variants: [],
  leadingResultKeys: ['area', 'perimeter'],
  assumableKeys: ['angle', 'side', 'base'],
  getRank: (getValue) => -getValue('P').float,
  getCongruenceSignature: (getValue) => [
    getValue('P').float,
    getValue('Area').float,
    Math.max(getValue('a').float, getValue('b').float),
  ],
};

export const parallelogramDefinition = defineSolvedShape({
  title: 'Parallelogram',
  parameters,
  labeledKeys: ['base', 'side', 'angle'],
  buildOutline: (getValue) =>
    buildParallelogramOutline(getValue, getValue('b'), ['base', null, null, 'side']),
});

/** Reads the symbols a, h and q, which a rhombus has too. */
export function buildParallelogramOutline(
  getValue: GetValue,
  base: Real,
  sideKeys: readonly (string | null)[],
): Outline {
  const height = getValue('h');
  const offset = getValue('a')
    .square()
    .add(base.square())
    .subtract(getValue('q').square())
    .divide(base.multiply(Real.TWO));
  const pointA = REAL_ORIGIN;
  const pointB = { x: base, y: Real.ZERO };
  const pointC = { x: base.add(offset), y: height };
  const pointD = { x: offset, y: height };
  const apex = offset.float < 0 ? pointC : pointD;
  return createPolygonOutline({
    points: [pointA, pointB, pointC, pointD],
    sideKeys,
    angleKeys: ['angle', 'angleB'],
    getDimensions: () => [
      locateHeight('height', apex, { x: apex.x, y: Real.ZERO }, [pointA, pointB]),
      locateDimension('diagonalP', pointA, pointC),
      locateDimension('diagonalQ', pointB, pointD),
    ],
  });
}
