import type { Drawing, DrawingContent } from '../../geometry/model/drawing';
import type { Shape, ShapeMode, ShapeStyle } from '../../geometry/model/shape';

export interface HistoryEntry {
  readonly label: string;
  readonly content: DrawingContent;
}

/** The non-modal panel below or beside the canvas. Results shows only with a selection. */
export type PanelName = 'results' | 'overlays' | 'style' | 'coordinates' | 'draw' | 'combine';

/** The state of one open drawing. */
export interface EditorState {
  readonly drawing: Drawing;
  readonly undoStack: readonly HistoryEntry[];
  readonly redoStack: readonly HistoryEntry[];
  readonly selectedShapeId: string | null;
  /** An uncommitted edit of the shape with the same id: a drag or a slider in progress. */
  readonly draftShape: Shape | null;
  readonly panel: PanelName;
  /** The mode and style of the next shape. */
  readonly nextMode: ShapeMode;
  readonly nextStyle: ShapeStyle;
  /** The key of the expanded result, whose annotation is highlighted on the figure. */
  readonly highlightedKey: string | null;
  /** A transient message for the user, such as a limit that refused an edit. */
  readonly notice: string | null;
}
