/** `maximum` takes precedence when it is below `minimum`. */
export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}
