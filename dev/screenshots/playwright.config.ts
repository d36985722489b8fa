import { defineConfig } from '@playwright/test';

import { DEVICES } from '../../e2e/support/devices';
import baseConfig from '../../playwright.config';

const COLOR_SCHEMES = ['light', 'dark'] as const;

/** `--project 'small-*'` selects a device, `--project '*-dark'` a theme and `--grep` a scenario. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  use: { ...baseConfig.use, actionTimeout: baseConfig.expect?.timeout },
  projects: Object.keys(DEVICES).flatMap((deviceName) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${deviceName}-${colorScheme}`,
      metadata: { deviceName },
      use: { colorScheme },
    })),
  ),
});
