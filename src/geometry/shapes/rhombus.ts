import {
  addRenamedCopies,
  defineAngleFromSine,
  defineFormula,
  defineUnusualFormula,
} from '../formulas/formula';
import type { ShapeParameters } from '../formulas/shape-parameters';
import { buildParallelogramOutline } from './parallelogram';
import { SWAP_DIAGONALS } from './parallelogram-formulas';
import { AREA, defineAngle, defineLength, markPrimary, PERIMETER } from './quantities';
import { defineSolvedShape } from './solved-shape';
import {
  ADD_SIDES,
  AREA_FROM_ANGLE,
  FROM_AREA,
  FROM_PERIMETER,
  SINE_RATIO,
  SUPPLEMENTARY,
} from './step-titles';

const HALF_DIAGONALS = 'Use Pythagoras’ theorem on the half diagonals';
const HALF_ANGLE = 'The diagonals halve the angles and cross at 90°';
const SQUARED_SUM = 'Expand the squares of the diagonals’ sum and difference';
const LONG_DIAGONAL = { failureMessage: 'A diagonal must be shorter than twice the side' };

/** Diagonal p = AC halves angle A; diagonal q = BD halves angle B. */
const parameters: ShapeParameters = {
  noun: 'rhombus',
  prompt: 'Enter any two values',
  moreCaption: 'Area, height and more',
  quantities: [
    ...markPrimary(
      defineLength('side', 'Side a', 'a'),
      defineAngle('angle', 'Angle A', 'A'),
      defineLength('diagonalP', 'Diagonal p', 'p'),
      defineLength('diagonalQ', 'Diagonal q', 'q'),
    ),
    AREA,
    PERIMETER,
    defineLength('height', 'Height h', 'h'),
    defineAngle('angleB', 'Angle B', 'B'),
  ],
  intermediates: [],
  definingKeys: ['side', 'angle'],
  exampleGivens: { side: '4', angle: '60' },
  formulas: [
    defineFormula(ADD_SIDES, 'P = 4a'),
    defineFormula(FROM_PERIMETER, 'a = P/4'),
    defineFormula('Take half the product of the diagonals', 'Area = pq/2'),
    defineFormula('Multiply the base by the height', 'Area = ah'),
    defineFormula(FROM_AREA, 'h = Area/a'),
    defineFormula(FROM_AREA, 'a = Area/h'),
    defineFormula(HALF_DIAGONALS, 'a = √((p/2)² + (q/2)²)'),
    defineAngleFromSine(SINE_RATIO, 'A', 'h/a'),
    ...addRenamedCopies(
      [
        defineFormula(SUPPLEMENTARY, 'B = 180° − A'),
        defineFormula(HALF_DIAGONALS, 'q = 2√(a² − (p/2)²)', LONG_DIAGONAL),
        defineFormula(FROM_AREA, 'q = 2Area/p'),
        defineFormula(AREA_FROM_ANGLE, 'Area = a² sin(A)'),
        defineFormula(FROM_AREA, 'a = √(Area/sin(A))'),
        defineFormula(SINE_RATIO, 'h = a sin(A)'),
        defineFormula(SINE_RATIO, 'a = h/sin(A)'),
        defineFormula(HALF_ANGLE, 'p = 2a cos(A/2)'),
        defineFormula(HALF_ANGLE, 'q = 2a sin(A/2)'),
        defineFormula(HALF_ANGLE, 'a = p/(2 cos(A/2))'),
        defineFormula(HALF_ANGLE, 'a = q/(2 sin(A/2))'),
        defineFormula(HALF_ANGLE, 'A = 2 arctan(q/p)'),
        defineFormula(HALF_ANGLE, 'A = 2 arccos(p/2a)', LONG_DIAGONAL),
        defineFormula(SQUARED_SUM, 'p = √(a² + Area) + √(a² − Area)', {
          when: 'A < 90°',
          cost: 1.5,
        }),
        defineUnusualFormula('Equate the two area formulas', 'q = ph/√(p² − h²)', {
          failureMessage: 'The height must be shorter than the diagonals',
        }),
      ],
      [SWAP_DIAGONALS],
    ),
  ],
  constraints: [{ condition: 'h ≤ a', message: 'The height cannot be longer than the side' }],
  variants: [],
  leadingResultKeys: ['area', 'perimeter'],
  assumableKeys: ['angle', 'side'],
  getCongruenceSignature: (getValue) => [getValue('a').float, getValue('h').float],
};

export const rhombusDefinition = defineSolvedShape({
  title: 'Rhombus',
  parameters,
  labeledKeys: ['side', 'angle'],
  buildOutline: (getValue) => buildParallelogramOutline(getValue, getValue('a'), ['side']),
});
