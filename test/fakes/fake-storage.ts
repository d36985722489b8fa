import type { KeyValueStorage } from '../../src/store/services/services';

export type StorageMethod = keyof KeyValueStorage;

export interface StorageCall {
  readonly method: StorageMethod;
  readonly key?: string;
}

/** An in-memory AsyncStorage that records its calls and can be told to fail or delay them. */
export class FakeStorage implements KeyValueStorage {
  readonly items: Map<string, string>;
  readonly calls: StorageCall[] = [];
  /** A call for which this returns true rejects and has no effect. */
  shouldFail: (method: StorageMethod, key?: string) => boolean = () => false;
  /** Each call waits for this before it takes effect. */
  beforeCall: (call: StorageCall) => Promise<void> | undefined = () => undefined;

  constructor(items: Iterable<readonly [string, string]> = []) {
    this.items = new Map(items);
  }

  async getItem(key: string): Promise<string | null> {
    await this.startCall({ method: 'getItem', key });
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.startCall({ method: 'setItem', key });
    this.items.set(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    await this.startCall({ method: 'multiRemove' });
    for (const key of keys) this.items.delete(key);
  }

  async getAllKeys(): Promise<readonly string[]> {
    await this.startCall({ method: 'getAllKeys' });
    return [...this.items.keys()];
  }

  private async startCall(call: StorageCall): Promise<void> {
    this.calls.push(call);
    await this.beforeCall(call);
    if (this.shouldFail(call.method, call.key)) throw new Error(`${call.method} failed.`);
  }
}
