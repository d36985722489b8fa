import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseJson } from '../persistence/json';
import { createTaskQueue } from '../persistence/task-queue';
import type { KeyValueStorage } from '../services/services';
import { parsePreferences, type Preferences } from './preferences';

export const PREFERENCES_KEY = 'preferences';

export type PreferencesStore = StoreApi<Preferences>;

/**
 * Returns a store that writes every change back to `storage`. Preferences never block the app: a
 * failed read gives the defaults, and a failed write is superseded by the next change.
 */
export async function loadPreferencesStore(storage: KeyValueStorage): Promise<PreferencesStore> {
  const text = await storage.getItem(PREFERENCES_KEY).catch(() => null);
  const store = createStore(() => parsePreferences(parseJson(text ?? '{}')));
  const enqueue = createTaskQueue();
  store.subscribe((preferences) => {
    enqueue(() => storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences))).catch(
      (error: unknown) => console.warn('Writing the preferences failed.', error),
    );
  });
  return store;
}
