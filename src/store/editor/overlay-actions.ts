import type { OverlayKey } from '../../geometry/model/shape';
import type { EditorStore } from './editor-store';
import { commitSelectedShape, type EditOutcome } from './history';
import { omitUndefined } from './omit-undefined';
import { updateViewShift } from './view-actions';

export function toggleOverlay(store: EditorStore, key: OverlayKey): EditOutcome {
  const outcome = commitSelectedShape(store, 'Change overlays', (shape) => ({
    ...shape,
    overlays: shape.overlays.includes(key)
      ? shape.overlays.filter((overlay) => overlay !== key)
      : [...shape.overlays, key],
  }));
  updateViewShift(store);
  return outcome;
}

/** Limits an overlay to one vertex or side. A null `vertexIndex` shows all of them. */
export function setOverlayVertex(
  store: EditorStore,
  key: OverlayKey,
  vertexIndex: number | null,
): EditOutcome {
  return commitSelectedShape(store, 'Change overlays', (shape) => ({
    ...shape,
    overlayVertexIndexes: omitUndefined({
      ...shape.overlayVertexIndexes,
      [key]: vertexIndex ?? undefined,
    }),
  }));
}
