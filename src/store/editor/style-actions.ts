import type { LabelOverride, OverlayKey, ShapeStyle } from '../../geometry/model/shape';
import { getTitleError, normalizeTitle } from '../persistence/title';
import type { EditorStore } from './editor-store';
import { APPLIED, commitSelectedShape, commitShapes, refuseEdit } from './history';
import type { EditOutcome } from './history';
import { getActiveStyle, getSelectedShape } from './selectors';
import { updateViewShift } from './view-actions';

/** Shows a slider's current value without an undo step. `setStyle` commits it. */
export function previewStyle(store: EditorStore, changes: Partial<ShapeStyle>): void {
  const state = store.getState();
  const shape = getSelectedShape(state);
  const style = { ...getActiveStyle(state), ...changes };
  store.setState(shape ? { draftShapes: [{ ...shape, style }] } : { nextStyle: style });
}

/** Restyles the selection, if any. The next shape takes the same style. */
export function setStyle(store: EditorStore, changes: Partial<ShapeStyle>): EditOutcome {
  const state = store.getState();
  const shape = getSelectedShape(state);
  const style = { ...getActiveStyle(state), ...changes };
  if (shape)
    return commitShapes(store, 'Change style', [{ ...shape, style }], { nextStyle: style });
  store.setState({ nextStyle: style });
  return APPLIED;
}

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

/** Merges `changes` into the label's override. An undefined field or blank text resets that field. */
export function setLabelOverride(
  store: EditorStore,
  key: string,
  changes: LabelOverride,
): EditOutcome {
  const message = changes.text?.trim() ? getTitleError(changes.text) : null;
  if (message !== null) return refuseEdit(store, message);
  return commitSelectedShape(store, 'Edit label', (shape) => {
    const { offset, isHidden, text = '' } = { ...shape.labelOverrides[key], ...changes };
    const override: LabelOverride = {
      ...(offset && { offset }),
      ...(isHidden && { isHidden }),
      ...(text.trim() !== '' && { text: normalizeTitle(text) }),
    };
    const isEmpty = Object.keys(override).length === 0;
    const overrides = { ...shape.labelOverrides, [key]: isEmpty ? undefined : override };
    return { ...shape, labelOverrides: omitUndefined(overrides) };
  });
}

export function resetLabels(store: EditorStore): EditOutcome {
  return commitSelectedShape(store, 'Reset labels', (shape) => ({ ...shape, labelOverrides: {} }));
}

function omitUndefined<Value>(record: Record<string, Value | undefined>): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(record).filter((entry): entry is [string, Value] => entry[1] !== undefined),
  );
}
