import { require as requireTypeScript } from 'tsx/cjs/api';
import { expect, expectText, inspectScreen, openTab, pressButton, test } from './support';

// Playwright's loader cannot import the app's modules, whose package is not of type module.
const { en } = requireTypeScript('../../mobile/src/i18n/locales/en', import.meta.url);
const { sv } = requireTypeScript('../../mobile/src/i18n/locales/sv', import.meta.url);

const listTexts = (catalog) =>
  Object.values(catalog).flatMap((value) => (typeof value === 'string' ? value : listTexts(value)));
const SWEDISH_TEXTS = new Set(listTexts(sv));
/** Matches each English text that differs from the Swedish, with any placeholder values. */
const ENGLISH_PATTERNS = listTexts(en)
  .filter((text) => !SWEDISH_TEXTS.has(text))
  .map((text) => text.split(/{{\w+}}/).map((part) => part.replace(/\W/g, '\\$&')))
  .map((parts) => new RegExp(`^${parts.join('.+')}$`));

/** For each tab, the buttons that open a screen, nested as the screens are. */
const BUTTON_TREES = {
  Settings: {
    [sv.panelSettings.title]: { [sv.panelSettings.contacts.add]: {} },
    [sv.members.title]: { [sv.members.invite.title]: {}, Maja: {} },
    [sv.schedules.title]: { [sv.schedules.add]: {} },
    [sv.sensorTest.title]: {},
    [sv.reminders.title]: {},
    [sv.emergency.practice.title]: {},
    [sv.profile.title]: {
      [sv.profile.changeName]: {},
      [sv.profile.password.change]: {},
      [sv.auth.fields.phone]: {},
    },
    [sv.members.replacePanel.title]: {},
    [sv.members.transfer.title]: {},
  },
  Devices: { 'Front door': {}, 'Hall camera': {} },
  History: {},
  Dashboard: { [sv.health.metrics.battery.title]: {} },
};

/** Returns every text node and accessibility label, including those of covered screens. */
function listPageTexts(page) {
  return page
    .locator('body *')
    .evaluateAll((elements) =>
      elements.flatMap((element) => [
        element.ariaLabel,
        ...[...element.childNodes].map((node) => node.nodeValue),
      ]),
    );
}

test('acceptance check 11: selecting Swedish translates every screen and the pushes', async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario({ hasCamera: true });
  const userTexts = Object.values(scenario.devices).flatMap(({ name, room }) => [name, room]);
  await scenario.clients.admin.post('/commands', { action: 'arm', payload: { mode: 'home' } });
  const page = await openApp({ scenario, width: 320, colorScheme: 'dark' });

  async function expectSwedishScreen(screenshotName) {
    await expect(page.locator('[role=status][aria-busy=true]')).toHaveCount(0);
    const isEnglish = (text) =>
      !userTexts.includes(text) && ENGLISH_PATTERNS.some((pattern) => pattern.test(text));
    expect((await listPageTexts(page)).filter(isEnglish), screenshotName).toEqual([]);
    await inspectScreen(page, `swedish-${screenshotName}`);
  }

  async function visitScreens(buttonTree) {
    for (const [buttonName, subtree] of Object.entries(buttonTree)) {
      await pressButton(page, new RegExp(buttonName));
      await expect(page.getByRole('button', { name: 'Tillbaka', exact: true })).toBeVisible();
      await expectSwedishScreen(buttonName);
      await visitScreens(subtree);
      await pressButton(page, 'Tillbaka');
    }
  }

  await openTab(page, 'Settings');
  await pressButton(page, /Profile/);
  await page.getByRole('radio', { name: 'Svenska' }).click();
  await pressButton(page, 'Tillbaka');

  for (const [tab, buttonTree] of Object.entries(BUTTON_TREES)) {
    await openTab(page, sv.common.tabs[tab]);
    await expectSwedishScreen(tab);
    await visitScreens(buttonTree);
  }
  await openTab(page, sv.common.tabs.Devices);
  for (const buttonName of [sv.devices.add.sensor, sv.cameras.add.title]) {
    await pressButton(page, sv.devices.add.title);
    await visitScreens({ [buttonName]: {} });
  }

  await page.reload();
  await openTab(page, sv.common.tabs.History);
  await expectText(page, 'Larmat hemma');
  await scenario.clients.arm.post('/commands', { action: 'emergency' });
  await expect(page.getByTestId('notification')).toContainText(/nödlarm/i);

  await pressButton(page, 'Dismiss');
  await visitScreens({ '^Nödlarm\\. Maja': {} });
  await openTab(page, sv.common.tabs.Dashboard);
  await pressButton(page, /byt system/);
  await expectSwedishScreen('SystemList');
  await visitScreens({ [sv.systems.list.add]: {} });
});
