import { expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

test('answers an unknown route with a JSON 404', async () => {
  const { clients } = await server.createScenario();
  expect(await clients.owner.get('/unknown')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
});

test('rejects a body over 64 KiB with 413', async () => {
  const response = await server.createClient().post('/auth/sign-in', { email: 'a'.repeat(65_536) });
  expect(response).toMatchObject({ status: 413, body: { error: { code: 'payload_too_large' } } });
});
