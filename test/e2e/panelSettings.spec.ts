import { checkAccessibility, expect, openTab, test } from './support';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function openPanelSettings(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Panel settings' }).click();
}

test("acceptance check 12: an admin changes the entry delay, and the event shows the admin's name", async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario();
  const ownerPage = await openApp({ scenario });
  await openTab(ownerPage, 'History');

  const page = await openApp({ scenario, role: 'admin' });
  await openPanelSettings(page);
  await page.getByLabel('Entry delay').fill('900');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a whole number from 0 to 240')).toBeVisible();
  await checkAccessibility(page);
  await page.getByLabel('Entry delay').fill('45');
  await getButton(page, 'Save').click();

  await expect(
    ownerPage.getByTestId('history-screen').getByTestId('event-row').first(),
  ).toContainText(/Settings changed\s*Erik\s*Entry delay: from 30 s to 45 s/);
  expect((await scenario.clients.owner.get('/status')).body.system.entryDelaySec).toBe(45);
});

test('adds an alarm contact as the first, sends it a test and removes another', async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario();
  const page = await openApp({ scenario });
  await openPanelSettings(page);
  await page.getByRole('button', { name: 'Add contact' }).click();
  await page.getByLabel('Person or company').fill('Mormor');
  await page.getByLabel('Phone number').fill(scenario.contacts[0].phone);
  await getButton(page, 'Save').click();
  await expect(page.getByText('This is already in the list')).toBeVisible();
  await checkAccessibility(page);

  await page.getByLabel('Phone number').fill('070-174 06 05');
  await page.getByRole('radio', { name: '1' }).click();
  await page.getByRole('switch', { name: 'Call' }).click();
  await getButton(page, 'Save').click();
  const rows = page.getByTestId('contact-row');
  await expect(rows).toContainText(['+46 70 174 06 05', 'Security company', 'Neighbour']);

  await rows.first().click();
  await page.getByRole('button', { name: 'Send a test' }).click();
  await getButton(page.getByRole('dialog'), 'Send a test').click();
  await expect
    .poll(() => server.getMessages('+46701740605'))
    .toMatchObject([{ channel: 'sms', text: expect.stringContaining('only a test') }]);

  await getButton(page, 'Back').click();
  await rows.last().click();
  await page.getByLabel('Person or company').fill('An edit that the removal discards');
  await page.getByRole('button', { name: 'Remove contact' }).click();
  await getButton(page, 'Remove').click();
  await expect(rows.filter({ visible: true })).toHaveText([/Mormor/, /Security company/]);
});
