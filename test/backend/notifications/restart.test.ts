import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../../dev/server/database';
import { blockGateway, createIncidentScenario } from '../../support/scenarios/incidentScenario';
import { generateDatabaseUrl, startTestServer } from '../../support/testServer';

/** Stops a backend during an incident's first call, and returns whom its successor calls. */
async function listCallsAfterRestart({ isResolved }) {
  const databaseUrl = generateDatabaseUrl();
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
