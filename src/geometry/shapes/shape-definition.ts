import type { Figure, Point, ShapeGeometry } from '../figures/figure';
import type { ShapeParameters } from '../formulas/shape-parameters';
import type { Shape } from '../model/shape';

export interface HandleDrag {
  /** The pointer in the shape's local coordinates. */
  readonly position: Point;
  /** A dragged length is rounded to a multiple of this step. */
  readonly lengthStep: number;
  /** A dragged angle is rounded to a multiple of this step, in degrees. */
  readonly angleStep: number;
}

/** Everything that is particular to one shape type. */
export interface ShapeDefinition {
  readonly title: string;
  /** The title of a special case, such as a sector of 180°, or null for any other figure. */
  readonly findSpecialCaseTitle?: (geometry: ShapeGeometry) => string | null;
  /** `partFigures` holds a region's parts in world coordinates, and is empty for other types. */
  readonly buildGeometry: (shape: Shape, partFigures: readonly Figure[]) => ShapeGeometry;
  /** Applies a drag of a radius or angle handle. The result is always within the limits. */
  readonly moveHandle?: (shape: Shape, handleKey: string, drag: HandleDrag) => Shape;
  /** True when the outline is a regular polygon whatever the givens are. */
  readonly isRegular?: boolean;
  /** Present for a type that is solved from givens. */
  readonly parameters?: ShapeParameters;
}
