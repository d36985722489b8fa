import { router } from 'expo-router';
import { useState } from 'react';
import { importFile } from '../../store/library/file-import';
import { useLibrary, useServices } from '../shell/app-context';
import type { Notice } from '../ui/banner';
import { formatCount } from '../ui/format-count';

interface FileImport {
  readonly isImporting: boolean;
  readonly openFile: () => void;
}

/** Imports a file that the user picks. A single drawing opens; a backup gets a summary. */
export function useFileImport(setNotice: (notice: Notice | null) => void): FileImport {
  const library = useLibrary();
  const { pickFile } = useServices();
  const [isImporting, setIsImporting] = useState(false);

  async function pickAndImportFile(): Promise<void> {
    const file = await pickFile();
    if (file === null) return;
    setNotice(null);
    setIsImporting(true);
    const result = await importFile(library, file);
    if (result.status === 'invalid') {
      setNotice({ tone: 'danger', message: result.message });
      return;
    }
    const { addedIds, existingIds } = result;
    const [firstId, ...otherIds] = [...addedIds, ...existingIds];
    if (firstId !== undefined && otherIds.length === 0) router.navigate(`/drawing/${firstId}`);
    else setNotice({ tone: 'info', message: summarizeImport(addedIds.length, existingIds.length) });
  }

  function openFile(): void {
    pickAndImportFile()
      .catch(() => setNotice({ tone: 'danger', message: 'Couldn’t open the file. Try again.' }))
      .finally(() => setIsImporting(false));
  }

  return { isImporting, openFile };
}

function summarizeImport(addedCount: number, existingCount: number): string {
  if (addedCount === 0) return 'You already have every drawing in this file.';
  const addedText = `Added ${formatCount(addedCount, 'drawing')}.`;
  if (existingCount === 0) return addedText;
  return `${addedText} You already had ${formatCount(existingCount, 'other')}.`;
}
