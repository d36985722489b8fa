import type { DrawingContent } from '../../geometry/model/drawing';
import type { Shape } from '../../geometry/model/shape';
import { findExceededLimit } from './drawing-limits';
import { NO_DRAFT, createSelection, type EditorState, type HistoryEntry } from './editor-state';
import type { EditorStore } from './editor-store';
import { getSelectedShape } from './selectors';
import { revealAllShapes } from './view-actions';

const MAX_HISTORY_LENGTH = 100;

export type EditOutcome =
  { readonly status: 'applied' } | { readonly status: 'refused'; readonly message: string };

export const APPLIED: EditOutcome = { status: 'applied' };

/**
 * The only way to change a drawing's content. It enforces the limits, ends any draft and pushes one
 * history entry. `stateChanges` applies in the same update, unless the edit is refused.
 */
export function commitEdit(
  store: EditorStore,
  label: string,
  changes: Partial<DrawingContent>,
  stateChanges: Partial<EditorState> = {},
): EditOutcome {
  const state = store.getState();
  const previousContent = getContent(state.drawing);
  const drawing = { ...state.drawing, ...changes };
  if (isSameContent(previousContent, drawing)) {
    store.setState({ ...NO_DRAFT, ...stateChanges });
    return APPLIED;
  }
  const message = findExceededLimit(drawing, state.drawing);
  if (message !== null) return refuseEdit(store, message);
  store.setState({
    ...getFallbackSelection(state, drawing),
    ...NO_DRAFT,
    drawing,
    undoStack: [...state.undoStack, { label, content: previousContent }].slice(-MAX_HISTORY_LENGTH),
    redoStack: [],
    ...stateChanges,
  });
  return APPLIED;
}

/** Replaces the shapes that have the ids of `editedShapes`. */
export function commitShapes(
  store: EditorStore,
  label: string,
  editedShapes: readonly Shape[],
  stateChanges?: Partial<EditorState>,
): EditOutcome {
  const shapes = store
    .getState()
    .drawing.shapes.map((shape) => editedShapes.find(({ id }) => id === shape.id) ?? shape);
  return commitEdit(store, label, { shapes }, stateChanges);
}

/** Commits the result of `edit` for the selected shape. Refused when nothing is selected. */
export function commitSelectedShape(
  store: EditorStore,
  label: string,
  edit: (shape: Shape) => Shape,
  stateChanges?: Partial<EditorState>,
): EditOutcome {
  const shape = getSelectedShape(store.getState());
  if (shape === null) return refuseMissingShape(store);
  return commitShapes(store, label, [edit(shape)], stateChanges);
}

export function refuseMissingShape(store: EditorStore): EditOutcome {
  return refuseEdit(store, 'Select a shape first');
}

/** Ends any draft and shows `message`. The drawing stays as it is. */
export function refuseEdit(store: EditorStore, message: string): EditOutcome {
  store.setState({ ...NO_DRAFT, notice: message });
  return { status: 'refused', message };
}

export function undo(store: EditorStore): void {
  restoreEntry(store, 'undoStack', 'redoStack');
}

export function redo(store: EditorStore): void {
  restoreEntry(store, 'redoStack', 'undoStack');
}

type StackName = 'undoStack' | 'redoStack';

function restoreEntry(store: EditorStore, sourceName: StackName, targetName: StackName): void {
  const state = store.getState();
  const source = state[sourceName];
  const entry = source[source.length - 1];
  if (entry === undefined) return;
  const inverseEntry: HistoryEntry = { label: entry.label, content: getContent(state.drawing) };
  store.setState({
    ...getFallbackSelection(state, entry.content),
    ...NO_DRAFT,
    selectedElement: null,
    drawing: { ...state.drawing, ...entry.content },
    [sourceName]: source.slice(0, -1),
    [targetName]: [...state[targetName], inverseEntry],
  });
  // A unit conversion rescales every shape, and the view is not part of the history.
  const { unit, shapes } = entry.content;
  if (unit !== state.drawing.unit && shapes !== state.drawing.shapes) revealAllShapes(store);
}

/**
 * Clears the selection when `content` no longer has the selected shape. The Combine panel returns to
 * its region's first part instead, so that a wrong pick can be undone.
 */
function getFallbackSelection(state: EditorState, content: DrawingContent): Partial<EditorState> {
  if (state.selectedShapeId === null) return {};
  if (content.shapes.some(({ id }) => id === state.selectedShapeId)) return {};
  if (state.panel !== 'combine') return createSelection(null);
  const firstPartId = getSelectedShape(state)?.parts[0]?.shapeId;
  const firstPart = content.shapes.find(({ id }) => id === firstPartId);
  return firstPart ? createSelection(firstPart.id) : { ...createSelection(null), panel: 'results' };
}

function getContent(drawing: DrawingContent): DrawingContent {
  const { shapes, background, unit, piValue, labelVisibility } = drawing;
  return { shapes, background, unit, piValue, labelVisibility };
}

function isSameContent(first: DrawingContent, second: DrawingContent): boolean {
  return (
    first.background === second.background &&
    first.unit === second.unit &&
    first.piValue === second.piValue &&
    first.labelVisibility === second.labelVisibility &&
    first.shapes.length === second.shapes.length &&
    first.shapes.every((shape, index) => isSameShape(shape, second.shapes[index]))
  );
}

function isSameShape(first: Shape, second: Shape | undefined): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}
