import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFieldPreview } from '../../store/forms/field-preview';
import { useDisplayOptions } from '../canvas/editor-context';
import { WrappingMathView } from '../math/wrapping-math-view';
import { AppText } from '../ui/app-text';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../ui/tokens';
import type { MathFieldState } from './math-form-context';

/** The line above the keys that typesets the focused field as it was read. */
export function FieldPreviewBar({ field }: { readonly field: MathFieldState }): ReactElement {
  const preview = getFieldPreview(field, useDisplayOptions());
  return (
    <View style={styles.bar}>
      <AppText
        variant="captionMedium"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {field.label}
      </AppText>
      <View style={styles.value}>
        {preview.kind === 'hint' ? (
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {preview.text}
          </AppText>
        ) : (
          <WrappingMathView
            node={preview.node}
            unitText={preview.unitText}
            fontSize={17}
            color={field.text === '' ? 'textMuted' : 'text'}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 2 * MIN_TOUCH_SIZE,
    overflow: 'hidden',
    paddingHorizontal: SPACING.screen,
  },
  label: { maxWidth: '45%' },
  value: { flex: 1 },
});
