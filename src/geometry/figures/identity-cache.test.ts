import { IdentityCache } from './identity-cache';

function createCacheWithKey(): { cache: IdentityCache<object, string>; key: object } {
  const cache = new IdentityCache<object, string>();
  const key = { x: 1 };
  cache.set(key, 'first');
  return { cache, key };
}

test('a later value replaces the earlier one', () => {
  const { cache, key } = createCacheWithKey();
  cache.set(key, 'second');
  expect(cache.get(key)).toBe('second');
});

test('a copy of a key has no value', () => {
  const { cache, key } = createCacheWithKey();
  expect(cache.get({ ...key })).toBeUndefined();
});

test('two caches do not share the values of a key', () => {
  const { key } = createCacheWithKey();
  expect(new IdentityCache().get(key)).toBeUndefined();
});

test('a key is serialized without its value', () => {
  expect(JSON.stringify(createCacheWithKey().key)).toBe('{"x":1}');
});
