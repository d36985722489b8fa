/** True when the lists have the same length and equal items in the same order. */
export function areListsEqual<Item extends object>(
  first: readonly Item[],
  second: readonly Item[],
  isEqual: (first: Item, second: Item) => boolean = Object.is,
): boolean {
  if (first === second) return true;
  return (
    first.length === second.length &&
    first.every((item, index) => {
      const other = second[index];
      return other !== undefined && isEqual(item, other);
    })
  );
}

/** True when `second` has every field of `first` but `ignoredKey`, with the same value. */
export function haveSameFields<Value extends object>(
  first: Value,
  second: Value,
  ignoredKey: keyof Value,
): boolean {
  const keys = Object.keys(first) as (keyof Value)[];
  return keys.every((key) => key === ignoredKey || first[key] === second[key]);
}
