import { z } from 'zod';
import { getRange } from '../../geometry/formulas/compile-system';
import { parseStoredValue } from '../../geometry/input/stored-value';
import {
  BACKGROUNDS,
  DEFAULT_VIEW,
  LABEL_VISIBILITIES,
  PI_VALUES,
  SCHEMA_VERSION,
  UNITS,
  type Drawing,
} from '../../geometry/model/drawing';
import {
  MAX_DRAWING_VERTEX_COUNT,
  MAX_SHAPE_COUNT,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../geometry/model/limits';
import type { Shape } from '../../geometry/model/shape';
import { countVertices } from '../../geometry/model/vertex-shapes';
import { getShapeParameters } from '../../geometry/shapes/definitions';
import { idSchema, shapeSchema } from './shape-schema';
import { assignThumbnailFileName } from './thumbnail-files';
import { getTitleError, normalizeTitle } from './title';

const MAX_PAN = 1e9;

export const titleSchema = z
  .string()
  .overwrite(normalizeTitle)
  .refine((title) => getTitleError(title) === null);
const panSchema = z.number().min(-MAX_PAN).max(MAX_PAN);
/** One spelling per instant, so that timestamps sort as text. */
const timestampSchema = z.iso
  .datetime({ offset: true })
  .overwrite((text) => new Date(text).toJSON());

export const drawingFieldsSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  id: idSchema,
  title: titleSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  background: z.enum(BACKGROUNDS),
  unit: z.enum(UNITS),
  piValue: z.enum(PI_VALUES),
  labelVisibility: z.enum(LABEL_VISIBILITIES),
  // The remaining fields are not content, so an invalid value is reset instead of rejected.
  view: z
    .object({ zoom: z.number().min(MIN_ZOOM).max(MAX_ZOOM), panX: panSchema, panY: panSchema })
    .catch(DEFAULT_VIEW),
  baseScale: z.number().min(1e-9).max(1e9).catch(1),
  thumbnailFileName: z
    .string()
    .regex(/^[\w-]{1,100}\.png$/)
    .nullable()
    .catch(null),
});

/** Solving is too slow for every read; the geometry draws unsolvable givens as an example. */
function hasGivensInRange({ type, givens }: Shape): boolean {
  return (getShapeParameters(type)?.quantities ?? []).every((quantity) => {
    const value = givens[quantity.key];
    return value === undefined || getRange(quantity).contains(parseStoredValue(value));
  });
}

function hasDistinctIds(shapes: readonly Shape[]): boolean {
  return new Set(shapes.map(({ id }) => id)).size === shapes.length;
}

function isWithinVertexLimit(shapes: readonly Shape[]): boolean {
  return countVertices(shapes) <= MAX_DRAWING_VERTEX_COUNT;
}

const shapesSchema = z
  .array(shapeSchema.refine(hasGivensInRange, { path: ['givens'] }))
  .max(MAX_SHAPE_COUNT)
  .refine(hasDistinctIds)
  .refine(isWithinVertexLimit);

/** Compiling more than halves the time that a full drawing takes on Hermes. */
const drawingSchema = z.compile(drawingFieldsSchema.extend({ shapes: shapesSchema }));

export type ParsedDrawing =
  | { readonly status: 'valid'; readonly drawing: Drawing }
  | { readonly status: 'unknownVersion' }
  /** `path` names the first invalid field, such as `shapes.2.givens.radius`. */
  | { readonly status: 'corrupt'; readonly path: string };

const versionSchema = z.object({ schemaVersion: z.number() });

export function hasUnknownVersion(value: unknown): boolean {
  const version = versionSchema.safeParse(value).data?.schemaVersion;
  return version !== undefined && version !== SCHEMA_VERSION;
}

export function parseDrawing(value: unknown): ParsedDrawing {
  if (hasUnknownVersion(value)) return { status: 'unknownVersion' };
  const result = drawingSchema.safeParse(value);
  return result.success
    ? { status: 'valid', drawing: assignThumbnailFileName(result.data) }
    : { status: 'corrupt', path: result.error.issues[0]?.path.join('.') ?? '' };
}
