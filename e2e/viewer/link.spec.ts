import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { expect, test, type Locator, type Page } from '@playwright/test';

import { getButton, getSlider, openPausedStory, recordRequests, scrubTo } from './support/player';
import { publishShare } from './support/publishShare';
import { buildPhotos, buildTreadmillStory } from './support/stories';

const GONE = 'This story is no longer available.';
const INCOMPLETE = 'This link is incomplete.';
const NETWORK_FAILURE = 'The story couldn’t be loaded.';

function getHeading(page: Page): Locator {
  return page.getByRole('heading', { level: 1 });
}

test('acceptance check 10: a link without its fragment is incomplete', async ({ page }) => {
  const { viewerUrl } = await publishShare(await buildTreadmillStory());
  await page.goto(viewerUrl);
  await expect(getHeading(page)).toHaveText(INCOMPLETE);
});

for (const [name, fragment] of [
  ['missing', ''],
  ['truncated', `#k=${'A'.repeat(30)}`],
  ['not base64url', `#k=${'*'.repeat(43)}`],
]) {
  test(`a key that is ${name} fetches no manifest`, async ({ page }) => {
    const share = await publishShare(await buildTreadmillStory());
    const urls = recordRequests(page);
    await page.goto(share.viewerUrl + fragment);
    await expect(getHeading(page)).toHaveText(INCOMPLETE);
    expect(urls.filter((url) => url.includes('/shares/'))).toEqual([]);
  });
}

test('a link with the wrong key is incomplete', async ({ page }) => {
  const { viewerUrl } = await publishShare(await buildTreadmillStory());
  await page.goto(`${viewerUrl}#k=${randomBytes(32).toString('base64url')}`);
  await expect(getHeading(page)).toHaveText(INCOMPLETE);
});

test('a link that is cut off inside the share id is incomplete', async ({ page }) => {
  const { viewerUrl } = await publishShare(await buildTreadmillStory());
  await page.goto(viewerUrl.slice(0, -5));
  await expect(getHeading(page)).toHaveText(INCOMPLETE);
});

test('text that a messenger appends after & is ignored', async ({ page }) => {
  const { link } = await publishShare(await buildTreadmillStory());
  await page.goto(`${link}&utm_source=chat`);
  await expect(getHeading(page)).toHaveText('Morning run');
});

test('pasting the whole link over an incomplete one opens the story', async ({ page }) => {
  const { viewerUrl, link } = await publishShare(await buildTreadmillStory());
  await page.goto(viewerUrl);
  await expect(getHeading(page)).toHaveText(INCOMPLETE);
  await page.goto(link);
  await expect(getHeading(page)).toHaveText('Morning run');
});

test('a revoked share is no longer available', async ({ page }) => {
  const share = await publishShare(await buildTreadmillStory());
  await share.revoke();
  await page.goto(share.link);
  await expect(getHeading(page)).toHaveText(GONE);
});

test('a share revoked between the page and the manifest is no longer available', async ({
  page,
}) => {
  const share = await publishShare(await buildTreadmillStory());
  await page.route('**/manifest', async (route) => {
    await share.revoke();
    await route.continue();
  });
  await page.goto(share.link);
  await expect(getHeading(page)).toHaveText(GONE);
});

test('a 410 for a photo in mid-story ends the story', async ({ page }) => {
  const share = await publishShare(await buildTreadmillStory(buildPhotos(9)));
  await openPausedStory(page, share.link);
  await expect(page.locator('.segment img')).toHaveCount(3);
  await share.revoke();
  await scrubTo(page, 0.9);
  await expect(getHeading(page)).toHaveText(GONE);
});

test('an open story with nothing left to download ends within a minute of a revoke', async ({
  page,
}) => {
  const share = await publishShare(await buildTreadmillStory());
  await page.clock.install();
  await openPausedStory(page, share.link);
  await share.revoke();
  await page.clock.fastForward(60_000);
  await expect(getHeading(page)).toHaveText(GONE);
});

test('an open story keeps playing when the connection drops', async ({ page, context }) => {
  const share = await publishShare(await buildTreadmillStory());
  await page.clock.install();
  await openPausedStory(page, share.link);
  await context.setOffline(true);
  const failedRequest = page.waitForEvent('requestfailed');
  await page.clock.fastForward(60_000);
  await failedRequest;
  await getButton(page, 'Play').click();
  await expect(getSlider(page)).not.toHaveAttribute('aria-valuenow', '0');
});

test('Retry opens the story after a dropped connection', async ({ page }) => {
  const { link } = await publishShare(await buildTreadmillStory());
  await page.route('**/manifest', (route) => route.abort(), { times: 1 });
  await page.goto(link);
  await expect(getHeading(page)).toHaveText(NETWORK_FAILURE);
  await getButton(page, 'Retry').click();
  await expect(getHeading(page)).toHaveText('Morning run');
});

test('a server error is reported as a network failure', async ({ page }) => {
  const { link } = await publishShare(await buildTreadmillStory());
  await page.route('**/manifest', (route) => route.fulfill({ status: 503 }));
  await page.goto(link);
  await expect(getHeading(page)).toHaveText(NETWORK_FAILURE);
});

test('a page without crypto.subtle asks for a secure connection', async ({ page }) => {
  const { link } = await publishShare(await buildTreadmillStory());
  await page.addInitScript(() => Reflect.deleteProperty(Crypto.prototype, 'subtle'));
  await page.goto(link);
  await expect(getHeading(page)).toHaveText('This page needs a secure connection.');
});

test('a newer manifest version asks for a newer viewer', async ({ page }) => {
  const { link } = await publishShare(await buildTreadmillStory(), {
    encode: (manifest) => gzipSync(JSON.stringify({ ...manifest, version: manifest.version + 1 })),
  });
  await page.goto(link);
  await expect(getHeading(page)).toHaveText('This story needs a newer viewer.');
});

test('a manifest that decompresses to over 32 MB is refused', async ({ page }) => {
  const { link } = await publishShare(await buildTreadmillStory(), {
    encode: (manifest) => gzipSync(JSON.stringify(manifest) + ' '.repeat(34_000_000)),
  });
  await page.goto(link);
  await expect(getHeading(page)).toHaveText('This story can’t be opened.');
});
