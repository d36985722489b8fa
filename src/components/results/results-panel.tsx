import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useEffect } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getFigureTitle } from '../../geometry/figures/figure-title';
import type { EditorState } from '../../store/editor/editor-state';
import { setHighlightedKey } from '../../store/editor/selection-actions';
import { getSelectedFigure } from '../../store/editor/selectors';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Panel } from '../ui/panel';
import { SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { useIsWideLayout } from '../ui/use-is-wide-layout';
import { NumberFormatControl } from './number-format-control';
import { ResultsList } from './results-list';
import { ResultsSummary } from './results-summary';
import { ResultsToolbar } from './results-toolbar';

/** A longer title uses a smaller font, so that its lines fit beside the format control. */
const MAX_LARGE_TITLE_LENGTH = 14;

/** Above this scale the title has a row of its own, and more lines would crowd out the results. */
const MAX_WRAPPING_FONT_SCALE = 1.3;

interface ResultsPanelProps {
  /** Ignored in the wide layout, where the panel is always expanded. */
  readonly isExpanded: boolean;
  readonly onExpandedChange: (isExpanded: boolean) => void;
  readonly onRename: () => void;
}

/** The selected shape's results. A drag frame renders only the summary or the list again. */
export function ResultsPanel({
  isExpanded,
  onExpandedChange,
  onRename,
}: ResultsPanelProps): ReactElement {
  const store = useEditorStore();
  const shapeId = useEditor((state) => state.selectedShapeId);
  const isWideLayout = useIsWideLayout();
  const isListVisible = isExpanded || isWideLayout;
  useEffect(
    () => (isListVisible ? () => setHighlightedKey(store, null) : undefined),
    [store, isListVisible],
  );
  const showSteps = useCallback(
    (key: string) => {
      setHighlightedKey(store, key);
      onExpandedChange(true);
    },
    [store, onExpandedChange],
  );
  const collapsePanel = (): void => onExpandedChange(false);

  return (
    <Panel
      header={<ResultsHeader onRename={onRename} />}
      onDragDown={isExpanded ? collapsePanel : undefined}
      onDragUp={isExpanded ? undefined : () => onExpandedChange(true)}
    >
      {isListVisible ? (
        <>
          <ResultsList key={shapeId} />
          <ResultsToolbar onCollapse={isWideLayout ? undefined : collapsePanel} />
        </>
      ) : (
        <ScrollView alwaysBounceVertical={false} style={styles.summary}>
          <ResultsSummary onExpand={showSteps} />
        </ScrollView>
      )}
    </Panel>
  );
}

function ResultsHeader({ onRename }: Pick<ResultsPanelProps, 'onRename'>): ReactElement {
  const title = useEditor(getSelectionTitle);
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <Touchable
        label={`Rename ${title}`}
        onPress={onRename}
        style={[styles.titleButton, fontScale > MAX_WRAPPING_FONT_SCALE && styles.ownRow]}
      >
        <AppText
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'bodyStrong' : 'heading'}
          numberOfLines={fontScale > MAX_WRAPPING_FONT_SCALE ? 1 : 3}
          style={styles.title}
        >
          {title}
        </AppText>
        <View>
          <Icon icon={Pencil} color="textMuted" size={16} />
        </View>
      </Touchable>
      <NumberFormatControl />
    </View>
  );
}

function getSelectionTitle(state: EditorState): string {
  const figure = getSelectedFigure(state);
  return figure ? getFigureTitle(figure) : '';
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  titleButton: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 92,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
  },
  // Yoga ignores the flex basis of a row's only flexible child.
  ownRow: { minWidth: '100%' },
  title: { flexShrink: 1 },
  summary: { flexGrow: 0, flexShrink: 1 },
});
