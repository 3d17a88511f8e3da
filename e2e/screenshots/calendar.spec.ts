import { expect, test } from '@playwright/test';

import { openApp, openTab } from '../support/app';
import { captureScreenshot } from '../support/screenshots';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await expect(page.getByRole('button', { name: /^Latest/ })).toBeVisible();
  await openTab(page, 'Calendar');
});

test('this month', async ({ page }) => {
  await expect(page.getByRole('radio', { name: /Today/ })).toBeVisible();
  await captureScreenshot(page, 'calendar');
});

test('an earlier month, reached by a swipe', async ({ page }) => {
  await page.mouse.move(60, 260);
  await page.mouse.down();
  await page.mouse.move(260, 260, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Today' })).toBeVisible();
  await expect(page.getByText(/^\d+ runs$/)).toBeVisible();
  await captureScreenshot(page, 'calendar-previous-month');

  await page
    .getByRole('radio', { name: /^\w+,? \d+ \w+$/ })
    .first()
    .click();
  await page.getByText('No activities').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'calendar-empty-day');
});

test('an empty month', async ({ page }) => {
  await page.getByRole('button', { name: 'Next month' }).click();
  await expect(page.getByText('Nothing this month')).toBeVisible();
  await captureScreenshot(page, 'calendar-empty-month');
});
