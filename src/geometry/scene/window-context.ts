import { haveSameFields } from '../figures/equality';
import type { Point } from '../figures/figure';
import { getDistance } from '../figures/vector';
import { LABEL_REACH } from './labels/label-layout';
import { projectPoint } from './scene-context';
import type { PageWindow, SceneContext } from './scene-context';

/** The context of the canvas: a window on a page whose coordinates a pan does not change. */
export interface WindowContext extends SceneContext {
  readonly window: PageWindow;
}

/** At this many points from the page's origin, Skia's 32-bit floats still resolve 0.001 points. */
const MAX_SCROLL_DISTANCE = 8192;
/** In overscans. The page holds any figure that is built whole and reaches into a window. */
const PAGE_MARGIN = 4;
/** A drawing with more shapes is labelled on screen first, and in the overscan step by step. */
const MAX_UNSTAGED_SHAPE_COUNT = 60;
/** The width in points of the band that each stage adds. */
const LABEL_STAGE_WIDTH = 176;
const NO_OFFSET: Point = { x: 0, y: 0 };

/** Starts a page at the viewport of `context`, for a drawing of `shapeCount` shapes. */
export function createWindowContext(context: SceneContext, shapeCount: number): WindowContext {
  const { overscan } = context;
  const page = { ...context, overscan: MAX_SCROLL_DISTANCE + PAGE_MARGIN * overscan };
  // The first stage labels just the figures whose own lines are on screen.
  const labelOverscan = shapeCount > MAX_UNSTAGED_SHAPE_COUNT ? -LABEL_REACH : overscan;
  return { ...context, window: { page, offset: NO_OFFSET, labelOverscan } };
}

/**
 * Shows `target` on the page of `context` if they differ only by a pan, and else on a new page.
 * Without a zoom or a jump, the new page has the same coordinates, so figures keep their bodies.
 */
export function followContext(
  context: WindowContext,
  target: SceneContext,
  shapeCount: number,
): WindowContext {
  const { viewport, window, overscan } = context;
  const center = projectPoint(viewport, target.viewport.center);
  const offset = { x: center.x - viewport.width / 2, y: center.y - viewport.height / 2 };
  const isPan =
    haveSameFields(target.viewport, viewport, 'center') &&
    getDistance(offset, window.offset) <= overscan &&
    getDistance(offset, NO_OFFSET) <= MAX_SCROLL_DISTANCE;
  if (!isPan) return createWindowContext(target, shapeCount);
  const pageContext = haveSameFields(target, context, 'viewport')
    ? context
    : createWindowContext({ ...target, viewport }, shapeCount);
  return { ...pageContext, window: { ...pageContext.window, offset } };
}

export function isFullyLabeled({ window, overscan }: WindowContext): boolean {
  return window.labelOverscan >= overscan;
}

/** Labels one more band of the overscan. */
export function extendLabelArea(context: WindowContext): WindowContext {
  const { window, overscan } = context;
  const labelOverscan = Math.min(overscan, window.labelOverscan + LABEL_STAGE_WIDTH);
  return { ...context, window: { ...window, labelOverscan } };
}
