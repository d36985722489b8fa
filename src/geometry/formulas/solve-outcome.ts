import type { StoredValue } from '../model/shape';
import type { Measurement } from '../results/measurement';

export interface Solution {
  /** Tells this solution from the others, such as "c ≈ 9.928". Empty when it is the only one. */
  readonly caption: string;
  /** One per quantity, most important first. */
  readonly measurements: readonly Measurement[];
}

interface EmptyOutcome {
  readonly status: 'empty';
  readonly statusText: string;
}

interface SolvedOutcome {
  readonly status: 'solved';
  readonly statusText: string;
  /** Non-congruent figures, indexed by `Shape.solutionIndex`. */
  readonly solutions: readonly Solution[];
}

interface UnderdeterminedOutcome {
  readonly status: 'underdetermined';
  readonly statusText: string;
  /** One solution, with only the values that the givens determine. */
  readonly solutions: readonly Solution[];
  /** Further givens that complete an example figure. */
  readonly assumedValues: Readonly<Record<string, StoredValue>>;
}

export interface InvalidOutcome {
  readonly status: 'invalid';
  readonly message: string;
  /** The keys of the givens at fault. */
  readonly keys: readonly string[];
}

export type SolveOutcome = EmptyOutcome | SolvedOutcome | UnderdeterminedOutcome | InvalidOutcome;
