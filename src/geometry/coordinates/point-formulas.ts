import type { Vertex } from '../figures/figure';
import { createGivenVariable, deriveVariable } from '../formulas/variable';
import type { Variable } from '../formulas/variable';
import { createSymbol } from '../notation/math-builders';

/** A point's coordinates as formula inputs, subscripted with its name. */
export interface PointVariables {
  readonly name: string;
  readonly x: Variable;
  readonly y: Variable;
}

type PairInputs = Record<'x_1' | 'y_1' | 'x_2' | 'y_2', Variable>;

export function createPointVariables({ name, position }: Vertex): PointVariables {
  return {
    name,
    x: createGivenVariable(createSymbol('x', name), 'length', position.x),
    y: createGivenVariable(createSymbol('y', name), 'length', position.y),
  };
}

export function getPairInputs(first: PointVariables, second: PointVariables): PairInputs {
  return { x_1: first.x, y_1: first.y, x_2: second.x, y_2: second.y };
}

export function deriveDistance(
  first: PointVariables,
  second: PointVariables,
  name = first.name + second.name,
): Variable {
  return deriveVariable({
    title: `Use the distance formula for ${name}`,
    symbol: createSymbol(name),
    dimension: 'length',
    formula: '√((x_2 − x_1)² + (y_2 − y_1)²)',
    inputs: getPairInputs(first, second),
  });
}

export function deriveMidpointCoordinate(
  first: PointVariables,
  second: PointVariables,
  axis: 'x' | 'y',
): Variable {
  return deriveVariable({
    title: `Average the ${axis}-coordinates`,
    symbol: createSymbol(axis, 'M'),
    dimension: 'length',
    formula: '(a + b)/2',
    inputs: { a: first[axis], b: second[axis] },
  });
}

/** The x coordinates of `first` and `second` must differ. */
export function deriveSlope(first: PointVariables, second: PointVariables): Variable {
  return deriveVariable({
    title: 'Divide the rise by the run',
    symbol: createSymbol('m'),
    dimension: 'ratio',
    formula: '(y_2 − y_1)/(x_2 − x_1)',
    inputs: getPairInputs(first, second),
  });
}

export function deriveIntercept(point: PointVariables, slope: Variable): Variable {
  return deriveVariable({
    title: 'Find the y-intercept',
    symbol: createSymbol('b'),
    dimension: 'length',
    formula: 'y − mx',
    inputs: { x: point.x, y: point.y, m: slope },
  });
}
