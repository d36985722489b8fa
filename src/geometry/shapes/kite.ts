import { Real } from '../exact/real';
import { REAL_ORIGIN } from '../figures/real-vector';
import type { GetValue, ShapeParameters } from '../formulas/shape-parameters';
import { createAngleRange } from '../formulas/value-ranges';
import { QUADRILATERAL_AREA_CONSTRAINT } from './failure-messages';
import { KITE_FORMULAS } from './kite-formulas';
import { createPolygonOutline, locateDimension } from './outline';
import type { Outline } from './outline';
import { AREA, defineAngle, defineLength, markPrimary, PERIMETER } from './quantities';
import { defineSolvedShape } from './solved-shape';

/** An angle on the axis is reflex in a dart. */
const AXIS_ANGLE_RANGE = createAngleRange(360);
const NO_TRIANGLE = 'The two sides and diagonal p must form a triangle';
const WIDE_DIAGONAL = 'Diagonal q cannot be longer than twice a side';

const parameters: ShapeParameters = {
  noun: 'kite',
  prompt: 'Enter any three values',
  moreCaption: 'Area, angles and more',
  quantities: [
    ...markPrimary(
      defineLength('sideA', 'Side a', 'a'),
      defineLength('sideB', 'Side b', 'b'),
      defineLength('diagonalP', 'Diagonal p', 'p'),
      defineLength('diagonalQ', 'Diagonal q', 'q'),
    ),
    defineAngle('angleA', 'Angle A', 'A', AXIS_ANGLE_RANGE),
    defineAngle('angleB', 'Angle B', 'B'),
    defineAngle('angleC', 'Angle C', 'C', AXIS_ANGLE_RANGE),
    AREA,
    PERIMETER,
  ],
  intermediates: [
    { symbol: 'x', dimension: 'length' },
    { symbol: 'y', dimension: 'length' },
  ],
  definingKeys: ['sideA', 'sideB', 'diagonalP'],
  exampleGivens: { sideA: '2.8', sideB: '4.5', diagonalP: '6' },
  formulas: KITE_FORMULAS,
  constraints: [
    { condition: 'p < a + b', message: NO_TRIANGLE },
    { condition: '|a − b| < p', message: NO_TRIANGLE },
    { condition: 'q ≤ 2a', message: WIDE_DIAGONAL },
    { condition: 'q ≤ 2b', message: WIDE_DIAGONAL },
    QUADRILATERAL_AREA_CONSTRAINT,
  ],
  variants: [],
  leadingResultKeys: ['area', 'perimeter'],
  assumableKeys: ['angleA', 'angleC', 'angleB', 'sideA', 'sideB'],
  getRank: (getValue) => -getValue('p').float,
  getCongruenceSignature: (getValue) => [
    getValue('Area').float,
    Math.max(getValue('p').float, getValue('q').float),
    getValue('P').float,
    Math.max(getValue('a').float, getValue('b').float),
  ],
};

export const kiteDefinition = defineSolvedShape({
  title: 'Kite',
  parameters,
  labeledKeys: ['sideA', 'sideB'],
  buildOutline,
});

/** The axis is vertical, with A on top. */
function buildOutline(getValue: GetValue): Outline {
  const halfWidth = getValue('q').divide(Real.TWO);
  const crossingY = getValue('x').negate();
  const pointB = { x: halfWidth.negate(), y: crossingY };
  const pointC = { x: Real.ZERO, y: getValue('p').negate() };
  const pointD = { x: halfWidth, y: crossingY };
  return createPolygonOutline({
    points: [REAL_ORIGIN, pointB, pointC, pointD],
    sideKeys: ['sideA', 'sideB'],
    angleKeys: ['angleA', 'angleB', 'angleC'],
    getDimensions: () => [
      locateDimension('diagonalP', REAL_ORIGIN, pointC),
      locateDimension('diagonalQ', pointB, pointD),
    ],
  });
}
