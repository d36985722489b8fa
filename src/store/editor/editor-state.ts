import type { DragFeedback, DragFunction } from '../../geometry/editing/drag-frame';
import type { Insets } from '../../geometry/editing/insets';
import type { Drawing, DrawingContent, View } from '../../geometry/model/drawing';
import type { Shape, ShapeMode, ShapeStyle, StoredPoint } from '../../geometry/model/shape';
import type { Size, Viewport } from '../../geometry/scene/viewport';
import type { ExportOptions } from '../export/export-options';

export interface HistoryEntry {
  readonly label: string;
  readonly content: DrawingContent;
}

/** The non-modal panel below or beside the canvas. Results shows only with a selection. */
export type PanelName = 'results' | 'overlays' | 'style' | 'coordinates' | 'draw' | 'combine';

/** A part of the selected shape. Edge `index` joins vertex `index` and the next vertex. */
export type ShapeElement =
  | { readonly kind: 'vertex' | 'edge'; readonly index: number }
  | { readonly kind: 'label'; readonly key: string };

/** A point of the Coordinates tool. A `shape` pick follows its vertex or centre through edits. */
export type CoordinatePick =
  | { readonly kind: 'shape'; readonly pointId: string }
  | { readonly kind: 'typed'; readonly point: StoredPoint };

export type PickIndex = 0 | 1;

export type DragKind = 'drawPoint' | 'shape' | 'handle' | 'rotation' | 'label';

/** A drag in progress. Every frame is computed from what the drag started with. */
interface Drag {
  readonly kind: DragKind;
  /** The selection that cancelling the drag restores. */
  readonly previousShapeId: string | null;
  readonly getFrame: DragFunction;
  /** Converts the finger's screen position to the world position that `getFrame` takes. */
  readonly viewport: Viewport;
}

/** The state of one open drawing. */
export interface EditorState {
  readonly drawing: Drawing;
  readonly undoStack: readonly HistoryEntry[];
  readonly redoStack: readonly HistoryEntry[];
  readonly selectedShapeId: string | null;
  readonly selectedElement: ShapeElement | null;
  /** Uncommitted edits of the shapes with the same ids: a drag or a slider in progress. */
  readonly draftShapes: readonly Shape[];
  readonly drag: Drag | null;
  readonly dragFeedback: DragFeedback | null;
  readonly panel: PanelName;
  /** The mode and style of the next shape. */
  readonly nextMode: ShapeMode;
  readonly nextStyle: ShapeStyle;
  /** The key of the expanded result, whose annotation is highlighted on the figure. */
  readonly highlightedKey: string | null;
  /** A transient message for the user, such as a limit that refused an edit. */
  readonly notice: string | null;
  readonly canvasSize: Size;
  /** The margins of the canvas that panels and floating controls hide. */
  readonly coveredInsets: Insets;
  /** Replaces `drawing.view` while a panel would hide the figure. Never stored. */
  readonly shiftedView: View | null;
  /** The view of a pan or pinch in progress. It replaces both of the other views. */
  readonly previewedView: View | null;
  /** The vertices tapped so far with the Draw tool. */
  readonly drawPoints: readonly StoredPoint[];
  readonly coordinatePicks: readonly [CoordinatePick | null, CoordinatePick | null];
  /** The slot that the next pick fills. */
  readonly activePickIndex: PickIndex;
  /** The last options chosen, so that a question and its answer key are exported alike. */
  readonly exportOptions: ExportOptions;
}

/** The state fields of a drag or slider, with none in progress. */
export const NO_DRAFT = {
  draftShapes: [],
  drag: null,
  dragFeedback: null,
} as const satisfies Partial<EditorState>;

/** The state fields that select a whole shape, or nothing. */
export function createSelection(selectedShapeId: string | null): Partial<EditorState> {
  return { selectedShapeId, selectedElement: null, highlightedKey: null };
}
