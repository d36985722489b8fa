import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Step } from '../../geometry/results/measurement';
import { MathView } from '../math/math-view';
import { AppText } from '../ui/app-text';
import { createThemedStyles } from '../ui/theme';
import { SPACING } from '../ui/tokens';
import { TextButton } from '../ui/text-button';

const BADGE_SIZE = 22;
const STEP_INDENT = BADGE_SIZE + SPACING.sm;
const SUBSTEP_INDENT = SPACING.md;

interface StepListProps {
  readonly steps: readonly Step[];
  readonly width: number;
}

export function StepList({ steps, width }: StepListProps): ReactElement {
  const styles = useStyles();
  const isNumbered = steps.length > 1;
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={index} style={styles.step}>
          {isNumbered && (
            <View style={styles.badge}>
              <AppText
                variant="small"
                color="accent"
                maxFontSizeMultiplier={1.3}
                aria-label={`Step ${index + 1}`}
              >
                {index + 1}
              </AppText>
            </View>
          )}
          <StepContent step={step} width={isNumbered ? width - STEP_INDENT : width} />
        </View>
      ))}
    </View>
  );
}

interface StepContentProps {
  readonly step: Step;
  readonly width: number;
}

function StepContent({ step, width }: StepContentProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.content}>
      <AppText variant="caption" color="textMuted">
        {step.title}
      </AppText>
      <MathView node={step.equation} fontSize={18} maxWidth={width} />
      {step.getSubsteps && (
        <TextButton
          label={isExpanded ? 'Hide working' : 'Show working'}
          icon={isExpanded ? ChevronUp : ChevronDown}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded && (
        <View style={[styles.list, styles.substeps]}>
          {step.getSubsteps?.().map((substep, index) => (
            <StepContent key={index} step={substep} width={width - SUBSTEP_INDENT} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.md },
  step: { flexDirection: 'row', gap: SPACING.sm },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.accentMuted,
  },
  content: { flexShrink: 1, alignItems: 'flex-start', gap: SPACING.xs, paddingTop: 2 },
  substeps: { paddingLeft: SUBSTEP_INDENT - 2, borderLeftWidth: 2, borderColor: colors.track },
}));
