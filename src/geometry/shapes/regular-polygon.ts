import { Real } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import { getRealPolarPoint, REAL_ORIGIN } from '../figures/real-vector';
import { defineFormula, defineUnusualFormula } from '../formulas/formula';
import type { GetValue, Quantity, ShapeParameters } from '../formulas/shape-parameters';
import { POSITIVE_RANGE } from '../formulas/value-ranges';
import { createPolygonOutline, locateAngle, locateDimension, locateHeight } from './outline';
import type { Outline } from './outline';
import { AREA, defineAngle, defineLength, markPrimary, PERIMETER } from './quantities';
import { defineSolvedShape } from './solved-shape';
import { ADD_SIDES, AREA_FORMULA, FROM_AREA, FROM_PERIMETER } from './step-titles';

const MIN_SIDE_COUNT = 3;
const MAX_SIDE_COUNT = 20;

const CENTRAL_TRIANGLE = 'Use the right triangle of apothem, half side and circumradius';
const APOTHEM_AREA = 'Take half of apothem times perimeter';
const EXTERIOR_ANGLES = 'The exterior angles add up to 360°';
const STRAIGHT_ANGLE = 'An interior and an exterior angle add up to 180°';
const FRACTIONAL_COUNT = {
  failureMessage: 'These values don’t give a whole number of 3–20 sides',
};

const SIDE_COUNT: Quantity = {
  key: 'sideCount',
  label: 'Sides n',
  name: 'the number of sides',
  symbol: 'n',
  dimension: 'count',
  isPrimary: true,
  range: {
    contains: (value) => {
      const count = value.toInteger();
      return count !== null && count >= MIN_SIDE_COUNT && count <= MAX_SIDE_COUNT;
    },
    describe: () => `${MIN_SIDE_COUNT}–${MAX_SIDE_COUNT} sides`,
  },
};

const parameters: ShapeParameters = {
  noun: 'regular polygon',
  prompt: 'Enter the number of sides and one length',
  moreCaption: 'Apothem, area and more',
  quantities: [
    SIDE_COUNT,
    ...markPrimary(
      defineLength('side', 'Side s', 's'),
      defineLength('circumradius', 'Circumradius R', 'R'),
    ),
    defineLength('apothem', 'Apothem a', 'a'),
    AREA,
    PERIMETER,
    defineAngle('interiorAngle', 'Interior angle', 'α'),
    defineAngle('exteriorAngle', 'Exterior angle', 'β'),
    defineAngle('angleSum', 'Angle sum', 'S', POSITIVE_RANGE),
  ],
  intermediates: [],
  definingKeys: ['sideCount', 'side'],
  exampleGivens: { sideCount: '6', side: '3' },
  formulas: [
    defineFormula('The polygon splits into n − 2 triangles', 'S = (n − 2) · 180°'),
    defineFormula('Share the angle sum equally', 'α = ((n − 2) · 180°)/n'),
    defineFormula(STRAIGHT_ANGLE, 'β = 180° − α'),
    defineFormula(EXTERIOR_ANGLES, 'β = 360°/n'),
    defineFormula(STRAIGHT_ANGLE, 'α = 180° − β'),
    defineFormula(EXTERIOR_ANGLES, 'n = 360°/β', FRACTIONAL_COUNT),
    defineFormula('Rearrange the angle sum formula', 'n = S/180° + 2', FRACTIONAL_COUNT),
    defineFormula(ADD_SIDES, 'P = ns'),
    defineFormula(FROM_PERIMETER, 's = P/n'),
    defineFormula(FROM_PERIMETER, 'n = P/s', FRACTIONAL_COUNT),
    defineFormula(APOTHEM_AREA, 'Area = 1/2 · aP', { cost: 0 }),
    defineFormula(APOTHEM_AREA, 'Area = 1/2 · a · ns'),
    defineFormula(AREA_FORMULA, 'Area = ns²/(4 tan(180°/n))'),
    defineFormula('Add the triangles around the centre', 'Area = n · 1/2 · R² sin(360°/n)'),
    defineFormula(FROM_AREA, 's = √(4Area tan(180°/n)/n)'),
    defineFormula(FROM_AREA, 'P = 2Area/a'),
    defineFormula(FROM_AREA, 'a = 2Area/P'),
    defineFormula(CENTRAL_TRIANGLE, 'a = s/(2 tan(180°/n))'),
    defineFormula(CENTRAL_TRIANGLE, 'R = s/(2 sin(180°/n))'),
    defineFormula(CENTRAL_TRIANGLE, 's = 2a tan(180°/n)'),
    defineFormula(CENTRAL_TRIANGLE, 's = 2R sin(180°/n)'),
    defineFormula(CENTRAL_TRIANGLE, 'a = R cos(180°/n)'),
    defineFormula(CENTRAL_TRIANGLE, 'R = a/cos(180°/n)'),
    defineUnusualFormula(CENTRAL_TRIANGLE, 'n = 180°/arctan(s/2a)', FRACTIONAL_COUNT),
    defineUnusualFormula(CENTRAL_TRIANGLE, 'n = 180°/arcsin(s/2R)', FRACTIONAL_COUNT),
    defineUnusualFormula(CENTRAL_TRIANGLE, 'n = 180°/arccos(a/R)', FRACTIONAL_COUNT),
  ],
  constraints: [],
  variants: [],
  leadingResultKeys: ['area', 'perimeter', 'interiorAngle', 'side', 'apothem', 'circumradius'],
  assumableKeys: ['sideCount', 'side'],
};

export const regularPolygonDefinition = defineSolvedShape({
  title: 'Regular polygon',
  parameters,
  isRegular: true,
  labeledKeys: ['side', 'interiorAngle'],
  buildOutline,
});

/** The polygon stands on side AB. */
function buildOutline(getValue: GetValue): Outline {
  const sideCount = getValue('n').float;
  const bottomY = getValue('a').negate();
  const halfSide = getValue('s').divide(Real.TWO);
  const pointA = { x: halfSide.negate(), y: bottomY };
  const pointB = { x: halfSide, y: bottomY };
  const points = [pointA, pointB];
  for (let index = points.length; index < sideCount; index++) {
    const degrees = Real.fromRatio(360 * index - 180 - 90 * sideCount, sideCount);
    points.push(getRealPolarPoint(REAL_ORIGIN, getValue('R'), degrees));
  }
  const pointC = getCyclicItem(points, 2);
  return createPolygonOutline({
    points,
    center: REAL_ORIGIN,
    sideKeys: ['side'],
    angleKeys: ['interiorAngle'],
    getDimensions: () => [
      locateHeight('apothem', REAL_ORIGIN, { x: Real.ZERO, y: bottomY }, [pointA, pointB]),
      locateDimension('circumradius', REAL_ORIGIN, pointC),
      locateAngle('exteriorAngle', pointB, { x: getValue('s'), y: bottomY }, pointC),
    ],
  });
}
