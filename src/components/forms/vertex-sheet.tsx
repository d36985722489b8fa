import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Figure } from '../../geometry/figures/figure';
import { getFigureClassification } from '../../geometry/figures/figure-title';
import type { Shape } from '../../geometry/model/shape';
import type { VertexShapeType } from '../../geometry/model/vertex-shapes';
import { getShapeDefinition } from '../../geometry/shapes/definitions';
import { addShape } from '../../store/editor/add-actions';
import type { EditOutcome } from '../../store/editor/history';
import { editShape } from '../../store/editor/shape-actions';
import type { VertexEvaluation } from '../../store/forms/vertex-form';
import { createPreviewFigure, getPlaceholderFigure } from '../../store/forms/vertex-preview';
import { useEditorStore } from '../canvas/editor-context';
import { FigurePreview } from '../scene/figure-preview';
import { AppText } from '../ui/app-text';
import { Portal } from '../ui/portal';
import { TextButton } from '../ui/text-button';
import { SPACING } from '../ui/tokens';
import { PinnedHeader } from './form-body';
import { FormStatus, type FormStatusProps } from './form-status';
import { KeypadSheet } from './keypad-sheet';
import { PreviewCard } from './preview-card';
import { useFormLayout } from './use-form-layout';
import { useVertexForm } from './use-vertex-form';
import { VertexListDialog } from './vertex-list-dialog';
import { VertexRowList } from './vertex-row-list';

interface VertexSheetProps {
  readonly type: VertexShapeType;
  /** Null for a new shape. */
  readonly editedShape: Shape | null;
  readonly onClose: () => void;
}

/** The form of a polygon, line segment or point: its coordinates. */
export function VertexSheet({ type, editedShape, onClose }: VertexSheetProps): ReactElement {
  const store = useEditorStore();
  const { isCompact, previewHeight } = useFormLayout();
  const form = useVertexForm(type, editedShape);
  const { evaluation, sheetProps } = form;
  const [isListDialogOpen, setIsListDialogOpen] = useState(false);

  // A long list takes longer to draw than a keystroke may, so the preview follows it.
  const previewGeometry = useDeferredValue(evaluation.geometry);
  const figure = useMemo(() => createPreviewFigure(previewGeometry), [previewGeometry]);

  function submitShape(): EditOutcome | undefined {
    if (editedShape === null) return addShape(store, { type, ...evaluation.geometry });
    // Saving the world coordinates of an unchanged, rotated shape would make them approximate.
    return sheetProps.isDirty ? editShape(store, editedShape.id, evaluation.geometry) : undefined;
  }

  const preview = <VertexPreview type={type} figure={figure} />;
  const actions = form.hasVariableRowCount ? (
    <RowActions onAdd={form.addRow} onPasteList={() => setIsListDialogOpen(true)} />
  ) : undefined;
  return (
    <KeypadSheet
      {...sheetProps}
      title={getShapeDefinition(type).title}
      isFullSize
      submitLabel={editedShape ? 'Save' : 'Place'}
      onSubmit={evaluation.blockingMessage === null ? submitShape : null}
      onClose={onClose}
    >
      <PinnedHeader>
        {!isCompact && preview}
        <FormStatus {...getFormStatus(evaluation, figure)} />
      </PinnedHeader>
      <VertexRowList
        rows={form.rows}
        errors={evaluation.errors}
        header={isCompact ? <View style={styles.scrollingPreview}>{preview}</View> : undefined}
        headerHeight={isCompact ? previewHeight + SPACING.sm : 0}
        footer={isCompact ? actions : undefined}
        onRemove={form.removeRow}
      />
      {!isCompact && <View style={styles.pinnedActions}>{actions}</View>}
      {isListDialogOpen && (
        <Portal>
          <VertexListDialog
            context={form.context}
            onSubmit={form.replaceRows}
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

function getFormStatus(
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
