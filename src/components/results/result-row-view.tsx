import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ResultRow, ValueDisplay } from '../../geometry/results/result-row';
import { formatRowValueAsText } from '../../geometry/results/result-text';
import { MathGraphic } from '../math/math-graphic';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { CopyButton } from './copy-button';
import { ResultDetail } from './result-detail';
import { ResultReason } from './result-reason';
import { formatRowAsSpeech } from './row-speech';
import { StepList } from './step-list';

const CHEVRON_SIZE = 18;
const CARD_PADDING = SPACING.md;

/** The row width on the narrowest supported screen, used until the first layout. */
export const MIN_ROW_WIDTH = 280;
export const MIN_ROW_HEIGHT = 52;

interface ResultRowViewProps {
  readonly row: ResultRow;
  readonly width: number;
  readonly isExpanded: boolean;
  /** Receives the row's key, or null when the row collapses. */
  readonly onExpandedKeyChange: (key: string | null) => void;
}

export const ResultRowView = memo(function ResultRowView({
  row,
  width,
  isExpanded,
  onExpandedKeyChange,
}: ResultRowViewProps): ReactElement {
  const styles = useStyles();
  const display = row.getDisplay();
  const spokenLabel = formatRowAsSpeech(row.label, display);
  if (display.kind === 'reason') {
    return (
      <View accessible aria-label={spokenLabel} style={[styles.row, styles.reasonRow]}>
        <AppText variant="bodyMedium">{row.label}</AppText>
        <ResultReason display={display} />
      </View>
    );
  }
  return (
    <View>
      <Touchable
        label={spokenLabel}
        accessibilityHint={row.isGiven ? 'Given' : 'Shows the steps'}
        aria-expanded={isExpanded}
        onPress={() => onExpandedKeyChange(isExpanded ? null : row.key)}
        style={styles.row}
      >
        <RowContent row={row} display={display} width={width - CHEVRON_SIZE - SPACING.sm} />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={CHEVRON_SIZE} />
      </Touchable>
      {isExpanded && (
        <View style={styles.card}>
          <StepList steps={display.getSteps()} width={width - 2 * CARD_PADDING} />
          <View style={styles.cardActions}>
            <CopyButton label="Copy value" getText={() => formatRowValueAsText(row)} />
          </View>
        </View>
      )}
    </View>
  );
});

interface RowContentProps {
  readonly row: ResultRow;
  readonly display: ValueDisplay;
  readonly width: number;
}

function RowContent({ row, display, width }: RowContentProps): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.content}>
      <View style={styles.mainLine}>
        <AppText variant="bodyMedium" style={styles.label}>
          {row.label}
          {row.isGiven && (
            <AppText variant="caption" color="textMuted">
              {'  given'}
            </AppText>
          )}
        </AppText>
        <View style={styles.values}>
          {display.secondary && <ResultDetail node={display.secondary} maxWidth={width} />}
          <MathGraphic
            node={display.primary}
            unitText={display.unitText}
            fontSize={20}
            minFontSize={17}
            maxWidth={width}
          />
        </View>
      </View>
      {display.notes.length > 0 && (
        <View style={styles.notes}>
          {display.notes.map((note, index) => (
            <ResultDetail key={index} node={note} maxWidth={width} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_ROW_HEIGHT,
    paddingVertical: SPACING.xs + 2,
  },
  reasonRow: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between' },
  content: { flex: 1 },
  mainLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  label: { flexShrink: 1 },
  values: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  notes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  card: {
    marginBottom: SPACING.md,
    padding: CARD_PADDING,
    paddingBottom: 0,
    borderRadius: RADII.card,
    backgroundColor: colors.field,
  },
  cardActions: { alignItems: 'flex-end' },
}));
