import type { Real } from '../exact/real';
import type { LineEdge } from '../figures/figure';
import { getFloatDistance, getRealSquaredDistance } from '../figures/real-vector';

/** Far above the float error of a length between coordinates within the limits. */
const NEAR_EQUALITY_TOLERANCE = 1e-6;

/** True when the floats `a` and `b` prove that the exact lengths differ. */
export function areLengthsDistinct(a: number, b: number): boolean {
  return Math.abs(a - b) > NEAR_EQUALITY_TOLERANCE * (1 + a);
}

/** `getEqualityClasses` of the lengths. Where the floats all differ, no exact value is needed. */
export function getLengthClasses(segments: readonly Pick<LineEdge, 'start' | 'end'>[]): number[] {
  const lengths = segments
    .map(({ start, end }) => getFloatDistance(start, end))
    .sort((a, b) => a - b);
  const areDistinct = lengths.every(
    (length, index) => index === 0 || areLengthsDistinct(length, lengths[index - 1] ?? 0),
  );
  return areDistinct
    ? segments.map((_, index) => index)
    : getEqualityClasses(segments.map(({ start, end }) => getRealSquaredDistance(start, end)));
}

/** For each of `values`, a number that exactly the values equal to it share. */
export function getEqualityClasses(values: readonly Real[]): number[] {
  const sortedEntries = values
    .map((value, index) => ({ value, index }))
    .sort((a, b) => a.value.float - b.value.float);
  const classes = values.map(() => 0);
  let representative = sortedEntries[0];
  for (const entry of sortedEntries) {
    if (entry !== representative && !representative?.value.equals(entry.value)) {
      representative = entry;
    }
    classes[entry.index] = representative.index;
  }
  return classes;
}
