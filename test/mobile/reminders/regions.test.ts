import { selectReminderBlockers } from '../../../mobile/src/store/reminderSelectors';
import { endSession } from '../../../mobile/src/store/sessionThunks';
import { server, waitUntilSettled } from '../support';
import {
  AWAY,
  grantAccess,
  HOME,
  reopenApp,
  setReminders,
  startPhoneWithReminders,
} from './reminderPhone';

const getBlockers = (phone, systemId) =>
  selectReminderBlockers(phone.runtime.store.getState(), systemId);

test('monitors nothing and gives no reminder for a viewer', async () => {
  const phone = await startPhoneWithReminders({
    scenario: server.createScenario(),
    role: 'viewer',
  });
  await phone.movePhone(AWAY);
  expect(phone.getRegions()).toEqual([]);
  expect(phone.getReminders()).toEqual([]);
});

test('gives no reminder without permission, or for a departure made before it returned', async () => {
  const phone = await startPhoneWithReminders({ scenario: server.createScenario() });
  grantAccess(phone, { permission: 'foreground' });
  await reopenApp(phone);
  expect(phone.getRegions()).toEqual([]);

  await phone.movePhone(AWAY);
  grantAccess(phone);
  await reopenApp(phone);
  expect(phone.getRegions()).toMatchObject([{ ...HOME, radiusM: 200 }]);
  expect(phone.getReminders()).toEqual([]);
});

test('follows a moved home location without treating the move as leaving', async () => {
  const scenario = server.createScenario();
  const phone = await startPhoneWithReminders({ scenario });
  scenario.updateSystem(({ fields }) =>
    Object.assign(fields, { homeLat: AWAY.lat, homeRadiusM: 500 }),
  );
  await reopenApp(phone);
  expect(phone.getRegions()).toMatchObject([{ ...AWAY, radiusM: 500 }]);
  expect(phone.getReminders()).toEqual([]);

  await phone.movePhone(AWAY, HOME);
  expect(phone.getReminders()).toHaveLength(1);
});

test.each([
  ['demotion to viewer', ({ members }) => (members.arm.membership.role = 'viewer')],
  ['removal', () => server.failRequests('GET /systems/:systemId/status', 'not_found')],
  ['a revoked session', () => server.revokeSessions()],
])(
  'stops monitoring, with no reminder, when a transition reveals %s',
  async (_change, applyChange) => {
    const scenario = server.createScenario();
    const phone = await startPhoneWithReminders({ scenario, role: 'arm' });
    applyChange(scenario);
    await phone.movePhone(AWAY);
    expect(phone.getRegions()).toEqual([]);
    expect(phone.getReminders()).toEqual([]);
  },
);

test('clears the geofences on sign-out', async () => {
  const phone = await startPhoneWithReminders({ scenario: server.createScenario() });
  await phone.runtime.store.dispatch(endSession());
  await waitUntilSettled();
  expect(phone.getRegions()).toEqual([]);
});

test('monitors 20 systems and names the limit for the next one', async () => {
  const scenario = server.createScenario();
  const otherIds = Array.from({ length: 20 }, (_, index) => `system-${index}`);
  server.addRoute('GET /systems', async (_request, callNextHandler) => {
    const { items } = await callNextHandler();
    return {
      items: [...items, ...otherIds.map((id, index) => ({ ...items[0], id, homeLat: index }))],
    };
  });
  const phone = await startPhoneWithReminders({ scenario });
  for (const systemId of otherIds) await setReminders(phone, { systemId }, true);
  await phone.movePhone(AWAY);

  expect(phone.getRegions()).toHaveLength(20);
  expect(getBlockers(phone, otherIds.at(-1))).toEqual(['regionLimit']);
  expect(phone.getReminders()).toMatchObject([{ data: { systemId: scenario.systemId } }]);
});

test('reports a failed registration and retries it on the next foreground', async () => {
  const scenario = server.createScenario();
  const phone = await startPhoneWithReminders({ scenario });
  phone.services.location.setGeofenceRegions.mockRejectedValueOnce(new Error('unavailable'));
  await reopenApp(phone);
  expect(getBlockers(phone, scenario.systemId)).toEqual(['registration']);
  await reopenApp(phone);
  expect(getBlockers(phone, scenario.systemId)).toEqual([]);
});
