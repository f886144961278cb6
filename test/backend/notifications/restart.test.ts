import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase, getDatabaseUrl } from '../../../dev/server/database';
import { startTestServer } from '../../support/testServer';
import { blockGateway, createIncidentScenario } from './incidentScenario';

/** Stops a backend during an incident's first call, and returns whom its successor calls. */
async function listCallsAfterRestart({ isResolved }) {
  const databaseUrl = getDatabaseUrl(`vakta_test_${randomUUID().slice(0, 8)}`);
  let server = await startTestServer({ databaseUrl });
  onTestFinished(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  });
  const site = await createIncidentScenario(server);
  const gateway = blockGateway(server, 'voice');
  const incidentId = await site.openIncident();
  await gateway.waitForCalls();
  if (isResolved) await site.resolveIncident(incidentId);
  await server.stop();

  server = await startTestServer({ databaseUrl });
  await server.waitUntilIdle();
  return server.fakeGateways.messages
    .filter(({ channel }) => channel === 'voice')
    .map(({ recipient }) => site.contacts.find(({ phone }) => phone === recipient).label);
}

test('a restart resumes the sequence at the interrupted call', async () => {
  expect(await listCallsAfterRestart({ isResolved: false })).toEqual([
    'Security company',
    'Neighbour',
  ]);
});

test('a restart does not repeat an interrupted call of a resolved incident', async () => {
  expect(await listCallsAfterRestart({ isResolved: true })).toEqual([]);
});
