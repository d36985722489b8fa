// A value that is known to have at most d decimal places is an integer times 10⁻ᵈ. Where its error
// bound leaves room for only one such integer, the float determines the exact value.

/** The `decimalCount` of a value that is not known to be a terminating decimal. */
export const UNKNOWN_DECIMAL_COUNT = Infinity;

const POWERS_OF_TEN = Array.from({ length: 16 }, (_, exponent) => Number(`1e${exponent}`));
/** Half of the distance up to which rounding is right. The rest covers the product's own error. */
const MAX_SCALED_ERROR = 0.25;
const MAX_SCALED_MAGNITUDE = 1e15;

/** 10^decimalCount, or NaN when that is not a safe integer. */
export function getDecimalScale(decimalCount: number): number {
  return decimalCount < POWERS_OF_TEN.length ? (POWERS_OF_TEN[decimalCount] ?? NaN) : NaN;
}

/** True when `Math.round(float · scale)` is exact for a multiple of 1/scale with this `error`. */
export function isScalingExact(magnitude: number, error: number, scale: number): boolean {
  return error * scale < MAX_SCALED_ERROR && magnitude * scale < MAX_SCALED_MAGNITUDE;
}
