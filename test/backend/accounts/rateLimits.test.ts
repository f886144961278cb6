import { DEFAULT_RATE_LIMITS } from '@vakta/backend/rateLimits';
import { generateSerial } from '@vakta/backend/services/secrets';
import { expect, onTestFinished, test } from 'vitest';
import { generatePhone } from '../../../dev/server/scenarios/members';
import { startDevServer } from '../../../dev/server/startDevServer';
import { createApiClient } from '../../support/apiClient';
import { countStatuses, runConcurrently } from '../../support/responses';
import { claimPanel } from '../../support/scenarios/accountFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';

const limit = { maxCount: 2, windowSec: 600 };
const config = {
  signingSecret: 'shared by both servers',
  rateLimits: {
    ...DEFAULT_RATE_LIMITS,
    signUpsPerIp: limit,
    passwordAttemptsPerIp: limit,
    codeRequestsPerIp: limit,
    codeAttemptsPerIp: limit,
    invitationsPerUser: limit,
    claimsPerUser: limit,
  },
};
const server = setUpTestServer({ config });

test.each(['sign-up', 'sign-in', 'sms/request', 'sms/verify'])(
  'limits %s per IP address across two servers',
  async (route) => {
    const secondServer = await startDevServer({ databaseUrl: server.databaseUrl, config });
    onTestFinished(() => secondServer.stop());
    const responses = await runConcurrently(6, (index) =>
      createApiClient((index % 2 ? server : secondServer).url).post(`/api/v1/auth/${route}`, {}),
    );
    expect(countStatuses(responses)).toEqual({ 400: 2, 429: 4 });
  },
);

test('exhausted limits block neither disarm nor emergency', async () => {
  const { members, clients } = await server.createScenario();
  const client = server.createClient(members.owner.token);
  const invitations = await runConcurrently(4, () =>
    clients.owner.post('/members', { inviteTarget: generatePhone(), role: 'arm' }),
  );
  const claims = await runConcurrently(4, () => claimPanel(client, generateSerial()));
  await runConcurrently(3, () => client.post('/auth/sign-in', {}));
  expect(countStatuses(invitations)).toEqual({ 200: 2, 429: 2 });
  expect(countStatuses(claims)).toEqual({ 404: 2, 429: 2 });

  for (const action of ['disarm', 'emergency']) {
    expect((await clients.owner.post('/commands', { action })).status).toBe(202);
  }
});
