import { Real } from '../exact/real';
import { REAL_ORIGIN } from '../figures/real-vector';
import { addRenamedCopies, defineFormula, defineUnusualFormula } from '../formulas/formula';
import type { ShapeParameters } from '../formulas/shape-parameters';
import { AREA_TOO_LARGE, SHORT_PERIMETER } from './failure-messages';
import { createPolygonOutline, locateDimension } from './outline';
import type { Outline } from './outline';
import { AREA, defineLength, markPrimary, PERIMETER } from './quantities';
import { defineSolvedShape } from './solved-shape';
import { ADD_SIDES, FROM_AREA, FROM_PERIMETER, PYTHAGORAS } from './step-titles';

const SQUARED_SUM = 'Expand (w + h)² and use Pythagoras’ theorem';

const parameters: ShapeParameters = {
  noun: 'rectangle',
  prompt: 'Enter any two values',
  moreCaption: 'Area, diagonal and more',
  quantities: [
    ...markPrimary(defineLength('width', 'Width w', 'w'), defineLength('height', 'Height h', 'h')),
    AREA,
    PERIMETER,
    defineLength('diagonal', 'Diagonal d', 'd'),
  ],
  intermediates: [],
  definingKeys: ['width', 'height'],
  exampleGivens: { width: '6', height: '4' },
  formulas: [
    defineFormula('Multiply the width by the height', 'Area = wh'),
    defineFormula(ADD_SIDES, 'P = 2(w + h)'),
    defineFormula(PYTHAGORAS, 'd = √(w² + h²)'),
    ...addRenamedCopies(
      [
        defineFormula(FROM_AREA, 'h = Area/w'),
        defineFormula(FROM_PERIMETER, 'h = P/2 − w', SHORT_PERIMETER),
        defineFormula(PYTHAGORAS, 'h = √(d² − w²)', {
          failureMessage: 'The diagonal must be longer than the sides',
        }),
      ],
      [{ w: 'h', h: 'w' }],
    ),
    defineFormula(
      'The sides are the solutions of x² − (P/2)x + Area = 0',
      'w = (P ± √(P² − 16Area))/4',
      AREA_TOO_LARGE,
    ),
    defineUnusualFormula(SQUARED_SUM, 'P = 2√(d² + 2Area)'),
    defineUnusualFormula(SQUARED_SUM, 'Area = ((P/2)² − d²)/2', {
      failureMessage: 'The perimeter must be more than twice the diagonal',
    }),
  ],
  constraints: [
    { condition: 'P² ≤ 8d²', message: 'The diagonal is too short for the other values' },
  ],
  variants: [],
  leadingResultKeys: ['area', 'perimeter', 'diagonal'],
  assumableKeys: ['height', 'width'],
  getCongruenceSignature: (getValue) => [getValue('P').float, getValue('Area').float],
};

export const rectangleDefinition = defineSolvedShape({
  title: 'Rectangle',
  parameters,
  labeledKeys: ['width', 'height'],
  buildOutline: (getValue) =>
    buildRectangleOutline(getValue('w'), getValue('h'), ['width', 'height']),
});

/** `sideKeys` names the quantities of the bottom side and the right side. */
export function buildRectangleOutline(
  width: Real,
  height: Real,
  sideKeys: readonly string[],
): Outline {
  const farCorner = { x: width, y: height };
  return createPolygonOutline({
    points: [REAL_ORIGIN, { x: width, y: Real.ZERO }, farCorner, { x: Real.ZERO, y: height }],
    sideKeys,
    angleKeys: [],
    getDimensions: () => [locateDimension('diagonal', REAL_ORIGIN, farCorner)],
  });
}
