import { getAncestorMask } from './branch';
import type { Branch, Choice } from './branch';
import type { CompiledFormula } from './compile-system';
import { isConditionMet } from './condition';

/** Extra cost of a length that would lose its exact form by way of an angle such as 48.19°. */
const INEXACT_ROUTE_COST = 2;

/** Returns the cheapest applicable formula. A two-valued formula applies only when no other does. */
export function chooseFormula(branch: Branch): Choice | null {
  updateChoices(branch);
  while (branch.choices.length > 0) {
    const best = branch.choices.reduce(getPreferredChoice);
    const { condition } = best.formula;
    if (!condition || isConditionMet(condition, branch.variables)) return best;
    branch.choices = branch.choices.filter(({ formula }) => formula.condition !== condition);
    branch.blockedFormulas = branch.blockedFormulas.filter(
      (formula) => formula.condition !== condition,
    );
  }
  return null;
}

/** Drops the formulas whose target is known, and computes the cost of those whose inputs have become known. */
function updateChoices(branch: Branch): void {
  const { knownMask } = branch;
  const choices = branch.choices.filter(({ formula }) => (formula.target.bit & knownMask) === 0);
  branch.blockedFormulas = branch.blockedFormulas.filter((formula) => {
    if (formula.target.bit & knownMask) return false;
    const isBlocked = (formula.requiredMask & ~knownMask) !== 0;
    if (!isBlocked) choices.push(createChoice(branch, formula));
    return isBlocked;
  });
  branch.choices = choices;
}

function getPreferredChoice(choice: Choice, other: Choice): Choice {
  const difference =
    choice.formula.expressions.length - other.formula.expressions.length ||
    choice.routeCost - other.routeCost ||
    choice.formula.index - other.formula.index;
  return difference < 0 ? choice : other;
}

function createChoice(branch: Branch, formula: CompiledFormula): Choice {
  const ancestorMask = getAncestorMask(branch, formula.required);

  const losesExactness =
    formula.target.dimension !== 'angle' &&
    (formula.angleMask & branch.inexactAngleMask) !== 0 &&
    (branch.givenMask & branch.inexactAngleMask) === 0;
  const stepCost = (formula.definition.cost ?? 1) + (losesExactness ? INEXACT_ROUTE_COST : 0);

  let routeCost = stepCost;
  for (const { bit, cost } of branch.steps) {
    if (bit & ancestorMask) routeCost += cost;
  }
  return { formula, ancestorMask, stepCost, routeCost };
}
