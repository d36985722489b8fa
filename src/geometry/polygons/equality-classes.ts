import type { Real } from '../exact/real';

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
