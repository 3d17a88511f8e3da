import { expect, test, type Page } from '@playwright/test';

import type { Share } from '@/features/shares/share';
import { buildPreviewCard } from '@core/share/previewCard';

import { API_URL, openApp, openTab } from '../support/app';
import { captureScreenshot } from '../support/screenshots';
import {
  createLink,
  getLabelField,
  openLatestShareScreen,
  openShareScreen,
  pressButton,
  returnToSharedTab,
  unshareStory,
} from '../support/share';
import { buildHikeStory, buildRunStory } from '../viewer/support/stories';

const DAY_MS = 86_400_000;
const KEYBOARD_HEIGHT_FRACTION = 0.42;

async function openShareScreenOf(page: Page, title: RegExp): Promise<void> {
  await page.getByRole('button', { name: title }).first().click();
  await openShareScreen(page);
}

/** Lets `passCount` objects through and holds the rest. */
async function stallUploads(page: Page, passCount: number): Promise<void> {
  let requestCount = 0;
  await page.route(`${API_URL}/shares/*/objects/*`, async (route) => {
    requestCount += 1;
    if (requestCount <= passCount) await route.continue();
  });
}

/** Stores one share in each state, as the weeks before this launch would have left them. */
async function seedShares(page: Page): Promise<void> {
  const now = Date.now();
  const [hike, run] = [await buildHikeStory([]), await buildRunStory([])].map(
    ({ activity, route }) => ({
      activityId: 'workout',
      activity,
      outlinePath: buildPreviewCard(activity, route, 'km').routeSvgPath,
      includesClips: true,
      isRouteEndsHidden: false,
    }),
  );
  const describeLink = (ageDays: number, viewCount: number) => ({
    state: 'active' as const,
    serverId: '',
    url: '',
    createdAt: now - ageDays * DAY_MS,
    expiresAt: now + (30 - ageDays) * DAY_MS,
    viewCount,
    skippedMediaCount: 0,
    revocation: null,
  });
  const failure = {
    state: 'failed',
    failure: 'connection',
    serverId: null,
    isDismissed: false,
  } as const;
  const treadmill = { ...run, activity: { ...run.activity, placeName: null }, outlinePath: '' };
  const shares: Share[] = [
    { ...run, ...failure, id: '1', recipientLabel: null, createdAt: now },
    { ...hike, ...describeLink(0, 2), id: '2', recipientLabel: 'Mum' },
    { ...run, ...describeLink(8, 0), id: '3', recipientLabel: null },
    {
      ...treadmill,
      ...describeLink(29.5, 14),
      id: '4',
      recipientLabel: 'The Thursday evening running club',
    },
    { ...hike, ...describeLink(45, 1), id: '5', recipientLabel: 'Dad' },
    {
      ...run,
      state: 'revoked',
      id: '6',
      recipientLabel: null,
      createdAt: 0,
      endedAt: now - 50 * DAY_MS,
    },
  ];
  await page.addInitScript((values) => {
    for (const value of values)
      localStorage.setItem(`shares/${value.id}`, JSON.stringify({ version: 1, value }));
  }, shares);
}

test('the form: offline, above the keyboard and with a typed label', async ({ page, context }) => {
  await openLatestShareScreen(page);
  await captureScreenshot(page, 'share');

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Needs a connection' })).toBeDisabled();
  await captureScreenshot(page, 'share-offline');
  await context.setOffline(false);

  const { width, height } = page.viewportSize()!;
  await getLabelField(page).fill('Mum');
  await page.setViewportSize({
    width,
    height: Math.round(height * (1 - KEYBOARD_HEIGHT_FRACTION)),
  });
  await expect(getLabelField(page)).toBeInViewport({ ratio: 1 });
  await captureScreenshot(page, 'share-keyboard');

  await page.setViewportSize({ width, height });
  await pressButton(page, 'Cancel');
  await captureScreenshot(page, 'share-discard');
});

test('what is left out', async ({ page }) => {
  await openLatestShareScreen(page, { scenario: 'deleted-photo' });
  await page.getByRole('switch', { name: 'Hide start and finish' }).click();
  await page.getByText('Encrypted on this phone').scrollIntoViewIfNeeded();
  await expect(page.getByText('Left out:').first()).toBeVisible();
  await captureScreenshot(page, 'share-left-out');
});

test('the empty tab, a long place name, and neither a place nor a route', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Shared');
  await captureScreenshot(page, 'shared-empty');
  await openTab(page, 'Activities');
  await openShareScreenOf(page, /^Ruggeller Riet/);
  await captureScreenshot(page, 'share-long-name');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await openShareScreenOf(page, /^Evening run.*19:06/);
  await captureScreenshot(page, 'share-no-route');
});

test('uploading, stopped, and retried in the tab', async ({ page }) => {
  await openLatestShareScreen(page);
  await stallUploads(page, 3);
  await getLabelField(page).fill('Mum');
  await pressButton(page, 'Create link');
  await expect(page.getByText('Sending 4 of 7')).toBeVisible();
  await captureScreenshot(page, 'share-uploading');
  await pressButton(page, 'Stop');
  await captureScreenshot(page, 'share-stopped');

  await stallUploads(page, 3);
  await pressButton(page, 'Retry');
  await expect(page.getByText('Sending 4 of 7')).toBeVisible();
  await returnToSharedTab(page);
  await captureScreenshot(page, 'shared-uploading');
});

test('failed', async ({ page }) => {
  await openLatestShareScreen(page, { scenario: 'failing-server' });
  await pressButton(page, 'Create link');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot(page, 'share-failed');
});

test('ready, then unshared without a server', async ({ page }) => {
  await openLatestShareScreen(page);
  await createLink(page);
  await captureScreenshot(page, 'share-ready');
  await returnToSharedTab(page);
  await page.route(`${API_URL}/shares/*`, (route) => route.abort());
  await unshareStory(page);
  await expect(page.getByText(/^Not unshared yet/)).toBeVisible();
  await captureScreenshot(page, 'shared-unshare-pending');
});

test('the tab with every state', async ({ page, context }) => {
  await seedShares(page);
  await openApp(page);
  await openTab(page, 'Shared');
  await captureScreenshot(page, 'shared');

  const card = page.getByRole('group', { name: /^For The Thursday/ });
  await pressButton(card, 'Unshare');
  await captureScreenshot(page, 'shared-confirm');
  await pressButton(page.getByRole('dialog'), 'Unshare');
  await expect(page.getByRole('alert').filter({ hasText: 'refused' })).toHaveCount(1);
  await page.getByText(/^Unshared /).evaluate((element) => element.scrollIntoView());
  await captureScreenshot(page, 'shared-ended');

  await context.setOffline(true);
  await page
    .getByText(/^You’re offline/)
    .evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await captureScreenshot(page, 'shared-offline');
});
