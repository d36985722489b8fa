import { getVisibleRectangle } from '../../geometry/editing/insets';
import { resolveDraftFigures } from '../../geometry/figures/draft-figures';
import type { Figure } from '../../geometry/figures/figure';
import { IdentityCache } from '../../geometry/figures/identity-cache';
import { findFigure, resolveFigures } from '../../geometry/figures/resolve-figures';
import type { View } from '../../geometry/model/drawing';
import type { Shape, ShapeMode, ShapeStyle } from '../../geometry/model/shape';
import type { Rectangle } from '../../geometry/scene/scene-node';
import { createViewport, type Viewport } from '../../geometry/scene/viewport';
import type { EditorState } from './editor-state';

const NO_FIGURES: readonly Figure[] = [];

/** Every commit replaces `draftShapes`, so its identity also identifies the committed shapes. */
const draftFiguresCache = new IdentityCache<readonly Shape[], readonly Figure[]>();

/** The committed figures in drawing order. */
export function getFigures(state: EditorState): readonly Figure[] {
  return resolveFigures(state.drawing.shapes);
}

/** The figures of the draft shapes and of the regions that depend on them. */
export function getDraftFigures({ drawing, draftShapes }: EditorState): readonly Figure[] {
  if (draftShapes.length === 0) return NO_FIGURES;
  const figures =
    draftFiguresCache.get(draftShapes) ?? resolveDraftFigures(drawing.shapes, draftShapes);
  draftFiguresCache.set(draftShapes, figures);
  return figures;
}

/** The figure as displayed: its draft when it has one. */
export function getFigureById(state: EditorState, shapeId: string): Figure | null {
  return (
    getDraftFigures(state).find((figure) => figure.shape.id === shapeId) ??
    findFigure(state.drawing.shapes, shapeId)
  );
}

export function getSelectedFigure(state: EditorState): Figure | null {
  return state.selectedShapeId === null ? null : getFigureById(state, state.selectedShapeId);
}

export function getSelectedShape(state: EditorState): Shape | null {
  return getSelectedFigure(state)?.shape ?? null;
}

export function getActiveMode(state: EditorState): ShapeMode {
  return getSelectedShape(state)?.mode ?? state.nextMode;
}

export function getActiveStyle(state: EditorState): ShapeStyle {
  return getSelectedShape(state)?.style ?? state.nextStyle;
}

export function getDisplayedView(state: EditorState): View {
  return state.previewedView ?? state.shiftedView ?? state.drawing.view;
}

/** Returns a new object on each call, so it is no selector for `useEditor`. */
export function getDisplayedViewport(state: EditorState): Viewport {
  return createViewport(getDisplayedView(state), state.drawing.baseScale, state.canvasSize);
}

/** The part of the canvas that no panel or control covers. */
export function getVisibleArea(state: EditorState): Rectangle {
  return getVisibleRectangle(state.canvasSize, state.coveredInsets);
}

/** The figures that move when `figure` does: a region's parts, or else the figure itself. */
export function getMovableFigures(state: EditorState, figure: Figure): readonly Figure[] {
  const { parts } = figure.shape;
  if (parts.length === 0) return [figure];
  return parts.flatMap(({ shapeId }) => findFigure(state.drawing.shapes, shapeId) ?? []);
}

export function isDrawingEmpty(state: EditorState): boolean {
  return state.drawing.shapes.length === 0;
}

export function hasSelectedShape(state: EditorState): boolean {
  return state.selectedShapeId !== null;
}

export function isToolPanelOpen(state: EditorState): boolean {
  return state.panel !== 'results';
}

/** Unlike `getSelectedFigure`, it ignores the draft shapes. */
export function getCommittedFigure({ drawing, selectedShapeId }: EditorState): Figure | null {
  return selectedShapeId === null ? null : findFigure(drawing.shapes, selectedShapeId);
}
