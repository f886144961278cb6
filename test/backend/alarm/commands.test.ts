import { expect, test } from 'vitest';
import { connectRawPanel } from '../../support/rawPanel';
import { createRawPanelScenario } from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

async function reconnectPanel(scenario) {
  const rawPanel = await connectRawPanel(server, scenario.panel);
  await rawPanel.flushFrames();
  return rawPanel;
}

test('times out after 15 s, leaves the mode and records the actor', async () => {
  const { postCommand, getCommand, getSystem, getEvents } = await createRawPanelScenario(server);
  const { body } = await postCommand('arm', { mode: 'home' }, 'admin');
  await server.advanceClock(15);
  const { status, createdAt, completedAt } = await getCommand(body.id);
  expect(status).toBe('timeout');
  expect(Date.parse(completedAt) - Date.parse(createdAt)).toBeGreaterThanOrEqual(15_000);
  expect((await getSystem()).armState).toBe('disarmed');
  expect(await getEvents('command_timeout')).toMatchObject([{ actorName: 'Erik' }]);
});

test('follows a late ack with the original actor and keeps the status timeout', async () => {
  const scenario = await createRawPanelScenario(server);
  const { body } = await scenario.postCommand('arm', { mode: 'home' }, 'admin');
  await server.advanceClock(16);
  await scenario.rawPanel.sendAck(body.id);
  expect((await scenario.getCommand(body.id)).status).toBe('timeout');
  expect(await scenario.getEvents('armed')).toMatchObject([{ actorName: 'Erik' }]);
});

test('stores the reason of a negative ack', async () => {
  const { rawPanel, postCommand, getCommand } = await createRawPanelScenario(server);
  const { body } = await postCommand('arm', { mode: 'home' });
  await rawPanel.sendAck(body.id, { ok: false, reason: 'radio_jammed' });
  expect(await getCommand(body.id)).toMatchObject({
    status: 'failed',
    failureReason: 'radio_jammed',
  });
});

test('delivers a command once to a panel that reconnects before the timeout', async () => {
  const scenario = await createRawPanelScenario(server);
  await scenario.rawPanel.close();
  await scenario.postCommand('arm', { mode: 'home' });
  expect((await reconnectPanel(scenario)).getFrames('command')).toMatchObject([{ action: 'arm' }]);
  expect((await reconnectPanel(scenario)).getFrames('command')).toEqual([]);
});

test('never delivers a panel or siren command after its timeout', async () => {
  const scenario = await createRawPanelScenario(server);
  await scenario.rawPanel.close();
  await scenario.postCommand('arm', { mode: 'home' });
  await scenario.postCommand('emergency');
  await server.advanceClock(15);
  expect((await reconnectPanel(scenario)).getFrames('command')).toEqual([]);
});

test('fails an undelivered arm command on disarm and delivers only the disarm', async () => {
  const scenario = await createRawPanelScenario(server);
  await scenario.rawPanel.close();
  const { body } = await scenario.postCommand('arm', { mode: 'away' });
  await scenario.postCommand('disarm');
  expect(await scenario.getCommand(body.id)).toMatchObject({
    status: 'failed',
    failureReason: 'superseded',
  });
  expect((await reconnectPanel(scenario)).getFrames('command')).toMatchObject([
    { action: 'disarm' },
  ]);
});

test('issues one command for concurrent requests with the same Idempotency-Key', async () => {
  const { clients, getPushes } = await createRawPanelScenario(server);
  const responses = await Promise.all(
    Array.from({ length: 5 }, () =>
      clients.arm.post('/commands', { action: 'emergency' }, { 'Idempotency-Key': 'key-1' }),
    ),
  );
  await server.waitUntilIdle();
  expect(responses.map(({ status }) => status)).toEqual(Array(5).fill(202));
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  expect(getPushes('emergency')).toHaveLength(1);
});

test('scopes an Idempotency-Key to its user and rejects its reuse for another request', async () => {
  const { clients } = await createRawPanelScenario(server);
  const headers = { 'Idempotency-Key': 'key-1' };
  await clients.owner.post('/commands', { action: 'arm', payload: { mode: 'home' } }, headers);
  expect(await clients.owner.post('/commands', { action: 'disarm' }, headers)).toMatchObject({
    status: 409,
    body: { error: { code: 'idempotency_key_reused' } },
  });
  expect((await clients.admin.post('/commands', { action: 'disarm' }, headers)).status).toBe(202);
});

test('keeps a command from the members and the panel of another system', async () => {
  const scenario = await createRawPanelScenario(server);
  const other = await createRawPanelScenario(server);
  const { body } = await scenario.postCommand('arm', { mode: 'home' });
  await other.rawPanel.sendAck(body.id);
  expect((await other.clients.owner.get(`/commands/${body.id}`)).status).toBe(404);
  expect((await scenario.getSystem()).armMode).toBe('disarmed');
});

test.each([
  ['viewer', 'disarm', undefined, 403, 'permission disarm'],
  ['arm', 'sensor_learn', { kind: 'door' }, 403, 'permission manageDevices'],
  ['owner', 'reboot', undefined, 400, 'action'],
  ['owner', 'arm', { mode: 'night' }, 400, 'payload.mode'],
  ['owner', 'parameter_save', { params: { entryDelaySec: 900 } }, 400, 'entryDelaySec'],
])(
  'rejects role %s with action %s and payload %j with %i',
  async (role, action, payload, status, cause) => {
    const { postCommand, getStatus } = await createRawPanelScenario(server);
    const { version } = await getStatus();
    expect(await postCommand(action, payload, role)).toMatchObject({
      status,
      body: { error: { message: expect.stringContaining(cause) } },
    });
    expect((await getStatus()).version).toBe(version);
  },
);

test('stores panel parameters on the ack, with the actor and both values', async () => {
  const { runCommand, getSystem, getEvents } = await createRawPanelScenario(server);
  await runCommand('parameter_save', { params: { entryDelaySec: 45 } }, 'admin');
  expect(await getSystem()).toMatchObject({ entryDelaySec: 45, exitDelaySec: 60 });
  expect(await getEvents('settings_changed')).toMatchObject([
    {
      actorName: 'Erik',
      params: { changes: [{ field: 'entryDelaySec', oldValue: 30, newValue: 45 }] },
    },
  ]);
});

test('sends the stored configuration again after a parameter timeout', async () => {
  const { rawPanel, postCommand } = await createRawPanelScenario(server);
  await postCommand('parameter_save', { params: { entryDelaySec: 45 } });
  await server.advanceClock(15);
  await rawPanel.flushFrames();
  expect(rawPanel.getFrames('config').map(({ settings }) => settings.entryDelaySec)).toEqual([
    30, 30,
  ]);
});

test('deletes a command 30 days after its completion and keeps its event', async () => {
  const { clients, runCommand, getEvents } = await createRawPanelScenario(server);
  const { id } = await runCommand('arm', { mode: 'home' });
  for (const [dayCount, expectedStatus] of [
    [29, 200],
    [2, 404],
  ]) {
    server.clock.jumpByDuration(dayCount * 86_400_000);
    await server.waitUntilIdle();
    expect((await clients.owner.get(`/commands/${id}`)).status).toBe(expectedStatus);
  }
  expect(await getEvents('armed')).toHaveLength(1);
});
