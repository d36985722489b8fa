import { expect, test } from '@playwright/test';
import { buildSync } from 'esbuild';

import { SCENARIOS } from '../dev/screenshots/scenarios';
import { DEVICES, openOnDevice } from './support/devices';
import { runSteps } from './support/steps';

const GLOBAL_NAME = 'yogaLayout';

function bundleLayoutScript(): string {
  const { outputFiles } = buildSync({
    entryPoints: ['e2e/support/yoga/compare-layout.ts'],
    globalName: GLOBAL_NAME,
    bundle: true,
    write: false,
    // Yoga's loader reads import.meta, but embeds its WebAssembly and needs no URL.
    logOverride: { 'empty-import-meta': 'silent' },
  });
  return outputFiles.map(({ text }) => text).join('');
}

for (const [scenarioName, { url, states }] of Object.entries(SCENARIOS)) {
  test(`Yoga lays out the ${scenarioName} screens as the browser does`, async ({ page }) => {
    await openOnDevice(page, DEVICES.phone, url);
    const layoutScript = bundleLayoutScript();
    for (const [stateName, steps] of Object.entries(states)) {
      await runSteps(page, steps);
      // A step can reload the page, which removes the script.
      await page.addScriptTag({ content: layoutScript });
      await expect
        .poll(() => page.evaluate(`${GLOBAL_NAME}.findLayoutDifferences()`), { message: stateName })
        .toEqual([]);
    }
  });
}
