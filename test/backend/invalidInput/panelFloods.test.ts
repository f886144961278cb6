import { expect, onTestFinished, test } from 'vitest';
import { lockSystemRow } from '../../support/lockSystemRow';
import { connectRawPanel } from '../../support/rawPanel';
import { createRawPanelScenario, raiseSmokeAlarm } from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

test('refuses a panel that reconnects faster than its frames commit, and delays no other', async () => {
  const { systemId, panel } = await server.createScenario({ startSimulator: false });
  const other = await createRawPanelScenario(server);
  const { releaseLock } = await lockSystemRow(server, systemId);
  const refusals = [];
  for (let index = 0; index < 20; index += 1) {
    await connectRawPanel({ url: server.url }, panel).then(
      (rawPanel) => rawPanel.sendEvent({ zone: 'd-3', code: 'restore' }),
      (error) => refusals.push(error.message),
    );
  }
  expect(refusals).toEqual(Array(17).fill('Unexpected server response: 503'));
  await raiseSmokeAlarm(other);

  await releaseLock();
  await server.waitUntilIdle();
  await expect(connectRawPanel(server, panel)).resolves.toBeDefined();
});

test('leaves a flood in the sending panel instead of buffering it', async () => {
  const { systemId, rawPanel } = await createRawPanelScenario(server);
  const other = await createRawPanelScenario(server);
  await lockSystemRow(server, systemId);
  onTestFinished(() => rawPanel.socket.terminate());
  const frame = rawPanel.createFrame('event', { zone: 'd-3', code: 'restore' }).padEnd(32_000);
  const frameCount = 2000;
  let writtenFrameCount = 0;
  const writeFrame = () =>
    rawPanel.socket.send(frame, (error) => {
      if (!error && ++writtenFrameCount < frameCount) writeFrame();
    });
  writeFrame();

  await raiseSmokeAlarm(other);
  for (let previousCount; previousCount !== writtenFrameCount;) {
    previousCount = writtenFrameCount;
    await other.getStatus();
  }
  // The kernel's socket buffers hold a few megabytes.
  expect(writtenFrameCount).toBeLessThan(frameCount / 2);
});
