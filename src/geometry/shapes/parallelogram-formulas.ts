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
  AREA_FROM_ANGLE,
  FROM_AREA,
  FROM_PERIMETER,
  LAW_OF_COSINES,
  PYTHAGORAS,
  QUADRATIC,
  SIDE_FROM_COSINES,
  SINE_RATIO,
  SUPPLEMENTARY,
} from './step-titles';

const SWAP_SIDES = { a: 'b', b: 'a' };
/** A mirror image swaps the two angles and the two diagonals. */
export const SWAP_DIAGONALS = { A: 'B', B: 'A', p: 'q', q: 'p' };

const PARALLELOGRAM_LAW = 'Use the parallelogram law';
const HEIGHT_AND_DIAGONAL = 'Use Pythagoras’ theorem with the height and a diagonal';

/** Side a = AD, base b = AB, diagonals p = AC and q = BD. */
export const PARALLELOGRAM_FORMULAS: readonly Formula[] = [
  defineFormula('Multiply the base by the height', 'Area = bh'),
  defineFormula(FROM_AREA, 'h = Area/b'),
  defineFormula(FROM_AREA, 'b = Area/h'),
  defineFormula(ADD_SIDES, 'P = 2(a + b)'),
  defineAngleFromSine(SINE_RATIO, 'A', 'h/a'),
  ...addRenamedCopies(
    [
      defineFormula(FROM_PERIMETER, 'a = P/2 − b', SHORT_PERIMETER),
      defineFormula(PARALLELOGRAM_LAW, 'a = √((p² + q²)/2 − b²)'),
    ],
    [SWAP_SIDES],
  ),
  ...addRenamedCopies(
    [
      defineFormula(SUPPLEMENTARY, 'B = 180° − A'),
      defineFormula(SINE_RATIO, 'h = a sin(A)'),
      defineFormula(SINE_RATIO, 'a = h/sin(A)'),
      defineFormula(AREA_FROM_ANGLE, 'Area = ab sin(A)'),
      defineFormula(FROM_AREA, 'b = Area/(a sin(A))'),
      defineFormula(LAW_OF_COSINES, 'q = √(a² + b² − 2ab cos(A))'),
      defineFormula(LAW_OF_COSINES, 'A = arccos((a² + b² − q²)/2ab)', {
        failureMessage: 'The two sides and a diagonal must form a triangle',
      }),
      defineFormula(PARALLELOGRAM_LAW, 'p = √(2a² + 2b² − q²)'),
      defineFormula(PYTHAGORAS, 'q = √((b − √(a² − h²))² + h²)', { when: 'A < 90°', cost: 2 }),
      defineFormula(PYTHAGORAS, 'p = √((b + √(a² − h²))² + h²)', { when: 'A < 90°', cost: 2 }),
      defineUnusualFormula(SIDE_FROM_COSINES, 'a = b cos(A) ± √(q² − (b sin(A))²)'),
      defineUnusualFormula(SIDE_FROM_COSINES, 'b = a cos(A) ± √(q² − (a sin(A))²)'),
      defineUnusualFormula(AREA_AND_COSINES, 'Area = (p² − q²) tan(A)/4', { when: 'A ≠ 90°' }),
      defineUnusualFormula('The diagonals of a rectangle are equal', 'p = q', { when: 'A = 90°' }),
      defineUnusualFormula(AREA_AND_COSINES, 'Area = ((P/2)² − q²) tan(A/2)/2'),
      defineUnusualFormula(AREA_AND_COSINES, 'P = 2√(q² + 2Area/tan(A/2))'),
      defineUnusualFormula(AREA_AND_COSINES, 'A = 2 arctan(2Area/((P/2)² − q²))'),
      defineUnusualFormula(QUADRATIC, 'b = (P ± √(P² − 16Area/sin(A)))/4', AREA_TOO_LARGE),
      defineUnusualFormula(HEIGHT_AND_DIAGONAL, 'a = √((b ± √(q² − h²))² + h²)'),
      defineUnusualFormula(HEIGHT_AND_DIAGONAL, 'b = ((P/2)² − q²)/(P ± 2√(q² − h²))'),
      defineUnusualFormula(AREA_AND_COSINES, 'b = √(a² + q² ± 2√(a²q² − Area²))', AREA_TOO_LARGE),
    ],
    [SWAP_DIAGONALS],
  ),
  defineUnusualFormula(PARALLELOGRAM_LAW, 'b = (P ± √(4p² + 4q² − P²))/4'),
  defineUnusualFormula(AREA_AND_COSINES, 'b = √(p² + q² ± 2√(p²q² − 4Area²))/2', AREA_TOO_LARGE),
  defineUnusualFormula(HEIGHT_AND_DIAGONAL, 'b = |√(p² − h²) ± √(q² − h²)|/2'),
];
