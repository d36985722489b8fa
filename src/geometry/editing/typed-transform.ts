import { Real } from '../exact/real';
import { getBoundsCenter, getBoundsSize } from '../figures/bounds';
import type { Bounds, Figure, RealPoint } from '../figures/figure';
import { areRealPointsEqual, parseStoredPoint, subtractRealPoints } from '../figures/real-vector';
import { parseStoredValue, roundToStoredValue } from '../input/stored-value';
import type { Shape, StoredPoint, StoredValue } from '../model/shape';
import { reflectShape, rotateShape, scaleShape, translateShape } from './shape-transforms';

/** The decimal places of the anchor of a region whose size is between 1 and 10. */
const ANCHOR_DECIMAL_COUNT = 6;

/** A null coordinate puts the axis through the figure's anchor. */
export type ReflectionAxis =
  | { readonly kind: 'vertical'; readonly x: StoredValue | null }
  | { readonly kind: 'horizontal'; readonly y: StoredValue | null }
  | { readonly kind: 'line'; readonly start: StoredPoint; readonly end: StoredPoint };

/** `position` moves the figure's anchor to `point`. A null `center` is the anchor. */
export type TypedTransform =
  | { readonly kind: 'position'; readonly point: StoredPoint }
  | { readonly kind: 'translate'; readonly offset: StoredPoint }
  | { readonly kind: 'rotate'; readonly degrees: StoredValue; readonly center: StoredPoint | null }
  | { readonly kind: 'reflect'; readonly axis: ReflectionAxis }
  | { readonly kind: 'scale'; readonly factor: StoredValue; readonly center: StoredPoint | null };

/** The point that stands for the figure's position: its centre, first vertex, or a region’s bounds centre. */
export function getAnchor(figure: Figure): RealPoint {
  return figure.center ?? figure.vertices[0]?.position ?? roundBoundsCenter(figure.bounds);
}

/** A decimal, because an approximate anchor would make every part that rotates about it approximate. */
function roundBoundsCenter(bounds: Bounds): RealPoint {
  const decimalCount = ANCHOR_DECIMAL_COUNT - Math.floor(Math.log10(getBoundsSize(bounds) || 1));
  const { x, y } = getBoundsCenter(bounds);
  return parseStoredPoint({
    x: roundToStoredValue(x, decimalCount),
    y: roundToStoredValue(y, decimalCount),
  });
}

/** The message for a transform that would collapse the figure or has no axis, else null. */
export function getTransformError(transform: TypedTransform): string | null {
  if (transform.kind === 'scale' && parseStoredValue(transform.factor).isZero()) {
    return 'The scale factor can’t be 0';
  }
  if (transform.kind !== 'reflect' || transform.axis.kind !== 'line') return null;
  const { start, end } = transform.axis;
  return areRealPointsEqual(parseStoredPoint(start), parseStoredPoint(end))
    ? 'The mirror line needs two different points'
    : null;
}

/** `anchor` differs from the figure's own when the parts of a region move as one. */
export function applyTypedTransform(
  figure: Figure,
  transform: TypedTransform,
  anchor = getAnchor(figure),
): Shape {
  const { shape } = figure;
  const parseCenter = (center: StoredPoint | null): RealPoint =>
    center ? parseStoredPoint(center) : anchor;
  switch (transform.kind) {
    case 'position':
      return translateShape(shape, subtractRealPoints(parseStoredPoint(transform.point), anchor));
    case 'translate':
      return translateShape(shape, parseStoredPoint(transform.offset));
    case 'rotate':
      return rotateShape(shape, parseStoredValue(transform.degrees), parseCenter(transform.center));
    case 'reflect':
      return reflectShape(shape, ...getAxisPoints(transform.axis, anchor));
    case 'scale':
      return scaleShape(shape, parseStoredValue(transform.factor), parseCenter(transform.center));
  }
}

function getAxisPoints(axis: ReflectionAxis, anchor: RealPoint): [RealPoint, RealPoint] {
  switch (axis.kind) {
    case 'vertical': {
      const x = axis.x === null ? anchor.x : parseStoredValue(axis.x);
      return [
        { x, y: Real.ZERO },
        { x, y: Real.ONE },
      ];
    }
    case 'horizontal': {
      const y = axis.y === null ? anchor.y : parseStoredValue(axis.y);
      return [
        { x: Real.ZERO, y },
        { x: Real.ONE, y },
      ];
    }
    case 'line':
      return [parseStoredPoint(axis.start), parseStoredPoint(axis.end)];
  }
}
