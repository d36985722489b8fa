import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { hasSelectedShape, isToolPanelOpen } from '../../store/editor/selectors';
import { DrawingCanvas } from '../canvas/drawing-canvas';
import { useEditor } from '../canvas/editor-context';
import { createThemedStyles } from '../ui/theme';
import { useIsWideLayout } from '../ui/use-is-wide-layout';
import { ControlsLayer } from './controls-layer';
import { EditorHeader } from './editor-header';
import { Toolbar } from './toolbar';
import { useEditorBackAction } from './use-editor-back-action';

/** The Canvas screen. The canvas keeps its size while panels open over it and the toolbar. */
export function EditorScreen(): ReactElement {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const hasSelection = useEditor(hasSelectedShape);
  const isToolOpen = useEditor(isToolPanelOpen);
  const [toolbarSize, setToolbarSize] = useState({ width: 0, height: 0 });
  const [isResultsExpanded, setIsResultsExpanded] = useState(false);
  if (isResultsExpanded && (!hasSelection || isToolOpen || isWide)) setIsResultsExpanded(false);
  useEditorBackAction();

  const isToolbarCovered = !isWide && (isToolOpen || isResultsExpanded);
  const toolbarInset = isWide ? { left: toolbarSize.width } : { bottom: toolbarSize.height };
  return (
    <View style={styles.screen}>
      <EditorHeader />
      <View style={[styles.body, isWide && styles.wideBody]}>
        <View style={styles.canvas}>
          <DrawingCanvas />
        </View>
        <View style={[styles.controls, !isToolbarCovered && toolbarInset]}>
          <ControlsLayer
            isToolbarCovered={isToolbarCovered}
            isResultsExpanded={isResultsExpanded}
            onResultsExpandedChange={setIsResultsExpanded}
          />
        </View>
        <View
          aria-hidden={isToolbarCovered}
          onLayout={(event) => setToolbarSize(event.nativeEvent.layout)}
        >
          <Toolbar />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  body: { flex: 1 },
  wideBody: { flexDirection: 'row-reverse' },
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvasBackground },
  controls: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    zIndex: 1,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
}));
