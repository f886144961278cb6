import { act, screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../../dev/testLogins';
import { notificationTapped } from '../../../mobile/src/store/slices/pendingTargetSlice';
import { completeHold } from '../emergency/holdGesture';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  server,
  waitUntilSettled,
} from '../support';
import { COMMAND_ROUTE } from '../support/routes';

async function tapNotification({ runtime }, data) {
  await act(async () => runtime.store.dispatch(notificationTapped(data)));
  await waitUntilSettled();
}

/** Raises a fire alarm and returns the data of its push. */
function raiseAlarm({ panel, devices: { smokeDetector }, systemId }) {
  panel.emitEvent({ zone: smokeDetector.zone, code: 'smoke' });
  const eventId = panel.system.incidents[0].id;
  return { type: 'alarm', systemId, deviceId: smokeDetector.id, eventId };
}

async function signIn({ user }) {
  await fillField('Email', user.email);
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign in');
}

test('keeps the target through a cold start and a sign-in', async () => {
  const scenario = server.createScenario();
  const app = await renderApp();
  await tapNotification(app, raiseAlarm(scenario));
  await app.restartApp();
  await signIn(scenario.members.arm);
  expect(await screen.findByTestId('incident-screen')).toHaveTextContent(/Fire alarm/);

  await pressButton('Back');
  expect(screen.getByTestId('dashboard-screen')).toBeOnTheScreen();
});

test('keeps the target when the session turns out to be invalid', async () => {
  const scenario = server.createScenario();
  const data = raiseAlarm(scenario);
  const app = await renderApp({ scenario });
  server.revokeSessions();
  await tapNotification(app, data);
  await signIn(scenario.members.owner);
  expect(await screen.findByTestId('incident-screen')).toBeOnTheScreen();
});

test('opens a target once', async () => {
  const scenario = server.createScenario();
  const app = await renderApp({ scenario, route: 'Practice' });
  await tapNotification(app, raiseAlarm(scenario));
  expect(screen.getByTestId('incident-screen')).toBeOnTheScreen();
  await app.restartApp();
  expect(screen.getByTestId('dashboard-screen')).toBeOnTheScreen();
});

test('returns to the Dashboard for each entry warning', async () => {
  const scenario = server.createScenario();
  const app = await renderApp({ scenario, route: 'Practice' });
  for (let tapCount = 0; tapCount < 2; tapCount++) {
    await tapNotification(app, { type: 'entry_delay', systemId: scenario.systemId });
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
    await pressButton('Settings', 'tab');
  }
});

test('switches to the system of the notification', async () => {
  const home = server.createScenario();
  const otherScenario = server.createScenario({ name: 'Corner shop' });
  otherScenario.members.arm.membership.user = home.members.owner.membership.user;
  const app = await renderApp({ scenario: home });
  await tapNotification(app, { type: 'entry_delay', systemId: otherScenario.systemId });
  expect(screen.getByTestId('dashboard-screen')).toHaveTextContent(/Corner shop/);
});

test('explains a notification from a system that the user cannot access', async () => {
  const app = await renderApp({ member: server.createUser() });
  await tapNotification(app, raiseAlarm(server.createScenario()));
  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});

test.each(['emergency', 'activity', 'resolved'])(
  'opens the incident, not the camera, for a push of type %s',
  async (type) => {
    const scenario = server.createScenario({ hasCamera: true });
    const app = await renderApp({ scenario });
    await tapNotification(app, { ...raiseAlarm(scenario), type });
    expect(screen.getByTestId('incident-screen')).toBeOnTheScreen();
  },
);

test('closes a sheet that would cover the target', async () => {
  const scenario = server.createScenario();
  const app = await renderApp({ scenario, route: 'Profile' });
  await pressButton('Sign out');
  await tapNotification(app, raiseAlarm(scenario));
  expect(screen.getByTestId('incident-screen')).toBeOnTheScreen();
  expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
});

test("opens the alarm's camera while another camera is open", async () => {
  const scenario = server.createScenario({ hasCamera: true });
  const { camera, smokeDetector } = scenario.devices;
  server.addRoute('GET /systems/:systemId/status', async (_request, callNextHandler) => {
    const status = await callNextHandler();
    const otherCamera = { ...status.devices.find(({ id }) => id === camera.id), id: 'other' };
    const devices = [
      ...status.devices,
      { ...otherCamera, name: 'Stove', room: smokeDetector.room },
    ];
    return { ...status, devices };
  });
  const app = await renderApp({ scenario, route: 'Camera', params: { deviceId: camera.id } });
  await tapNotification(app, raiseAlarm(scenario));
  expect(screen.getByRole('heading', { name: 'Stove' })).toBeOnTheScreen();
});

test('keeps sending an unconfirmed emergency, and opens the target afterwards', async () => {
  const scenario = server.createScenario();
  const app = await renderApp({ scenario });
  const restoreRoute = server.dropRequests(COMMAND_ROUTE);
  await completeHold();
  await tapNotification(app, { type: 'entry_delay', systemId: scenario.systemId });
  restoreRoute();
  await advanceTime(3);
  await waitUntilSettled();
  expect(scenario.panel.system.incidents).toMatchObject([{ kind: 'emergency' }]);
  expect(screen.getByTestId('dashboard-screen')).toBeOnTheScreen();
});
