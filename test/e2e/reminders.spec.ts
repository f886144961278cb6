import { SITE_FIXTURES } from '../../dev/server/scenarios/sites';
import { createSimulatorScenario } from '../support/scenarios/alarmScenario';
import { expect, inspectScreen, openTab, sendAppMessage, test } from './support';

const { homeLat, homeLng } = SITE_FIXTURES.home;

const movePhone = (page, latOffset) =>
  sendAppMessage(page, { type: 'move_phone', lat: homeLat + latOffset, lng: homeLng });

async function openReminders(page) {
  await sendAppMessage(page, { type: 'set_notification_permission', permission: 'granted' });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Reminders/ }).click();
}

async function enableReminder(page, name) {
  await openReminders(page);
  await page.getByRole('switch', { name }).click();
  for (const title of ['Allow location', 'Allow location all the time']) {
    await page
      .getByRole('dialog', { name: title, exact: true })
      .getByRole('button', { name: 'Continue' })
      .click();
  }
  await expect(page.getByText('Reminders are ready')).toBeVisible();
}

test('acceptance check 10: leaving a disarmed home shows the leave reminder', async ({
  server,
  openApp,
}) => {
  const scenario = await createSimulatorScenario(server, { exitDelaySec: 0 });
  const page = await openApp({ scenario });
  await enableReminder(page, 'When I leave');
  await inspectScreen(page, 'reminders');

  await movePhone(page, 0.01);
  await expect(page.getByText('Arm Villa Ekbacken?')).toBeVisible();
  await page.getByText('Open to arm').click();
  const armButton = page.getByRole('radio', { name: 'Away arm' });
  await expect(armButton).toBeVisible();
  expect((await scenario.getSystem()).armMode).toBe('disarmed');
  await armButton.click();
  await expect.poll(async () => (await scenario.getSystem()).armMode).toBe('away');
});

test('returning to a home armed away shows the return reminder, also after a restart', async ({
  server,
  openApp,
}) => {
  const scenario = await createSimulatorScenario(server, { exitDelaySec: 0 });
  await scenario.runCommand('arm', { mode: 'away' });
  const page = await openApp({ scenario, role: 'arm' });
  await movePhone(page, 0.01);
  await enableReminder(page, 'When I return');
  await page.reload();
  await openTab(page, 'History');

  await movePhone(page, 0);
  await page.getByText('Disarm Villa Ekbacken?').click();
  await page.getByRole('radio', { name: 'Disarmed' }).click();
  await expect.poll(async () => (await scenario.getSystem()).armMode).toBe('disarmed');
});

test('the map loads on demand, is true to scale, and saves the dragged location and radius', async ({
  server,
  openApp,
}) => {
  const scenario = await createSimulatorScenario(server);
  const page = await openApp({ scenario });
  await expect(page.getByRole('button', { name: /^Battery:/ })).toBeVisible();
  const resourceNames = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  expect(resourceNames.join()).not.toContain('map-pack');

  await openReminders(page);
  const getWidth = async (testId) => (await page.getByTestId(testId).boundingBox()).width;
  await expect(
    page.getByText(/from Stockholm\. No street map here; each square is 200\sm/),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect(page.getByText(/each square is 100\sm/)).toBeVisible();
  await expect.poll(() => getWidth('map-circle')).toBeCloseTo(344, 0);
  const pixelsPer100M = await getWidth('map-scale-bar');
  expect(pixelsPer100M).toBeCloseTo(344 / 4, 0);

  const { x, y } = await page.getByRole('img', { name: /^Map/ }).boundingBox();
  await page.mouse.move(x + 150, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 150, y + 20 + 2 * pixelsPer100M, { steps: 40 });
  await page.mouse.up();
  const slider = page.getByRole('slider', { name: 'Radius' });
  await slider.click({ position: { x: (await slider.boundingBox()).width - 2, y: 20 } });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeHidden();

  const system = await scenario.getSystem();
  expect(system).toMatchObject({ homeLng, homeRadiusM: 2000 });
  expect(Math.abs((system.homeLat - homeLat) * 111_195 - 200)).toBeLessThan(15);
});

test('a pinch zooms the map and leaves the home location unchanged', async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario();
  const page = await openApp({ scenario, contextOptions: { hasTouch: true } });
  await openReminders(page);
  const { x, y } = await page.getByRole('img', { name: /^Map/ }).boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let spread = 120; spread >= 30; spread -= 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: spread === 120 ? 'touchStart' : 'touchMove',
      touchPoints: [-spread, spread].map((offset, id) => ({ id, x: x + 170 + offset, y: y + 80 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByText(/each square is 500\sm/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
});

test('the controls below the map keep their position when the map loads', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ scenario: await server.createScenario() });
  let packRoute;
  await page.route('**/map-pack*', (route) => void (packRoute = route));
  await openReminders(page);
  await expect.poll(() => packRoute !== undefined).toBe(true);
  const leaveSwitch = page.getByRole('switch', { name: 'When I leave' });
  const { y: expectedY } = await leaveSwitch.boundingBox();

  await packRoute.continue();
  await expect(page.getByText(/from Stockholm/)).toBeVisible();
  expect((await leaveSwitch.boundingBox()).y).toBe(expectedY);
});
