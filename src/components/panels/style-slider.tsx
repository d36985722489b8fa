import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getActiveStyle } from '../../store/editor/selectors';
import { previewStyle, setStyle } from '../../store/editor/style-actions';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { useServices } from '../shell/app-context';
import { AppText } from '../ui/app-text';
import { useColors } from '../ui/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../ui/tokens';

const THUMB_SIZE = 24;

interface StyleSliderProps {
  readonly label: string;
  readonly styleKey: 'strokeWidth' | 'overlayWidth' | 'annotationWidth' | 'annotationSize';
  readonly range: { readonly min: number; readonly max: number; readonly step: number };
}

/** Previews a size while the thumb moves, and commits it as one undo step on release. */
export function StyleSlider({ label, styleKey, range }: StyleSliderProps): ReactElement {
  const store = useEditorStore();
  const colors = useColors();
  const { decimalSeparator } = useServices();
  const value = useEditor((state) => getActiveStyle(state)[styleKey]);
  const isSliding = useRef(false);
  const valueText = String(value).replace('.', decimalSeparator);

  function changeValue(nextValue: number): void {
    // A screen reader changes the value without the sliding events.
    const applyStyle = isSliding.current ? previewStyle : setStyle;
    applyStyle(store, { [styleKey]: nextValue });
  }

  return (
    <View>
      <View aria-hidden style={styles.heading}>
        <AppText variant="captionMedium" color="textMuted" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="captionMedium">{valueText} pt</AppText>
      </View>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: `${valueText} points` }}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        tapToSeek
        thumbSize={THUMB_SIZE}
        thumbTintColor={colors.accent}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        onSlidingStart={() => {
          isSliding.current = true;
        }}
        onValueChange={changeValue}
        onSlidingComplete={(finalValue) => {
          isSliding.current = false;
          changeValue(finalValue);
        }}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
  label: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
