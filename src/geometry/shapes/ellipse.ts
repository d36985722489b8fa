import { Real } from '../exact/real';
import { REAL_ORIGIN } from '../figures/real-vector';
import { formatDecimal } from '../format/decimal';
import { addRenamedCopies, defineFormula, defineUnusualFormula } from '../formulas/formula';
import type { GetValue, ShapeParameters } from '../formulas/shape-parameters';
import type { Variables } from '../formulas/variable';
import type { DisplayOptions } from '../model/display-options';
import { createNumber, createOperator, createRow, createText } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { getDraggedLength } from './handle-values';
import { locateDimension } from './outline';
import type { Outline } from './outline';
import { AREA, defineLength, markPrimary, PERIMETER } from './quantities';
import { defineSolvedShape } from './solved-shape';
import { AREA_FORMULA, FROM_AREA } from './step-titles';

const FOCUS = 'Use Pythagoras’ theorem with a focus';
const FROM_ECCENTRICITY = 'Rearrange the eccentricity formula';
const CIRCLE = 'With equal semi-axes the ellipse is a circle';
/** The arithmetic-geometric mean converges quadratically, so this covers any ratio of the axes. */
const MEAN_ITERATION_COUNT = 12;

const parameters: ShapeParameters = {
  noun: 'ellipse',
  prompt: 'Enter the two semi-axes, or any two values',
  moreCaption: 'Area, focus and more',
  quantities: [
    ...markPrimary(
      defineLength('semiAxisA', 'Semi-axis a', 'a'),
      defineLength('semiAxisB', 'Semi-axis b', 'b'),
    ),
    AREA,
    PERIMETER,
    {
      ...defineLength('focalDistance', 'Centre to focus c', 'c'),
      range: {
        contains: (value) => value.getSign() >= 0,
        describe: (label) => `${label} cannot be negative`,
      },
    },
    {
      key: 'eccentricity',
      label: 'Eccentricity e',
      symbol: 'e',
      dimension: 'ratio',
      isPrimary: false,
      range: {
        contains: (value) => value.getSign() >= 0 && value.compareTo(Real.ONE) < 0,
        describe: (label) => `${label} must be at least 0 and below 1`,
      },
    },
  ],
  intermediates: [{ symbol: 'h', dimension: 'ratio' }],
  definingKeys: ['semiAxisA', 'semiAxisB'],
  exampleGivens: { semiAxisA: '4', semiAxisB: '2.5' },
  formulas: [
    defineFormula(AREA_FORMULA, 'Area = πab'),
    defineFormula(CIRCLE, 'P = 2πa', { when: 'a = b' }),
    defineFormula('Measure how much the semi-axes differ', 'h = (a − b)²/(a + b)²'),
    defineFormula('Use Ramanujan’s second approximation', 'P ≈ π(a + b)(1 + 3h/(10 + √(4 − 3h)))', {
      when: 'a ≠ b',
    }),
    ...addRenamedCopies(
      [
        defineFormula(FOCUS, 'c = √(a² − b²)', { when: 'a ≥ b' }),
        defineFormula('Divide by the semi-major axis', 'e = c/a', { when: 'a ≥ b' }),
        defineFormula(FROM_AREA, 'b = Area/πa'),
        defineFormula(FOCUS, 'b = √(a² − c²)', { secondEquation: 'b = √(a² + c²)' }),
        defineFormula(FROM_ECCENTRICITY, 'b = a√(1 − e²)', { secondEquation: 'b = a/√(1 − e²)' }),
      ],
      [{ a: 'b', b: 'a' }],
    ),
    defineUnusualFormula('The foci of a circle lie at its centre', 'c = 0', { when: 'e = 0' }),
    defineUnusualFormula('The foci of a circle lie at its centre', 'e = 0', { when: 'c = 0' }),
    defineUnusualFormula(CIRCLE, 'a = P/2π', { when: 'e = 0' }),
    defineUnusualFormula(FROM_ECCENTRICITY, 'a = c/e', {
      when: 'e > 0',
      secondEquation: 'a = c√(1 − e²)/e',
    }),
    defineUnusualFormula(FROM_AREA, 'a = √(Area/π√(1 − e²))', {
      secondEquation: 'a = √(Area√(1 − e²)/π)',
    }),
    defineUnusualFormula(FROM_AREA, 'a = √((√((c²)² + (2Area/π)²) ± c²)/2)'),
  ],
  constraints: [],
  variants: [],
  leadingResultKeys: ['area', 'perimeter'],
  assumableKeys: ['eccentricity', 'semiAxisB', 'semiAxisA'],
  getRank: (getValue) => getValue('Area').float,
  getCongruenceSignature: (getValue) => [getValue('Area').float, getValue('P').float],
  getNotes: (key, variables, options) =>
    key === 'perimeter' ? createPerimeterNotes(variables, options) : [],
};

export const ellipseDefinition = defineSolvedShape({
  title: 'Ellipse',
  parameters,
  labeledKeys: ['semiAxisA', 'semiAxisB'],
  buildOutline,
  getDraggedValue: (key, drag) =>
    getDraggedLength(Math.abs(key === 'semiAxisA' ? drag.position.x : drag.position.y), drag),
});

/** States the true perimeter where Ramanujan's differs from it at the displayed precision. */
function createPerimeterNotes({ a, b, P }: Variables, options: DisplayOptions): MathNode[] {
  if (!a || !b || !P?.value.isApproximate) return [];
  const perimeter = Real.fromFloat(computeTruePerimeter(a.value.toNumber(), b.value.toNumber()));
  const { text } = formatDecimal(perimeter, options);
  if (perimeter.equals(P.value) || text === formatDecimal(P.value, options).text) return [];
  return [createRow(createText('True perimeter'), createOperator('≈'), createNumber(text))];
}

/** Evaluates the complete elliptic integral with the arithmetic-geometric mean. */
function computeTruePerimeter(a: number, b: number): number {
  let [arithmeticMean, geometricMean] = [a, b];
  let squareSum = (a * a + b * b) / 2;
  for (let iteration = 0; iteration < MEAN_ITERATION_COUNT; iteration++) {
    const halfDifference = (arithmeticMean - geometricMean) / 2;
    squareSum -= 2 ** iteration * halfDifference * halfDifference;
    [arithmeticMean, geometricMean] = [
      arithmeticMean - halfDifference,
      Math.sqrt(arithmeticMean * geometricMean),
    ];
  }
  return (2 * Math.PI * squareSum) / arithmeticMean;
}

function buildOutline(getValue: GetValue): Outline {
  const [semiAxisX, semiAxisY] = [getValue('a'), getValue('b')];
  const endX = { x: semiAxisX, y: Real.ZERO };
  const endY = { x: Real.ZERO, y: semiAxisY };
  const focusOffset = getValue('c').negate();
  const focus =
    semiAxisX.float >= semiAxisY.float
      ? { x: focusOffset, y: Real.ZERO }
      : { x: Real.ZERO, y: focusOffset };
  return {
    contours: [
      {
        edges: [
          {
            kind: 'ellipse',
            center: REAL_ORIGIN,
            semiAxisX,
            semiAxisY,
            rotationDegrees: Real.ZERO,
          },
        ],
        isClosed: true,
      },
    ],
    vertexPositions: [],
    getCenter: () => REAL_ORIGIN,
    getAnnotationLocations: () => [
      locateDimension('semiAxisA', REAL_ORIGIN, endX),
      locateDimension('semiAxisB', REAL_ORIGIN, endY),
      ...(focusOffset.isZero() ? [] : [locateDimension('focalDistance', REAL_ORIGIN, focus)]),
    ],
    getHandles: () => [
      { key: 'semiAxisA', kind: 'radius', position: endX },
      { key: 'semiAxisB', kind: 'radius', position: endY },
    ],
  };
}
