import { createKnownResult } from '../formulas/known-result';
import type { Variable } from '../formulas/variable';
import type { Dimension, KnownResult, Measurement, UnavailableResult } from './measurement';

type Result = KnownResult | UnavailableResult;

/** A measurement that is computed when its `result` is first read. */
export class LazyMeasurement implements Measurement {
  readonly isGiven = false;
  private cachedResult?: Result;

  constructor(
    readonly key: string,
    readonly label: string,
    readonly dimension: Dimension,
    private readonly measure: () => Variable | Result,
  ) {}

  get result(): Result {
    if (this.cachedResult === undefined) {
      const outcome = this.measure();
      this.cachedResult = 'status' in outcome ? outcome : createKnownResult(outcome);
    }
    return this.cachedResult;
  }
}
