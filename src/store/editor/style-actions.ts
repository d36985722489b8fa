import type { Shape, ShapeStyle } from '../../geometry/model/shape';
import type { EditorState } from './editor-state';
import type { EditorStore } from './editor-store';
import { APPLIED, commitShapes, type EditOutcome } from './history';
import { getActiveStyle, getMovableFigures, getSelectedFigure } from './selectors';

/** Shows a slider's current value without an undo step. `setStyle` commits it. */
export function previewStyle(store: EditorStore, changes: Partial<ShapeStyle>): void {
  const state = store.getState();
  const draftShapes = restyleSelection(state, changes);
  const nextStyle = { ...getActiveStyle(state), ...changes };
  store.setState(draftShapes.length > 0 ? { draftShapes } : { nextStyle });
}

/** Restyles the selection, if any. The next shape takes the same style. */
export function setStyle(store: EditorStore, changes: Partial<ShapeStyle>): EditOutcome {
  const state = store.getState();
  const shapes = restyleSelection(state, changes);
  const nextStyle = { ...getActiveStyle(state), ...changes };
  if (shapes.length > 0) return commitShapes(store, 'Change style', shapes, { nextStyle });
  store.setState({ nextStyle });
  return APPLIED;
}

/** A region's parts draw its lines and labels, so `changes` apply to them as well. */
function restyleSelection(state: EditorState, changes: Partial<ShapeStyle>): Shape[] {
  const figure = getSelectedFigure(state);
  if (figure === null) return [];
  const figures = new Set([figure, ...getMovableFigures(state, figure)]);
  return Array.from(figures, ({ shape }) => ({ ...shape, style: { ...shape.style, ...changes } }));
}
