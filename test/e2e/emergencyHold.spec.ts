import { createSimulatorScenario } from '../support/scenarios/alarmScenario';
import {
  checkAccessibility,
  completeHold,
  expect,
  getEmergencyButton,
  openTab,
  saveScreenshot,
  startHold,
  test,
} from './support';

function recordCommandRequests(page) {
  const requests = [];
  page.on('request', (request) => request.url().endsWith('/commands') && requests.push(request));
  return requests;
}

function setVisibility(page, value) {
  return page.evaluate((visibilityState) => {
    Object.defineProperty(document, 'visibilityState', {
      value: visibilityState,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

test('sends nothing for a 2 s hold, a drag, a scroll or a hold that goes to the background', async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario();
  const page = await openApp({ scenario, height: 700, contextOptions: { hasTouch: true } });
  const commandRequests = recordCommandRequests(page);
  const button = getEmergencyButton(page);
  await expect(button).toBeVisible();
  // The page's timers advance only on request, so a slow machine cannot lengthen a hold.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 30_000);

  await startHold(page);
  await expect(button).toContainText('3Hold on');
  await page.clock.runFor(2000);
  await expect(button).toContainText('1Hold on');
  await saveScreenshot(page, 'emergency-hold');
  await page.mouse.up();
  await expect(page.getByText('Nothing was sent. Hold the button for 3 seconds.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.clock.fastForward(3000);

  await startHold(page);
  await expect(button).toContainText('Hold on');
  await page.mouse.move(10, 10, { steps: 3 });
  await page.clock.fastForward(3100);
  await page.mouse.up();

  await startHold(page);
  await expect(button).toContainText('Hold on');
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await page.clock.fastForward(3100);
  await page.mouse.up();

  const touchSession = await page.context().newCDPSession(page);
  const { x, y, width, height } = await button.boundingBox();
  const dispatchTouch = (type, offsetY) =>
    touchSession.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + width / 2, y: y + height / 2 + offsetY }],
    });
  await dispatchTouch('touchStart', 0);
  await expect(button).toContainText('Hold on');
  for (const offsetY of [-10, -20, -30]) await dispatchTouch('touchMove', offsetY);
  await expect(button).toContainText('SOS');
  await page.clock.fastForward(3100);
  await touchSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(button).toBeVisible();
  expect(commandRequests).toHaveLength(0);

  // The control case: under the same clock, an uninterrupted hold sends.
  await startHold(page);
  await page.clock.fastForward(3100);
  await expect.poll(() => commandRequests.length).toBe(1);
});

test('sends an emergency from the keyboard only after a confirmation', async ({
  server,
  openApp,
}) => {
  const scenario = await createSimulatorScenario(server);
  const page = await openApp({ scenario });
  await getEmergencyButton(page).press('Enter');
  const sheet = page.getByRole('dialog', { name: 'Send an emergency?' });
  await expect(sheet).toBeVisible();
  expect(await scenario.getEvents('emergency_raised')).toHaveLength(0);

  await sheet.getByRole('button', { name: 'Send emergency' }).press('Enter');
  await expect(page.getByText('Your emergency is sent.')).toBeVisible();
  expect(await scenario.getEvents('emergency_raised')).toHaveLength(1);
});

test('sends nothing for a practice hold, and a test alarm to the member alone', async ({
  server,
  openApp,
}) => {
  const scenario = await createSimulatorScenario(server);
  const page = await openApp({ scenario, role: 'arm' });
  const commandRequests = recordCommandRequests(page);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Practice/ }).click();
  await saveScreenshot(page, 'practice');

  await completeHold(page, page.getByText('That is all it takes'));
  await checkAccessibility(page);
  await page.getByRole('button', { name: 'Send me a test alarm' }).click();
  await expect(page.getByTestId('notification')).toContainText(/test/i);

  expect(commandRequests).toEqual([]);
  expect((await scenario.getStatus()).activeIncidents).toEqual([]);
  expect(server.getMessages(scenario.members.owner.pushToken, scenario.contacts[0].phone)).toEqual(
    [],
  );
});
