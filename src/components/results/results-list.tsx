import { useCallback, useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import type { ResultRow } from '../../geometry/results/result-row';
import { getListedRows } from '../../geometry/results/result-rows';
import { setHighlightedKey } from '../../store/editor/selection-actions';
import {
  useDisplayOptions,
  useEditor,
  useEditorStore,
  useSelectedFigure,
} from '../canvas/editor-context';
import { Divider } from '../ui/list';
import { RowLayout } from '../ui/row-layout';
import { SPACING } from '../ui/tokens';
import { useLayoutWidth } from '../ui/use-layout-width';
import { PiValueRow } from './pi-value-row';
import { MIN_ROW_HEIGHT, MIN_ROW_WIDTH, ResultRowView } from './result-row-view';

const SIDE_PADDING = 2 * SPACING.screen;

/** Every result of the selected figure. Only rows near the viewport compute their exact forms. */
export function ResultsList(): ReactElement {
  const store = useEditorStore();
  const figure = useSelectedFigure();
  const options = useDisplayOptions();
  const background = useEditor((state) => state.drawing.background);
  const expandedKey = useEditor((state) => state.highlightedKey);
  const [width, handleLayout] = useLayoutWidth(MIN_ROW_WIDTH + SIDE_PADDING);
  const listRef = useRef<FlatList<ResultRow>>(null);
  const [rowLayout] = useState(() => new RowLayout<ResultRow>(MIN_ROW_HEIGHT));
  const rows = figure ? getListedRows(figure, options, background, expandedKey) : [];
  const lastIndex = rows.length - 1;
  const expandedIndex = rows.findIndex((row) => row.key === expandedKey);

  const setExpandedKey = useCallback(
    (key: string | null) => setHighlightedKey(store, key),
    [store],
  );
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<ResultRow>) => (
      <View onLayout={(event) => rowLayout.setHeight(item.key, event.nativeEvent.layout.height)}>
        <ResultRowView
          row={item}
          width={width - SIDE_PADDING}
          isExpanded={item.key === expandedKey}
          onExpandedKeyChange={setExpandedKey}
        />
        {index < lastIndex && <Divider />}
      </View>
    ),
    [rowLayout, lastIndex, width, expandedKey, setExpandedKey],
  );
  function revealExpandedRow(): void {
    if (expandedIndex >= 0) listRef.current?.scrollToIndex({ index: expandedIndex });
  }
  // Row offsets change when a row expands, so the scroll waits for the next content size.
  const isRevealPending = useRef(false);
  useEffect(() => {
    isRevealPending.current = true;
  }, [expandedKey]);

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      // Without it, the list wraps `renderItem` anew on each render, and so renders every cell.
      strictMode
      getItemLayout={rowLayout.getItemLayout}
      ListFooterComponent={PiValueRow}
      windowSize={3}
      onLayout={handleLayout}
      onContentSizeChange={() => {
        if (isRevealPending.current) requestAnimationFrame(revealExpandedRow);
        isRevealPending.current = false;
      }}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

function getRowKey(row: ResultRow): string {
  return row.key;
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, flexShrink: 1 },
  content: { paddingHorizontal: SPACING.screen },
});
