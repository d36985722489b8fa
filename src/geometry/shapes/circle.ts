import { Real } from '../exact/real';
import { FULL_ANGLE } from '../exact/trigonometry';
import { createArcEdge, createCircleContour } from '../figures/edges';
import { getRealPolarPoint, REAL_ORIGIN } from '../figures/real-vector';
import { defineFormula } from '../formulas/formula';
import type { GetValue, ShapeParameters } from '../formulas/shape-parameters';
import { getDraggedRadius } from './handle-values';
import { locateArc, locateDimension } from './outline';
import type { Outline } from './outline';
import { AREA, defineLength, markPrimary } from './quantities';
import { defineSolvedShape } from './solved-shape';
import { AREA_FORMULA, FROM_AREA } from './step-titles';

const CIRCUMFERENCE_FORMULA = 'Use the circumference formula';
const FROM_CIRCUMFERENCE = 'Rearrange the circumference formula';
/** The diameter is drawn clear of the horizontal radius. */
const DIAMETER_DEGREES = Real.fromInteger(120);
/** The circumference's label is halfway round, above the circle, where it fits on a narrow screen. */
const CIRCUMFERENCE_START_DEGREES = Real.fromInteger(270);

const parameters: ShapeParameters = {
  noun: 'circle',
  prompt: 'Enter any one value',
  moreCaption: 'Circumference and area',
  quantities: [
    ...markPrimary(
      defineLength('radius', 'Radius r', 'r'),
      defineLength('diameter', 'Diameter d', 'd'),
    ),
    defineLength('circumference', 'Circumference', 'C'),
    AREA,
  ],
  intermediates: [],
  definingKeys: ['radius'],
  exampleGivens: { radius: '3' },
  formulas: [
    defineFormula('Double the radius', 'd = 2r'),
    defineFormula('Halve the diameter', 'r = d/2'),
    defineFormula(CIRCUMFERENCE_FORMULA, 'C = 2πr'),
    defineFormula(CIRCUMFERENCE_FORMULA, 'C = πd'),
    defineFormula(AREA_FORMULA, 'Area = πr²'),
    defineFormula(FROM_CIRCUMFERENCE, 'r = C/2π'),
    defineFormula(FROM_CIRCUMFERENCE, 'd = C/π'),
    defineFormula(FROM_AREA, 'r = √(Area/π)'),
  ],
  constraints: [],
  variants: [],
  leadingResultKeys: ['area', 'circumference'],
  assumableKeys: ['radius'],
};

export const circleDefinition = defineSolvedShape({
  title: 'Circle',
  parameters,
  labeledKeys: ['radius'],
  buildOutline,
  getDraggedValue: (_key, drag) => getDraggedRadius(drag),
});

function buildOutline(getValue: GetValue): Outline {
  const radius = getValue('r');
  const radiusEnd = { x: radius, y: Real.ZERO };
  return {
    contours: [createCircleContour(REAL_ORIGIN, radius)],
    vertexPositions: [],
    getCenter: () => REAL_ORIGIN,
    getAnnotationLocations: () => [
      locateDimension('radius', REAL_ORIGIN, radiusEnd),
      locateDimension(
        'diameter',
        getRealPolarPoint(REAL_ORIGIN, radius.negate(), DIAMETER_DEGREES),
        getRealPolarPoint(REAL_ORIGIN, radius, DIAMETER_DEGREES),
      ),
      locateArc(
        'circumference',
        createArcEdge(REAL_ORIGIN, radius, CIRCUMFERENCE_START_DEGREES, FULL_ANGLE),
      ),
    ],
    getHandles: () => [{ key: 'radius', kind: 'radius', position: radiusEnd }],
  };
}
