import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Taps Share in the open Export sheet. The preview's stand-in for sharing is a download. */
export async function downloadExport(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share', exact: true }).tap();
  return readFile(await (await download).path());
}
