import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 700;

/** True on tablets and in landscape, where panels sit beside the canvas. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_TABLET_WIDTH || width > height;
}
