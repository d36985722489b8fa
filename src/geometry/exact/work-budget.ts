/** Thrown when a result has no exact form, or when finding it would exceed a limit below. */
export class NoExactFormError extends Error {}

/** Upper bound of a numerator or denominator; it keeps both convertible to a finite float. */
export const MAX_INTEGER = 1n << 900n;
export const MAX_TERM_COUNT = 24;
/** The most term products in a product of two sums with a coefficient above 2⁵³. */
export const MAX_LARGE_PRODUCT_COUNT = 4;
export const MAX_NESTED_ROOT_COUNT = 4;
/** Rationalizing and denesting take time exponential in the number of independent roots. */
export const MAX_INDEPENDENT_ROOT_COUNT = 4;
/** A product of three independent roots has this many terms. Longer ones take milliseconds to denest. */
export const MAX_DENESTED_TERM_COUNT = 8;
export const MAX_TRIAL_DIVISOR = 50_000;
/** The limit for an integer above 2⁵³, where each trial division is a BigInt operation. */
export const MAX_BIGINT_TRIAL_DIVISOR = 1000;

/** Returns the result of `compute`, or null when it throws NoExactFormError. */
export function attemptExactForm<Result>(compute: () => Result): Result | null {
  try {
    return compute();
  } catch (error) {
    if (error instanceof NoExactFormError) return null;
    throw error;
  }
}
