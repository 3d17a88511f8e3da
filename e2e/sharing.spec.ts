import { readFileSync } from 'node:fs';

import { expect, test as baseTest, type Page, type Request } from '@playwright/test';

import { toStoryInput } from '@core/manifest/toStoryInput';
import { openShareLink } from '@test/shares/openShareLink';

import { API_URL, openApp, openLatestStory, openTab } from './support/app';
import {
  createLink,
  openLatestShareScreen,
  openShareScreen,
  pressButton,
  returnToSharedTab,
  takeSharedLink,
  unshareStory,
} from './support/share';
import { playStory } from './viewer/support/player';

const API = { baseUrl: API_URL, fetch };
const JPEG_HEADER = Buffer.from('ffd8ffe000104a464946', 'hex');
const CLIP_HEADER = readFileSync('dev/fixtures/photos/mountain-trail-clip.mp4').subarray(0, 32);
const UNAVAILABLE = 'This story is no longer available.';

/** `recipient` is a desktop browser that shares no storage with the app. */
const test = baseTest.extend<{ recipient: Page }>({
  recipient: async ({ browser }, provide) => {
    const context = await browser.newContext({ viewport: { width: 1280, height: 720 } });
    await provide(await context.newPage());
    await context.close();
  },
});

/** The photo appears during playback and again on the end card, so a slow machine cannot miss it. */
async function expectFirstPhoto(page: Page): Promise<void> {
  const photo = page.getByRole('button', { name: 'Photo 1 of 6' }).locator('img').first();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0, { timeout: 120_000 });
}

function isUpload(message: Buffer): boolean {
  return message.includes('name="file"');
}

function containsPlaintextMedia(bytes: Buffer): boolean {
  return bytes.includes(JPEG_HEADER) || bytes.includes(CLIP_HEADER);
}

test('a story goes from Welcome to another browser and is gone after Unshare', async ({
  page,
  recipient,
}) => {
  await openApp(page);
  await openLatestStory(page);
  await expectFirstPhoto(page);
  await openShareScreen(page);
  const link = await createLink(page);

  await playStory(recipient, link);
  await expectFirstPhoto(recipient);

  await returnToSharedTab(page);
  await expect(page.getByRole('group', { name: 'For Mum' })).toContainText('1 view');
  await unshareStory(page);
  await expect(page.getByText(/Malbun · Unshared/)).toBeVisible();
  await recipient.reload();
  await expect(recipient.getByText(UNAVAILABLE)).toBeVisible();
});

test('acceptance check 9: a link plays with photos in a desktop browser, and its stored objects are ciphertext', async ({
  page,
  recipient,
}) => {
  await openLatestShareScreen(page);
  const link = await createLink(page);

  await playStory(recipient, link);
  await expectFirstPhoto(recipient);

  const { manifest, downloadObject, decryptObject } = await openShareLink(API, link);
  expect(manifest.media).toHaveLength(6);
  for (const entry of manifest.media) {
    expect(containsPlaintextMedia(await decryptObject(entry))).toBe(true);
    expect(containsPlaintextMedia(await downloadObject(entry.objectId))).toBe(false);
  }
});

test('acceptance check 11: after Unshare the link is no longer available and the share is listed as revoked', async ({
  page,
  recipient,
}) => {
  await openLatestShareScreen(page);
  const link = await createLink(page);
  await returnToSharedTab(page);

  await unshareStory(page);

  await expect(page.getByRole('heading', { name: 'Ended' })).toBeVisible();
  await expect(page.getByText(/Malbun · Unshared/)).toBeVisible();
  await recipient.goto(link);
  await expect(recipient.getByText(UNAVAILABLE)).toBeVisible();
});

test('acceptance check 12: a link preview shows sport, date, place, three numbers and the route, with no photo', async ({
  page,
  request,
}) => {
  await openLatestShareScreen(page);
  const link = await createLink(page);

  // A messenger's crawler runs no script and never receives the fragment.
  const html = await (await request.get(link.split('#')[0])).text();
  const readTag = (name: string) =>
    new RegExp(`"og:${name}" content="([^"]*)"`).exec(html)?.[1] ?? '';
  expect(readTag('title')).toMatch(/^Malbun · Hike · [\d.]+ km · [\d:]+ · [\d,]+ m climbed$/);
  expect(readTag('description')).toMatch(/^Hike · \d+ \w{3} \d{4}/);

  const png = await (await request.get(readTag('image'))).body();
  const pixelCounts = await page.evaluate(
    async (bytes) => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const { data } = context.getImageData(700, 0, 500, 630);
      const counts = { amber: 0, offPalette: 0 };
      for (let index = 0; index < data.length; index += 4) {
        const [red, green, blue] = data.subarray(index, index + 3);
        if (red > 240 && blue < 60) counts.amber += 1;
        if (green > red || blue > 60) counts.offPalette += 1;
      }
      return counts;
    },
    [...png],
  );
  expect(pixelCounts.amber).toBeGreaterThan(3000);
  expect(pixelCounts.offPalette).toBe(0);
});

test('no request of the sender or the recipient holds the key, label, a coordinate or plaintext media', async ({
  page,
  recipient,
}) => {
  const requests: Request[] = [];
  for (const context of [page.context(), recipient.context()]) {
    context.on('request', (request) => requests.push(request));
  }
  await openLatestShareScreen(page);
  const link = await createLink(page, 'Aunt Philippa');
  await playStory(recipient, link);
  await expectFirstPhoto(recipient);
  await returnToSharedTab(page);
  const { manifest } = await openShareLink(API, link);
  await unshareStory(page);
  await expect(page.getByText(/Malbun · Unshared/)).toBeVisible();

  const networkRequests = requests.filter((request) => request.url().startsWith('http'));
  const origins = new Set(networkRequests.map((request) => new URL(request.url()).origin));
  expect(origins).toEqual(new Set([new URL(page.url()).origin, new URL(API_URL).origin]));

  const apiRequests = networkRequests.filter((request) => request.url().startsWith(API_URL));
  const messages = await Promise.all(
    apiRequests.map(async (request) => {
      const head = request.url() + JSON.stringify(await request.allHeaders());
      return Buffer.concat([Buffer.from(head), request.postDataBuffer() ?? Buffer.alloc(0)]);
    }),
  );
  const traffic = Buffer.concat(messages);
  const key = Buffer.from(link.split('#k=')[1], 'base64url');
  const secrets = [
    key,
    key.toString('base64url'),
    key.toString('base64'),
    key.toString('hex'),
    'Philippa',
  ];

  expect(messages.filter(isUpload)).toHaveLength(8);
  expect(secrets.filter((secret) => traffic.includes(secret))).toEqual([]);
  expect(containsPlaintextMedia(traffic)).toBe(false);

  // The weather lookup has one decimal. Any number near the route with more would be a position.
  const text = messages.filter((message) => !isUpload(message)).join();
  const [{ lat, lon }] = toStoryInput(manifest).route;
  const decimals = (text.match(/\d+\.\d{2,}/g) ?? []).map(Number);
  expect(
    decimals.filter((value) => Math.min(Math.abs(value - lat), Math.abs(value - lon)) < 0.1),
  ).toEqual([]);
});

test('a dropped upload fails, is deleted from the server and succeeds on Retry', async ({
  page,
}) => {
  await openLatestShareScreen(page);
  await page.route('**/finalize', (route) => route.abort());
  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE', {
    timeout: 90_000,
  });
  await pressButton(page, 'Create link');
  expect((await deletion).status()).toBe(204);
  await expect(page.getByText('The connection dropped')).toBeVisible();

  await page.unroute('**/finalize');
  await pressButton(page, 'Retry');

  const { manifest } = await openShareLink(API, await takeSharedLink(page));
  expect(manifest.media).toHaveLength(6);
});

test('an upload that the app did not survive is deleted at the next launch', async ({ page }) => {
  await openLatestShareScreen(page);
  await page.route('**/finalize', () => undefined);
  const finalizeRequest = page.waitForRequest('**/finalize', { timeout: 90_000 });
  await pressButton(page, 'Create link');
  await finalizeRequest;

  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE', {
    timeout: 120_000,
  });
  await page.reload();

  expect((await deletion).status()).toBe(204);
  await openTab(page, 'Shared');
  await expect(page.getByText('Safelight closed while sending')).toBeVisible();
});
