import { getPairInputs } from '../coordinates/point-formulas';
import { Real } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import { REAL_ORIGIN, subtractRealPoints } from '../figures/real-vector';
import { createConstant, createSum } from '../formulas/expression';
import type { Expression } from '../formulas/expression';
import { createGivenVariable, deriveVariable } from '../formulas/variable';
import type { Variable } from '../formulas/variable';
import {
  createAbsolute,
  createFraction,
  createNumber,
  createParentheses,
  createRow,
  createSymbol,
  createText,
  joinNodes,
} from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { getMeasuredEdges } from './measured-edge';
import type { MeasuredEdge } from './measured-edge';

/** The steps of a polygon with more edges show each edge's term as a number, not its derivation. */
const MAX_DERIVED_EDGE_COUNT = 12;

const SHOELACE_GENERAL_FORM = joinNodes(
  [
    createFraction(createNumber('1'), createNumber('2')),
    createAbsolute(
      joinNodes([createGeneralTerm('1', '2'), createText('…'), createGeneralTerm('n', '1')], '+'),
    ),
  ],
  '·',
);

function createGeneralTerm(first: string, second: string): MathNode {
  const products = [
    createRow(createSymbol('x', first), createSymbol('y', second)),
    createRow(createSymbol('x', second), createSymbol('y', first)),
  ];
  return createParentheses(joinNodes(products, '−'));
}

export function deriveShoelaceArea(edges: readonly MeasuredEdge[]): Variable {
  const isTranslated = needsTranslation(edges);
  const isAbridged = edges.length > MAX_DERIVED_EDGE_COUNT;
  const terms = (isTranslated ? translateToOrigin(edges) : edges).map((edge) =>
    isAbridged ? edge.shoelaceValue : edge.shoelaceTerm,
  );
  return deriveArea('1/2 · |S|', createSum(terms), isTranslated);
}

/** The area of a polygon whose terms are too many to write out. */
export function deriveLongShoelaceArea(shoelaceSum: Real): Variable {
  const area = createConstant(shoelaceSum.abs().divide(Real.TWO));
  return deriveArea('S', area, shoelaceSum.isApproximate);
}

function deriveArea(formula: string, input: Expression, isTranslated: boolean): Variable {
  return deriveVariable({
    title: `Use the shoelace formula${isTranslated ? ', with the first vertex as the origin' : ''}`,
    symbol: createText('Area'),
    dimension: 'area',
    formula,
    inputs: { S: input },
    generalForm: SHOELACE_GENERAL_FORM,
  });
}

/** Twice the area: positive for a counterclockwise polygon, and negative for a clockwise one. */
export function getShoelaceSum(edges: readonly MeasuredEdge[]): Real {
  const summedEdges = needsTranslation(edges) ? translateToOrigin(edges) : edges;
  return Real.sum(summedEdges.map((edge) => edge.shoelaceValue.value));
}

/** Far from the origin, products of approximate coordinates lose precision to cancellation. */
function needsTranslation(edges: readonly MeasuredEdge[]): boolean {
  return edges.some(
    ({ startVertex: { position } }) => position.x.isApproximate || position.y.isApproximate,
  );
}

function translateToOrigin(edges: readonly MeasuredEdge[]): MeasuredEdge[] {
  const origin = getCyclicItem(edges, 0).startVertex.position;
  return getMeasuredEdges(
    edges.map(({ startVertex: { name, position } }, index) => ({
      name,
      position: index === 0 ? REAL_ORIGIN : subtractRealPoints(position, origin),
    })),
  );
}

export function derivePerimeter(edges: readonly MeasuredEdge[]): Variable {
  const isAbridged = edges.length > MAX_DERIVED_EDGE_COUNT;
  const terms = edges.map((edge) =>
    isAbridged ? createConstant(edge.length) : edge.lengthVariable,
  );
  return deriveSideSum(edges.length, createSum(terms));
}

/** The perimeter of a polygon whose sides are too many to write out. */
export function deriveLongPerimeter(sideCount: number, perimeter: Real): Variable {
  return deriveSideSum(sideCount, createConstant(perimeter));
}

function deriveSideSum(sideCount: number, sum: Expression): Variable {
  const isAbridged = sideCount > MAX_DERIVED_EDGE_COUNT;
  return deriveVariable({
    title: isAbridged ? `Add the ${sideCount} sides listed in the results` : 'Add the sides',
    symbol: createSymbol('P'),
    dimension: 'length',
    formula: 'S',
    inputs: { S: sum },
    generalForm: isAbridged ? null : undefined,
  });
}

/** The interior angle where `incoming` ends and `outgoing` starts. */
export function deriveInteriorAngle(
  incoming: MeasuredEdge,
  outgoing: MeasuredEdge,
  isReflex: boolean,
): Variable {
  const vertex = outgoing.start;
  const dotProduct = deriveVariable({
    title: 'Find the dot product of the two edge vectors',
    symbol: createSymbol('p'),
    dimension: 'area',
    formula: '(x_1 − x)(x_2 − x) + (y_1 − y)(y_2 − y)',
    inputs: { ...getPairInputs(incoming.start, outgoing.end), x: vertex.x, y: vertex.y },
  });
  return deriveVariable({
    title: isReflex
      ? 'The angle is reflex, so take the angle between the edges from 360°'
      : 'Find the angle between the edges',
    symbol: createSymbol(vertex.name),
    dimension: 'angle',
    formula: isReflex ? '360° − arccos(p/(a · b))' : 'arccos(p/(a · b))',
    inputs: { p: dotProduct, a: incoming.lengthVariable, b: outgoing.lengthVariable },
  });
}

export function deriveAngleSum(vertexCount: number, symbol = createText('Sum')): Variable {
  return deriveVariable({
    title: 'Use the angle sum of a polygon with n sides',
    symbol,
    dimension: 'angle',
    formula: '(n − 2) · 180°',
    inputs: { n: createGivenVariable(createSymbol('n'), 'count', Real.fromInteger(vertexCount)) },
  });
}
