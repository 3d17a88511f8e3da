import { expect, test } from '@playwright/test';

import { openWelcome } from '../support/app';
import { captureScreenshot } from '../support/screenshots';

test('the introduction', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWelcome(page);
  await expect(page.getByTestId('welcome-map')).toBeVisible();
  await captureScreenshot(page, 'welcome');
});

for (const scenario of [
  'health-connect-denied',
  'health-connect-missing',
  'health-unsupported',
  'photos-limited',
  'photos-denied',
]) {
  test(`the outcome in scenario ${scenario}`, async ({ page }) => {
    await openWelcome(page, { scenario });
    await page.getByRole('button', { name: 'Continue' }).click();
    await expect(page.getByRole('heading', { name: 'Almost there' })).toBeVisible();
    await expect(page.getByTestId('welcome-map')).toBeVisible();
    await captureScreenshot(page, `welcome-${scenario}`);
  });
}
