import { provisionPanel } from '@vakta/backend/services/panels/provisionPanel';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { connectRawPanel } from '../../support/rawPanel';
import { createRawPanelScenario, raiseSmokeAlarm } from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer({ logger: pino({ level: 'silent' }) });

test('closes the connection with 1009 on a frame over 64 KiB', async () => {
  const { rawPanel } = await createRawPanelScenario(server);
  rawPanel.socket.send('x'.repeat(65_537));
  expect(await rawPanel.closeCode).toBe(1009);
});

test('throttles a flooding panel, loses none of its frames and delays no other panel', async () => {
  const floodingScenario = await createRawPanelScenario(server);
  const otherScenario = await createRawPanelScenario(server);
  const startMs = Date.now();
  for (let index = 0; index < 600; index += 1) floodingScenario.rawPanel.socket.send('invalid');
  await Promise.all([raiseSmokeAlarm(floodingScenario), raiseSmokeAlarm(otherScenario)]);
  // The token bucket admits 200 frames at once; the other 400 take 2 s at 200 per second.
  expect(Date.now() - startMs).toBeGreaterThan(1900);
  await floodingScenario.rawPanel.flushFrames();
  expect(floodingScenario.rawPanel.getFrames('error')).toHaveLength(600);
  const pushTokens = [otherScenario, floodingScenario].map(
    ({ members }) => members.owner.pushToken,
  );
  expect(server.getMessages(...pushTokens).map(({ recipient }) => recipient)).toEqual(pushTokens);
});

test('disconnects a panel that stops reading', async () => {
  const { rateLimits } = server.context.config;
  const { framesPerPanel } = rateLimits;
  rateLimits.framesPerPanel = { maxCount: Infinity, windowSec: 1 };
  onTestFinished(() => void (rateLimits.framesPerPanel = framesPerPanel));
  const { rawPanel } = await createRawPanelScenario(server);
  rawPanel.socket.pause();
  const frame = rawPanel.createFrame('status', {
    zones: Array(64).fill({ battery: -1, signal: -1 }),
  });
  let sendError;
  while (!sendError) {
    sendError = await new Promise((resolve) => rawPanel.socket.send(frame, resolve));
    await new Promise(setImmediate);
  }
  rawPanel.socket.resume();
  expect(await rawPanel.closeCode).toBe(1006);
});

test('delivers an alarm while more handshakes are waiting than the pool has connections', async () => {
  const scenario = await createRawPanelScenario(server);
  const panels = await Promise.all(
    Array.from({ length: 30 }, () => provisionPanel(server.context)),
  );
  const lockHolder = await server.context.pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('BEGIN');
  await lockHolder.query('SELECT FROM panels WHERE serial = ANY ($1) FOR UPDATE', [
    panels.map(({ serial }) => serial),
  ]);
  const handshakes = Promise.all(panels.map((panel) => connectRawPanel(server, panel)));
  await waitUntil(async () => {
    const { rowCount } = await lockHolder.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
    );
    return rowCount > 0;
  });

  await raiseSmokeAlarm(scenario);
  await lockHolder.query('COMMIT');
  expect(await handshakes).toHaveLength(30);
});

test('refuses an event that can never commit and handles the next one', async () => {
  const { rawPanel, devices, getStatus } = await createRawPanelScenario(server);
  await server.context.pool.query(
    `ALTER TABLE devices ADD CHECK (id <> '${devices.frontDoor.id}' OR NOT is_open)`,
  );
  await rawPanel.sendFrames(
    rawPanel.createFrame('event', { zone: 'd-3', code: 'intrusion' }, { id: 1 }),
    rawPanel.createFrame('event', { zone: 'd-5', code: 'smoke' }, { id: 2 }),
  );
  expect(rawPanel.getFrames('error')).toMatchObject([{ code: 'internal_error', id: 1 }]);
  expect(rawPanel.getFrames('event_ack')).toMatchObject([{ id: 2 }]);
  expect((await getStatus()).activeIncidents).toMatchObject([{ kind: 'smoke' }]);
});
