/** The item at `index`, which wraps around in both directions. `items` must not be empty. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const count = items.length;
  const item = items[index >= 0 && index < count ? index : ((index % count) + count) % count];
  if (item === undefined) throw new RangeError(`No item at index ${index}: items is empty.`);
  return item;
}
