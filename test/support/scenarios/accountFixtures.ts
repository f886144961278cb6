import { createScenarioUser, generateLogin } from '../../../dev/server/scenarios/members';

/** Returns the one-time code in the newest message to `recipient`. */
export function getLatestCode(server, recipient) {
  return /\b\d{6}\b/.exec(server.getMessages(recipient).at(-1).text)[0];
}

export function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Signs up by email, which leaves the address unverified and the account without a phone number. */
export async function signUpUser(server) {
  const { name, email, password } = generateLogin('owner');
  const { body } = await server.createClient().post('/auth/sign-up', { name, email, password });
  return { ...body, email, password, client: server.createClient(body.token) };
}

/** Creates a signed-in account with a verified email address and phone number, and no system. */
export async function createVerifiedUser(server, name = 'Sara', language = 'en') {
  const user = await createScenarioUser(
    server.context,
    { ...generateLogin('arm'), name },
    language,
  );
  return { ...user, client: server.createClient(user.token) };
}

/** Verifies `address`, which is `{ email }` or `{ phone }`, and returns the confirmation's response. */
export async function verifyAddress(server, client, address) {
  await client.post('/me/verifications', address);
  const code = getLatestCode(server, address.email ?? address.phone);
  return client.post('/me/verifications/confirm', { ...address, code });
}

/** Moves the clock in one step and runs the jobs that are then due. */
export async function jumpClock(server, durationSec) {
  server.clock.jumpByDuration(durationSec * 1000);
  await server.waitUntilIdle();
}

/** Returns the text of every row of every table. */
export async function dumpDatabase(server) {
  const { rows } = await server.context.pool.query(
    `SELECT schema_to_xml('public', true, false, '') AS dump`,
  );
  return rows[0].dump;
}

export function claimPanel(client, panelSerial) {
  return client.post('/systems', {
    panelSerial,
    name: 'Cabin',
    siteType: 'home',
    timeZone: 'Europe/Stockholm',
  });
}

/** Returns the events of `type`, oldest first. `client` is relative to the system. */
export async function listEvents(client, type) {
  return (await client.get(`/events?type=${type}`)).body.items.reverse();
}
