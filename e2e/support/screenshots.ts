import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Longer than the staggered fade-in, which Reanimated drives without CSS animations. */
const ANIMATION_DURATION_MS = 800;

/** Writes screenshots/<project>/<name>.png and fails on a serious accessibility violation. */
export async function captureScreenshot(page: Page, name: string): Promise<void> {
  await expect(page.getByTestId('thumbnail-loading').filter({ visible: true })).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });

  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
  expect.soft(seriousViolations, `accessibility violations in ${name}`).toEqual([]);
}
