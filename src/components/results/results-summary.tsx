import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getSummaryRows } from '../../geometry/results/result-rows';
import { useDisplayOptions, useEditor, useSelectedFigure } from '../canvas/editor-context';
import { usePainter } from '../shell/app-context';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { createThemedStyles } from '../ui/theme';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { useFontScale } from '../ui/use-font-scale';
import { useLayoutWidth } from '../ui/use-layout-width';
import { SummaryCell } from './summary-cell';
import { measureCell, splitWidth } from './summary-layout';

const MIN_CELLS_WIDTH = 228;
const CELL_GAP = SPACING.md;
/** Two cells share a line down to this width at the default font scale. */
const MIN_SIDE_BY_SIDE_WIDTH = 180;
/** Fits a label, a decimal and its fraction, so that the panel keeps its height during a drag. */
const MIN_CELL_HEIGHT = 80;
/** The same for the fraction format, whose taller cells are reserved only while a shape changes. */
const FRACTION_CELL_HEIGHT = 94;
/** A cell's label and the gap below it. */
const CAPTION_HEIGHT = 20;

interface ResultsSummaryProps {
  /** Receives the key of the result whose steps to show. */
  readonly onExpand: (key: string) => void;
}

/** The two main results of the selected figure. */
export function ResultsSummary({ onExpand }: ResultsSummaryProps): ReactElement {
  const styles = useStyles();
  const figure = useSelectedFigure();
  const options = useDisplayOptions();
  const [width, handleLayout] = useLayoutWidth(MIN_CELLS_WIDTH);
  const rows = figure ? getSummaryRows(figure, options) : [];
  const { measureText } = usePainter();
  const fontScale = useFontScale();
  const isReshaping = useEditor((state) => state.drag?.kind === 'handle');
  const isTall = isReshaping && options.numberFormat === 'fraction';
  const minHeight = isTall ? FRACTION_CELL_HEIGHT * fontScale : MIN_CELL_HEIGHT;
  const [firstWidth = 0, secondWidth] = rows.map(
    (row) => measureCell(row, measureText) * fontScale,
  );
  const isSideBySide = secondWidth !== undefined && width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;
  const cellWidths = isSideBySide
    ? splitWidth(width - 2 * CELL_GAP - 1, firstWidth, secondWidth)
    : [];
  const minValueHeight = isSideBySide ? minHeight - CAPTION_HEIGHT * Math.max(1, fontScale) : 0;
  return (
    <View style={styles.summary}>
      <View
        onLayout={handleLayout}
        style={[styles.cells, isSideBySide && styles.sideBySide, { minHeight }]}
      >
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {isSideBySide && index > 0 && <View style={styles.divider} />}
            <SummaryCell
              row={row}
              width={cellWidths[index] ?? width}
              minValueHeight={minValueHeight}
              onPress={onExpand}
            />
          </Fragment>
        ))}
      </View>
      <ExpandButton resultKey={rows[0]?.key ?? ''} onPress={onExpand} />
    </View>
  );
}

interface ExpandButtonProps {
  readonly resultKey: string;
  readonly onPress: (key: string) => void;
}

const ExpandButton = memo(function ExpandButton({
  resultKey,
  onPress,
}: ExpandButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label="Steps and all results"
      aria-expanded={false}
      onPress={() => onPress(resultKey)}
      style={styles.expandButton}
    >
      <View style={styles.expandIcon}>
        <Icon icon={ChevronUp} color="accent" size={20} />
      </View>
      <AppText variant="small" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Steps
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  cells: { flex: 1, gap: CELL_GAP },
  sideBySide: { flexDirection: 'row' },
  divider: { width: 1, marginVertical: SPACING.xs, backgroundColor: colors.border },
  expandButton: {
    alignSelf: 'flex-start',
    minHeight: MIN_CELL_HEIGHT,
    alignItems: 'center',
    gap: 2,
  },
  expandIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE - SPACING.sm,
    height: MIN_TOUCH_SIZE - SPACING.sm,
    borderRadius: MIN_TOUCH_SIZE,
    backgroundColor: colors.accentMuted,
  },
}));
