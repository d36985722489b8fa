import type { SolveOutcome } from '../../src/geometry/formulas/solve-outcome';
import { solveShape } from '../../src/geometry/formulas/solve-shape';
import { parseInput } from '../../src/geometry/input/parse-input';
import {
  createShape,
  SHAPE_TYPES,
  type Shape,
  type ShapeType,
  type StoredPoint,
  type StoredValue,
} from '../../src/geometry/model/shape';
import { VERTEX_COUNT_RANGES } from '../../src/geometry/model/vertex-shapes';
import type { Dimension } from '../../src/geometry/results/measurement';
import { getShapeParameters } from '../../src/geometry/shapes/definitions';
import { COORDINATE_RULE, validateField } from '../../src/store/forms/field-rules';
import { createTypedValue, type InputOptions } from '../../src/store/forms/field-value';

const INPUT_OPTIONS: InputOptions = { unit: 'none', decimalSeparator: '.' };

export interface SolveCase {
  readonly id: string;
  readonly shape: string;
  readonly givens?: Readonly<Record<string, string>>;
  readonly variant?: string;
  readonly vertices?: readonly (readonly [string, string])[];
  readonly parts?: readonly CasePart[];
  readonly precision?: number;
}

export interface CasePart extends Omit<SolveCase, 'id'> {
  readonly operation: string;
  readonly center?: readonly [string, string];
  readonly rotation?: string;
}

/** Carries the message that the app shows to the user. */
export class InvalidCaseError extends Error {}

/** Creates a polygon from the case's vertices, or another shape from its givens. */
export function createCaseShape({
  id,
  shape,
  givens = {},
  variant,
  vertices = [],
}: SolveCase): Shape {
  if (shape === 'polygon') {
    if (vertices.length < VERTEX_COUNT_RANGES.polygon.min)
      throw new InvalidCaseError('Enter three or more vertices');
    return createShape({ id, type: 'polygon', vertices: vertices.map(parseCasePoint) });
  }
  const type = SHAPE_TYPES.find((candidate) => candidate === shape);
  if (!type || !getShapeParameters(type))
    throw new InvalidCaseError(`There is no shape "${shape}"`);
  const entries = Object.entries(givens).map(
    ([key, text]) => [key, parseCaseValue(text, getDimension(type, key))] as const,
  );
  return createShape({ id, type, givens: Object.fromEntries(entries), variant: variant ?? null });
}

/** Throws `InvalidCaseError` when the givens of `shape` have no figure. */
export function solveCaseShape(shape: Shape): Extract<SolveOutcome, { solutions: unknown }> {
  const outcome = solveShape(shape);
  if (outcome.status === 'invalid') throw new InvalidCaseError(outcome.message);
  if (outcome.status === 'empty') throw new InvalidCaseError(outcome.statusText);
  return outcome;
}

export function parseCaseValue(text: string, dimension: Dimension): StoredValue {
  const input = parseInput(text, { ...INPUT_OPTIONS, dimension });
  if (input.status === 'valid') return input.storedValue;
  throw new InvalidCaseError(input.status === 'invalid' ? input.message : 'Enter a value');
}

export function parseCasePoint([x, y]: readonly [string, string]): StoredPoint {
  return { x: parseCoordinate(x), y: parseCoordinate(y) };
}

function parseCoordinate(text: string): StoredValue {
  const reading = validateField(createTypedValue(text), COORDINATE_RULE, INPUT_OPTIONS);
  if (reading.status === 'valid') return reading.storedValue;
  throw new InvalidCaseError(reading.status === 'invalid' ? reading.message : 'Enter x and y');
}

function getDimension(type: ShapeType, key: string): Dimension {
  const quantity = getShapeParameters(type)?.quantities.find((candidate) => candidate.key === key);
  if (!quantity) throw new InvalidCaseError(`A ${type} has no quantity "${key}"`);
  return quantity.dimension;
}
