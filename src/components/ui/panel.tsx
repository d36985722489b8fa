import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { createThemedStyles } from './theme';
import { Grabber } from './title-bar';
import { RADII, SHADOWS, SPACING } from './tokens';
import { useIsWideLayout } from './use-is-wide-layout';
import { MAX_UPWARD_DRAG, useVerticalDrag } from './use-vertical-drag';

interface PanelProps {
  /** Usually a `TitleBar`. The panel is dragged by it. */
  readonly header: ReactNode;
  readonly onDragDown?: () => void;
  readonly onDragUp?: () => void;
  readonly children: ReactNode;
}

/**
 * A non-modal panel. On a phone it fits its content and shrinks to its parent's `maxHeight`; in a
 * wide layout it fills its parent. `children` do their own scrolling and padding.
 */
export function Panel({ header, onDragDown, onDragUp, children }: PanelProps): ReactElement {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const { gesture, translationStyle } = useVerticalDrag(onDragDown, onDragUp);
  // `children` have the same position in both layouts, so they keep their state on rotation.
  return (
    <Animated.View style={[isWideLayout ? styles.sidePanel : styles.bottomPanel, translationStyle]}>
      {!isWideLayout && <View style={styles.overdragFill} />}
      {isWideLayout ? (
        header
      ) : (
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <Grabber />
            {header}
          </View>
        </GestureDetector>
      )}
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bottomPanel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.panel,
  },
  overdragFill: {
    position: 'absolute',
    top: '100%',
    width: '100%',
    height: MAX_UPWARD_DRAG,
    pointerEvents: 'none',
    backgroundColor: colors.surface,
  },
  sidePanel: { flex: 1, paddingTop: SPACING.xs, backgroundColor: colors.surface },
}));
