import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createDatabaseIfAbsent, dropDatabase } from '../../../dev/server/database';
import { createApiClient } from '../../support/apiClient';
import { spawnBackendProcess, startBackendProcess } from '../../support/backendProcess';
import { startDatabaseProxy } from '../../support/databaseProxy';
import { generateDatabaseUrl } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const databaseUrl = generateDatabaseUrl();

beforeAll(async () => {
  execFileSync(process.execPath, ['build.js'], { cwd: 'backend' });
  await createDatabaseIfAbsent(databaseUrl);
});
afterAll(() => dropDatabase(databaseUrl));

async function startBackend(environment = {}) {
  const backend = await startBackendProcess({ DATABASE_URL: databaseUrl, ...environment });
  onTestFinished(() => backend.stop());
  return { ...backend, client: createApiClient(backend.url) };
}

const createAccount = () => ({
  name: 'Anna',
  email: `${randomUUID()}@example.com`,
  password: 'correct horse battery',
});

test('names every missing setting in one message and exits with 1', async () => {
  const { exitCode, outputLines } = spawnBackendProcess({});
  expect(await exitCode).toBe(1);
  expect(outputLines[0]).toMatch(/^Cannot start/);
  expect(outputLines).toEqual(
    expect.arrayContaining(['  DATABASE_URL is required', '  MEDIA_PUBLISH_URL is required']),
  );
});

test('starts two processes on an empty database, with metrics on a private port only', async () => {
  for (const { client, metricsUrl } of await Promise.all([startBackend(), startBackend()])) {
    expect((await client.get('/readyz')).status).toBe(200);
    expect((await client.get('/metrics')).status).toBe(404);
    expect(await (await fetch(metricsUrl)).text()).toContain('vakta_panels_connected 0');
  }
});

test('sends security headers and allows only the configured origin', async () => {
  const { client } = await startBackend({ CORS_ORIGINS: 'https://app.example.com' });
  const getHeaders = async (origin) =>
    Object.fromEntries(
      (await client.sendRequest('GET', '/healthz', undefined, { origin })).headers,
    );
  expect(await getHeaders('https://app.example.com')).toMatchObject({
    'access-control-allow-origin': 'https://app.example.com',
    'cache-control': 'no-store',
    'strict-transport-security': expect.any(String),
    'x-content-type-options': 'nosniff',
  });
  expect(await getHeaders('https://other.example.com')).not.toHaveProperty(
    'access-control-allow-origin',
  );
});

test('is alive but not ready during a database outage', async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  onTestFinished(proxy.stop);
  const { client } = await startBackend({ DATABASE_URL: proxy.databaseUrl });
  proxy.blockConnections();
  expect((await client.get('/readyz')).status).toBe(503);
  expect((await client.get('/healthz')).status).toBe(200);
  await expect(startBackend({ DATABASE_URL: proxy.databaseUrl })).rejects.toThrow('backend failed');
  proxy.allowConnections();
  await waitUntil(async () => (await client.get('/readyz')).status === 200);
});

test('logs requests and gateway failures without secrets', async () => {
  const { client, url, outputLines, stop } = await startBackend({ LOG_LEVEL: 'debug' });
  const account = createAccount();
  const { token } = (await client.post('/api/v1/auth/sign-up', account)).body;
  await createApiClient(url, token).get('/api/v1/me?signature=query-secret');
  await client.post('/api/v1/auth/sms/request', { phone: '+46701740605' });
  await waitUntil(() => outputLines.some((line) => line.includes('"channel":"sms"')));
  await stop();

  const output = outputLines.join('\n');
  expect(output).toContain('"path":"/api/v1/me"');
  const secrets = [token, account.password, account.email, '46701740605', 'query-secret'];
  for (const secret of [...secrets, 'test-kannel-password', 'test-signing-secret', databaseUrl]) {
    expect(output).not.toContain(secret);
  }
});

test('finishes a started request after SIGTERM and exits with 0', async () => {
  const { url, outputLines, stop } = await startBackend();
  const request = createHttpRequest(`${url}/api/v1/auth/sign-up`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(request, 'continue');
  const exitCode = stop();
  await waitUntil(() => outputLines.some((line) => line.includes('backend stopping')));

  const [response] = await once(request.end(JSON.stringify(createAccount())), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});
