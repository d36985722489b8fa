import { z } from 'zod';
import { isStoredValueValid, parseStoredValue } from '../../geometry/input/stored-value';
import {
  MAX_LABEL_SIZE,
  MAX_LINE_WIDTH,
  MAX_POLYGON_VERTEX_COUNT,
  MAX_REGION_PART_COUNT,
  MIN_LABEL_SIZE,
  MIN_LINE_WIDTH,
} from '../../geometry/model/limits';
import {
  OVERLAY_KEYS,
  REGION_OPERATIONS,
  SHAPE_MODES,
  SHAPE_TYPES,
  isRegion,
  type Shape,
  type StoredValue,
} from '../../geometry/model/shape';
import { isVertexShapeType, VERTEX_COUNT_RANGES } from '../../geometry/model/vertex-shapes';

/** Far above what any text field accepts; it only bounds the cost of laying a text out. */
const MAX_TEXT_LENGTH = 1000;
const MAX_LABEL_OFFSET = 1e6;
/** Above the largest area, and small enough that no formula overflows. */
const MAX_MAGNITUDE = 1e15;
/** A smaller quantity underflows when it is cubed, and has too many digits for `toFixed`. */
const MIN_QUANTITY = 1e-90;

function isStoredValue(value: unknown): boolean {
  if (typeof value !== 'string' && typeof value !== 'number') return false;
  return isStoredValueValid(value) && Math.abs(parseStoredValue(value).float) <= MAX_MAGNITUDE;
}

function isNotUnderflowing(value: StoredValue): boolean {
  const magnitude = Math.abs(parseStoredValue(value).float);
  return magnitude === 0 || magnitude >= MIN_QUANTITY;
}

function hasValidVertexCount({ type, vertices }: Shape): boolean {
  if (!isVertexShapeType(type)) return vertices.length === 0;
  const { min, max } = VERTEX_COUNT_RANGES[type];
  return vertices.length >= min && vertices.length <= max;
}

/** An id is part of a storage key, a route and a file name. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

const textSchema = z.string().max(MAX_TEXT_LENGTH);
const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
const lineWidthSchema = z.number().min(MIN_LINE_WIDTH).max(MAX_LINE_WIDTH);
const labelOffsetSchema = z.number().min(-MAX_LABEL_OFFSET).max(MAX_LABEL_OFFSET);
const storedValueSchema = z.custom<StoredValue>(isStoredValue);
const quantitiesSchema = z.record(z.string(), storedValueSchema.refine(isNotUnderflowing));
const pointSchema = z.object({ x: storedValueSchema, y: storedValueSchema });

const styleSchema = z.object({
  strokeColor: colorSchema,
  strokeWidth: lineWidthSchema,
  isDashed: z.boolean(),
  fillColor: colorSchema.nullable(),
  overlayColor: colorSchema,
  overlayWidth: lineWidthSchema,
  annotationColor: colorSchema,
  annotationWidth: lineWidthSchema,
  annotationSize: z.number().min(MIN_LABEL_SIZE).max(MAX_LABEL_SIZE),
});

const labelOverrideSchema = z.object({
  offset: z.object({ x: labelOffsetSchema, y: labelOffsetSchema }).optional(),
  isHidden: z.boolean().optional(),
  text: textSchema.optional(),
});

const shapeFieldsSchema = z.object({
  id: idSchema,
  type: z.enum(SHAPE_TYPES),
  mode: z.enum(SHAPE_MODES),
  label: textSchema.nullable(),
  givens: quantitiesSchema,
  convertedInputs: z.record(z.string(), textSchema),
  variant: textSchema.nullable(),
  solutionIndex: z.int().min(0),
  assumedValues: quantitiesSchema,
  vertices: z.array(pointSchema),
  vertexNames: z.array(textSchema).max(MAX_POLYGON_VERTEX_COUNT).nullable(),
  parts: z
    .array(z.object({ shapeId: idSchema, operation: z.enum(REGION_OPERATIONS) }))
    .max(MAX_REGION_PART_COUNT),
  transform: z.object({
    position: pointSchema,
    rotation: storedValueSchema,
    isReflected: z.boolean(),
  }),
  style: styleSchema,
  overlays: z.array(z.enum(OVERLAY_KEYS)).max(OVERLAY_KEYS.length),
  overlayVertexIndexes: z.partialRecord(z.enum(OVERLAY_KEYS), z.int().min(0).max(2).optional()),
  labelOverrides: z.record(z.string(), labelOverrideSchema),
});

export const shapeSchema: z.ZodType<Shape> = shapeFieldsSchema
  .refine(hasValidVertexCount, { path: ['vertices'] })
  .refine((shape) => isRegion(shape) || shape.parts.length === 0, { path: ['parts'] });
