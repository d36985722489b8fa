import { commitDrawPoints } from './draw-actions';
import { NO_DRAFT, createSelection, type PanelName, type ShapeElement } from './editor-state';
import type { EditorStore } from './editor-store';
import { updateViewShift } from './view-actions';

export function selectShape(store: EditorStore, shapeId: string | null): void {
  if (shapeId === store.getState().selectedShapeId) {
    selectElement(store, null);
    return;
  }
  store.setState({ ...NO_DRAFT, ...createSelection(shapeId) });
}

export function selectElement(store: EditorStore, selectedElement: ShapeElement | null): void {
  store.setState({ selectedElement });
}

/** Leaving the Draw panel keeps what was drawn. If a limit refuses that, the panel stays open. */
export function openPanel(store: EditorStore, panel: PanelName): void {
  const previousPanel = store.getState().panel;
  if (panel === previousPanel) return;
  if (previousPanel === 'draw' && commitDrawPoints(store).status === 'refused') return;
  store.setState({
    ...NO_DRAFT,
    panel,
    selectedElement: null,
    highlightedKey: null,
    ...(panel === 'draw' && createSelection(null)),
  });
  if (panel === 'overlays' || panel === 'style') selectOnlyShape(store);
  updateViewShift(store);
}

function selectOnlyShape(store: EditorStore): void {
  const [shape, secondShape] = store.getState().drawing.shapes;
  if (shape && !secondShape) selectShape(store, shape.id);
}

export function closePanel(store: EditorStore): void {
  openPanel(store, 'results');
}

export function setHighlightedKey(store: EditorStore, highlightedKey: string | null): void {
  store.setState({ highlightedKey });
}

export function showNotice(store: EditorStore, notice: string): void {
  store.setState({ notice });
}

export function dismissNotice(store: EditorStore): void {
  store.setState({ notice: null });
}
