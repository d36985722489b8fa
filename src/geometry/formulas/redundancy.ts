import type { Real } from '../exact/real';
import { findFigures } from './find-figures';
import { indexGivens } from './givens';
import type { Given } from './givens';
import type { Problem } from './propagation';

/** A given that differs from every value that the other givens allow for it. */
export interface Conflict {
  readonly given: Given;
  readonly impliedValues: readonly Real[];
}

export interface RedundancyReport {
  /** The givens without those that the others imply. */
  readonly independentGivens: readonly Given[];
  readonly conflict: Conflict | null;
}

/** Compares each given, last first, with the value that the remaining ones imply. */
export function checkRedundancy(problem: Problem, givens: readonly Given[]): RedundancyReport {
  let independentGivens = givens;
  for (const given of [...givens].reverse()) {
    const otherGivens = independentGivens.filter((other) => other !== given);
    const impliedValues = findImpliedValues(problem, otherGivens, given);
    if (impliedValues.length === 0) continue;
    if (!impliedValues.some((value) => value.equals(given.variable.value))) {
      return { independentGivens, conflict: { given, impliedValues } };
    }
    independentGivens = otherGivens;
  }
  return { independentGivens, conflict: null };
}

/** Returns no values when `givens` leave the quantity open, or have no solution themselves. */
function findImpliedValues(
  problem: Problem,
  givens: readonly Given[],
  { quantity }: Given,
): Real[] {
  const { consistentBranches, partialBranches } = findFigures(problem, indexGivens(givens));
  const impliedValues: Real[] = [];
  for (const branch of [...consistentBranches, ...partialBranches]) {
    const value = branch[quantity.symbol]?.value;
    if (!value) return [];
    if (!impliedValues.some((other) => other.equals(value))) impliedValues.push(value);
  }
  return impliedValues;
}
