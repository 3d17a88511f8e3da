import { expect, test, type Page } from '@playwright/test';

export const API_URL = process.env.TEST_API_URL ?? 'http://localhost:8000';

/** Reserves the status bar and home indicator of the project's phone, if it names one. */
export async function emulateSafeArea(page: Page): Promise<void> {
  const insets = test.info().project.metadata.safeAreaInsets ?? {};
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Opens the dev entry as on a first launch. `query` holds its parameters, such as `scenario`. */
export async function openWelcome(page: Page, query: Record<string, string> = {}): Promise<void> {
  await emulateSafeArea(page);
  // Against `npm run dev`, saving a file would otherwise reload the page in mid-test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.goto(`/?${new URLSearchParams(query)}`);
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible({ timeout: 120_000 });
}

/** Opens the dev entry and completes Welcome, ending on the Activities tab. */
export async function openApp(page: Page, query: Record<string, string> = {}): Promise<void> {
  await openWelcome(page, query);
  await page.getByRole('button', { name: 'Continue' }).click();
  // Welcome has a second step only when a permission was not fully granted.
  const activitiesTab = page.getByRole('tab', { name: 'Activities' });
  const finishButton = page.getByRole('button', { name: 'Show my workouts' });
  await expect(activitiesTab.or(finishButton)).toBeVisible();
  if (await finishButton.isVisible()) await finishButton.click();
  await expect(activitiesTab).toBeVisible();
}

export async function openTab(
  page: Page,
  name: 'Activities' | 'Calendar' | 'Shared' | 'Settings',
): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Opens the story of the large card at the top of the Activities tab. */
export async function openLatestStory(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Latest/ }).click();
}
