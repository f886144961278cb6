import { expect, test } from 'vitest';
import { generatePhone } from '../../../dev/server/scenarios/members';
import { countStatuses, createErrorMatcher, runConcurrently } from '../../support/responses';
import {
  createVerifiedUser,
  dumpDatabase,
  getIncorrectCode,
  getLatestCode,
  jumpClock,
} from '../../support/scenarios/accountFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();
const INVALID_CODE = createErrorMatcher(400, 'invalid_code');
const postCodeRequest = (body) => server.createClient().post('/auth/sms/request', body);
const verifyCode = (phone, code, fields = { name: 'Sara' }) =>
  server.createClient().post('/auth/sms/verify', { phone, code, ...fields });

async function requestCode(phone = generatePhone()) {
  expect((await postCodeRequest({ phone })).status).toBe(202);
  return { phone, code: getLatestCode(server, phone) };
}

test('creates an account for a national number after asking for a name', async () => {
  const fields = { region: 'SE', language: 'sv' };
  await postCodeRequest({ phone: '070-174 06 05', ...fields });
  const code = getLatestCode(server, '+46701740605');
  expect(await verifyCode('0701740605', getIncorrectCode(code), fields)).toMatchObject(
    INVALID_CODE,
  );
  expect(await verifyCode('0701740605', code, fields)).toMatchObject(
    createErrorMatcher(400, 'name_required'),
  );
  const { body } = await verifyCode('0701740605', code, { ...fields, name: 'Sara' });
  expect(body.user).toMatchObject({
    name: 'Sara',
    phone: '+46701740605',
    language: 'sv',
    hasPassword: false,
  });
});

test('signs in to the existing account without renaming it', async () => {
  const { phone, userId } = await createVerifiedUser(server, 'Maja');
  const { code } = await requestCode(phone);
  expect((await verifyCode(phone, code)).body.user).toMatchObject({ id: userId, name: 'Maja' });
});

test('accepts a code once, also concurrently', async () => {
  const { phone, code } = await requestCode();
  expect(countStatuses(await runConcurrently(4, () => verifyCode(phone, code)))).toEqual({
    200: 1,
    400: 3,
  });
});

test('accepts a code only for the number that it was sent to', async () => {
  const { code } = await requestCode();
  expect(await verifyCode(generatePhone(), code)).toMatchObject(INVALID_CODE);
});

test('accepts a code for 10 minutes', async () => {
  const [first, second] = [await requestCode(), await requestCode()];
  await jumpClock(server, 540);
  expect((await verifyCode(first.phone, first.code)).status).toBe(200);
  await jumpClock(server, 60);
  expect(await verifyCode(second.phone, second.code)).toMatchObject(INVALID_CODE);
});

test.each([
  [4, 200],
  [5, 400],
])(
  'after %i concurrent failed attempts the correct code gets %i',
  async (failureCount, expectedStatus) => {
    const { phone, code } = await requestCode();
    await runConcurrently(failureCount, () => verifyCode(phone, getIncorrectCode(code)));
    expect((await verifyCode(phone, code)).status).toBe(expectedStatus);
  },
);

test('caps failed attempts per number across codes', async () => {
  const phone = generatePhone();
  for (let index = 0; index < 3; index += 1) {
    const { code } = await requestCode(phone);
    await runConcurrently(5, () => verifyCode(phone, getIncorrectCode(code)));
  }
  const { code } = await requestCode(phone);
  expect(await verifyCode(phone, code)).toMatchObject(createErrorMatcher(429, 'rate_limited'));
});

test('sends at most 5 codes to a number, also concurrently', async () => {
  const phone = generatePhone();
  expect(countStatuses(await runConcurrently(8, () => postCodeRequest({ phone })))).toEqual({
    202: 5,
    429: 3,
  });
  expect(server.getMessages(phone)).toHaveLength(5);
});

test('reports a gateway failure and does not count it against the number', async () => {
  const phone = generatePhone();
  server.fakeGateways.setBehavior('sms', phone, 'fail');
  for (let index = 0; index < 5; index += 1) {
    expect(await postCodeRequest({ phone })).toMatchObject(
      createErrorMatcher(503, 'code_not_sent'),
    );
  }
  server.fakeGateways.setBehavior('sms', phone, 'succeed');
  expect((await postCodeRequest({ phone })).status).toBe(202);
});

test('stores neither a pending code nor its number, and deletes expired rows', async () => {
  const { phone, code } = await requestCode();
  const dump = await dumpDatabase(server);
  expect(dump).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(dump).not.toContain(phone);
  expect(dump).toMatch(/<code_hash>[^]*<hit_count>/);
  await jumpClock(server, 2 * 86_400);
  expect(await dumpDatabase(server)).not.toMatch(/<code_hash>|<hit_count>/);
});
