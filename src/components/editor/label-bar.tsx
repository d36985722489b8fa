import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Type from 'lucide-react-native/icons/type';
import { useState, type ReactElement } from 'react';
import type { Figure } from '../../geometry/figures/figure';
import { describeLabel } from '../../store/editor/figure-labels';
import { setLabelOverride } from '../../store/editor/label-actions';
import { selectElement } from '../../store/editor/selection-actions';
import { useEditorStore } from '../canvas/editor-context';
import { ActionBar, type BarAction } from './action-bar';
import { LabelTextDialog } from './label-dialogs';

interface LabelBarProps {
  readonly figure: Figure;
  readonly labelKey: string;
}

/** The actions of the selected label. */
export function LabelBar({ figure, labelKey }: LabelBarProps): ReactElement {
  const store = useEditorStore();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const label = describeLabel(figure, labelKey);
  const hasOverride = figure.shape.labelOverrides[labelKey] !== undefined;

  function hideLabel(): void {
    setLabelOverride(store, labelKey, { isHidden: true });
    selectElement(store, null);
  }
  const resetAction: BarAction = {
    label: 'Reset',
    icon: RotateCcw,
    onPress: () => setLabelOverride(store, labelKey, { offset: undefined, text: undefined }),
  };
  const actions: BarAction[] = [
    {
      label: label.vertexIndex === null ? 'Replace with text' : 'Rename vertex',
      icon: Type,
      onPress: () => setIsDialogOpen(true),
    },
    { label: 'Hide', icon: EyeOff, onPress: hideLabel },
    ...(hasOverride ? [resetAction] : []),
    { label: 'Done', icon: Check, onPress: () => selectElement(store, null) },
  ];
  return (
    <>
      <ActionBar label={`Label of ${label.title}`} actions={actions} />
      {isDialogOpen && (
        <LabelTextDialog figure={figure} label={label} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
