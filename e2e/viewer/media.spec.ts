import { randomBytes } from 'node:crypto';

import { expect, test } from '@playwright/test';

import {
  expectImage,
  getButton,
  getSlider,
  openPausedStory,
  playStory,
  recordRequests,
  scrubTo,
} from './support/player';
import { publishShare } from './support/publishShare';
import { buildClip, buildPhoto, buildPhotos, buildRunStory } from './support/stories';

const PLACEHOLDER = 'This picture couldn’t be loaded';

test('playback starts before any media has arrived', async ({ page }) => {
  const { link } = await publishShare(await buildRunStory([buildPhoto('sea-sunset', 0.5)]));
  await page.route('**/objects/*', () => undefined);
  await playStory(page, link);
  await expect(getSlider(page)).not.toHaveAttribute('aria-valuenow', '0');
});

test('only the photos just ahead of the playhead are downloaded', async ({ page }) => {
  const photos = buildPhotos(9).map((photo) => ({ ...photo, fraction: 0.9 + photo.fraction / 10 }));
  const { link, media } = await publishShare(await buildRunStory(photos));
  const urls = recordRequests(page);
  await openPausedStory(page, link);
  const listRequestedIds = () => urls.flatMap((url) => url.split('/objects/').slice(1)).sort();
  const expectedIds = media.slice(0, 3).map(({ objectId }) => objectId);
  await expect.poll(listRequestedIds).toEqual(expectedIds.sort());
});

test('a photo that fails is a placeholder, and the story goes on', async ({ page }) => {
  const { link, media } = await publishShare(await buildRunStory(buildPhotos(3)));
  await page.route(`**/${media[0].objectId}`, (route) => route.abort());
  await openPausedStory(page, link);
  await scrubTo(page, 0.25);
  await expect(getButton(page, 'Photo 1 of 3')).toHaveText(PLACEHOLDER);
  await getButton(page, 'Play').click();
  await expect(getButton(page, 'Photo 1 of 3')).toBeHidden();
  await expect(getSlider(page)).not.toHaveAttribute('aria-valuenow', '25');
});

test('a photo with altered ciphertext is a placeholder', async ({ page }) => {
  const { link } = await publishShare(await buildRunStory(buildPhotos(1)));
  await page.route('**/objects/*', (route) => route.fulfill({ body: randomBytes(1000) }));
  await openPausedStory(page, link);
  await scrubTo(page, 0.5);
  await expect(getButton(page, 'Photo 1 of 1')).toHaveText(PLACEHOLDER);
});

test('a photo becomes a pin that opens it', async ({ page }) => {
  const { link } = await publishShare(await buildRunStory([buildPhoto('dogs-portrait', 0.5)]));
  await openPausedStory(page, link);
  await page.keyboard.press('End');
  await getButton(page, /^Show photo from/).click();
  await expectImage(page.getByRole('dialog'), 900);
});

test('a clip in several objects plays muted in its segment', async ({ page }) => {
  const story = await buildRunStory([buildClip(0.5)]);
  await openPausedStory(page, (await publishShare(story, { clipPartBytes: 50_000 })).link);
  await scrubTo(page, 0.5);
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('videoWidth', 1280);
  const isMutedWhenPlayed = await video.evaluate((element: HTMLVideoElement) => {
    const result = new Promise((resolve) => (element.onplay = () => resolve(element.muted)));
    dispatchEvent(new KeyboardEvent('keydown', { key: 'k' }));
    return result;
  });
  expect(isMutedWhenPlayed).toBe(true);
});

test('a tap on a clip plays it with sound', async ({ page }) => {
  await openPausedStory(page, (await publishShare(await buildRunStory([buildClip(0.5)]))).link);
  await scrubTo(page, 0.5);
  await getButton(page, 'Clip 1 of 1').click();
  const video = page.getByRole('dialog').locator('video');
  await expect(video).toHaveJSProperty('ended', true);
  await expect(video).toHaveJSProperty('muted', false);
});

test('a clip that cannot be decoded shows its poster frame', async ({ page }) => {
  const clip = { ...buildClip(0.5), clipBytes: randomBytes(5000) };
  await openPausedStory(page, (await publishShare(await buildRunStory([clip]))).link);
  await scrubTo(page, 0.5);
  await expect(page.getByText('Tap for sound')).toHaveCount(0);
  await expectImage(getButton(page, 'Clip 1 of 1'), 1280);
});

test('a clip whose video track cannot be decoded says so in the gallery', async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(HTMLVideoElement.prototype, 'videoWidth', { value: 0 }),
  );
  await openPausedStory(page, (await publishShare(await buildRunStory([buildClip(0.5)]))).link);
  await scrubTo(page, 0.5);
  await getButton(page, 'Clip 1 of 1').click();
  await expect(page.getByRole('status')).toContainText('This browser can’t play this clip.');
});

test('the gallery lists every photo', async ({ page }) => {
  await openPausedStory(page, (await publishShare(await buildRunStory(buildPhotos(26)))).link);
  await getButton(page, 'Gallery').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /^Photo/ })).toHaveCount(26);
});

test('the arrow keys move through the gallery', async ({ page }) => {
  await openPausedStory(page, (await publishShare(await buildRunStory(buildPhotos(3)))).link);
  await page.keyboard.press('g');
  await getButton(page, 'Photo 1 of 3').click();
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('heading', { name: 'Photo 2 of 3' })).toBeVisible();
});

test('opening the gallery pauses the story', async ({ page }) => {
  await playStory(page, (await publishShare(await buildRunStory(buildPhotos(1)))).link);
  await getButton(page, 'Gallery').click();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Play')).toBeVisible();
});
