import { deriveDistance, getPairInputs } from '../coordinates/point-formulas';
import type { PointVariables } from '../coordinates/point-formulas';
import { Real } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import { createSum } from '../formulas/expression';
import { createExpression } from '../formulas/parse-formula';
import { createGivenVariable, deriveVariable } from '../formulas/variable';
import type { Variable } from '../formulas/variable';
import {
  createAbsolute,
  createFraction,
  createNumber,
  createOperator,
  createParentheses,
  createRow,
  createSymbol,
  createText,
} from '../notation/math-builders';

/** The perimeter of a polygon with more sides omits the derivation of each side. */
const MAX_DERIVED_SIDE_COUNT = 12;

const SHOELACE_GENERAL_FORM = createFraction(
  createAbsolute(
    createRow(
      createText('Σ'),
      createParentheses(
        createRow(
          createSymbol('x', 'i'),
          createSymbol('y', 'i+1'),
          createOperator('−'),
          createSymbol('x', 'i+1'),
          createSymbol('y', 'i'),
        ),
      ),
    ),
  ),
  createNumber('2'),
);

export function deriveShoelaceArea(points: readonly PointVariables[]): Variable {
  const terms = points.map((point, index) =>
    createExpression('(x_1y_2 − x_2y_1)', getPairInputs(point, getCyclicItem(points, index + 1))),
  );
  return deriveVariable({
    title: 'Use the shoelace formula',
    symbol: createText('Area'),
    dimension: 'area',
    formula: '|S|/2',
    inputs: { S: createSum(terms) },
    generalForm: SHOELACE_GENERAL_FORM,
  });
}

export function derivePerimeter(sides: readonly Variable[]): Variable {
  const isAbridged = sides.length > MAX_DERIVED_SIDE_COUNT;
  const terms = isAbridged
    ? sides.map(({ symbol, value }) => createGivenVariable(symbol, 'length', value))
    : sides;
  return deriveVariable({
    title: isAbridged ? `Add the ${sides.length} sides listed in the results` : 'Add the sides',
    symbol: createSymbol('P'),
    dimension: 'length',
    formula: 'S',
    inputs: { S: createSum(terms) },
    generalForm: isAbridged ? null : undefined,
  });
}

/** The interior angle at `vertex`, between the edges to its two neighbours. */
export function deriveInteriorAngle(
  [previous, vertex, next]: readonly [PointVariables, PointVariables, PointVariables],
  isReflex: boolean,
): Variable {
  const dotProduct = deriveVariable({
    title: 'Find the dot product of the two edge vectors',
    symbol: createSymbol('p'),
    dimension: 'area',
    formula: '(x_1 − x)(x_2 − x) + (y_1 − y)(y_2 − y)',
    inputs: { ...getPairInputs(previous, next), x: vertex.x, y: vertex.y },
  });
  return deriveVariable({
    title: isReflex
      ? 'The angle is reflex, so take the angle between the edges from 360°'
      : 'Find the angle between the edges',
    symbol: createSymbol(vertex.name),
    dimension: 'angle',
    formula: isReflex ? '360° − arccos(p/(a · b))' : 'arccos(p/(a · b))',
    inputs: { p: dotProduct, a: deriveDistance(previous, vertex), b: deriveDistance(vertex, next) },
  });
}

export function deriveAngleSum(vertexCount: number): Variable {
  return deriveVariable({
    title: 'Use the angle sum of a polygon with n sides',
    symbol: createText('Sum'),
    dimension: 'angle',
    formula: '(n − 2) · 180°',
    inputs: { n: createGivenVariable(createSymbol('n'), 'count', Real.fromInteger(vertexCount)) },
  });
}
