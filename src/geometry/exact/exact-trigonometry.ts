import {
  addExact,
  createRationalExact,
  divideExact,
  getExactAsRational,
  getExactRoot,
  isExactZero,
  multiplyExact,
  negateExact,
  subtractExact,
  type Exact,
} from './exact';
import type { Expression, UnitVector } from './expression';
import {
  RATIONAL_HALF,
  RATIONAL_ONE,
  addRationals,
  convertFloatToRational,
  convertRationalToFloat,
  createRational,
  invertRational,
  multiplyRationals,
  negateRational,
  type Rational,
} from './rational';
import { findNearbySpecialAngle, findSpecialSine } from './special-angles';
import { attemptExactForm } from './work-budget';

export interface ExactEvaluator {
  readonly evaluate: (expression: Expression) => Exact | null;
  readonly evaluateSquare: (expression: Expression) => Exact | null;
}

const MAX_ANGLE_DEPTH = 8;
const EXACT_HALF = createRationalExact(RATIONAL_HALF);

/** The sine of a special angle, or of an angle built from inverse functions: sin(2 arcsin(3/5)). */
export function evaluateSine(angle: Expression, evaluator: ExactEvaluator): Exact | null {
  const degrees = getExactAsRational(evaluator.evaluate(angle));
  if (degrees !== null) return findSpecialSine(degrees);
  return findUnitVector(angle, RATIONAL_ONE, evaluator, 0)?.sine ?? null;
}

/** The float only selects a candidate angle θ. The identity y² cos² θ = x² sin² θ decides. */
export function evaluateDirection(node: Expression, evaluator: ExactEvaluator): Exact | null {
  const candidate = findNearbySpecialAngle(node.float, node.error);
  if (candidate === null || node.left === null || node.right === null) return null;
  const degrees = convertFloatToRational(candidate);
  const vector = findSpecialUnitVector(degrees);
  const ySquared = evaluator.evaluateSquare(node.left);
  const xSquared = evaluator.evaluateSquare(node.right);
  if (vector === null || ySquared === null || xSquared === null) return null;
  const difference = subtractExact(
    multiplyExact(ySquared, multiplyExact(vector.cosine, vector.cosine)),
    multiplyExact(xSquared, multiplyExact(vector.sine, vector.sine)),
  );
  return isExactZero(difference) ? createRationalExact(degrees) : null;
}

/** A sum or difference of angles that have no exact forms, such as arcsin(3/5) + arcsin(4/5) = 90. */
export function evaluateAngleSum(node: Expression, evaluator: ExactEvaluator): Exact | null {
  const candidate = findNearbySpecialAngle(node.float, node.error);
  if (candidate === null || node.error >= 1) return null;
  const degrees = convertFloatToRational(candidate);
  const actual = findSumVector(node, RATIONAL_ONE, evaluator, 0);
  const expected = actual && findSpecialUnitVector(degrees);
  const isEqual =
    actual &&
    expected &&
    isExactZero(subtractExact(actual.cosine, expected.cosine)) &&
    isExactZero(subtractExact(actual.sine, expected.sine));
  return isEqual ? createRationalExact(degrees) : null;
}

function findSpecialUnitVector(degrees: Rational): UnitVector | null {
  const sine = findSpecialSine(degrees);
  const cosine = findSpecialSine(addRationals(degrees, createRational(90n)));
  return sine && cosine && { cosine, sine };
}

/** The unit vector at `scale` times `angle`. */
function findUnitVector(
  angle: Expression,
  scale: Rational,
  evaluator: ExactEvaluator,
  depth: number,
): UnitVector | null {
  const findRational = (node: Expression): Rational | null =>
    getExactAsRational(evaluator.evaluate(node));
  const findScaled = (node: Expression, factor: Rational | null): UnitVector | null =>
    factor && findUnitVector(node, multiplyRationals(scale, factor), evaluator, depth + 1);

  const degrees = findRational(angle);
  if (degrees !== null) return findSpecialUnitVector(multiplyRationals(degrees, scale));
  const { operation, left, right } = angle;
  if (left === null || depth > MAX_ANGLE_DEPTH) return null;
  if (operation === 'negate') return findScaled(left, negateRational(RATIONAL_ONE));
  if (right === null) return null;
  switch (operation) {
    case 'add':
    case 'subtract':
      return findSumVector(angle, scale, evaluator, depth);
    case 'multiply':
      return findScaled(left, findRational(right)) ?? findScaled(right, findRational(left));
    case 'divide': {
      const divisor = findRational(right);
      return findScaled(left, divisor && invertRational(divisor));
    }
    case 'direction': {
      if (angle.unitVectorCache === undefined) {
        angle.unitVectorCache = attemptExactForm(() =>
          findNormalizedVector(evaluator.evaluate(right), evaluator.evaluate(left)),
        );
      }
      const vector = angle.unitVectorCache;
      return vector && scaleAngle(vector, angle.float, convertRationalToFloat(scale));
    }
    default:
      return null;
  }
}

/** Like `findUnitVector`, from the operands of a sum or difference. */
function findSumVector(
  { operation, left, right }: Expression,
  scale: Rational,
  evaluator: ExactEvaluator,
  depth: number,
): UnitVector | null {
  const rightScale = operation === 'add' ? scale : negateRational(scale);
  const first = left && findUnitVector(left, scale, evaluator, depth + 1);
  const second = first && right && findUnitVector(right, rightScale, evaluator, depth + 1);
  return first && second && addAngles(first, second);
}

function findNormalizedVector(x: Exact | null, y: Exact | null): UnitVector | null {
  if (x === null || y === null) return null;
  const length = getExactRoot(addExact(multiplyExact(x, x), multiplyExact(y, y)));
  return { cosine: divideExact(x, length), sine: divideExact(y, length) };
}

function addAngles(a: UnitVector, b: UnitVector): UnitVector {
  return {
    cosine: subtractExact(multiplyExact(a.cosine, b.cosine), multiplyExact(a.sine, b.sine)),
    sine: addExact(multiplyExact(a.sine, b.cosine), multiplyExact(a.cosine, b.sine)),
  };
}

/** `degrees` is the angle of `vector`, in (−180, 180). `scale` is ±½, ±1 or ±2. */
function scaleAngle(vector: UnitVector, degrees: number, scale: number): UnitVector | null {
  if (scale < 0) {
    return scaleAngle({ cosine: vector.cosine, sine: negateExact(vector.sine) }, -degrees, -scale);
  }
  if (scale === 1) return vector;
  if (scale === 2) return addAngles(vector, vector);
  if (scale !== 0.5) return null;
  const halfCosine = multiplyExact(vector.cosine, EXACT_HALF);
  const absoluteSine = getExactRoot(subtractExact(EXACT_HALF, halfCosine));
  return {
    cosine: getExactRoot(addExact(EXACT_HALF, halfCosine)),
    sine: degrees < 0 ? negateExact(absoluteSine) : absoluteSine,
  };
}
