import { recordEvents } from '@vakta/backend/services/events/recordEvents';
import { runWithSystemLock } from '@vakta/backend/services/systems/runWithSystemLock';
import { checkAccessibility, expect, openTab, test } from './support';

test('an alarm arrives live in its filter, is acknowledged there and opens the camera', async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario({ hasCamera: true });
  await scenario.clients.admin.patch('', { name: 'Ekbacken 4' });
  const page = await openApp({ scenario, role: 'arm' });
  await openTab(page, 'History');
  const history = page.getByTestId('history-screen');
  await history.getByRole('radio', { name: 'Alarms' }).click();
  await expect(history.getByText('No sensor has set off an alarm.')).toBeVisible();

  scenario.simulator.triggerZone(scenario.devices.smokeDetector.zone);
  await expect(history.getByTestId('event-row')).toHaveText([/Fire alarm.*Smoke detector/]);
  await checkAccessibility(page);
  await history.getByRole('button', { name: 'Acknowledge' }).click();
  await expect(history.getByText('Acknowledged', { exact: true })).toBeVisible();
  expect((await scenario.clients.owner.get('/events?type=alarm')).body.items).toMatchObject([
    { acknowledgedBy: scenario.members.arm.userId },
  ]);

  await history.getByRole('button', { name: 'Open camera' }).click();
  await expect(page.getByRole('heading', { name: 'Hall camera' })).toBeVisible();
});

test('scrolls to the oldest of 1,000 events, rendering only part of the list', async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario();
  const drafts = Array.from({ length: 1000 }, (_item, index) => ({
    code: 'contact_tested',
    params: { label: `contact ${index}` },
    actor: scenario.members.admin,
  }));
  await runWithSystemLock(server.context, scenario.systemId, ({ transaction, now }) =>
    recordEvents(transaction, scenario.systemId, drafts, now),
  );
  const page = await openApp({ scenario });
  await openTab(page, 'History');
  const rows = page.getByTestId('history-screen').getByTestId('event-row');

  await expect
    .poll(
      () =>
        rows.last().evaluate((row) => {
          row.scrollIntoView();
          return row.textContent;
        }),
      { intervals: [50], timeout: 45_000 },
    )
    .toContain('contact 0.');
  expect(await rows.count()).toBeLessThan(drafts.length);
});
