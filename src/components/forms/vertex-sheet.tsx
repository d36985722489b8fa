import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Figure } from '../../geometry/figures/figure';
import { getFigureClassification } from '../../geometry/figures/figure-title';
import { resolveFigure } from '../../geometry/figures/resolve-figures';
import type { Shape } from '../../geometry/model/shape';
import { VERTEX_COUNT_RANGES, type VertexShapeType } from '../../geometry/model/vertex-shapes';
import { getShapeDefinition } from '../../geometry/shapes/definitions';
import { addShape } from '../../store/editor/add-actions';
import type { EditOutcome } from '../../store/editor/history';
import { editShape } from '../../store/editor/shape-actions';
import {
  createCoordinateReader,
  evaluateVertexForm,
  findPastedRows,
  type VertexEvaluation,
} from '../../store/forms/vertex-form';
import { createPreviewFigure, getPlaceholderFigure } from '../../store/forms/vertex-preview';
import {
  formatFieldName,
  isRowEmpty,
  loadFigureRows,
  padRows,
  parseFieldName,
  replaceCoordinate,
  type VertexRow,
} from '../../store/forms/vertex-rows';
import { useDisplayOptions, useEditorStore } from '../canvas/editor-context';
import { FigurePreview } from '../scene/figure-preview';
import { AppText } from '../ui/app-text';
import { Portal } from '../ui/portal';
import { TextButton } from '../ui/text-button';
import { SPACING } from '../ui/tokens';
import { PinnedHeader } from './form-body';
import { FormStatus, type FormStatusProps } from './form-status';
import { KeypadSheet } from './keypad-sheet';
import { PreviewCard } from './preview-card';
import { useFieldFocus } from './use-field-focus';
import { useFormLayout } from './use-form-layout';
import { VertexListDialog } from './vertex-list-dialog';
import { getCoordinateState, VertexRowList } from './vertex-row-list';

interface VertexSheetProps {
  readonly type: VertexShapeType;
  /** Null for a new shape. */
  readonly editedShape: Shape | null;
  readonly onClose: () => void;
}

/** The form of a polygon, line segment or point: its coordinates. */
export function VertexSheet({ type, editedShape, onClose }: VertexSheetProps): ReactElement {
  const store = useEditorStore();
  const options = useDisplayOptions();
  const { isCompact, previewHeight } = useFormLayout();
  const range = VERTEX_COUNT_RANGES[type];
  const [defaultValues] = useState(() => ({
    rows: editedShape
      ? loadFigureRows(resolveFigure(editedShape), options.decimalSeparator)
      : padRows([], range.min),
  }));
  const { control, setValue, formState } = useForm({ defaultValues });
  const rows = useWatch({ control, name: 'rows' });
  const focus = useFieldFocus(formatFieldName({ index: 0, axis: 'x' }));
  const [isListDialogOpen, setIsListDialogOpen] = useState(false);
  const context = useMemo(
    () => ({ type, options, readCoordinate: createCoordinateReader(options) }),
    [type, options],
  );
  const evaluation = useMemo(
    () => evaluateVertexForm(rows, context, focus.typingName),
    [rows, context, focus.typingName],
  );
  // A long list takes longer to draw than a keystroke may, so the preview follows it.
  const previewGeometry = useDeferredValue(evaluation.geometry);
  const figure = useMemo(() => createPreviewFigure(previewGeometry), [previewGeometry]);
  const focused = parseFieldName(focus.name);
  const { isDirty } = formState;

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
    const { index, axis } = focused;
    const isListFilled = index === rows.length - 1 && !rows.some(isRowEmpty);
    if (axis === 'x') focus.moveFocus(formatFieldName({ index, axis: 'y' }));
    else if (isListFilled && rows.length < range.max) addRow();
    else focus.moveFocus(formatFieldName({ index: (index + 1) % rows.length, axis: 'x' }));
  }
  function submitShape(): EditOutcome | undefined {
    if (editedShape === null) return addShape(store, { type, ...evaluation.geometry });
    // Saving the world coordinates of an unchanged, rotated shape would make them approximate.
    return isDirty ? editShape(store, editedShape.id, evaluation.geometry) : undefined;
  }

  const preview = <VertexPreview type={type} figure={figure} />;
  const actions =
    type === 'polygon' ? (
      <RowActions
        onAdd={rows.length < range.max ? addRow : null}
        onPasteList={() => setIsListDialogOpen(true)}
      />
    ) : undefined;
  return (
    <KeypadSheet
      title={getShapeDefinition(type).title}
      isFullSize
      focus={focus}
      focusedField={getCoordinateState(rows[focused.index], focused)}
      isDirty={isDirty}
      isLastField={type !== 'polygon' && focused.axis === 'y' && focused.index === range.max - 1}
      submitLabel={editedShape ? 'Save' : 'Place'}
      onSubmit={evaluation.blockingMessage === null ? submitShape : null}
      onChangeText={changeText}
      onNext={moveToNextField}
      onClose={onClose}
    >
      <PinnedHeader>
        {!isCompact && preview}
        <FormStatus {...getStatus(evaluation, figure)} />
      </PinnedHeader>
      <VertexRowList
        rows={rows}
        errors={evaluation.errors}
        header={isCompact ? <View style={styles.scrollingPreview}>{preview}</View> : undefined}
        headerHeight={isCompact ? previewHeight + SPACING.sm : 0}
        footer={isCompact ? actions : undefined}
        onRemove={rows.length > range.min ? removeRow : null}
      />
      {!isCompact && <View style={styles.pinnedActions}>{actions}</View>}
      {isListDialogOpen && (
        <Portal>
          <VertexListDialog
            context={context}
            onSubmit={(newRows) => setRows(newRows, 0)}
            onClose={() => setIsListDialogOpen(false)}
          />
        </Portal>
      )}
    </KeypadSheet>
  );
}

interface VertexPreviewProps {
  readonly type: VertexShapeType;
  readonly figure: Figure | null;
}

const VertexPreview = memo(function VertexPreview({
  type,
  figure,
}: VertexPreviewProps): ReactElement {
  return (
    <PreviewCard>
      <FigurePreview
        figure={figure ?? getPlaceholderFigure(type)}
        height={useFormLayout().previewHeight}
        isMuted={figure === null}
      />
    </PreviewCard>
  );
});

interface RowActionsProps {
  /** Null at the vertex limit. */
  readonly onAdd: (() => void) | null;
  readonly onPasteList: () => void;
}

function RowActions({ onAdd, onPasteList }: RowActionsProps): ReactElement {
  return (
    <View style={styles.actions}>
      {onAdd ? (
        <TextButton label="Add vertex" icon={Plus} onPress={onAdd} />
      ) : (
        <AppText variant="caption" color="textMuted">
          At most 1,000 vertices
        </AppText>
      )}
      <TextButton label="Paste a list" icon={ClipboardList} onPress={onPasteList} />
    </View>
  );
}

function getStatus(
  { errors, blockingMessage }: VertexEvaluation,
  figure: Figure | null,
): FormStatusProps {
  if (blockingMessage !== null)
    return { tone: errors.length > 0 ? 'error' : 'prompt', text: blockingMessage };
  if (figure?.selfIntersection) {
    return { tone: 'warning', text: 'The sides cross, so it has no area. Check the order.' };
  }
  return { tone: 'success', text: figure ? getFigureClassification(figure) : '' };
}

const styles = StyleSheet.create({
  scrollingPreview: { marginBottom: SPACING.sm },
  pinnedActions: { paddingHorizontal: SPACING.screen },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
