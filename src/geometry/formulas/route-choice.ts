import { getAncestorMask } from './branch';
import type { Branch } from './branch';
import type { CompiledFormula, CompiledSystem } from './compile-system';
import { isConditionMet } from './condition';

/** Extra cost of a length that would lose its exact form by way of an angle such as 48.19°. */
const INEXACT_ROUTE_COST = 2;

export interface Choice {
  readonly formula: CompiledFormula;
  readonly ancestorMask: number;
  readonly stepCost: number;
  readonly routeCost: number;
}

/** Returns the cheapest applicable formula. A two-valued formula applies only when no other does. */
export function chooseFormula(system: CompiledSystem, branch: Branch): Choice | null {
  const candidates: CompiledFormula[] = [];
  let best: Choice | null = null;
  for (const formula of branch.candidates) {
    if (formula.target.bit & branch.knownMask) continue;
    if ((formula.requiredMask & ~branch.knownMask) === 0) {
      const choice = createChoice(system, branch, formula);
      if (!best || isPreferred(choice, best)) {
        if (formula.condition && !isConditionMet(formula.condition, branch.variables)) continue;
        best = choice;
      }
    }
    candidates.push(formula);
  }
  branch.candidates = candidates;
  return best;
}

function isPreferred(choice: Choice, other: Choice): boolean {
  const countDifference = choice.formula.expressions.length - other.formula.expressions.length;
  return countDifference === 0 ? choice.routeCost < other.routeCost : countDifference < 0;
}

function createChoice(system: CompiledSystem, branch: Branch, formula: CompiledFormula): Choice {
  const ancestorMask = getAncestorMask(branch, formula.required);

  const losesExactness =
    formula.target.dimension !== 'angle' &&
    (formula.angleMask & branch.inexactAngleMask) !== 0 &&
    (branch.givenMask & branch.inexactAngleMask) === 0;
  const stepCost = (formula.definition.cost ?? 1) + (losesExactness ? INEXACT_ROUTE_COST : 0);

  let routeCost = stepCost;
  if (ancestorMask & ~branch.givenMask) {
    for (const { bit, symbol } of system.unknowns) {
      if (bit & ancestorMask) routeCost += branch.stepCosts[symbol] ?? 0;
    }
  }
  return { formula, ancestorMask, stepCost, routeCost };
}
