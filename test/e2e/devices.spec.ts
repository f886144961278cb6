import {
  checkAccessibility,
  expect,
  inspectScreen,
  openTab,
  pressMatchingButton,
  test,
} from './support';

const getDeviceRow = (page, name) =>
  page.getByTestId('devices-screen').getByRole('button', { name: new RegExp(`^${name},`) });

async function swipeLeft(page, row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 160, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('acceptance check 4: learn mode times out after 60 s, and Retry pairs a sensor', async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario();
  const page = await openApp({ scenario });
  await openTab(page, 'Devices');
  await pressMatchingButton(page, 'Add device');
  await pressMatchingButton(page.getByRole('dialog'), 'Add sensor');
  await expect(page.getByText('What are you adding?')).toBeVisible();
  await checkAccessibility(page);
  await pressMatchingButton(page, /^Motion sensor/);
  await expect(page.getByRole('timer')).toBeVisible();
  await inspectScreen(page, 'add-sensor');

  await server.advanceClock(60);
  await expect(page.getByRole('heading', { name: 'No sensor found' })).toBeVisible();
  await pressMatchingButton(page, 'Retry');
  await expect(page.getByRole('timer')).toBeVisible();
  scenario.simulator.pairSensor();

  await page.getByRole('textbox', { name: 'Name' }).fill('Stairs');
  await page.getByRole('radio', { name: 'Hall' }).click();
  await page.getByRole('switch', { name: 'Is it on the way in?' }).click();
  await checkAccessibility(page);
  await pressMatchingButton(page, 'Save');
  await expect(getDeviceRow(page, 'Stairs')).toBeVisible();
  const { body } = await scenario.clients.owner.get('/status');
  expect(body.devices.at(-1)).toMatchObject({
    kind: 'motion',
    room: 'Hall',
    params: { followsEntryDelay: true },
  });
});

test('acceptance check 5: an arm-only member has no add or remove controls, and the API refuses removal', async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario();
  const page = await openApp({ scenario, role: 'arm' });
  await openTab(page, 'Devices');
  await expect(getDeviceRow(page, 'Front door')).toBeVisible();
  await expect(page.getByRole('button', { name: /Add|Remove|Sensor test/ })).toHaveCount(0);
  await getDeviceRow(page, 'Front door').click();
  await expect(page.getByRole('heading', { name: 'Front door' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Remove|Edit|Save/ })).toHaveCount(0);
  await expect(page.getByRole('switch')).toHaveCount(0);

  const response = await scenario.clients.arm.delete(`/devices/${scenario.devices.frontDoor.id}`);
  expect(response.status).toBe(403);
  await server.waitUntilIdle();
  expect((await scenario.clients.arm.get('/status')).body.devices).toHaveLength(8);
});

test('saves parameters on the panel, and removes devices from the detail screen and by swipe', async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario();
  const { simulator } = scenario;
  const page = await openApp({ scenario, role: 'admin' });
  await openTab(page, 'Devices');
  simulator.triggerZone('d-3');
  await expect(getDeviceRow(page, 'Front door')).toContainText('Open');
  await inspectScreen(page, 'devices');

  await getDeviceRow(page, 'Front door').click();
  await page.getByRole('textbox', { name: 'Entry delay' }).fill('15');
  await page.getByRole('switch', { name: 'Chime' }).click();
  await checkAccessibility(page);
  await pressMatchingButton(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  const { body } = await scenario.clients.owner.get('/status');
  expect(body.devices.find(({ zone }) => zone === 'd-3').params).toMatchObject({
    entryDelaySec: 15,
    chime: true,
  });

  await page.getByRole('switch', { name: 'Chime' }).click();
  await pressMatchingButton(page, 'Remove device');
  await pressMatchingButton(page.getByRole('dialog', { name: 'Remove Front door?' }), 'Remove');
  await expect(page.getByText('7 of 64')).toBeVisible();

  await getDeviceRow(page, 'Hall motion').click();
  await pressMatchingButton(page, 'Sensitivity: Medium');
  await page.getByRole('radio', { name: 'Low' }).click();
  await pressMatchingButton(page, 'Back');
  await pressMatchingButton(page.getByRole('dialog', { name: 'Discard changes?' }), 'Discard');

  await swipeLeft(page, getDeviceRow(page, 'Hall motion'));
  const confirmation = page.getByRole('dialog', { name: 'Remove Hall motion?' });
  await pressMatchingButton(confirmation, 'Cancel');
  await expect(page.getByTestId('device-detail-screen')).toHaveCount(0);
  await swipeLeft(page, getDeviceRow(page, 'Hall motion'));
  await pressMatchingButton(confirmation, 'Remove');
  await expect(page.getByText('6 of 64')).toBeVisible();
  expect(simulator.getState().zones).toHaveLength(6);
});

test('ticks off sensors in a sensor test, tests a detector without an alarm and shows the result', async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario();
  const page = await openApp({ scenario });
  const getChecklistRow = (hasText) => page.getByTestId('checklist-row').filter({ hasText });
  await openTab(page, 'Devices');
  await pressMatchingButton(page, 'Sensor test');
  await pressMatchingButton(page, 'Start test');
  await expect(getChecklistRow('Front door')).toContainText('Waiting');
  await expect(page.getByText('Smoke, water, panic and 24-hour zones stay live')).toBeVisible();
  scenario.simulator.triggerZone(scenario.devices.frontDoor.zone);
  await expect(getChecklistRow('Front door')).toContainText('Responded · Signal 5 of 5');

  await getChecklistRow('Smoke detector').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await inspectScreen(page, 'sensor-test');
  scenario.simulator.triggerZone(scenario.devices.smokeDetector.zone);
  await expect(getChecklistRow('Smoke detector')).toContainText('Responded');

  await pressMatchingButton(page, 'Finish test');
  const screen = page.getByTestId('sensor-test-screen');
  await expect(screen).toContainText('2 sensors responded');
  await expect(screen).toContainText('Hall motion, Patio door, Living room motion');
  expect((await scenario.clients.owner.get('/events?type=alarm')).body.items).toEqual([]);
});
