import { Real } from '../exact/real';
import { createConstant, evaluateExpression } from './expression';
import { parseFormula } from './parse-formula';

const INPUTS = {
  a: createConstant(Real.fromInteger(3)),
  h_a: createConstant(Real.fromInteger(4)),
  Area: createConstant(Real.fromInteger(24)),
};

test.each([
  ['√(a² + h_a²)', 5],
  ['Area/2a', 4],
  ['Area/2 · a', 36],
  ['−a + |a − h_a|', -2],
  ['2h_a sin(30°)', 4],
  ['arctan(a/a)', 45],
])('%s is %d', (formula, expected) => {
  expect(evaluateExpression(parseFormula(formula), INPUTS).toNumber()).toBeCloseTo(expected, 12);
});

test.each(['(a + 1', 'a +', 'a ) b'])('%s is a syntax error', (formula) => {
  expect(() => parseFormula(formula)).toThrow('Syntax error');
});
