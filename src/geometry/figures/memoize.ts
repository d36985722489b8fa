import { IdentityCache } from './identity-cache';

/** Caches `compute` by the identity of its argument, in an `IdentityCache`. */
export function memoizeByIdentity<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  return memoizeInCache(new IdentityCache<Key, Value>(), compute);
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

/** Caches `compute` for each text, without eviction. The texts must come from a fixed set. */
export function memoizeByText<Value>(compute: (text: string) => Value): (text: string) => Value {
  return memoizeInCache(new Map<string, Value>(), compute);
}

function memoizeInCache<Key, Value>(
  cache: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  compute: (key: Key) => Value,
): (key: Key) => Value {
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
