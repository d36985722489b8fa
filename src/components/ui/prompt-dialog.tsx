import { useState } from 'react';
import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { Button } from './button';
import { ButtonRow } from './button-row';
import { Dialog } from './dialog';
import { Portal } from './portal';
import { TextField } from './text-field';

interface PromptDialogProps {
  readonly title: string;
  readonly fieldLabel: string;
  readonly initialText: string;
  readonly inputProps?: Pick<TextInputProps, 'placeholder' | 'autoCapitalize' | 'autoCorrect'>;
  /** Returns the message for invalid `text`, or null. */
  readonly validateText: (text: string) => string | null;
  readonly onSubmit: (text: string) => void;
  /** Called on cancellation, and before `onSubmit`. */
  readonly onClose: () => void;
}

/** Asks for one line of text. It is open while it is mounted. */
export function PromptDialog(props: PromptDialogProps): ReactElement {
  return (
    <Portal>
      <PromptForm {...props} />
    </Portal>
  );
}

function PromptForm({
  title,
  fieldLabel,
  initialText,
  inputProps,
  validateText,
  onSubmit,
  onClose,
}: PromptDialogProps): ReactElement {
  const [text, setText] = useState(initialText);
  const errorMessage = validateText(text);
  function submitText(): void {
    if (errorMessage !== null) return;
    onClose();
    onSubmit(text);
  }
  return (
    <Dialog title={title} onClose={onClose}>
      <TextField
        label={fieldLabel}
        value={text}
        onChangeText={setText}
        errorMessage={text === initialText ? null : errorMessage}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitText}
        {...inputProps}
      />
      <ButtonRow>
        <Button label="Cancel" variant="neutral" isCompact onPress={onClose} />
        <Button label="Save" isCompact isDisabled={errorMessage !== null} onPress={submitText} />
      </ButtonRow>
    </Dialog>
  );
}
