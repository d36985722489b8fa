import { areRealPointsEqual, parseStoredPoint } from '../../geometry/figures/real-vector';
import { parseVertexList } from '../../geometry/input/vertex-list';
import type { Shape, StoredPoint } from '../../geometry/model/shape';
import { VERTEX_COUNT_RANGES, type VertexShapeType } from '../../geometry/model/vertex-shapes';
import { COORDINATE_RULE, validateField } from './field-rules';
import {
  createTypedValue,
  isHalfTyped,
  type FieldReading,
  type FieldValue,
  type FormError,
  type InputOptions,
} from './field-value';
import {
  AXES,
  formatFieldName,
  getRowName,
  isRowEmpty,
  loadListRows,
  padRows,
  type VertexRow,
} from './vertex-rows';

export type CoordinateReader = (field: FieldValue) => FieldReading;

export interface VertexContext {
  readonly type: VertexShapeType;
  readonly options: InputOptions;
  readonly readCoordinate: CoordinateReader;
}

export interface VertexEvaluation {
  readonly errors: readonly FormError[];
  /** The rows that have both coordinates. */
  readonly geometry: Pick<Shape, 'vertices' | 'vertexNames'>;
  /** What is missing or wrong, or null when the form can be submitted. */
  readonly blockingMessage: string | null;
}

const PROMPTS: Readonly<Record<VertexShapeType, string>> = {
  point: 'Enter x and y',
  lineSegment: 'Enter both ends',
  polygon: 'Enter three or more vertices, in order',
};

/** Each distinct field content is parsed once, so a keystroke does not parse the whole list. */
export function createCoordinateReader(options: InputOptions): CoordinateReader {
  const typedReadings = new Map<unknown, FieldReading>();
  const storedReadings = new Map<unknown, FieldReading>();
  return (field) => {
    const readings = field.storedValue === null ? typedReadings : storedReadings;
    const key = field.storedValue ?? field.text;
    const reading = readings.get(key) ?? validateField(field, COORDINATE_RULE, options);
    readings.set(key, reading);
    return reading;
  };
}

/** Validates the rows. Empty rows are ignored. `typingName` is the field that is being typed in. */
export function evaluateVertexForm(
  rows: readonly VertexRow[],
  context: VertexContext,
  typingName: string | null,
): VertexEvaluation {
  const errors: FormError[] = [];
  const vertices: StoredPoint[] = [];
  const names: string[] = [];
  let incompleteName: string | null = null;
  for (const [index, row] of rows.entries()) {
    const x = context.readCoordinate(row.x);
    const y = context.readCoordinate(row.y);
    if (x.status === 'valid' && y.status === 'valid') {
      vertices.push({ x: x.storedValue, y: y.storedValue });
      if (row.name !== null) names.push(row.name);
    } else if (!isRowEmpty(row)) {
      incompleteName ??= getRowName(row, index);
      errors.push(...findRowErrors(row, index, context, typingName));
    }
  }
  if (context.type === 'lineSegment' && hasEqualEnds(vertices)) {
    errors.push({ message: 'The two ends must be different points', fieldNames: ['x1', 'y1'] });
  }
  const isTooShort = vertices.length < VERTEX_COUNT_RANGES[context.type].min;
  const missingText = incompleteName === null ? null : `Enter x and y for ${incompleteName}`;
  return {
    errors,
    geometry: { vertices, vertexNames: names.length > 0 ? names : null },
    blockingMessage: errors[0]?.message ?? (isTooShort ? PROMPTS[context.type] : missingText),
  };
}

export type RowsReading =
  | { readonly status: 'valid'; readonly rows: VertexRow[] }
  | { readonly status: 'invalid'; readonly message: string };

/** Reads a pasted list of points as the rows of a form. */
export function readVertexList(text: string, { type, options }: VertexContext): RowsReading {
  const list = parseVertexList(text, options);
  if (list.status === 'invalid') return list;
  const rows = loadListRows(list, options.decimalSeparator);
  return { status: 'valid', rows: padRows(rows, VERTEX_COUNT_RANGES[type].min) };
}

/** Returns the rows when the `text` of one field is a whole list of points, and otherwise null. */
export function findPastedRows(text: string, context: VertexContext): VertexRow[] | null {
  const isSingleValue =
    context.readCoordinate(createTypedValue(text)).status === 'valid' ||
    isHalfTyped(text, 'length', context.options);
  if (isSingleValue || !/[(\n;]|, /.test(text)) return null;
  const list = readVertexList(text, context);
  if (list.status === 'invalid' || list.rows.some(isRowEmpty)) return null;
  return list.rows.length <= VERTEX_COUNT_RANGES[context.type].max ? list.rows : null;
}

function findRowErrors(
  row: VertexRow,
  index: number,
  { options, readCoordinate }: VertexContext,
  typingName: string | null,
): FormError[] {
  return AXES.flatMap((axis) => {
    const reading = readCoordinate(row[axis]);
    const fieldName = formatFieldName({ index, axis });
    if (reading.status !== 'invalid') return [];
    if (fieldName === typingName && isHalfTyped(row[axis].text, 'length', options)) return [];
    const message = `${axis} of ${getRowName(row, index)}: ${reading.message}`;
    return [{ message, fieldNames: [fieldName] }];
  });
}

function hasEqualEnds([start, end]: readonly StoredPoint[]): boolean {
  if (start === undefined || end === undefined) return false;
  return areRealPointsEqual(parseStoredPoint(start), parseStoredPoint(end));
}
