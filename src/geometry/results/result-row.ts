import type { MathNode } from '../notation/math-node';
import type { Step } from './measurement';

export interface ValueDisplay {
  readonly kind: 'value';
  /** The value in the selected number format, with a degree sign for an angle. */
  readonly primary: MathNode;
  /** The other number format, when it adds information. */
  readonly secondary: MathNode | null;
  /** A number's forms after their true relations, to follow a label: "= 6√3 ≈ 10.392". */
  readonly chain?: MathNode;
  /** "cm", "cm²" or an empty string. */
  readonly unitText: string;
  /** Further facts, one a line: radians, sixteenths of an inch, the π value in use. */
  readonly notes: readonly MathNode[];
  readonly getSteps: () => readonly Step[];
}

export interface ReasonDisplay {
  readonly kind: 'reason';
  readonly reason: string;
  readonly isWarning: boolean;
}

/** What follows the primary value: its other number format, then its notes. */
export function listDetails({ secondary, notes }: ValueDisplay): readonly MathNode[] {
  return secondary ? [secondary, ...notes] : notes;
}

/** One row of the Results or Coordinates panel, ready to typeset. */
export interface ResultRow {
  readonly key: string;
  readonly label: string;
  readonly isGiven: boolean;
  /** Computes exact forms, so it is called only for visible rows. */
  readonly getDisplay: () => ValueDisplay | ReasonDisplay;
}
