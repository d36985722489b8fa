import { Real } from '../exact/real';
import type { MathNode } from '../notation/math-node';
import type { Dimension, KnownResult } from '../results/measurement';
import { bindNames, evaluateExpression, listVariables } from './expression';
import type { Expression, Inputs } from './expression';
import { parseFormula } from './parse-formula';

export interface GivenSource {
  readonly kind: 'given';
  /** The value was typed with a fraction bar, so the steps keep fractions. */
  readonly isFraction?: boolean;
  /** The original text of a value that was typed in another unit. */
  readonly convertedInput?: string;
}

export interface Premise {
  readonly title: string;
  readonly left: Expression;
  readonly right: Expression;
}

export interface FormulaSource {
  readonly kind: 'formula';
  readonly title: string;
  /** An expression whose names refer to `inputs`. */
  readonly expression: Expression;
  readonly inputs: Inputs;
  /** Printed instead of the symbolic form of `expression`; null omits that form. */
  readonly generalForm?: MathNode | null;
  /** The formula only approximates the quantity. */
  readonly isApproximation?: boolean;
  /** Variables that decide whether the formula applies. Their steps come first. */
  readonly prerequisites?: readonly Variable[];
  /** An equality that justifies the formula, shown as a step before it. */
  readonly premise?: Premise;
}

interface ResultSource {
  readonly kind: 'result';
  readonly title: string;
  readonly result: KnownResult;
}

/** A named value and the source that it came from. Its inputs form its derivation. */
export interface Variable {
  readonly kind: 'variable';
  readonly symbol: MathNode;
  readonly dimension: Dimension;
  readonly value: Real;
  readonly source: GivenSource | FormulaSource | ResultSource;
}

/** Known variables by symbol. */
export type Variables = Readonly<Partial<Record<string, Variable>>>;

export interface Derivation {
  readonly title: string;
  readonly symbol: MathNode;
  readonly dimension: Dimension;
  /** The right-hand side, in the notation of `parseFormula`. */
  readonly formula: string;
  readonly inputs: Inputs;
  /** Printed instead of the symbolic form of `formula`; null omits that form. */
  readonly generalForm?: MathNode | null;
}

export function createGivenVariable(
  symbol: MathNode,
  dimension: Dimension,
  value: Real,
  source: GivenSource = { kind: 'given' },
): Variable {
  return { kind: 'variable', symbol, dimension, value, source };
}

export function deriveVariable(derivation: Derivation): Variable {
  const { title, symbol, dimension, formula, inputs, generalForm } = derivation;
  const expression = parseFormula(formula);
  return {
    kind: 'variable',
    symbol,
    dimension,
    value: evaluateExpression(expression, inputs),
    source: { kind: 'formula', title, expression, inputs, generalForm },
  };
}

/** Makes a result of another figure an input. Its steps become the substeps of one step. */
export function createResultVariable(
  symbol: MathNode,
  dimension: Dimension,
  result: KnownResult,
  title: string,
): Variable {
  const source: ResultSource = { kind: 'result', title, result };
  return { kind: 'variable', symbol, dimension, value: result.value, source };
}

/** Evaluates `expression` as the value of `source`, which is approximate for an approximation. */
export function evaluateSource(source: FormulaSource, expression = source.expression): Real {
  const value = evaluateExpression(expression, source.inputs);
  return source.isApproximation && value.isDefined() ? Real.fromFloat(value.toNumber()) : value;
}

export function getBoundExpression(source: FormulaSource): Expression {
  return bindNames(source.expression, source.inputs);
}

/** Returns the variables whose steps precede the step of `variable`. */
export function listDependencies({ source }: Variable): Variable[] {
  if (source.kind !== 'formula') return [];
  return [...(source.prerequisites ?? []), ...listVariables(getBoundExpression(source))];
}
