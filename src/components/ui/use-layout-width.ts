import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that receives the returned `onLayout` handler, or `initialWidth`. */
export function useLayoutWidth(initialWidth: number): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width > 0 ? width : initialWidth, (event) => setWidth(event.nativeEvent.layout.width)];
}
