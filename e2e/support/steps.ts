import type { Page } from '@playwright/test';
import { getCanvasCenter } from './canvas-page';

/** One action of a user, addressed by role and accessible name. */
export type Step = (page: Page) => Promise<void>;

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Taps the last match, which is the one in the topmost sheet. */
export function tapControl(name: Name, role: Role = 'button'): Step {
  return (page) => page.getByRole(role, { name, exact: true }).last().tap();
}

export function chooseOption(name: Name): Step {
  return tapControl(name, 'radio');
}

/** `values` maps the names of fields to their text. */
export function fillFields(values: Readonly<Record<string, string>>): Step {
  return async (page) => {
    for (const [name, text] of Object.entries(values)) {
      await page.getByRole('textbox', { name, exact: true }).fill(text);
    }
  };
}

const KEY_NAMES: Readonly<Record<string, string>> = {
  '-': 'Minus',
  '.': 'Decimal point',
  '/': 'Fraction bar',
  '√': 'Square root',
  π: 'Pi',
  ' ': 'Next',
};

/** Taps the keypad's key for each character of `text`. A space is the Next key. */
export function pressKeys(text: string): Step {
  return async (page) => {
    for (const character of text) await tapControl(KEY_NAMES[character] ?? character)(page);
  };
}

/** Taps the button `name` and picks a file that contains `text`. */
export function pickFile(name: Name, text: string): Step {
  return async (page) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapControl(name)(page)]);
    await chooser.setFiles({
      name: 'file.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  };
}

export function waitForText(text: Name): Step {
  return (page) => page.getByText(text).last().waitFor();
}

/** Taps the canvas `x` points right of and `y` points below its centre. */
export function tapCanvas(x: number, y: number): Step {
  return async (page) => {
    await waitUntilSettled(page);
    const center = await getCanvasCenter(page);
    await page.touchscreen.tap(center.x + x, center.y + y);
  };
}

const SETTLING_TIME_MS = 450;

/** Waits out transitions. The canvas animates in WebGL, where no DOM state marks the end. */
export function waitUntilSettled(page: Page): Promise<void> {
  return page.waitForTimeout(SETTLING_TIME_MS);
}

/** A string is the name of a button to tap. */
export async function runSteps(page: Page, steps: readonly (Step | string)[]): Promise<void> {
  for (const step of steps) await (typeof step === 'string' ? tapControl(step) : step)(page);
  await waitUntilSettled(page);
}
