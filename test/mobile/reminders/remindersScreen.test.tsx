import { fireEvent, screen, within } from '@testing-library/react-native';
import { pressButton, renderApp, server } from '../support';
import { UPDATE_SYSTEM_ROUTE } from '../support/routes';
import { AWAY, grantAccess, reopenApp } from './reminderPhone';

function openReminders(options = {}, scenario = server.createScenario()) {
  server.addRoute(UPDATE_SYSTEM_ROUTE, ({ body }) =>
    scenario.updateSystem(({ fields }) => Object.assign(fields, body)),
  );
  return renderApp({ scenario, route: 'Reminders', ...options });
}
const getLeaveSwitch = () => screen.getByRole('switch', { name: 'When I leave' });
const getStatusCard = () => within(screen.getByTestId('reminder-status'));

test('explains each permission before its prompt, foreground before always', async () => {
  const app = await openReminders({
    configurePhone: (phone) => grantAccess(phone, { permission: 'undetermined' }),
  });
  const requestPermission = jest.spyOn(app.services.location, 'requestPermission');
  await pressButton('When I leave', 'switch');
  expect(screen.getByText('Allow location')).toBeOnTheScreen();
  expect(requestPermission).not.toHaveBeenCalled();
  await pressButton('Continue');
  expect(screen.getByText('Allow location all the time')).toBeOnTheScreen();
  await pressButton('Continue');

  expect(requestPermission.mock.calls).toEqual([['foreground'], ['always']]);
  expect(getStatusCard().getByText('Reminders are ready')).toBeOnTheScreen();
  expect(getLeaveSwitch()).toBeChecked();
});

test.each([
  [{ permission: 'foreground' }, 'granted', /must be set to “Always”/],
  [{ permission: 'denied' }, 'granted', /must be set to “Always”/],
  [{ isPrecise: false }, 'granted', /Precise location is turned off/],
  [{ areServicesEnabled: false }, 'granted', /Location services are turned off/],
  [{}, 'denied', /Notifications are not allowed/],
])(
  'is off, and says why, with location %j and notifications %s',
  async (access, notificationPermission, expectedText) => {
    const app = await openReminders({ configurePhone: grantAccess });
    const openSettings = jest.spyOn(app.services.location, 'openSettings').mockResolvedValue();
    await pressButton('When I leave', 'switch');
    grantAccess(app, access, notificationPermission);
    await reopenApp(app);

    expect(getLeaveSwitch()).not.toBeChecked();
    expect(getStatusCard().getByText(expectedText)).toBeOnTheScreen();
    await pressButton('Open Settings');
    expect(openSettings).toHaveBeenCalled();

    grantAccess(app);
    await reopenApp(app);
    expect(getLeaveSwitch()).toBeChecked();
  },
);

test('uploads the current position and radius only on Save, and keeps them after a failure', async () => {
  const app = await openReminders({ role: 'admin', configurePhone: grantAccess });
  app.sendMessage({ type: 'move_phone', ...AWAY });
  await pressButton('Use my current location');
  fireEvent(screen.getByLabelText('Radius'), 'valueChange', 8);
  expect(server.getRequests(UPDATE_SYSTEM_ROUTE)).toEqual([]);

  const restoreRoute = server.dropRequests(UPDATE_SYSTEM_ROUTE);
  await pressButton('Save');
  restoreRoute();
  await pressButton('Save');
  expect(server.getRequests(UPDATE_SYSTEM_ROUTE).at(-1).body).toEqual({
    homeLat: AWAY.lat,
    homeLng: AWAY.lng,
    homeRadiusM: 500,
  });
  expect(screen.getByText('500 m')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('does not move the pin to an approximate position', async () => {
  await openReminders({ configurePhone: (phone) => grantAccess(phone, { isPrecise: false }) });
  await pressButton('Use my current location');
  expect(screen.getByText(/cannot read your precise location/)).toBeOnTheScreen();
});

test('tells an arm-only member who sets a missing home location', async () => {
  const scenario = server.createScenario();
  scenario.updateSystem(({ fields }) => Object.assign(fields, { homeLat: null, homeLng: null }));
  await openReminders({ role: 'arm', configurePhone: grantAccess }, scenario);
  expect(screen.getByText(/owner or an admin sets the location/)).toBeOnTheScreen();
  expect(getStatusCard().getByText(/No location is saved/)).toBeOnTheScreen();
  expect(screen.queryByText('Use my current location')).toBeNull();
});

test('offers a viewer no switches', async () => {
  await openReminders({ role: 'viewer' });
  expect(screen.getByText(/for members who can arm and disarm/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});
