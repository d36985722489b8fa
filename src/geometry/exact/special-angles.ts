import {
  addExact,
  createExact,
  createRationalExact,
  getExactRoot,
  negateExact,
  type Exact,
} from './exact';
import { convertRationalToFloat, createRational, type Rational } from './rational';
import { createTermSum } from './term-sum';

/** Every special angle is a multiple of this many degrees. */
const ANGLE_RESOLUTION = 1.5;

/** Degrees to [a, b, d, c], where sin² = (a + b√d)/c. */
const SINE_SQUARES = new Map<number, readonly [bigint, bigint, bigint, bigint]>([
  [0, [0n, 0n, 1n, 1n]],
  [15, [2n, -1n, 3n, 4n]],
  [18, [3n, -1n, 5n, 8n]],
  [22.5, [2n, -1n, 2n, 4n]],
  [30, [1n, 0n, 1n, 4n]],
  [36, [5n, -1n, 5n, 8n]],
  [45, [1n, 0n, 1n, 2n]],
  [54, [3n, 1n, 5n, 8n]],
  [60, [3n, 0n, 1n, 4n]],
  [67.5, [2n, 1n, 2n, 4n]],
  [72, [5n, 1n, 5n, 8n]],
  [75, [2n, 1n, 3n, 4n]],
  [90, [1n, 0n, 1n, 1n]],
]);

const sineCache = new Map<number, Exact>();

/** The angle in [−90, 90] with the same sine. Every step is exact in floating point. */
export function reduceSineArgument(degrees: number): number {
  let reduced = degrees % 360;
  if (reduced > 180) reduced -= 360;
  else if (reduced < -180) reduced += 360;
  if (reduced > 90) return 180 - reduced;
  return reduced < -90 ? -180 - reduced : reduced;
}

/** The only special angle that can lie within `error` of `degrees`, or null. */
export function findNearbySpecialAngle(degrees: number, error: number): number | null {
  const candidate = Math.round(degrees / ANGLE_RESOLUTION) * ANGLE_RESOLUTION;
  const isNear = Math.abs(degrees - candidate) <= error;
  return isNear && SINE_SQUARES.has(Math.abs(reduceSineArgument(candidate))) ? candidate : null;
}

/** The sine of a multiple of 15°, 18° or 22.5°; null for any other angle. */
export function findSpecialSine(degrees: Rational): Exact | null {
  if (degrees.denominator > 2n) return null;
  const { numerator, denominator } = degrees;
  const reduced = reduceSineArgument(
    convertRationalToFloat({ numerator: numerator % (360n * denominator), denominator }),
  );
  const sine = findAcuteSine(Math.abs(reduced));
  return sine !== null && reduced < 0 ? negateExact(sine) : sine;
}

function findAcuteSine(degrees: number): Exact | null {
  const cachedSine = sineCache.get(degrees);
  if (cachedSine !== undefined) return cachedSine;
  const square = SINE_SQUARES.get(degrees);
  if (square === undefined) return null;
  const [a, b, d, c] = square;
  const rootPart = createExact(createTermSum(createRational(b, c), d));
  const sine = getExactRoot(addExact(createRationalExact(createRational(a, c)), rootPart));
  sineCache.set(degrees, sine);
  return sine;
}
