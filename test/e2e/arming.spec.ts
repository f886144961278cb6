import {
  createRawPanelScenario,
  createSimulatorScenario,
} from '../support/scenarios/alarmScenario';
import { expect, hideNotifications, inspectScreen, openTab, saveScreenshot, test } from './support';

/** Asserts one push for each member whose app is closed, and SMS before calls for contacts. */
async function expectAlarmDeliveries(server, scenario) {
  const [firstPhone, secondPhone] = scenario.contacts.map(({ phone }) => phone);
  await expect
    .poll(() =>
      server
        .getMessages(firstPhone, secondPhone)
        .map(({ channel, recipient }) => [channel, recipient]),
    )
    .toEqual([
      ['sms', firstPhone],
      ['sms', secondPhone],
      ['voice', firstPhone],
      ['voice', secondPhone],
    ]);
  for (const role of ['admin', 'arm', 'viewer']) {
    expect(scenario.getPushes('alarm', role)).toHaveLength(1);
  }
}

test('acceptance check 2: an open door gives the fault list, and Bypass arms after the exit delay', async ({
  server,
  openApp,
}) => {
  const scenario = await createSimulatorScenario(server);
  await scenario.triggerSensor('patioDoor');
  const page = await openApp({ scenario });
  await expect(page.getByText('1 sensor open')).toBeVisible();
  await inspectScreen(page, 'dashboard-disarmed');

  await page.getByRole('radio', { name: 'Away arm' }).click();
  const faultSheet = page.getByRole('dialog', { name: '1 sensor is not ready' });
  await expect(faultSheet).toContainText('Patio door');
  await inspectScreen(page, 'fault-sheet');
  await faultSheet.getByRole('button', { name: 'Bypass and arm' }).click();

  await expect(page.getByTestId('arm-state')).toHaveText('Arming');
  await expect(page.getByRole('timer')).toBeVisible();
  await inspectScreen(page, 'exit-delay');
  await server.advanceClock(60);
  await expect(page.getByTestId('arm-state')).toHaveText('Armed away');
  await expect(page.getByText('1 sensor bypassed')).toBeVisible();
});

test('acceptance check 3: an intrusion alarms after the entry delay, with push, SMS, call and history', async ({
  server,
  openApp,
}) => {
  const scenario = await createSimulatorScenario(server, { exitDelaySec: 0 });
  await scenario.runCommand('arm', { mode: 'away' });
  const page = await openApp({ scenario });
  await expect(page.getByTestId('arm-state')).toHaveText('Armed away');

  await scenario.triggerSensor('frontDoor');
  await expect(page.getByTestId('arm-state')).toHaveText('Front door opened');
  expect(scenario.getPushes('alarm', 'viewer')).toEqual([]);
  await inspectScreen(page, 'entry-delay');

  await server.advanceClock(30);
  await expect(page.getByTestId('notification')).toContainText('Burglar alarm');
  await expect(page.getByTestId('arm-state')).toHaveText('Alarm');
  await expectAlarmDeliveries(server, scenario);
  await expect(page.getByTestId('recent-events')).toContainText('Burglar alarm');
  await hideNotifications(page);
  await inspectScreen(page, 'dashboard-alarm');

  await page.getByRole('button', { name: 'Disarm', exact: true }).click();
  await expect(page.getByTestId('arm-state')).toHaveText('Disarmed');
  await saveScreenshot(page, 'dashboard-after-alarm');
  await openTab(page, 'History');
  await expect(page.getByRole('button', { name: /^Acknowledge/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Burglar alarm/ })).toContainText('Front door');
});

test('acceptance check 3: also with a panel that sends only the minimal message fields', async ({
  server,
  openApp,
}) => {
  const scenario = await createRawPanelScenario(server, { exitDelaySec: 0 });
  const { rawPanel } = scenario;
  const page = await openApp({ scenario });
  await page.getByRole('radio', { name: 'Away arm' }).click();
  await expect.poll(() => rawPanel.getFrames('command')).toHaveLength(1);
  await rawPanel.sendAck(rawPanel.getFrames('command')[0].commandId);
  await rawPanel.sendStatus({ arm: 'away' });
  await expect(page.getByTestId('arm-state')).toHaveText('Armed away');

  await rawPanel.sendEvent({ zone: 'd-3', code: 'intrusion' });
  await expect(page.getByTestId('entry-delay')).toBeVisible();
  await server.advanceClock(30);

  await expect(page.getByTestId('notification')).toContainText('Burglar alarm');
  await expect(page.getByTestId('recent-events')).toContainText('Burglar alarm');
  await expectAlarmDeliveries(server, scenario);
  await rawPanel.close();
});

test('acceptance check 7: after 90 s without a report the panel is offline and arming is disabled', async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario();
  const page = await openApp({ scenario });
  await expect(page.getByText('Online', { exact: true })).toBeVisible();

  await scenario.simulator.disconnect();
  await server.advanceClock(90);

  await expect(page.getByTestId('panel-offline-banner')).toContainText(
    /offline.*Last seen .*\d\d:\d\d/,
  );
  for (const name of ['Disarmed', 'Home arm', 'Away arm']) {
    await expect(page.getByRole('radio', { name })).toBeDisabled();
  }
  await expect(page.getByRole('button', { name: /^SOS/ })).toBeEnabled();
  await hideNotifications(page);
  await inspectScreen(page, 'dashboard-panel-offline');
});

test('acceptance check 8: a command without an ack times out after 15 s and changes nothing', async ({
  server,
  openApp,
}) => {
  const scenario = await createSimulatorScenario(server);
  scenario.simulator.setIgnoringCommands(true);
  const page = await openApp({ scenario });

  const commandResponse = page.waitForResponse(/\/commands$/);
  await page.getByRole('radio', { name: 'Home arm' }).click();
  const command = await (await commandResponse).json();
  await expect(page.getByText('Waiting for the panel…')).toBeVisible();
  await expect(page.getByTestId('arm-state')).toHaveText('Disarmed');
  await saveScreenshot(page, 'dashboard-pending');
  await server.advanceClock(15);

  await expect(page.getByTestId('toast')).toContainText('Panel did not respond');
  expect((await scenario.getCommand(command.id)).status).toBe('timeout');
  await expect(page.getByRole('radio', { name: 'Disarmed' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Home arm' })).toBeEnabled();
  await saveScreenshot(page, 'dashboard-timeout');
});
