import { expect, test } from '@playwright/test';

import { openApp, openLatestStory } from '../support/app';
import { captureScreenshot } from '../support/screenshots';

test('the weather attribution', async ({ page }) => {
  await openApp(page);
  await openLatestStory(page);

  await page.getByRole('button', { name: /^Weather: / }).click();

  await expect(page.getByText(/Copernicus/)).toBeVisible();
  await captureScreenshot(page, 'story-weather');
});
