import { expect, test } from 'vitest';
import { countStatuses, createErrorMatcher, runConcurrently } from '../../support/responses';
import { dumpDatabase, jumpClock, signUpUser } from '../../support/scenarios/accountFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();
const signIn = (email, password) =>
  server.createClient().post('/auth/sign-in', { email, password });
const startSecondSession = async ({ email, password }) =>
  server.createClient((await signIn(email, password)).body.token);

test('signs up, then signs in with the address in another case and a decomposed password', async () => {
  const signUpResponse = await server.createClient().post('/auth/sign-up', {
    name: ' Åsa ',
    email: 'Asa@Example.com',
    password: 'lösenord1',
    language: 'sv',
  });
  expect(signUpResponse.body.user).toEqual({
    id: expect.any(String),
    name: 'Åsa',
    email: 'asa@example.com',
    isEmailVerified: false,
    phone: null,
    hasPassword: true,
    language: 'sv',
    pushToken: null,
    createdAt: expect.any(String),
  });
  const { body } = await signIn(' ASA@example.com ', 'lösenord1'.normalize('NFD'));
  expect((await server.createClient(body.token).get('/me')).body).toEqual(signUpResponse.body.user);
});

test('creates one account for concurrent sign-ups with one address', async () => {
  const body = { name: 'Anna', email: 'same@example.com', password: 'long enough' };
  const responses = await runConcurrently(4, () =>
    server.createClient().post('/auth/sign-up', body),
  );
  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 3 });
});

test('answers an incorrect password and an unknown address alike', async () => {
  const { email } = await signUpUser(server);
  const response = await signIn(email, 'incorrect');
  expect(response).toMatchObject(createErrorMatcher(401, 'invalid_credentials'));
  expect((await signIn('unknown@example.com', 'incorrect')).body).toEqual(response.body);
});

test('stores neither the password nor the token', async () => {
  const { email, password, token } = await signUpUser(server);
  const dump = await dumpDatabase(server);
  expect(dump).toContain(email);
  expect(dump).not.toContain(password);
  expect(dump).not.toContain(token);
});

test('allows 10 failed password attempts, also concurrently, until the window ends', async () => {
  const { email, password } = await signUpUser(server);
  const responses = await runConcurrently(14, () => signIn(email, 'incorrect'));
  expect(countStatuses(responses)).toEqual({ 401: 10, 429: 4 });

  const { body, headers } = await signIn(email, password);
  const { retryAfterSec } = body.error.details;
  expect(headers.get('Retry-After')).toBe(String(retryAfterSec));
  await jumpClock(server, retryAfterSec);
  expect((await signIn(email, password)).status).toBe(200);
});

test('does not count successful sign-ins against the limit', async () => {
  const { email, password } = await signUpUser(server);
  for (let index = 0; index < 11; index += 1) {
    expect((await signIn(email, password)).status).toBe(200);
  }
});

test('sign-out ends only that session, and signing out others keeps only that session', async () => {
  const user = await signUpUser(server);
  const [second, third] = await runConcurrently(2, () => startSecondSession(user));
  expect((await second.post('/auth/sign-out')).status).toBe(204);
  expect(await second.get('/me')).toMatchObject(createErrorMatcher(401, 'invalid_session'));
  expect((await third.post('/auth/sign-out-others')).status).toBe(204);
  expect((await user.client.get('/me')).status).toBe(401);
  expect((await third.get('/me')).status).toBe(200);
});

test('stores a push token per session, moves it to the next user of the phone and deletes it on sign-out', async () => {
  const [first, second] = await runConcurrently(2, () => signUpUser(server));
  const registration = { token: 'shared-phone-token', platform: 'ios' };
  const getPushToken = async (client) => (await client.get('/me')).body.pushToken;
  await first.client.put('/me/push-token', registration);
  expect(await getPushToken(first.client)).toBe(registration.token);
  expect(await getPushToken(await startSecondSession(first))).toBeNull();

  await second.client.put('/me/push-token', registration);
  expect(await getPushToken(first.client)).toBeNull();
  await second.client.delete('/me/push-token');
  expect(await getPushToken(second.client)).toBeNull();

  await second.client.put('/me/push-token', registration);
  await second.client.post('/auth/sign-out');
  expect(await dumpDatabase(server)).not.toContain(registration.token);
});

test('changing the password needs the current one and ends the other sessions', async () => {
  const user = await signUpUser(server);
  const otherClient = await startSecondSession(user);
  const changePassword = (currentPassword) =>
    user.client.put('/me/password', { currentPassword, password: 'new password' });
  for (const currentPassword of [undefined, 'incorrect']) {
    expect(await changePassword(currentPassword)).toMatchObject(
      createErrorMatcher(400, 'incorrect_password'),
    );
  }
  expect((await changePassword(user.password)).status).toBe(200);
  expect((await otherClient.get('/me')).status).toBe(401);
  expect((await signIn(user.email, user.password)).status).toBe(401);
  expect((await signIn(user.email, 'new password')).status).toBe(200);
});
