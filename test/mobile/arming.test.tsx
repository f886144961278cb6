import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp, server, waitUntilSettled } from './support';
import { COMMAND_ROUTE } from './support/routes';

const getArmState = () => screen.getByTestId('arm-state');
const getCommandBodies = () => server.getRequests(COMMAND_ROUTE).map(({ body }) => body);

async function emitZoneEvent(scenario, deviceKey, code = 'intrusion') {
  scenario.panel.emitEvent({ zone: scenario.devices[deviceKey].zone, code });
  await waitUntilSettled();
}

test('counts down an intrusion, raises the alarm and ends it with one tap', async () => {
  const scenario = server.createScenario({ armMode: 'away' });
  await renderApp({ scenario });
  await emitZoneEvent(scenario, 'frontDoor');
  expect(getArmState()).toHaveTextContent('Front door opened');
  await advanceTime(10.5);
  expect(screen.getByText('Disarm now, or the alarm sounds in 20 seconds')).toBeVisible();

  await advanceTime(20);
  expect(getArmState()).toHaveTextContent('Alarm');
  expect(screen.getByTestId('incident-banner')).toHaveTextContent(
    /Burglar alarm.*Front door, Hall/,
  );
  expect(screen.queryByRole('radio')).toBeNull();

  await pressButton('Disarm');
  await advanceTime(1);
  expect(getArmState()).toHaveTextContent('Disarmed');
});

test('keeps the confirmed mode while a command is pending and after its ack timeout', async () => {
  const scenario = server.createScenario();
  scenario.panel.isIgnoringCommands = true;
  await renderApp({ scenario });
  await pressButton('Home arm', 'radio');
  await advanceTime(14);
  expect(screen.getByRole('radio', { name: 'Home arm', checked: false })).toBeBusy();
  expect(screen.queryByText('Panel did not respond')).toBeNull();

  await advanceTime(2);
  expect(screen.getByText('Panel did not respond')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Disarmed' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Home arm' })).toBeEnabled();
});

test('sends a disarm while an arm command is pending and the system shows Disarmed', async () => {
  const scenario = server.createScenario();
  scenario.panel.isIgnoringCommands = true;
  await renderApp({ scenario });
  await pressButton('Away arm', 'radio');
  await pressButton('Disarmed', 'radio');
  expect(getCommandBodies().map(({ action }) => action)).toEqual(['arm', 'disarm']);
});

test('disables the arm control while the panel is offline, and enables it on recovery', async () => {
  const scenario = server.createScenario();
  await renderApp({ scenario });
  scenario.panel.disconnect();
  await advanceTime(94);
  expect(screen.getByText('Panel is offline')).toBeVisible();
  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(3);
  expect(screen.getByRole('button', { name: /^SOS/ })).toBeEnabled();

  scenario.panel.connect();
  await advanceTime(4);
  expect(screen.getAllByRole('radio', { disabled: false })).toHaveLength(3);
});

test('claims neither Online nor the outcome of a delay while the backend is unreachable', async () => {
  const scenario = server.createScenario({ exitDelaySec: 10 });
  await renderApp({ scenario });
  await pressButton('Away arm', 'radio');
  await advanceTime(1);
  server.dropRequests();
  await advanceTime(12);
  expect(getArmState()).toHaveTextContent('Arming');
  expect(screen.getByText(/^Last reported/)).toBeVisible();
  expect(screen.queryByRole('timer')).toBeNull();
  expect(screen.queryByText('Online')).toBeNull();
});

test('bypasses exactly the listed sensors, and lists again when a new fault appears', async () => {
  const scenario = server.createScenario();
  const { patioDoor, frontDoor } = scenario.devices;
  await renderApp({ scenario });
  await emitZoneEvent(scenario, 'patioDoor');
  await pressButton('Home arm', 'radio');
  await emitZoneEvent(scenario, 'frontDoor');

  await pressButton('Bypass and arm');
  expect(getCommandBodies()[1].payload.deviceIds).toEqual([patioDoor.id]);
  expect(screen.getByText('2 sensors are not ready')).toBeVisible();
  await pressButton('Bypass and arm');
  await advanceTime(1);
  expect(new Set(getCommandBodies()[2].payload.deviceIds)).toEqual(
    new Set([patioDoor.id, frontDoor.id]),
  );
  expect(getArmState()).toHaveTextContent('Armed home');
  expect(screen.getByText('2 sensors bypassed')).toBeVisible();
});

test('does not bypass a door that was closed while the fault list was open', async () => {
  const scenario = server.createScenario();
  await renderApp({ scenario });
  await emitZoneEvent(scenario, 'patioDoor');
  await emitZoneEvent(scenario, 'frontDoor');
  await pressButton('Home arm', 'radio');
  await emitZoneEvent(scenario, 'frontDoor', 'restore');
  expect(screen.getByText('1 sensor is not ready')).toBeVisible();

  await pressButton('Bypass and arm');
  expect(getCommandBodies()[1].payload.deviceIds).toEqual([scenario.devices.patioDoor.id]);
});

test('arms without a bypass once every listed fault has cleared', async () => {
  const scenario = server.createScenario();
  await renderApp({ scenario });
  await emitZoneEvent(scenario, 'frontDoor');
  await pressButton('Home arm', 'radio');
  await emitZoneEvent(scenario, 'frontDoor', 'restore');
  expect(screen.getByText('The sensor is ready now')).toBeVisible();

  await pressButton('Arm');
  await advanceTime(1);
  expect(getCommandBodies().map(({ action }) => action)).toEqual(['arm', 'arm']);
  expect(getArmState()).toHaveTextContent('Armed home');
});

test('says that disarming does not end a fire alarm', async () => {
  const scenario = server.createScenario();
  await renderApp({ scenario });
  expect(screen.queryByText(/^Disarming does not end/)).toBeNull();
  await emitZoneEvent(scenario, 'smokeDetector', 'smoke');
  expect(screen.getByText(/^Disarming does not end/)).toBeVisible();
});

test('closes the fault list without arming on Cancel and on an alarm', async () => {
  const scenario = server.createScenario();
  await renderApp({ scenario });
  await emitZoneEvent(scenario, 'patioDoor');
  await pressButton('Away arm', 'radio');
  await pressButton('Cancel');
  await pressButton('Away arm', 'radio');
  expect(screen.getByText('Bypass and arm')).toBeVisible();
  await emitZoneEvent(scenario, 'smokeDetector', 'smoke');
  expect(screen.queryByText('Bypass and arm')).toBeNull();
  expect(getCommandBodies().map(({ action }) => action)).toEqual(['arm', 'arm']);
});

test('arms with a tampered smoke detector and warns about it', async () => {
  const scenario = server.createScenario();
  await renderApp({ scenario });
  await emitZoneEvent(scenario, 'smokeDetector', 'tamper');
  await pressButton('Home arm', 'radio');
  expect(await screen.findByText(/Please check: Smoke detector/)).toBeVisible();
  expect(getArmState()).toHaveTextContent('Armed home');
});

test('shows a viewer the state without arm, disarm or emergency controls', async () => {
  const scenario = server.createScenario({ armMode: 'away' });
  await renderApp({ scenario, role: 'viewer' });
  expect(getArmState()).toHaveTextContent('Armed away');
  expect(screen.queryByRole('radio')).toBeNull();
  await emitZoneEvent(scenario, 'frontDoor');
  expect(screen.getByText(/unless someone disarms/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(SOS|Disarm)/ })).toBeNull();
});
