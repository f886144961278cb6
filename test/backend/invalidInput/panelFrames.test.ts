import { PANEL_EVENT_CODES } from '@vakta/core';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { connectRawPanel, MINIMAL_STATUS } from '../../support/rawPanel';
import { createRawPanelScenario } from '../../support/scenarios/alarmScenario';
import { SEED, startAuditedServer } from './auditedServer';
import { applyJsonMutation, createMutationArbitrary, listFixedMutations } from './jsonMutations';

const ZONE_REPORT = {
  zone: 'd-3',
  open: true,
  battery: 10,
  signal: 2,
  tempC: 3,
  lastSeenAgeSec: 5,
};

const server = await startAuditedServer();
afterAll(() => server.stop());

/** Sends `frame`, and expects that it is accepted, or refused without a write. */
async function expectFrameHandled(rawPanel, frame) {
  await server.takeAudit();
  const previousErrorCount = rawPanel.getFrames('error').length;
  await rawPanel.sendFrames(frame);
  const { writtenTables, errorLogs } = await server.takeAudit();
  expect(errorLogs).toEqual([]);
  const error = rawPanel.getFrames('error')[previousErrorCount];
  if (!error) return;
  expect(error.code).toBeOneOf(['validation_failed', 'malformed_request']);
  expect(writtenTables).toEqual([]);
}

async function expectWaterAlarm({ getStatus, clients }, rawPanel) {
  await rawPanel.sendEvent({ zone: 'd-6', code: 'water' }, { id: 'last' });
  expect(rawPanel.getFrames('event_ack').at(-1).id).toBe('last');
  expect((await getStatus()).activeIncidents.map(({ kind }) => kind)).toContain('water');
  expect((await clients.owner.get('/events?limit=100')).status).toBe(200);
}

test.each([
  { type: 'status', createBody: () => ({ ...MINIMAL_STATUS, zones: [ZONE_REPORT] }) },
  {
    type: 'event',
    createBody: (_scenario, index) => ({
      zone: 'd-3',
      code: PANEL_EVENT_CODES[index % PANEL_EVENT_CODES.length],
      kind: 'door',
      replayed: false,
    }),
  },
  {
    type: 'ack',
    async createBody({ postCommand, rawPanel }) {
      const { body } = await postCommand('disarm');
      await rawPanel.flushFrames();
      return { commandId: body.id, ok: false, reason: 'busy' };
    },
  },
])('accepts a mutated $type, or refuses it and changes nothing', async ({ type, createBody }) => {
  const scenario = await createRawPanelScenario(server);
  const { rawPanel } = scenario;
  let frameCount = 0;
  const createMessage = async () =>
    JSON.parse(
      rawPanel.createFrame(type, await createBody(scenario, ++frameCount), { id: frameCount }),
    );
  const sample = await createMessage();
  const examples = listFixedMutations(sample).map((mutation) => [mutation]);
  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(sample), async (mutation) =>
      expectFrameHandled(rawPanel, applyJsonMutation(await createMessage(), mutation)),
    ),
    { seed: SEED, examples, numRuns: 3 * examples.length, endOnFailure: true },
  );
  await expectWaterAlarm(scenario, rawPanel);
});

test('refuses binary frames of random bytes and stays open', async () => {
  const scenario = await createRawPanelScenario(server);
  const { rawPanel } = scenario;
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), (bytes) => expectFrameHandled(rawPanel, bytes)),
    { seed: SEED, numRuns: 30 },
  );
  expect(rawPanel.getFrames('error')).toHaveLength(30);
  await expectWaterAlarm(scenario, rawPanel);
});

test.each([
  {
    violation: 'a text frame that is not UTF-8',
    data: Buffer.from([0xed, 0xa0, 0x80]),
    options: { binary: false },
    closeCode: 1007,
  },
  { violation: 'an unmasked frame', data: '{}', options: { mask: false }, closeCode: 1002 },
  {
    violation: 'fragments that add up to over 64 KiB',
    data: ' '.repeat(40_000),
    options: { fin: false },
    closeCode: 1009,
  },
])(
  'closes with $closeCode on $violation, and accepts a new connection',
  async ({ data, options, closeCode }) => {
    const scenario = await createRawPanelScenario(server);
    scenario.rawPanel.socket.send(data, options);
    scenario.rawPanel.socket.send(data, options);
    expect(await scenario.rawPanel.closeCode).toBe(closeCode);
    await expectWaterAlarm(scenario, await connectRawPanel(server, scenario.panel));
  },
);
