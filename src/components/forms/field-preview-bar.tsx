import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { setUnit } from '../../store/editor/drawing-actions';
import { getFieldPreview } from '../../store/forms/field-preview';
import { useDisplayOptions, useEditorStore } from '../canvas/editor-context';
import { WrappingMathView } from '../math/wrapping-math-view';
import { AppText } from '../ui/app-text';
import { TextButton } from '../ui/text-button';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../ui/tokens';
import type { MathFieldState } from './math-form-context';

/** The line above the keys that typesets the focused field as it was read. */
export function FieldPreviewBar({ field }: { readonly field: MathFieldState }): ReactElement {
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
        <PreviewContent field={field} />
      </View>
    </View>
  );
}

function PreviewContent({ field }: { readonly field: MathFieldState }): ReactElement {
  const store = useEditorStore();
  const preview = getFieldPreview(field, useDisplayOptions());
  switch (preview.kind) {
    case 'hint':
      return (
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {preview.text}
        </AppText>
      );
    case 'unitSuggestion':
      return (
        <TextButton
          label={`Measure this drawing in ${preview.unit}`}
          icon={Ruler}
          onPress={() => setUnit(store, preview.unit, 'keep')}
        />
      );
    case 'value':
      return (
        <WrappingMathView
          node={preview.node}
          unitText={preview.unitText}
          fontSize={17}
          color={field.text === '' ? 'textMuted' : 'text'}
        />
      );
  }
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
