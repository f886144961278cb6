import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { createInMemoryServer } from '../support/inMemoryServer';
import { setUpTestServer } from '../support/setUpTestServer';
import { waitUntil } from '../support/waitUntil';

const backend = setUpTestServer();
const SCENARIO_OPTIONS = { entryDelaySec: 0, exitDelaySec: 0 };

async function createBackendTarget() {
  const scenario = await backend.createScenario(SCENARIO_OPTIONS);
  return {
    ...scenario,
    createClient: backend.createClient,
    async triggerZone(zone) {
      scenario.simulator.triggerZone(zone);
      await backend.waitUntilIdle();
    },
    async createPanel() {
      const { body } = await createApiClient(backend.url).post('/dev/panels', {
        startSimulator: true,
      });
      await backend.waitUntilIdle();
      return body;
    },
  };
}

function createInMemoryTarget() {
  const server = createInMemoryServer();
  onTestFinished(server.stop);
  const scenario = server.createScenario(SCENARIO_OPTIONS);
  return {
    ...scenario,
    createClient: (token) => createApiClient('http://localhost/api/v1', token, server.fetch),
    triggerZone: (zone) => scenario.panel.emitEvent({ zone, code: 'intrusion' }),
    createPanel: server.createPanel,
  };
}

// The in-memory server has no gateways, and the two servers count versions differently.
const IGNORED_KEYS = ['message', 'version', 'token', 'deliveries', 'hasPushToken'];

/** Replaces the values that differ between any two runs. */
function normalizeResponse({ status, body }) {
  const text = JSON.stringify({ status, body }, (key, value) =>
    IGNORED_KEYS.includes(key) ? typeof value : value,
  )
    .replace(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g, '<uuid>')
    .replace(/\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z/g, '<time>')
    .replace(/VK(-\w{4}){4}/g, '<serial>');
  return JSON.parse(text);
}

async function runAccountRequests(target) {
  const anonymousClient = target.createClient();
  const login = { name: 'Sara', email: `${randomUUID()}@example.com`, password: 'correct horse' };
  const signUp = await anonymousClient.post('/auth/sign-up', login);
  const client = target.createClient(signUp.body.token);
  const claim = {
    panelSerial: (await target.createPanel()).serial,
    name: 'Cabin',
    siteType: 'home',
    timeZone: 'Europe/Stockholm',
  };
  return [
    [200, signUp],
    [409, await anonymousClient.post('/auth/sign-up', login)],
    [401, await anonymousClient.post('/auth/sign-in', { ...login, password: 'incorrect' })],
    [200, await anonymousClient.post('/auth/sign-in', login)],
    [204, await client.put('/me/push-token', { token: randomUUID(), platform: 'ios' })],
    [200, await client.patch('/me', { language: 'sv' })],
    [200, await client.get('/invitations')],
    [404, await client.get(`/systems/${target.systemId}/status`)],
    [404, await client.post('/systems', { ...claim, panelSerial: 'VK-0000-0000-0000-0000' })],
    [200, await client.post('/systems', claim)],
    [409, await client.post('/systems', claim)],
    [200, await client.get('/systems')],
    [204, await client.post('/auth/sign-out')],
    [401, await client.get('/me')],
  ];
}

async function runAlarmRequests({ systemId, members, devices, createClient, triggerZone }) {
  const path = `/systems/${systemId}`;
  const client = createClient(members.arm.token);
  const postCommand = (action, payload = {}) =>
    client.post(`${path}/commands`, { action, payload });
  async function runCommand(action, payload = {}) {
    const { body } = await postCommand(action, payload);
    return waitUntil(async () => {
      const response = await client.get(`${path}/commands/${body.id}`);
      return response.body.status === 'done' && response;
    });
  }

  await triggerZone(devices.patioDoor.zone);
  const armResponses = [
    [400, await postCommand('arm', { mode: 'night' })],
    [403, await postCommand('sensor_learn', { kind: 'door' })],
    [409, await postCommand('arm', { mode: 'away' })],
    [200, await runCommand('bypass', { mode: 'away', deviceIds: [devices.patioDoor.id] })],
  ];
  await triggerZone(devices.frontDoor.zone);
  const status = await client.get(`${path}/status`);
  expect(status.body.system.armState).toBe('alarm');
  const incidentId = status.body.activeIncidents[0].id;
  const alarmResponses = [
    [200, status],
    [200, await client.post(`${path}/events/${incidentId}/acknowledge`, { isResponding: true })],
    [200, await runCommand('disarm')],
    [200, await client.get(`${path}/incidents/${incidentId}`)],
  ];
  const emergency = await postCommand('emergency');
  return [
    ...armResponses,
    ...alarmResponses,
    [202, emergency],
    [200, await client.post(`${path}/incidents/${emergency.body.incidentId}/resolve`)],
    [200, await client.get(`${path}/events?type=alarm,emergency,arm&limit=2`)],
    [200, await client.get(`${path}/status?afterVersion=${status.body.version}`)],
    [200, await client.get('/systems')],
  ];
}

describe('the in-memory server and the backend', () => {
  it.each([
    ['accounts and claiming a panel', runAccountRequests],
    ['arming, an alarm and an emergency', runAlarmRequests],
  ])('give the same responses for %s', async (_title, runRequests) => {
    const transcripts = [];
    for (const target of [createInMemoryTarget(), await createBackendTarget()]) {
      const steps = await runRequests(target);
      expect(steps.map(([, { status }]) => status)).toEqual(
        steps.map(([expectedStatus]) => expectedStatus),
      );
      transcripts.push(steps.map(([, response]) => normalizeResponse(response)));
    }
    expect(transcripts[0]).toEqual(transcripts[1]);
  });
});
