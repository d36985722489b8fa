import type { Real } from '../exact/real';
import type { DisplayOptions } from '../model/display-options';
import type { MathNode } from '../notation/math-node';

export type Dimension = 'length' | 'area' | 'angle' | 'count' | 'ratio';

export interface Step {
  readonly title: string;
  /** One equation chain: a row whose `=` and `≈` operators are direct children. */
  readonly equation: MathNode;
  /** An expandable derivation of a value in `equation`, such as the area of a region's part. */
  readonly getSubsteps?: () => readonly Step[];
}

export interface KnownResult {
  readonly status: 'known';
  /** The true value, computed with the true π. */
  readonly value: Real;
  /** The value to display under `options.piValue`. It is `value` itself when π is not substituted. */
  readonly getDisplayedValue: (options: DisplayOptions) => Real;
  readonly getSteps: (options: DisplayOptions) => readonly Step[];
  /** The formula only approximates the quantity, so every number format shows "≈". */
  readonly isApproximation?: boolean;
  /** Further facts about the value, one a line, such as the true perimeter of an ellipse. */
  readonly getNotes?: (options: DisplayOptions) => readonly MathNode[];
}

export interface UnavailableResult {
  readonly status: 'unavailable';
  /** Text for the user, such as "needs more information". */
  readonly reason: string;
}

export type MeasurementLookup = (key: string) => Measurement | undefined;

export interface Measurement {
  /** Unique within a figure. An annotation with the same key shows it on the canvas. */
  readonly key: string;
  readonly label: string;
  readonly dimension: Dimension;
  readonly isGiven: boolean;
  readonly result: KnownResult | UnavailableResult;
}
