import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 700;
const MAX_REGULAR_FONT_SCALE = 1.3;
/** The header, the triangle's fields, the submit button and the keypad of a regular layout. */
const CONTROLS_HEIGHT = 636;
const CONTROL_ROW_HEIGHT = 48;
const MIN_PREVIEW_HEIGHT = 112;
const MAX_PREVIEW_HEIGHT = 220;

interface FormLayout {
  /** The submit button moves into the header, and the preview scrolls with the fields. */
  readonly isCompact: boolean;
  readonly isKeypadBeside: boolean;
  readonly previewHeight: number;
  /** For a form with at least one row of controls fewer than the triangle's. */
  readonly tallPreviewHeight: number;
  readonly maxColumnCount: number;
}

export function useFormLayout(): FormLayout {
  const { width, height: windowHeight, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const height = windowHeight - top - bottom;
  const isShort = height < MIN_REGULAR_HEIGHT;
  const hasLargeText = fontScale > MAX_REGULAR_FONT_SCALE;
  const availableHeight = Math.min(height - CONTROLS_HEIGHT, MAX_PREVIEW_HEIGHT);
  const isCompact = isShort || hasLargeText;
  const previewHeight = hasLargeText
    ? MIN_PREVIEW_HEIGHT
    : Math.max(availableHeight, MIN_PREVIEW_HEIGHT);
  return {
    isCompact,
    isKeypadBeside: isShort && width > windowHeight,
    previewHeight,
    tallPreviewHeight: isCompact ? previewHeight : previewHeight + CONTROL_ROW_HEIGHT,
    maxColumnCount: hasLargeText ? 2 : 3,
  };
}
