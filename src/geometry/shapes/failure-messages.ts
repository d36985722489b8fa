import type { Constraint } from '../formulas/shape-parameters';

/** Reasons, shared by several shape types, that no figure has the givens. */
export const AREA_TOO_LARGE = {
  failureMessage: 'The area is too large for the other values',
  causeSymbol: 'Area',
};
export const SHORT_PERIMETER = {
  failureMessage: 'The perimeter is too short for the other values',
  causeSymbol: 'P',
};

/** Of all quadrilaterals with one perimeter, the square has the greatest area. */
export const QUADRILATERAL_AREA_CONSTRAINT: Constraint = {
  condition: '16Area ≤ P²',
  message: 'The area is too large for this perimeter',
};
