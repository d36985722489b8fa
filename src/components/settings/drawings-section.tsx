import { useState, type ReactElement } from 'react';
import {
  createBackupCursor,
  createBackupPart,
  type BackupCursor,
} from '../../store/library/backup';
import { deleteAllDrawings } from '../../store/library/library-actions';
import { useLibrary, useLibraryState, useServices } from '../shell/app-context';
import { Banner, type Notice } from '../ui/banner';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { formatCount } from '../ui/format-count';
import { ActionRow, ListSection } from '../ui/list';

/** Backs up or deletes every drawing. */
export function DrawingsSection(): ReactElement {
  const library = useLibrary();
  const { sharing } = useServices();
  const drawingCount = useLibraryState(({ entries }) => entries.length);
  const skippedCount = useLibraryState(({ skipReasons }) => skipReasons.length);
  const [isBackingUp, setIsBackingUp] = useState(false);
  const [nextCursor, setNextCursor] = useState<BackupCursor | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const [notice, setNotice] = useState<Notice | null>(null);
  const isDisabled = drawingCount === 0 || isBackingUp;

  async function shareBackupPart(cursor: BackupCursor): Promise<void> {
    setNotice(null);
    setIsBackingUp(true);
    try {
      const part = await createBackupPart(library, cursor);
      await sharing.shareFile(part.file);
      setNextCursor(part.nextCursor);
    } catch {
      setNotice({ tone: 'danger', message: 'Couldn’t make the backup. Try again.' });
    }
    setIsBackingUp(false);
  }

  function deleteDrawings(): void {
    setNextCursor(null);
    deleteAllDrawings(library).then(
      () =>
        setNotice({ tone: 'info', message: `Deleted ${formatCount(drawingCount, 'drawing')}.` }),
      () => setNotice({ tone: 'danger', message: 'Couldn’t delete everything. Try again.' }),
    );
  }

  return (
    <>
      <ListSection title="Your drawings">
        <ActionRow
          label="Back up all drawings"
          description={describeBackup(drawingCount, skippedCount, isBackingUp)}
          hasChevron
          isDisabled={isDisabled}
          onPress={() => void shareBackupPart(createBackupCursor(library))}
        />
        <ActionRow
          label="Delete all drawings"
          isDestructive
          isDisabled={isDisabled}
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>
      {nextCursor && !isBackingUp && (
        <Banner
          tone="warning"
          message={`The backup isn’t finished: ${formatCount(nextCursor.ids.length, 'drawing')} didn’t fit in that file.`}
          action={{
            label: `Share part ${nextCursor.partNumber}`,
            onPress: () => void shareBackupPart(nextCursor),
          }}
        />
      )}
      {notice && <Banner {...notice} onDismiss={() => setNotice(null)} />}
      {isConfirming && (
        <ConfirmDialog
          title="Delete all drawings?"
          message={`${formatCount(drawingCount, 'drawing')} will be removed from this device. This can’t be undone.`}
          confirmLabel="Delete all"
          onConfirm={deleteDrawings}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function describeBackup(drawingCount: number, skippedCount: number, isBackingUp: boolean): string {
  if (isBackingUp) return 'Preparing the file…';
  if (drawingCount === 0) return 'No drawings to back up';
  if (skippedCount > 0)
    return `Without ${formatCount(skippedCount, 'drawing')} that can’t be opened`;
  return 'To restore, open the file from Drawings';
}
