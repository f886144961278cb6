import { randomUUID } from 'node:crypto';
import { buildSmsReportUrl } from '@vakta/backend/routes/operations/smsReports';
import { generatePhone } from '../../../dev/server/scenarios/members';
import { connectRawPanel } from '../../support/rawPanel';

const SCHEDULE = { name: 'Night', weekdays: [1, 7], time: '23:00', mode: 'home', isEnabled: true };

const getExpiryTime = (server) => new Date(server.clock.now() + 3600_000).toISOString();

async function createOnlinePanel(server) {
  const panel = await server.addUnclaimedPanel(false);
  await (await connectRawPanel(server, panel)).sendStatus();
  return panel.serial;
}

/** For a request that uses up its system. `getParts` receives the new scenario. */
function defineNewSystemSample(getParts) {
  return async (server) => {
    const scenario = await server.createScenario({ startSimulator: false });
    const { params, body } = getParts(server, scenario);
    return {
      token: scenario.members.owner.token,
      params: { systemId: scenario.systemId, ...params },
      body,
    };
  };
}

function defineIncidentSample(body = undefined) {
  return async (_server, { postCommand }) => ({
    params: { eventId: (await postCommand('emergency')).body.incidentId },
    body,
  });
}

async function deleteSchedules({ clients: { owner } }) {
  for (const { id } of (await owner.get('/schedules')).body.items) {
    await owner.delete(`/schedules/${id}`);
  }
}

function defineScheduleSample(getBody = (_schedule) => undefined) {
  return async (_server, scenario) => {
    await deleteSchedules(scenario);
    const { body: schedule } = await scenario.clients.owner.post('/schedules', SCHEDULE);
    return { params: { scheduleId: schedule.id }, body: getBody(schedule) };
  };
}

/** The panel refuses the previous command first, so that it blocks no further one. */
function defineCommandSample(action, getPayload) {
  return async (_server, { rawPanel, devices }) => {
    await rawPanel.flushFrames();
    const previousCommand = rawPanel.getFrames('command').at(-1);
    if (previousCommand) await rawPanel.sendAck(previousCommand.commandId, { ok: false });
    const headers = action === 'emergency' ? { 'idempotency-key': randomUUID() } : {};
    return { headers, body: { action, payload: getPayload(devices.frontDoor.id) } };
  };
}

/** Like ACCOUNT_SAMPLES, without the system's path. A list has one function per form of the body. */
export const SYSTEM_SAMPLES = {
  'POST /systems': async (server) => ({
    body: {
      panelSerial: await createOnlinePanel(server),
      name: 'Cabin',
      siteType: 'home',
      timeZone: 'Europe/Stockholm',
    },
  }),
  'PATCH /': () => ({
    body: {
      name: 'Cabin',
      siteType: 'business',
      timeZone: 'UTC',
      language: 'de',
      homeLat: 59.3,
      homeLng: 18.1,
      homeRadiusM: 300,
    },
  }),
  'DELETE /': defineNewSystemSample(() => ({})),
  'POST /transfer': defineNewSystemSample((_server, { members }) => ({
    body: { membershipId: members.admin.membershipId },
  })),
  'PUT /panel': async (server) => ({ body: { panelSerial: await createOnlinePanel(server) } }),
  'POST /members': defineNewSystemSample((server) => ({
    body: {
      inviteTarget: generatePhone(),
      region: 'SE',
      role: 'arm',
      expiresAt: getExpiryTime(server),
    },
  })),
  'PATCH /members/:membershipId': (server, { members }) => ({
    params: { membershipId: members.viewer.membershipId },
    body: { role: 'arm', expiresAt: getExpiryTime(server) },
  }),
  'DELETE /members/:membershipId': defineNewSystemSample((_server, { members }) => ({
    params: { membershipId: members.viewer.membershipId },
  })),

  'GET /status': () => ({ query: { afterVersion: 0 } }),
  'GET /readings': () => ({ query: { metric: 'battery', range: '24h' } }),
  'POST /commands': [
    defineCommandSample('emergency', () => ({})),
    defineCommandSample('bypass', (deviceId) => ({ mode: 'away', deviceIds: [deviceId] })),
    defineCommandSample('sensor_learn', () => ({ kind: 'door' })),
    defineCommandSample('camera_bind', () => ({ name: 'Porch camera', room: 'Porch' })),
    defineCommandSample('device_remove', (deviceId) => ({ deviceId })),
    defineCommandSample('parameter_save', () => ({
      params: { entryDelaySec: 20, exitDelaySec: 20, sirenSec: 60, sirenVolume: 'low' },
    })),
    defineCommandSample('parameter_save', (deviceId) => ({
      deviceId,
      params: { entryDelaySec: 20, chime: true },
    })),
  ],
  'GET /commands/:commandId': async (_server, { requestBind }) => ({
    params: { commandId: (await requestBind()).id },
  }),
  'PATCH /devices/:deviceId': () => ({ body: { name: 'Back door', room: 'Kitchen' } }),
  async 'PUT /sensor-test/detector'(_server, { clients, devices }) {
    await clients.owner.post('/sensor-test');
    return { body: { deviceId: devices.smokeDetector.id } };
  },

  'GET /events': async (_server, { postCommand }) => ({
    query: {
      type: 'alarm,emergency',
      limit: 10,
      cursor: (await postCommand('emergency')).body.incidentId,
    },
  }),
  'POST /events/:eventId/acknowledge': defineIncidentSample({ isResponding: true }),
  'GET /incidents/:eventId': defineIncidentSample(),
  'POST /incidents/:eventId/resolve': defineIncidentSample(),
  'PUT /incidents/:eventId/position': defineIncidentSample({ lat: 59.3, lng: 18.1, accuracyM: 12 }),
  'PUT /contacts': () => ({
    body: {
      region: 'SE',
      items: [{ label: 'Neighbour', phone: '070-174 06 05', channels: ['sms'] }],
    },
  }),
  'POST /contacts/:contactId/test': (_server, { contacts }) => ({
    params: { contactId: contacts[0].id },
  }),
  'GET /hooks/sms-report'({ url, context }) {
    const { searchParams } = new URL(
      buildSmsReportUrl(url, context.config.signingSecret, randomUUID()),
    );
    return { query: { ...Object.fromEntries(searchParams), type: 1 } };
  },

  async 'POST /schedules'(_server, scenario) {
    await deleteSchedules(scenario);
    return { body: SCHEDULE };
  },
  'PATCH /schedules/:scheduleId': defineScheduleSample(() => ({ ...SCHEDULE, mode: 'away' })),
  'DELETE /schedules/:scheduleId': defineScheduleSample(),
  'PUT /schedules/:scheduleId/skip': defineScheduleSample(({ nextRunAt }) => ({
    runAt: nextRunAt,
  })),
  'DELETE /schedules/:scheduleId/skip': defineScheduleSample(),

  'GET /devices/:deviceId/stream': async (_server, { getCamera }) => ({
    params: { deviceId: (await getCamera()).deviceId },
  }),
  async 'POST /camera/v1/bind'(_server, { clients, getStatus, requestBind }) {
    const camera = (await getStatus()).devices.find(({ kind }) => kind === 'camera');
    if (camera) await clients.owner.delete(`/devices/${camera.id}`);
    return { body: { bindToken: (await requestBind()).bindToken, serial: `cam-${randomUUID()}` } };
  },
  async 'POST /camera/v1/heartbeat'(_server, { getCamera }) {
    const { serial, secret } = await getCamera();
    return {
      headers: { authorization: `Basic ${btoa(`${serial}:${secret}`)}` },
      body: { signal: 3 },
    };
  },
  'POST /hooks/media-auth': [
    async (_server, { getCamera }) => {
      const { deviceId, serial, secret } = await getCamera();
      return { body: { action: 'publish', path: deviceId, user: serial, password: secret } };
    },
    async (_server, { getCamera, getStream }) => {
      const { deviceId } = await getCamera();
      const { searchParams } = new URL((await getStream(deviceId)).body.url);
      return { body: { action: 'read', path: deviceId, query: String(searchParams) } };
    },
  ],
};
