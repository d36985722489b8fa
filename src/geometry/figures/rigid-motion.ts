import { parseStoredValue, toStoredValue } from '../input/stored-value';
import { IDENTITY_TRANSFORM } from '../model/shape';
import type { Shape, ShapeTransform, StoredValue } from '../model/shape';
import { haveSameFields } from './equality';
import { mapRealPoint } from './matrix';
import { parseStoredPoint, subtractRealPoints, toPoint, toStoredPoint } from './real-vector';
import { getWorldMatrix, toLocalPoint, toWorldPoint } from './transform';
import { getDistance } from './vector';

// A motion is a rotation and a translation of the world. It is held as a `ShapeTransform`.

const ROTATION_TOLERANCE_DEGREES = 1e-9;

/** The motion from `shape` to `draft`, or null when they differ in more than position and rotation. */
export function findMotion(shape: Shape, draft: Shape): ShapeTransform | null {
  if (!isMovedCopy(shape, draft)) return null;
  const rotationTransform = {
    ...IDENTITY_TRANSFORM,
    rotation: subtractRotation(draft.transform, shape.transform),
  };
  const rotatedPosition = toWorldPoint(
    rotationTransform,
    parseStoredPoint(shape.transform.position),
  );
  const offset = subtractRealPoints(parseStoredPoint(draft.transform.position), rotatedPosition);
  return { ...rotationTransform, position: toStoredPoint(offset) };
}

/** True when `motion` takes `shape` to within the distance `tolerance` of `draft`. */
export function isMovedBy(
  motion: ShapeTransform,
  shape: Shape,
  draft: Shape,
  tolerance: number,
): boolean {
  if (!isMovedCopy(shape, draft)) return false;
  const getDegrees = ({ rotation }: ShapeTransform): number => parseStoredValue(rotation).float;
  const degrees = getDegrees(shape.transform) + getDegrees(motion) - getDegrees(draft.transform);
  const position = mapRealPoint(getWorldMatrix(motion), parseStoredPoint(shape.transform.position));
  return (
    Math.abs(degrees - 360 * Math.round(degrees / 360)) <= ROTATION_TOLERANCE_DEGREES &&
    getDistance(position, toPoint(parseStoredPoint(draft.transform.position))) <= tolerance
  );
}

/** The shape that `motion` takes to `shape`. */
export function undoMotion(motion: ShapeTransform, shape: Shape): Shape {
  const { transform } = shape;
  const position = toStoredPoint(toLocalPoint(motion, parseStoredPoint(transform.position)));
  const rotation = subtractRotation(transform, motion);
  return { ...shape, transform: { ...transform, position, rotation } };
}

function isMovedCopy(shape: Shape, draft: Shape): boolean {
  return (
    haveSameFields(shape, draft, 'transform') &&
    shape.transform.isReflected === draft.transform.isReflected
  );
}

function subtractRotation(first: ShapeTransform, second: ShapeTransform): StoredValue {
  if (first.rotation === second.rotation) return IDENTITY_TRANSFORM.rotation;
  return toStoredValue(
    parseStoredValue(first.rotation).subtract(parseStoredValue(second.rotation)),
  );
}
