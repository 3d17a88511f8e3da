import { expect, test } from '@playwright/test';

import { openApp } from '../support/app';
import { captureScreenshot } from '../support/screenshots';

test('the list', async ({ page }) => {
  await openApp(page);
  await expect(
    page.getByRole('button', { name: /^Punta Carretas.*3 photos/ }).first(),
  ).toBeVisible();
  await captureScreenshot(page, 'activities');
  await page.getByRole('button', { name: /^Latest/ }).hover();
  await page.mouse.wheel(0, 520);
  await captureScreenshot(page, 'activities-scrolled');
});

test('a latest story with no photo', async ({ page }) => {
  await openApp(page, { scenario: 'photos-denied' });
  await page.getByRole('radio', { name: 'Ride' }).click();
  await expect(page.getByRole('button', { name: /^Latest, Vaduz/ })).toBeVisible();
  await captureScreenshot(page, 'activities-no-cover');
});

test('a filter with no match', async ({ page }) => {
  await openApp(page, { scenario: 'runs-only' });
  await expect(page.getByRole('button', { name: /^Latest/ })).toBeVisible();
  await page.getByRole('radio', { name: 'Snow' }).click();
  await expect(page.getByText('No snow days yet')).toBeVisible();
  await captureScreenshot(page, 'activities-empty-filter');
});

test('a slow first import', async ({ page }) => {
  await openApp(page, { scenario: 'slow-import' });
  await captureScreenshot(page, 'activities-loading');
  await expect(page.getByRole('progressbar', { name: 'Reading your workouts' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Latest.*km/ })).toBeVisible();
  await captureScreenshot(page, 'activities-importing');
});

const EXPECTED_TEXT_BY_SCENARIO = {
  'health-denied': 'Privacy & Security',
  'health-connect-denied': 'App permissions',
  'health-connect-missing': 'Health Connect needed',
  'health-unsupported': 'No health store',
  'large-library': 'Malbun',
};

for (const [scenario, expectedText] of Object.entries(EXPECTED_TEXT_BY_SCENARIO)) {
  test(`scenario ${scenario}`, async ({ page }) => {
    await openApp(page, { scenario });
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await captureScreenshot(page, `activities-${scenario}`);
  });
}
