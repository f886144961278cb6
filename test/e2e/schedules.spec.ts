import { formatSiteTime } from '@vakta/core';
import { checkAccessibility, expect, openTab, test } from './support';

test('a schedule is created, skipped, restored, runs and is deleted', async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario();
  // A zone without clock changes, so that the time below exists once on any date.
  await scenario.clients.admin.patch('', { timeZone: 'Asia/Tokyo' });
  const time = formatSiteTime(server.clock.now() + 240_000, 'Asia/Tokyo');
  const page = await openApp({ scenario, role: 'admin' });
  const getButton = (name) => page.getByRole('button', { name });

  await openTab(page, 'Settings');
  await getButton('Schedules').click();
  await getButton('Add schedule').click();
  await page.getByRole('textbox', { name: 'Time' }).fill('25:00');
  await getButton('Save').click();
  await expect(page.getByText('Enter a time, like 22:30')).toBeVisible();
  await checkAccessibility(page);
  await page.getByRole('textbox', { name: 'Time' }).fill(time.replace(':', '.'));
  await page.getByRole('textbox', { name: 'Name' }).fill('Bedtime');
  await getButton('Save').click();
  await expect(getButton(`${time} · Bedtime`)).toContainText('Home arm · Every day');
  await checkAccessibility(page);

  await getButton('Back').click();
  await openTab(page, 'Dashboard');
  await getButton('Skip once').click();
  await expect(page.getByText('Skipped · Bedtime')).toBeVisible();
  await getButton('Undo').click();
  await expect(getButton('Skip once')).toBeVisible();

  await server.advanceClock(240);
  await expect(page.getByTestId('event-row').first()).toContainText(/Armed home.*Bedtime/s);

  await openTab(page, 'Settings');
  await getButton('Schedules').click();
  await getButton(`${time} · Bedtime`).click();
  await getButton('Delete schedule').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete schedule' }).click();
  await expect(page.getByText('No schedules yet')).toBeVisible();
});
