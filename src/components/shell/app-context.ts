import { createContext, use, type Context } from 'react';
import { useStore } from 'zustand';

import type { Library, LibraryState } from '../../store/library/library';
import type { Preferences } from '../../store/preferences/preferences';
import type { PreferencesStore } from '../../store/preferences/preferences-store';
import type { Services } from '../../store/services/services';
import type { ScenePainter } from '../../store/services/skia/scene-painter';

/** What is created from the services at launch, before any screen renders. */
export interface AppResources {
  readonly painter: ScenePainter;
  readonly preferencesStore: PreferencesStore;
  readonly library: Library;
}

export const ServicesContext = createContext<Services | null>(null);
ServicesContext.displayName = 'ServicesContext';

export const ResourcesContext = createContext<AppResources | null>(null);
ResourcesContext.displayName = 'ResourcesContext';

function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error(`${String(context.displayName)} has no provider.`);
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}

export function usePainter(): ScenePainter {
  return useRequiredContext(ResourcesContext).painter;
}

export function usePreferencesStore(): PreferencesStore {
  return useRequiredContext(ResourcesContext).preferencesStore;
}

export function usePreferences<Value>(selector: (preferences: Preferences) => Value): Value {
  return useStore(usePreferencesStore(), selector);
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  return usePreferencesStore().setState;
}

export function useLibrary(): Library {
  return useRequiredContext(ResourcesContext).library;
}

export function useLibraryState<Value>(selector: (state: LibraryState) => Value): Value {
  return useStore(useLibrary().store, selector);
}
