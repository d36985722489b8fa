import type { Rectangle } from '../scene/scene-node';
import type { Size } from '../scene/viewport';

/** Margins of the canvas, in points. */
export interface Insets {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

const MIN_VISIBLE_EXTENT = 48;

/** The part of the canvas that `insets` leave uncovered. It is never empty. */
export function getVisibleRectangle({ width, height }: Size, insets: Insets): Rectangle {
  const right = Math.max(MIN_VISIBLE_EXTENT, width - insets.right);
  const bottom = Math.max(MIN_VISIBLE_EXTENT, height - insets.bottom);
  return {
    left: Math.min(insets.left, right - MIN_VISIBLE_EXTENT),
    top: Math.min(insets.top, bottom - MIN_VISIBLE_EXTENT),
    right,
    bottom,
  };
}

/** Shrinks `rectangle` by `margin` on each side, to no less than 60% of its width and height. */
export function insetRectangle({ left, top, right, bottom }: Rectangle, margin: number): Rectangle {
  const marginX = Math.min(margin, (right - left) / 5);
  const marginY = Math.min(margin, (bottom - top) / 5);
  return {
    left: left + marginX,
    top: top + marginY,
    right: right - marginX,
    bottom: bottom - marginY,
  };
}
