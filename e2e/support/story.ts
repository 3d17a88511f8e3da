import { expect, type Page } from '@playwright/test';

/** Scrolls the Activities list down to the first row whose name matches, and opens its story. */
export async function openStory(page: Page, name: RegExp): Promise<void> {
  const row = page.getByRole('button', { name }).first();
  await page.getByRole('button', { name: /^Latest/ }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(row).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  await row.click();
}

export async function pauseStory(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Pause' }).click();
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
}

/** Clicks the slider where the route's progress is `progress`. */
export async function scrubTo(page: Page, progress: number): Promise<void> {
  const slider = page.getByRole('slider', { name: 'Story position' });
  const { width, height } = (await slider.boundingBox())!;
  const thumbRadius = 10;
  const x = progress >= 1 ? width - 1 : thumbRadius + progress * (width - 2 * thumbRadius);
  await slider.click({ position: { x, y: height / 2 } });
}

/** Clicks the slider at the mark of the segment with `index`. */
export async function scrubToSegment(page: Page, index: number): Promise<void> {
  const { x, y } = (await page.getByTestId('segment-mark').nth(index).boundingBox())!;
  await page.mouse.click(x + 1, y + 4);
}
