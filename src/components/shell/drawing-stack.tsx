import { Stack } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';

import type { Drawing } from '../../geometry/model/drawing';
import { createEditorStore } from '../../store/editor/editor-store';
import { selectShape } from '../../store/editor/selection-actions';
import { attachAutosave } from '../../store/library/autosave';
import { EditorContext, useEditor } from '../canvas/editor-context';
import { renderScreenLayout } from '../ui/portal';
import { SHEET_SCREEN_OPTIONS } from '../ui/sheet';
import { useColors } from '../ui/theme';
import { useLibrary, usePreferencesStore, useServices } from './app-context';
import { RecoveryBoundary } from './recovery-boundary';

interface DrawingStackProps {
  readonly initialDrawing: Drawing;
  readonly initialShapeId?: string;
  readonly exitButton: ReactElement;
}

/** The Canvas and its sheets, with one autosaved editor store. */
export function DrawingStack({
  initialDrawing,
  initialShapeId,
  exitButton,
}: DrawingStackProps): ReactElement {
  const { createId, triggerHaptic } = useServices();
  const library = useLibrary();
  const preferencesStore = usePreferencesStore();
  const contentStyle = { backgroundColor: useColors().canvasBackground };
  const [editorStore] = useState(() => {
    const store = createEditorStore(initialDrawing, {
      createId,
      triggerHaptic,
      isSnapEnabled: () => preferencesStore.getState().snap,
    });
    selectShape(store, initialDrawing.shapes.find(({ id }) => id === initialShapeId)?.id ?? null);
    return store;
  });
  useEffect(() => attachAutosave(library, editorStore), [library, editorStore]);

  // Saving an edit that cannot be rendered would make the drawing fail each time it is opened.
  const renderedDrawingRef = useRef(initialDrawing);
  function restoreRenderedDrawing(): void {
    editorStore.setState({ ...editorStore.getInitialState(), drawing: renderedDrawingRef.current });
  }

  return (
    <EditorContext value={editorStore}>
      <RecoveryBoundary onError={restoreRenderedDrawing} exitButton={exitButton}>
        <RenderedDrawingRecorder drawingRef={renderedDrawingRef} />
        <Stack
          screenLayout={renderScreenLayout}
          screenOptions={({ route }) => ({
            headerShown: false,
            ...(route.name === 'index' ? { contentStyle } : SHEET_SCREEN_OPTIONS),
          })}
        />
      </RecoveryBoundary>
    </EditorContext>
  );
}

/** Stores the drawing once every component inside the same boundary has rendered and painted it. */
function RenderedDrawingRecorder({
  drawingRef,
}: {
  readonly drawingRef: RefObject<Drawing>;
}): null {
  const drawing = useEditor((state) => state.drawing);
  useEffect(() => {
    // An error in another effect of this commit unmounts the recorder before the timer fires.
    const timer = setTimeout(() => {
      drawingRef.current = drawing;
    });
    return () => clearTimeout(timer);
  }, [drawingRef, drawing]);
  return null;
}
