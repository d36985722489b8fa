/** Caches `compute` by the identity of its argument, for as long as the argument is reachable. */
export function memoizeByIdentity<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) {
      value = compute(key);
      values.set(key, value);
    }
    return value;
  };
}

/** Defers `compute` to the first call and caches its value. */
export function createLazy<Value>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => {
    if (value === undefined) value = compute();
    return value;
  };
}

/** Caches `compute` for each array index. */
export function memoizeByIndex<Value>(compute: (index: number) => Value): (index: number) => Value {
  const values: Value[] = [];
  return (index) => (values[index] ??= compute(index));
}
