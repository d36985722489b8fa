import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

import type { Drawing } from '../../src/geometry/model/drawing';
import { CELL_SIZE } from '../../src/geometry/scene/viewport';
import { Touchscreen } from './touch';
import type { TouchPoint } from './touch';

/** The Canvas screen of a new drawing. */
export class CanvasPage {
  private constructor(
    private readonly page: Page,
    readonly touchscreen: Touchscreen,
    private readonly center: TouchPoint,
  ) {}

  static async createDrawing(page: Page): Promise<CanvasPage> {
    await page.goto('/');
    await page.getByRole('button', { name: 'New drawing' }).first().tap();
    await page.getByRole('button', { name: 'Create' }).tap();
    await expect(page.getByRole('button', { name: 'Add a shape' })).toBeVisible();
    const box = await page.getByTestId('drawing-canvas').boundingBox();
    if (box === null) throw new Error('The canvas has no bounding box.');
    const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    return new CanvasPage(page, await Touchscreen.attach(page), center);
  }

  /** Where the world point (`x`, `y`) is on the screen in the default view. */
  toTouchPoint(x: number, y: number): TouchPoint {
    return { x: this.center.x + x * CELL_SIZE, y: this.center.y - y * CELL_SIZE };
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Draws the triangle (0, 0), (4, 0), (0, 3) and closes it on its first vertex. */
  async drawRightTriangle(): Promise<void> {
    await this.getButton('Draw').tap();
    await expect(this.getButton('Type the next point')).toBeVisible();
    const origin = this.toTouchPoint(0, 0);
    for (const point of [origin, this.toTouchPoint(4, 0), this.toTouchPoint(0, 3), origin]) {
      await this.touchscreen.tap(point);
    }
    await expect(this.getButton(/^Area/)).toBeVisible();
  }

  /** The drawing as autosave last stored it. */
  async readStoredDrawing(): Promise<Drawing> {
    const key = `drawing:${new URL(this.page.url()).pathname.split('/')[2]}`;
    const json = await this.page.evaluate(
      (recordKey) =>
        new Promise<string>((resolve) => {
          const opening = indexedDB.open('apothem-storage');
          opening.onsuccess = () => {
            const reading = opening.result
              .transaction('values')
              .objectStore('values')
              .get(recordKey);
            reading.onsuccess = () => resolve(reading.result as string);
          };
        }),
      key,
    );
    return JSON.parse(json) as Drawing;
  }
}
