import { Real } from '../exact/real';
import { STRAIGHT_ANGLE, arctan2Degrees } from '../exact/trigonometry';
import type { RealPoint } from '../figures/figure';
import {
  addRealPoints,
  areRealPointsEqual,
  isExactPoint,
  parseStoredPoint,
  projectOntoRealLine,
  scaleRealPoint,
  subtractRealPoints,
  toStoredPoint,
} from '../figures/real-vector';
import { toWorldPoint } from '../figures/transform';
import { parseStoredValue, toStoredValue } from '../input/stored-value';
import { IDENTITY_TRANSFORM } from '../model/shape';
import type { Shape, ShapeTransform, StoredValue } from '../model/shape';
import { scaleGivens } from '../shapes/scale-givens';

export function translateShape(shape: Shape, offset: RealPoint): Shape {
  return updateTransform(shape, {
    position: toStoredPoint(addRealPoints(getPosition(shape), offset)),
  });
}

/** Rotates counterclockwise by `degrees` about the world point `center`. */
export function rotateShape(shape: Shape, degrees: Real, center: RealPoint): Shape {
  const rotation = toStoredRotation(getRotation(shape).add(degrees));
  const position = getPosition(shape);
  if (areRealPointsEqual(position, center)) return updateTransform(shape, { rotation });
  const turn = { ...IDENTITY_TRANSFORM, rotation: toStoredValue(degrees) };
  const offset = toWorldPoint(turn, subtractRealPoints(position, center));
  return updateTransform(shape, {
    rotation,
    position: toStoredPoint(addRealPoints(center, offset)),
  });
}

/** Reflects across the line through the distinct world points `start` and `end`. */
export function reflectShape(shape: Shape, start: RealPoint, end: RealPoint): Shape {
  const reflectPoint = (point: RealPoint): RealPoint =>
    subtractRealPoints(scaleRealPoint(projectOntoRealLine(point, start, end), Real.TWO), point);
  // Mirrored coordinates can be exact where the line's angle is not, as with y = 2x.
  const vertices = shape.vertices.map((vertex) =>
    toStoredPoint(reflectPoint(toWorldPoint(shape.transform, parseStoredPoint(vertex)))),
  );
  if (vertices.length > 0 && vertices.every(isExactPoint)) {
    return { ...shape, vertices, transform: IDENTITY_TRANSFORM };
  }
  const { x, y } = subtractRealPoints(end, start);
  const doubleAngle = arctan2Degrees(
    x.multiply(y).multiply(Real.TWO),
    x.square().subtract(y.square()),
  );
  return updateTransform(shape, {
    position: toStoredPoint(reflectPoint(getPosition(shape))),
    rotation: toStoredRotation(doubleAngle.subtract(getRotation(shape))),
    isReflected: !shape.transform.isReflected,
  });
}

/** Enlarges by the non-zero `factor` from the world point `center`. */
export function scaleShape(shape: Shape, factor: Real, center: RealPoint): Shape {
  const magnitude = factor.abs();
  const offset = scaleRealPoint(subtractRealPoints(getPosition(shape), center), factor);
  const vertices = shape.vertices.map((vertex) =>
    toStoredPoint(scaleRealPoint(parseStoredPoint(vertex), magnitude)),
  );
  const addedRotation = factor.getSign() < 0 ? STRAIGHT_ANGLE : Real.ZERO;
  return updateTransform(
    { ...scaleGivens(shape, magnitude), vertices },
    {
      position: toStoredPoint(addRealPoints(center, offset)),
      rotation: toStoredRotation(getRotation(shape).add(addedRotation)),
    },
  );
}

export function getPosition(shape: Shape): RealPoint {
  return parseStoredPoint(shape.transform.position);
}

export function getRotation(shape: Shape): Real {
  return parseStoredValue(shape.transform.rotation);
}

function updateTransform(shape: Shape, changes: Partial<ShapeTransform>): Shape {
  return { ...shape, transform: { ...shape.transform, ...changes } };
}

/** Removes whole turns. */
function toStoredRotation(degrees: Real): StoredValue {
  return toStoredValue(degrees.subtract(Real.fromInteger(360 * Math.floor(degrees.float / 360))));
}
