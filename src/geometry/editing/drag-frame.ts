import type { Real } from '../exact/real';
import type { Point, RealPoint } from '../figures/figure';
import type { Shape } from '../model/shape';
import type { Snap } from './snapping';

/** What the canvas shows of a drag frame besides the draft shapes. */
export type DragFeedback =
  /** A vertex, or the point by which a whole shape is dragged. */
  | {
      readonly kind: 'point';
      readonly position: RealPoint;
      readonly snapKind: Snap['kind'];
      readonly handleKey?: string;
    }
  /** A radius or angle handle. The figure's own labels show its value. */
  | { readonly kind: 'handle'; readonly handleKey: string }
  | {
      readonly kind: 'rotation';
      readonly position: Point;
      readonly anchor: Point;
      readonly degrees: Real;
    }
  | { readonly kind: 'label'; readonly key: string };

export interface DragFrame {
  /** Empty when the drag is back where it started. */
  readonly shapes: readonly Shape[];
  readonly feedback: DragFeedback;
  /** True when arriving at this frame triggers a haptic. */
  readonly isSnapped: boolean;
}

/** Maps the pointer's world position to a frame. It returns the previous frame when none changed. */
export type DragFunction = (pointer: Point) => DragFrame;

/** Builds a frame from `getStep(pointer)` only when that step differs from the previous one. */
export function createDragFunction<Step>(
  getStep: (pointer: Point) => Step,
  isSameStep: (first: Step, second: Step) => boolean,
  buildFrame: (step: Step) => DragFrame,
): DragFunction {
  let previous: { readonly step: Step; readonly frame: DragFrame } | null = null;
  return (pointer) => {
    const step = getStep(pointer);
    if (previous === null || !isSameStep(previous.step, step)) {
      previous = { step, frame: buildFrame(step) };
    }
    return previous.frame;
  };
}
