import { generateLogin } from '../../dev/server/scenarios/members';
import {
  claimPanel,
  createVerifiedUser,
  getIncorrectCode,
  getLatestCode,
  signUpUser,
} from '../support/scenarios/accountFixtures';
import {
  confirmAction,
  expect,
  expectText,
  fillFields,
  inspectScreen,
  pressButton,
  test,
} from './support';

async function requestCode(page, server, recipient) {
  await pressButton(page, 'Send code');
  await expectText(page, 'It is valid for 10 minutes');
  return getLatestCode(server, recipient);
}

test('signs in after an inline error, in the language selected before sign-in', async ({
  server,
  openApp,
}) => {
  const { email, password, client } = await createVerifiedUser(server);
  const page = await openApp();
  await fillFields(page, { Email: ` ${email.toUpperCase()}`, Password: 'incorrect' });
  await pressButton(page, 'Sign in');
  await expectText(page, 'Wrong email or password');
  await inspectScreen(page, 'sign-in');

  await pressButton(page, 'Create an account');
  await fillFields(page, { Name: 'Sara', Email: email, Password: password });
  await pressButton(page, 'Create account');
  await expectText(page, 'already has an account');
  await inspectScreen(page, 'sign-up');
  await pressButton(page, 'Back');

  await fillFields(page, { Password: password });
  await page.getByRole('radio', { name: 'Svenska' }).click();
  await pressButton(page, 'Logga in');
  await expectText(page, 'Dina system');
  await expect.poll(async () => (await client.get('/me')).body.language).toBe('sv');
});

test('creates an account by SMS code, then adds an email address and a password', async ({
  server,
  openApp,
}) => {
  const { email, phone, password } = generateLogin('owner');
  const page = await openApp();
  await pressButton(page, 'Use an SMS code');
  await fillFields(page, { 'Phone number': phone.replace('+4670', '070-') });
  await inspectScreen(page, 'sms-number');
  const code = await requestCode(page, server, phone);
  await fillFields(page, { 'Six-digit code': getIncorrectCode(code) });
  await pressButton(page, 'Sign in');
  await expectText(page, 'The code is wrong');
  await fillFields(page, { 'Six-digit code': `${code.slice(0, 3)} ${code.slice(3)}` });
  await pressButton(page, 'Sign in');
  await fillFields(page, { Name: 'Sara' });
  await inspectScreen(page, 'sms-code');
  await pressButton(page, 'Create account');

  await pressButton(page, 'Profile');
  await expectText(page, 'even if you lose your phone');
  await inspectScreen(page, 'profile');
  await pressButton(page, /Email/);
  await fillFields(page, { Email: email });
  await fillFields(page, { 'Six-digit code': await requestCode(page, server, email) });
  await pressButton(page, 'Verify');
  await pressButton(page, /Password/);
  await fillFields(page, { 'New password': password });
  await inspectScreen(page, 'set-password');
  await pressButton(page, 'Save');
  await confirmAction(page, 'Sign out');
  await fillFields(page, { Email: email, Password: password });
  await pressButton(page, 'Sign in');
  await expectText(page, 'Your systems');
});

test('resets the password of an unverified owner, who also gives the panel serial', async ({
  server,
  openApp,
}) => {
  const { email, client } = await signUpUser(server);
  const { serial } = await server.addUnclaimedPanel();
  await claimPanel(client, serial);
  const page = await openApp();
  await fillFields(page, { Email: email });
  await pressButton(page, 'Forgot password?');
  await fillFields(page, {
    'Six-digit code': await requestCode(page, server, email),
    'New password': 'new password',
  });
  await pressButton(page, 'Save and sign in');
  await fillFields(page, { 'Panel serial': serial });
  await inspectScreen(page, 'password-reset');
  await pressButton(page, 'Save and sign in');
  await expect(page.getByTestId('system-card')).toContainText('Cabin');
});

test('finds an invitation by verifying the email, declines it and deletes the account', async ({
  server,
  openApp,
}) => {
  const { clients } = await server.createScenario();
  const member = await signUpUser(server);
  await clients.owner.post('/members', { inviteTarget: member.email, role: 'viewer' });
  await server.waitUntilIdle();
  const page = await openApp({ member });
  await pressButton(page, 'Invited? Verify your email or number');
  await expectText(page, 'How were you invited?');
  await inspectScreen(page, 'verify-address');
  await fillFields(page, { 'Six-digit code': await requestCode(page, server, member.email) });
  await pressButton(page, 'Verify');
  await pressButton(page, 'Decline');
  await expect(page.getByTestId('invitation-card')).toHaveCount(0);

  await pressButton(page, 'Profile');
  await pressButton(page, /Change name/);
  await fillFields(page, { Name: 'Åsa' });
  await inspectScreen(page, 'change-name');
  await pressButton(page, 'Save');
  await expectText(page, 'Åsa');
  await confirmAction(page, 'Delete account');
  await expectText(page, 'Welcome to Vakta');
  expect((await member.client.get('/me')).status).toBe(401);
});
