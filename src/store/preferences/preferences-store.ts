import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseJson } from '../persistence/json';
import { createTaskQueue } from '../persistence/task-queue';
import type { KeyValueStorage } from '../services/services';
import { DEFAULT_PREFERENCES, parsePreferences, type Preferences } from './preferences';

export const PREFERENCES_KEY = 'preferences';

export type PreferencesStore = StoreApi<Preferences>;

/**
 * Returns a store that writes every change back to `storage`. Preferences never block the app: a
 * failed read gives the defaults, and a failed write is repeated with the next change.
 */
export async function loadPreferencesStore(storage: KeyValueStorage): Promise<PreferencesStore> {
  const initialPreferences = await readPreferences(storage).catch(() => DEFAULT_PREFERENCES);
  const store = createStore(() => initialPreferences);
  const enqueue = createTaskQueue();
  const changes: Record<string, unknown> = {};

  // Writing only the changed fields keeps the stored ones when the read at launch has failed.
  async function writeChanges(): Promise<void> {
    const preferences = { ...(await readPreferences(storage)), ...changes };
    await storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
  }

  store.subscribe((preferences, previous: Readonly<Record<string, unknown>>) => {
    for (const [key, value] of Object.entries(preferences)) {
      if (value !== previous[key]) changes[key] = value;
    }
    enqueue(writeChanges).catch(() => undefined);
  });
  return store;
}

async function readPreferences(storage: KeyValueStorage): Promise<Preferences> {
  return parsePreferences(parseJson((await storage.getItem(PREFERENCES_KEY)) ?? '{}'));
}
