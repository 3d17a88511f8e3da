import { expect, test } from '@playwright/test';

import { openApp, openLatestStory } from './support/app';
import { pauseStory } from './support/story';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openLatestStory(page);
});

test('a story plays through its photos and clip to the end card without an error', async ({
  page,
}) => {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));

  await page.getByRole('button', { name: 'Playback speed: 1×' }).click();
  await page.getByRole('button', { name: 'Playback speed: 2×' }).click();

  await expect(page.getByRole('button', { name: 'Replay' })).toBeVisible({ timeout: 90_000 });
  await expect(page.getByRole('button', { name: /^Show photo from/ })).toHaveCount(6);
  expect(errors).toEqual([]);
});

test('dragging the strip scrubs the story', async ({ page }) => {
  await pauseStory(page);
  const { x, y, width } = (await page.getByTestId('story-strip').boundingBox())!;

  await page.mouse.move(x + 5, y + 5);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 5, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByRole('slider', { name: 'Story position' })).toHaveAttribute(
    'aria-valuenow',
    '250',
  );
});
