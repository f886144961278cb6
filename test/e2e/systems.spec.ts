import { generateLogin } from '../../dev/server/scenarios/members';
import {
  expect,
  hideNotifications,
  inspectScreen,
  openTab,
  saveScreenshot,
  sendAppMessage,
  test,
} from './support';

test('acceptance check 1: a new account adds its first system and sees it disarmed', async ({
  server,
  openApp,
}) => {
  const { serial } = await server.addUnclaimedPanel();
  const { name, email, password } = generateLogin('owner');
  const page = await openApp();
  const getField = (label) => page.getByRole('textbox', { name: label, exact: true });

  await page.getByRole('button', { name: 'Create an account' }).click();
  await getField('Name').fill(name);
  await getField('Email').fill(email);
  await getField('Password').fill(password);
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText('No systems yet')).toBeVisible();
  await inspectScreen(page, 'system-list-empty');

  await page.getByRole('button', { name: 'Add your first system' }).click();
  await getField('Panel serial').fill(serial.toLowerCase());
  await getField('System name').fill('Summer house');
  await inspectScreen(page, 'add-panel');
  await page.getByRole('button', { name: 'Add system' }).click();

  await expect(page.getByTestId('arm-state')).toHaveText('Disarmed');
  await expect(page.getByTestId('dashboard-screen')).toContainText('Summer house');
});

test('scans a serial and picks a time zone on a small phone', async ({ server, openApp }) => {
  const { serial } = await server.addUnclaimedPanel();
  const { members } = await server.createScenario();
  const page = await openApp({
    member: members.arm,
    language: 'sv',
    colorScheme: 'dark',
    width: 320,
  });
  await page.getByRole('button', { name: 'Lägg till ett system' }).click();
  await page.getByRole('button', { name: 'Skanna etiketten' }).click();
  await page.getByRole('button', { name: 'Fortsätt' }).click();
  await expect(page.getByRole('dialog', { name: 'Skanna etiketten' })).toBeVisible();
  await inspectScreen(page, 'scanner');
  await sendAppMessage(page, { type: 'scan_code', text: serial });

  await page.getByLabel('Systemets namn').fill('Stugan');
  await page.getByRole('button', { name: 'Tidszon: Stockholm' }).click();
  await page.getByLabel('Sök efter en stad').fill('hel');
  await inspectScreen(page, 'time-zone');
  await page.getByRole('button', { name: 'Helsinki' }).click();
  await saveScreenshot(page, 'add-panel-small');
  await page.getByRole('button', { name: 'Lägg till system' }).click();

  await expect(page.getByTestId('dashboard-screen')).toContainText('Stugan');
  const { body } = await server.createClient(members.arm.token).get('/systems');
  expect(body.items).toContainEqual(
    expect.objectContaining({ panelSerial: serial, timeZone: 'Europe/Helsinki' }),
  );
});

test('shows an incident on the System list and on the Settings tab', async ({
  server,
  openApp,
}) => {
  const name = 'Bostadsrättsföreningen Ekbackens gemensamhetslokal';
  const { members, clients } = await server.createScenario({ name });
  const page = await openApp({
    member: members.owner,
    language: 'sv',
    colorScheme: 'dark',
    width: 320,
  });
  await expect(page.getByTestId('system-card')).toContainText('Avlarmat');

  await hideNotifications(page);
  await clients.arm.post('/commands', { action: 'emergency', payload: {} });
  const banner = page.getByTestId('incident-banner').filter({ visible: true });
  await expect(banner).toContainText('Maja');
  await expect(page.getByTestId('system-card')).toContainText('1 okvitterat larm');
  await inspectScreen(page, 'system-list-incident');

  await page.getByTestId('system-card').click();
  await openTab(page, 'Inställningar');
  await expect(page.getByTestId('settings-screen').locator(banner)).toContainText('Maja');
  await inspectScreen(page, 'settings-incident');
});

test('opens the last known state after a cold start without a connection', async ({
  server,
  openApp,
}) => {
  const { members, clients } = await server.createScenario();
  const page = await openApp({ member: members.owner });
  await expect(page.getByTestId('system-card')).toContainText('Online');
  await saveScreenshot(page, 'system-list');
  await page.getByTestId('system-card').click();
  await expect(page.getByTestId('arm-state')).toHaveText('Disarmed');
  await openTab(page, 'Settings');
  await saveScreenshot(page, 'settings');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Front door'));

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await clients.admin.post('/commands', { action: 'arm', payload: { mode: 'home' } });
  const banner = page.getByTestId('connection-banner');
  await expect(banner).toContainText('Last known');
  await expect(page.getByTestId('arm-state')).toHaveText('Disarmed');
  await expect(page.getByRole('radio', { name: 'Away arm' })).toBeDisabled();
  await inspectScreen(page, 'last-known');

  await page.unroute('**/api/**');
  await expect(page.getByTestId('arm-state')).toHaveText('Armed home');
  await expect(banner).toBeHidden();
});
