import type { Point } from '../figures/figure';
import type { View } from '../model/drawing';

/** The side of one grid cell at 100% zoom, in points. */
export const CELL_SIZE = 32;

/** Points from the top left corner, with the y axis down. */
export interface ScreenPoint {
  readonly screenX: number;
  readonly screenY: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** A rectangle of `width` × `height` points whose centre shows the world point `center`. */
export interface Viewport extends Size {
  readonly center: Point;
  readonly pointsPerUnit: number;
}

export function createViewport(view: View, baseScale: number, size: Size): Viewport {
  return {
    width: size.width,
    height: size.height,
    center: { x: view.panX, y: view.panY },
    pointsPerUnit: (CELL_SIZE * view.zoom) / baseScale,
  };
}

export function toScreenPoint(viewport: Viewport, point: Point): ScreenPoint {
  const { x, y } = projectCoordinates(viewport, point.x, point.y);
  return { screenX: x, screenY: y };
}

/** The screen position of the world coordinates `x` and `y`. */
export function projectCoordinates(viewport: Viewport, x: number, y: number): Point {
  const { center, pointsPerUnit } = viewport;
  return {
    x: viewport.width / 2 + (x - center.x) * pointsPerUnit,
    y: viewport.height / 2 - (y - center.y) * pointsPerUnit,
  };
}

export function toWorldPoint(viewport: Viewport, { screenX, screenY }: ScreenPoint): Point {
  return {
    x: viewport.center.x + (screenX - viewport.width / 2) / viewport.pointsPerUnit,
    y: viewport.center.y - (screenY - viewport.height / 2) / viewport.pointsPerUnit,
  };
}

/** The size in whole pixels of an image of `size` points at `scale` pixels per point. */
export function getPixelSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
