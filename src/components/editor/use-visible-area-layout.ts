import { useEffect, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

import { setCoveredInsets } from '../../store/editor/view-actions';
import { useEditor, useEditorStore } from '../canvas/editor-context';

/**
 * Returns the `onLayout` handler of the view that spans the uncovered part of the canvas, in canvas
 * coordinates, and reports the margins around it to the store. A change during a drag is reported
 * when the drag ends, so that the view never shifts under the finger.
 */
export function useVisibleAreaLayout(): (event: LayoutChangeEvent) => void {
  const store = useEditorStore();
  const canvasSize = useEditor((state) => state.canvasSize);
  const isDragging = useEditor((state) => state.drag !== null);
  const [area, setArea] = useState<LayoutRectangle | null>(null);

  useEffect(() => {
    if (area === null || isDragging) return;
    setCoveredInsets(store, {
      top: area.y,
      left: area.x,
      right: Math.max(0, canvasSize.width - area.x - area.width),
      bottom: Math.max(0, canvasSize.height - area.y - area.height),
    });
  }, [store, area, canvasSize, isDragging]);

  return (event) => setArea(event.nativeEvent.layout);
}
