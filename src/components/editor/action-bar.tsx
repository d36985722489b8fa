import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useEditor } from '../canvas/editor-context';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { MAX_BAR_FONT_SCALE, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { useFontScale } from '../ui/use-font-scale';
import { useLayoutWidth } from '../ui/use-layout-width';
import { FloatingCard } from './floating-card';

/** Six actions lose padding below the first width, and their captions below the second. */
const MIN_PADDED_WIDTH = 344;
const MIN_CAPTIONED_WIDTH = 296;
const MAX_ALWAYS_PADDED_COUNT = 3;
/** The same with and without captions, because a change of height would shift the view. */
const ACTION_HEIGHT = 48;

export interface BarAction {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly onPress: () => void;
  readonly isDestructive?: boolean;
}

interface ActionBarProps {
  /** The accessible name: what the actions apply to. */
  readonly label: string;
  readonly actions: readonly BarAction[];
}

/** Floating actions. During a drag the bar is invisible but keeps its space. */
export function ActionBar({ label, actions }: ActionBarProps): ReactElement {
  const isDragging = useEditor((state) => state.drag !== null);
  const [width, handleLayout] = useLayoutWidth(useWindowDimensions().width);
  const fontScale = useFontScale(MAX_BAR_FONT_SCALE);
  const scaledWidth = width / fontScale;
  const isNarrow = actions.length > MAX_ALWAYS_PADDED_COUNT && scaledWidth < MIN_PADDED_WIDTH;
  const hasCaptions = scaledWidth >= MIN_CAPTIONED_WIDTH;
  return (
    <View onLayout={handleLayout} style={[styles.area, isDragging && styles.hidden]}>
      <FloatingCard role="toolbar" aria-label={label} style={styles.card}>
        <ScrollView
          horizontal
          bounces={false}
          style={styles.scroll}
          contentContainerStyle={!isNarrow && styles.padded}
        >
          {actions.map((action) => (
            <Touchable
              key={action.label}
              label={action.label}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={action.label}
              onPress={action.onPress}
              style={[
                styles.action,
                isNarrow && styles.narrowAction,
                { minHeight: ACTION_HEIGHT * Math.max(1, fontScale) },
              ]}
            >
              <Icon icon={action.icon} size={20} color={action.isDestructive ? 'danger' : 'text'} />
              {hasCaptions && (
                <AppText
                  variant="small"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                  color={action.isDestructive ? 'danger' : 'textMuted'}
                >
                  {action.label}
                </AppText>
              )}
            </Touchable>
          ))}
        </ScrollView>
      </FloatingCard>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  hidden: { opacity: 0, pointerEvents: 'none' },
  card: { flexShrink: 1 },
  scroll: { flexGrow: 0 },
  padded: { paddingHorizontal: SPACING.xs },
  action: { alignItems: 'center', gap: 2, paddingHorizontal: 6, paddingVertical: 6 },
  narrowAction: { paddingHorizontal: 3 },
});
