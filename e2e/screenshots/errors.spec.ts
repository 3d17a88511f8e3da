import { expect, test, type Page } from '@playwright/test';

import { emulateSafeArea, openApp, openLatestStory, openTab, openWelcome } from '../support/app';
import { captureScreenshot } from '../support/screenshots';
import { addUnreadableRecord, stallStorageReads } from '../support/storage';

test('the error boundary', async ({ page }) => {
  await addUnreadableRecord(page, 'settings/current');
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

async function captureErrorAndLoading(page: Page, screenName: string): Promise<void> {
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();
  await captureScreenshot(page, `${screenName}-error`);

  await stallStorageReads(page);
  await retryButton.click();
  await expect(retryButton).toBeHidden();
  await captureScreenshot(page, `${screenName}-loading`);
}

test('the Shared tab with unreadable shares', async ({ page }) => {
  await addUnreadableRecord(page, 'shares/unreadable');
  await openApp(page);
  await openTab(page, 'Shared');
  await captureErrorAndLoading(page, 'shared');
});

test('the Share screen with unreadable shares', async ({ page }) => {
  await addUnreadableRecord(page, 'shares/unreadable');
  await openApp(page);
  await openLatestStory(page);
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await captureErrorAndLoading(page, 'share');
});

test('the lists with an unavailable cache', async ({ page }) => {
  await page.addInitScript(() => {
    // In a browser, SQLite runs in a worker.
    Worker.prototype.postMessage = () => {
      throw new Error('SQLite is unavailable');
    };
  });
  await openApp(page);
  await expect(page.getByText('Your workouts couldn’t be loaded.')).toBeVisible();
  await captureScreenshot(page, 'activities-error');

  await openTab(page, 'Calendar');
  await expect(page.getByText('This month couldn’t be loaded.')).toBeVisible();
  await captureScreenshot(page, 'calendar-error');
});
