import { screen, within, fireEvent } from '@testing-library/react-native';
import { STORED_TOKEN_KEY } from '../support/storedSession';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  server,
  waitUntilSettled,
} from './support';

/** Options under which `respond` answers the requests whose method and URL match `pattern`. */
function interceptRequests(pattern, respond) {
  return {
    configurePhone({ services }) {
      services.fetch = async (request) =>
        pattern.test(`${request.method} ${request.url}`) ? respond(request) : server.fetch(request);
    },
  };
}

const failConnection = () => Promise.reject(new TypeError('Network request failed'));
const createRefusal = (status, error) => new Response(JSON.stringify({ error }), { status });

async function confirmAction(name, question) {
  await pressButton(name);
  fireEvent.press(within(screen.getByLabelText(question)).getByRole('button', { name }));
  await waitUntilSettled();
}

async function requestSmsCode(respond) {
  await renderApp(interceptRequests(/sms\/request/, respond));
  await pressButton('Use an SMS code');
  await fillField('Phone number', '070-174 06 05');
  await pressButton('Send code');
}

test('sign-up shows each invalid field inline', async () => {
  await renderApp();
  await pressButton('Create an account');
  await fillField('Email', 'sara@example');
  await fillField('Password', 'short');
  await pressButton('Create account');
  for (const message of [
    'Fill in this field',
    /Enter an email address/,
    'Use at least 8 characters',
  ]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
});

test('a new code can be requested after the countdown, which then restarts', async () => {
  const respond = jest.fn(() => new Response(null, { status: 202 }));
  await requestSmsCode(respond);
  expect(screen.getByRole('button', { name: /New code in \d+ s/ })).toBeDisabled();
  await advanceTime(30);
  await pressButton('Send a new code');
  expect(respond).toHaveBeenCalledTimes(2);
  expect(screen.getByRole('button', { name: /New code in \d+ s/ })).toBeDisabled();
});

test('a rate limit shows the time to wait and keeps the number', async () => {
  await requestSmsCode(() =>
    createRefusal(429, { code: 'rate_limited', details: { retryAfterSec: 600 } }),
  );
  expect(screen.getByText('Too many attempts. Try again in 10 minutes.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('070-174 06 05')).toBeOnTheScreen();
});

test('a language that could not be saved reverts, with an error', async () => {
  await renderApp({
    member: server.createUser(),
    route: 'Profile',
    ...interceptRequests(/^PATCH/, failConnection),
  });
  await pressButton('Svenska', 'radio');
  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  expect(screen.getByText(/Could not reach Vakta/)).toBeOnTheScreen();
});

test('sign-out without a connection ends the local session and warns about notifications', async () => {
  const member = server.createUser();
  const app = await renderApp({
    member,
    route: 'Profile',
    ...interceptRequests(/sign-out/, failConnection),
  });
  await confirmAction('Sign out', 'Sign out?');
  expect(screen.getByText('Welcome to Vakta')).toBeOnTheScreen();
  expect(screen.getByText(/may still get notifications/)).toBeOnTheScreen();
  expect(app.storedValues.has(STORED_TOKEN_KEY)).toBe(false);
});

test('a refused account deletion says what to do first', async () => {
  const respond = () => createRefusal(409, { code: 'owns_systems' });
  await renderApp({
    member: server.createUser(),
    route: 'Profile',
    ...interceptRequests(/^DELETE .*\/me$/, respond),
  });
  await confirmAction('Delete account', 'Delete your account?');
  expect(screen.getByText(/You still own a system/)).toBeOnTheScreen();
});

test('Members offers a retry when the list fails to load', async () => {
  const respond = jest.fn(failConnection);
  await renderApp({
    scenario: server.createScenario(),
    route: 'Members',
    ...interceptRequests(/members$/, respond),
  });
  const items = [{ id: 'membership-1', userName: 'Sara', role: 'viewer', status: 'active' }];
  respond.mockImplementation(() => new Response(JSON.stringify({ items })));
  await pressButton('Try again');
  expect(screen.getByText('Sara')).toBeOnTheScreen();
});

test.each([
  ['Viewer', { role: 'viewer', expiresAt: '2027-04-01T21:59:59.999Z' }],
  ['Admin', { role: 'admin', expiresAt: null }],
])('an end date across a clock change, then role %s, sends %j', async (roleName, expected) => {
  jest.setSystemTime(new Date('2027-03-24T23:30:00Z'));
  const respond = jest.fn(() => new Response('{}'));
  await renderApp({
    scenario: server.createScenario(),
    route: 'InviteMember',
    ...interceptRequests(/^POST .*members$/, respond),
  });
  await fillField('Email or phone number', 'sara@example.com');
  await pressButton('End date', 'switch');
  await pressButton(new RegExp(roleName), 'radio');
  await pressButton('Send invitation');
  expect(await respond.mock.calls[0][0].json()).toMatchObject(expected);
});
