import type { Point, RealPoint } from '../figures/figure';
import type { DisplayOptions } from '../model/display-options';
import type { LabelVisibility } from '../model/drawing';
import type { ColorScheme } from './palette';
import type { Rectangle } from './scene-node';
import type { MeasureText } from './text-metrics';
import { projectCoordinates, toWorldPoint } from './viewport';
import type { Viewport } from './viewport';

/** Everything besides the figures that a scene depends on. Caches are keyed by its identity. */
export interface SceneContext {
  readonly viewport: Viewport;
  readonly scheme: ColorScheme;
  readonly measureText: MeasureText;
  readonly displayOptions: DisplayOptions;
  readonly labelVisibility: LabelVisibility;
  /** Points drawn beyond each edge of the viewport, at coordinates relative to the viewport. */
  readonly overscan: number;
  /** True when the background has numbered axes, which labels keep clear of. */
  readonly hasNumberedAxes?: boolean;
}

/** The area that a scene covers: the viewport and its overscan. */
export function getClipRectangle({
  viewport,
  overscan,
}: Pick<SceneContext, 'viewport' | 'overscan'>): Rectangle {
  return {
    left: -overscan,
    top: -overscan,
    right: viewport.width + overscan,
    bottom: viewport.height + overscan,
  };
}

/** `toScreenPoint` as a `Point`, so that vector arithmetic applies. */
export function projectPoint(viewport: Viewport, { x, y }: Point): Point {
  return projectCoordinates(viewport, x, y);
}

export function projectRealPoint(viewport: Viewport, { x, y }: RealPoint): Point {
  return projectCoordinates(viewport, x.float, y.float);
}

/** The inverse of `projectPoint`. */
export function unprojectPoint(viewport: Viewport, { x, y }: Point): Point {
  return toWorldPoint(viewport, { screenX: x, screenY: y });
}
