import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import type { ShapeStyle } from '../../geometry/model/shape';
import { getActiveStyle } from '../../store/editor/selectors';
import { previewStyle, setStyle } from '../../store/editor/style-actions';
import {
  COLOR_LABELS,
  createColorChanges,
  getStyleColor,
  parseHexColor,
  type ColorKey,
} from '../../store/editor/style-colors';
import { useEditor, useEditorStore, useCommittedFigure } from '../canvas/editor-context';
import { ActionRow } from '../ui/list';
import { PromptDialog } from '../ui/prompt-dialog';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../ui/tokens';
import { useBackAction } from '../ui/use-back-action';
import { SwatchRow } from './swatch-row';
import { PanelBody, ToolPanel } from './tool-panel';

const THUMB_SIZE = 28;

interface ColorPageProps {
  readonly colorKey: ColorKey;
  /** Returns to the Style panel's tabs. */
  readonly onClose: () => void;
}

/** The Style panel's custom colour picker. A drag previews the colour and its release commits it. */
export function ColorPage({ colorKey, onClose }: ColorPageProps): ReactElement {
  const store = useEditorStore();
  const nextStyle = useEditor((state) => state.nextStyle);
  const committedStyle = useCommittedFigure()?.shape.style ?? nextStyle;
  const displayedColor = useEditor((state) => getStyleColor(getActiveStyle(state), colorKey));
  const [isTyping, setIsTyping] = useState(false);
  useBackAction(onClose);

  function createChanges(hexText: string): Partial<ShapeStyle> {
    const color = parseHexColor(hexText);
    return color === null ? {} : createColorChanges(committedStyle, colorKey, color);
  }

  return (
    <ToolPanel title={COLOR_LABELS[colorKey]} hasDoneButton onClose={onClose}>
      <PanelBody>
        <SwatchRow colorKey={colorKey} />
        <ColorPicker
          value={getStyleColor(committedStyle, colorKey)}
          thumbSize={THUMB_SIZE}
          sliderThickness={MIN_TOUCH_SIZE}
          boundedThumb
          onChangeJS={({ hex }) => previewStyle(store, createChanges(hex))}
          onCompleteJS={({ hex }) => setStyle(store, createChanges(hex))}
          style={styles.picker}
        >
          <Panel1 accessibilityLabel="Saturation and brightness" style={styles.shadePanel} />
          <HueSlider accessibilityLabel="Hue" style={styles.hueSlider} />
        </ColorPicker>
        <ActionRow label="Hex code" valueText={displayedColor} onPress={() => setIsTyping(true)} />
      </PanelBody>
      {isTyping && (
        <PromptDialog
          title={COLOR_LABELS[colorKey]}
          fieldLabel="Hex code"
          initialText={displayedColor}
          validateText={(text) =>
            parseHexColor(text) === null ? 'Enter a hex code such as #1E90FF' : null
          }
          onSubmit={(text) => setStyle(store, createChanges(text))}
          onClose={() => setIsTyping(false)}
        />
      )}
    </ToolPanel>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  shadePanel: { height: 112, borderRadius: RADII.field },
  hueSlider: { borderRadius: RADII.field },
});
