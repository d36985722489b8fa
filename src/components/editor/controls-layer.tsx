import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isDrawingEmpty, hasSelectedShape, isToolPanelOpen } from '../../store/editor/selectors';
import { hasFailedSave } from '../../store/library/library';
import { useEditor } from '../canvas/editor-context';
import { useLibraryState } from '../shell/app-context';
import { SaveErrorBanner } from '../shell/save-error-banner';
import { MAX_CONTENT_WIDTH, SPACING } from '../ui/tokens';
import { useIsWideLayout } from '../ui/use-is-wide-layout';
import { EmptyCanvasCard } from './empty-canvas-card';
import { GestureHint } from './gesture-hint';
import { NoticeBanner } from './notice-banner';
import { PanelDock, type PanelDockProps } from './panel-dock';
import { SelectionBar } from './selection-bar';
import { useVisibleAreaLayout } from './use-visible-area-layout';
import { ViewControls } from './view-controls';

const MIN_HINT_WINDOW_HEIGHT = 480;

/** Everything that floats over the canvas. Touches between the controls reach the canvas. */
export function ControlsLayer(dockProps: PanelDockProps): ReactElement {
  const isWide = useIsWideLayout();
  const safeArea = useSafeAreaInsets();
  const canShowHints = useWindowDimensions().height >= MIN_HINT_WINDOW_HEIGHT;
  const handleVisibleAreaLayout = useVisibleAreaLayout();
  const isToolOpen = useEditor(isToolPanelOpen);
  const hasSelection = useEditor(hasSelectedShape);
  const isEmpty = useEditor(isDrawingEmpty);
  const hasSaveError = useLibraryState(hasFailedSave);

  const hasPanel = isToolOpen || hasSelection;
  const isIdle = !isToolOpen && !dockProps.isResultsExpanded;
  const wideInsets = {
    paddingBottom: safeArea.bottom,
    paddingRight: hasPanel ? 0 : safeArea.right,
  };
  return (
    <View style={[styles.fill, isWide && styles.row]}>
      <View style={[styles.fill, isWide && wideInsets]}>
        <ViewControls />
        <View style={styles.messages}>
          <SaveErrorBanner />
          {isIdle && !isEmpty && canShowHints && !hasSaveError && <GestureHint />}
        </View>
        <View testID="visible-area" onLayout={handleVisibleAreaLayout} style={styles.fill}>
          {isIdle && isEmpty && <EmptyCanvasCard />}
          <View style={styles.noticeArea}>
            <View style={styles.messages}>
              <NoticeBanner />
            </View>
          </View>
        </View>
        {isIdle && hasSelection && <SelectionBar />}
      </View>
      {hasPanel && <PanelDock {...dockProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
  row: { flexDirection: 'row' },
  noticeArea: { position: 'absolute', width: '100%', pointerEvents: 'box-none' },
  messages: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
});
