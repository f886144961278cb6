import { createSimulatorScenario } from '../support/scenarios/alarmScenario';
import {
  checkAccessibility,
  completeHold,
  expect,
  getEmergencyButton,
  hideNotifications,
  inspectScreen,
  saveScreenshot,
  startHold,
  tapNotification,
  test,
} from './support';

test('a 3 s hold reaches another member while the panel is offline, and the sender sees who is coming', async ({
  server,
  openApp,
}) => {
  const scenario = await createSimulatorScenario(server);
  await scenario.simulator.disconnect();
  await server.advanceClock(95);
  const responderPage = await openApp({ scenario, role: 'admin' });
  const senderPage = await openApp({ scenario, role: 'arm' });
  await expect(responderPage.getByTestId('panel-offline-banner')).toBeVisible();
  await expect(senderPage.getByTestId('panel-offline-banner')).toBeVisible();
  await hideNotifications(senderPage);

  await startHold(senderPage);
  // Causes a status refresh during the hold.
  await scenario.clients.owner.patch('', { name: 'Villa Solbacken' });
  await expect(senderPage.getByTestId('response-summary')).toContainText(
    'Alerted: Anna, Erik, Nils, Security company, Neighbour',
  );
  await senderPage.mouse.up();
  expect(await scenario.getEvents('emergency_raised', 'emergency_repeated')).toHaveLength(1);
  await expect
    .poll(() => server.getMessages(scenario.contacts[0].phone))
    .toMatchObject(
      ['sms', 'voice'].map((channel) => ({ channel, text: expect.stringContaining('Maja') })),
    );

  await tapNotification(responderPage, 'Maja', { isColdStart: true });
  const responderScreen = responderPage.getByTestId('incident-screen');
  await expect(responderScreen).toContainText('Maja needs help');
  await hideNotifications(responderPage);
  await responderPage.getByRole('button', { name: 'I’m on my way' }).click();
  await expect(senderPage.getByTestId('response-summary')).toContainText('Erik is on the way');

  await senderPage.getByRole('button', { name: 'Share my position' }).click();
  await senderPage.getByRole('button', { name: 'Continue' }).click();
  const positionLink = responderPage.getByRole('button', { name: /Open their position/ });
  await expect(positionLink).toContainText('59.33');
  await saveScreenshot(senderPage, 'emergency-sender');
  await saveScreenshot(responderPage, 'emergency-responder');
  await checkAccessibility(responderPage);

  await senderPage.getByRole('button', { name: 'I’m safe' }).click();
  await senderPage.getByRole('dialog').getByRole('button', { name: 'I’m safe' }).click();
  await expect(responderScreen).toContainText('Ended by Maja');
  await expect(positionLink).toHaveCount(0);
});

test('a dropped response shows "Not sent", and its retry makes one emergency', async ({
  server,
  openApp,
}) => {
  const scenario = await createSimulatorScenario(server);
  const page = await openApp({ scenario, role: 'arm' });
  await expect(getEmergencyButton(page)).toBeVisible();
  let isDroppingResponses = true;
  // The status would also confirm the emergency.
  await page.route('**/status*', (route) => route.abort());
  await scenario.triggerSensor('patioDoor');
  await expect(page.getByTestId('connection-banner')).toBeVisible();
  await page.route('**/commands', async (route) => {
    if (!isDroppingResponses) return route.continue();
    await route.fetch();
    await route.abort();
  });

  await completeHold(page, page.getByRole('heading', { name: 'Not sent' }));
  await expect(page.getByRole('button', { name: 'Call 112' })).toBeVisible();
  await expect.poll(() => scenario.getEvents('emergency_raised')).toHaveLength(1);
  await inspectScreen(page, 'emergency-not-sent');
  isDroppingResponses = false;

  await expect(page.getByText('Your emergency is sent.')).toBeVisible();
  await server.waitUntilIdle();
  expect(await scenario.getEvents('emergency_raised', 'emergency_repeated')).toHaveLength(1);
  expect(scenario.getPushes('emergency', 'admin')).toHaveLength(1);
  await hideNotifications(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getEmergencyButton(page)).toContainText('SOS');
});

test('smoke during a burglary makes two incidents, of which Disarm ends one', async ({
  server,
  openApp,
}) => {
  const scenario = await createSimulatorScenario(server, { exitDelaySec: 0 });
  await scenario.runCommand('arm', { mode: 'away' });
  for (const sensor of ['livingRoomMotion', 'hallMotion', 'smokeDetector']) {
    await scenario.triggerSensor(sensor);
  }
  const page = await openApp({ scenario });
  const viewerPage = await openApp({ scenario, role: 'viewer' });
  await hideNotifications(page);
  const viewerBanners = viewerPage.getByTestId('dashboard-screen').getByTestId('incident-banner');
  await expect(viewerBanners).toContainText(['Burglar alarm', 'Fire alarm']);

  await page.getByRole('button', { name: /^Burglar alarm\./ }).click();
  await expect(page.getByTestId('incident-triggers')).toContainText(
    /Living room motion.*Hall motion/,
  );
  await expect(page.getByTestId('incident-contact').first()).toContainText(
    /Security company.*SMS.*Call · Answered/,
  );
  await inspectScreen(page, 'incident-burglary');
  await page.getByRole('button', { name: 'Disarm', exact: true }).click();
  await expect(page.getByText('Ended by Anna')).toBeVisible();
  await expect(viewerBanners).toHaveText([/Fire alarm/]);

  await page.getByRole('button', { name: /^Fire alarm\./ }).click();
  await expect(page.getByTestId('incident-triggers').getByText('Still detecting')).toBeVisible();
  await saveScreenshot(page, 'incident-fire');
  await page.getByRole('button', { name: 'End alarm' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'End alarm' }).click();
  await expect(viewerPage.getByTestId('arm-state')).toHaveText('Disarmed');
  await expect(viewerPage.getByTestId('ended-incident')).toHaveCount(2);
});
