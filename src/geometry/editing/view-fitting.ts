import { getBoundsCenter, getBoundsSize } from '../figures/bounds';
import { clampNumber } from '../figures/clamp';
import type { Bounds } from '../figures/figure';
import type { View } from '../model/drawing';
import { MAX_ZOOM, MIN_ZOOM } from '../model/limits';
import { roundUpToPreferredNumber } from '../scene/grid-steps';
import { getRectangleCenter, isRectangleInside, projectBounds } from '../scene/rectangle';
import type { Rectangle } from '../scene/scene-node';
import { CELL_SIZE } from '../scene/viewport';
import type { Size, Viewport } from '../scene/viewport';
import { insetRectangle } from './insets';

export interface ScaledView {
  readonly view: View;
  readonly baseScale: number;
}

/** Points left around fitted bounds, for labels. */
const FIT_MARGIN = 56;
/** Bounds closer than this many points to a hidden margin count as off screen: their labels are. */
const VISIBILITY_MARGIN = 32;
/** Bounds that need up to this zoom to fill the canvas are still shown well at `MAX_ZOOM`. */
const MAX_REQUIRED_ZOOM = 3 * MAX_ZOOM;
const MIN_BASE_SCALE = 1e-9;

export function clampZoom(zoom: number): number {
  return clampNumber(zoom, MIN_ZOOM, MAX_ZOOM);
}

export function toView(
  { center, pointsPerUnit }: Omit<Viewport, keyof Size>,
  baseScale: number,
): View {
  return {
    zoom: clampZoom((pointsPerUnit * baseScale) / CELL_SIZE),
    panX: center.x,
    panY: center.y,
  };
}

/** Fills `visible` with `bounds`. The bounds of a single point are centred at the current zoom. */
export function fitBounds(
  bounds: Bounds,
  viewport: Viewport,
  visible: Rectangle,
  baseScale: number,
): ScaledView {
  const requiredScale = getFillingScale(bounds, insetRectangle(visible, FIT_MARGIN));
  const pointsPerUnit = Number.isFinite(requiredScale) ? requiredScale : viewport.pointsPerUnit;
  const nextBaseScale = chooseBaseScale(pointsPerUnit, baseScale);
  const zoom = clampZoom((pointsPerUnit * nextBaseScale) / CELL_SIZE);
  const scaledViewport = { ...viewport, pointsPerUnit: (CELL_SIZE * zoom) / nextBaseScale };
  return centerBounds(bounds, scaledViewport, visible, nextBaseScale);
}

/**
 * The view that shows `bounds`: null when they already show well, a pan when they are only off
 * screen, and a fit when they are too large or under one cell.
 */
export function revealBounds(
  bounds: Bounds,
  viewport: Viewport,
  visible: Rectangle,
  baseScale: number,
): ScaledView | null {
  const target = insetRectangle(visible, VISIBILITY_MARGIN);
  const rectangle = projectBounds(viewport, bounds);
  if (
    isUnderOneCell(bounds, viewport) ||
    getFillingScale(bounds, target) < viewport.pointsPerUnit
  ) {
    return fitBounds(bounds, viewport, visible, baseScale);
  }
  return isRectangleInside(rectangle, target)
    ? null
    : centerBounds(bounds, viewport, visible, baseScale);
}

/** False for a single point, which no zoom enlarges. */
export function isUnderOneCell(bounds: Bounds, { pointsPerUnit }: Viewport): boolean {
  const extent = getBoundsSize(bounds);
  return extent > 0 && Math.round(extent * pointsPerUnit) < CELL_SIZE;
}

/** Points per unit at which `bounds` just fit `target`; Infinity for a single point. */
function getFillingScale(bounds: Bounds, target: Rectangle): number {
  return Math.min(
    (target.right - target.left) / (bounds.maxX - bounds.minX),
    (target.bottom - target.top) / (bounds.maxY - bounds.minY),
  );
}

function centerBounds(
  bounds: Bounds,
  viewport: Viewport,
  visible: Rectangle,
  baseScale: number,
): ScaledView {
  const { x, y } = getBoundsCenter(bounds);
  const { x: screenX, y: screenY } = getRectangleCenter(visible);
  const center = {
    x: x - (screenX - viewport.width / 2) / viewport.pointsPerUnit,
    y: y + (screenY - viewport.height / 2) / viewport.pointsPerUnit,
  };
  return { view: toView({ ...viewport, center }, baseScale), baseScale };
}

/** Prefers a base scale of 1, then the current one, then the 1-2-5 step that gives a zoom from 100%. */
function chooseBaseScale(pointsPerUnit: number, currentBaseScale: number): number {
  const unitsPerCell = CELL_SIZE / pointsPerUnit;
  const isSuitable = (baseScale: number): boolean =>
    baseScale / unitsPerCell >= MIN_ZOOM && baseScale / unitsPerCell <= MAX_REQUIRED_ZOOM;
  const step = Number(roundUpToPreferredNumber(unitsPerCell).toPrecision(1));
  return [1, currentBaseScale].find(isSuitable) ?? Math.max(MIN_BASE_SCALE, step);
}
