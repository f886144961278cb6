import { expect, type Locator, type Page } from '@playwright/test';

/** A string `name` must match exactly. */
export async function pressButton(scope: Page | Locator, name: string | RegExp) {
  await scope.getByRole('button', { name, exact: true }).click();
}

/** Presses the button whose name contains `text`. */
export async function pressMatchingButton(scope: Page | Locator, text: string) {
  await scope.getByRole('button', { name: text }).click();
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
