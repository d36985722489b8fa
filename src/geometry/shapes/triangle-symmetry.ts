import { addRenamedCopies, renameLetters } from '../formulas/formula';
import type { Formula } from '../formulas/formula';
import type { Constraint } from '../formulas/shape-parameters';

export const SWAP_A_B = renameVertices('bac');
const SWAP_A_C = renameVertices('cba');
const SWAP_B_C = renameVertices('acb');
const ROTATE_FORWARD = renameVertices('bca');
const ROTATE_BACKWARD = renameVertices('cab');

/** Maps the vertices A, B, C and their opposite sides to the letters of `order`. */
function renameVertices(order: string): Record<string, string> {
  const [a = 'a', b = 'b', c = 'c'] = order.split('');
  return { a, b, c, A: a.toUpperCase(), B: b.toUpperCase(), C: c.toUpperCase() };
}

/** Repeats formulas that single out vertex A for B and C. */
export function repeatFromA(...formulas: readonly Formula[]): Formula[] {
  return addRenamedCopies(formulas, [SWAP_A_B, ROTATE_BACKWARD]);
}

/** Repeats formulas that single out vertex C for A and B. */
export function repeatFromC(...formulas: readonly Formula[]): Formula[] {
  return addRenamedCopies(formulas, [SWAP_B_C, ROTATE_FORWARD]);
}

/** Repeats formulas for all six orders of the vertices. */
export function repeatForAllOrders(...formulas: readonly Formula[]): Formula[] {
  return addRenamedCopies(formulas, [
    SWAP_A_B,
    SWAP_B_C,
    SWAP_A_C,
    ROTATE_FORWARD,
    ROTATE_BACKWARD,
  ]);
}

/** Repeats a constraint for the three rotations of the vertices. */
export function repeatConstraint(condition: string, message: string, when?: string): Constraint[] {
  return [{}, ROTATE_FORWARD, ROTATE_BACKWARD].map((letters) => ({
    condition: renameLetters(condition, letters),
    when: when && renameLetters(when, letters),
    message,
  }));
}
