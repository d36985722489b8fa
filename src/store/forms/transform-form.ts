import {
  applyTypedTransform,
  getAnchor,
  getTransformError,
} from '../../geometry/editing/typed-transform';
import type { ReflectionAxis, TypedTransform } from '../../geometry/editing/typed-transform';
import type { Figure } from '../../geometry/figures/figure';
import { resolveFigure } from '../../geometry/figures/resolve-figures';
import type { StoredPoint } from '../../geometry/model/shape';
import { findShapeError } from '../editor/drawing-limits';
import { COORDINATE_RULE, FACTOR_RULE, ROTATION_RULE } from './field-rules';
import type { GetStoredValue, ValueField } from './value-form';

export interface TransformChoice {
  readonly kind: TypedTransform['kind'];
  /** Applies to a reflection. */
  readonly axisKind: ReflectionAxis['kind'];
}

type FieldList = readonly [ValueField, ...ValueField[]];

const ORIGIN: StoredPoint = { x: '0', y: '0' };

/** The fields of `choice`. Those of a position, centre or mirror line default to `anchor`. */
export function getTransformFields(
  { kind, axisKind }: TransformChoice,
  anchor: StoredPoint,
): FieldList {
  const centerFields = createPointFields('center', 'Centre x', 'Centre y', anchor);
  switch (kind) {
    case 'position':
      return createPointFields('position', 'x', 'y', anchor);
    case 'translate':
      return createPointFields('offset', 'Right by', 'Up by', ORIGIN);
    case 'rotate':
      return [{ name: 'degrees', label: 'Angle', rule: ROTATION_RULE }, ...centerFields];
    case 'scale':
      return [{ name: 'factor', label: 'Factor', rule: FACTOR_RULE }, ...centerFields];
    case 'reflect':
      return getAxisFields(axisKind, anchor);
  }
}

export function createTransform(
  { kind, axisKind }: TransformChoice,
  anchor: StoredPoint,
  getValue: GetStoredValue,
): TypedTransform {
  switch (kind) {
    case 'position':
      return { kind, point: getPoint('position', getValue) };
    case 'translate':
      return { kind, offset: getPoint('offset', getValue) };
    case 'rotate':
      return { kind, degrees: getValue('degrees'), center: getCenter(anchor, getValue) };
    case 'scale':
      return { kind, factor: getValue('factor'), center: getCenter(anchor, getValue) };
    case 'reflect':
      return { kind, axis: getAxis(axisKind, anchor, getValue) };
  }
}

export type TransformPreview =
  | { readonly status: 'valid'; readonly images: readonly Figure[] }
  | { readonly status: 'invalid'; readonly message: string };

/** `originals` are the figures that move with `figure`: itself, or the parts of a region. */
export function previewTransform(
  figure: Figure,
  originals: readonly Figure[],
  transform: TypedTransform,
): TransformPreview {
  const transformError = getTransformError(transform);
  if (transformError !== null) return { status: 'invalid', message: transformError };
  const anchor = getAnchor(figure);
  const shapes = originals.map((original) => applyTypedTransform(original, transform, anchor));
  const [message] = shapes.flatMap((shape) => findShapeError(shape) ?? []);
  return message === undefined
    ? { status: 'valid', images: shapes.map((shape) => resolveFigure(shape)) }
    : { status: 'invalid', message };
}

function createPointFields(
  prefix: string,
  xLabel: string,
  yLabel: string,
  defaultPoint: StoredPoint,
): readonly [ValueField, ValueField] {
  return [
    { name: `${prefix}X`, label: xLabel, rule: COORDINATE_RULE, defaultValue: defaultPoint.x },
    { name: `${prefix}Y`, label: yLabel, rule: COORDINATE_RULE, defaultValue: defaultPoint.y },
  ];
}

function getAxisFields(axisKind: ReflectionAxis['kind'], anchor: StoredPoint): FieldList {
  const [xField, yField] = createPointFields('axis', 'In the line x =', 'In the line y =', anchor);
  if (axisKind !== 'line') return [axisKind === 'vertical' ? xField : yField];
  return [
    ...createPointFields('start', 'First point x', 'First point y', ORIGIN),
    ...createPointFields('end', 'Second point x', 'Second point y', { x: '1', y: '1' }),
  ];
}

function getPoint(prefix: string, getValue: GetStoredValue): StoredPoint {
  return { x: getValue(`${prefix}X`), y: getValue(`${prefix}Y`) };
}

/** The default centre is null, because the stored form of the anchor can be approximate. */
function getCenter(anchor: StoredPoint, getValue: GetStoredValue): StoredPoint | null {
  const center = getPoint('center', getValue);
  return center.x === anchor.x && center.y === anchor.y ? null : center;
}

function getAxis(
  kind: ReflectionAxis['kind'],
  anchor: StoredPoint,
  getValue: GetStoredValue,
): ReflectionAxis {
  switch (kind) {
    case 'vertical':
      return { kind, x: getValue('axisX') === anchor.x ? null : getValue('axisX') };
    case 'horizontal':
      return { kind, y: getValue('axisY') === anchor.y ? null : getValue('axisY') };
    case 'line':
      return { kind, start: getPoint('start', getValue), end: getPoint('end', getValue) };
  }
}
