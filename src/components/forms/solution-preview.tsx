import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Figure } from '../../geometry/figures/figure';
import { formatTextAsSpeech } from '../../geometry/notation/speech';
import type { ParameterEvaluation } from '../../store/forms/parameter-form';
import { FigurePreview } from '../scene/figure-preview';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { PreviewCard } from './preview-card';

const CAPTION_HEIGHT = 28;

interface SolutionPreviewProps {
  readonly evaluation: ParameterEvaluation;
  /** Drawn in grey while the givens have no figure. */
  readonly placeholderFigure: Figure;
  readonly focusedKey: string;
  readonly height: number;
  readonly onChoose: (solutionIndex: number) => void;
}

/** The figure of the typed givens, or one selectable figure per solution. */
export function SolutionPreview({
  evaluation: { candidates, chosenFigure, errors },
  placeholderFigure,
  focusedKey,
  height,
  onChoose,
}: SolutionPreviewProps): ReactElement {
  if (candidates.length <= 1) {
    return (
      <PreviewCard>
        <FigurePreview
          figure={chosenFigure ?? placeholderFigure}
          height={height}
          focusedKey={focusedKey}
          invalidKeys={errors.flatMap((error) => error.fieldNames)}
          isMuted={chosenFigure === null}
        />
        {chosenFigure?.isExample && (
          <AppText variant="small" color="textMuted" style={styles.exampleLabel}>
            Example
          </AppText>
        )}
      </PreviewCard>
    );
  }
  return (
    <View role="radiogroup" aria-label="Solutions" style={styles.solutions}>
      {candidates.map(({ caption, figure }, index) => {
        const isChosen = figure === chosenFigure;
        const color = isChosen ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={index}
            role="radio"
            label={`Solution ${index + 1}, ${formatTextAsSpeech(caption)}`}
            aria-checked={isChosen}
            onPress={() => onChoose(index)}
            style={styles.solution}
          >
            <PreviewCard isSelected={isChosen}>
              <FigurePreview
                figure={figure}
                height={height - CAPTION_HEIGHT}
                focusedKey={isChosen ? focusedKey : undefined}
                isMuted={!isChosen}
              />
              <View style={styles.caption}>
                <Icon icon={isChosen ? CircleCheck : Circle} color={color} size={16} />
                <AppText variant="captionMedium" color={color} style={styles.captionText}>
                  {caption}
                </AppText>
              </View>
            </PreviewCard>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  exampleLabel: { position: 'absolute', top: SPACING.sm, left: SPACING.md },
  solutions: { flexDirection: 'row', gap: SPACING.sm },
  solution: { flex: 1, justifyContent: 'flex-start' },
  caption: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: CAPTION_HEIGHT,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  captionText: { flexShrink: 1 },
});
