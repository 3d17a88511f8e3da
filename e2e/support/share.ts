import { expect, type Locator, type Page } from '@playwright/test';

import { openApp, openLatestStory, openTab } from './app';

export function getLabelField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Who is it for?' });
}

export async function pressButton(scope: Page | Locator, name: string): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).click();
}

/** Goes from an open story to its Share screen. */
export async function openShareScreen(page: Page): Promise<void> {
  await pressButton(page, 'Share');
  await expect(getLabelField(page)).toBeVisible();
}

/** Goes from Welcome to the Share screen of the latest workout, a hike with 5 photos and a clip. */
export async function openLatestShareScreen(
  page: Page,
  query: Record<string, string> = {},
): Promise<void> {
  await openApp(page, query);
  await openLatestStory(page);
  await openShareScreen(page);
}

/** Returns the link in the dev entry's share sheet, and closes the sheet. */
export async function takeSharedLink(page: Page): Promise<string> {
  const link = await page.getByTestId('shared-link').innerText({ timeout: 90_000 });
  await pressButton(page, 'Done');
  return link;
}

export async function createLink(page: Page, recipientLabel = 'Mum'): Promise<string> {
  await getLabelField(page).fill(recipientLabel);
  await pressButton(page, 'Create link');
  return takeSharedLink(page);
}

/** Goes from the Share screen back through the story to the Shared tab. */
export async function returnToSharedTab(page: Page): Promise<void> {
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openTab(page, 'Shared');
}

export async function unshareStory(page: Page): Promise<void> {
  await pressButton(page, 'Unshare');
  await pressButton(page.getByRole('dialog'), 'Unshare');
}
