import { Real } from '../exact/real';
import type { Annotation } from '../figures/figure';
import { createLazy } from '../figures/memoize';
import { REAL_ORIGIN } from '../figures/real-vector';
import { getSystem } from '../formulas/compile-system';
import type { CompiledSystem } from '../formulas/compile-system';
import { createMeasurements } from '../formulas/measurements';
import { propagateGivens } from '../formulas/propagation';
import type { GetValue, ShapeParameters } from '../formulas/shape-parameters';
import { createSymbolFormatter } from '../formulas/symbols';
import type { Variable, Variables } from '../formulas/variable';
import type { MathNode } from '../notation/math-node';
import type { Measurement } from '../results/measurement';
import { createPolygonOutline } from './outline';
import type { Outline } from './outline';
import { AREA, defineAngle, defineLength, markPrimary, PERIMETER } from './quantities';
import { createAnnotation, defineSolvedShape } from './solved-shape';
import { locateTriangleDimensions } from './triangle-dimensions';
import type { TrianglePoints } from './triangle-dimensions';
import { TRIANGLE_CONSTRAINTS, TRIANGLE_FORMULAS } from './triangle-formulas';
import { TRIANGLE_VARIANTS } from './triangle-variants';

const SIDE_KEYS = ['sideA', 'sideB', 'sideC'];
const ANGLE_KEYS = ['angleA', 'angleB', 'angleC'];

const parameters: ShapeParameters = {
  noun: 'triangle',
  prompt: 'Enter any three values',
  moreCaption: 'Area, height and more',
  quantities: [
    ...markPrimary(
      defineLength('sideA', 'Side a', 'a'),
      defineLength('sideB', 'Side b', 'b'),
      defineLength('sideC', 'Side c', 'c'),
      defineAngle('angleA', 'Angle A', 'A'),
      defineAngle('angleB', 'Angle B', 'B'),
      defineAngle('angleC', 'Angle C', 'C'),
    ),
    defineLength('altitudeA', 'Height to a', 'h_a'),
    defineLength('altitudeB', 'Height to b', 'h_b'),
    defineLength('altitudeC', 'Height to c', 'h_c'),
    AREA,
    PERIMETER,
    defineLength('inradius', 'Inradius', 'r'),
    defineLength('circumradius', 'Circumradius', 'R'),
  ],
  intermediates: [{ symbol: 's', dimension: 'length' }],
  definingKeys: SIDE_KEYS,
  exampleGivens: { sideA: '4.5', sideB: '5.2', sideC: '6' },
  formulas: TRIANGLE_FORMULAS,
  constraints: TRIANGLE_CONSTRAINTS,
  variants: TRIANGLE_VARIANTS,
  leadingResultKeys: ['area', 'perimeter'],
  assumableKeys: ['angleC', 'angleB', 'angleA', 'sideC', 'sideB', 'sideA'],
  getRank: (getValue) => -getValue('P').float,
  getCongruenceSignature: (getValue) =>
    ['a', 'b', 'c'].map((symbol) => getValue(symbol).float).sort((left, right) => left - right),
  renameSymbols,
  describeGivens,
};

export const triangleDefinition = defineSolvedShape({
  title: 'Triangle',
  parameters,
  labeledKeys: [...SIDE_KEYS, ...ANGLE_KEYS],
  buildOutline,
});

/** Measures a triangle from its sides a, b and c. `area`, when present, replaces Heron's formula. */
export function measureTriangleFromSides(
  [a, b, c]: readonly Variable[],
  vertexNames: readonly string[] | null,
  area?: Variable,
): readonly Measurement[] {
  const getSymbolNode = createSymbolFormatter(parameters, vertexNames);
  const givens = { a, b, c, Area: area };
  const solveWith = (system: CompiledSystem): Variables | undefined =>
    propagateGivens({ system, getSymbolNode }, givens).branches[0];
  const figure = solveWith(getSystem(parameters, null)) ?? solveWith(getSliverSystem()) ?? givens;
  return createMeasurements(parameters, figure, [], vertexNames);
}

/**
 * Within tolerance, the approximate sides of a sliver break the triangle inequality and give an
 * angle of 180°. Its heights and radii still follow from its area.
 */
const getSliverSystem = createLazy((): CompiledSystem => {
  const formulas = TRIANGLE_FORMULAS.filter(({ equation }) => !/^[ABC] /.test(equation));
  return getSystem({ ...parameters, formulas, constraints: [] }, null);
});

const getDefaultUnsolvedMeasurements = createLazy(() =>
  createMeasurements(parameters, {}, [], null),
);

/** The keys, labels and order of the results of `measureTriangleFromSides`, without values. */
export function listUnsolvedTriangleMeasurements(
  vertexNames: readonly string[],
): readonly Measurement[] {
  if (vertexNames.join() === 'A,B,C') return getDefaultUnsolvedMeasurements();
  return createMeasurements(parameters, {}, [], vertexNames);
}

/** Annotates the heights and radii of a triangle with non-collinear `points` in either winding. */
export function annotateTriangleDimensions(
  points: TrianglePoints,
  vertexNames: readonly string[] | null,
): Annotation[] {
  const getSymbolNode = createSymbolFormatter(parameters, vertexNames);
  return locateTriangleDimensions(points).map((location) =>
    createAnnotation({ parameters, labeledKeys: [] }, getSymbolNode, location),
  );
}

/** The symbol of the side opposite the vertex at `index`. */
export function getTriangleSideSymbol(index: number, vertexNames: readonly string[]): MathNode {
  return createSymbolFormatter(parameters, vertexNames)('abc'.charAt(index));
}

/** With other vertex names than A, B and C, a side is named by its ends. */
function renameSymbols([first = 'A', second = 'B', third = 'C']: readonly string[]): Record<
  string,
  string
> {
  if (first + second + third === 'ABC') return {};
  return { a: second + third, b: first + third, c: first + second };
}

function describeGivens(keys: readonly string[]): string | null {
  const sideIndexes = [0, 1, 2].filter((index) => keys.includes(SIDE_KEYS[index] ?? ''));
  const angleIndexes = [0, 1, 2].filter((index) => keys.includes(ANGLE_KEYS[index] ?? ''));
  if (keys.length !== 3 || sideIndexes.length + angleIndexes.length !== 3) return null;
  if (sideIndexes.length === 3) return 'three sides';
  if (sideIndexes.length === 1) return 'two angles and a side';
  const isIncluded = angleIndexes.some((index) => !sideIndexes.includes(index));
  return isIncluded ? 'two sides and the angle between them' : 'two sides and an opposite angle';
}

function buildOutline(getValue: GetValue): Outline {
  const [a, b, c] = [getValue('a'), getValue('b'), getValue('c')];
  const footX = b.square().add(c.square()).subtract(a.square()).divide(c.multiply(Real.TWO));
  const points: TrianglePoints = [
    REAL_ORIGIN,
    { x: c, y: Real.ZERO },
    { x: footX, y: getValue('h_c') },
  ];
  return createPolygonOutline({
    points,
    sideKeys: ['sideC', 'sideA', 'sideB'],
    angleKeys: ANGLE_KEYS,
    getDimensions: () => locateTriangleDimensions(points),
  });
}
