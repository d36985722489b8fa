import { RADIANS_PER_DEGREE } from './angle-units';
import { getDirectionError, getProductError, getQuotientError, getRootError } from './error-bounds';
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

const ABSENT_OPERAND: PreciseValue = { value: 0n, error: 0 };

/** Evaluates a defined `expression` to about 90 decimal places. Approximate inputs count as exact. */
export function evaluatePrecise(expression: Expression): PreciseValue {
  if (expression.preciseCache === undefined) {
    evaluateBottomUp(expression, findPendingOperand, (node) => {
      node.preciseCache = evaluateNode(node);
    });
  }
  return expression.preciseCache ?? ABSENT_OPERAND;
}

function findRationalValue(node: Expression): FixedPoint | null {
  const rational = getExactAsRational(node.exactCache ?? null);
  return rational === null ? null : convertRationalToFixed(rational);
}

function findPendingOperand(node: Expression): Expression | null {
  if (getExactAsRational(node.exactCache ?? null) !== null) return null;
  if (node.left !== null && node.left.preciseCache === undefined) return node.left;
  return node.right !== null && node.right.preciseCache === undefined ? node.right : null;
}

function createResult(value: FixedPoint, propagatedError: number): PreciseValue {
  return { value, error: propagatedError + FIXED_ROUNDING_ERROR };
}

function evaluateNode(node: Expression): PreciseValue {
  const rationalValue = findRationalValue(node);
  if (rationalValue !== null) return createResult(rationalValue, 0);
  const { value: a, error: errorA } = node.left?.preciseCache ?? ABSENT_OPERAND;
  const { value: b, error: errorB } = node.right?.preciseCache ?? ABSENT_OPERAND;
  const floatA = convertFixedToFloat(a);
  const floatB = convertFixedToFloat(b);
  switch (node.operation) {
    case 'constant':
      return createResult(convertFloatToFixed(node.float), 0);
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
