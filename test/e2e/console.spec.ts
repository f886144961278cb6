import express, { Router } from 'express';
import { createConsoleRouter } from '../../dev/server/consoleRouter';
import { seedDatabase } from '../../dev/server/seedDatabase';
import { TEST_LOGINS } from '../../dev/testLogins';
import { startTestServer } from '../support/testServer';
import {
  expect,
  fillFields,
  pressButton,
  saveScreenshot,
  test as appTest,
  WEB_DIRECTORY,
} from './support';

const test = appTest.extend({
  /** A seeded server whose root page is the console, with the web export in its frame. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provideFixture) => {
      const pageHandler = Router();
      const server = await startTestServer({ pageHandler });
      pageHandler.use(await createConsoleRouter(`${server.url}/index.html`));
      pageHandler.use(express.static(WEB_DIRECTORY));
      await seedDatabase(server);
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

test('the console tour: opening the armed front door gives the countdown, alarm, siren, push, SMS and call', async ({
  openApp,
}) => {
  const page = await openApp({ width: 1500, height: 900 });
  const app = page.frameLocator('iframe');
  const armState = app.getByTestId('arm-state');
  const { email, password } = TEST_LOGINS.owner;

  await fillFields(app, { Email: email, Password: password });
  await pressButton(app, 'Sign in');
  await app.getByTestId('system-card').filter({ hasText: 'Villa Ekbacken' }).click();
  await app.getByRole('radio', { name: 'Away arm' }).click();
  await expect(armState).toHaveText('Arming');
  await pressButton(page, 'Advance 15 s');
  await expect(armState).toHaveText('Armed away');
  await expect(page.getByRole('button', { name: 'Advance 15 s' })).toBeEnabled();

  await pressButton(page.getByRole('row', { name: 'Front door' }), 'Open');
  await expect(app.getByText(/Disarm now, or the alarm sounds in \d+ second/)).toBeVisible();
  await pressButton(page, 'Advance 15 s');
  await expect(app.getByTestId('notification')).toContainText('Burglar alarm: Villa Ekbacken');
  await expect(armState).toHaveText('Alarm');
  await expect(page.getByText('Siren sounding')).toBeVisible();
  for (const channel of ['Push', 'SMS', 'Call']) {
    const hasText = new RegExp(`^${channel}.*Burglar alarm.*Front door`, 's');
    await expect(page.getByRole('listitem').filter({ hasText }).first()).toBeVisible();
  }
  await saveScreenshot(page, 'console');

  const disarmButton = app.getByRole('button', { name: 'Disarm', exact: true });
  await page.getByLabel('Network').selectOption('Offline');
  await expect(app.getByTestId('connection-banner')).toContainText('Last known');
  await expect(disarmButton).toBeDisabled();
  await page.getByLabel('Network').selectOption('Online');
  await disarmButton.click();
  await expect(armState).toHaveText('Disarmed');
  await expect(page.getByText('Siren off')).toBeVisible();
});

test('shows the app when its bundler starts listening after the console has loaded', async ({
  openApp,
}) => {
  const page = await openApp({ width: 1500, height: 900 });
  await page.route('**/index.html', (route) => route.abort('connectionrefused'));
  await page.reload();
  await page.waitForEvent('requestfailed', (request) => request.url().endsWith('/index.html'));
  await expect(page.getByText('Bundling the app')).toBeVisible();

  await page.unroute('**/index.html');
  await expect(page.frameLocator('iframe').getByText('Welcome to Vakta')).toBeVisible();
  await expect(page.getByText('Bundling the app')).toBeHidden();
});
