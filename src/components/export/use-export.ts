import { useEffect, useRef, useState } from 'react';

import { saveExportToPhotos, shareExport } from '../../store/export/export-actions';
import type { ExportJob, ExportOutcome } from '../../store/export/export-actions';
import { useServices } from '../shell/app-context';

type ExportDestination = 'share' | 'photos';

interface ExportState {
  /** The export in progress, if any. */
  readonly destination: ExportDestination | null;
  readonly outcome: ExportOutcome | null;
  readonly startExport: (destination: ExportDestination, job: ExportJob) => void;
  readonly clearOutcome: () => void;
}

/** Encoding blocks the thread, so it waits this long for the progress state to appear. */
export const PROGRESS_DELAY_MS = 50;

/** Runs one export at a time. Closing the sheet cancels one that has not begun encoding. */
export function useExport(): ExportState {
  const { sharing, photos } = useServices();
  const [destination, setDestination] = useState<ExportDestination | null>(null);
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  async function runExport(target: ExportDestination, job: ExportJob): Promise<void> {
    setOutcome(
      await (target === 'share' ? shareExport(job, sharing) : saveExportToPhotos(job, photos)),
    );
    setDestination(null);
    timer.current = undefined;
  }

  function startExport(target: ExportDestination, job: ExportJob): void {
    if (timer.current !== undefined) return;
    setDestination(target);
    setOutcome(null);
    timer.current = setTimeout(() => void runExport(target, job), PROGRESS_DELAY_MS);
  }

  return { destination, outcome, startExport, clearOutcome: () => setOutcome(null) };
}
