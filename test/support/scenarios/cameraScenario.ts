import { randomUUID } from 'node:crypto';
import { createApiClient } from '../apiClient';
import { createRawPanelScenario } from './alarmScenario';

/** A scenario with functions that speak the camera protocol and MediaMTX's hook. */
export async function createCameraScenario(server) {
  const scenario = await createRawPanelScenario(server);
  const client = createApiClient(server.url);

  async function requestBind(role = 'owner') {
    const payload = { name: 'Porch camera', room: 'Porch' };
    return (await scenario.postCommand('camera_bind', payload, role)).body;
  }

  const postBind = (bindToken, serial = `cam-${randomUUID()}`) =>
    client.post('/camera/v1/bind', { bindToken, serial });

  return {
    ...scenario,
    requestBind,
    postBind,
    async bindCamera(serial = `cam-${randomUUID()}`) {
      const { body } = await postBind((await requestBind()).bindToken, serial);
      return { ...body, serial };
    },
    postHeartbeat: ({ serial, secret }, body = undefined) =>
      client.post('/camera/v1/heartbeat', body, {
        Authorization: `Basic ${btoa(`${serial}:${secret}`)}`,
      }),
    getStream: (deviceId, role = 'owner') =>
      scenario.clients[role].get(`/devices/${deviceId}/stream`),
    getHookStatus: async (body) => (await client.post('/hooks/media-auth', body)).status,
  };
}
