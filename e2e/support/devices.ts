import type { Page } from '@playwright/test';

interface Device {
  readonly viewport: { readonly width: number; readonly height: number };
  readonly insets: Readonly<Record<'top' | 'right' | 'bottom' | 'left', number>>;
  readonly fontScale: number;
}

const PHONE: Device = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
  fontScale: 1,
};

export const DEVICES = {
  phone: PHONE,
  small: {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
    fontScale: 1,
  },
  landscape: {
    viewport: { width: 844, height: 390 },
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
    fontScale: 1,
  },
  'short-landscape': {
    viewport: { width: 568, height: 320 },
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
    fontScale: 1,
  },
  tablet: {
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, right: 0, bottom: 20, left: 0 },
    fontScale: 1,
  },
  'large-text': { ...PHONE, fontScale: 2 },
} as const satisfies Record<string, Device>;

export type DeviceName = keyof typeof DEVICES;

/** Opens `url` with the size, safe-area insets and font scale of `device`. */
export async function openOnDevice(page: Page, device: Device, url: string): Promise<void> {
  await page.setViewportSize(device.viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  const separator = url.includes('?') ? '&' : '?';
  await page.goto(device.fontScale === 1 ? url : `${url}${separator}fontScale=${device.fontScale}`);
}
