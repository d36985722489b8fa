import { useEffect, useState } from 'react';

import { attachBackgroundSave } from '../../store/library/autosave';
import { createLibrary, loadLibrary } from '../../store/library/library';
import { loadPreferencesStore } from '../../store/preferences/preferences-store';
import type { Services } from '../../store/services/services';
import type { AppResources } from './app-context';

/** Returns null while the resources load, and throws to the error boundary when loading fails. */
export function useAppResources(services: Services): AppResources | null {
  const [outcome, setOutcome] = useState<AppResources | Error | null>(null);
  useEffect(() => {
    const library = createLibrary(services);
    void loadLibrary(library);
    Promise.all([services.loadPainter(), loadPreferencesStore(services.storage)]).then(
      ([painter, preferencesStore]) => setOutcome({ painter, preferencesStore, library }),
      (cause: unknown) => setOutcome(new Error('Loading the scene painter failed.', { cause })),
    );
    return attachBackgroundSave(library, services.subscribeToAppState);
  }, [services]);
  if (outcome instanceof Error) throw outcome;
  return outcome;
}
