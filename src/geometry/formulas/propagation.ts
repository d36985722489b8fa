import { Real } from '../exact/real';
import type { MathNode } from '../notation/math-node';
import type { CompiledFormula, CompiledSystem, Unknown } from './compile-system';
import { isConditionMet } from './condition';
import type { Expression } from './expression';
import { evaluateSource } from './variable';
import type { FormulaSource, Variable, Variables } from './variable';

/** Extra cost of a length that would lose its exact form by way of an angle such as 48.19°. */
const INEXACT_ROUTE_COST = 2;
/** Trigonometric values are exact at multiples of these angles. */
const SPECIAL_ANGLE_STEPS = [15, 18, 22.5];

/** A compiled system with the symbols that its steps print. */
export interface Problem {
  readonly system: CompiledSystem;
  readonly getSymbolNode: (symbol: string) => MathNode;
}

export interface Failure {
  /** Null when the formula or constraint has no specific reason. */
  readonly message: string | null;
  /** The unknowns that led to the failure. */
  readonly mask: number;
}

export interface Propagation {
  /** One per choice among the solutions of two-valued formulas, without the impossible ones. */
  readonly branches: readonly Variables[];
  /** Why the first impossible branch failed. */
  readonly failure: Failure | null;
}

interface Branch {
  readonly variables: Partial<Record<string, Variable>>;
  /** Symbol to the mask of that unknown and of all that it was derived from. */
  readonly ancestorMasks: Partial<Record<string, number>>;
  readonly stepCosts: Partial<Record<string, number>>;
  knownMask: number;
  givenMask: number;
  /** The known angles that have no exact trigonometric values. */
  inexactAngleMask: number;
  candidates: readonly CompiledFormula[];
}

interface Choice {
  readonly formula: CompiledFormula;
  readonly ancestorMask: number;
  readonly stepCost: number;
  readonly routeCost: number;
}

/** Applies formulas to `givens` until nothing new follows, each value by its cheapest route. */
export function propagateGivens(problem: Problem, givens: Variables): Propagation {
  const { system } = problem;
  const root = createRootBranch(system, givens);
  const branches: Variables[] = [];
  let failure = findViolation(system, root, root.knownMask);

  const pendingBranches = failure ? [] : [root];
  for (let branch = pendingBranches.pop(); branch; branch = pendingBranches.pop()) {
    const choice = chooseFormula(system, branch);
    if (!choice) {
      branches.push(branch.variables);
      continue;
    }
    const children: Branch[] = [];
    const variables = evaluateChoice(problem, branch, choice);
    for (const variable of variables) {
      const child = variables.length > 1 ? copyBranch(branch) : branch;
      const childFailure = addVariable(system, child, choice, variable);
      if (childFailure) failure ??= childFailure;
      else children.unshift(child);
    }
    pendingBranches.push(...children);
  }
  return { branches, failure };
}

function createRootBranch(system: CompiledSystem, givens: Variables): Branch {
  const branch: Branch = {
    variables: {},
    ancestorMasks: {},
    stepCosts: {},
    knownMask: 0,
    givenMask: 0,
    inexactAngleMask: 0,
    candidates: system.formulas,
  };
  for (const unknown of system.unknowns) {
    const variable = givens[unknown.symbol];
    if (variable) setVariable(branch, unknown, variable, 0);
  }
  branch.givenMask = branch.knownMask;
  return branch;
}

function copyBranch(branch: Branch): Branch {
  return {
    ...branch,
    variables: { ...branch.variables },
    ancestorMasks: { ...branch.ancestorMasks },
    stepCosts: { ...branch.stepCosts },
  };
}

function setVariable(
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

function isSpecialAngle(degrees: number): boolean {
  return SPECIAL_ANGLE_STEPS.some(
    (step) => Math.abs(degrees / step - Math.round(degrees / step)) < 1e-9,
  );
}

/** Returns the cheapest applicable formula. A two-valued formula applies only when no other does. */
function chooseFormula(system: CompiledSystem, branch: Branch): Choice | null {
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
  let ancestorMask = 0;
  for (const { symbol } of formula.required) ancestorMask |= branch.ancestorMasks[symbol] ?? 0;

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

/** Returns one variable for each distinct solution of the formula. */
function evaluateChoice(problem: Problem, branch: Branch, { formula }: Choice): Variable[] {
  const { symbol, dimension } = formula.target;
  const variables = formula.expressions.map((expression, index): Variable => {
    const source = createSource(formula, expression, index, branch.variables);
    const value = evaluateSource(source);
    const count = dimension === 'count' && value.isDefined() ? value.toInteger() : null;
    return {
      kind: 'variable',
      symbol: problem.getSymbolNode(symbol),
      dimension,
      value: count === null ? value : Real.fromInteger(count),
      source,
    };
  });
  const [first, second] = variables;
  return first && second?.value.equals(first.value) ? [first] : variables;
}

function createSource(
  { definition, condition }: CompiledFormula,
  expression: Expression,
  solutionIndex: number,
  variables: Variables,
): FormulaSource {
  const { title, secondTitle = title, premiseTitle, equation } = definition;
  return {
    kind: 'formula',
    title: solutionIndex === 0 ? title : secondTitle,
    expression,
    inputs: variables,
    isApproximation: equation.includes('≈'),
    prerequisites: condition?.symbols.flatMap((symbol) => variables[symbol] ?? []),
    premise:
      condition && premiseTitle
        ? { title: premiseTitle, left: condition.left, right: condition.right }
        : undefined,
  };
}

function addVariable(
  system: CompiledSystem,
  branch: Branch,
  { formula, ancestorMask, stepCost }: Choice,
  variable: Variable,
): Failure | null {
  const { target, definition } = formula;
  if (!variable.value.isDefined() || target.range?.contains(variable.value) === false) {
    return { message: definition.failureMessage ?? null, mask: ancestorMask };
  }
  setVariable(branch, target, variable, ancestorMask);
  branch.stepCosts[target.symbol] = stepCost;
  return findViolation(system, branch, target.bit);
}

/** Tests the constraints that the unknowns in `changedMask` have made decidable. */
function findViolation(
  system: CompiledSystem,
  branch: Branch,
  changedMask: number,
): Failure | null {
  for (const { condition, requiredMask, message } of system.constraints) {
    const isDue = (requiredMask & changedMask) !== 0 && (requiredMask & ~branch.knownMask) === 0;
    if (isDue && !isConditionMet(condition, branch.variables)) {
      const masks = condition.symbols.map((symbol) => branch.ancestorMasks[symbol] ?? 0);
      return { message, mask: masks.reduce((left, right) => left | right) };
    }
  }
  return null;
}
