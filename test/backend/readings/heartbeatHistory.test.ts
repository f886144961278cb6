import { expect, test } from 'vitest';
import { createRawPanelScenario } from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

async function getExtremes(client, path) {
  const { buckets } = (await client.get(path)).body;
  return [Math.min(...buckets.map(({ min }) => min)), Math.max(...buckets.map(({ max }) => max))];
}

test('charts a power cut that starts and ends within one heartbeat batch', async () => {
  const { rawPanel, clients } = await createRawPanelScenario(server);
  await rawPanel.sendFrames(
    ...[false, true].map((mains) => rawPanel.createFrame('status', { mains })),
  );
  expect(await getExtremes(clients.viewer, '/readings?metric=mains')).toEqual([0, 1]);
});

test("shows a panel's next owner none of the previous owner's readings", async () => {
  const { rawPanel, clients, panel } = await createRawPanelScenario(server);
  const { members } = await server.createScenario({ startSimulator: false });
  const nextOwner = server.createClient(members.owner.token);
  await rawPanel.sendStatus({ tempC: 30 });
  expect(await getExtremes(clients.owner, '/readings?metric=temperature')).toEqual([21.5, 30]);

  await clients.owner.delete('');
  await rawPanel.sendStatus({ tempC: 25 });
  const claim = { panelSerial: panel.serial, name: 'Cabin', siteType: 'home', timeZone: 'UTC' };
  const { body: system } = await nextOwner.post('/systems', claim);
  await rawPanel.flushFrames();
  await rawPanel.sendStatus({ tempC: 18 });

  const path = `/systems/${system.id}/readings?metric=temperature&range=30d`;
  expect(await getExtremes(nextOwner, path)).toEqual([18, 18]);
});
