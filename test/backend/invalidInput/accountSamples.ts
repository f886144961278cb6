import { generateLogin, generatePhone } from '../../../dev/server/scenarios/members';
import { createVerifiedUser, getLatestCode } from '../../support/scenarios/accountFixtures';

const PASSWORD = 'correct horse battery';

async function createSessionSample(server) {
  return { token: (await createVerifiedUser(server)).token };
}

async function createInvitationSample(server) {
  const { clients } = await server.createScenario({ startSimulator: false });
  const { token, email } = await createVerifiedUser(server);
  const { body } = await clients.owner.post('/members', { inviteTarget: email, role: 'arm' });
  return { token, params: { invitationId: body.id } };
}

/** Functions that return a valid request's parts, by route. Each creates what its request consumes. */
export const ACCOUNT_SAMPLES = {
  'POST /auth/sign-up': () => ({
    body: { name: 'Anna', email: generateLogin('owner').email, password: PASSWORD, language: 'sv' },
  }),
  'POST /auth/sign-in': (_server, { members: { owner } }) => ({
    body: { email: owner.email, password: owner.password },
  }),
  'POST /auth/sms/request': () => ({
    headers: { 'x-forwarded-for': '192.0.2.1' },
    body: { phone: generatePhone(), region: 'SE', language: 'sv' },
  }),
  async 'POST /auth/sms/verify'(server) {
    const phone = generatePhone();
    await server.createClient().post('/auth/sms/request', { phone });
    return {
      body: {
        phone,
        code: getLatestCode(server, phone),
        region: 'SE',
        name: 'Anna',
        language: 'sv',
      },
    };
  },
  'POST /auth/password-reset/request': (_server, { members }) => ({
    body: { email: members.owner.email },
  }),
  async 'POST /auth/password-reset/confirm'(server, { panel }) {
    const { client, email } = await createVerifiedUser(server);
    await client.post('/auth/password-reset/request', { email });
    return {
      body: {
        email,
        code: getLatestCode(server, email),
        password: PASSWORD,
        panelSerial: panel.serial,
      },
    };
  },
  'POST /auth/sign-out': createSessionSample,
  'DELETE /me': createSessionSample,
  'PATCH /me': () => ({ body: { name: 'Anna', language: 'de' } }),
  async 'PUT /me/password'(server) {
    const { token, password } = await createVerifiedUser(server);
    return { token, body: { currentPassword: password, password: PASSWORD } };
  },
  'POST /me/verifications': () => ({ body: { phone: generatePhone(), region: 'SE' } }),
  async 'POST /me/verifications/confirm'(server, { members }) {
    const { email } = generateLogin('owner');
    await server.createClient(members.owner.token).post('/me/verifications', { email });
    return { body: { email, code: getLatestCode(server, email) } };
  },
  'PUT /me/push-token': () => ({ body: { token: 'push-token', platform: 'ios' } }),
  'POST /invitations/:invitationId/accept': createInvitationSample,
  'POST /invitations/:invitationId/decline': createInvitationSample,
};
