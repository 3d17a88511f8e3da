import { gzipSync } from 'node:zlib';

import { expect, test, type Page, type Route } from '@playwright/test';

import { captureScreenshot } from '../support/screenshots';
import { getButton, openPausedStory, startPaused, scrubTo } from '../viewer/support/player';
import { publishShare } from '../viewer/support/publishShare';
import {
  buildClip,
  buildHikeStory,
  buildPhoto,
  buildPhotos,
  buildRideStory,
  buildRunStory,
  buildSkiStory,
  buildTreadmillStory,
  buildUnmappedStory,
} from '../viewer/support/stories';

const LONG_PLACE_NAME = 'Ruggeller Riet Nature Reserve and the Rhine Embankment Path';

/** The wide layout that each project captures besides its own phone size. */
const WIDE_VIEWPORTS: Record<string, { name: string; width: number; height: number }> = {
  phone: { name: 'desktop', width: 1280, height: 720 },
  'small-phone': { name: 'landscape', width: 740, height: 360 },
};

for (const isWide of [false, true]) {
  test.describe(isWide ? 'wide viewer' : 'viewer', () => {
    const getWideViewport = () => WIDE_VIEWPORTS[test.info().project.name];
    const capture = (page: Page, name: string) =>
      captureScreenshot(page, `viewer-${isWide ? `${getWideViewport().name}-` : ''}${name}`);

    if (isWide) test.beforeEach(({ page }) => page.setViewportSize(getWideViewport()));

    test('a run', async ({ page }) => {
      const media = [
        buildPhoto('dogs-portrait', 0.15),
        { ...buildPhoto('sea-sunset', 0.42), isCover: true },
        buildClip(0.8),
      ];
      const { link } = await publishShare(await buildRunStory(media));
      await page.goto(link);
      await expect(page.locator('img')).toHaveCSS('filter', 'none');
      await capture(page, 'cover');
      await getButton(page, /^Play story/).click();
      await getButton(page, 'Pause').click();
      await capture(page, 'title');
      await page.keyboard.press('Home');
      await scrubTo(page, 0.62);
      await capture(page, 'route');
      await scrubTo(page, 0.42);
      await capture(page, 'photo');
      await scrubTo(page, 0.8);
      await capture(page, 'clip');
      await page.keyboard.press('End');
      await capture(page, 'end');
      await getButton(page, /^Weather/).click();
      await capture(page, 'weather');
    });

    test('a hike with 60 photos', async ({ page }) => {
      const { link } = await publishShare(await buildHikeStory(buildPhotos(60)));
      await openPausedStory(page, link);
      for (let count = 0; count < 7; count++) await page.keyboard.press('ArrowRight');
      await capture(page, 'collage');
      await page.keyboard.press('End');
      await expect(page.locator('.media-placeholder')).toHaveCount(0);
      await capture(page, 'many-photos-end');
      await getButton(page, 'Gallery').click();
      await capture(page, 'gallery');
      await page.getByRole('dialog').getByRole('button', { name: 'Photo 2 of 60' }).click();
      await capture(page, 'lightbox');
    });

    test('a ski day whose photo fails', async ({ page }) => {
      const { link } = await publishShare(await buildSkiStory([buildPhoto('snowy-peak', 0)]));
      await page.route('**/objects/*', (route) => route.abort());
      await page.goto(link);
      await capture(page, 'cover-failed-photo');
      await startPaused(page);
      await scrubTo(page, 0.005);
      await capture(page, 'failed-photo');
      await page.keyboard.press('End');
      await capture(page, 'ski-end');
    });

    test('a ride with a long name and a crossing', async ({ page }) => {
      const { link } = await publishShare(await buildRideStory(LONG_PLACE_NAME));
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await page.goto(link);
      await capture(page, 'long-name-cover');
      await startPaused(page);
      await scrubTo(page, 0.85);
      await capture(page, 'reduced-motion');
    });

    test('a run without a street map', async ({ page }) => {
      await openPausedStory(page, (await publishShare(await buildUnmappedStory())).link);
      await scrubTo(page, 0.6);
      await capture(page, 'unmapped');
    });

    test('a treadmill run', async ({ page }) => {
      const { link } = await publishShare(await buildTreadmillStory());
      await page.goto(link);
      await capture(page, 'numbers-only-cover');
      await startPaused(page);
      await scrubTo(page, 0.62);
      await capture(page, 'numbers-only');
    });

    test('loading and failures', async ({ page }) => {
      const share = await publishShare(await buildTreadmillStory(), {
        encode: () => gzipSync(JSON.stringify({ version: 1000 })),
      });
      await page.goto(share.viewerUrl);
      await capture(page, 'incomplete-link');
      const manifestRoute = new Promise<Route>((resolve) => {
        void page.route('**/manifest', resolve, { times: 1 });
      });
      await page.goto(share.link);
      await capture(page, 'loading');
      await (await manifestRoute).abort();
      await capture(page, 'network-failure');
      await getButton(page, 'Retry').click();
      await capture(page, 'newer-version');
      await share.revoke();
      await page.reload();
      await capture(page, 'gone');
    });
  });
}
