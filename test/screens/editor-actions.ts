import { PROGRESS_DELAY_MS } from '../../src/components/export/use-export';
import { pressControl } from './press-control';
import { advanceTime } from './render-app';

/** Presses the row of the header's menu whose name starts with `label`. */
export async function pressMenuRow(label: string): Promise<void> {
  await pressControl('More');
  await pressControl(new RegExp(`^${label}`));
}

/** Selects the shape through the Shapes list. */
export async function selectShapeByTitle(title: string): Promise<void> {
  await pressMenuRow('Shapes');
  await pressControl(new RegExp(`^${title},`), 'radio');
}

/** Presses one of the Export sheet's two buttons and waits for the export to end. */
export async function runExport(buttonName: 'Share' | 'Save to Photos'): Promise<void> {
  await pressControl(buttonName);
  await advanceTime(PROGRESS_DELAY_MS);
}
