import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { advanceTime, pressButton, renderApp, server, waitUntilSettled } from '../support';

async function openIncident(deviceKey, code, { role = 'owner', armMode = 'away' } = {}) {
  const scenario = server.createScenario({ armMode });
  await renderApp({ scenario, role, route: 'Settings' });
  scenario.panel.emitEvent({ zone: scenario.devices[deviceKey].zone, code });
  await waitUntilSettled();
  await pressButton(screen.getByTestId('incident-banner').props.accessibilityLabel);
  return scenario;
}

function getActionLabels() {
  const buttons = within(screen.getByTestId('incident-screen')).getAllByRole('button');
  return buttons.map(({ props }) => props.accessibilityLabel).filter((label) => label !== 'Back');
}

test.each([
  ['livingRoomMotion', 'intrusion', 'Burglar alarm', 'Disarm'],
  ['smokeDetector', 'smoke', 'Fire alarm', 'Call 112'],
  ['waterDetector', 'water', 'Water alarm', 'I’m on my way'],
  ['panicButton', 'panic', 'Panic alarm', 'Call 112'],
])(
  'opens %s %s from its banner as "%s" with the main action "%s"',
  async (deviceKey, code, title, mainAction) => {
    await openIncident(deviceKey, code);
    expect(screen.getByRole('heading', { name: title })).toBeVisible();
    expect(getActionLabels()[0]).toBe(mainAction);
  },
);

test('offers a viewer only the emergency call', async () => {
  await openIncident('livingRoomMotion', 'intrusion', { role: 'viewer' });
  expect(getActionLabels()).toEqual(['Call 112']);
});

test('acknowledges, responds and withdraws without ending the alarm', async () => {
  await openIncident('waterDetector', 'water');
  await pressButton('Acknowledge');
  expect(screen.getByText('Has seen it')).toBeVisible();
  await pressButton('I’m on my way');
  expect(screen.getByText('Anna is on the way')).toBeVisible();
  await pressButton('I can’t come');
  expect(screen.getByText('Nobody is on the way yet')).toBeVisible();
  expect(getActionLabels()).toEqual(['I’m on my way', 'Call 112', 'End alarm']);
});

test('ends an alarm with the panel offline, and keeps it on the Dashboard until acknowledged', async () => {
  const scenario = await openIncident('smokeDetector', 'smoke');
  scenario.panel.disconnect();
  await advanceTime(94);
  await pressButton('End alarm');
  expect(screen.getByText(/siren that is sounding will not stop/)).toBeVisible();
  fireEvent.press(screen.getAllByRole('button', { name: 'End alarm' }).at(-1));
  expect(await screen.findByText('Ended by Anna')).toBeVisible();
  expect(screen.getByText('Still detecting')).toBeVisible();

  await pressButton('Back');
  await pressButton('Dashboard', 'tab');
  expect(screen.getByTestId('arm-state')).toHaveTextContent('Armed away');
  fireEvent.press(screen.getByTestId('ended-incident'));
  await pressButton('Acknowledge');
  await pressButton('Back');
  expect(screen.queryByTestId('ended-incident')).toBeNull();
});

test('keeps the header and the emergency call when the details fail to load', async () => {
  const restoreRoute = server.dropRequests('GET /systems/:systemId/incidents/:eventId');
  await openIncident('smokeDetector', 'smoke');
  expect(screen.getByRole('button', { name: 'Call 112' })).toBeEnabled();
  restoreRoute();
  await pressButton('Try again');
  expect(screen.getAllByTestId('incident-member')).toHaveLength(4);
});

test('leads from the banner of several incidents to the Dashboard, which lists each', async () => {
  const scenario = server.createScenario();
  scenario.panel.emitEvent({ zone: scenario.devices.waterDetector.zone, code: 'water' });
  scenario.panel.emitEvent({ zone: scenario.devices.smokeDetector.zone, code: 'smoke' });
  await renderApp({ scenario, route: 'Settings' });
  await pressButton(/1 more alarm/);
  expect(screen.getAllByTestId('incident-banner')).toHaveLength(2);
});

test("opens a shared position in the phone's maps app", async () => {
  const scenario = await openIncident('panicButton', 'panic');
  scenario.updateSystem(({ incidents }) => {
    incidents[0].position = {
      lat: 59.3,
      lng: -18.1,
      accuracyM: null,
      recordedAt: new Date().toISOString(),
    };
  });
  Linking.openURL.mockResolvedValue(true);
  await pressButton(/Open their position/);
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining('maps://?ll=59.30000,-18.10000'),
  );
});
