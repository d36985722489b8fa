import {
  addRenamedCopies,
  defineAngleFromSine,
  defineFormula,
  defineUnusualFormula,
} from '../formulas/formula';
import type { Formula } from '../formulas/formula';
import { AREA_TOO_LARGE, SHORT_PERIMETER } from './failure-messages';
import {
  ADD_SIDES,
  AREA_AND_COSINES,
  FROM_AREA,
  FROM_PERIMETER,
  LAW_OF_COSINES,
  LAW_OF_SINES,
  PYTHAGORAS,
  QUADRATIC,
  SIDE_FROM_COSINES,
} from './step-titles';

/** Swaps the two ends of the axis. */
const SWAP_ENDS = { a: 'b', b: 'a', A: 'C', C: 'A', x: 'y', y: 'x' };

const HALF_ANGLE = 'The axis halves the angle and the other diagonal';
const ANGLE_SUM = 'The angles of a quadrilateral add up to 360°';
const PART_OF_AXIS = 'Find the axis from one end to where the diagonals cross';

/**
 * Sides a meet at A and sides b at C. The axis p = AC crosses q = BD at the signed distances x from
 * A and y from C. Where the givens leave the sign open, the kite is convex.
 */
export const KITE_FORMULAS: readonly Formula[] = [
  defineFormula('Take half the product of the diagonals', 'Area = pq/2'),
  defineFormula(FROM_AREA, 'q = 2Area/p'),
  defineFormula(FROM_AREA, 'p = 2Area/q'),
  defineFormula(ADD_SIDES, 'P = 2(a + b)'),
  defineFormula('Add the two parts of the axis', 'p = x + y'),
  defineFormula('Add the two triangles on either side of the axis', 'Area = ab sin(B)'),
  defineFormula(LAW_OF_COSINES, 'p = √(a² + b² − 2ab cos(B))'),
  defineFormula(LAW_OF_COSINES, 'B = arccos((a² + b² − p²)/2ab)'),
  defineFormula(ANGLE_SUM, 'B = (360° − A − C)/2'),
  defineAngleFromSine(FROM_AREA, 'B', 'Area/ab', AREA_TOO_LARGE),
  ...addRenamedCopies(
    [
      defineFormula(FROM_PERIMETER, 'b = P/2 − a', SHORT_PERIMETER),
      defineFormula(ANGLE_SUM, 'C = 360° − A − 2B'),
      defineFormula('With equal sides the kite is a rhombus', 'A = 180° − B', { when: 'a = b' }),
      defineFormula('With equal sides the kite is a rhombus', 'C = A', { when: 'a = b' }),
      defineFormula('With equal angles the kite is a rhombus', 'b = a', { when: 'A = C' }),
      defineFormula(PART_OF_AXIS, 'x = (a² − b² + p²)/2p'),
      defineFormula(PART_OF_AXIS, 'x = a cos(A/2)'),
      defineFormula(PART_OF_AXIS, 'x = q cos(A/2)/(2 sin(A/2))', { cost: 2 }),
      defineFormula('Subtract to find the other part of the axis', 'y = p − x'),
      defineFormula(PYTHAGORAS, 'q = 2√(a² − x²)'),
      defineFormula(PYTHAGORAS, 'a = √(x² + (q/2)²)'),
      defineFormula(HALF_ANGLE, 'q = 2a sin(A/2)'),
      defineFormula(HALF_ANGLE, 'a = q/(2 sin(A/2))'),
      defineFormula(HALF_ANGLE, 'A = 2 arccos(x/a)'),
      defineFormula(LAW_OF_SINES, 'a = p sin(C/2)/sin(B)'),
      defineFormula(FROM_AREA, 'a = Area/(b sin(B))'),
      defineFormula(
        `${PYTHAGORAS} for the axis from one end to where the diagonals cross`,
        'x = √(a² − (q/2)²)',
        { cost: 3 },
      ),
      defineUnusualFormula(SIDE_FROM_COSINES, 'b = a cos(B) ± √(p² − (a sin(B))²)'),
      defineUnusualFormula(SIDE_FROM_COSINES, 'b = p cos(C/2) ± √(a² − (p sin(C/2))²)'),
      defineUnusualFormula(
        'Put the perimeter into the law of cosines',
        'a = ((P/2)² − p²)/(P − 2p cos(A/2))',
      ),
      defineUnusualFormula(
        'Share the perimeter in the ratio of the sines',
        'a = P sin(C/2)/2(sin(A/2) + sin(C/2))',
      ),
      defineUnusualFormula(
        'Combine the area formula with the law of sines',
        'a = √(Area sin(C/2)/(sin(A/2) sin(B)))',
      ),
    ],
    [SWAP_ENDS],
  ),
  defineUnusualFormula(AREA_AND_COSINES, 'Area = ((P/2)² − p²) tan(B/2)/2'),
  defineUnusualFormula(AREA_AND_COSINES, 'P = 2√(p² + 2Area/tan(B/2))'),
  defineUnusualFormula(AREA_AND_COSINES, 'B = 2 arctan(2Area/((P/2)² − p²))'),
  defineUnusualFormula(AREA_AND_COSINES, 'p = √((P/2)² + (q/(2 tan(B/2)))²) − q/(2 tan(B/2))'),
  defineUnusualFormula(QUADRATIC, 'b = (P ± √(P² − 16Area/sin(B)))/4', AREA_TOO_LARGE),
];
