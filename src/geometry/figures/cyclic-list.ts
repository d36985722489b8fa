/** The item at `index`, which wraps around in both directions. `items` must not be empty. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[((index % items.length) + items.length) % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index}: items is empty.`);
  return item;
}
