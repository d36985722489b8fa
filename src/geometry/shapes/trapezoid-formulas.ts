import { addRenamedCopies, defineFormula, defineUnusualFormula } from '../formulas/formula';
import type { Formula } from '../formulas/formula';
import { SHORT_PERIMETER } from './failure-messages';
import {
  ADD_SIDES,
  AREA_FORMULA,
  COSINE_RATIO,
  FROM_AREA,
  PYTHAGORAS,
  SINE_RATIO,
  SUPPLEMENTARY,
  TANGENT_RATIO,
} from './step-titles';

/** A mirror image swaps the legs, their runs and their angles. */
const SWAP_LEGS = { c: 'd', d: 'c', x: 'y', y: 'x', A: 'B', B: 'A', C: 'D', D: 'C' };
const SWAP_BASES = { a: 'b', b: 'a' };

const RUN = 'Find how far the leg runs along the base';
const BASE_PARTS = 'The bases differ by the runs of the two legs';
const SUBTRACT_OTHER_SIDES = 'Subtract the other sides from the perimeter';
const UPRIGHT_LEG = 'The upright leg is the height';
const LEG_TRIANGLE = 'Slide the legs together to form a triangle';
const BASE_SUM = 'Write the sum of the bases from the area and from the perimeter';
const HALF_ANGLES = 'Write the perimeter with the height and the base angles';
const RIGHT_ANGLE = { when: 'A = 90°' };
const UNEQUAL_BASES = { when: 'a ≠ b' };

/**
 * Base a = AB lies below base b = DC. Leg c = AD runs x along AB and leg d = BC runs y, so that
 * a = b + x + y. A run is negative at an obtuse base angle.
 */
export const TRAPEZOID_FORMULAS: readonly Formula[] = [
  defineFormula(AREA_FORMULA, 'Area = (a + b)/2 · h'),
  defineFormula(FROM_AREA, 'h = 2Area/(a + b)'),
  defineFormula(ADD_SIDES, 'P = a + b + c + d'),
  ...addRenamedCopies(
    [
      defineFormula(FROM_AREA, 'b = 2Area/h − a', {
        failureMessage: 'The area is too small for this base and height',
      }),
      defineFormula(SUBTRACT_OTHER_SIDES, 'b = P − a − c − d', SHORT_PERIMETER),
    ],
    [SWAP_BASES],
  ),
  ...addRenamedCopies(
    [
      defineFormula(UPRIGHT_LEG, 'h = c', RIGHT_ANGLE),
      defineFormula(UPRIGHT_LEG, 'c = h', RIGHT_ANGLE),
      defineFormula(RUN, 'y = a − b', RIGHT_ANGLE),
      defineFormula('The bases differ by the run of the slanted leg', 'b = a − y', RIGHT_ANGLE),
      defineFormula('The bases differ by the run of the slanted leg', 'a = b + y', RIGHT_ANGLE),
      defineFormula('An upright leg has no run along the base', 'x = 0', RIGHT_ANGLE),
      defineFormula(SUPPLEMENTARY, 'D = 180° − A'),
      defineFormula(SUPPLEMENTARY, 'A = 180° − D'),
      defineFormula(SUBTRACT_OTHER_SIDES, 'd = P − a − b − c', SHORT_PERIMETER),
      defineFormula(SINE_RATIO, 'h = c sin(A)'),
      defineFormula(SINE_RATIO, 'c = h/sin(A)'),
      defineFormula(RUN, 'x = c cos(A)'),
      defineFormula(RUN, 'x = h/tan(A)', { when: 'A ≠ 90°' }),
      defineFormula(BASE_PARTS, 'y = a − b − x'),
      defineFormula(
        `${RUN}, since both legs reach the same height`,
        'x = ((a − b)² + c² − d²)/2(a − b)',
        UNEQUAL_BASES,
      ),
      defineFormula(PYTHAGORAS, 'h = √(c² − x²)', {
        failureMessage: 'The legs and the difference of the bases must form a triangle',
      }),
      defineFormula(PYTHAGORAS, 'c = √(x² + h²)'),
      defineFormula(TANGENT_RATIO, 'h = x tan(A)', { when: 'A ≠ 90°' }),
      defineFormula(COSINE_RATIO, 'A = arccos(x/c)'),
      defineFormula('Equal legs make equal base angles', 'B = A', {
        when: 'c = d',
        secondTitle: 'Equal legs can also be parallel',
        secondEquation: 'B = 180° − A',
      }),
      defineFormula(`${RUN}, by Pythagoras’ theorem`, 'x = √(c² − h²)', {
        secondTitle: `${RUN}, leaning outwards`,
        secondEquation: 'x = −√(c² − h²)',
      }),
      defineUnusualFormula('With equal bases the legs are equal', 'd = c', { when: 'a = b' }),
      defineUnusualFormula('With equal bases the legs are parallel', 'B = 180° − A', {
        when: 'a = b',
      }),
      defineUnusualFormula('With equal bases the legs are equal', 'c = (P − a − b)/2', {
        when: 'a = b',
      }),
      defineUnusualFormula(BASE_SUM, 'd = P − 2Area/h − c'),
      defineUnusualFormula(LEG_TRIANGLE, 'c = (a − b) cos(A) ± √(d² − ((a − b) sin(A))²)'),
      defineUnusualFormula(LEG_TRIANGLE, 'c = (P − 2a)(P − 2b)/2(P − a − b − (a − b) cos(A))'),
      defineUnusualFormula(HALF_ANGLES, 'B = 2 arctan((P − 2a − c + x)/h)'),
      defineUnusualFormula(HALF_ANGLES, 'B = 2 arctan(h/(P − 2b − c − x))'),
    ],
    [SWAP_LEGS],
  ),
  defineFormula(BASE_PARTS, 'b = a − x − y', {
    failureMessage: 'The legs meet before they reach this height',
  }),
  defineFormula(BASE_PARTS, 'a = b + x + y', {
    failureMessage: 'The legs meet before they reach this height',
  }),
  defineFormula(`${LEG_TRIANGLE}, and use the law of sines`, 'c = (a − b) sin(B)/sin(A + B)', {
    when: 'A + B ≠ 180°',
    cost: 2.5,
    failureMessage: 'The angles at the longer base must add up to less than 180°',
  }),
  defineUnusualFormula('With parallel legs the bases are equal', 'b = a', { when: 'A + B = 180°' }),
  defineUnusualFormula('With parallel legs the bases are equal', 'a = b', { when: 'A + B = 180°' }),
  defineUnusualFormula(BASE_SUM, 'Area = (P − c − d)/2 · h'),
  defineUnusualFormula(BASE_SUM, 'h = 2Area/(P − c − d)'),
  defineUnusualFormula(BASE_SUM, 'P = 2Area/h + c + d'),
  defineUnusualFormula(FROM_AREA, 'a = Area/h + (x + y)/2'),
  defineUnusualFormula(LEG_TRIANGLE, 'c = (P − a − b ± (a − b)√(1 − 4h²/((P − 2a)(P − 2b))))/2'),
  defineUnusualFormula(FROM_AREA, 'b = √(a² − 2Area sin(A + B)/(sin(A) sin(B)))'),
  defineUnusualFormula(FROM_AREA, 'a = √(b² + 2Area sin(A + B)/(sin(A) sin(B)))'),
  defineUnusualFormula(HALF_ANGLES, 'h = (P − 2a)/(tan(A/2) + tan(B/2))'),
  defineUnusualFormula(HALF_ANGLES, 'h = (P − 2b)/(1/tan(A/2) + 1/tan(B/2))'),
  defineUnusualFormula(
    BASE_SUM,
    'h = (P ± √(P² − 8Area(1/sin(A) + 1/sin(B))))/2(1/sin(A) + 1/sin(B))',
  ),
];

const EQUAL_RUNS = 'The equal legs share the difference of the bases';

export const ISOSCELES_TRAPEZOID_FORMULAS: readonly Formula[] = [
  ...addRenamedCopies(
    [
      defineFormula('The legs of an isosceles trapezoid are equal', 'd = c', { cost: 0 }),
      defineFormula('The base angles of an isosceles trapezoid are equal', 'B = A', { cost: 0 }),
      defineFormula(EQUAL_RUNS, 'x = (a − b)/2'),
      defineFormula(EQUAL_RUNS, 'y = x', { cost: 0 }),
      defineFormula(EQUAL_RUNS, 'b = a − 2x'),
      defineFormula(EQUAL_RUNS, 'a = b + 2x'),
      defineFormula(
        'The equal legs share the rest of the perimeter',
        'c = (P − a − b)/2',
        SHORT_PERIMETER,
      ),
    ],
    [SWAP_LEGS],
  ),
  defineUnusualFormula(BASE_SUM, 'c = P/2 − Area/h'),
  defineUnusualFormula(HALF_ANGLES, 'A = 2 arctan((P − 2a)/2h)'),
  defineUnusualFormula(HALF_ANGLES, 'A = 2 arctan(2h/(P − 2b))'),
];

export const RIGHT_TRAPEZOID_FORMULAS: readonly Formula[] = [
  defineFormula('A right trapezoid has a right angle at the base', 'A = 90°', { cost: 0 }),
  ...addRenamedCopies(
    [
      defineUnusualFormula(
        'Put the perimeter into Pythagoras’ theorem',
        'h = (P − 2a − d ± √(2d² − (P − 2a − d)²))/2',
      ),
    ],
    [SWAP_BASES],
  ),
];
