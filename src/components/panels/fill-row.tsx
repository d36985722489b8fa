import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRegion } from '../../geometry/model/shape';
import { mixColors, resolveColor } from '../../geometry/scene/colors';
import { getActiveStyle, getSelectedFigure } from '../../store/editor/selectors';
import { setStyle } from '../../store/editor/style-actions';
import { COLOR_LABELS } from '../../store/editor/style-colors';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { AppText } from '../ui/app-text';
import { ControlRow } from '../ui/list';
import { useColors, useThemeScheme } from '../ui/theme';
import { Toggle } from '../ui/toggle';
import { SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

const PREVIEW_TINT = 0.2;

export function FillRow({ onOpenColor }: { readonly onOpenColor: () => void }): ReactElement {
  const store = useEditorStore();
  const { surface } = useColors();
  const scheme = useThemeScheme();
  const { fillColor, strokeColor } = useEditor(getActiveStyle);
  const isOpenOutline = useEditor((state) => {
    const figure = getSelectedFigure(state);
    if (figure === null || isRegion(figure.shape)) return false;
    return !figure.contours.some((contour) => contour.isClosed);
  });

  if (isOpenOutline) {
    return (
      <ControlRow label="Fill">
        <AppText variant="caption" color="textMuted">
          This shape has no inside
        </AppText>
      </ControlRow>
    );
  }

  const color = fillColor === null ? null : resolveColor(fillColor, scheme);
  return (
    <ControlRow label="Fill">
      <View style={styles.controls}>
        {color !== null && (
          <Touchable label={COLOR_LABELS.fillColor} onPress={onOpenColor}>
            <View
              style={[
                styles.preview,
                { borderColor: color, backgroundColor: mixColors(surface, color, PREVIEW_TINT) },
              ]}
            />
          </Touchable>
        )}
        <Toggle
          label="Fill"
          isOn={fillColor !== null}
          onChange={(isOn) => setStyle(store, { fillColor: isOn ? strokeColor : null })}
        />
      </View>
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.sm },
  preview: { alignSelf: 'center', width: 30, height: 30, borderRadius: 15, borderWidth: 1.5 },
});
