import { defineAngleFromSine, defineFormula, defineUnusualFormula } from '../formulas/formula';
import type { Formula } from '../formulas/formula';
import type { Constraint } from '../formulas/shape-parameters';
import { AREA_TOO_LARGE } from './failure-messages';
import {
  ADD_SIDES,
  AREA_AND_COSINES,
  AREA_FROM_ANGLE,
  COSINE_RATIO,
  EQUAL_BASE_ANGLES,
  FROM_AREA,
  FROM_INRADIUS,
  HALVED_BASE,
  LAW_OF_COSINES,
  LAW_OF_SINES,
  PYTHAGORAS,
  SINE_RATIO,
  TANGENT_RATIO,
} from './step-titles';
import {
  repeatConstraint,
  repeatForAllOrders,
  repeatFromA,
  repeatFromC,
} from './triangle-symmetry';

const EXTENDED_LAW_OF_SINES = 'Use the extended law of sines';
const RIGHT_ANGLE = { when: 'C = 90°' };
const EQUAL_SIDES = { when: 'a = b' };
const LONGEST_SIDE = 'The side opposite a right or obtuse angle must be the longest';
const SIDE_TOO_SHORT = {
  failureMessage: 'The side opposite the given angle is too short to reach the third side',
};

const RIGHT_TRIANGLE_FORMULAS = [
  ...repeatFromC(
    defineFormula('So the angle opposite the longest side is a right angle', 'C = 90°', {
      when: 'a² + b² = c²',
      premiseTitle: 'Check the converse of Pythagoras’ theorem',
      cost: 0,
    }),
    defineFormula(PYTHAGORAS, 'c = √(a² + b²)', RIGHT_ANGLE),
    defineFormula('The legs are the base and the height', 'Area = 1/2 · ab', {
      ...RIGHT_ANGLE,
      cost: 0,
    }),
    defineFormula('Expand (a + b)² and use Pythagoras’ theorem', 'c = P/2 − 2Area/P', {
      ...RIGHT_ANGLE,
      ...AREA_TOO_LARGE,
      cost: 2,
    }),
    defineFormula(
      'Expand (a + b)² and (a − b)², and use Pythagoras’ theorem',
      'a = (√(c² + 4Area) ± √(c² − 4Area))/2',
      { ...RIGHT_ANGLE, ...AREA_TOO_LARGE, cost: 0.5 },
    ),
    defineFormula('The hypotenuse is a diameter of the circumcircle', 'R = c/2', RIGHT_ANGLE),
    defineFormula('The hypotenuse is a diameter of the circumcircle', 'c = 2R', RIGHT_ANGLE),
    defineFormula('Use the inradius of a right triangle', 'r = (a + b − c)/2', RIGHT_ANGLE),
  ),
  ...repeatForAllOrders(
    defineFormula(PYTHAGORAS, 'a = √(c² − b²)', RIGHT_ANGLE),
    defineFormula('The acute angles of a right triangle add up to 90°', 'A = 90° − B', RIGHT_ANGLE),
    defineFormula(SINE_RATIO, 'A = arcsin(a/c)', RIGHT_ANGLE),
    defineFormula(COSINE_RATIO, 'A = arccos(b/c)', RIGHT_ANGLE),
    defineFormula(TANGENT_RATIO, 'A = arctan(a/b)', RIGHT_ANGLE),
    defineFormula(SINE_RATIO, 'a = c sin(A)', RIGHT_ANGLE),
    defineFormula(COSINE_RATIO, 'b = c cos(A)', RIGHT_ANGLE),
    defineFormula(TANGENT_RATIO, 'a = b tan(A)', RIGHT_ANGLE),
    defineFormula(SINE_RATIO, 'c = a/sin(A)', RIGHT_ANGLE),
    defineFormula(COSINE_RATIO, 'c = b/cos(A)', RIGHT_ANGLE),
    defineFormula(TANGENT_RATIO, 'b = a/tan(A)', RIGHT_ANGLE),
    defineFormula('Each leg is the height to the other', 'h_a = b', RIGHT_ANGLE),
    defineFormula('Each leg is the height to the other', 'b = h_a', RIGHT_ANGLE),
    defineFormula(FROM_AREA, 'a = 2Area/b', RIGHT_ANGLE),
  ),
];

const SIDE_AND_ANGLE_FORMULAS = [
  ...repeatForAllOrders(defineFormula(LAW_OF_SINES, 'b = a sin(B)/sin(A)')),
  ...repeatFromC(
    defineFormula('The angles of a triangle add up to 180°', 'C = 180° − A − B'),
    defineFormula('Subtract the other sides from the perimeter', 'c = P − a − b'),
    defineFormula(LAW_OF_COSINES, 'c = √(a² + b² − 2ab cos(C))'),
    defineFormula(LAW_OF_COSINES, 'C = arccos((a² + b² − c²)/2ab)'),
  ),
  ...repeatForAllOrders(
    defineAngleFromSine(LAW_OF_SINES, 'B', 'b sin(A)/a', SIDE_TOO_SHORT),
    defineFormula(
      'That angle is acute, so the height splits the side: add the two parts',
      'c = b cos(A) + √(a² − (b sin(A))²)',
      {
        when: 'B < 90°',
        cost: 2.5,
      },
    ),
    defineFormula(
      'That angle is obtuse, so the height falls outside: subtract the overhang',
      'c = b cos(A) − √(a² − (b sin(A))²)',
      {
        when: 'B > 90°',
        cost: 2.5,
      },
    ),
  ),
  defineFormula(ADD_SIDES, 'P = a + b + c'),
  defineFormula('Find half the perimeter', 's = P/2'),
  defineFormula('Find half the perimeter', 's = (a + b + c)/2'),
];

const AREA_AND_HEIGHT_FORMULAS = [
  ...repeatFromA(
    defineFormula('Take half of base times height', 'Area = 1/2 · a h_a'),
    defineFormula(FROM_AREA, 'h_a = 2Area/a'),
    defineFormula(FROM_AREA, 'a = 2Area/h_a'),
  ),
  ...repeatFromC(
    defineFormula(AREA_FROM_ANGLE, 'Area = 1/2 · ab sin(C)'),
    defineAngleFromSine(FROM_AREA, 'C', '2Area/ab', AREA_TOO_LARGE),
  ),
  defineFormula('Use Heron’s formula', 'Area = √(s(s − a)(s − b)(s − c))'),
  ...repeatForAllOrders(
    defineFormula(FROM_AREA, 'a = 2Area/(b sin(C))'),
    defineFormula(SINE_RATIO, 'h_a = b sin(C)'),
    defineFormula(SINE_RATIO, 'b = h_a/sin(C)'),
    defineAngleFromSine(SINE_RATIO, 'C', 'h_a/b'),
  ),
];

/** These keep an isosceles triangle's values exact where its angles have no exact sine. */
const EQUAL_SIDE_FORMULAS = [
  ...repeatForAllOrders(
    defineFormula('The angles opposite equal sides are equal', 'A = B', {
      ...EQUAL_SIDES,
      cost: 0,
    }),
    defineFormula('The sides opposite equal angles are equal', 'a = b', { when: 'A = B', cost: 0 }),
    defineFormula(EQUAL_BASE_ANGLES, 'A = (180° − C)/2', EQUAL_SIDES),
  ),
  ...repeatFromC(defineFormula(HALVED_BASE, 'h_c = √(a² − (c/2)²)', EQUAL_SIDES)),
];

const CIRCLE_FORMULAS = [
  defineFormula('Divide the area by half the perimeter', 'r = Area/s'),
  defineFormula('Multiply the inradius by half the perimeter', 'Area = rs'),
  defineFormula('Divide twice the area by the inradius', 'P = 2Area/r'),
  defineFormula('Use the circumradius formula', 'R = abc/4Area'),
  ...repeatFromA(
    defineFormula(EXTENDED_LAW_OF_SINES, 'R = a/(2 sin(A))'),
    defineFormula(EXTENDED_LAW_OF_SINES, 'a = 2R sin(A)'),
    defineAngleFromSine(EXTENDED_LAW_OF_SINES, 'A', 'a/2R'),
  ),
];

/** Routes from givens that include no two sides and no side with two angles. */
const UNUSUAL_FORMULAS = [
  ...repeatFromA(
    defineUnusualFormula(
      'Share the perimeter in the ratio of the sines',
      'a = P sin(A)/(sin(A) + sin(B) + sin(C))',
    ),
    defineUnusualFormula(
      'Combine the area formula with the law of sines',
      'a = √(2Area sin(A)/(sin(B) sin(C)))',
    ),
    defineUnusualFormula('Add the tangents to the incircle', 'a = r/tan(B/2) + r/tan(C/2)'),
    defineUnusualFormula(AREA_AND_COSINES, 'P = a + √(a² + 4Area/tan(A/2))'),
    defineUnusualFormula(FROM_INRADIUS, 'r = (s − a) tan(A/2)'),
    defineUnusualFormula(FROM_INRADIUS, 'P = 2(a + r/tan(A/2))'),
    defineUnusualFormula(FROM_INRADIUS, 'a = s − r/tan(A/2)'),
    defineUnusualFormula(FROM_INRADIUS, 'A = 2 arctan(r/(s − a))'),
    defineUnusualFormula(
      'Equate the areas from the height and from the incircle',
      'a = 2s² tan(A/2)/(h_a + 2s tan(A/2))',
    ),
    defineUnusualFormula(
      'Equate the areas from the height and from the incircle',
      'a = 2r²/((h_a − 2r) tan(A/2))',
    ),
    defineUnusualFormula(
      'Use the radii of the incircle and the circumcircle',
      'a = 2r√(2R(h_a − 2r) − r²)/(h_a − 2r)',
    ),
    defineUnusualFormula(
      'The reciprocals of the heights add up to that of the inradius',
      'h_a = 1/(1/r − 1/h_b − 1/h_c)',
    ),
    defineUnusualFormula(
      'Solve Heron’s formula for a side',
      'b = (P − a ± √(a² − 4Area²/(s(s − a))))/2',
      AREA_TOO_LARGE,
    ),
    defineUnusualFormula('Use the circumradius formula', 'R = bc/2h_a'),
    defineUnusualFormula('Rearrange the circumradius formula', 'h_a = bc/2R'),
  ),
  ...repeatForAllOrders(
    defineUnusualFormula(
      'Put the perimeter into the law of cosines',
      'c = P(P − 2a)/2(P − a − a cos(B))',
    ),
    defineUnusualFormula(FROM_INRADIUS, 'C = 2 arctan(r/(a − r/tan(B/2)))'),
    defineUnusualFormula('Rearrange the circumradius formula', 'b = 2R h_a/c'),
  ),
  defineUnusualFormula(
    'The reciprocals of the heights add up to that of the inradius',
    'r = 1/(1/h_a + 1/h_b + 1/h_c)',
  ),
  defineUnusualFormula(
    'Write Heron’s formula with the heights',
    'Area = r²/√((1 − 2r/h_a)(1 − 2r/h_b)(1 − 2r/h_c))',
    { failureMessage: 'No triangle has these heights' },
  ),
];

export const TRIANGLE_FORMULAS: readonly Formula[] = [
  ...RIGHT_TRIANGLE_FORMULAS,
  ...SIDE_AND_ANGLE_FORMULAS,
  ...AREA_AND_HEIGHT_FORMULAS,
  ...EQUAL_SIDE_FORMULAS,
  ...CIRCLE_FORMULAS,
  ...UNUSUAL_FORMULAS,
];

export const TRIANGLE_CONSTRAINTS: readonly Constraint[] = [
  ...repeatConstraint('a < b + c', 'Any two sides must add up to more than the third'),
  ...repeatConstraint('B + C < 180°', 'Any two angles must add up to less than 180°'),
  ...repeatConstraint('b < a', LONGEST_SIDE, 'A ≥ 90°'),
  ...repeatConstraint('c < a', LONGEST_SIDE, 'A ≥ 90°'),
  ...repeatConstraint('2a < P', 'The perimeter must be more than twice any side'),
  ...repeatConstraint('h_a ≤ b', 'A height cannot be longer than a side next to it'),
  ...repeatConstraint('h_a ≤ c', 'A height cannot be longer than a side next to it'),
  ...repeatConstraint('a ≤ 2R', 'A side cannot be longer than the circumcircle’s diameter'),
  ...repeatConstraint('2r < h_a', 'Each height must be more than twice the inradius'),
  ...repeatConstraint('2r < a', 'Each side must be more than twice the inradius'),
  { condition: '2r ≤ R', message: 'The circumradius must be at least twice the inradius' },
  { condition: '12√3 · Area ≤ P²', message: 'The area is too large for this perimeter' },
];
