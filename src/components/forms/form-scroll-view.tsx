import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../ui/tokens';
import { getRevealOffset } from './reveal-offset';

type ViewInstance = ComponentRef<typeof View>;

const RevealContext = createContext<((view: ViewInstance) => void) | null>(null);

/** The scrolling part of a form. It keeps the view of `useRevealedRef` visible. */
export function FormScrollView({ children }: { readonly children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewInstance>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  const revealView = useCallback(
    (view: ViewInstance) => {
      if (contentRef.current === null || viewportHeight === 0) return;
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const bottom = top + height + SPACING.sm;
        const offset = getRevealOffset(scrollOffset.current, viewportHeight, top, bottom);
        if (offset !== scrollOffset.current) scrollViewRef.current?.scrollTo({ y: offset });
      });
    },
    [viewportHeight],
  );
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

/** Scrolls the view with the returned ref into view whenever `trigger` changes to a string. */
export function useRevealedRef(trigger: string | null): RefObject<ViewInstance | null> {
  const revealView = use(RevealContext);
  const viewRef = useRef<ViewInstance>(null);
  useEffect(() => {
    if (trigger !== null && viewRef.current) revealView?.(viewRef.current);
  }, [trigger, revealView]);
  return viewRef;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
});
