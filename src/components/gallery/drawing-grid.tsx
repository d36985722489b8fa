import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IndexEntry } from '../../store/persistence/drawing-index';
import { SPACING } from '../ui/tokens';
import { DrawingCard } from './drawing-card';
import { formatRelativeTime } from './relative-time';
import { useCurrentTime } from './use-current-time';

const MIN_CARD_WIDTH = 130;
const PREFERRED_CARD_WIDTH = 190;
const COLUMN_GAP = SPACING.md;
/** Lets the last row scroll clear of the New drawing button. */
const FOOTER_HEIGHT = 104;
/** In screen heights. A small window limits how many missing thumbnails are rendered at once. */
const RENDER_WINDOW_SIZE = 5;

interface DrawingGridProps {
  readonly entries: readonly IndexEntry[];
  readonly onOpenMenu: (entry: IndexEntry) => void;
}

export function DrawingGrid({ entries, onOpenMenu }: DrawingGridProps): ReactElement {
  const now = useCurrentTime();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - insets.left - insets.right - 2 * SPACING.lg;
  const columnCount = getColumnCount(gridWidth, fontScale);
  const cardWidth = (gridWidth - (columnCount - 1) * COLUMN_GAP) / columnCount;

  // A new drawing or a duplicate is listed first, which can be far off screen.
  const listRef = useRef<FlatList<IndexEntry>>(null);
  const previousCountRef = useRef(entries.length);
  useEffect(() => {
    if (entries.length > previousCountRef.current) listRef.current?.scrollToOffset({ offset: 0 });
    previousCountRef.current = entries.length;
  }, [entries.length]);

  return (
    <FlatList
      ref={listRef}
      // A FlatList cannot change its number of columns.
      key={columnCount}
      numColumns={columnCount}
      data={entries}
      extraData={now}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <DrawingCard
          entry={item}
          timeText={formatRelativeTime(new Date(item.updatedAt), now)}
          width={cardWidth}
          onOpenMenu={onOpenMenu}
        />
      )}
      ItemSeparatorComponent={RowSeparator}
      initialNumToRender={4}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + FOOTER_HEIGHT }]}
    />
  );
}

/** Not a `gap` style: a FlatList whose window ends between two rows renders all remaining rows. */
function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** Two columns on a phone, more on a wide screen, and fewer at a large font scale. */
function getColumnCount(gridWidth: number, fontScale: number): number {
  const maxCount = Math.floor((gridWidth + COLUMN_GAP) / (MIN_CARD_WIDTH * fontScale + COLUMN_GAP));
  const preferredCount = Math.max(2, Math.round(gridWidth / (PREFERRED_CARD_WIDTH + COLUMN_GAP)));
  return Math.max(1, Math.min(preferredCount, maxCount));
}

const styles = StyleSheet.create({
  separator: { height: SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  row: { gap: COLUMN_GAP },
});
