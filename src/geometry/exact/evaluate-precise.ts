import { RADIANS_PER_DEGREE } from './angle-units';
import { getDirectionError, getProductError, getQuotientError, getRootError } from './error-bounds';
import { evaluateExact, isDeterminedByFloat } from './evaluate-exact';
import { getExactAsRational } from './exact';
import { evaluateBottomUp, type Expression, type PreciseValue } from './expression';
import {
  FIXED_PI,
  FIXED_ROUNDING_ERROR,
  convertFixedToFloat,
  convertFloatToFixed,
  convertRationalToFixed,
  divideFixed,
  getFixedDirection,
  getFixedRoot,
  getFixedSine,
  multiplyFixed,
  type FixedPoint,
} from './fixed-point';
import type { Rational } from './rational';

const ABSENT_OPERAND: PreciseValue = { value: 0n, float: 0, error: 0 };

/** Evaluates a defined `expression` to about 90 decimal places. Approximate inputs count as exact. */
export function evaluatePrecise(expression: Expression): PreciseValue {
  if (expression.preciseCache === undefined) {
    evaluateBottomUp(expression, findPendingOperand, (node) => {
      node.preciseCache = evaluateNode(node);
    });
  }
  return expression.preciseCache ?? ABSENT_OPERAND;
}

/** The value of `node` when it is a rational that costs no evaluation of its operands. */
function findKnownRational(node: Expression): Rational | null {
  const exact = isDeterminedByFloat(node) ? evaluateExact(node) : node.exactCache;
  return getExactAsRational(exact ?? null);
}

function findPendingOperand(node: Expression): Expression | null {
  if (findKnownRational(node) !== null) return null;
  if (node.left !== null && node.left.preciseCache === undefined) return node.left;
  return node.right !== null && node.right.preciseCache === undefined ? node.right : null;
}

function createResult(value: FixedPoint, propagatedError: number): PreciseValue {
  return {
    value,
    float: convertFixedToFloat(value),
    error: propagatedError + FIXED_ROUNDING_ERROR,
  };
}

function evaluateNode(node: Expression): PreciseValue {
  const rational = findKnownRational(node);
  if (rational !== null) return createResult(convertRationalToFixed(rational), 0);
  if (node.expand) return evaluatePrecise(node.expand());
  const { value: a, float: floatA, error: errorA } = node.left?.preciseCache ?? ABSENT_OPERAND;
  const { value: b, float: floatB, error: errorB } = node.right?.preciseCache ?? ABSENT_OPERAND;
  switch (node.operation) {
    case 'constant':
      return createResult(convertFloatToFixed(node.float), 0);
    case 'decimal':
    case 'deferred':
      throw new Error(`A ${node.operation} node has neither a rational value nor \`expand\`.`);
    case 'pi':
      return createResult(FIXED_PI, 0);
    case 'add':
      return createResult(a + b, errorA + errorB);
    case 'subtract':
      return createResult(a - b, errorA + errorB);
    case 'negate':
      return createResult(-a, errorA);
    case 'multiply':
      return createResult(multiplyFixed(a, b), getProductError(floatA, errorA, floatB, errorB));
    case 'square':
      return createResult(multiplyFixed(a, a), getProductError(floatA, errorA, floatA, errorA));
    case 'divide':
      return createResult(divideFixed(a, b), getQuotientError(floatA, errorA, floatB, errorB));
    case 'root':
      return createResult(getFixedRoot(a), getRootError(floatA, errorA));
    case 'sine':
      return createResult(getFixedSine(a), errorA * RADIANS_PER_DEGREE);
    case 'direction':
      return createResult(
        getFixedDirection(a, b, node.float),
        getDirectionError(floatA, errorA, floatB, errorB),
      );
  }
}
