import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { createDrawingFile } from '../../store/library/backup';
import {
  deleteDrawing,
  duplicateDrawing,
  renameDrawing,
} from '../../store/library/library-actions';
import type { IndexEntry } from '../../store/persistence/drawing-index';
import { useLibrary, useServices } from '../shell/app-context';
import { ActionMenu } from '../ui/action-menu';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { RenameDrawingDialog } from './rename-drawing-dialog';

export interface DrawingMenuState {
  readonly entry: IndexEntry;
  readonly step: 'actions' | 'rename' | 'delete';
}

interface DrawingMenuProps {
  readonly state: DrawingMenuState;
  /** Null closes the menu. */
  readonly onChange: (state: DrawingMenuState | null) => void;
  readonly onError: (message: string) => void;
}

/** The actions of one drawing, and the dialogs that they lead to. */
export function DrawingMenu({ state, onChange, onError }: DrawingMenuProps): ReactElement {
  const library = useLibrary();
  const { sharing } = useServices();
  const { entry, step } = state;
  const { id, title } = entry;
  const closeMenu = (): void => onChange(null);

  function catchFailure(verb: string, action: Promise<void>): void {
    action.catch(() => onError(`Couldn’t ${verb} “${title}”. Try again.`));
  }

  async function shareDrawing(): Promise<void> {
    await sharing.shareFile(await createDrawingFile(library, id));
  }

  if (step === 'rename') {
    return (
      <RenameDrawingDialog
        title={title}
        onSubmit={(text) => catchFailure('rename', renameDrawing(library, id, text))}
        onClose={closeMenu}
      />
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmDialog
        title="Delete this drawing?"
        message={`“${title}” will be removed from this device. This can’t be undone.`}
        confirmLabel="Delete drawing"
        onConfirm={() => catchFailure('delete', deleteDrawing(library, id))}
        onClose={closeMenu}
      />
    );
  }
  return (
    <ActionMenu
      title={title}
      onClose={closeMenu}
      actions={[
        { label: 'Rename', icon: Pencil, onPress: () => onChange({ entry, step: 'rename' }) },
        {
          label: 'Duplicate',
          icon: Copy,
          onPress: () => catchFailure('duplicate', duplicateDrawing(library, id)),
        },
        {
          label: 'Share file',
          description: 'An editable copy that opens in Apothem',
          icon: Share,
          onPress: () => catchFailure('share', shareDrawing()),
        },
        {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          onPress: () => onChange({ entry, step: 'delete' }),
        },
      ]}
    />
  );
}
