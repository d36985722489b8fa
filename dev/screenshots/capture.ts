import { test } from '@playwright/test';

import { openOnDevice } from '../../e2e/support/devices';
import type { Device } from '../../e2e/support/devices';
import { runSteps } from '../../e2e/support/steps';
import { SCENARIOS } from './scenarios';

const OUTPUT_DIRECTORY = 'screenshots';

for (const [scenarioName, { url, states }] of Object.entries(SCENARIOS)) {
  test(scenarioName, async ({ page }, { project }) => {
    test.slow();
    await openOnDevice(page, project.metadata.device as Device, url);
    for (const [stateName, steps] of Object.entries(states)) {
      await runSteps(page, steps);
      const path = `${OUTPUT_DIRECTORY}/${project.name}/${scenarioName}-${stateName}.png`;
      await page.screenshot({ path });
    }
  });
}
