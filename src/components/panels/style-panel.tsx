import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  MAX_LABEL_SIZE,
  MAX_LINE_WIDTH,
  MIN_LABEL_SIZE,
  MIN_LINE_WIDTH,
} from '../../geometry/model/limits';
import { getActiveStyle, getSelectedShape, hasSelectedShape } from '../../store/editor/selectors';
import { setStyle } from '../../store/editor/style-actions';
import type { ColorKey } from '../../store/editor/style-colors';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { AppText } from '../ui/app-text';
import { SegmentedControl } from '../ui/segmented-control';
import { ToggleRow } from '../ui/toggle';
import { ColorPage } from './color-page';
import { FillRow } from './fill-row';
import { StyleSlider } from './style-slider';
import { SwatchRow } from './swatch-row';
import { PanelBody, ToolPanel } from './tool-panel';

const TABS = [
  { value: 'shape', label: 'Shape' },
  { value: 'overlays', label: 'Overlays' },
  { value: 'labels', label: 'Labels' },
] as const;
type Tab = (typeof TABS)[number]['value'];

const WEIGHT_RANGE = { min: MIN_LINE_WIDTH, max: MAX_LINE_WIDTH, step: 0.5 };
const SIZE_RANGE = { min: MIN_LABEL_SIZE, max: MAX_LABEL_SIZE, step: 1 };

/** Styles the selected shape, or the next shape when nothing is selected. */
export function StylePanel(): ReactElement {
  const [tab, setTab] = useState<Tab>('shape');
  const [customColorKey, setCustomColorKey] = useState<ColorKey | null>(null);
  const hasSelection = useEditor(hasSelectedShape);

  if (customColorKey !== null) {
    return <ColorPage colorKey={customColorKey} onClose={() => setCustomColorKey(null)} />;
  }
  return (
    <ToolPanel title="Style">
      <PanelBody>
        {!hasSelection && (
          <AppText variant="caption" color="textMuted">
            This styles your next shape. Tap a shape to restyle it.
          </AppText>
        )}
        <SegmentedControl
          label="Part to style"
          isStretched
          isDense
          options={TABS}
          value={tab}
          onChange={setTab}
        />
        {tab === 'shape' && <ShapeTab onOpenCustomColor={setCustomColorKey} />}
        {tab === 'overlays' && <OverlaysTab onOpenCustomColor={setCustomColorKey} />}
        {tab === 'labels' && <LabelsTab onOpenCustomColor={setCustomColorKey} />}
      </PanelBody>
    </ToolPanel>
  );
}

interface TabProps {
  readonly onOpenCustomColor: (colorKey: ColorKey) => void;
}

function ShapeTab({ onOpenCustomColor }: TabProps): ReactElement {
  const store = useEditorStore();
  const isDashed = useEditor((state) => getActiveStyle(state).isDashed);
  return (
    <View>
      <SwatchRow colorKey="strokeColor" onOpenCustomColor={onOpenCustomColor} />
      <StyleSlider label="Line weight" styleKey="strokeWidth" range={WEIGHT_RANGE} />
      <ToggleRow
        label="Dashed"
        isOn={isDashed}
        onChange={(isOn) => setStyle(store, { isDashed: isOn })}
      />
      <FillRow onOpenColor={() => onOpenCustomColor('fillColor')} />
    </View>
  );
}

function OverlaysTab({ onOpenCustomColor }: TabProps): ReactElement {
  const hasNoOverlays = useEditor((state) => getSelectedShape(state)?.overlays.length === 0);
  return (
    <View>
      <SwatchRow colorKey="overlayColor" onOpenCustomColor={onOpenCustomColor} />
      <StyleSlider label="Overlay weight" styleKey="overlayWidth" range={WEIGHT_RANGE} />
      {hasNoOverlays && (
        <AppText variant="caption" color="textMuted">
          This shape has no overlays on yet. They will take this style.
        </AppText>
      )}
    </View>
  );
}

function LabelsTab({ onOpenCustomColor }: TabProps): ReactElement {
  return (
    <View>
      <SwatchRow colorKey="annotationColor" onOpenCustomColor={onOpenCustomColor} />
      <StyleSlider label="Label size" styleKey="annotationSize" range={SIZE_RANGE} />
      <StyleSlider label="Dimension line weight" styleKey="annotationWidth" range={WEIGHT_RANGE} />
    </View>
  );
}
