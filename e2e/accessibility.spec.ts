import { expect, test } from '@playwright/test';
import { SCENARIOS } from '../dev/screenshots/scenarios';
import { findAccessibilityViolations } from './support/accessibility-audit';
import { DEVICES, openOnDevice } from './support/devices';
import { chooseOption, fillFields, runSteps, tapControl } from './support/steps';

test.describe.configure({ mode: 'parallel' });

/** The two layouts with the least free space, one in each theme. */
const AUDITED_SETUPS = [
  { deviceName: 'small', colorScheme: 'light' },
  { deviceName: 'large-text', colorScheme: 'dark' },
] as const;

for (const { deviceName, colorScheme } of AUDITED_SETUPS) {
  test.describe(`${deviceName}, ${colorScheme}`, () => {
    test.use({ colorScheme });

    for (const [scenarioName, { url, states }] of Object.entries(SCENARIOS)) {
      test(`no state of ${scenarioName} has an accessibility violation`, async ({ page }) => {
        await openOnDevice(page, DEVICES[deviceName], url);
        for (const [stateName, steps] of Object.entries(states)) {
          await runSteps(page, steps);
          expect.soft(await findAccessibilityViolations(page), stateName).toEqual([]);
        }
      });
    }
  });
}

test.describe('without touching the canvas', () => {
  const SELECT_TRIANGLE = ['More', tapControl(/^Shapes/), chooseOption(/triangle/)];

  test('a result of a listed shape is spoken as words', async ({ page }) => {
    await page.goto('/drawing/sample-homework?samples');
    await runSteps(page, [...SELECT_TRIANGLE, chooseOption('Fraction')]);
    const name = 'Area, 12 root 5 square centimetres, approximately 26.833';
    await expect(page.getByRole('button', { name })).toBeVisible();
  });

  test('a step is spoken as words', async ({ page }) => {
    await page.goto('/drawing/sample-homework?samples');
    await runSteps(page, [...SELECT_TRIANGLE, 'Steps and all results']);
    const name = /^s equals fraction a plus b plus c over 2, end fraction/;
    await expect(page.getByRole('img', { name })).toBeVisible();
  });

  test('a shape is drawn from typed coordinates', async ({ page }) => {
    const typePoint = (x: string, y: string) => [
      'Type the next point',
      fillFields({ x, y }),
      'Apply',
    ];
    await page.goto('/');
    await runSteps(page, ['New drawing', 'Create', 'Draw']);
    await runSteps(page, [...typePoint('0', '0'), ...typePoint('4', '0'), ...typePoint('0', '3')]);
    await runSteps(page, ['Finish shape']);
    await expect(page.getByRole('button', { name: 'Area, 6', exact: true })).toBeVisible();
  });

  test('a slope is measured between a listed and a typed point', async ({ page }) => {
    await page.goto('/drawing/sample-slope?samples');
    await runSteps(page, ['Coordinates', 'From a list', chooseOption(/^A /)]);
    await runSteps(page, ['Type it', fillFields({ x: '−1', y: '7' }), 'Apply']);
    await expect(page.getByRole('button', { name: 'Slope, 3', exact: true })).toBeVisible();
  });
});

test('with Reduce Motion, a panel appears without sliding', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/drawing/sample-homework?samples');
  await page.getByRole('button', { name: 'Style' }).waitFor();
  const positionCount = page.evaluate(async () => {
    const positions = new Set<number>();
    for (let frameCount = 0; frameCount < 30;) {
      await new Promise(requestAnimationFrame);
      const button = document.querySelector('[aria-label="Close"]');
      if (button === null) continue;
      positions.add(button.getBoundingClientRect().top);
      frameCount++;
    }
    return positions.size;
  });
  await runSteps(page, ['Style']);
  expect(await positionCount).toBe(1);
});
