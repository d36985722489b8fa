import { Real } from '../exact/real';
import { REAL_ORIGIN } from '../figures/real-vector';
import type { GetValue, ShapeParameters } from '../formulas/shape-parameters';
import { QUADRILATERAL_AREA_CONSTRAINT } from './failure-messages';
import { createPolygonOutline, locateHeight } from './outline';
import type { Outline } from './outline';
import { AREA, defineAngle, defineLength, markPrimary, PERIMETER } from './quantities';
import { defineSolvedShape } from './solved-shape';
import {
  ISOSCELES_TRAPEZOID_FORMULAS,
  RIGHT_TRAPEZOID_FORMULAS,
  TRAPEZOID_FORMULAS,
} from './trapezoid-formulas';

const SHORT_LEG = 'The height cannot be longer than a leg';
const LONG_SIDE_MESSAGE = 'The perimeter must be more than twice any side';

const parameters: ShapeParameters = {
  noun: 'trapezoid',
  prompt: 'Enter any four values',
  moreCaption: 'Area, angles and more',
  quantities: [
    ...markPrimary(
      defineLength('baseA', 'Base a', 'a'),
      defineLength('baseB', 'Base b', 'b'),
      defineLength('height', 'Height h', 'h'),
      defineLength('legC', 'Leg c', 'c'),
      defineLength('legD', 'Leg d', 'd'),
    ),
    defineAngle('angleA', 'Angle A', 'A'),
    defineAngle('angleB', 'Angle B', 'B'),
    defineAngle('angleC', 'Angle C', 'C'),
    defineAngle('angleD', 'Angle D', 'D'),
    AREA,
    PERIMETER,
  ],
  intermediates: [
    { symbol: 'x', dimension: 'length' },
    { symbol: 'y', dimension: 'length' },
  ],
  definingKeys: ['baseA', 'baseB', 'legC', 'angleA'],
  exampleGivens: { baseA: '7', baseB: '3.5', legC: '4', angleA: '70' },
  formulas: TRAPEZOID_FORMULAS,
  constraints: [
    { condition: 'h ≤ c', message: SHORT_LEG },
    { condition: 'h ≤ d', message: SHORT_LEG },
    ...['a', 'b', 'c', 'd'].map((side) => ({
      condition: `2${side} < P`,
      message: LONG_SIDE_MESSAGE,
    })),
    QUADRILATERAL_AREA_CONSTRAINT,
  ],
  variants: [
    {
      key: 'isosceles',
      label: 'Isosceles',
      prompt: 'Legs c and d are equal. Enter three values',
      definingKeys: ['baseA', 'baseB', 'height'],
      exampleGivens: { baseA: '7', baseB: '4', height: '3.5' },
      formulas: ISOSCELES_TRAPEZOID_FORMULAS,
    },
    {
      key: 'right',
      label: 'Right',
      prompt: 'Leg c is upright. Enter three values',
      definingKeys: ['baseA', 'baseB', 'height'],
      exampleGivens: { baseA: '6.5', baseB: '4', height: '3.5' },
      formulas: RIGHT_TRAPEZOID_FORMULAS,
    },
  ],
  leadingResultKeys: ['area', 'perimeter'],
  assumableKeys: ['baseA', 'baseB', 'height', 'angleA', 'angleB', 'legC', 'legD'],
  getRank: getOverhang,
  getCongruenceSignature: (getValue) => [
    getValue('Area').float,
    ...['a', 'b', 'c', 'd'].map((side) => getValue(side).float).sort((left, right) => left - right),
  ],
};

export const trapezoidDefinition = defineSolvedShape({
  title: 'Trapezoid',
  parameters,
  labeledKeys: ['baseA', 'baseB', 'legC', 'legD'],
  buildOutline,
});

/** Zero when the shorter base lies wholly over the longer one, as textbooks draw it. */
function getOverhang(getValue: GetValue): number {
  const [x, y] = [getValue('x').float, getValue('y').float];
  return x * y < 0 ? Math.min(Math.abs(x), Math.abs(y)) : 0;
}

function buildOutline(getValue: GetValue): Outline {
  const height = getValue('h');
  const pointB = { x: getValue('a'), y: Real.ZERO };
  const pointC = { x: getValue('x').add(getValue('b')), y: height };
  const pointD = { x: getValue('x'), y: height };
  const apex = pointD.x.float <= 0 && pointC.x.float < pointB.x.float ? pointC : pointD;
  return createPolygonOutline({
    points: [REAL_ORIGIN, pointB, pointC, pointD],
    sideKeys: ['baseA', 'legD', 'baseB', 'legC'],
    angleKeys: ['angleA', 'angleB', 'angleC', 'angleD'],
    getDimensions: () => [
      locateHeight('height', apex, { x: apex.x, y: Real.ZERO }, [REAL_ORIGIN, pointB]),
    ],
  });
}
