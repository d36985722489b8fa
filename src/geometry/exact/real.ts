import { UNKNOWN_DECIMAL_COUNT, getDecimalScale } from './decimal-scale';
import { getProductError, getQuotientError, getRootError } from './error-bounds';
import { evaluateExact, isDeterminedByFloat, isKnownInexact } from './evaluate-exact';
import { evaluatePrecise } from './evaluate-precise';
import { createRationalExact, getExactAsRational, type Exact } from './exact';
import type { Expression, Operation, PreciseValue } from './expression';
import { convertIntegerToFloat, getNumericSign, getPowerOfTen, type Sign } from './integer';
import { convertRationalToFloat, createRational } from './rational';
import { getSumSign } from './term-sum';

// Reading a member of a global costs as much as a call on Hermes, so the arithmetic uses these.
const { EPSILON, MIN_VALUE, isFinite, isInteger } = Number;
const { abs, fround } = Math;

/** Approximate values that differ by less than this fraction are equal. */
const APPROXIMATE_TOLERANCE = 1e-9;
/** The relative error assumed for an approximate input. */
const INPUT_ERROR = 16 * EPSILON;
/**
 * An approximate value up to this many times its error bound reads 0. The bound is too low after
 * several transforms, because a stored value does not record the error that it came with.
 */
const NOISE_FACTOR = 256;
/** The relative error above which `toNumber` evaluates the expression again with more digits. */
const MAX_RESULT_ERROR = 1e-13;
/** The same threshold for a divisor or radicand, whose error the result would amplify. */
export const MAX_OPERAND_ERROR = 1e-6;

/**
 * A real number: a float with an error bound, computed at once, and the expression behind it,
 * from which the exact form or more digits are computed when the float cannot decide.
 * Division by zero and the root of a negative number give a value that is not `isDefined()`.
 */
export class Real implements Expression {
  static readonly ZERO = Real.fromInteger(0);
  static readonly ONE = Real.fromInteger(1);
  static readonly TWO = Real.fromInteger(2);
  static readonly PI = new Real('pi', null, null, Math.PI, EPSILON, false);
  static readonly UNDEFINED = Real.fromFloat(NaN);

  /** True when π occurs in the expression outside the arguments of trigonometric functions. */
  readonly hasPi: boolean;
  expand?: () => Real;
  exactCache: Exact | null | undefined;
  preciseCache: PreciseValue | undefined;

  private constructor(
    readonly operation: Operation,
    readonly left: Real | null,
    readonly right: Real | null,
    readonly float: number,
    readonly error: number,
    readonly isApproximate: boolean,
    readonly decimalCount = UNKNOWN_DECIMAL_COUNT,
  ) {
    this.exactCache = undefined;
    this.hasPi =
      left === null
        ? operation === 'pi'
        : (left.hasPi || right?.hasPi === true) &&
          operation !== 'sine' &&
          operation !== 'direction';
  }

  static fromInteger(value: number | bigint): Real {
    const float = typeof value === 'number' ? value : convertIntegerToFloat(value);
    if (Number.isSafeInteger(float))
      return new Real('constant', null, null, float + 0, 0, false, 0);
    const real = new Real('constant', null, null, float, getRoundingError(float), false, 0);
    real.exactCache = createRationalExact(createRational(BigInt(value)));
    return real;
  }

  /** digits · 10^−decimalCount, for an integer `digits`. */
  static fromDecimal(digits: number | bigint, decimalCount: number): Real {
    if (decimalCount === 0) return Real.fromInteger(digits);
    const integer = typeof digits === 'number' ? digits : convertIntegerToFloat(digits);
    const scale = getDecimalScale(decimalCount);
    const float = integer / scale + 0;
    const isExact = integer === 0 || (areShortFloats(float, scale) && float * scale === integer);
    const error = isExact ? 0 : getRoundingError(float);
    const operation = isExact ? 'constant' : 'decimal';
    const real = new Real(operation, null, null, float, error, false, decimalCount);
    return isDeterminedByFloat(real) ? real : Real.fromRatio(digits, getPowerOfTen(decimalCount));
  }

  /**
   * The value of `expand()`, which is called only when `float` and its positive `error` do not
   * suffice. That value must be defined and contain no π. `expand` must cache it.
   */
  static defer(float: number, error: number, isApproximate: boolean, expand: () => Real): Real {
    const real = new Real('deferred', null, null, float, error, isApproximate);
    real.expand = expand;
    return real;
  }

  static fromRatio(numerator: number | bigint, denominator: number | bigint): Real {
    return Real.fromInteger(numerator).divide(Real.fromInteger(denominator));
  }

  /** An approximate value. Everything computed from it is approximate too. */
  static fromFloat(value: number): Real {
    return new Real('constant', null, null, value, abs(value) * INPUT_ERROR, true);
  }

  /** The result of `operation`. One that `float` represents without error becomes a constant. */
  static fromOperation(
    operation: Operation,
    left: Real,
    right: Real | null,
    float: number,
    error: number,
    decimalCount = UNKNOWN_DECIMAL_COUNT,
  ): Real {
    if (!isFinite(float)) return Real.UNDEFINED;
    const isApproximate = left.isApproximate || right?.isApproximate === true;
    // Adding zero turns −0 into 0.
    if (error === 0) {
      const leastDecimalCount = !isApproximate && isInteger(float) ? 0 : decimalCount;
      return new Real('constant', null, null, float + 0, 0, isApproximate, leastDecimalCount);
    }
    const real = new Real(operation, left, right, float + 0, error, isApproximate, decimalCount);
    const hasInexactOperand = left.exactCache === null || right?.exactCache === null;
    if (isKnownInexact(operation, hasInexactOperand, real.float, error)) real.exactCache = null;
    return real;
  }

  static sum(values: readonly Real[]): Real {
    return values.reduce((total, value) => total.add(value), Real.ZERO);
  }

  add(other: Real): Real {
    if (this.isConstant(0)) return other;
    return other.isConstant(0) ? this : this.createSum('add', other, other.float);
  }

  subtract(other: Real): Real {
    if (other.isConstant(0)) return this;
    if (other === this && !this.isApproximate) return Real.ZERO;
    return this.createSum('subtract', other, -other.float);
  }

  multiply(other: Real): Real {
    if (this.isConstant(1)) return other;
    if (other.isConstant(1)) return this;
    return other === this ? this.square() : this.createProduct('multiply', other, other);
  }

  square(): Real {
    if (this.operation === 'root' && this.left !== null) return this.left;
    return this.createProduct('square', null, this);
  }

  divide(other: Real): Real {
    if (other.isConstant(1)) return this;
    if (other.isZero()) return Real.UNDEFINED;
    if (other === this && !this.isApproximate) return Real.ONE;
    const divisor = other.getEstimate();
    const quotient = this.float / divisor.float;
    const isExact =
      areShortFloats(quotient, divisor.float) && quotient * divisor.float === this.float;
    const error =
      getQuotientError(this.float, this.error, divisor.float, divisor.error) +
      (isExact || this.float === 0 ? 0 : getRoundingError(quotient));
    const decimalCount = other.isConstant(2) ? this.decimalCount + 1 : UNKNOWN_DECIMAL_COUNT;
    return Real.fromOperation('divide', this, other, quotient, error, decimalCount);
  }

  negate(): Real {
    return Real.fromOperation('negate', this, null, -this.float, this.error, this.decimalCount);
  }

  abs(): Real {
    const sign = this.isApproximate ? this.float : this.getSign();
    return sign < 0 ? this.negate() : this;
  }

  sqrt(): Real {
    const sign = this.getSign();
    if (sign < 0 || !this.isDefined()) return Real.UNDEFINED;
    if (sign === 0) return this.isApproximate ? Real.fromFloat(0) : Real.ZERO;
    if (this.operation === 'square' && this.left !== null) return this.left.abs();
    const radicand = this.getEstimate();
    const root = Math.sqrt(radicand.float);
    const isExact = areShortFloats(root, root) && root * root === radicand.float;
    const error =
      getRootError(radicand.float, radicand.error) + (isExact ? 0 : getRoundingError(root));
    return Real.fromOperation('root', this, null, root, error);
  }

  isDefined(): boolean {
    return isFinite(this.float);
  }

  /** Zero for an undefined value. */
  getSign(): Sign {
    if (this.isApproximate) {
      return abs(this.float) > this.getTolerance() ? getNumericSign(this.float) : 0;
    }
    if (abs(this.float) > this.error || this.error === 0) return getNumericSign(this.float);
    // Zero is within the error bound, which has room for only one such decimal.
    if (isDeterminedByFloat(this)) return 0;
    if (this.exactCache?.nestedRoots.length === 0) return getSumSign(this.exactCache.terms);
    // More digits cost the same for any operands, and an exact form of large ones costs far more.
    const { float, error } = evaluatePrecise(this);
    if (abs(float) > error) return getNumericSign(float);
    const exact = evaluateExact(this);
    return exact?.nestedRoots.length === 0 ? getSumSign(exact.terms) : 0;
  }

  isZero(): boolean {
    return this.getSign() === 0 && this.isDefined();
  }

  /** True for zero, and for an approximate value that is only rounding noise. */
  isDisplayedAsZero(): boolean {
    return this.isApproximate ? abs(this.float) <= NOISE_FACTOR * this.error : this.isZero();
  }

  compareTo(other: Real): Sign {
    const difference = this.float - other.float;
    const tolerance = APPROXIMATE_TOLERANCE * (abs(this.float) + abs(other.float));
    const margin = this.error + other.error + tolerance;
    if (difference > margin) return 1;
    if (difference < -margin) return -1;
    return this.subtract(other).getSign();
  }

  equals(other: Real): boolean {
    return this.compareTo(other) === 0 && this.isDefined() && other.isDefined();
  }

  /** The value to at least 13 significant digits, however much `float` lost to cancellation. */
  toNumber(): number {
    if (this.error <= abs(this.float) * MAX_RESULT_ERROR || !this.isDefined()) return this.float;
    return this.toNearestNumber();
  }

  /** The value to the last bit or two of a float. It is slower than `toNumber`. */
  toNearestNumber(): number {
    if (this.operation === 'constant' || !this.isDefined()) return this.float;
    if (this.isDisplayedAsZero()) return 0;
    const rational = getExactAsRational(this.exactCache ?? null);
    if (rational !== null) return convertRationalToFloat(rational);
    const precise = evaluatePrecise(this);
    return precise.error < this.error ? precise.float : this.float;
  }

  toInteger(): number | null {
    const integer = Math.round(this.toNumber()) + 0;
    return Number.isSafeInteger(integer) && this.equals(Real.fromInteger(integer)) ? integer : null;
  }

  getExact(): Exact | null {
    return evaluateExact(this);
  }

  /** A float and error bound that are accurate enough to divide by or to take the root of. */
  getEstimate(): { readonly float: number; readonly error: number } {
    if (this.isApproximate || this.error <= abs(this.float) * MAX_OPERAND_ERROR) return this;
    const float = this.toNumber();
    return { float, error: 2 * getRoundingError(float) };
  }

  private isConstant(value: number): boolean {
    return this.float === value && this.error === 0 && !this.isApproximate;
  }

  /** The magnitude up to which an approximate value counts as zero. */
  private getTolerance(): number {
    const isSum = this.operation === 'add' || this.operation === 'subtract';
    const operandMagnitude = isSum && this.left !== null ? abs(this.left.float) : 0;
    return Math.max(this.error, operandMagnitude * APPROXIMATE_TOLERANCE);
  }

  /** Knuth's TwoSum gives the rounding error of the addition exactly. */
  private createSum(operation: Operation, other: Real, addend: number): Real {
    const sum = this.float + addend;
    const roundedAddend = sum - this.float;
    const roundingError = this.float - (sum - roundedAddend) + (addend - roundedAddend);
    const error = (this.error + other.error + abs(roundingError)) * (1 + 4 * EPSILON);
    const decimalCount =
      this.decimalCount > other.decimalCount ? this.decimalCount : other.decimalCount;
    return Real.fromOperation(operation, this, other, sum, error, decimalCount);
  }

  private createProduct(operation: Operation, right: Real | null, factor: Real): Real {
    const product = this.float * factor.float;
    const isExact =
      areShortFloats(this.float, factor.float) || this.float === 0 || factor.float === 0;
    const error =
      getProductError(this.float, this.error, factor.float, factor.error) +
      (isExact ? 0 : getRoundingError(product));
    const decimalCount = this.decimalCount + factor.decimalCount;
    return Real.fromOperation(operation, this, right, product, error, decimalCount);
  }
}

/** Twice the error of rounding to `value`; the excess covers the rounding of the bounds themselves. */
export function getRoundingError(value: number): number {
  return abs(value) * EPSILON + MIN_VALUE;
}

/** True when both have at most 24 significant bits, so that their product is exact. */
function areShortFloats(a: number, b: number): boolean {
  return fround(a) === a && fround(b) === b;
}
