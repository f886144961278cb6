import { expect, test } from 'vitest';
import { generatePhone } from '../../../dev/server/scenarios/members';
import { createErrorMatcher, runConcurrently } from '../../support/responses';
import {
  claimPanel,
  createVerifiedUser,
  getLatestCode,
  signUpUser,
  verifyAddress,
} from '../../support/scenarios/accountFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();
const NEW_PASSWORD = 'new password';

/** Requests a code and returns a function that confirms the reset with it. */
async function requestReset(email) {
  await server.createClient().post('/auth/password-reset/request', { email });
  const code = getLatestCode(server, email);
  return (panelSerial = undefined) =>
    server.createClient().post('/auth/password-reset/confirm', {
      email,
      code,
      password: NEW_PASSWORD,
      panelSerial,
    });
}

test('a reset ends all sessions, replaces the password and lifts the sign-in limit', async () => {
  const { members, clients } = await server.createScenario();
  const { email, password } = members.owner;
  await runConcurrently(11, () =>
    server.createClient().post('/auth/sign-in', { email, password: 'incorrect' }),
  );
  const confirmReset = await requestReset(email);
  const { body } = await confirmReset();

  expect((await clients.owner.get('/status')).status).toBe(401);
  expect((await server.createClient(body.token).get('/systems')).body.items).toHaveLength(1);
  expect((await server.createClient().post('/auth/sign-in', { email, password })).status).toBe(401);
  expect(
    (await server.createClient().post('/auth/sign-in', { email, password: NEW_PASSWORD })).status,
  ).toBe(200);
  expect(await confirmReset()).toMatchObject(createErrorMatcher(400, 'invalid_code'));
});

test('an unknown address gets 202 and no message', async () => {
  const email = 'unknown@example.com';
  expect((await server.createClient().post('/auth/password-reset/request', { email })).status).toBe(
    202,
  );
  expect(server.getMessages(email)).toEqual([]);
});

test('an unverified email resets an empty account and becomes verified', async () => {
  const { email, client } = await signUpUser(server);
  const confirmReset = await requestReset(email);
  expect((await confirmReset()).body.user.isEmailVerified).toBe(true);
  expect((await client.get('/me')).status).toBe(401);
});

test('refuses a reset by unverified email if the account has a phone number', async () => {
  const { email, client } = await signUpUser(server);
  const confirmReset = await requestReset(email);
  await verifyAddress(server, client, { phone: generatePhone() });
  expect(await confirmReset()).toMatchObject(createErrorMatcher(409, 'sms_sign_in_required'));
  expect((await client.get('/me')).body.isEmailVerified).toBe(false);
});

test("an unverified email resets an account that has a system only with that system's serial", async () => {
  const { email, client } = await signUpUser(server);
  const { serial } = await server.addUnclaimedPanel();
  await claimPanel(client, serial);
  const confirmReset = await requestReset(email);
  const expected = createErrorMatcher(400, 'panel_serial_required');
  expect(await confirmReset()).toMatchObject(expected);
  expect(await confirmReset((await server.createScenario()).panel.serial)).toMatchObject(expected);
  expect((await confirmReset(serial.toLowerCase())).status).toBe(200);
});

test('a code that was sent to a replaced address resets nothing', async () => {
  const { email, client } = await createVerifiedUser(server);
  const confirmReset = await requestReset(email);
  await verifyAddress(server, client, { email: 'replacement@example.com' });
  expect(await confirmReset()).toMatchObject(createErrorMatcher(400, 'invalid_code'));
});
