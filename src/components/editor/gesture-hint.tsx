import Pointer from 'lucide-react-native/icons/pointer';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EditorState } from '../../store/editor/editor-state';
import { useEditorStore, useCommittedFigure } from '../canvas/editor-context';
import { usePreferences } from '../shell/app-context';
import { useHint } from '../shell/use-hint';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { useColors } from '../ui/theme';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../ui/tokens';
import { findGestureHint, type GestureHintDefinition } from './gesture-hints';

/** At most one hint. After a dismissal, the next waits until the selection or its mode changes. */
export function GestureHint(): ReactElement | null {
  const figure = useCommittedFigure();
  const dismissedKeys = usePreferences((preferences) => preferences.dismissedHints);
  const [dismissalContext, setDismissalContext] = useState<string | null>(null);
  const context = figure ? `${figure.shape.id}:${figure.shape.mode}` : '';
  const hint = findGestureHint(figure, dismissedKeys);
  if (hint === undefined || context === dismissalContext) return null;
  return <HintPill key={hint.key} hint={hint} onDismiss={() => setDismissalContext(context)} />;
}

interface HintPillProps {
  readonly hint: GestureHintDefinition;
  readonly onDismiss: () => void;
}

function HintPill({ hint, onDismiss }: HintPillProps): ReactElement {
  const store = useEditorStore();
  const colors = useColors();
  const { dismiss } = useHint(hint.key);

  function dismissHint(): void {
    dismiss();
    onDismiss();
  }
  const dismissIfPerformed = useEffectEvent((state: EditorState, previousState: EditorState) => {
    if (hint.isPerformed(state, previousState)) dismissHint();
  });
  useEffect(
    () => store.subscribe((state, previous) => dismissIfPerformed(state, previous)),
    [store],
  );

  return (
    <View style={styles.hint}>
      <View style={[styles.background, { backgroundColor: colors.accentMuted }]} />
      <View style={styles.message}>
        <Icon icon={Pointer} color="accent" size={16} />
        <AppText
          variant="captionMedium"
          color="accent"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.text}
        >
          {hint.message}
        </AppText>
      </View>
      <IconButton
        icon={X}
        iconSize={16}
        color="accent"
        label="Dismiss tip"
        onPress={dismissHint}
        style={styles.dismissButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: -SPACING.xs,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    top: SPACING.xs,
    right: 0,
    bottom: SPACING.xs,
    left: 0,
    borderRadius: 18,
    pointerEvents: 'none',
  },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
  // On Android, a view without a background or a radius passes its taps on to the canvas gestures.
  dismissButton: { borderRadius: MIN_TOUCH_SIZE / 2 },
});
