import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from './backdrop';
import { createThemedStyles } from './theme';
import { Grabber, TitleBar } from './title-bar';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from './tokens';
import { useVerticalDrag } from './use-vertical-drag';

/** The Stack options of a route that renders a `Sheet`. */
export const SHEET_SCREEN_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  gestureEnabled: false,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

const MAX_FULL_WIDTH = 860;
const MAX_FULL_HEIGHT = 900;

interface SheetProps {
  readonly title: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

interface SheetFrameProps extends SheetProps {
  /** Takes the screen's height, and more width in landscape, instead of fitting the content. */
  readonly isFullSize?: boolean;
  readonly headerControls?: ReactNode;
}

/** A modal bottom sheet whose children do their own scrolling, padding and bottom inset. */
export function SheetFrame({
  title,
  onClose,
  isFullSize = false,
  headerControls,
  children,
}: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isShortLandscape = width > height && height < MAX_FULL_HEIGHT;
  const { gesture, translationStyle } = useVerticalDrag(onClose);
  return (
    <Backdrop alignment="flex-end" onClose={onClose}>
      <Animated.View
        style={[
          styles.sheet,
          isFullSize && styles.fullSize,
          isFullSize && isShortLandscape && styles.fullWidth,
          translationStyle,
        ]}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <Grabber />
            <TitleBar title={title} onClose={onClose}>
              {headerControls}
            </TitleBar>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </Backdrop>
  );
}

/** A modal bottom sheet that fits its content, scrolls it when needed and pins `footer` below it. */
export function Sheet({
  title,
  onClose,
  footer,
  children,
}: SheetProps & { readonly footer?: ReactNode }): ReactElement {
  const styles = useStyles();
  const bottomInset = { paddingBottom: Math.max(useSafeAreaInsets().bottom, SPACING.lg) };
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollHeight, setScrollHeight] = useState(Infinity);
  const isScrollable = contentHeight > scrollHeight + 1;
  return (
    <SheetFrame title={title} onClose={onClose}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setScrollHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={styles.scroll}
        contentContainerStyle={[styles.content, !footer && bottomInset]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, bottomInset, isScrollable && styles.ruledFooter]}>
          {footer}
        </View>
      ) : null}
    </SheetFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  fullSize: { flex: 1, maxHeight: MAX_FULL_HEIGHT },
  fullWidth: { maxWidth: MAX_FULL_WIDTH },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
  footer: {
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.surface,
  },
  ruledFooter: { borderColor: colors.border },
}));
