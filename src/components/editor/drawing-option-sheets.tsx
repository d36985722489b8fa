import type { ReactElement } from 'react';
import type { DecimalSeparator } from '../../geometry/model/display-options';
import {
  LABEL_VISIBILITIES,
  PI_VALUES,
  type LabelVisibility,
  type PiValue,
} from '../../geometry/model/drawing';
import { setBackground, setLabelVisibility, setPiValue } from '../../store/editor/drawing-actions';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { BackgroundPicker } from '../options/background-picker';
import { formatPiValue } from '../options/option-labels';
import { useServices } from '../shell/app-context';
import { ChoiceSheet, type Choice } from '../ui/choice-sheet';
import { Portal } from '../ui/portal';
import { Sheet } from '../ui/sheet';

export const LABEL_VISIBILITY_CHOICES: Readonly<Record<LabelVisibility, Choice>> = {
  all: { label: 'All', description: 'Every side and angle that fits' },
  givens: { label: 'Givens only', description: 'Only the values you typed, for a question' },
  answers: { label: 'Answers', description: 'Every value, and what x is, for an answer key' },
  none: { label: 'None', description: 'The bare figure' },
};

function getPiChoices(separator: DecimalSeparator): Record<PiValue, Choice> {
  const description = 'In lengths and areas. The figure stays exact.';
  return {
    pi: { label: formatPiValue('pi', separator), description: 'Exact answers, such as 16π' },
    '3.14': { label: formatPiValue('3.14', separator), description },
    '22/7': { label: formatPiValue('22/7', separator), description },
  };
}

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
  const { decimalSeparator } = useServices();
  const store = useEditorStore();
  return (
    <ChoiceSheet
      title="Use π as"
      values={PI_VALUES}
      choices={getPiChoices(decimalSeparator)}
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
