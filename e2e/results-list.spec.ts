import { expect, test } from '@playwright/test';
import { createOutlineDrawing } from '../dev/bench/samples/drawings';
import { createSmoothRing } from '../dev/bench/samples/polygons';
import { serializeDrawingFile } from '../src/store/persistence/drawing-file';
import {
  pickFile,
  runSteps,
  tapCanvas,
  tapControl,
  waitForText,
  waitUntilSettled,
} from './support/steps';

test.use({ viewport: { width: 1024, height: 768 }, deviceScaleFactor: 1 });

test.beforeEach(async ({ page }) => {
  const drawing = createOutlineDrawing(createSmoothRing(1000));
  await page.goto('/');
  await runSteps(page, [
    pickFile('Open a file', serializeDrawingFile([JSON.stringify(drawing)])),
    waitForText('Add shape'),
    tapCanvas(0, 0),
  ]);
});

test('expanding a result of a 1,000-gon renders only the rows near the viewport', async ({
  page,
}) => {
  await runSteps(page, [tapControl(/^Side BC,/), waitUntilSettled]);
  expect(await page.getByRole('button', { name: /^Side / }).count()).toBeLessThan(50);
});

test('a result far down the list scrolls its steps into view when it expands', async ({ page }) => {
  await page.getByRole('button', { name: /^Area/ }).hover();
  await page.mouse.wheel(0, 80_000);
  await waitUntilSettled(page);
  await runSteps(page, [tapControl(/^Angle /)]);
  await expect(page.getByLabel('Step 2')).toBeInViewport();
});
