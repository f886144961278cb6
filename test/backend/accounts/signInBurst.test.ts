import { verify } from '@node-rs/argon2';
import { expect, test, vi } from 'vitest';
import { countStatuses, runConcurrently } from '../../support/responses';
import { createVerifiedUser, getLatestCode } from '../../support/scenarios/accountFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';
import { waitUntil } from '../../support/waitUntil';

vi.mock('@node-rs/argon2', async (importOriginal) => ({
  ...(await importOriginal()),
  verify: vi.fn(),
}));

const server = setUpTestServer();
const signIn = ({ email, password }) =>
  server.createClient().post('/auth/sign-in', { email, password });

/** Blocks password verification until the returned function is called with its result. */
function blockVerification() {
  let resolveVerification;
  const verification = new Promise((resolve) => (resolveVerification = resolve));
  vi.mocked(verify).mockReset().mockReturnValue(verification);
  return resolveVerification;
}

test('delivers an emergency while more sign-ins than pool connections wait for hashing', async () => {
  const { members, clients } = await server.createScenario();
  const resolveVerification = blockVerification();
  const signIns = runConcurrently(24, (index) => signIn(Object.values(members)[index % 4]));
  await waitUntil(async () => {
    const { rows } = await server.context.pool.query(
      `SELECT sum(hit_count)::int FROM rate_limit_counters WHERE name = 'passwordAttemptsPerAccount'`,
    );
    return rows[0].sum === 24;
  });

  await clients.arm.post('/commands', { action: 'emergency' });
  await server.waitUntilIdle();
  expect(server.getMessages(members.owner.pushToken)).toMatchObject([
    { data: { type: 'emergency' } },
  ]);
  expect(verify).toHaveBeenCalledTimes(2);
  resolveVerification(true);
  expect(countStatuses(await signIns)).toEqual({ 200: 24 });
});

test('refuses a sign-in whose password was reset during hashing', async () => {
  const user = await createVerifiedUser(server);
  const { email } = user;
  const resolveVerification = blockVerification();
  const pendingSignIn = signIn(user);
  await waitUntil(() => vi.mocked(verify).mock.calls.length > 0);

  await user.client.post('/auth/password-reset/request', { email });
  await user.client.post('/auth/password-reset/confirm', {
    email,
    code: getLatestCode(server, email),
    password: 'new password',
  });
  resolveVerification(true);
  expect((await pendingSignIn).status).toBe(401);
});
