import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { getDefaultVertexName } from '../../geometry/figures/vertex-names';
import type { FormError } from '../../store/forms/field-value';
import {
  AXES,
  formatFieldName,
  getRowName,
  parseFieldName,
  type CoordinateField,
  type VertexRow,
} from '../../store/forms/vertex-rows';
import { AppText } from '../ui/app-text';
import { FONT_FAMILIES } from '../ui/fonts';
import { IconButton } from '../ui/icon-button';
import { SPACING } from '../ui/tokens';
import { useFontScale } from '../ui/use-font-scale';
import { MathField } from './math-field';
import { useMathForm, type MathFieldState } from './math-form-context';
import { getRevealOffset } from './reveal-offset';

const LINE_HEIGHT = 28;
const ROW_PADDING = 24;
const MIN_NAME_WIDTH = 24;
const NAME_CHARACTER_WIDTH = 13;

interface VertexRowListProps {
  readonly rows: readonly VertexRow[];
  readonly errors: readonly FormError[];
  /** Scrolls with the rows. `headerHeight` is its height. */
  readonly header: ReactElement | undefined;
  readonly headerHeight: number;
  readonly footer: ReactElement | undefined;
  /** Null while no row can be removed. */
  readonly onRemove: ((index: number) => void) | null;
}

export function getCoordinateState(
  row: VertexRow | undefined,
  field: CoordinateField,
): MathFieldState {
  return {
    name: formatFieldName(field),
    label: `${field.axis} of ${getRowName(row, field.index)}`,
    dimension: 'length',
    text: row?.[field.axis].text ?? '',
    impliedValue: null,
  };
}

/** The x and y fields of each vertex. Rows have one height, so the list can jump to any of them. */
export function VertexRowList({
  rows,
  errors,
  header,
  headerHeight,
  footer,
  onRemove,
}: VertexRowListProps): ReactElement {
  const listRef = useRef<FlatList<VertexRow>>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const { focus } = useMathForm();
  const fontScale = useFontScale();
  const rowHeight = Math.ceil(LINE_HEIGHT * Math.max(1, fontScale)) + ROW_PADDING;
  const nameLength = getDefaultVertexName(Math.max(0, rows.length - 1)).length;
  const nameWidth = Math.max(MIN_NAME_WIDTH, nameLength * NAME_CHARACTER_WIDTH * fontScale);
  const focusedTop = headerHeight + parseFieldName(focus.name).index * rowHeight;
  const invalidNames = new Set(errors.flatMap((error) => error.fieldNames));

  function revealFocusedRow(): void {
    const bottom = focusedTop + rowHeight;
    const offset = getRevealOffset(scrollOffset.current, viewportHeight, focusedTop, bottom);
    if (viewportHeight === 0 || offset === scrollOffset.current) return;
    // A long animated scroll renders every row that it passes.
    const isAnimated = Math.abs(offset - scrollOffset.current) < 2 * viewportHeight;
    listRef.current?.scrollToOffset({ offset, animated: isAnimated });
  }
  useEffect(revealFocusedRow, [focusedTop, rowHeight, viewportHeight, focus.requestedSelection]);

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={(_row, index) => String(index)}
      getItemLayout={(_rows, index) => ({
        index,
        length: rowHeight,
        offset: headerHeight + index * rowHeight,
      })}
      renderItem={({ item: row, index }) => (
        <View style={[styles.row, { height: rowHeight }]}>
          <AppText aria-hidden numberOfLines={1} style={[styles.name, { minWidth: nameWidth }]}>
            {getRowName(row, index)}
          </AppText>
          {AXES.map((axis) => {
            const field = getCoordinateState(row, { index, axis });
            const isInvalid = invalidNames.has(field.name);
            return <MathField key={axis} field={field} shortLabel={axis} isInvalid={isInvalid} />;
          })}
          {onRemove && (
            <IconButton
              icon={CircleMinus}
              iconSize={20}
              color="textMuted"
              label={`Remove vertex ${getRowName(row, index)}`}
              onPress={() => onRemove(index)}
              style={styles.removeButton}
            />
          )}
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialNumToRender={6}
      windowSize={3}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={() => focus.requestedSelection && revealFocusedRow()}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.screen },
  row: { flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.sm },
  name: {
    alignSelf: 'center',
    maxWidth: '25%',
    fontFamily: FONT_FAMILIES.serifItalic,
    fontSize: 19,
    lineHeight: LINE_HEIGHT,
  },
  removeButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
