import { expect, test } from 'vitest';
import { generatePhone } from '../../../dev/server/scenarios/members';
import { createErrorMatcher } from '../../support/responses';
import {
  createVerifiedUser,
  getLatestCode,
  signUpUser,
  verifyAddress,
} from '../../support/scenarios/accountFixtures';
import { blockGateway } from '../../support/scenarios/incidentScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

test('changes name and language directly, but addresses only through verification', async () => {
  const { client, email } = await signUpUser(server);
  const phone = generatePhone();
  await client.post('/me/verifications', { phone });
  const { body } = await client.patch('/me', {
    name: 'Åsa',
    language: 'de',
    email: 'new@example.com',
    phone,
  });
  expect(body).toMatchObject({ name: 'Åsa', language: 'de', email, phone: null });

  expect((await verifyAddress(server, client, { phone })).body).toMatchObject({
    phone,
    isEmailVerified: false,
  });
  expect((await verifyAddress(server, client, { email: 'new@example.com' })).body).toMatchObject({
    email: 'new@example.com',
    isEmailVerified: true,
  });
});

test('accepts a verification code for no other account or purpose', async () => {
  const [first, second] = [await signUpUser(server), await signUpUser(server)];
  const phone = generatePhone();
  await first.client.post('/me/verifications', { phone });
  const body = { phone, code: getLatestCode(server, phone), name: 'Sara' };
  const expected = createErrorMatcher(400, 'invalid_code');
  expect(await second.client.post('/me/verifications/confirm', body)).toMatchObject(expected);
  expect(await server.createClient().post('/auth/sms/verify', body)).toMatchObject(expected);
});

test('refuses an address that another account has verified', async () => {
  const { email, phone } = await createVerifiedUser(server);
  const { client } = await signUpUser(server);
  expect(await verifyAddress(server, client, { email })).toMatchObject(
    createErrorMatcher(409, 'email_taken'),
  );
  expect(await verifyAddress(server, client, { phone })).toMatchObject(
    createErrorMatcher(409, 'phone_taken'),
  );
  expect(
    await server
      .createClient()
      .post('/auth/sign-up', { name: 'Eve', email, password: 'long enough' }),
  ).toMatchObject(createErrorMatcher(409, 'email_taken'));
});

test('an account that only typed an address neither blocks its holder nor is locked out', async () => {
  const unverified = await signUpUser(server);
  const { email } = unverified;
  const holder = await createVerifiedUser(server);
  await holder.client.put('/me/password', {
    currentPassword: holder.password,
    password: 'holder password',
  });
  expect((await verifyAddress(server, holder.client, { email })).status).toBe(200);

  const getSignedInId = async (password) =>
    (await server.createClient().post('/auth/sign-in', { email, password })).body.user.id;
  expect(await getSignedInId('holder password')).toBe(holder.userId);
  expect(await getSignedInId(unverified.password)).toBe(unverified.user.id);

  await server.createClient().post('/auth/password-reset/request', { email });
  const reset = { email, code: getLatestCode(server, email), password: 'new password' };
  expect(
    (await server.createClient().post('/auth/password-reset/confirm', reset)).body.user.id,
  ).toBe(holder.userId);
});

test('an SMS account that adds an email address and a password can sign in with them', async () => {
  const phone = generatePhone();
  await server.createClient().post('/auth/sms/request', { phone });
  const { body } = await server.createClient().post('/auth/sms/verify', {
    phone,
    code: getLatestCode(server, phone),
    name: 'Sara',
  });
  const client = server.createClient(body.token);
  const credentials = { email: 'sara@example.com', password: 'first password' };
  await verifyAddress(server, client, { email: credentials.email });
  expect((await server.createClient().post('/auth/sign-in', credentials)).status).toBe(401);
  expect((await client.put('/me/password', credentials)).body.hasPassword).toBe(true);
  expect((await server.createClient().post('/auth/sign-in', credentials)).body.user.id).toBe(
    body.user.id,
  );
});

test('tells a verified address that it was replaced, and an unverified or unchanged one nothing', async () => {
  const verified = await createVerifiedUser(server);
  const unverified = await signUpUser(server);
  await verifyAddress(server, verified.client, { email: verified.email });
  await verifyAddress(server, verified.client, { email: 'replacement@example.com' });
  await verifyAddress(server, verified.client, { phone: generatePhone() });
  await verifyAddress(server, unverified.client, { email: 'corrected@example.com' });
  await server.waitUntilIdle();

  const countNotices = (address) =>
    server.getMessages(address).filter(({ text }) => text.includes('has been replaced')).length;
  expect([verified.email, verified.phone, unverified.email].map(countNotices)).toEqual([1, 1, 0]);
});

test.each([
  ['email', { email: 'hanging@example.com' }],
  ['sms', { phone: generatePhone() }],
])(
  "reports a hanging %s gateway within 10 s, before the app's timeout",
  async (channel, address) => {
    const { client } = await signUpUser(server);
    const gateway = blockGateway(server, channel);
    const response = client.post('/me/verifications', address);
    await gateway.waitForCalls();
    server.clock.jumpByDuration(10_000);
    expect(gateway.calls[0].signal.aborted).toBe(true);
    expect(await response).toMatchObject(createErrorMatcher(503, 'code_not_sent'));
  },
);
