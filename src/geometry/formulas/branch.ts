import type { CompiledFormula, CompiledSystem, Unknown } from './compile-system';
import { isConditionMet } from './condition';
import type { Variable, Variables } from './variable';

/** Trigonometric values are exact at multiples of these angles. */
const SPECIAL_ANGLE_STEPS = [15, 18, 22.5];

export interface Failure {
  /** Null when the formula or constraint has no specific reason. */
  readonly message: string | null;
  /** The unknowns that led to the failure. */
  readonly mask: number;
}

/** A formula whose inputs are known, with its cost. */
export interface Choice {
  readonly formula: CompiledFormula;
  readonly ancestorMask: number;
  readonly stepCost: number;
  readonly routeCost: number;
}

/** The mutable state of one line of derivation. */
export interface Branch {
  readonly variables: Partial<Record<string, Variable>>;
  /** Symbol to the mask of that unknown and of all that it was derived from. */
  readonly ancestorMasks: Partial<Record<string, number>>;
  /** The cost of each derived unknown's own step. */
  readonly steps: { readonly bit: number; readonly cost: number }[];
  knownMask: number;
  givenMask: number;
  /** The known angles that have no exact trigonometric values. */
  inexactAngleMask: number;
  /** The formulas that still lack an input. */
  blockedFormulas: readonly CompiledFormula[];
  choices: readonly Choice[];
  /**
   * A constraint that a derived value violates. Propagation continues, because a formula may fail with a
   * reason that is closer to what was given.
   */
  violation: Failure | null;
}

/** A quotient this close to an integer counts as one. It affects only the choice of a route. */
const MULTIPLE_TOLERANCE = 1e-9;

export function createRootBranch(system: CompiledSystem, givens: Variables): Branch {
  const branch: Branch = {
    variables: {},
    ancestorMasks: {},
    steps: [],
    knownMask: 0,
    givenMask: 0,
    inexactAngleMask: 0,
    blockedFormulas: system.formulas,
    choices: [],
    violation: null,
  };
  for (const unknown of system.unknowns) {
    const variable = givens[unknown.symbol];
    if (variable) setVariable(branch, unknown, variable, 0);
  }
  branch.givenMask = branch.knownMask;
  return branch;
}

export function copyBranch(branch: Branch): Branch {
  return {
    ...branch,
    variables: { ...branch.variables },
    ancestorMasks: { ...branch.ancestorMasks },
    steps: [...branch.steps],
  };
}

export function setVariable(
  branch: Branch,
  unknown: Unknown,
  variable: Variable,
  ancestorMask: number,
): void {
  branch.variables[unknown.symbol] = variable;
  branch.ancestorMasks[unknown.symbol] = ancestorMask | unknown.bit;
  branch.knownMask |= unknown.bit;
  if (unknown.dimension === 'angle' && !isSpecialAngle(variable.value.float)) {
    branch.inexactAngleMask |= unknown.bit;
  }
}

export function getAncestorMask(branch: Branch, unknowns: readonly Unknown[]): number {
  let mask = 0;
  for (const { symbol } of unknowns) mask |= branch.ancestorMasks[symbol] ?? 0;
  return mask;
}

function isSpecialAngle(degrees: number): boolean {
  return SPECIAL_ANGLE_STEPS.some(
    (step) => Math.abs(degrees / step - Math.round(degrees / step)) < MULTIPLE_TOLERANCE,
  );
}

/** Tests the constraints that the unknowns in `changedMask` have made decidable. */
export function findViolation(
  system: CompiledSystem,
  branch: Branch,
  changedMask: number,
): Failure | null {
  const { variables, knownMask } = branch;
  for (const { condition, when, required, requiredMask, message } of system.constraints) {
    if ((requiredMask & changedMask) === 0 || (requiredMask & ~knownMask) !== 0) continue;
    if ((!when || isConditionMet(when, variables)) && !isConditionMet(condition, variables)) {
      return { message, mask: getAncestorMask(branch, required) };
    }
  }
  return null;
}
