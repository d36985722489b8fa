import { expect, test } from '@playwright/test';
import { CanvasPage } from './support/canvas-page';

let canvas: CanvasPage;

test.beforeEach(async ({ page }) => {
  canvas = await CanvasPage.createDrawing(page);
  await canvas.drawRightTriangle();
});

test('taps draw a polygon that closes on its first vertex', async () => {
  await expect(canvas.getButton('Area, 6')).toBeVisible();
});

test('the area follows a dragged vertex before it is released', async () => {
  await canvas.touchscreen.press(canvas.toTouchPoint(4, 0));
  await canvas.touchscreen.moveTo(canvas.toTouchPoint(2, 0));
  await expect(canvas.getButton('Area, 3')).toBeVisible();
});

test('one Undo reverts a whole drag', async () => {
  await canvas.touchscreen.drag(canvas.toTouchPoint(4, 0), canvas.toTouchPoint(2, 0));
  await expect(canvas.getButton('Area, 3')).toBeVisible();
  await canvas.getButton('Undo').tap();
  await expect(canvas.getButton('Area, 6')).toBeVisible();
});

test('a button responds to a tap that directly follows a fast swipe', async () => {
  await canvas.touchscreen.drag(canvas.toTouchPoint(-6, 5), canvas.toTouchPoint(6, 5));
  await canvas.getButton('Undo').tap();
  await expect(canvas.getButton('Redo')).toBeEnabled();
});

test('a second finger cancels a drag', async () => {
  await canvas.touchscreen.press(canvas.toTouchPoint(4, 0));
  await canvas.touchscreen.moveTo(canvas.toTouchPoint(2, 0));
  await expect(canvas.getButton('Area, 3')).toBeVisible();
  await canvas.touchscreen.press(canvas.toTouchPoint(-3, 3));
  await canvas.touchscreen.release();
  await expect(canvas.getButton('Area, 6')).toBeVisible();
});

test('one finger on the empty canvas pans the view', async () => {
  await canvas.touchscreen.drag(canvas.toTouchPoint(-2, 5), canvas.toTouchPoint(-5, 5));
  await expect.poll(async () => (await canvas.readStoredDrawing()).view.panX).toBeGreaterThan(2.5);
});

test('two fingers on a shape pan the view and leave the shape', async () => {
  await canvas.touchscreen.press(canvas.toTouchPoint(0.5, 1), canvas.toTouchPoint(2, 0.5));
  await canvas.touchscreen.moveTo(canvas.toTouchPoint(-2.5, 1), canvas.toTouchPoint(-1, 0.5));
  await canvas.touchscreen.release();
  await expect.poll(async () => (await canvas.readStoredDrawing()).view.panX).toBeGreaterThan(2);
  expect((await canvas.readStoredDrawing()).shapes[0]?.transform.position).toEqual({
    x: '0',
    y: '0',
  });
});

test('a pinch zooms in, and Reset view returns to 100%', async () => {
  await canvas.touchscreen.press(canvas.toTouchPoint(-1.5, 1), canvas.toTouchPoint(1.5, 1));
  await canvas.touchscreen.moveTo(canvas.toTouchPoint(-5.5, 1), canvas.toTouchPoint(5.5, 1));
  await canvas.touchscreen.release();
  const resetButton = canvas.getButton(/^Reset view/);
  await expect(resetButton).toHaveText(/^[23]\d\d%$/);
  await resetButton.tap();
  await expect(resetButton).toHaveText('100%');
});

test('the Results panel keeps its height when a drag changes the form of its values', async ({
  page,
}) => {
  await page.getByRole('radio', { name: 'Fraction' }).tap();
  await canvas.touchscreen.press(canvas.toTouchPoint(4, 0));
  const heights = [];
  for (const x of [2, 3, 2.5]) {
    await canvas.touchscreen.moveTo(canvas.toTouchPoint(x, 0));
    heights.push((await canvas.getButton(/^Area/).boundingBox())?.height);
  }
  expect(new Set(heights).size).toBe(1);
});
