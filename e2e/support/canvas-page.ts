import { expect, type Locator, type Page } from '@playwright/test';
import type { Drawing } from '../../src/geometry/model/drawing';
import { CELL_SIZE } from '../../src/geometry/scene/viewport';
import { readRecord } from './stored-records';
import { Touchscreen, type TouchPoint } from './touch';

export async function getCanvasCenter(page: Page): Promise<TouchPoint> {
  const box = await page.getByTestId('drawing-canvas').boundingBox();
  if (box === null) throw new Error('The canvas has no bounding box.');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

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
    const center = await getCanvasCenter(page);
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
  readStoredDrawing(): Promise<Drawing> {
    const [, , id = ''] = new URL(this.page.url()).pathname.split('/');
    return readRecord(this.page, id);
  }
}
