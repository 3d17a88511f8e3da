import { expect, test } from '@playwright/test';

import { openApp, openTab } from '../support/app';
import { captureScreenshot } from '../support/screenshots';

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: 'photos-limited' });
  await openTab(page, 'Settings');
});

test('the rows', async ({ page }) => {
  await expect(page.getByText(/^Reading \d+ workouts/)).toBeVisible();
  await captureScreenshot(page, 'settings');
});

test('the privacy summary', async ({ page }) => {
  await page.getByRole('button', { name: /^What leaves your phone/ }).click();
  await expect(page.getByText('A weather lookup')).toBeVisible();
  await captureScreenshot(page, 'settings-privacy');
});

test('the credits', async ({ page }) => {
  await page.getByRole('button', { name: 'Credits and licences' }).click();
  await expect(page.getByText(/OpenStreetMap contributors/)).toBeVisible();
  await captureScreenshot(page, 'settings-credits');
});

test('deleting local data', async ({ page }) => {
  await page.getByRole('button', { name: /^Delete all local data/ }).click();
  await captureScreenshot(page, 'settings-delete');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('alert')).toContainText('Local data deleted');
  await captureScreenshot(page, 'settings-deleted-toast');
});
