import type { ShapeStyle } from '../../geometry/model/shape';
import type { EditorStore } from './editor-store';
import { APPLIED, commitShapes, type EditOutcome } from './history';
import { getActiveStyle, getSelectedShape } from './selectors';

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
