import type { Real } from '../exact/real';
import type { DisplayOptions } from '../model/display-options';
import type { StoredValue } from '../model/shape';
import type { MathNode } from '../notation/math-node';
import type { Dimension } from '../results/measurement';
import type { Variables } from './variable';
import type { Formula } from './formula';

/** Returns the value of a quantity of a completely solved shape, by symbol. */
export type GetValue = (symbol: string) => Real;

/** A value that formulas can use. It has no field and no result row. */
export interface Intermediate {
  /** The name in formulas, such as `h_a`. */
  readonly symbol: string;
  readonly dimension: Dimension;
}

/** A measurement of a shape, which is also a field of its form. */
export interface Quantity extends Intermediate {
  readonly key: string;
  readonly label: string;
  /** The name within a sentence, where `label` does not read well there. */
  readonly name?: string;
  /** A primary quantity's field is always shown; the others are behind "more". */
  readonly isPrimary: boolean;
  /** Replaces the dimension's default range. */
  readonly range?: ValueRange;
}

export interface ValueRange {
  readonly contains: (value: Real) => boolean;
  /** Returns the message for a value outside the range, in the field with `label`. */
  readonly describe: (label: string) => string;
}

/** A condition that every figure meets. It is tested as soon as all of its symbols are known. */
export interface Constraint {
  /** In the notation of `parseCondition`, such as `a < b + c`. */
  readonly condition: string;
  /** The special case in which `condition` must hold. */
  readonly when?: string;
  readonly message: string;
}

/** The equations of a shape type, or of one of its variants. */
export interface EquationSystem {
  /** The status text of an empty form. */
  readonly prompt: string;
  /** Independent quantities that determine exactly one figure. */
  readonly definingKeys: readonly string[];
  /** Values of `definingKeys` for a typical figure. */
  readonly exampleGivens: Readonly<Record<string, StoredValue>>;
  /** Of two routes with equally many steps, the one whose formula comes first is taken. */
  readonly formulas: readonly Formula[];
}

/** A special case of a shape type. Its formulas apply before those of the type. */
export interface Variant extends EquationSystem {
  readonly key: string;
  readonly label: string;
}

/** What the solver and the form need to know about a shape type. */
export interface ShapeParameters extends EquationSystem {
  /** The type's name within a sentence. */
  readonly noun: string;
  /** In form order. */
  readonly quantities: readonly Quantity[];
  readonly intermediates: readonly Intermediate[];
  readonly constraints: readonly Constraint[];
  readonly variants: readonly Variant[];
  readonly moreCaption: string;
  /** Keys that lead the results. The other quantities follow in form order. */
  readonly leadingResultKeys: readonly string[];
  /** Keys that an example figure may assume, preferred first. */
  readonly assumableKeys: readonly string[];
  /** Solutions are ordered by ascending rank. */
  readonly getRank?: (getValue: GetValue) => number;
  /** Returns lengths that are equal for two solutions exactly when they are congruent. */
  readonly getCongruenceSignature?: (getValue: GetValue) => readonly number[];
  /** Renames the symbols, other than the angles A to D, that depend on `vertexNames`. */
  readonly renameSymbols?: (vertexNames: readonly string[]) => Readonly<Record<string, string>>;
  /** Names a set of givens for the status text, where it has a common name. */
  readonly describeGivens?: (keys: readonly string[]) => string | null;
  /** The rotation of a new shape, in degrees. */
  readonly getInitialRotation?: (getValue: GetValue) => Real;
  /** Further facts about the result with `key`. */
  readonly getNotes?: (
    key: string,
    variables: Variables,
    options: DisplayOptions,
  ) => readonly MathNode[];
}
