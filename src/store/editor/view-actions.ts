import { shallow } from 'zustand/vanilla/shallow';
import type { Insets } from '../../geometry/editing/insets';
import { fitBounds, revealBounds } from '../../geometry/editing/view-fitting';
import type { ScaledView } from '../../geometry/editing/view-fitting';
import { getShiftedView } from '../../geometry/editing/view-shift';
import { mergeAllBounds } from '../../geometry/figures/bounds';
import type { Bounds, Figure } from '../../geometry/figures/figure';
import { DEFAULT_VIEW } from '../../geometry/model/drawing';
import type { View } from '../../geometry/model/drawing';
import { getOverlayBounds } from '../../geometry/overlays/overlay-geometry';
import { createViewport } from '../../geometry/scene/viewport';
import type { Size } from '../../geometry/scene/viewport';
import { NO_DRAFT, createSelection } from './editor-state';
import type { EditorState } from './editor-state';
import type { EditorStore } from './editor-store';
import {
  getDisplayedViewport,
  getFigureById,
  getFigures,
  getSelectedFigure,
  getVisibleArea,
} from './selectors';

/** Stores the view that the user chose. It replaces any panel shift, and is not undoable. */
export function setView(store: EditorStore, view: View): void {
  setScaledView(store, { view, baseScale: store.getState().drawing.baseScale });
}

/** Displays the view of a pan or pinch in progress without storing it. */
export function previewView(store: EditorStore, view: View): void {
  store.setState({ shiftedView: view });
}

export function resetView(store: EditorStore): void {
  setView(store, DEFAULT_VIEW);
}

/** Fills the visible part of the canvas with every shape and its overlays. */
export function fitView(store: EditorStore): void {
  const state = store.getState();
  const bounds = getFiguresBounds(getFigures(state));
  const { baseScale } = state.drawing;
  setScaledView(
    store,
    bounds === null
      ? { view: DEFAULT_VIEW, baseScale: 1 }
      : fitBounds(bounds, getDisplayedViewport(state), getVisibleArea(state), baseScale),
  );
}

/** Selects the shape and brings it on screen. */
export function revealShape(store: EditorStore, shapeId: string): void {
  const figure = getFigureById(store.getState(), shapeId);
  if (figure === null) return;
  store.setState({ ...NO_DRAFT, ...createSelection(shapeId) });
  revealFigures(store, [figure]);
}

export function revealAllShapes(store: EditorStore): void {
  revealFigures(store, getFigures(store.getState()));
}

/** Moves the view only if `figures` are off screen or under one cell. */
export function revealFigures(store: EditorStore, figures: readonly Figure[]): void {
  const bounds = mergeAllBounds(figures.filter(hasExtent).map((figure) => figure.bounds));
  const scaledView = bounds && getRevealingView(store.getState(), bounds);
  if (scaledView) setScaledView(store, scaledView);
}

export function getRevealingView(state: EditorState, bounds: Bounds): ScaledView | null {
  const { baseScale } = state.drawing;
  return revealBounds(bounds, getDisplayedViewport(state), getVisibleArea(state), baseScale);
}

export function setCanvasSize(store: EditorStore, canvasSize: Size): void {
  if (shallow(canvasSize, store.getState().canvasSize)) return;
  store.setState({ ...NO_DRAFT, canvasSize });
  updateViewShift(store);
}

export function setCoveredInsets(store: EditorStore, coveredInsets: Insets): void {
  if (shallow(coveredInsets, store.getState().coveredInsets)) return;
  store.setState({ coveredInsets });
  updateViewShift(store);
}

/** Keeps the open panel's figures visible. The view never moves under a dragging finger. */
export function updateViewShift(store: EditorStore): void {
  const state = store.getState();
  if (state.drag !== null) return;
  const { view, baseScale } = state.drawing;
  const bounds = getFiguresBounds(getPanelFigures(state));
  const viewport = createViewport(view, baseScale, state.canvasSize);
  const shiftedView = bounds && getShiftedView(bounds, viewport, getVisibleArea(state), baseScale);
  if (!shallow(shiftedView, state.shiftedView)) store.setState({ shiftedView });
}

function getPanelFigures(state: EditorState): readonly Figure[] {
  if (state.panel === 'draw') return [];
  if (state.panel === 'coordinates' || state.panel === 'combine') return getFigures(state);
  const figure = getSelectedFigure(state);
  return figure ? [figure] : [];
}

function getFiguresBounds(figures: readonly Figure[]): Bounds | null {
  return mergeAllBounds(figures.filter(hasExtent).map(getOverlayBounds));
}

/** False for an empty region, whose bounds are meaningless. */
function hasExtent({ contours, vertices }: Figure): boolean {
  return contours.length > 0 || vertices.length > 0;
}

function setScaledView(store: EditorStore, { view, baseScale }: ScaledView): void {
  const { drawing } = store.getState();
  const isUnchanged = baseScale === drawing.baseScale && shallow(view, drawing.view);
  store.setState({
    ...NO_DRAFT,
    shiftedView: null,
    drawing: isUnchanged ? drawing : { ...drawing, view, baseScale },
  });
}
