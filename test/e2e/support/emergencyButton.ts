import { expect } from '@playwright/test';

export function getEmergencyButton(page) {
  return page.getByRole('button', { name: /^SOS/ });
}

/** Presses the emergency button and leaves the mouse down. */
export async function startHold(page) {
  await getEmergencyButton(page).hover();
  await page.mouse.down();
}

/** Holds the emergency button until `expectedLocator` is visible. */
export async function completeHold(page, expectedLocator) {
  await startHold(page);
  await expect(expectedLocator).toBeVisible();
  await page.mouse.up();
}
