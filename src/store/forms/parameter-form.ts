import type { Real } from '../../geometry/exact/real';
import type { Figure } from '../../geometry/figures/figure';
import { resolveFigure } from '../../geometry/figures/resolve-figures';
import { applyInitialPose } from '../../geometry/formulas/example-shape';
import type { Quantity } from '../../geometry/formulas/shape-parameters';
import type { SolveOutcome } from '../../geometry/formulas/solve-outcome';
import { solveShape } from '../../geometry/formulas/solve-shape';
import { formatStoredValue } from '../../geometry/input/stored-value';
import type { DecimalSeparator, DisplayOptions } from '../../geometry/model/display-options';
import type { Shape, StoredValue } from '../../geometry/model/shape';
import { createTypedValue, isHalfTyped, loadFieldValue, readField } from './field-value';
import type { FieldValue, FormError } from './field-value';

export interface TypedGiven extends FieldValue {
  readonly key: string;
}

export interface ParameterValues {
  /** The fields that have text, in the order typed. A conflict is attributed to the last. */
  givens: TypedGiven[];
  variant: string | null;
  solutionIndex: number;
}

export interface ParameterContext {
  /** The shape being edited, or a blank one of the chosen type. */
  readonly baseShape: Shape;
  readonly isNew: boolean;
  readonly quantities: readonly Quantity[];
  readonly options: DisplayOptions;
}

interface Candidate {
  readonly caption: string;
  readonly figure: Figure;
}

export interface ParameterEvaluation {
  readonly status: SolveOutcome['status'];
  readonly statusText: string;
  readonly errors: readonly FormError[];
  /** One figure per solution of the givens. */
  readonly candidates: readonly Candidate[];
  readonly chosenFigure: Figure | null;
  /** False while a value is half typed, even though the other givens have a figure. */
  readonly isSubmittable: boolean;
  /** Returns the value that the givens determine for the quantity `key`, or null. */
  readonly getImpliedValue: (key: string) => Real | null;
}

export function loadParameterValues(shape: Shape, separator: DecimalSeparator): ParameterValues {
  const givens = Object.entries(shape.givens).map(([key, storedValue]) => {
    const convertedInput = shape.convertedInputs[key];
    return convertedInput === undefined
      ? { key, ...loadFieldValue(storedValue, separator) }
      : { key, ...createTypedValue(formatStoredValue(convertedInput, separator)) };
  });
  return { givens, variant: shape.variant, solutionIndex: shape.solutionIndex };
}

export function replaceGiven(
  givens: readonly TypedGiven[],
  key: string,
  text: string,
): TypedGiven[] {
  const otherGivens = givens.filter((given) => given.key !== key);
  return text === '' ? otherGivens : [...otherGivens, { key, ...createTypedValue(text) }];
}

/** Solves the typed givens. `typingKey` is the field that is being typed in. */
export function evaluateParameterForm(
  values: ParameterValues,
  context: ParameterContext,
  typingKey: string | null,
): ParameterEvaluation {
  const { givens, convertedInputs, errors, hasHalfTypedValue } = readGivens(
    values.givens,
    context,
    typingKey,
  );
  if (errors.length > 0) return createInvalidEvaluation(errors);

  const shape = { ...context.baseShape, givens, convertedInputs, variant: values.variant };
  const outcome = solveShape(shape, context.options.decimalSeparator);
  if (outcome.status === 'invalid') {
    return createInvalidEvaluation([{ message: outcome.message, fieldNames: outcome.keys }]);
  }
  const solutions = outcome.status === 'empty' ? [] : outcome.solutions;
  const assumedValues = outcome.status === 'underdetermined' ? outcome.assumedValues : {};
  const candidates = solutions.map(({ caption }, solutionIndex) => {
    const solvedShape = { ...shape, assumedValues, solutionIndex };
    const figure = resolveFigure(context.isNew ? applyInitialPose(solvedShape) : solvedShape);
    return { caption, figure };
  });
  const chosenIndex = values.solutionIndex < solutions.length ? values.solutionIndex : 0;
  const chosenFigure = candidates[chosenIndex]?.figure ?? null;
  return {
    status: outcome.status,
    statusText: outcome.statusText,
    errors: [],
    candidates,
    chosenFigure,
    isSubmittable: chosenFigure !== null && !hasHalfTypedValue,
    getImpliedValue: (key) => {
      const result = solutions[chosenIndex]?.measurements.find((item) => item.key === key)?.result;
      return result?.status === 'known' ? result.getDisplayedValue(context.options) : null;
    },
  };
}

/** The members of `shape` that the form decides. */
export function getParameterChanges(shape: Shape): Partial<Shape> {
  const { givens, convertedInputs, variant, solutionIndex, assumedValues } = shape;
  return { givens, convertedInputs, variant, solutionIndex, assumedValues };
}

interface GivensReading extends Pick<Shape, 'givens' | 'convertedInputs'> {
  readonly errors: readonly FormError[];
  readonly hasHalfTypedValue: boolean;
}

function readGivens(
  typedGivens: readonly TypedGiven[],
  { quantities, options }: ParameterContext,
  typingKey: string | null,
): GivensReading {
  const givens: Record<string, StoredValue> = {};
  const convertedInputs: Record<string, string> = {};
  const errors: FormError[] = [];
  let hasHalfTypedValue = false;
  for (const given of typedGivens) {
    const dimension = quantities.find(({ key }) => key === given.key)?.dimension;
    if (dimension === undefined) continue;
    if (given.key === typingKey && isHalfTyped(given.text, dimension, options)) {
      hasHalfTypedValue = true;
      continue;
    }
    const reading = readField(given, dimension, options);
    if (reading.status === 'invalid') {
      errors.push({ message: reading.message, fieldNames: [given.key] });
    } else if (reading.status === 'valid') {
      givens[given.key] = reading.storedValue;
      if (reading.convertedInput !== null) convertedInputs[given.key] = reading.convertedInput;
    }
  }
  return { givens, convertedInputs, errors, hasHalfTypedValue };
}

function createInvalidEvaluation(errors: readonly FormError[]): ParameterEvaluation {
  return {
    status: 'invalid',
    statusText: errors.some(({ fieldNames }) => fieldNames.length > 0)
      ? 'Check the marked values'
      : 'No figure yet',
    errors,
    candidates: [],
    chosenFigure: null,
    isSubmittable: false,
    getImpliedValue: () => null,
  };
}
