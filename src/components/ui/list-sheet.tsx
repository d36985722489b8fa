import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './app-text';
import { Divider } from './list';
import { Portal } from './portal';
import { SheetFrame } from './sheet';
import { SPACING } from './tokens';

interface ListSheetProps<Item> {
  readonly title: string;
  readonly items: readonly Item[];
  readonly getKey: (item: Item) => string;
  readonly renderRow: (item: Item, index: number) => ReactElement;
  readonly header?: ReactElement;
  readonly footer?: ReactElement;
  readonly emptyMessage: string;
  readonly onClose: () => void;
}

/** A sheet with a virtualized list of any length, open while it is mounted. */
export function ListSheet<Item>({
  title,
  items,
  getKey,
  renderRow,
  header,
  footer,
  emptyMessage,
  onClose,
}: ListSheetProps<Item>): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  return (
    <Portal>
      <SheetFrame title={title} onClose={onClose}>
        <FlatList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => renderRow(item, index)}
          initialNumToRender={16}
          windowSize={5}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          ListEmptyComponent={
            <AppText color="textMuted" style={styles.emptyMessage}>
              {emptyMessage}
            </AppText>
          }
          style={styles.list}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        />
      </SheetFrame>
    </Portal>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { paddingHorizontal: SPACING.screen },
  emptyMessage: { paddingVertical: SPACING.xl, textAlign: 'center' },
});
