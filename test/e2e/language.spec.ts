import { require as requireTypeScript } from 'tsx/cjs/api';
import { expect, openTab, saveScreenshot, test } from './support';
import { expectText, pressButton } from './support/formActions';

// Playwright's loader cannot import the app's modules, whose package is not of type module.
const { en } = requireTypeScript('../../mobile/src/i18n/locales/en', import.meta.url);
const { sv } = requireTypeScript('../../mobile/src/i18n/locales/sv', import.meta.url);

const listTexts = (catalog) =>
  Object.values(catalog).flatMap((value) => (typeof value === 'string' ? value : listTexts(value)));
const SWEDISH_TEXTS = new Set(listTexts(sv));
const ENGLISH_TEXTS = new Set(listTexts(en));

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
  const scenario = await server.createScenario();
  const userTexts = Object.values(scenario.devices).flatMap(({ name, room }) => [name, room]);
  await scenario.clients.admin.post('/commands', { action: 'arm', payload: { mode: 'home' } });
  const page = await openApp({ scenario, width: 320, colorScheme: 'dark' });

  async function expectSwedishScreen(screenshotName) {
    await expect(page.locator('[role=status][aria-busy=true]')).toHaveCount(0);
    const isEnglish = (text) =>
      ENGLISH_TEXTS.has(text) && !SWEDISH_TEXTS.has(text) && !userTexts.includes(text);
    expect((await listPageTexts(page)).filter(isEnglish), screenshotName).toEqual([]);
    await saveScreenshot(page, `swedish-${screenshotName}`);
  }

  await openTab(page, 'Settings');
  await pressButton(page, /Profile/);
  await page.getByRole('radio', { name: 'Svenska' }).click();
  await pressButton(page, 'Tillbaka');

  for (const [route, { title }] of Object.entries(sv.systems.settings).filter(
    ([, link]) => link.title,
  )) {
    await pressButton(page, new RegExp(title));
    await expect(page.getByRole('button', { name: 'Tillbaka' })).toBeVisible();
    await expectSwedishScreen(route);
    await pressButton(page, 'Tillbaka');
  }
  for (const [tab, label] of Object.entries(sv.common.tabs)) {
    await openTab(page, label);
    await expectSwedishScreen(tab);
  }

  await page.reload();
  await openTab(page, sv.common.tabs.History);
  await expectText(page, 'Larmat hemma');
  await scenario.clients.arm.post('/commands', { action: 'emergency' });
  await expect(page.getByTestId('notification')).toContainText(/nödlarm/i);
});
