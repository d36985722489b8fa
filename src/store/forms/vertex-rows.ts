import type { Figure } from '../../geometry/figures/figure';
import { toStoredPoint } from '../../geometry/figures/real-vector';
import { getDefaultVertexName } from '../../geometry/figures/vertex-names';
import { parseStoredValue } from '../../geometry/input/stored-value';
import type { ValidVertexList } from '../../geometry/input/vertex-list';
import type { DecimalSeparator } from '../../geometry/model/display-options';
import type { ShapeTransform, StoredPoint } from '../../geometry/model/shape';
import {
  createTypedValue,
  EMPTY_FIELD_VALUE,
  loadFieldValue,
  type FieldValue,
} from './field-value';

export const AXES = ['x', 'y'] as const;
type Axis = (typeof AXES)[number];

export interface VertexRow {
  readonly x: FieldValue;
  readonly y: FieldValue;
  /** Null in every row of a shape whose vertices have the default names. */
  readonly name: string | null;
}

export interface CoordinateField {
  readonly index: number;
  readonly axis: Axis;
}

export function formatFieldName({ index, axis }: CoordinateField): string {
  return `${axis}${index}`;
}

export function parseFieldName(name: string): CoordinateField {
  return { axis: name.startsWith('x') ? 'x' : 'y', index: Number(name.slice(1)) };
}

export function getRowName(row: VertexRow | undefined, index: number): string {
  return row?.name ?? getDefaultVertexName(index);
}

export function isRowEmpty(row: VertexRow): boolean {
  return row.x.text.trim() === '' && row.y.text.trim() === '';
}

/** Appends empty rows until there are `rowCount`. In a named list they get unused names. */
export function padRows(rows: readonly VertexRow[], rowCount: number): VertexRow[] {
  const usedNames = new Set(rows.flatMap((row) => row.name ?? []));
  const paddedRows = [...rows];
  for (let nameIndex = 0; paddedRows.length < rowCount; nameIndex += 1) {
    const name = getDefaultVertexName(nameIndex);
    if (usedNames.has(name)) continue;
    paddedRows.push({
      x: EMPTY_FIELD_VALUE,
      y: EMPTY_FIELD_VALUE,
      name: usedNames.size > 0 ? name : null,
    });
  }
  return paddedRows;
}

export function loadListRows(
  { vertices, names }: Pick<ValidVertexList, 'vertices' | 'names'>,
  separator: DecimalSeparator,
): VertexRow[] {
  return vertices.map(({ x, y }, index) => ({
    x: loadFieldValue(x, separator),
    y: loadFieldValue(y, separator),
    name: names?.[index] ?? null,
  }));
}

/** Lists the world coordinates of `figure`, which are the typed ones unless it has moved. */
export function loadFigureRows(figure: Figure, separator: DecimalSeparator): VertexRow[] {
  const { shape } = figure;
  const vertices: StoredPoint[] = isIdentity(shape.transform)
    ? [...shape.vertices]
    : figure.vertices.map(({ position }) => toStoredPoint(position));
  return loadListRows({ vertices, names: shape.vertexNames && [...shape.vertexNames] }, separator);
}

export function replaceCoordinate(
  rows: readonly VertexRow[],
  { index, axis }: CoordinateField,
  text: string,
): VertexRow[] {
  return rows.map((row, rowIndex) =>
    rowIndex === index ? { ...row, [axis]: createTypedValue(text) } : row,
  );
}

function isIdentity({ position, rotation, isReflected }: ShapeTransform): boolean {
  const offsets = [position.x, position.y, rotation];
  return !isReflected && offsets.every((offset) => parseStoredValue(offset).isZero());
}
