import { expect, test, type Page } from '@playwright/test';

import { expectImage, getButton, openPausedStory, recordRequests, scrubTo } from './support/player';
import { publishShare, type PublishedShare } from './support/publishShare';
import { buildClip, buildPhoto, buildRideStory, buildRunStory } from './support/stories';
import { API_URL } from '../support/app';

async function publishRun(): Promise<PublishedShare> {
  return publishShare(await buildRunStory([buildPhoto('sea-sunset', 0.3), buildClip(0.6)]));
}

/** Visits the photo, the clip, the end card and the gallery of `publishRun`. */
async function watchRun(page: Page, link: string): Promise<void> {
  await openPausedStory(page, link);
  await scrubTo(page, 0.3);
  await expectImage(getButton(page, 'Photo 1 of 2'), 1400);
  await scrubTo(page, 0.6);
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 1280);
  await page.keyboard.press('End');
  await getButton(page, 'Gallery').click();
  await page.waitForLoadState('networkidle');
}

test('the viewer makes no request to another origin', async ({ page }) => {
  const urls = recordRequests(page);
  await watchRun(page, (await publishRun()).link);
  expect(new Set(urls.map((url) => new URL(url).origin))).toEqual(new Set([API_URL]));
});

test('no request contains the key', async ({ page }) => {
  const { link, keyB64 } = await publishRun();
  const requests: Promise<unknown>[] = [];
  page.on('request', (request) => {
    requests.push(Promise.all([request.url(), request.postData(), request.allHeaders()]));
  });
  await watchRun(page, link);
  expect(JSON.stringify(await Promise.all(requests))).not.toContain(keyB64);
});

test('the viewer stores no cookie and no data', async ({ page, context }) => {
  await watchRun(page, (await publishRun()).link);
  expect(await context.storageState({ indexedDB: true })).toEqual({ cookies: [], origins: [] });
});

test('the viewer causes no error and no violation of the Content-Security-Policy', async ({
  page,
}) => {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) => console.error(event.violatedDirective)),
  );
  await watchRun(page, (await publishRun()).link);
  expect(errors).toEqual([]);
});

test('watching a story counts one view', async ({ page }) => {
  const share = await publishRun();
  await watchRun(page, share.link);
  expect(await share.getViewCount()).toBe(1);
});

test('markup in a place name stays text', async ({ page }) => {
  const placeName = '"><script>{{value}}</script>';
  await openPausedStory(page, (await publishShare(await buildRideStory(placeName))).link);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(placeName);
});
