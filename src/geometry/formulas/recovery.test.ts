import * as fc from 'fast-check';

import { findFalseStep } from '../../../test/geometry/equation-checker';
import {
  createShapeArbitrary,
  formatSteps,
  getKnownValues,
  listSolutions,
  SHAPE_KINDS,
} from '../../../test/geometry/solver-fixtures';
import type { ShapeKind } from '../../../test/geometry/solver-fixtures';
import { resolveFigure } from '../figures/resolve-figures';
import { toStoredValue } from '../input/stored-value';
import { DEFAULT_DISPLAY_OPTIONS, NUMBER_FORMATS } from '../model/display-options';
import { PI_VALUES } from '../model/drawing';
import type { Shape } from '../model/shape';
import type { SolveOutcome } from './solve-outcome';
import { solveShape } from './solve-shape';

const SEED = 3;
const SHAPE_COUNT = 2;
/** Allows for rounding to six places, and for 3.14 in place of π. */
const ROUNDING_TOLERANCE = { pi: 1e-4, '3.14': 0.01, '22/7': 0.01 };

/** The number of sufficient sets of quantities that have no route, mostly for lack of a closed form. */
const UNSUPPORTED_COUNTS: Readonly<Record<string, number>> = {
  triangle: 15,
  'isosceles triangle': 11,
  trapezoid: 34,
  'isosceles trapezoid': 6,
  'right trapezoid': 5,
  kite: 4,
  regularPolygon: 6,
  ellipse: 5,
  sector: 6,
  arc: 2,
  segment: 11,
};

interface Trial {
  readonly original: Readonly<Record<string, number>>;
  readonly shape: Shape;
  readonly outcome: SolveOutcome;
}

function listSubsets(keys: readonly string[], size: number): string[][] {
  if (size === 0) return [[]];
  return keys.flatMap((key, index) =>
    listSubsets(keys.slice(index + 1), size - 1).map((subset) => [key, ...subset]),
  );
}

/** The givens of a kite that leave its convexity open are read as a convex kite. */
function isDart(shape: Shape): boolean {
  const { angleA = 0, angleC = 0 } = getKnownValues(resolveFigure(shape).getMeasurements());
  return angleA >= 180 || angleC >= 180;
}

/** Solves random shapes again from every set of `size` of their quantities. */
function runTrials(kind: ShapeKind, size: number): Trial[] {
  const arbitrary = createShapeArbitrary(kind).filter((shape) => !isDart(shape));
  return fc.sample(arbitrary, { seed: SEED, numRuns: SHAPE_COUNT }).flatMap((source) => {
    const measurements = resolveFigure(source).getMeasurements();
    const original = getKnownValues(measurements);
    const storedEntries = measurements.flatMap(({ key, result }) =>
      result.status === 'known' ? [[key, toStoredValue(result.value)] as const] : [],
    );
    return listSubsets(Object.keys(original), size).map((keys) => {
      const givens = Object.fromEntries(storedEntries.filter(([key]) => keys.includes(key)));
      const shape = { ...source, givens };
      return { original, shape, outcome: solveShape(shape) };
    });
  });
}

function isClose(actual: number | undefined, expected: number | undefined): boolean {
  return actual !== undefined && expected !== undefined && Math.abs(actual / expected - 1) < 1e-7;
}

/** Congruent figures can differ in every quantity but these. */
function hasSameSize(values: Record<string, number>, original: Trial['original']): boolean {
  return ['area', 'perimeter', 'circumference', 'arcLength'].every(
    (key) => !(key in original) || isClose(values[key], original[key]),
  );
}

function isUnsupported(outcome: SolveOutcome): boolean {
  return outcome.status === 'invalid' && outcome.message.includes('has no formula');
}

function listGivens(trials: readonly Trial[]): Shape['givens'][] {
  return trials.map(({ shape }) => shape.givens);
}

describe.each(SHAPE_KINDS)('a random $name', (kind) => {
  const size = kind.definingKeys.length;
  let trials: Trial[] = [];
  beforeAll(() => {
    trials = runTrials(kind, size);
  });

  test('is among the solutions of every solved set of its quantities', () => {
    const failures = trials.filter(
      ({ outcome, original }) =>
        outcome.status === 'solved' &&
        !listSolutions(outcome).some((solution) => hasSameSize(getKnownValues(solution), original)),
    );
    expect(listGivens(failures)).toEqual([]);
  });

  test('is never called impossible', () => {
    const failures = trials.filter(
      ({ outcome }) => outcome.status === 'invalid' && !isUnsupported(outcome),
    );
    expect(listGivens(failures)).toEqual([]);
  });

  test('is refused only for the sets that have no route', () => {
    const refusalCount = trials.filter(({ outcome }) => isUnsupported(outcome)).length;
    expect(refusalCount / SHAPE_COUNT).toBe(UNSUPPORTED_COUNTS[kind.name] ?? 0);
  });

  test('is called underdetermined only when another figure has the same givens', () => {
    const failures = trials.filter(({ outcome, shape, original }) => {
      if (outcome.status !== 'underdetermined') return false;
      // An assumed value can be the original's by chance, so it is changed slightly.
      const changedEntries = Object.entries(outcome.assumedValues).map(
        ([key, value]) => [key, Number(value) * 1.001] as const,
      );
      const givens = { ...shape.givens, ...Object.fromEntries(changedEntries) };
      return listSolutions(solveShape({ ...shape, givens })).every((solution) =>
        Object.entries(getKnownValues(solution)).every(([key, value]) =>
          isClose(value, original[key]),
        ),
      );
    });
    expect(listGivens(failures)).toEqual([]);
  });

  test('has every value that too few of its quantities determine', () => {
    const failures = [...trials, ...runTrials(kind, size - 1)].filter(
      ({ outcome, original }) =>
        outcome.status === 'underdetermined' &&
        listSolutions(outcome).some((solution) =>
          Object.entries(getKnownValues(solution)).some(
            ([key, value]) => !isClose(value, original[key]),
          ),
        ),
    );
    expect(listGivens(failures)).toEqual([]);
  });

  test('accepts all of its quantities at once', () => {
    const statuses = runTrials(kind, kind.parameters.quantities.length).map(
      ({ outcome }) => outcome.status,
    );
    expect(statuses).toEqual(Array(SHAPE_COUNT).fill('solved'));
  });

  test('is recovered by true steps', () => {
    const measurements = trials.flatMap(({ outcome }) => listSolutions(outcome).flat());
    const stepArbitrary = fc.record({
      index: fc.noBias(fc.nat(measurements.length - 1)),
      numberFormat: fc.constantFrom(...NUMBER_FORMATS),
      piValue: fc.constantFrom(...PI_VALUES),
    });
    fc.assert(
      fc.property(stepArbitrary, ({ index, numberFormat, piValue }) => {
        const result = measurements[index]?.result;
        if (result?.status !== 'known') return;
        const options = { ...DEFAULT_DISPLAY_OPTIONS, precision: 6, numberFormat, piValue };
        const expected = result.getDisplayedValue(options).toNumber();
        expect(
          findFalseStep(formatSteps(result, options), expected, ROUNDING_TOLERANCE[piValue]),
        ).toBeUndefined();
      }),
      { seed: SEED, numRuns: 120 },
    );
  });
});
