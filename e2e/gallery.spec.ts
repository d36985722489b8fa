import { expect, test } from '@playwright/test';
import { waitUntilSettled } from './support/steps';
import { Touchscreen } from './support/touch';

test('a backup restores the drawings after they are all deleted', async ({ page }) => {
  await page.goto('/?samples');
  await page.getByRole('button', { name: 'Settings' }).tap();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Back up all drawings' }).tap();
  const backupPath = await (await download).path();
  await page.getByRole('button', { name: 'Delete all drawings' }).tap();
  await page.getByRole('button', { name: 'Delete all', exact: true }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(page.getByText('No drawings yet')).toBeVisible();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Open a file' }).tap();
  await (await fileChooser).setFiles(backupPath);

  await expect(page.getByText('Added 8 drawings.')).toBeVisible();
  await expect(page.getByText('Homework 4.2')).toBeVisible();
});

test('a long press on a drawing leaves its menu open', async ({ page }) => {
  await page.goto('/?samples');
  await expect(page.getByRole('button', { name: /^Actions for/ }).first()).toBeVisible();
  const touchscreen = await Touchscreen.attach(page);
  await touchscreen.press({ x: 100, y: 160 });
  await expect(page.getByRole('button', { name: 'Duplicate' })).toBeVisible();
  await touchscreen.release();
  await waitUntilSettled(page);
  await expect(page.getByRole('button', { name: 'Duplicate' })).toBeVisible();
});

test('the chosen theme persists after a reload', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a search among 1,000 drawings shows the match with its thumbnail', async ({ page }) => {
  await page.goto('/?samples=1000');
  await page.getByRole('button', { name: 'Search' }).tap();

  await page.getByLabel('Search by title').fill('washer 125');

  await expect(page.getByRole('button', { name: /^Washer 125, / }).locator('img')).toBeVisible();
});
