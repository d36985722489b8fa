import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PI_VALUES } from '../../geometry/model/drawing';
import { setPiValue } from '../../store/editor/drawing-actions';
import type { EditorState } from '../../store/editor/editor-state';
import { getSelectedFigure } from '../../store/editor/selectors';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { formatPiValue } from '../options/option-labels';
import { useServices } from '../shell/app-context';
import { ControlRow, Divider } from '../ui/list';
import { SegmentedControl } from '../ui/segmented-control';

/** Shows when the selected figure is curved, or when π is being substituted. */
export function PiValueRow(): ReactElement | null {
  const store = useEditorStore();
  const { decimalSeparator } = useServices();
  const piValue = useEditor((state) => state.drawing.piValue);
  const isCurved = useEditor(isSelectionCurved);
  if (!isCurved && piValue === 'pi') return null;
  const options = PI_VALUES.map((value) => ({
    value,
    label: formatPiValue(value, decimalSeparator),
  }));
  return (
    <View>
      <Divider />
      <ControlRow label="Use π as">
        <SegmentedControl
          label="Use π as"
          options={options}
          value={piValue}
          onChange={(value) => setPiValue(store, value)}
        />
      </ControlRow>
    </View>
  );
}

function isSelectionCurved(state: EditorState): boolean {
  const contours = getSelectedFigure(state)?.localGeometry.contours ?? [];
  return contours.some((contour) => contour.edges.some((edge) => edge.kind !== 'line'));
}
