import { Real } from '../exact/real';
import { RIGHT_ANGLE, cosDegrees, sinDegrees } from '../exact/trigonometry';
import { parseStoredValue } from '../input/stored-value';
import type { ShapeTransform } from '../model/shape';
import type { ArcEdge, Edge, RealPoint } from './figure';
import { IdentityCache } from './identity-cache';
import type { Matrix } from './matrix';
import { memoizeByIdentity } from './memoize';
import { addRealPoints, parseStoredPoint, subtractRealPoints } from './real-vector';

export type PointMapper = (point: RealPoint) => RealPoint;

/** A parsed transform. A null member is the identity, and costs no arithmetic. */
interface ParsedTransform {
  readonly translation: RealPoint | null;
  readonly rotation: { readonly cosine: Real; readonly sine: Real } | null;
}

/** A local point under the transform that last mapped it. */
interface MappedPoint {
  transform: ShapeTransform;
  /** Reflected and rotated, but not translated. */
  orientedPoint: RealPoint;
  worldPoint: RealPoint;
}

const mappedPoints = new IdentityCache<RealPoint, MappedPoint>();

const parseTransform = memoizeByIdentity((transform: ShapeTransform): ParsedTransform => {
  const position = parseStoredPoint(transform.position);
  const degrees = parseStoredValue(transform.rotation);
  return {
    translation: position.x.isZero() && position.y.isZero() ? null : position,
    rotation: degrees.isZero() ? null : { cosine: cosDegrees(degrees), sine: sinDegrees(degrees) },
  };
});

export function isIdentityTransform(transform: ShapeTransform): boolean {
  const { translation, rotation } = parseTransform(transform);
  return translation === null && rotation === null && !transform.isReflected;
}

/** `toWorldPoint` in floats. */
export function getWorldMatrix(transform: ShapeTransform): Matrix {
  const { translation, rotation } = parseTransform(transform);
  const cosine = rotation?.cosine.float ?? 1;
  const sine = rotation?.sine.float ?? 0;
  const reflection = transform.isReflected ? -1 : 1;
  return {
    xx: cosine,
    xy: -sine * reflection,
    yx: sine,
    yy: cosine * reflection,
    offsetX: translation?.x.float ?? 0,
    offsetY: translation?.y.float ?? 0,
  };
}

/** The number of right angles in `degrees`, or null when it is not a whole number. */
export function countQuarterTurns(degrees: Real): number | null {
  return degrees.divide(RIGHT_ANGLE).toInteger();
}

export function toWorldPoint(transform: ShapeTransform, localPoint: RealPoint): RealPoint {
  const parsedTransform = parseTransform(transform);
  return translatePoint(parsedTransform, orientPoint(transform, parsedTransform, localPoint));
}

/**
 * `toWorldPoint` with a cache. A vertex is mapped once for its edges and its handle, keeps
 * its world point while another vertex is dragged, and is not rotated again while its shape moves.
 */
export function createPointMapper(transform: ShapeTransform): PointMapper {
  const parsedTransform = parseTransform(transform);
  return (localPoint) => {
    const entry = mappedPoints.get(localPoint);
    if (entry?.transform === transform) return entry.worldPoint;
    const hasSameOrientation =
      entry?.transform.rotation === transform.rotation &&
      entry.transform.isReflected === transform.isReflected;
    const orientedPoint = hasSameOrientation
      ? entry.orientedPoint
      : orientPoint(transform, parsedTransform, localPoint);
    const worldPoint = translatePoint(parsedTransform, orientedPoint);
    if (entry === undefined) mappedPoints.set(localPoint, { transform, orientedPoint, worldPoint });
    else {
      entry.transform = transform;
      entry.orientedPoint = orientedPoint;
      entry.worldPoint = worldPoint;
    }
    return worldPoint;
  };
}

function orientPoint(
  { isReflected }: ShapeTransform,
  { rotation }: ParsedTransform,
  localPoint: RealPoint,
): RealPoint {
  const point = isReflected ? reflectPoint(localPoint) : localPoint;
  return rotation ? rotatePoint(point, rotation.cosine, rotation.sine) : point;
}

function translatePoint({ translation }: ParsedTransform, point: RealPoint): RealPoint {
  return translation ? addRealPoints(point, translation) : point;
}

export function toLocalPoint(transform: ShapeTransform, worldPoint: RealPoint): RealPoint {
  const { translation, rotation } = parseTransform(transform);
  let point = translation ? subtractRealPoints(worldPoint, translation) : worldPoint;
  if (rotation) point = rotatePoint(point, rotation.cosine, rotation.sine.negate());
  return transform.isReflected ? reflectPoint(point) : point;
}

/** `mapPoint` is `toWorldPoint` for `transform`; the caller may cache it. */
export function toWorldEdge(
  transform: ShapeTransform,
  edge: Edge,
  mapPoint: PointMapper = (point) => toWorldPoint(transform, point),
): Edge {
  switch (edge.kind) {
    case 'line':
      return { kind: 'line', start: mapPoint(edge.start), end: mapPoint(edge.end) };
    case 'arc':
      return toWorldArc(transform, edge, mapPoint);
    case 'ellipse':
      return {
        ...edge,
        center: mapPoint(edge.center),
        rotationDegrees: reflectAngle(transform, edge.rotationDegrees).add(
          parseStoredValue(transform.rotation),
        ),
      };
  }
}

function toWorldArc(transform: ShapeTransform, arc: ArcEdge, mapPoint: PointMapper): ArcEdge {
  return {
    kind: 'arc',
    start: mapPoint(arc.start),
    end: mapPoint(arc.end),
    center: mapPoint(arc.center),
    radius: arc.radius,
    sweepDegrees: reflectAngle(transform, arc.sweepDegrees),
  };
}

function reflectAngle(transform: ShapeTransform, degrees: Real): Real {
  return transform.isReflected ? degrees.negate() : degrees;
}

function reflectPoint(point: RealPoint): RealPoint {
  return { x: point.x, y: point.y.negate() };
}

function rotatePoint({ x, y }: RealPoint, cosine: Real, sine: Real): RealPoint {
  return {
    x: x.multiply(cosine).subtract(y.multiply(sine)),
    y: x.multiply(sine).add(y.multiply(cosine)),
  };
}
