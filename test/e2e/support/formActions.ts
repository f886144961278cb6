import { expect, type Locator, type Page } from '@playwright/test';
import { checkAccessibility, saveScreenshot } from './pageActions';

/** A string `name` must match exactly. */
export async function pressButton(scope: Page | Locator, name: string | RegExp) {
  await scope.getByRole('button', { name, exact: true }).click();
}

export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }
}

/** Presses a row, then the button of the same name in its confirmation sheet. */
export async function confirmAction(page: Page, name: string) {
  await pressButton(page, name);
  await pressButton(page.getByRole('dialog'), name);
}

export async function expectText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function inspectScreen(page: Page, screenshotName: string) {
  await saveScreenshot(page, screenshotName);
  await checkAccessibility(page);
}
