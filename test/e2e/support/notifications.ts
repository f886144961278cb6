/** Opens the fake PushService's tray and taps the newest notification that contains `text`. */
export async function tapNotification(page, text, { isColdStart = false } = {}) {
  await page.getByRole('button', { name: 'Tray', expanded: false }).click();
  const notification = page.getByTestId('notification').filter({ hasText: text }).first();
  await notification
    .getByRole('button', isColdStart ? { name: 'Tap with the app closed' } : {})
    .first()
    .click();
}

/** Keeps notification banners from covering the screen until the next page load. */
export async function hideNotifications(page) {
  await page.addStyleTag({
    content: '[data-testid="notification-overlay"] { display: none !important }',
  });
}
