import { expect, test, type Page } from '@playwright/test';

import { openApp, openLatestStory } from '../support/app';
import { captureScreenshot } from '../support/screenshots';
import { addUnreadableRecord, stallStorageReads } from '../support/storage';

async function pressPhotos(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Photos', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
}

async function openPhotoMatches(page: Page, scenario = 'default'): Promise<void> {
  await openApp(page, { scenario });
  await openLatestStory(page);
  await pressPhotos(page);
}

function getTiles(page: Page) {
  return page.getByRole('checkbox');
}

async function scrollToEnd(page: Page): Promise<void> {
  await getTiles(page).first().hover();
  await page.mouse.wheel(0, 100_000);
  await expect(page.getByText('Hold to make it the cover')).toBeInViewport();
}

test('matches, cover and discard', async ({ page }) => {
  await openPhotoMatches(page);
  await getTiles(page).nth(1).click();
  await captureScreenshot(page, 'photos');

  await page.getByRole('button', { name: 'Set cover' }).click();
  await captureScreenshot(page, 'photos-choose-cover');
  await page.getByRole('radio').first().click();

  await scrollToEnd(page);
  await captureScreenshot(page, 'photos-day');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('Discard changes?')).toBeVisible();
  await captureScreenshot(page, 'photos-discard');
});

test('300 assets render only the tiles near the viewport', async ({ page }) => {
  await openPhotoMatches(page, 'large-library');
  await expect(getTiles(page).first()).toBeVisible();
  await captureScreenshot(page, 'photos-many');

  await scrollToEnd(page);

  expect(await getTiles(page).count()).toBeLessThan(60);
});

test('a deleted photo', async ({ page }) => {
  await openApp(page, { scenario: 'deleted-photo' });
  await openLatestStory(page);
  await pressPhotos(page);
  await expect(page.getByText('Saving removes it from the story.')).toBeVisible();
  await captureScreenshot(page, 'photos-missing');
});

test('originals in iCloud', async ({ page, context }) => {
  await openPhotoMatches(page, 'icloud-original');
  await expect(page.getByRole('checkbox', { name: /In iCloud/ }).first()).toBeVisible();
  await captureScreenshot(page, 'photos-icloud');

  await context.setOffline(true);
  await expect(page.getByText('Some originals are in iCloud')).toBeVisible();
  await captureScreenshot(page, 'photos-icloud-offline');
});

test('limited access', async ({ page }) => {
  await openPhotoMatches(page, 'photos-limited');
  await expect(getTiles(page)).toHaveCount(2);
  await captureScreenshot(page, 'photos-limited');
});

test('denied access', async ({ page }) => {
  await openPhotoMatches(page, 'photos-denied');
  await expect(page.getByRole('heading', { name: 'Photos are off' })).toBeVisible();
  await captureScreenshot(page, 'photos-denied');
});

test('no photos that day', async ({ page }) => {
  await openApp(page);
  await page
    .getByRole('button', { name: /^(Morning|Afternoon|Evening) run/ })
    .first()
    .click();
  await pressPhotos(page);
  await expect(page.getByRole('heading', { name: 'No photos that day' })).toBeVisible();
  await captureScreenshot(page, 'photos-empty');
});

// AsyncStorage uses localStorage in a browser, so the test fails its writes there.
test('a failed save', async ({ page }) => {
  await openPhotoMatches(page);
  await getTiles(page).first().click();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full');
    };
  });

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Your changes weren’t saved.')).toBeVisible();
  await captureScreenshot(page, 'photos-save-failed');
});

test('a failed load and its retry', async ({ page }) => {
  await addUnreadableRecord(page, 'photoChoices/unreadable');
  await openPhotoMatches(page);
  await expect(page.getByText('Your photos couldn’t be loaded.')).toBeVisible();
  await captureScreenshot(page, 'photos-error');

  await stallStorageReads(page);
  await page.getByRole('button', { name: 'Try again' }).last().click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreenshot(page, 'photos-loading');
});
