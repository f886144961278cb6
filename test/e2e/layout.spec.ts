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
  await expect(page.getByRole('radio', { name: 'English' })).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: /: Svenska$/ })).toBeVisible();
});

test('a tapped alarm notification closes an open dropdown menu', async ({ server, openApp }) => {
  const scenario = await createSimulatorScenario(server);
  const page = await openApp({ scenario });
  await openTab(page, 'Settings');
  await pressButton(page, /^Panel settings/);
  await pressButton(page, /: English$/);
  const menuOption = page.getByRole('radio', { name: 'Svenska' });
  await expect(menuOption).toBeVisible();

  await scenario.triggerSensor('smokeDetector');
  // A phone draws notifications above the menu; the fake draws them below it.
  await page.getByTestId('notification').getByRole('button').first().dispatchEvent('click');
  await expect(page.getByTestId('incident-screen')).toBeVisible();
  await expect(menuOption).toHaveCount(0);
});
