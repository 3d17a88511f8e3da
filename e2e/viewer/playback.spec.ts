import { expect, test } from '@playwright/test';

import { formatDuration } from '@core/format/formatter';

import {
  getButton,
  getCounter,
  getSlider,
  openPausedStory,
  playStory,
  scrubTo,
} from './support/player';
import { publishShare } from './support/publishShare';
import {
  buildRunStory,
  buildSkiStory,
  buildTreadmillStory,
  type StoryFixture,
} from './support/stories';

let story: StoryFixture;
let link: string;

test.beforeAll(async () => {
  story = await buildRunStory();
  story.activity.distanceM = 8046.72;
  ({ link } = await publishShare(story));
});

test.describe('for a recipient in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the cover shows the local time of the workout', async ({ page }) => {
    await page.goto(link);
    await expect(page.getByText(/^Run · Thu,? 25 Sept? 2025 · 0?7:12$/)).toBeVisible();
  });
});

test('the cover shows the days left', async ({ page }) => {
  await page.clock.setFixedTime(Date.now() + 2.5 * 86_400_000);
  await page.goto(link);
  await expect(page.getByText('available for 28 more days')).toBeVisible();
});

test('the story plays to its totals and offers Replay', async ({ page }) => {
  await playStory(page, link);
  await getButton(page, 'Playback speed: 1×').click();
  await getButton(page, 'Playback speed: 2×').click();
  await expect(getButton(page, 'Replay')).toBeVisible({ timeout: 60_000 });
  await expect(getCounter(page, 'Distance')).toHaveText('8.05km');
  await expect(getCounter(page, 'Time')).toHaveText(formatDuration(story.activity.durationS));
});

test('Replay starts the story again', async ({ page }) => {
  await openPausedStory(page, link);
  await page.keyboard.press('End');
  await getButton(page, 'Replay').click();
  await expect(getSlider(page)).toHaveAttribute('aria-valuenow', /^\d\d?$/);
});

test('the scrub bar seeks', async ({ page }) => {
  await openPausedStory(page, link);
  await scrubTo(page, 0.4);
  await expect(getSlider(page)).toHaveAttribute('aria-valuenow', '40');
});

test('the arrow keys seek by three seconds', async ({ page }) => {
  await openPausedStory(page, link);
  for (const key of ['ArrowRight', 'ArrowRight', 'ArrowRight', 'ArrowLeft']) {
    await page.keyboard.press(key);
  }
  await expect(getSlider(page)).toHaveAttribute('aria-valuenow', '20');
});

test('the space bar starts the story from the cover and pauses it', async ({ page }) => {
  await page.goto(link);
  await expect(getButton(page, /^Play story/)).toBeVisible();
  await page.keyboard.press('Space');
  await expect(getButton(page, 'Pause')).toBeFocused();
  await page.keyboard.press('Space');
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('hiding the page pauses the story', async ({ page }) => {
  await playStory(page, link);
  await expect(getSlider(page)).toBeVisible();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('F enters full screen', async ({ page }) => {
  await openPausedStory(page, link);
  await page.keyboard.press('f');
  await expect(getButton(page, 'Exit full screen')).toBeVisible();
});

test('the units switch changes the counters, the highlights and the weather', async ({ page }) => {
  await openPausedStory(page, link);
  await page.keyboard.press('End');
  await getButton(page, /Switch to miles/).click();
  await expect(getCounter(page, 'Distance')).toHaveText('5.00mi');
  await expect(page.getByText('Fastest mile')).toBeVisible();
  await expect(getButton(page, /^Weather/)).toContainText('54°F');
});

test('the weather chip shows its attribution', async ({ page }) => {
  await openPausedStory(page, link);
  await getButton(page, /^Weather/).click();
  await expect(page.getByRole('dialog')).toContainText('Climate data for tests');
});

test('the map shows its attribution', async ({ page }) => {
  await openPausedStory(page, link);
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  const isCameraMoving = reducedMotion === 'no-preference';
  test(`the camera ${isCameraMoving ? 'follows the route' : 'holds with Reduce Motion'}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openPausedStory(page, link);
    const getStartPosition = () => page.locator('.marker:has(.marker-start)').getAttribute('style');
    await scrubTo(page, 0.2);
    const firstPosition = await getStartPosition();
    await scrubTo(page, 0.6);
    expect((await getStartPosition()) !== firstPosition).toBe(isCameraMoving);
  });
}

test('a downhill day ends with its runs, descent and top speed', async ({ page }) => {
  await openPausedStory(page, (await publishShare(await buildSkiStory())).link);
  await page.keyboard.press('End');
  const summary = page.getByRole('region', { name: 'Highlights and photos' });
  await expect(summary.getByRole('term')).toHaveText(['Runs', 'Descent', 'Top speed']);
});

test('a workout without a route plays as numbers only', async ({ page }) => {
  const treadmillStory = await buildTreadmillStory();
  treadmillStory.activity.distanceM = 6000;
  await openPausedStory(page, (await publishShare(treadmillStory)).link);
  await page.keyboard.press('End');
  await expect(page.getByText('No route')).toBeVisible();
  await expect(page.getByText('6.00')).toBeVisible();
});
