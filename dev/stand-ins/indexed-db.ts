import type { KeyValueStorage, ThumbnailFiles } from '../../src/store/services/services';

const STORE_NAME = 'values';

type RunRequest = <Result>(
  mode: IDBTransactionMode,
  createRequest: (store: IDBObjectStore) => IDBRequest<Result> | undefined,
) => Promise<Result>;

/** Opens a database with one object store. IndexedDB has a far larger quota than localStorage. */
async function openDatabase(name: string): Promise<RunRequest> {
  const database = await new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error(`Opening ${name} failed.`, { cause: request.error }));
  });
  return (mode, createRequest) =>
    new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE_NAME, mode);
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request?.result as never);
      transaction.onabort = () =>
        reject(new Error(`A transaction on ${name} failed.`, { cause: transaction.error }));
      transaction.commit();
    });
}

export async function openThumbnailFiles(): Promise<ThumbnailFiles> {
  const runRequest = await openDatabase('apothem-thumbnails');
  const objectUrls = new Map<string, string>();
  function revokeUrl(fileName: string): void {
    URL.revokeObjectURL(objectUrls.get(fileName) ?? '');
    objectUrls.delete(fileName);
  }
  return {
    async findUri(fileName) {
      const blob = await runRequest<unknown>('readonly', (store) => store.get(fileName));
      if (!(blob instanceof Blob)) return null;
      const url = objectUrls.get(fileName) ?? URL.createObjectURL(blob);
      objectUrls.set(fileName, url);
      return url;
    },
    async write(fileName, bytes) {
      const blob = new Blob([bytes.slice()], { type: 'image/png' });
      await runRequest('readwrite', (store) => store.put(blob, fileName));
    },
    async remove(fileName) {
      revokeUrl(fileName);
      await runRequest('readwrite', (store) => store.delete(fileName));
    },
    async removeAll() {
      [...objectUrls.keys()].forEach(revokeUrl);
      await runRequest('readwrite', (store) => store.clear());
    },
  };
}

export async function openKeyValueStorage(): Promise<KeyValueStorage> {
  const runRequest = await openDatabase('apothem-storage');
  return {
    async getItem(key) {
      const value = await runRequest<unknown>('readonly', (store) => store.get(key));
      return typeof value === 'string' ? value : null;
    },
    async setItem(key, value) {
      await runRequest('readwrite', (store) => store.put(value, key));
    },
    async multiRemove(keys) {
      await runRequest('readwrite', (store) => {
        for (const key of keys) store.delete(key);
        return undefined;
      });
    },
    async getAllKeys() {
      const keys = await runRequest('readonly', (store) => store.getAllKeys());
      return keys.filter((key) => typeof key === 'string');
    },
  };
}
