import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { NO_INSETS } from '../../geometry/editing/insets';
import type { Drawing } from '../../geometry/model/drawing';
import { DEFAULT_STYLE } from '../../geometry/model/shape';
import type { Size } from '../../geometry/scene/viewport';
import { DEFAULT_EXPORT_OPTIONS } from '../export/export-options';
import { NO_DRAFT } from './editor-state';
import type { EditorState } from './editor-state';

export interface EditorDependencies {
  readonly createId: () => string;
  readonly isSnapEnabled: () => boolean;
  readonly triggerHaptic: () => void;
}

export interface EditorStore extends StoreApi<EditorState> {
  readonly dependencies: EditorDependencies;
}

/** The canvas of a typical phone. It applies until the first layout reports the true size. */
const INITIAL_CANVAS_SIZE: Size = { width: 390, height: 640 };

export function createEditorStore(drawing: Drawing, dependencies: EditorDependencies): EditorStore {
  const store = createStore<EditorState>(() => ({
    ...NO_DRAFT,
    drawing,
    undoStack: [],
    redoStack: [],
    selectedShapeId: null,
    selectedElement: null,
    panel: 'results',
    nextMode: 'parameter',
    nextStyle: drawing.shapes[drawing.shapes.length - 1]?.style ?? DEFAULT_STYLE,
    highlightedKey: null,
    notice: null,
    canvasSize: INITIAL_CANVAS_SIZE,
    coveredInsets: NO_INSETS,
    shiftedView: null,
    previewedView: null,
    drawPoints: [],
    coordinatePicks: [null, null],
    activePickIndex: 0,
    exportOptions: DEFAULT_EXPORT_OPTIONS,
  }));
  return { ...store, dependencies };
}
