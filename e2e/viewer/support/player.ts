import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getSlider(page: Page): Locator {
  return page.getByRole('slider', { name: 'Story position' });
}

export function getCounter(page: Page, label: string): Locator {
  return page.getByText(label, { exact: true }).locator('+ dd');
}

export async function playStory(page: Page, link: string): Promise<void> {
  await page.goto(link);
  await getButton(page, /^Play story/).click();
}

/** Leaves the cover, and pauses the story at the start of the route. */
export async function startPaused(page: Page): Promise<void> {
  await getButton(page, /^Play story/).click();
  await getButton(page, 'Pause').click();
  await page.keyboard.press('Home');
}

export async function openPausedStory(page: Page, link: string): Promise<void> {
  await page.goto(link);
  await startPaused(page);
}

/** Clicks the scrub bar at `progress`, 0..1. On a photo's mark, that shows the photo. */
export async function scrubTo(page: Page, progress: number): Promise<void> {
  const slider = getSlider(page);
  const { width, height } = await slider.evaluate((element) => ({
    width: element.clientWidth,
    height: element.clientHeight,
  }));
  await slider.click({ position: { x: progress * width, y: height / 2 } });
}

/** Waits until the browser has decoded the image inside `container`. */
export async function expectImage(container: Locator, width: number): Promise<void> {
  await expect(container.locator('img')).toHaveJSProperty('naturalWidth', width);
}

/** Returns a list that collects the URL of every later request of `page`. */
export function recordRequests(page: Page): string[] {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  return urls;
}
