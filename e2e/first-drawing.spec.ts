import { expect, test } from '@playwright/test';

import { CanvasPage } from './support/canvas-page';

test('a new user solves the triangle 7, 8, 9, drags a vertex and finds it after a reload', async ({
  page,
}) => {
  const canvas = await CanvasPage.createDrawing(page);
  const readShape = async () => (await canvas.readStoredDrawing()).shapes[0];

  await test.step('enter the three sides', async () => {
    for (const name of ['Add a shape', 'Triangle', '7', 'Next', '8', 'Next', '9', 'Place']) {
      await canvas.getButton(name).tap();
    }
  });

  await test.step('read 12√5 with Heron’s steps', async () => {
    await canvas.getButton('Area, 26.833, 12 root 5').tap();
    await expect(page.getByText(/Heron/)).toBeVisible();
    await canvas.getButton('Hide steps').tap();
  });

  await test.step('drag vertex B three units along the base', async () => {
    await page.getByRole('radio', { name: 'Free' }).tap();
    await canvas.getButton(/^Reset view/).tap();
    await expect.poll(async () => (await readShape())?.mode).toBe('free');
    const origin = (await readShape())?.transform.position;
    const [x, y] = [Number(origin?.x), Number(origin?.y)];
    await canvas.touchscreen.drag(canvas.toTouchPoint(x + 9, y), canvas.toTouchPoint(x + 6, y));
    await expect(canvas.getButton('Area, 17.889, 8 root 5')).toBeVisible();
  });

  await test.step('reload and find the drawing as it was left', async () => {
    await expect.poll(async () => (await readShape())?.type).toBe('polygon');
    await page.reload();
    await expect(page.getByLabel('Canvas with 1 shape')).toBeVisible();
    await canvas.touchscreen.tap(canvas.toTouchPoint(0, 0));
    await expect(canvas.getButton('Area, 17.889, 8 root 5')).toBeVisible();
  });
});
