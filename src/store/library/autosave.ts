import type { StoreApi } from 'zustand/vanilla';

import type { Drawing } from '../../geometry/model/drawing';
import type { Services, Unsubscribe } from '../services/services';
import type { Library } from './library';
import { saveDrawings, stageDrawing } from './saving';

export const AUTOSAVE_DELAY_MS = 1000;

/** Changing these fields is saved, but does not count as editing the drawing. */
const VIEW_FIELDS: readonly (keyof Drawing)[] = ['view', 'baseScale'];

/**
 * Saves the editor's drawing after its last change, and when the returned function is called.
 * It maintains the saved `updatedAt`; the editor's own copy keeps the value that it opened with.
 */
export function attachAutosave(
  library: Library,
  editorStore: Pick<StoreApi<{ readonly drawing: Drawing }>, 'subscribe'>,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastEditTimestamp: string | undefined;
  const unsubscribe = editorStore.subscribe(({ drawing }, previousState) => {
    if (drawing === previousState.drawing) return;
    if (isEdited(drawing, previousState.drawing)) lastEditTimestamp = new Date().toISOString();
    stageDrawing(library, { ...drawing, updatedAt: lastEditTimestamp ?? drawing.updatedAt });
    clearTimeout(timer);
    timer = setTimeout(() => void saveDrawings(library), AUTOSAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
    void saveDrawings(library);
  };
}

function isEdited(drawing: Drawing, previousDrawing: Drawing): boolean {
  const fields = Object.keys(drawing) as (keyof Drawing)[];
  return fields.some(
    (field) => !VIEW_FIELDS.includes(field) && drawing[field] !== previousDrawing[field],
  );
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
