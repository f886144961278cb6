import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderApp,
  server,
  startRuntime,
  waitUntilSettled,
} from '../support';

const REGISTER_ROUTE = 'PUT /me/push-token';
const UNREGISTER_ROUTE = 'DELETE /me/push-token';
const getSwitch = () => screen.getByRole('switch', { name: 'Push notifications' });

function renderProfile(message = undefined) {
  return renderApp({
    member: server.createUser(),
    route: 'Profile',
    configurePhone: (phone) => message && phone.sendMessage(message),
  });
}

test('registers on start and again when the token rotates', async () => {
  const addTokenListener = jest.fn();
  const { services } = startRuntime({
    member: server.createUser(),
    configurePhone: (phone) => Object.assign(phone.services.push, { addTokenListener }),
  });
  await waitUntilSettled();
  const rotatedToken = { token: 'rotated', platform: 'ios' };
  addTokenListener.mock.lastCall[0](rotatedToken);
  await waitUntilSettled();
  expect(server.getRequests(REGISTER_ROUTE).map(({ body }) => body)).toEqual([
    await services.push.getToken(),
    rotatedToken,
  ]);
});

test('explains the permission before the prompt, then registers', async () => {
  const app = await renderProfile({
    type: 'set_notification_permission',
    permission: 'undetermined',
  });
  await pressButton('Allow notifications');
  expect(screen.getByText('Get alarms on this phone')).toBeVisible();
  expect(await app.services.push.getPermission()).toBe('undetermined');
  expect(server.getRequests(REGISTER_ROUTE)).toHaveLength(0);

  await pressButton('Continue');
  expect(getSwitch()).toBeChecked();
  expect(server.getRequests(REGISTER_ROUTE)).toHaveLength(1);
});

test("opens the phone's settings when notifications are blocked", async () => {
  const app = await renderProfile({ type: 'set_notification_permission', permission: 'denied' });
  const openSettings = jest.spyOn(app.services.push, 'openSettings');
  await pressButton('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(getSwitch()).not.toBeChecked();
});

test('shows a failed registration, and recovers on retry', async () => {
  const app = await renderProfile({ type: 'set_push_registration', isFailing: true });
  expect(screen.getByText('Notifications could not be set up')).toBeVisible();
  await act(async () => app.sendMessage({ type: 'set_push_registration', isFailing: false }));
  await pressButton('Try again');
  expect(screen.queryByTestId('push-notice')).toBeNull();
  expect(getSwitch()).toBeChecked();
});

test('deletes the token when switched off, and stays off after a restart', async () => {
  const app = await renderProfile();
  await pressButton('Push notifications', 'switch');
  await app.restartApp({ route: 'Profile' });
  expect(screen.getByText('Notifications are off')).toBeVisible();
  expect(server.getRequests(UNREGISTER_ROUTE)).toHaveLength(1);
  expect(server.getRequests(REGISTER_ROUTE)).toHaveLength(1);
});

test('does not claim to be off when the deletion fails', async () => {
  await renderProfile();
  server.dropRequests(UNREGISTER_ROUTE);
  await pressButton('Push notifications', 'switch');
  expect(screen.getByText(/Could not reach Vakta/)).toBeVisible();
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('warns a member on the Dashboard until a registration succeeds after an outage', async () => {
  const restoreRegistration = server.dropRequests(REGISTER_ROUTE);
  await renderApp({ scenario: server.createScenario(), role: 'viewer' });
  const restoreConnection = server.dropRequests();
  await advanceTime(5);
  expect(screen.getByTestId('push-notice')).toBeVisible();
  restoreRegistration();
  restoreConnection();
  await advanceTime(20);
  expect(screen.queryByTestId('push-notice')).toBeNull();
});
