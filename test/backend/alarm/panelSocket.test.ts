import { commitPanelMessage } from '@vakta/backend/services/panels/commitPanelMessage';
import { provisionPanel } from '@vakta/backend/services/panels/provisionPanel';
import { generateSerial } from '@vakta/backend/services/secrets';
import { expect, test } from 'vitest';
import { connectRawPanel } from '../../support/rawPanel';
import { createRawPanelScenario } from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

test('refuses a wrong secret and an unknown or malformed serial with 401', async () => {
  const { panel, rawPanel } = await createRawPanelScenario(server);
  for (const credentials of [
    { secret: 'wrong' },
    { serial: generateSerial() },
    { serial: 'none' },
  ]) {
    await expect(connectRawPanel(server, { ...panel, ...credentials })).rejects.toThrow('401');
  }
  await rawPanel.sendEvent({ zone: 'd-3', code: 'restore' }, { id: 1 });
  expect(rawPanel.getFrames('event_ack')).toEqual([{ type: 'event_ack', id: 1 }]);
});

test('refuses an upgrade on another path with 404', async () => {
  const panel = await provisionPanel(server.context);
  await expect(connectRawPanel({ url: `${server.url}/other` }, panel)).rejects.toThrow('404');
});

test('sends the configuration on connect, claim and release, and discards unclaimed events', async () => {
  const scenario = await createRawPanelScenario(server);
  const panel = await provisionPanel(server.context);
  const replacement = await connectRawPanel(server, panel);
  await replacement.sendStatus();
  await replacement.sendEvent({ zone: 'd-5', code: 'smoke' }, { id: 1 });
  expect(replacement.getFrames('event_ack')).toHaveLength(1);

  await scenario.clients.owner.put('/panel', { panelSerial: panel.serial });
  await scenario.rawPanel.sendEvent({ zone: 'd-5', code: 'smoke' });
  await replacement.sendStatus({ arm: 'home' });
  const claimedConfig = {
    claimed: true,
    zones: expect.arrayContaining([expect.objectContaining({ zone: 'd-3', kind: 'door' })]),
  };
  const unclaimedConfig = { claimed: false, zones: [] };
  expect(scenario.rawPanel.getFrames('config')).toMatchObject([claimedConfig, unclaimedConfig]);
  expect(replacement.getFrames('config')).toMatchObject([unclaimedConfig, claimedConfig]);
  expect((await scenario.getSystem()).armState).toBe('home');
});

test('answers each invalid frame with an error that names the field, and stays open', async () => {
  const { rawPanel, getStatus } = await createRawPanelScenario(server);
  const { createFrame } = rawPanel;
  const { version } = await getStatus();
  const cases = [
    ['{"serial":', 'JSON'],
    ['null', 'type'],
    ['[]', 'object'],
    [createFrame('reboot', {}), 'type'],
    [createFrame('status', { battery: 101 }), 'body.battery'],
    [createFrame('status', {}, { ts: 'yesterday' }), 'ts'],
    [createFrame('status', {}, { serial: generateSerial() }), 'serial'],
    [createFrame('event', { zone: 'd\u0000', code: 'smoke' }), 'body.zone'],
    [createFrame('ack', { commandId: 'c-1' }), 'body.ok'],
    [createFrame('event', { zone: 'd-5', code: 'gas' }, { id: 7 }), 'body.code'],
  ];
  await rawPanel.sendFrames(...cases.map(([frame]) => frame));
  expect(rawPanel.getFrames('error')).toMatchObject(
    cases.map(([, field]) => ({ message: expect.stringContaining(field) })),
  );
  expect(rawPanel.getFrames('error').at(-1).id).toBe(7);
  expect((await getStatus()).version).toBe(version);

  await rawPanel.sendEvent({ zone: 'd-5', code: 'smoke' });
  expect((await getStatus()).system.armState).toBe('alarm');
});

test('handles frames in arrival order', async () => {
  const { rawPanel, getEvents } = await createRawPanelScenario(server);
  const frames = Array.from({ length: 10 }).flatMap(() => [
    rawPanel.createFrame('status', { arm: 'home' }),
    rawPanel.createFrame('event', { zone: 'd-8', code: 'disarm' }),
  ]);
  await rawPanel.sendFrames(...frames);
  const codes = (await getEvents('armed', 'disarmed')).map(({ code }) => code);
  expect(codes).toEqual(Array(10).fill(['armed', 'disarmed']).flat());
});

test('acknowledges an event that is repeated on a later connection and applies it once', async () => {
  const { panel, rawPanel, runCommand, getSystem } = await createRawPanelScenario(server);
  const frame = rawPanel.createFrame('event', { zone: 'd-8', code: 'arm_home' }, { id: 'e-1' });
  await rawPanel.sendFrames(frame);
  await runCommand('disarm');
  await server.advanceClock(20);
  const reconnected = await connectRawPanel(server, panel);
  await reconnected.sendFrames(frame);
  expect(reconnected.getFrames('event_ack')).toMatchObject([{ id: 'e-1' }]);
  expect((await getSystem()).armMode).toBe('disarmed');
});

test('closes a replaced connection with 4000 and sends commands to the new one', async () => {
  const { panel, rawPanel, postCommand } = await createRawPanelScenario(server);
  const reconnected = await connectRawPanel(server, panel);
  const { body } = await postCommand('arm', { mode: 'home' });
  await reconnected.waitForCommand(body.id);
  expect(await rawPanel.closeCode).toBe(4000);
  expect(rawPanel.getFrames('command')).toEqual([]);
});

test('counts the triggers of a replaced connection but not its modes or readings', async () => {
  const { panel, getSystem } = await createRawPanelScenario(server);
  await connectRawPanel(server, panel);
  const { serial } = panel;
  for (const [type, body] of [
    ['status', { battery: 5, arm: 'away' }],
    ['event', { zone: 'd-8', code: 'arm_home' }],
    ['event', { zone: 'd-6', code: 'water' }],
  ]) {
    const now = new Date(server.clock.now());
    await commitPanelMessage(
      server.context,
      { serial, epoch: 1 },
      { serial, ts: 1, type, body },
      now,
    );
  }
  expect(await getSystem()).toMatchObject({
    armState: 'alarm',
    armMode: 'disarmed',
    panelBattery: 87,
  });
});
