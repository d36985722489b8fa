import { shallow } from 'zustand/vanilla/shallow';
import { NO_INSETS, getVisibleRectangle } from '../../geometry/editing/insets';
import type { Insets } from '../../geometry/editing/insets';
import { getViewBounds } from '../../geometry/editing/view-bounds';
import { fitBounds, isUnderOneCell, revealBounds } from '../../geometry/editing/view-fitting';
import type { ScaledView } from '../../geometry/editing/view-fitting';
import { getShiftedView } from '../../geometry/editing/view-shift';
import { getPointsBounds, mergeAllBounds, mergeBounds } from '../../geometry/figures/bounds';
import type { Bounds, Figure } from '../../geometry/figures/figure';
import { parseStoredPoint, toPoint } from '../../geometry/figures/real-vector';
import { DEFAULT_VIEW } from '../../geometry/model/drawing';
import type { View } from '../../geometry/model/drawing';
import { getOverlayBounds } from '../../geometry/overlays/overlay-geometry';
import { CELL_SIZE, createViewport } from '../../geometry/scene/viewport';
import type { Size, Viewport } from '../../geometry/scene/viewport';
import { NO_DRAFT, createSelection } from './editor-state';
import type { EditorState } from './editor-state';
import type { EditorStore } from './editor-store';
import {
  getDisplayedViewport,
  getFigures,
  getMovableFigures,
  getSelectedFigure,
  getVisibleArea,
} from './selectors';

/** In points. */
const MIN_FIRST_SHAPE_SIZE = 160;

/** Stores the view that the user chose. It replaces any panel shift, and is not undoable. */
export function setView(store: EditorStore, view: View): void {
  setScaledView(store, { view, baseScale: store.getState().drawing.baseScale });
}

/** Displays the view of a pan or pinch in progress without storing it. */
export function previewView(store: EditorStore, view: View): void {
  store.setState({ previewedView: view });
}

/** An empty drawing also loses the base scale that its deleted shapes needed. */
export function resetView(store: EditorStore): void {
  const { shapes, baseScale } = store.getState().drawing;
  setScaledView(store, { view: DEFAULT_VIEW, baseScale: shapes.length === 0 ? 1 : baseScale });
}

/** Resets the view of an empty drawing if it is zoomed out too far to label a figure of `bounds`. */
export function resetViewForFirstShape(store: EditorStore, bounds: Bounds): void {
  const state = store.getState();
  const { pointsPerUnit } = getStoredViewport(state);
  const size = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY) * pointsPerUnit;
  const isTooSmall = pointsPerUnit < CELL_SIZE && size < MIN_FIRST_SHAPE_SIZE;
  if (state.drawing.shapes.length === 0 && isTooSmall) resetView(store);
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
  store.setState({ ...NO_DRAFT, ...createSelection(shapeId) });
  revealSelection(store);
}

/** A hole that is under one cell is shown in its region, not alone. */
export function revealSelection(store: EditorStore): void {
  const state = store.getState();
  const figure = getSelectedFigure(state);
  const region =
    figure && isUnderOneCell(figure.bounds, getStoredViewport(state))
      ? getFigures(state).find(({ shape }) =>
          shape.parts.some(({ shapeId }) => shapeId === figure.shape.id),
        )
      : undefined;
  revealFigures(store, region ? getMovableFigures(state, region) : getSelectionFigures(state));
}

export function revealAllShapes(store: EditorStore): void {
  revealFigures(store, getFigures(store.getState()));
}

/**
 * Moves the stored view only if `figures` are off the canvas or under one cell. Figures that are
 * only hidden by a panel get the unstored shift.
 */
export function revealFigures(store: EditorStore, figures: readonly Figure[]): void {
  const bounds = mergeAllBounds(figures.filter(hasExtent).map(getViewBounds));
  const scaledView = bounds && getRevealingView(store.getState(), bounds);
  if (scaledView) setScaledView(store, scaledView);
  updateViewShift(store);
}

export function getRevealingView(state: EditorState, bounds: Bounds): ScaledView | null {
  const canvas = getVisibleRectangle(state.canvasSize, NO_INSETS);
  return revealBounds(bounds, getStoredViewport(state), canvas, state.drawing.baseScale);
}

function getStoredViewport({ drawing, canvasSize }: EditorState): Viewport {
  return createViewport(drawing.view, drawing.baseScale, canvasSize);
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
  const shiftedView = getTypedPicksView(state) ?? getPanelFiguresView(state);
  if (!shallow(shiftedView, state.shiftedView)) store.setState({ shiftedView });
}

function getPanelFiguresView(state: EditorState): View | null {
  const { baseScale } = state.drawing;
  const bounds = getFiguresBounds(getPanelFigures(state));
  const viewport = getStoredViewport(state);
  return bounds && getShiftedView(bounds, viewport, getVisibleArea(state), baseScale);
}

/** Shows the typed points with the figures. Null if they show already, or if no zoom shows them. */
function getTypedPicksView(state: EditorState): View | null {
  const picks = state.panel === 'coordinates' ? state.coordinatePicks : [];
  const points = picks.flatMap((pick) =>
    pick?.kind === 'typed' ? [toPoint(parseStoredPoint(pick.point))] : [],
  );
  if (points.length === 0) return null;
  const pointsBounds = getPointsBounds(points);
  const bounds = mergeBounds(pointsBounds, getFiguresBounds(getFigures(state)) ?? pointsBounds);
  const { baseScale } = state.drawing;
  const scaledView = revealBounds(
    bounds,
    getStoredViewport(state),
    getVisibleArea(state),
    baseScale,
  );
  return scaledView?.baseScale === baseScale ? scaledView.view : null;
}

function getPanelFigures(state: EditorState): readonly Figure[] {
  if (state.panel === 'draw') return [];
  if (state.panel === 'coordinates' || state.panel === 'combine') return getFigures(state);
  return getSelectionFigures(state);
}

/** The selected figure, or the parts of a selected region. */
function getSelectionFigures(state: EditorState): readonly Figure[] {
  const figure = getSelectedFigure(state);
  return figure ? getMovableFigures(state, figure) : [];
}

function getFiguresBounds(figures: readonly Figure[]): Bounds | null {
  return mergeAllBounds(
    figures
      .filter(hasExtent)
      .flatMap((figure) => [getViewBounds(figure), getOverlayBounds(figure)]),
  );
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
    previewedView: null,
    drawing: isUnchanged ? drawing : { ...drawing, view, baseScale },
  });
}
