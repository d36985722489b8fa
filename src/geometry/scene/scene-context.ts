import type { Figure, Point, RealPoint } from '../figures/figure';
import type { Matrix } from '../figures/matrix';
import { memoizeByIdentity } from '../figures/memoize';
import { getWorldMatrix } from '../figures/transform';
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
  /** Points drawn beyond each edge of the screen. */
  readonly overscan: number;
  /** True when the background has numbered axes, which labels keep clear of. */
  readonly hasNumberedAxes?: boolean;
  /** Absent when the screen shows `viewport` itself, as in an export. */
  readonly window?: PageWindow;
}

/**
 * The part of a page that the canvas shows. Scene coordinates stay those of the page's viewport
 * through a pan, so the scenes of figures and their recorded pictures stay valid.
 */
export interface PageWindow {
  /** The same context with an overscan that covers the whole page. */
  readonly page: SceneContext;
  /** The top left corner of the screen, in scene coordinates. */
  readonly offset: Point;
  /** Figures whose labels can reach within this many points of the screen are labelled. At most the overscan. */
  readonly labelOverscan: number;
}

/** The page of a window, and otherwise `context` itself. */
export function getPage(context: SceneContext): SceneContext {
  return context.window?.page ?? context;
}

/** The area that the screen shows, extended by `margin` points. */
export function getScreenRectangle({ viewport, window }: SceneContext, margin = 0): Rectangle {
  const x = window?.offset.x ?? 0;
  const y = window?.offset.y ?? 0;
  return {
    left: x - margin,
    top: y - margin,
    right: x + viewport.width + margin,
    bottom: y + viewport.height + margin,
  };
}

/** The area that a scene covers: the screen and its overscan. */
export const getClipRectangle = memoizeByIdentity((context: SceneContext): Rectangle =>
  getScreenRectangle(context, context.overscan),
);

/** `toScreenPoint` as a `Point`, so that vector arithmetic applies. */
export function projectPoint(viewport: Viewport, { x, y }: Point): Point {
  return projectCoordinates(viewport, x, y);
}

export function projectRealPoint(viewport: Viewport, { x, y }: RealPoint): Point {
  return projectCoordinates(viewport, x.float, y.float);
}

/** Maps the local coordinates of `figure` to the screen. */
export function getScreenMatrix({ transform }: Figure, viewport: Viewport): Matrix {
  const { xx, xy, yx, yy, offsetX, offsetY } = getWorldMatrix(transform);
  const scale = viewport.pointsPerUnit;
  const origin = projectCoordinates(viewport, offsetX, offsetY);
  return {
    xx: scale * xx,
    xy: scale * xy,
    yx: -scale * yx,
    yy: -scale * yy,
    offsetX: origin.x,
    offsetY: origin.y,
  };
}

/** The inverse of `projectPoint`. */
export function unprojectPoint(viewport: Viewport, { x, y }: Point): Point {
  return toWorldPoint(viewport, { screenX: x, screenY: y });
}
