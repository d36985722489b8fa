import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getFigureTitle } from '../../geometry/figures/figure-title';
import type { EditorState } from '../../store/editor/editor-state';
import { setHighlightedKey } from '../../store/editor/selection-actions';
import { getSelectedFigure } from '../../store/editor/selectors';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { NumberFormatControl } from '../options/number-format-control';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Panel } from '../ui/panel';
import { MAX_BAR_FONT_SCALE, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { useFontScale } from '../ui/use-font-scale';
import { useIsWideLayout } from '../ui/use-is-wide-layout';
import { useLayoutWidth } from '../ui/use-layout-width';
import { ResultsList } from './results-list';
import { ResultsSummary } from './results-summary';
import { ResultsToolbar } from './results-toolbar';

/** A longer title uses a smaller font, so that its lines fit beside the format control. */
const MAX_LARGE_TITLE_LENGTH = 14;

/** A narrower header has a smaller title and a denser format control. */
const MIN_REGULAR_WIDTH = 360;
/** Fits the longest word of a title. Below this width, the format control moves below the title. */
const MIN_TITLE_WIDTH = 124;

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
  const [width, handleLayout] = useLayoutWidth(MIN_REGULAR_WIDTH);
  const fontScale = useFontScale(MAX_BAR_FONT_SCALE);
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  return (
    <View onLayout={handleLayout} style={styles.header}>
      <Touchable
        label={`Rename ${title}`}
        onPress={onRename}
        style={[
          styles.titleButton,
          isNarrow && styles.narrowTitleButton,
          { minWidth: MIN_TITLE_WIDTH * fontScale },
        ]}
      >
        <AppText
          variant={isNarrow || title.length > MAX_LARGE_TITLE_LENGTH ? 'bodyStrong' : 'heading'}
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View>
          <Icon icon={Pencil} color="textMuted" size={16} />
        </View>
      </Touchable>
      <NumberFormatControl isDense={isNarrow} maxFontScale={MAX_BAR_FONT_SCALE} />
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
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
  },
  narrowTitleButton: { gap: SPACING.xs },
  title: { flexShrink: 1 },
  summary: { flexGrow: 0, flexShrink: 1 },
});
