import { Real } from '../exact/real';
import { createCircleContour } from '../figures/edges';
import { getRealPolarPoint, REAL_ORIGIN } from '../figures/real-vector';
import { defineFormula, defineUnusualFormula } from '../formulas/formula';
import type { GetValue, ShapeParameters } from '../formulas/shape-parameters';
import { SHORT_PERIMETER } from './failure-messages';
import { getDraggedRadius } from './handle-values';
import { locateDimension } from './outline';
import type { Outline } from './outline';
import { AREA, defineLength, markPrimary, PERIMETER } from './quantities';
import { defineSolvedShape } from './solved-shape';
import { FROM_AREA, FROM_PERIMETER } from './step-titles';

const UNROLLED_RING = 'The area is the width times half the perimeter';
const NO_HOLE = { failureMessage: 'These values leave no room for the hole' };
const INNER_RADIUS_DEGREES = Real.fromInteger(135);

const parameters: ShapeParameters = {
  noun: 'annulus',
  prompt: 'Enter any two values',
  moreCaption: 'Area, width and more',
  quantities: [
    ...markPrimary(
      defineLength('outerRadius', 'Outer radius R', 'R'),
      defineLength('innerRadius', 'Inner radius r', 'r'),
    ),
    defineLength('width', 'Width w', 'w'),
    AREA,
    PERIMETER,
  ],
  intermediates: [],
  definingKeys: ['outerRadius', 'innerRadius'],
  exampleGivens: { outerRadius: '3', innerRadius: '1.5' },
  formulas: [
    defineFormula('Subtract the inner circle from the outer', 'Area = π(R² − r²)'),
    defineFormula('Add the two circumferences', 'P = 2π(R + r)'),
    defineFormula('Subtract the radii', 'w = R − r'),
    defineFormula('Add the width to the inner radius', 'R = r + w'),
    defineFormula('Subtract the width from the outer radius', 'r = R − w', NO_HOLE),
    defineFormula(FROM_AREA, 'R = √(Area/π + r²)'),
    defineFormula(FROM_AREA, 'r = √(R² − Area/π)', NO_HOLE),
    defineFormula(FROM_PERIMETER, 'R = P/2π − r', SHORT_PERIMETER),
    defineFormula(FROM_PERIMETER, 'r = P/2π − R', NO_HOLE),
    defineUnusualFormula(FROM_PERIMETER, 'R = P/4π + w/2'),
    defineUnusualFormula(UNROLLED_RING, 'P = 2Area/w'),
    defineUnusualFormula(UNROLLED_RING, 'w = 2Area/P'),
  ],
  constraints: [{ condition: 'r < R', message: 'Outer radius must exceed inner' }],
  variants: [],
  leadingResultKeys: ['area', 'perimeter'],
  assumableKeys: ['innerRadius', 'outerRadius'],
};

export const annulusDefinition = defineSolvedShape({
  title: 'Annulus',
  parameters,
  labeledKeys: ['outerRadius', 'innerRadius'],
  buildOutline,
  getDraggedValue: (key, drag, getValue) =>
    key === 'outerRadius'
      ? getDraggedRadius(drag, getValue('r').float)
      : getDraggedRadius(drag, 0, getValue('R').float),
});

function buildOutline(getValue: GetValue): Outline {
  const [outerRadius, innerRadius] = [getValue('R'), getValue('r')];
  const outerEnd = { x: outerRadius, y: Real.ZERO };
  const innerEnd = getRealPolarPoint(REAL_ORIGIN, innerRadius, INNER_RADIUS_DEGREES);
  return {
    contours: [outerRadius, innerRadius].map((radius) => createCircleContour(REAL_ORIGIN, radius)),
    vertexPositions: [],
    getCenter: () => REAL_ORIGIN,
    getAnnotationLocations: () => [
      locateDimension('outerRadius', REAL_ORIGIN, outerEnd),
      locateDimension('innerRadius', REAL_ORIGIN, innerEnd),
      locateDimension(
        'width',
        { x: Real.ZERO, y: innerRadius.negate() },
        { x: Real.ZERO, y: outerRadius.negate() },
      ),
    ],
    getHandles: () => [
      { key: 'outerRadius', kind: 'radius', position: outerEnd },
      { key: 'innerRadius', kind: 'radius', position: innerEnd },
    ],
  };
}
