import type { ReactElement } from 'react';

import { getTitleError } from '../../store/persistence/title';
import { PromptDialog } from '../ui/prompt-dialog';

interface RenameDrawingDialogProps {
  readonly title: string;
  readonly onSubmit: (text: string) => void;
  readonly onClose: () => void;
}

export function RenameDrawingDialog({
  title,
  ...handlers
}: RenameDrawingDialogProps): ReactElement {
  return (
    <PromptDialog
      title="Rename drawing"
      fieldLabel="Title"
      initialText={title}
      validateText={getTitleError}
      {...handlers}
    />
  );
}
