import { PROGRESS_DELAY_MS } from '../../src/components/export/use-export';
import { pressControl } from './press-control';
import { advanceTime } from './render-app';

/** Presses one of the Export sheet's two buttons and waits for the export to end. */
export async function runExport(buttonName: 'Share' | 'Save to Photos'): Promise<void> {
  await pressControl(buttonName);
  await advanceTime(PROGRESS_DELAY_MS);
}
