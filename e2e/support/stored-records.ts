import type { Page } from '@playwright/test';
import type { Drawing } from '../../src/geometry/model/drawing';
import { getRecordKey } from '../../src/store/persistence/drawing-repository';

/** The preview's stand-in for AsyncStorage. It exists once the app has launched. */
const DATABASE = { databaseName: 'apothem-storage', storeName: 'values' };

export async function readRecord(page: Page, id: string): Promise<Drawing> {
  const json = await page.evaluate(
    ({ databaseName, storeName, key }) =>
      new Promise<string>((resolve) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onsuccess = () => {
          const request = openRequest.result.transaction(storeName).objectStore(storeName).get(key);
          request.onsuccess = () => resolve(request.result as string);
        };
      }),
    { ...DATABASE, key: getRecordKey(id) },
  );
  return JSON.parse(json) as Drawing;
}

export async function writeRecord(page: Page, drawing: Drawing): Promise<void> {
  await page.evaluate(
    ({ databaseName, storeName, key, json }) =>
      new Promise((resolve) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onsuccess = () => {
          const transaction = openRequest.result.transaction(storeName, 'readwrite');
          transaction.objectStore(storeName).put(json, key);
          transaction.oncomplete = () => resolve(null);
        };
      }),
    { ...DATABASE, key: getRecordKey(drawing.id), json: JSON.stringify(drawing) },
  );
}
