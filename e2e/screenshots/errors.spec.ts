import { expect, test } from '@playwright/test';

import { emulateSafeArea, openApp, openWelcome } from '../support/app';
import { captureScreenshot } from '../support/screenshots';

test('the error boundary', async ({ page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'settings/current') throw new Error('Storage is unavailable');
      return getItem.call(this, key);
    };
  });
  await emulateSafeArea(page);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await captureScreenshot(page, 'error-boundary');
});

test('a corrupt record', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('settings/current', '{'));
  await openWelcome(page);
  await expect(page.getByRole('alert')).toContainText('damaged');
  await captureScreenshot(page, 'error-corrupt-record');
});

test('a story that the read quota blocks', async ({ page }) => {
  await openApp(page, { scenario: 'quota' });
  await expect(page.getByText('limits how fast')).toBeVisible();
  await captureScreenshot(page, 'activities-quota');
  // The first rows' routes were cached before the quota ran out, so an older story is opened.
  await page.getByRole('radio', { name: 'Snow' }).click();
  await expect(page.getByRole('button', { name: /^Latest.*, Snow,/ })).toBeVisible();
  await page
    .getByRole('button', { name: /, Snow,/ })
    .nth(2)
    .click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreenshot(page, 'story-error');
});
