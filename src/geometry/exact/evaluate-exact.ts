import { getDecimalScale, isScalingExact } from './decimal-scale';
import {
  addExact,
  createExact,
  createRationalExact,
  divideExact,
  getExactRoot,
  multiplyExact,
  negateExact,
  subtractExact,
  type Exact,
} from './exact';
import {
  evaluateAngleSum,
  evaluateDirection,
  evaluateSine,
  type ExactEvaluator,
} from './exact-trigonometry';
import { evaluateBottomUp, type Expression, type Operation } from './expression';
import { RATIONAL_ONE, convertFloatToRational, createSafeRational } from './rational';
import { findNearbySpecialAngle } from './special-angles';
import { createTermSum } from './term-sum';
import { attemptExactForm } from './work-budget';

const MAX_SQUARE_DEPTH = 6;
const EXACT_PI = createExact(createTermSum(RATIONAL_ONE, 1n, 1));
const BINARY_FUNCTIONS = {
  add: addExact,
  subtract: subtractExact,
  multiply: multiplyExact,
  divide: divideExact,
};
const EVALUATOR: ExactEvaluator = { evaluate: evaluateExact, evaluateSquare };

/** The exact form of `expression`, or null when it has none within the work budget. */
export function evaluateExact(expression: Expression): Exact | null {
  if (expression.isApproximate) return null;
  if (expression.exactCache === undefined) {
    evaluateBottomUp(expression, findPendingOperand, cacheExactForm);
  }
  return expression.exactCache ?? null;
}

/** True when `evaluateExact` would return null for this result, whatever its operands' forms are. */
export function isKnownInexact(
  operation: Operation,
  hasInexactOperand: boolean,
  float: number,
  error: number,
): boolean {
  if (operation === 'direction') return findNearbySpecialAngle(float, error) === null;
  if (!hasInexactOperand || operation === 'square' || operation === 'sine') return false;
  const isSum = operation === 'add' || operation === 'subtract';
  return !isSum || findNearbySpecialAngle(float, error) === null;
}

/** True when the exact form follows from the float alone, without the operands. */
export function isDeterminedByFloat({ float, error, decimalCount }: Expression): boolean {
  return isScalingExact(float < 0 ? -float : float, error, getDecimalScale(decimalCount));
}

/** Squares and trigonometric functions evaluate only the operands that they need. */
function findPendingOperand(node: Expression): Expression | null {
  const { operation, left, right } = node;
  if (left === null || operation === 'square' || operation === 'sine') return null;
  if (operation === 'direction' || left.exactCache === null) return null;
  const operand = left.exactCache === undefined ? left : right;
  const isPending = operand !== null && operand.exactCache === undefined;
  return isPending && !isDeterminedByFloat(node) ? operand : null;
}

function cacheExactForm(node: Expression): void {
  node.exactCache = attemptExactForm(() => evaluateNode(node));
}

function evaluateNode(node: Expression): Exact | null {
  const { operation, left, right } = node;
  if (operation === 'pi') return EXACT_PI;
  if (operation === 'constant') return createRationalExact(convertFloatToRational(node.float));
  if (isDeterminedByFloat(node)) {
    const scale = getDecimalScale(node.decimalCount);
    return createRationalExact(createSafeRational(Math.round(node.float * scale), scale));
  }
  if (left === null) return node.expand ? evaluateExact(node.expand()) : null;
  const a = left.exactCache ?? null;
  const b = right?.exactCache ?? null;
  switch (operation) {
    case 'negate':
      return a && negateExact(a);
    case 'root':
      return a && getExactRoot(a);
    case 'square':
      return evaluateSquare(left);
    case 'sine':
      return evaluateSine(left, EVALUATOR);
    case 'direction':
      return evaluateDirection(node, EVALUATOR);
    case 'add':
    case 'subtract':
      return a && b ? BINARY_FUNCTIONS[operation](a, b) : evaluateAngleSum(node, EVALUATOR);
    case 'multiply':
    case 'divide':
      return a && b && BINARY_FUNCTIONS[operation](a, b);
    default:
      return null;
  }
}

/**
 * Squares a product factor by factor, so that its roots need not be simplified first. A known form
 * of several terms comes second, because its square can exceed the work budget where theirs do not.
 */
function evaluateSquare(node: Expression, depth = 0): Exact | null {
  const { operation, left, right } = node;
  if (left !== null && operation === 'root') return evaluateExact(left);
  const isSingleTerm =
    node.exactCache?.nestedRoots.length === 0 && node.exactCache.terms.length < 2;
  if (left !== null && !isSingleTerm && depth < MAX_SQUARE_DEPTH) {
    if (operation === 'negate') return evaluateSquare(left, depth + 1);
    if (right !== null && (operation === 'multiply' || operation === 'divide')) {
      const square = attemptExactForm(() => {
        const a = evaluateSquare(left, depth + 1);
        const b = a && evaluateSquare(right, depth + 1);
        return a && b && BINARY_FUNCTIONS[operation](a, b);
      });
      if (square !== null || !node.exactCache) return square;
    }
  }
  const value = evaluateExact(node);
  return value && multiplyExact(value, value);
}
