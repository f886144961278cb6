import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { AppMessage } from '../../../dev/appMessages';

export async function sendAppMessage(page: Page, message: AppMessage) {
  await page.evaluate(
    (data) =>
      new Promise((resolve) => {
        window.addEventListener('message', () => resolve(null), { once: true });
        window.postMessage(data);
      }),
    message,
  );
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Fails on each serious or critical axe finding. */
export async function checkAccessibility(page: Page) {
  // Contrast is measured wrongly during a fade.
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter((animation) => animation.effect.getTiming().iterations !== Infinity)
        .map((animation) => animation.finished),
    ),
  );
  // The app has no frames, so axe needs no second page to merge results.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(findings).toEqual([]);
}

/** Writes `<name>.png` to SCREENSHOT_DIRECTORY. Does nothing if that variable is unset. */
export async function saveScreenshot(page: Page, name: string) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (!directory) return;
  await page.screenshot({ path: `${directory}/${name}.png`, animations: 'disabled' });
}

export async function inspectScreen(page: Page, screenshotName: string) {
  await saveScreenshot(page, screenshotName);
  await checkAccessibility(page);
}
