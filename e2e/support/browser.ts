import { execFileSync } from 'node:child_process';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
} satisfies BrowserContextOptions;

/** Launches `CHROMIUM_PATH`, or the `chromium` on PATH. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    // Skia needs WebGL, which a machine without a GPU renders in software.
    args: ['--enable-unsafe-swiftshader', '--disable-quic'],
  };
}
