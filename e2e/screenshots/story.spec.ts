import { expect, type Page, test } from '@playwright/test';

import { openApp, openLatestStory } from '../support/app';
import { captureScreenshot } from '../support/screenshots';
import { openStory, pauseStory, scrubTo, scrubToSegment } from '../support/story';

async function captureAt(page: Page, progress: number, name: string): Promise<void> {
  await scrubTo(page, progress);
  await captureScreenshot(page, name);
}

async function openPausedStory(page: Page, scenario: string, name?: RegExp): Promise<void> {
  await openApp(page, { scenario });
  await (name ? openStory(page, name) : openLatestStory(page));
  await pauseStory(page);
}

test('a hike, from the title to the poster', async ({ page }) => {
  await openPausedStory(page, 'default');
  await captureScreenshot(page, 'story-title');
  await captureAt(page, 0.56, 'story-route');

  await scrubToSegment(page, 1);
  await captureScreenshot(page, 'story-photo');

  await scrubToSegment(page, 2);
  await expect(page.getByText('Tap for sound').last()).toBeVisible();
  await captureScreenshot(page, 'story-clip');

  await captureAt(page, 1, 'story-end');

  await page.getByRole('button', { name: 'Photo 2 of 6' }).click();
  await captureScreenshot(page, 'story-gallery');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Share poster' }).click();
  await captureScreenshot(page, 'story-poster');
});

const STORIES = {
  run: /^Punta Carretas/,
  treadmill: /^Evening run.*19:06/,
  crossing: /^Schellenberg/,
  'long-name': /^Ruggeller Riet Nature/,
};

for (const [name, rowName] of Object.entries(STORIES)) {
  test(`the ${name} story`, async ({ page }) => {
    await openPausedStory(page, 'default', rowName);
    await captureAt(page, 0.62, `story-${name}`);
    await captureAt(page, 1, `story-${name}-end`);
  });
}

test('a ski day', async ({ page }) => {
  await openApp(page);
  await page.getByRole('radio', { name: 'Snow' }).click();
  await openLatestStory(page);
  await pauseStory(page);
  await scrubTo(page, 1);
  await expect(page.getByRole('group', { name: /^Runs/ })).toBeVisible();
  await captureScreenshot(page, 'story-ski-end');
});

test('collages', async ({ page }) => {
  await openPausedStory(page, 'large-library');
  await scrubToSegment(page, 5);
  await captureScreenshot(page, 'story-collage');
  await captureAt(page, 1, 'story-collage-end');
});

test('numbers only, after route consent was refused', async ({ page }) => {
  await openPausedStory(page, 'route-consent-refused');
  await captureAt(page, 0.56, 'story-numbers-only');
  await expect(page.getByRole('button', { name: 'Show route' })).toBeVisible();
  await captureAt(page, 1, 'story-numbers-only-end');
});

test('no street map', async ({ page }) => {
  await openApp(page, { scenario: 'no-street-map' });
  await captureScreenshot(page, 'activities-no-photos');
  await openLatestStory(page);
  await pauseStory(page);
  await captureAt(page, 0.56, 'story-no-street-map');
  await captureAt(page, 1, 'story-no-street-map-end');
});

test('a deleted photo', async ({ page }) => {
  await openPausedStory(page, 'deleted-photo');
  await scrubToSegment(page, 0);
  await captureScreenshot(page, 'story-deleted-photo');
});

test('photo access denied', async ({ page }) => {
  await openPausedStory(page, 'photos-denied');
  await captureAt(page, 0.56, 'story-photos-denied');
});

test('offline', async ({ page }) => {
  await openPausedStory(page, 'offline');
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await captureAt(page, 0.56, 'story-offline');
});

test('loading', async ({ page }) => {
  await openApp(page);
  await expect(page.getByRole('button', { name: /^Latest/ })).toBeVisible();
  await page.route(/\.pmtiles/, () => {});
  await openLatestStory(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreenshot(page, 'story-loading');
});

test('a map that fails to load', async ({ page }) => {
  await page.route(/\.pmtiles/, (route) => route.abort());
  await openPausedStory(page, 'default');
  await expect(page.getByText('The map couldn’t be loaded.')).toBeAttached();
  await captureAt(page, 0.56, 'story-map-failed');
});

test('Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPausedStory(page, 'default');
  await captureAt(page, 0.56, 'story-reduce-motion');
});
