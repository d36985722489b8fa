import type { StoreApi } from 'zustand/vanilla';

import type { Drawing } from '../../geometry/model/drawing';
import type { Services, Unsubscribe } from '../services/services';
import type { Library } from './library';
import { saveDrawings, stageDrawing } from './saving';

export const AUTOSAVE_DELAY_MS = 1000;

/** Saves the editor's drawing after its last change, and when the returned function is called. */
export function attachAutosave(
  library: Library,
  editorStore: Pick<StoreApi<{ readonly drawing: Drawing }>, 'subscribe'>,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = editorStore.subscribe(({ drawing }, previousState) => {
    if (drawing === previousState.drawing) return;
    stageDrawing(library, drawing);
    clearTimeout(timer);
    timer = setTimeout(() => void saveDrawings(library), AUTOSAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
    void saveDrawings(library);
  };
}

/** Saves as soon as the app is not active, because Android pauses timers in the background. */
export function attachBackgroundSave(
  library: Library,
  subscribeToAppState: Services['subscribeToAppState'],
): Unsubscribe {
  return subscribeToAppState((isActive) => {
    if (!isActive) void saveDrawings(library);
  });
}
