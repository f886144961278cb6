import { expect, test, vi } from 'vitest';
import { createRawPanelScenario } from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();

/** Resolves once the backend is holding the poll. `wakeCount` counts its notifications. */
async function startPoll(client) {
  const { subscriptions } = server.context;
  const { subscribe } = subscriptions;
  const { body } = await client.get('/status');
  const poll = { wakeCount: 0, response: client.get(`/status?afterVersion=${body.version}`) };
  const spy = vi.spyOn(subscriptions, 'subscribe').mockImplementation((topic, listener) =>
    subscribe(topic, () => {
      poll.wakeCount += 1;
      listener();
    }),
  );
  await waitUntil(() => spy.mock.calls.length > 0);
  spy.mockRestore();
  return poll;
}

test('returns the panel serial to the owner only', async () => {
  const { clients, panel, members } = await createRawPanelScenario(server);
  expect((await clients.owner.get('/status')).body.system.panelSerial).toBe(panel.serial);
  const { body } = await clients.admin.get('/status');
  expect(body).toMatchObject({
    role: 'admin',
    membershipId: members.admin.membershipId,
    contactCount: 2,
  });
  expect(JSON.stringify(body)).not.toContain(panel.serial);
});

test('wakes a pending poll with the changed state', async () => {
  const { clients, rawPanel } = await createRawPanelScenario(server);
  const poll = await startPoll(clients.viewer);
  await rawPanel.sendEvent({ zone: 'd-5', code: 'smoke' });
  expect((await poll.response).body).toMatchObject({
    system: { armState: 'alarm' },
    activeIncidents: [{ kind: 'smoke' }],
    recentEvents: [{ type: 'alarm' }],
  });
  expect(poll.wakeCount).toBeGreaterThan(0);
});

test('returns the same version with fresh readings after 3 s', async () => {
  const { clients, rawPanel, getStatus } = await createRawPanelScenario(server);
  const { version } = await getStatus();
  const startMs = Date.now();
  await rawPanel.sendStatus({ battery: 70 });
  const { body } = await clients.owner.get(`/status?afterVersion=${version}`);
  expect(Date.now() - startMs).toBeGreaterThan(2900);
  expect(body).toMatchObject({ version, system: { panelBattery: 70 } });
});

test('ends the pending poll of a removed member with 404', async () => {
  const { clients, members } = await createRawPanelScenario(server);
  const poll = await startPoll(clients.arm);
  await clients.owner.delete(`/members/${members.arm.membershipId}`);
  expect((await poll.response).status).toBe(404);
  expect(poll.wakeCount).toBeGreaterThan(0);
});

test.each(['abc', '-1', '1.5', '1&afterVersion=2'])(
  'rejects afterVersion=%s with 400',
  async (value) => {
    const { clients } = await server.createScenario({ startSimulator: false });
    expect(await clients.owner.get(`/status?afterVersion=${value}`)).toMatchObject({
      status: 400,
      body: { error: { details: { fields: [{ field: 'afterVersion' }] } } },
    });
  },
);
