import { readFileSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import { openApp, openTab } from '../support/app';
import { captureScreenshot } from '../support/screenshots';

const MAP_BYTES = readFileSync('assets/maps/montevideo.pmtiles');

async function addFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a street map' }).click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: 'no-workouts' });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Street maps/ }).click();
  await expect(page.getByTestId('map-preview')).toHaveCount(2);
});

test('the bundled regions and the directions', async ({ page }) => {
  await captureScreenshot(page, 'street-maps');
  await page.getByText('© OpenStreetMap contributors').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'street-maps-directions');
});

test('adding and removing a map with a long name', async ({ page }) => {
  await addFile(page, 'Montevideo, Canelones and the Costa de Oro.pmtiles', MAP_BYTES);
  const removeButton = page.getByRole('button', { name: /^Remove Montevideo/ });
  await expect(page.getByTestId('map-preview')).toHaveCount(3);
  await captureScreenshot(page, 'street-maps-added');

  await removeButton.click();
  await captureScreenshot(page, 'street-maps-remove');
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(removeButton).toBeHidden();
});

test('a refused file', async ({ page }) => {
  await addFile(page, 'Montevideo.pmtiles', MAP_BYTES.subarray(0, 100_000));
  await expect(page.getByText(/That map is incomplete/)).toBeVisible();
  await captureScreenshot(page, 'street-maps-refused');
});
