import { clampNumber } from '../figures/clamp';
import { getDirectionDegrees, getLength, normalizeDegrees } from '../figures/vector';
import { roundToStoredValue } from '../input/stored-value';
import { MAX_LENGTH } from '../model/limits';
import type { HandleDrag } from './shape-definition';

const FULL_TURN_DEGREES = 360;
/** Absorbs the rounding of a bound that is a multiple of the step. */
const STEP_TOLERANCE = 1e-9;
/** A step such as 0.25 has digits beyond its first significant one. */
const STEP_DIGIT_COUNT = 3;

/** The pointer's distance from the centre, strictly between `minimum` and `maximum`. */
export function getDraggedRadius(
  drag: HandleDrag,
  minimum = 0,
  maximum = MAX_LENGTH,
): string | null {
  return roundBetween(getLength(drag.position), drag.lengthStep, minimum, maximum);
}

export function getDraggedLength(length: number, drag: HandleDrag): string | null {
  return roundBetween(length, drag.lengthStep, 0, MAX_LENGTH);
}

/** The pointer's direction from the centre, strictly between 0° and 360°. */
export function getDraggedAngle(drag: HandleDrag): string | null {
  const degrees = normalizeDegrees(getDirectionDegrees(drag.position));
  return roundBetween(degrees, drag.angleStep, 0, FULL_TURN_DEGREES);
}

/** Returns null when no multiple of `step` lies strictly between `minimum` and `maximum`. */
function roundBetween(
  value: number,
  step: number,
  minimum: number,
  maximum: number,
): string | null {
  const minMultiple = Math.floor(minimum / step + STEP_TOLERANCE) + 1;
  const maxMultiple = Math.ceil(maximum / step - STEP_TOLERANCE) - 1;
  if (minMultiple > maxMultiple) return null;
  const multiple = clampNumber(Math.round(value / step), minMultiple, maxMultiple);
  const decimalCount = Math.max(0, STEP_DIGIT_COUNT - Math.floor(Math.log10(step)));
  return roundToStoredValue(multiple * step, decimalCount);
}
