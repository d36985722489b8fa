import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listDetails, type ResultRow, type ValueDisplay } from '../../geometry/results/result-row';
import { layoutMathBlock, type MathContent } from '../math/math-block';
import { MathBlocksGraphic } from '../math/math-blocks-graphic';
import { usePainter } from '../shell/app-context';
import { AppText } from '../ui/app-text';
import { Touchable } from '../ui/touchable';
import { useFontScale } from '../ui/use-font-scale';
import { ResultReason } from './result-reason';
import { formatRowAsSpeech } from './row-speech';
import { DETAIL_STYLE, MIN_VALUE_FONT_SIZE, VALUE_FONT_SIZE } from './summary-layout';

interface SummaryCellProps {
  readonly row: ResultRow;
  readonly width: number;
  /** While the value fits this height, a drag frame changes the size of no view. */
  readonly minValueHeight: number;
  readonly onPress: (key: string) => void;
}

/** One of the two main results. */
export const SummaryCell = memo(function SummaryCell({
  row,
  width,
  minValueHeight,
  onPress,
}: SummaryCellProps): ReactElement {
  const { measureText } = usePainter();
  const fontScale = useFontScale();
  const display = row.getDisplay();
  return (
    <Touchable
      label={formatRowAsSpeech(row.label, display)}
      accessibilityHint="Shows the steps"
      onPress={() => onPress(row.key)}
      style={[styles.cell, { width }]}
    >
      <CellCaption text={row.label} />
      {display.kind === 'reason' ? (
        <ResultReason display={display} />
      ) : (
        <View aria-hidden>
          <MathBlocksGraphic
            blocks={listContents(display).map((content) =>
              layoutMathBlock(content, width, fontScale, measureText),
            )}
            width={width}
            minHeight={minValueHeight}
          />
        </View>
      )}
    </Touchable>
  );
});

function listContents(display: ValueDisplay): MathContent[] {
  const { primary, unitText } = display;
  return [
    { node: primary, unitText, fontSize: VALUE_FONT_SIZE, minFontSize: MIN_VALUE_FONT_SIZE },
    ...listDetails(display).map((node) => ({ ...DETAIL_STYLE, node })),
  ];
}

/** A drag frame changes the value beside it, but not the caption. */
const CellCaption = memo(function CellCaption({ text }: { readonly text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textMuted">
      {text}
    </AppText>
  );
});

const styles = StyleSheet.create({
  cell: { flexShrink: 1, justifyContent: 'flex-start', gap: 2 },
});
