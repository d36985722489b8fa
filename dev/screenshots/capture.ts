import { test } from '@playwright/test';

import { DEVICES, openOnDevice } from '../../e2e/support/devices';
import type { DeviceName } from '../../e2e/support/devices';
import { runSteps } from '../../e2e/support/steps';
import { SCENARIOS } from './scenarios';

const OUTPUT_DIRECTORY = 'screenshots';

for (const [scenarioName, { url, states, skippedDevices }] of Object.entries(SCENARIOS)) {
  test(scenarioName, async ({ page }, { project }) => {
    const deviceName = project.metadata.deviceName as DeviceName;
    test.skip(skippedDevices?.includes(deviceName) ?? false);
    test.slow();
    await openOnDevice(page, DEVICES[deviceName], url);
    for (const [stateName, steps] of Object.entries(states)) {
      await runSteps(page, steps);
      const path = `${OUTPUT_DIRECTORY}/${project.name}/${scenarioName}-${stateName}.png`;
      await page.screenshot({ path });
    }
  });
}
