import { defineFormula } from '../formulas/formula';
import type { ShapeParameters } from '../formulas/shape-parameters';
import { AREA, defineLength, markPrimary, PERIMETER } from './quantities';
import { buildRectangleOutline } from './rectangle';
import { defineSolvedShape } from './solved-shape';
import { ADD_SIDES, FROM_PERIMETER, PYTHAGORAS } from './step-titles';

const parameters: ShapeParameters = {
  noun: 'square',
  prompt: 'Enter any one value',
  moreCaption: 'Area, diagonal and more',
  quantities: [
    ...markPrimary(defineLength('side', 'Side s', 's')),
    AREA,
    PERIMETER,
    defineLength('diagonal', 'Diagonal d', 'd'),
  ],
  intermediates: [],
  definingKeys: ['side'],
  exampleGivens: { side: '4' },
  formulas: [
    defineFormula('Square the side', 'Area = s²'),
    defineFormula(ADD_SIDES, 'P = 4s'),
    defineFormula(PYTHAGORAS, 'd = √(s² + s²)'),
    defineFormula('Take the square root of the area', 's = √Area'),
    defineFormula(FROM_PERIMETER, 's = P/4'),
    defineFormula('The diagonal is √2 times the side', 's = d/√2'),
  ],
  constraints: [],
  variants: [],
  leadingResultKeys: ['area', 'perimeter', 'diagonal'],
  assumableKeys: ['side'],
};

export const squareDefinition = defineSolvedShape({
  title: 'Square',
  parameters,
  isRegular: true,
  labeledKeys: ['side'],
  buildOutline: (getValue) => buildRectangleOutline(getValue('s'), getValue('s'), ['side']),
});
