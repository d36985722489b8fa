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
