import { addRenamedCopies, defineFormula, defineUnusualFormula } from '../formulas/formula';
import type { Formula } from '../formulas/formula';
import type { Variant } from '../formulas/shape-parameters';
import {
  ADD_SIDES,
  AREA_FORMULA,
  EQUAL_BASE_ANGLES,
  FROM_AREA,
  FROM_INRADIUS,
  FROM_PERIMETER,
  HALVED_BASE,
} from './step-titles';
import { repeatForAllOrders, repeatFromA, SWAP_A_B } from './triangle-symmetry';

const EQUAL_LEGS = 'The legs of an isosceles triangle are equal';
const HALF_TRIANGLE = 'The height splits it into two right triangles';

/** For a = b. */
const ISOSCELES_FORMULAS: readonly Formula[] = [
  ...addRenamedCopies(
    [
      defineFormula(EQUAL_LEGS, 'a = b', { cost: 0 }),
      defineFormula('The base angles of an isosceles triangle are equal', 'A = B', { cost: 0 }),
      defineFormula('The heights to the equal legs are equal', 'h_a = h_b', { cost: 0 }),
      defineFormula(EQUAL_BASE_ANGLES, 'A = (180° − C)/2'),
      defineFormula(HALVED_BASE, 'h_c = √(a² − (c/2)²)'),
      defineFormula(HALVED_BASE, 'a = √(h_c² + (c/2)²)'),
      defineFormula(HALVED_BASE, 'c = 2√(a² − h_c²)'),
      defineFormula(FROM_PERIMETER, 'a = (P − c)/2'),
      defineFormula(HALF_TRIANGLE, 'A = arctan(h_c/(c/2))'),
      defineFormula(HALF_TRIANGLE, 'A = arccos((c/2)/a)'),
      defineFormula(HALF_TRIANGLE, 'h_c = c/2 · tan(A)'),
    ],
    [SWAP_A_B],
  ),
  defineUnusualFormula('Put the perimeter into Pythagoras’ theorem', 'c = (P² − 4h_c²)/2P'),
  defineUnusualFormula('Use the circumradius formula', 'a = √(2R h_c)'),
  defineUnusualFormula(FROM_INRADIUS, 'A = 2 arctan(2r/c)'),
  defineUnusualFormula(FROM_INRADIUS, 'A = arccos(r/(h_c − r))'),
  defineUnusualFormula('Compare the two heights', 'A = arccos(h_a/2h_c)'),
  defineUnusualFormula('Use Euler’s distance between the centres', 'h_c = R + r ± √(R(R − 2r))'),
];

const EQUILATERAL_FORMULAS: readonly Formula[] = [
  ...repeatFromA(
    defineFormula('Each angle of an equilateral triangle is 60°', 'A = 60°', { cost: 0 }),
    defineFormula(ADD_SIDES, 'P = 3a'),
    defineFormula(FROM_PERIMETER, 'a = P/3'),
    defineFormula(AREA_FORMULA, 'Area = √3/4 · a²'),
    defineFormula(FROM_AREA, 'a = √(4Area/√3)'),
    defineFormula('The height splits it into two 30°–60°–90° triangles', 'h_a = a√3/2'),
    defineFormula('The height splits it into two 30°–60°–90° triangles', 'a = 2h_a/√3'),
    defineFormula('Use the 30°–60°–90° triangle at the centre', 'R = a/√3'),
    defineFormula('Use the 30°–60°–90° triangle at the centre', 'a = R√3'),
    defineFormula('Use the 30°–60°–90° triangle at the centre', 'r = a√3/6'),
    defineFormula('Use the 30°–60°–90° triangle at the centre', 'a = 2r√3'),
  ),
  ...repeatForAllOrders(
    defineFormula('The sides of an equilateral triangle are equal', 'b = a', { cost: 0 }),
  ),
];

export const TRIANGLE_VARIANTS: readonly Variant[] = [
  {
    key: 'isosceles',
    label: 'Isosceles',
    prompt: 'Sides a and b are equal. Enter two values',
    definingKeys: ['sideA', 'sideC'],
    exampleGivens: { sideA: '5', sideC: '4' },
    formulas: ISOSCELES_FORMULAS,
  },
  {
    key: 'equilateral',
    label: 'Equilateral',
    prompt: 'Enter any one length or the area',
    definingKeys: ['sideA'],
    exampleGivens: { sideA: '5' },
    formulas: EQUILATERAL_FORMULAS,
  },
];
