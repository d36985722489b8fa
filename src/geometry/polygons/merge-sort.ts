type Comparator<Item> = (a: Item, b: Item) => number;

/**
 * Sorts by merging the ascending and descending runs of `items`. The vertices of an outline form
 * few runs, of which the quicksort in Hermes takes no advantage.
 */
export function sortByMergingRuns<Item extends object>(
  items: readonly Item[],
  compare: Comparator<Item>,
): Item[] {
  let runs = splitIntoRuns(items, compare);
  while (runs.length > 1) {
    const mergedRuns: Item[][] = [];
    for (let index = 0; index < runs.length; index += 2) {
      mergedRuns.push(mergeRuns(runs[index] ?? [], runs[index + 1] ?? [], compare));
    }
    runs = mergedRuns;
  }
  return runs[0] ?? [];
}

function splitIntoRuns<Item extends object>(
  items: readonly Item[],
  compare: Comparator<Item>,
): Item[][] {
  const runs: Item[][] = [];
  const isDescendingAt = (index: number): boolean | null => {
    const item = items[index];
    const previous = items[index - 1];
    return item && previous ? compare(previous, item) > 0 : null;
  };
  for (let startIndex = 0; startIndex < items.length;) {
    const isDescending = isDescendingAt(startIndex + 1) ?? false;
    let endIndex = startIndex + 2;
    while (isDescendingAt(endIndex) === isDescending) endIndex++;
    const run = items.slice(startIndex, endIndex);
    runs.push(isDescending ? run.reverse() : run);
    startIndex = endIndex;
  }
  return runs;
}

function mergeRuns<Item extends object>(
  left: readonly Item[],
  right: readonly Item[],
  compare: Comparator<Item>,
): Item[] {
  const merged: Item[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  let leftItem = left[0];
  let rightItem = right[0];
  while (leftItem && rightItem) {
    if (compare(leftItem, rightItem) <= 0) {
      merged.push(leftItem);
      leftItem = left[++leftIndex];
    } else {
      merged.push(rightItem);
      rightItem = right[++rightIndex];
    }
  }
  return merged.concat(leftItem ? left.slice(leftIndex) : right.slice(rightIndex));
}
