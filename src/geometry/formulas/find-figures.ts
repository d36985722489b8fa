import type { Real } from '../exact/real';
import { MAX_LENGTH } from '../model/limits';
import type { Failure } from './branch';
import type { CompiledSystem } from './compile-system';
import { propagateGivens } from './propagation';
import type { Problem, Propagation } from './propagation';
import type { GetValue } from './shape-parameters';
import type { Variable, Variables } from './variable';

/** Spurious roots differ by far more than this; rounding errors by far less. */
const RELATIVE_TOLERANCE = 1e-7;
/** Two sides within the limit of a typed length can span a third of up to twice that length. */
const MAX_DERIVED_LENGTH = 2 * MAX_LENGTH;

export interface FigureSearch {
  /** The complete, consistent and mutually non-congruent solutions, in the order of their rank. */
  readonly figures: readonly Variables[];
  /** `figures` with their congruent copies. */
  readonly consistentBranches: readonly Variables[];
  /** The branches in which some quantity remains unknown. */
  readonly partialBranches: readonly Variables[];
  readonly failure: Failure | null;
}

/** Ranks and congruence signatures that differ by less than this fraction are equal. */
const SIGNATURE_TOLERANCE = 1e-9;

/** Finds the figures that have all of `givens`. */
export function findFigures(problem: Problem, givens: Variables): FigureSearch {
  return selectFigures(problem, givens, propagateGivens(problem, givens));
}

/** Like `findFigures`, but abandons a branch as soon as it is invalid or too large. */
export function findDrawableFigures(
  problem: Problem,
  givens: Variables,
): Pick<FigureSearch, 'figures' | 'partialBranches'> {
  const propagation = propagateGivens(
    problem,
    givens,
    ({ violation, variables }) => !violation && isWithinLengthLimit(problem.system, variables),
  );
  return selectFigures(problem, givens, propagation);
}

function selectFigures(
  problem: Problem,
  givens: Variables,
  { branches, failure }: Propagation,
): FigureSearch {
  const { system } = problem;
  const completeBranches = branches.filter((branch) => isComplete(system, branch));
  const consistentBranches = completeBranches.filter((branch) =>
    isConsistent(problem, givens, branch),
  );
  const branchesWithinLimit = consistentBranches.filter((branch) =>
    isWithinLengthLimit(system, branch),
  );
  const sizeFailure: Failure | null =
    branchesWithinLimit.length < consistentBranches.length
      ? { message: 'These values give a length above the limit of 1,000,000', mask: ~0 }
      : null;
  return {
    figures: dropCongruentFigures(system, sortByRank(system, branchesWithinLimit)),
    consistentBranches,
    partialBranches: branches.filter((branch) => !completeBranches.includes(branch)),
    failure: sizeFailure ?? failure,
  };
}

export function getVariable(variables: Variables, symbol: string): Variable {
  const variable = variables[symbol];
  if (!variable) throw new Error(`The value of "${symbol}" is not known`);
  return variable;
}

export function createValueGetter(variables: Variables): GetValue {
  return (symbol) => getVariable(variables, symbol).value;
}

function isComplete({ parameters }: CompiledSystem, variables: Variables): boolean {
  return parameters.quantities.every(({ symbol }) => variables[symbol] !== undefined);
}

/**
 * Measures the figure that the defining quantities of `branch` describe, and compares the values.
 * This rejects spurious roots and givens that contradict each other.
 */
function isConsistent(problem: Problem, givens: Variables, branch: Variables): boolean {
  const { definingQuantities, parameters } = problem.system;
  const isOverdetermined = Object.keys(givens).length > definingQuantities.length;
  if (!isOverdetermined && definingQuantities.every(({ symbol }) => givens[symbol])) return true;

  const definingVariables: Record<string, Variable> = {};
  for (const { symbol } of definingQuantities)
    definingVariables[symbol] = getVariable(branch, symbol);
  const [measured] = propagateGivens(problem, definingVariables).branches;
  return parameters.quantities.every(({ symbol }) => {
    const expected = measured?.[symbol]?.value;
    const actual = getVariable(branch, symbol).value;
    if (!expected) return false;
    return isOverdetermined && givens[symbol] ? actual.equals(expected) : isClose(actual, expected);
  });
}

function isClose(actual: Real, expected: Real): boolean {
  const tolerance = RELATIVE_TOLERANCE * Math.abs(expected.float);
  return (
    Math.abs(actual.float - expected.float) <= tolerance ||
    Math.abs(actual.toNumber() - expected.toNumber()) <= tolerance ||
    actual.equals(expected)
  );
}

function isWithinLengthLimit(
  { definingQuantities }: CompiledSystem,
  variables: Variables,
): boolean {
  return definingQuantities.every(
    ({ symbol }) => (variables[symbol]?.value.float ?? 0) <= MAX_DERIVED_LENGTH,
  );
}

function sortByRank({ parameters }: CompiledSystem, figures: readonly Variables[]): Variables[] {
  const getRank = (figure: Variables): number =>
    parameters.getRank?.(createValueGetter(figure)) ?? 0;
  return [...figures].sort((first, second) =>
    areNumbersClose(getRank(first), getRank(second))
      ? figures.indexOf(first) - figures.indexOf(second)
      : getRank(first) - getRank(second),
  );
}

function dropCongruentFigures(system: CompiledSystem, figures: readonly Variables[]): Variables[] {
  const signatures = figures.map((figure) => getSignature(system, createValueGetter(figure)));
  const firstIndexes = signatures.map((signature) =>
    signatures.findIndex((other) =>
      other.every((length, index) => areNumbersClose(length, signature[index] ?? 0)),
    ),
  );
  return figures.filter((_, index) => firstIndexes[index] === index);
}

function getSignature(system: CompiledSystem, getValue: GetValue): readonly number[] {
  return (
    system.parameters.getCongruenceSignature?.(getValue) ??
    system.definingQuantities.map(({ symbol }) => getValue(symbol).float)
  );
}

function areNumbersClose(first: number, second: number): boolean {
  return Math.abs(first - second) <= SIGNATURE_TOLERANCE * Math.abs(first);
}
