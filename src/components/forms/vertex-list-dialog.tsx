import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { readVertexList } from '../../store/forms/vertex-form';
import type { VertexContext } from '../../store/forms/vertex-form';
import type { VertexRow } from '../../store/forms/vertex-rows';
import { useServices } from '../shell/app-context';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import { Dialog } from '../ui/dialog';
import { TextButton } from '../ui/text-button';
import { TextField } from '../ui/text-field';

interface VertexListDialogProps {
  readonly context: VertexContext;
  readonly onSubmit: (rows: VertexRow[]) => void;
  /** Called on cancellation, and before `onSubmit`. */
  readonly onClose: () => void;
}

/** Asks for a whole list of points as text. Render it in a `Portal`. */
export function VertexListDialog({
  context,
  onSubmit,
  onClose,
}: VertexListDialogProps): ReactElement {
  const { clipboard, decimalSeparator } = useServices();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(null);
  }
  function pasteText(): void {
    clipboard.readText().then(changeText, () => setErrorMessage('Couldn’t read the clipboard'));
  }
  function submitList(): void {
    const list = readVertexList(text, context);
    if (list.status === 'invalid') {
      setErrorMessage(list.message);
      return;
    }
    onClose();
    onSubmit(list.rows);
  }
  return (
    <Dialog title="List of vertices" onClose={onClose}>
      <AppText variant="caption" color="textMuted">
        In brackets, or one point a line as in a spreadsheet. It replaces the vertices in the form.
      </AppText>
      <TextField
        label="Points"
        isLabelHidden
        value={text}
        placeholder={decimalSeparator === '.' ? '(0, 0), (4, 0), (0, 3)' : '(0; 0) (4; 0) (0; 3)'}
        errorMessage={errorMessage}
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={changeText}
      />
      <TextButton label="Paste from clipboard" icon={ClipboardPaste} onPress={pasteText} />
      <ButtonRow>
        <Button label="Cancel" variant="neutral" isCompact onPress={onClose} />
        <Button label="Use list" isCompact isDisabled={text.trim() === ''} onPress={submitList} />
      </ButtonRow>
    </Dialog>
  );
}
