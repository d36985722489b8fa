import { Real } from '../exact/real';
import type { MathNode } from '../notation/math-node';
import { copyBranch, createRootBranch, findViolation, setVariable } from './branch';
import type { Branch, Choice, Failure } from './branch';
import type { CompiledFormula, CompiledSystem } from './compile-system';
import type { Expression } from './expression';
import { chooseFormula } from './route-choice';

import { evaluateSource } from './variable';
import type { FormulaSource, Variable, Variables } from './variable';

/** A compiled system with the symbols that its steps print. */
export interface Problem {
  readonly system: CompiledSystem;
  readonly getSymbolNode: (symbol: string) => MathNode;
}

export interface Propagation {
  /** One per choice among the solutions of two-valued formulas, without the impossible ones. */
  readonly branches: readonly Variables[];
  /** Why the first impossible branch failed. */
  readonly failure: Failure | null;
}

/**
 * Applies formulas to `givens` until nothing new follows, each value by its cheapest route. A branch
 * is dropped, without a failure, as soon as it fails `isViable`.
 */
export function propagateGivens(
  problem: Problem,
  givens: Variables,
  isViable?: (branch: Branch) => boolean,
): Propagation {
  const { system } = problem;
  const root = createRootBranch(system, givens);
  const branches: Variables[] = [];
  let failure = findViolation(system, root, root.knownMask);

  const pendingBranches = failure ? [] : [root];
  for (let branch = pendingBranches.pop(); branch; branch = pendingBranches.pop()) {
    if (isViable?.(branch) === false) continue;
    const choice = chooseFormula(branch);
    if (!choice) {
      if (branch.violation) failure ??= branch.violation;
      else branches.push(branch.variables);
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

/** Returns the failure when `variable` has no value within its range. */
function addVariable(
  system: CompiledSystem,
  branch: Branch,
  { formula, ancestorMask, stepCost }: Choice,
  variable: Variable,
): Failure | null {
  const { target, definition } = formula;
  if (!variable.value.isDefined() || target.range?.contains(variable.value) === false) {
    const { failureMessage = null, causeSymbol } = definition;
    const isCauseGiven = !causeSymbol || branch.variables[causeSymbol]?.source.kind === 'given';
    const failure = { message: isCauseGiven ? failureMessage : null, mask: ancestorMask };
    return failure.message === null ? (branch.violation ?? failure) : failure;
  }
  setVariable(branch, target, variable, ancestorMask);
  branch.steps.push({ bit: target.bit, cost: stepCost });
  branch.violation ??= findViolation(system, branch, target.bit);
  return null;
}
