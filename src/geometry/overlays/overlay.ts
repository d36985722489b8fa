import type { Point } from '../figures/figure';
import type { OverlayKey } from '../model/shape';

export interface Segment {
  readonly start: Point;
  readonly end: Point;
}

export interface OverlaySegment extends Segment {
  /** The measurement that is this segment's length. */
  readonly measurementKey: string;
}

/** An infinite line. */
export interface Line {
  readonly point: Point;
  /** A unit vector. */
  readonly direction: Point;
}

interface Circle {
  readonly center: Point;
  readonly radius: number;
}

export interface RightAngleMark {
  readonly vertex: Point;
  /** Perpendicular unit vectors along the two arms. */
  readonly firstDirection: Point;
  readonly secondDirection: Point;
}

export interface NamedCenter {
  /** G, H, I or O. Centres that coincide share one name, such as "G = H". */
  readonly name: string;
  readonly position: Point;
}

/** What one overlay draws, in world coordinates. */
export interface OverlayGeometry {
  readonly key: OverlayKey;
  readonly segments: readonly OverlaySegment[];
  /** Dashed continuations: of a side to an altitude's foot, and of an altitude to H. */
  readonly extensions: readonly Segment[];
  readonly lines: readonly Line[];
  readonly circles: readonly Circle[];
  readonly rightAngles: readonly RightAngleMark[];
  readonly centers: readonly NamedCenter[];
}

export type OverlayAvailability =
  | { readonly isAvailable: true; readonly note: string | null }
  | { readonly isAvailable: false; readonly reason: string };

/** A vertex, or the side opposite it, to which an overlay can be limited. */
export interface OverlayTarget {
  readonly vertexIndex: number;
  readonly label: string;
}
