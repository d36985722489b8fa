import type { ReactElement } from 'react';
import {
  LABEL_VISIBILITIES,
  PI_VALUES,
  type LabelVisibility,
  type PiValue,
} from '../../geometry/model/drawing';
import { setBackground, setLabelVisibility, setPiValue } from '../../store/editor/drawing-actions';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { BackgroundPicker } from '../options/background-picker';
import { ChoiceSheet, type Choice } from '../ui/choice-sheet';
import { Portal } from '../ui/portal';
import { Sheet } from '../ui/sheet';

export const PI_CHOICES: Readonly<Record<PiValue, Choice>> = {
  pi: { label: 'π', description: 'Exact answers, such as 16π' },
  '3.14': { label: '3.14', description: 'In lengths and areas. The figure stays exact.' },
  '22/7': { label: '22/7', description: 'In lengths and areas. The figure stays exact.' },
};

export const LABEL_VISIBILITY_CHOICES: Readonly<Record<LabelVisibility, Choice>> = {
  all: { label: 'All', description: 'Every side and angle that fits' },
  givens: { label: 'Givens only', description: 'Only the values you typed, for a question' },
  answers: { label: 'Answers', description: 'Every value, and what x is, for an answer key' },
  none: { label: 'None', description: 'The bare figure' },
};

interface OptionSheetProps {
  readonly onClose: () => void;
}

export function BackgroundSheet({ onClose }: OptionSheetProps): ReactElement {
  const store = useEditorStore();
  const background = useEditor((state) => state.drawing.background);
  return (
    <Portal>
      <Sheet title="Paper" onClose={onClose}>
        <BackgroundPicker
          value={background}
          onChange={(value) => {
            onClose();
            setBackground(store, value);
          }}
        />
      </Sheet>
    </Portal>
  );
}

export function PiValueSheet({ onClose }: OptionSheetProps): ReactElement {
  const store = useEditorStore();
  return (
    <ChoiceSheet
      title="Use π as"
      values={PI_VALUES}
      choices={PI_CHOICES}
      selectedValue={useEditor((state) => state.drawing.piValue)}
      onSelect={(value) => setPiValue(store, value)}
      onClose={onClose}
    />
  );
}

export function LabelVisibilitySheet({ onClose }: OptionSheetProps): ReactElement {
  const store = useEditorStore();
  return (
    <ChoiceSheet
      title="Values on the figure"
      values={LABEL_VISIBILITIES}
      choices={LABEL_VISIBILITY_CHOICES}
      selectedValue={useEditor((state) => state.drawing.labelVisibility)}
      onSelect={(value) => setLabelVisibility(store, value)}
      onClose={onClose}
    />
  );
}
