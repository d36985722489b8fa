import { RADIANS_PER_DEGREE } from './angle-units';
import { getDirectionError } from './error-bounds';
import { MAX_OPERAND_ERROR, Real, getRoundingError } from './real';
import { reduceSineArgument } from './special-angles';

export const RIGHT_ANGLE = Real.fromInteger(90);
export const STRAIGHT_ANGLE = Real.fromInteger(180);
export const FULL_ANGLE = Real.fromInteger(360);
/** Covers the library function and the conversion between degrees and radians. */
const ROUNDING_COUNT = 4;

export function sinDegrees(angle: Real): Real {
  const degrees = reduceSineArgument(angle.float);
  const isRational = degrees % 30 === 0 && Math.abs(degrees) !== 60;
  const roundedSine = Math.sin(degrees * RADIANS_PER_DEGREE);
  const sine = isRational ? Math.round(2 * roundedSine) / 2 : roundedSine;
  const roundingError = isRational ? 0 : ROUNDING_COUNT * getRoundingError(sine);
  const error = angle.error * RADIANS_PER_DEGREE + roundingError;
  return Real.fromOperation('sine', angle, null, sine, error);
}

export function cosDegrees(angle: Real): Real {
  return sinDegrees(RIGHT_ANGLE.subtract(angle));
}

/** Undefined at odd multiples of 90°. */
export function tanDegrees(angle: Real): Real {
  return sinDegrees(angle).divide(cosDegrees(angle));
}

/** The direction of (x, y), in (−180, 180]. It is 0 for the zero vector. */
export function arctan2Degrees(y: Real, x: Real): Real {
  if (!x.isDefined() || !y.isDefined()) return Real.UNDEFINED;
  if (y.isZero()) return Real.fromOperation('direction', y, x, x.getSign() < 0 ? 180 : 0, 0);
  const { float: floatY, error: errorY } = y.getEstimate();
  const { float: floatX, error: errorX } =
    x.error > Math.abs(floatY) * MAX_OPERAND_ERROR ? x.getEstimate() : x;
  const degrees = Math.atan2(floatY, floatX) / RADIANS_PER_DEGREE;
  const isMultipleOf45 = floatX === 0 || Math.abs(floatX) === Math.abs(floatY);
  const error =
    getDirectionError(floatY, errorY, floatX, errorX) +
    (isMultipleOf45 ? 0 : ROUNDING_COUNT * getRoundingError(degrees));
  return Real.fromOperation(
    'direction',
    y,
    x,
    isMultipleOf45 ? Math.round(degrees) : degrees,
    error,
  );
}

/** Undefined outside [−1, 1]. */
export function arcsinDegrees(sine: Real): Real {
  return arctan2Degrees(sine, getCofunction(sine));
}

/** Undefined outside [−1, 1]. */
export function arccosDegrees(cosine: Real): Real {
  return arctan2Degrees(getCofunction(cosine), cosine);
}

export function arctanDegrees(tangent: Real): Real {
  return arctan2Degrees(tangent, Real.ONE);
}

function getCofunction(value: Real): Real {
  return Real.ONE.subtract(value.square()).sqrt();
}

export function convertDegreesToRadians(degrees: Real): Real {
  return degrees.multiply(Real.PI).divide(STRAIGHT_ANGLE);
}

export function convertRadiansToDegrees(radians: Real): Real {
  return radians.multiply(STRAIGHT_ANGLE).divide(Real.PI);
}
