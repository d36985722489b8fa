import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Figure } from '../../geometry/figures/figure';
import { getFigureTitle } from '../../geometry/figures/figure-title';
import { LABEL_VISIBILITIES } from '../../geometry/model/drawing';
import { setLabelVisibility } from '../../store/editor/drawing-actions';
import { describeLabel, getLabelKeys, type FigureLabel } from '../../store/editor/figure-labels';
import { resetLabels } from '../../store/editor/label-actions';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { Button } from '../ui/button';
import { ActionRow, List, SectionTitle } from '../ui/list';
import { ListSheet } from '../ui/list-sheet';
import { SegmentedControl } from '../ui/segmented-control';
import { SPACING } from '../ui/tokens';
import { LABEL_VISIBILITY_CHOICES } from './drawing-option-sheets';
import { LabelTextDialog, ShapeNameDialog, VertexNamesDialog } from './label-dialogs';
import { LabelRow } from './label-row';

const VISIBILITY_OPTIONS = LABEL_VISIBILITIES.map((value) => ({
  value,
  label: LABEL_VISIBILITY_CHOICES[value].label,
}));

interface LabelsSheetProps {
  readonly figure: Figure;
  readonly onClose: () => void;
}

/** Renames the selected shape and its vertices, and lists its labels, hidden ones included. */
export function LabelsSheet({ figure, onClose }: LabelsSheetProps): ReactElement {
  const store = useEditorStore();
  const visibility = useEditor((state) => state.drawing.labelVisibility);
  const [editedText, setEditedText] = useState<'shapeName' | 'vertexNames' | FigureLabel | null>(
    null,
  );
  const closeDialog = (): void => setEditedText(null);
  const hasOverrides = Object.keys(figure.shape.labelOverrides).length > 0;

  const header = (
    <View style={styles.header}>
      <List>
        <ActionRow
          label="Rename shape"
          description={getFigureTitle(figure)}
          hasChevron
          onPress={() => setEditedText('shapeName')}
        />
        {figure.vertices.length > 1 && (
          <ActionRow
            label="Rename vertices"
            description={formatVertexNames(figure)}
            hasChevron
            onPress={() => setEditedText('vertexNames')}
          />
        )}
      </List>
      <View>
        <SectionTitle>Values on the figure, for every shape</SectionTitle>
        <SegmentedControl
          label="Values on the figure"
          isStretched
          options={VISIBILITY_OPTIONS}
          value={visibility}
          onChange={(value) => setLabelVisibility(store, value)}
        />
      </View>
    </View>
  );
  const resetButton = (
    <Button
      label="Reset all labels"
      variant="neutral"
      isCompact
      isDisabled={!hasOverrides}
      onPress={() => resetLabels(store)}
      style={styles.resetButton}
    />
  );

  return (
    <>
      <ListSheet
        title="Labels"
        items={getLabelKeys(figure)}
        getKey={(key) => key}
        header={header}
        footer={resetButton}
        renderRow={(key) => (
          <LabelRow figure={figure} label={describeLabel(figure, key)} onEdit={setEditedText} />
        )}
        emptyMessage="This shape has no labels of its own."
        onClose={onClose}
      />
      {editedText === 'shapeName' && <ShapeNameDialog figure={figure} onClose={closeDialog} />}
      {editedText === 'vertexNames' && <VertexNamesDialog figure={figure} onClose={closeDialog} />}
      {editedText !== null && typeof editedText === 'object' && (
        <LabelTextDialog figure={figure} label={editedText} onClose={closeDialog} />
      )}
    </>
  );
}

const MAX_LISTED_NAME_COUNT = 12;

function formatVertexNames({ vertices }: Figure): string {
  const names = vertices.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  return names.join(', ') + (vertices.length > names.length ? '…' : '');
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
  resetButton: { marginTop: SPACING.sm },
});
