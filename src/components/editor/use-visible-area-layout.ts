import { useCallback, useEffect, useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

import { setCoveredInsets } from '../../store/editor/view-actions';
import { useEditorStore } from '../canvas/editor-context';

/**
 * Returns the `onLayout` handler of the view that spans the uncovered part of the canvas, in canvas
 * coordinates, and reports the margins around it to the store. A change during a drag is reported
 * when the drag ends, so that the view never shifts under the finger. It renders nothing again.
 */
export function useVisibleAreaLayout(): (event: LayoutChangeEvent) => void {
  const store = useEditorStore();
  const areaRef = useRef<LayoutRectangle | null>(null);

  const reportInsets = useCallback(() => {
    const area = areaRef.current;
    const { canvasSize, drag } = store.getState();
    if (area === null || drag !== null) return;
    setCoveredInsets(store, {
      top: area.y,
      left: area.x,
      right: Math.max(0, canvasSize.width - area.x - area.width),
      bottom: Math.max(0, canvasSize.height - area.y - area.height),
    });
  }, [store]);

  useEffect(
    () =>
      store.subscribe(({ canvasSize, drag }, previousState) => {
        if (canvasSize !== previousState.canvasSize || drag !== previousState.drag) reportInsets();
      }),
    [store, reportInsets],
  );

  return (event) => {
    areaRef.current = event.nativeEvent.layout;
    reportInsets();
  };
}
