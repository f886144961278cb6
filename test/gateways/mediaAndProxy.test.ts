import { fileURLToPath } from 'node:url';
import { findFreePort } from '@vakta/backend/gateways/voice/findFreePort';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { connectRawPanel } from '../support/rawPanel';
import { createCameraScenario } from '../support/scenarios/cameraScenario';
import { setUpTestServer } from '../support/setUpTestServer';
import { readDeployFile, setUpPrograms } from './support/programs';

const CLIP_PATH = fileURLToPath(
  new URL('../../dev/server/cameras/clip/segment0.m2t', import.meta.url),
);

const { directory, startProgram, writeFile } = setUpPrograms();
const [proxyPort, hlsPort, rtspsPort] = await Promise.all([1, 2, 3].map(findFreePort));
const proxyUrl = `http://127.0.0.1:${proxyPort}`;
const server = setUpTestServer({
  config: {
    trustedProxyCount: 1,
    media: { playbackUrl: `${proxyUrl}/media`, publishUrl: `rtsps://127.0.0.1:${rtspsPort}` },
  },
});
let mediaServer;

beforeAll(async () => {
  const certificateArguments =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout media.key -out media.crt';
  await startProgram('openssl', certificateArguments.split(' ')).exitCode;
  const addresses = {
    '127.0.0.1:4000': new URL(server.url).host,
    '127.0.0.1:8888': `127.0.0.1:${hlsPort}`,
  };
  writeFile(
    'mediamtx.yml',
    readDeployFile('mediamtx.yml', {
      ...addresses,
      ':8322': `127.0.0.1:${rtspsPort}`,
      '/etc/vakta': directory,
    }),
  );
  writeFile(
    'Caddyfile',
    readDeployFile('Caddyfile', {
      ...addresses,
      'vakta.example.com {': `${proxyUrl} {\nbind 127.0.0.1`,
    }),
  );
  for (const name of ['XDG_CONFIG_HOME', 'XDG_DATA_HOME']) vi.stubEnv(name, directory);
  mediaServer = startProgram('mediamtx', ['mediamtx.yml']);
  await mediaServer.waitForOutput(/\[HLS\] listener opened/);
  await startProgram('caddy', ['run']).waitForOutput(/serving initial configuration/);
});

function publishClip({ publishUrl, serial, secret }) {
  const url = Object.assign(new URL(publishUrl), { username: serial, password: secret });
  const input = ['-re', '-stream_loop', -1, '-i', CLIP_PATH];
  const publisher = startProgram('ffmpeg', [...input, '-c', 'copy', '-f', 'rtsp', url]);
  onTestFinished(publisher.stop);
  return publisher;
}

test('serves a published stream to a member, until that member is removed', async () => {
  const { bindCamera, getStream, clients, members } = await createCameraScenario(server);
  const camera = await bindCamera();
  const { url } = (await getStream(camera.deviceId, 'viewer')).body;
  expect((await fetch(url)).status).toBe(404);

  publishClip(camera);
  await mediaServer.waitForOutput(`is publishing to path '${camera.deviceId}'`);
  const player = startProgram('ffmpeg', ['-i', url, '-frames:v', 30, '-f', 'null', '-']);
  expect(await player.exitCode).toBe(0);
  expect(player.output).toMatch(/frame=\s*30 /);

  expect((await fetch(url.split('?')[0])).status).toBe(401);
  await clients.owner.delete(`/members/${members.viewer.membershipId}`);
  expect((await fetch(url)).status).toBe(401);
});

test('refuses the stream of a deleted camera', async () => {
  const { bindCamera, clients } = await createCameraScenario(server);
  const camera = await bindCamera();
  await clients.owner.delete(`/devices/${camera.deviceId}`);
  const publisher = publishClip(camera);
  await publisher.exitCode;
  expect(publisher.output).toContain('401 Unauthorized');
});

test('opens no media protocol other than RTSPS and HLS', () => {
  expect(mediaServer.output.match(/\w+(?=\] listener opened)/g)).toEqual(['RTSPS', 'HLS']);
});

test('proxies the API and the panel socket, and keeps the hooks private', async () => {
  const { panel, members, systemId } = await server.createScenario({ startSimulator: false });
  const rawPanel = await connectRawPanel({ ...server, url: proxyUrl }, panel);
  await rawPanel.sendStatus();
  const { body } = await createApiClient(proxyUrl, members.owner.token).get(
    `/api/v1/systems/${systemId}/status`,
  );
  expect(body.system.online).toBe(true);

  expect((await fetch(`${proxyUrl}/hooks/sms-report`)).status).toBe(404);
  expect((await fetch(`${proxyUrl}/hooks/media-auth`, { method: 'POST' })).status).toBe(404);
});
