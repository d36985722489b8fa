/**
 * A `WeakMap` that stores each value on its key, in a hidden property. Hermes keeps the values of a
 * real one alive through young-generation collections, which would retain every frame of a drag.
 * A value lives as long as its key, so create a cache only at module level. Keys must not be frozen.
 */
export class IdentityCache<Key extends object, Value> {
  private readonly property = Symbol();

  get(key: Key): Value | undefined {
    return (key as Record<symbol, Value | undefined>)[this.property];
  }

  set(key: Key, value: Value): void {
    Object.defineProperty(key, this.property, { value, writable: true });
  }
}
