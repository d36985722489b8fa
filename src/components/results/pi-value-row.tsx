import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PiValue } from '../../geometry/model/drawing';
import { setPiValue } from '../../store/editor/drawing-actions';
import type { EditorState } from '../../store/editor/editor-state';
import { getSelectedFigure } from '../../store/editor/selectors';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { useServices } from '../shell/app-context';
import { ControlRow, Divider } from '../ui/list';
import { SegmentedControl } from '../ui/segmented-control';
import type { Option } from '../ui/segmented-control';

/** Shows when the selected figure is curved, or when π is being substituted. */
export function PiValueRow(): ReactElement | null {
  const store = useEditorStore();
  const { decimalSeparator } = useServices();
  const piValue = useEditor((state) => state.drawing.piValue);
  const isCurved = useEditor(isSelectionCurved);
  if (!isCurved && piValue === 'pi') return null;
  const options: readonly Option<PiValue>[] = [
    { value: 'pi', label: 'π' },
    { value: '3.14', label: `3${decimalSeparator}14` },
    { value: '22/7', label: '22/7' },
  ];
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
