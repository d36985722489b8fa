import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 760;
const MIN_TABLET_HEIGHT = 1000;
const MAX_REGULAR_FONT_SCALE = 1.3;

interface FormLayout {
  /** The submit button moves into the header, and the preview scrolls with the fields. */
  readonly isCompact: boolean;
  readonly isKeypadBeside: boolean;
  readonly previewHeight: number;
  readonly maxColumnCount: number;
}

export function useFormLayout(): FormLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isShort = height < MIN_REGULAR_HEIGHT;
  const hasLargeText = fontScale > MAX_REGULAR_FONT_SCALE;
  const regularPreviewHeight = height < MIN_TABLET_HEIGHT ? 156 : 240;
  return {
    isCompact: isShort || hasLargeText,
    isKeypadBeside: isShort && width > height,
    previewHeight: isShort ? 104 : regularPreviewHeight,
    maxColumnCount: hasLargeText ? 2 : 3,
  };
}
