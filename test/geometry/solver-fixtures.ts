import * as fc from 'fast-check';

import { getQuantity } from '../../src/geometry/formulas/compile-system';
import type { Quantity, ShapeParameters } from '../../src/geometry/formulas/shape-parameters';
import type { SolveInput } from '../../src/geometry/formulas/solve-input';
import type { SolveOutcome } from '../../src/geometry/formulas/solve-outcome';
import { solveShape } from '../../src/geometry/formulas/solve-shape';
import { DEFAULT_DISPLAY_OPTIONS } from '../../src/geometry/model/display-options';
import type { DisplayOptions } from '../../src/geometry/model/display-options';
import { createShape, SHAPE_TYPES } from '../../src/geometry/model/shape';
import type { Shape, ShapeType } from '../../src/geometry/model/shape';
import { formatMathAsText } from '../../src/geometry/notation/plain-text';
import type { KnownResult, Measurement } from '../../src/geometry/results/measurement';
import { getShapeParameters } from '../../src/geometry/shapes/definitions';

/** A shape type with givens, or one of its variants. */
export interface ShapeKind {
  readonly name: string;
  readonly type: ShapeType;
  readonly variant: string | null;
  readonly parameters: ShapeParameters;
  readonly definingKeys: readonly string[];
}

export const SHAPE_KINDS: readonly ShapeKind[] = SHAPE_TYPES.flatMap((type) => {
  const parameters = getShapeParameters(type);
  if (!parameters) return [];
  return [
    { name: type, type, variant: null, parameters, definingKeys: parameters.definingKeys },
    ...parameters.variants.map(({ key, definingKeys }) => ({
      name: `${key} ${type}`,
      type,
      variant: key,
      parameters,
      definingKeys,
    })),
  ];
});

function createValueArbitrary({ dimension }: Quantity): fc.Arbitrary<string> {
  if (dimension === 'count') return fc.integer({ min: 3, max: 20 }).map(String);
  if (dimension === 'angle') return fc.integer({ min: 10, max: 350 }).map(String);
  return fc.integer({ min: 10, max: 99 }).map((tenths) => String(tenths / 10));
}

/** Valid shapes, given by their defining quantities. */
export function createShapeArbitrary(kind: ShapeKind): fc.Arbitrary<Shape> {
  const { type, variant, parameters, definingKeys } = kind;
  const arbitraries = definingKeys.map(
    (key) => [key, fc.noBias(createValueArbitrary(getQuantity(parameters, key)))] as const,
  );
  return fc
    .record(Object.fromEntries(arbitraries))
    .map((givens) => createShape({ id: type, type, variant, givens }))
    .filter((shape) => solveShape(shape).status === 'solved');
}

/** Key to value, for the measurements that have one. */
export function getKnownValues(measurements: readonly Measurement[]): Record<string, number> {
  return Object.fromEntries(
    measurements.flatMap(({ key, result }) =>
      result.status === 'known' ? [[key, result.value.toNumber()]] : [],
    ),
  );
}

export function listSolutions(outcome: SolveOutcome): (readonly Measurement[])[] {
  return 'solutions' in outcome ? outcome.solutions.map(({ measurements }) => measurements) : [];
}

/** The result with `key` in the first solution. */
export function solveQuantity(input: SolveInput, key: string): KnownResult {
  const [measurements] = listSolutions(solveShape(input));
  const result = measurements?.find((measurement) => measurement.key === key)?.result;
  if (result?.status !== 'known') throw new Error(`The givens do not determine "${key}"`);
  return result;
}

export function formatSteps(result: KnownResult, options: Partial<DisplayOptions> = {}): string[] {
  return result
    .getSteps({ ...DEFAULT_DISPLAY_OPTIONS, ...options })
    .map(({ equation }) => formatMathAsText(equation));
}
