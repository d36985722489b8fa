import * as fc from 'fast-check';

import { Real } from '../../src/geometry/exact/real';
import type { Figure, RealPoint } from '../../src/geometry/figures/figure';
import { parseStoredPoint } from '../../src/geometry/figures/real-vector';
import { resolveFigure } from '../../src/geometry/figures/resolve-figures';
import { createExactNode } from '../../src/geometry/format/exact-form';
import { solveShape } from '../../src/geometry/formulas/solve-shape';
import { DEFAULT_DISPLAY_OPTIONS } from '../../src/geometry/model/display-options';
import type { DisplayOptions } from '../../src/geometry/model/display-options';
import { createShape } from '../../src/geometry/model/shape';
import type { Shape, ShapeTransform, ShapeType, StoredPoint } from '../../src/geometry/model/shape';
import { formatMathAsText } from '../../src/geometry/notation/plain-text';
import type { ResultRow, ValueDisplay } from '../../src/geometry/results/result-row';
import { getResultRows } from '../../src/geometry/results/result-rows';
import { formatRowValueAsText } from '../../src/geometry/results/result-text';

export const FRACTION_OPTIONS: DisplayOptions = {
  ...DEFAULT_DISPLAY_OPTIONS,
  numberFormat: 'fraction',
};

/** `coordinates` lists exact points as "0,0 4,0 0,3". */
export function parseStoredPoints(coordinates: string): StoredPoint[] {
  return coordinates.split(' ').map((pair) => {
    const [x = '', y = ''] = pair.split(',');
    return { x, y };
  });
}

export function parseRealPoints(coordinates: string): RealPoint[] {
  return parseStoredPoints(coordinates).map(parseStoredPoint);
}

export function createPolygonFigure(coordinates: string, fields: Partial<Shape> = {}): Figure {
  const vertices = parseStoredPoints(coordinates);
  return resolveFigure(createShape({ id: 'polygon', type: 'polygon', vertices, ...fields }));
}

/** An example figure when `givens` do not determine the shape. */
export function createSolvedFigure(
  type: ShapeType,
  givens: Shape['givens'],
  fields: Partial<Shape> = {},
): Figure {
  const outcome = solveShape({ type, givens });
  const assumedValues = outcome.status === 'underdetermined' ? outcome.assumedValues : {};
  return resolveFigure(createShape({ id: type, type, givens, assumedValues, ...fields }));
}

export function createTransform(x: string, y: string, rotation = '0'): ShapeTransform {
  return { position: { x, y }, rotation, isReflected: false };
}

/** Row key to displayed value or reason. */
export function getRowTexts(rows: readonly ResultRow[]): Record<string, string> {
  return Object.fromEntries(rows.map((row) => [row.key, formatRowValueAsText(row)]));
}

export function getResultTexts(figure: Figure, options = FRACTION_OPTIONS): Record<string, string> {
  return getRowTexts(getResultRows(figure, options, 'cartesian'));
}

export function getValueDisplay(rows: readonly ResultRow[], key: string): ValueDisplay {
  const display = rows.find((row) => row.key === key)?.getDisplay();
  if (display?.kind !== 'value') throw new Error(`rows has no value for the key "${key}"`);
  return display;
}

export function getStepTexts(figure: Figure, key: string): string[] {
  return getValueDisplay(getResultRows(figure, FRACTION_OPTIONS, 'cartesian'), key)
    .getSteps()
    .map(({ equation }) => formatMathAsText(equation));
}

/** Points on a small lattice, so that coincident and collinear vertices are common. */
export function createCoordinatesArbitrary(
  minCount: number,
  maxCount: number,
): fc.Arbitrary<string> {
  const coordinate = fc.integer({ min: -4, max: 4 });
  return fc
    .array(fc.tuple(coordinate, coordinate), { minLength: minCount, maxLength: maxCount })
    .map((pairs) => pairs.join(' '));
}

export const transformArbitrary: fc.Arbitrary<ShapeTransform> = fc.record({
  position: fc.record({
    x: fc.constantFrom('0', '2.5', '-1/3', '999999.1'),
    y: fc.constantFrom('0', '-7', '√2'),
  }),
  rotation: fc.constantFrom('0', '30', '37', '90', '180', '-45'),
  isReflected: fc.boolean(),
});

/** The displayed exact form of `value`, or null when it has none. */
export function formatExact(value: Real): string | null {
  const node = createExactNode(value);
  return node && formatMathAsText(node);
}
