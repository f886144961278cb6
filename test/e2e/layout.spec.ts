import { createSimulatorScenario } from '../support/scenarios/alarmScenario';
import { expect, getEmergencyButton, inspectScreen, openTab, pressButton, test } from './support';

const LONG_NAME = 'Bostadsrättsföreningen Ekbackens gemensamhetslokal i Uppsala';

async function expectAboveTabBar(page, locator) {
  const { y, height } = await locator.boundingBox();
  expect(y + height).toBeLessThanOrEqual((await page.getByRole('tablist').boundingBox()).y);
}

test('the emergency button needs no scrolling with a long name, ended alarms or an offline panel', async ({
  server,
  openApp,
}) => {
  const scenario = await createSimulatorScenario(server, { name: LONG_NAME, exitDelaySec: 0 });
  for (const sensor of ['livingRoomMotion', 'hallMotion']) {
    await scenario.runCommand('arm', { mode: 'away' });
    await scenario.triggerSensor(sensor);
    await scenario.runCommand('disarm');
  }
  const page = await openApp({ scenario, language: 'de', colorScheme: 'dark', width: 320 });
  await expect(page.getByTestId('ended-incident')).toHaveCount(2);
  await expectAboveTabBar(page, getEmergencyButton(page));
  await inspectScreen(page, 'dashboard-ended-alarms');

  // A 390 × 844 phone without its safe-area insets.
  await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
  await scenario.simulator.disconnect();
  await server.advanceClock(90);
  await expect(page.getByTestId('panel-offline-banner')).toBeVisible();
  await expectAboveTabBar(page, getEmergencyButton(page));
});

test('a form with a dropdown keeps its focus and scroll position, and the dropdown works by keyboard', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ scenario: await server.createScenario() });
  await openTab(page, 'Settings');
  await page.clock.install();
  await pressButton(page, /^Panel settings/);
  const firstField = page.getByLabel('Entry delay');
  await firstField.focus();
  // Exceeds the menu's closing animation, which also runs on mount.
  await page.clock.runFor(1000);
  await expect(firstField).toBeFocused();
  await expect(firstField).toBeInViewport();

  await page.getByRole('button', { name: /: English$/ }).press('Enter');
  await page.getByRole('radio', { name: 'Svenska' }).press('Enter');
  await expect(page.getByRole('button', { name: /: Svenska$/ })).toBeVisible();
});
