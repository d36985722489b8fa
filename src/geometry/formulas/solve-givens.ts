import type { StoredValue } from '../model/shape';
import { findExample } from './assumptions';
import type { Example } from './assumptions';
import type { Failure } from './branch';
import { findFigures } from './find-figures';
import { findViolatedLimit, indexGivens } from './givens';
import type { Given } from './givens';
import type { Problem } from './propagation';
import { checkRedundancy } from './redundancy';
import type { Conflict } from './redundancy';
import type { ValueRange } from './shape-parameters';
import type { Variable, Variables } from './variable';

export type Resolution =
  | { readonly kind: 'solved'; readonly figures: readonly Variables[] }
  | {
      readonly kind: 'underdetermined';
      /** The values that hold in every figure with these givens. */
      readonly known: Variables;
      readonly missingCount: number;
      readonly example: Example;
    }
  | { readonly kind: 'outOfRange'; readonly given: Given; readonly limit: ValueRange }
  | { readonly kind: 'conflict'; readonly conflict: Conflict }
  | { readonly kind: 'impossible'; readonly failure: Failure | null }
  /** There are enough givens, but no formulas lead from them to the other quantities. */
  | { readonly kind: 'unsupported' }
  /** There are too few givens, and the search for a figure that has them found none. */
  | { readonly kind: 'noExample' };

/** `assumedValues` are tried first when the givens need an example figure. */
export function solveGivens(
  problem: Problem,
  givens: readonly Given[],
  assumedValues: Readonly<Record<string, StoredValue>>,
): Resolution {
  for (const given of givens) {
    const limit = findViolatedLimit(given);
    if (limit) return { kind: 'outOfRange', given, limit };
  }

  const { figures, partialBranches, failure } = findFigures(problem, indexGivens(givens));
  if (figures.length > 0 && partialBranches.length === 0) return { kind: 'solved', figures };

  const { independentGivens, conflict } = checkRedundancy(problem, givens);
  if (conflict) return { kind: 'conflict', conflict };
  if (partialBranches.length === 0) return { kind: 'impossible', failure };

  const missingCount = problem.system.definingQuantities.length - independentGivens.length;
  if (missingCount <= 0) return { kind: 'unsupported' };
  const example = findExample(problem, givens, missingCount, assumedValues);
  if (!example) return { kind: 'noExample' };
  const known = intersectBranches([...figures, ...partialBranches]);
  return { kind: 'underdetermined', known, missingCount, example };
}

/** Keeps the variables that were derived before the branches diverged. */
function intersectBranches(branches: readonly Variables[]): Variables {
  const known: Partial<Record<string, Variable>> = {};
  for (const [symbol, variable] of Object.entries(branches[0] ?? {})) {
    if (branches.every((branch) => branch[symbol] === variable)) known[symbol] = variable;
  }
  return known;
}
