import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ResultRow } from '../../geometry/results/result-row';
import { getSummaryRows } from '../../geometry/results/result-rows';
import { useDisplayOptions, useSelectedFigure } from '../canvas/editor-context';
import { MathView } from '../math/math-view';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { createThemedStyles } from '../ui/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { useLayoutWidth } from '../ui/use-layout-width';
import { ResultReason } from './result-reason';
import { formatRowAsSpeech } from './row-speech';

const MIN_CELLS_WIDTH = 228;
const CELL_GAP = SPACING.md;
/** Fits a label, a value and its other form, so that the panel keeps its height during a drag. */
const MIN_CELL_HEIGHT = 76;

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
  const cellWidth = rows.length > 1 ? (width - CELL_GAP) / 2 : width;
  return (
    <View style={styles.summary}>
      <View onLayout={handleLayout} style={styles.cells}>
        {rows.map((row) => (
          <SummaryCell key={row.key} row={row} width={cellWidth} onPress={onExpand} />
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
      <AppText variant="small" color="accent">
        Steps
      </AppText>
    </Touchable>
  );
});

interface SummaryCellProps {
  readonly row: ResultRow;
  readonly width: number;
  readonly onPress: (key: string) => void;
}

const SummaryCell = memo(function SummaryCell({
  row,
  width,
  onPress,
}: SummaryCellProps): ReactElement {
  const styles = useStyles();
  const display = row.getDisplay();
  const detailProps = { fontSize: 13, font: 'sans', color: 'textMuted', maxWidth: width } as const;
  return (
    <Touchable
      label={formatRowAsSpeech(row.label, display)}
      accessibilityHint="Shows the steps"
      onPress={() => onPress(row.key)}
      style={styles.cell}
    >
      <AppText variant="caption" color="textMuted">
        {row.label}
      </AppText>
      {display.kind === 'reason' ? (
        <ResultReason display={display} />
      ) : (
        <View aria-hidden>
          <MathView
            node={display.primary}
            unitText={display.unitText}
            fontSize={26}
            minFontSize={16}
            maxWidth={width}
          />
          {display.secondary && <MathView node={display.secondary} {...detailProps} />}
          {display.notes.map((note, index) => (
            <MathView key={index} node={note} {...detailProps} />
          ))}
        </View>
      )}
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
  cells: { flex: 1, flexDirection: 'row', gap: CELL_GAP, minHeight: MIN_CELL_HEIGHT },
  cell: { flex: 1, justifyContent: 'flex-start', gap: 2 },
  expandButton: { alignItems: 'center', gap: 2 },
  expandIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE - SPACING.sm,
    height: MIN_TOUCH_SIZE - SPACING.sm,
    borderRadius: MIN_TOUCH_SIZE,
    backgroundColor: colors.accentMuted,
  },
}));
