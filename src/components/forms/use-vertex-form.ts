import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { resolveFigure } from '../../geometry/figures/resolve-figures';
import type { Shape } from '../../geometry/model/shape';
import { VERTEX_COUNT_RANGES, type VertexShapeType } from '../../geometry/model/vertex-shapes';
import {
  createCoordinateReader,
  evaluateVertexForm,
  findPastedRows,
  type VertexEvaluation,
  type VertexContext,
} from '../../store/forms/vertex-form';
import {
  formatFieldName,
  isRowEmpty,
  loadFigureRows,
  padRows,
  parseFieldName,
  replaceCoordinate,
  type VertexRow,
} from '../../store/forms/vertex-rows';
import { useDisplayOptions } from '../canvas/editor-context';
import type { KeypadFormProps } from './keypad-sheet';
import { useFieldFocus } from './use-field-focus';
import { getCoordinateState } from './vertex-row-list';

interface VertexForm {
  readonly rows: readonly VertexRow[];
  readonly context: VertexContext;
  readonly evaluation: VertexEvaluation;
  readonly sheetProps: KeypadFormProps;
  readonly hasVariableRowCount: boolean;
  /** Null at the maximum row count. */
  readonly addRow: (() => void) | null;
  /** Null at the minimum row count. */
  readonly removeRow: ((index: number) => void) | null;
  readonly replaceRows: (rows: VertexRow[]) => void;
}

/** The state of a form of coordinates. `editedShape` is null for a new shape. */
export function useVertexForm(type: VertexShapeType, editedShape: Shape | null): VertexForm {
  const options = useDisplayOptions();
  const range = VERTEX_COUNT_RANGES[type];
  const [defaultValues] = useState(() => ({
    rows: editedShape
      ? loadFigureRows(resolveFigure(editedShape), options.decimalSeparator)
      : padRows([], range.min),
  }));
  const { control, setValue, formState } = useForm({ defaultValues });
  const rows = useWatch({ control, name: 'rows' });
  const focus = useFieldFocus(formatFieldName({ index: 0, axis: 'x' }));
  const context = useMemo(
    () => ({ type, options, readCoordinate: createCoordinateReader(options) }),
    [type, options],
  );
  const evaluation = useMemo(
    () => evaluateVertexForm(rows, context, focus.typingName),
    [rows, context, focus.typingName],
  );
  const focusedCoordinate = parseFieldName(focus.name);

  function setRows(newRows: VertexRow[], focusedIndex?: number): void {
    setValue('rows', newRows, { shouldDirty: true });
    if (focusedIndex === undefined) return;
    focus.moveFocus(formatFieldName({ index: focusedIndex, axis: 'x' }));
  }
  function changeText(name: string, text: string): void {
    const pastedRows = findPastedRows(text, context);
    if (pastedRows) setRows(pastedRows, 0);
    else setRows(replaceCoordinate(rows, parseFieldName(name), text));
  }
  function addRow(): void {
    setRows(padRows(rows, rows.length + 1), rows.length);
  }
  function removeRow(index: number): void {
    const focusedIndex = Math.min(index, rows.length - 2);
    setRows([...rows.slice(0, index), ...rows.slice(index + 1)], focusedIndex);
  }
  function moveToNextField(): void {
    const { index, axis } = focusedCoordinate;
    const isListFilled = index === rows.length - 1 && !rows.some(isRowEmpty);
    if (axis === 'x') focus.moveFocus(formatFieldName({ index, axis: 'y' }));
    else if (isListFilled && rows.length < range.max) addRow();
    else focus.moveFocus(formatFieldName({ index: (index + 1) % rows.length, axis: 'x' }));
  }

  const hasVariableRowCount = range.min < range.max;
  return {
    rows,
    context,
    evaluation,
    hasVariableRowCount,
    addRow: rows.length < range.max ? addRow : null,
    removeRow: rows.length > range.min ? removeRow : null,
    replaceRows: (newRows) => setRows(newRows, 0),
    sheetProps: {
      focus,
      focusedField: getCoordinateState(rows[focusedCoordinate.index], focusedCoordinate),
      isDirty: formState.isDirty,
      isLastField:
        !hasVariableRowCount &&
        focusedCoordinate.axis === 'y' &&
        focusedCoordinate.index === range.max - 1,
      onChangeText: changeText,
      onNext: moveToNextField,
    },
  };
}
