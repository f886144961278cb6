import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { advanceTime, pressButton, renderApp, server } from '../support';
import { COMMAND_ROUTE, STATUS_ROUTE } from '../support/routes';

const getArmControl = () => screen.getByRole('radio', { name: 'Away arm' });
const expectArmState = (text) => expect(screen.getByTestId('arm-state')).toHaveTextContent(text);

test('shows progress over the cached state while the API is slow', async () => {
  const app = await renderApp({ scenario: server.createScenario({ armMode: 'home' }) });
  const restoreRequests = server.delayRequests('*', 6000);
  await app.restartApp();
  await advanceTime(3);

  expectArmState('Armed home');
  expect(screen.getByTestId('connection-banner')).toHaveTextContent(/Updating…Last known/);
  expect(screen.queryByText('Online')).toBeNull();
  expect(getArmControl()).toBeEnabled();

  restoreRequests();
  await advanceTime(4);
  expect(screen.queryByTestId('connection-banner')).toBeNull();
  expect(screen.getByText('Online')).toBeOnTheScreen();
});

test('shows the last known state and blocks commands while the API is unreachable', async () => {
  await renderApp({ scenario: server.createScenario({ armMode: 'home' }) });
  const restoreRequests = server.dropRequests();
  await advanceTime(130);

  expectArmState('Armed home');
  expect(screen.getByTestId('connection-banner')).toHaveTextContent(/Last known · 2 minutes ago/);
  expect(getArmControl()).toBeDisabled();

  restoreRequests();
  await advanceTime(6);
  expect(getArmControl()).toBeEnabled();
});

test('opens the last known Dashboard after a cold start without a connection', async () => {
  const app = await renderApp({ scenario: server.createScenario({ armMode: 'home' }) });
  server.dropRequests();
  jest.setSystemTime(Date.now() + 3 * 3600_000);
  await app.restartApp();

  expectArmState('Armed home');
  expect(screen.getByTestId('connection-banner')).toHaveTextContent(/Last known · 3 hours ago/);
  expect(screen.queryByText('Online')).toBeNull();
  expect(getArmControl()).toBeDisabled();
});

test('shows the refusal and changes nothing on a 403', async () => {
  await renderApp({ scenario: server.createScenario() });
  server.failRequests(COMMAND_ROUTE, 'forbidden');
  await pressButton('Away arm', 'radio');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Your role does not allow this/);
  expectArmState('Disarmed');
});

test('shows that the panel is offline on every screen of its system', async () => {
  const scenario = server.createScenario();
  await renderApp({ scenario, route: 'Settings' });
  scenario.panel.disconnect();
  await advanceTime(95);
  expect(screen.getByTestId('panel-offline-banner')).toHaveTextContent(/Last seen .*\d\d:\d\d/);
  await pressButton(/Practice/);
  expect(screen.getByTestId('panel-offline-banner')).toBeOnTheScreen();
});

test('counts down in server time when the clock of the phone is wrong', async () => {
  const addHour = (time) => time && new Date(Date.parse(time) + 3600_000);
  server.addRoute(STATUS_ROUTE, async (_request, callNextHandler) => {
    const { serverTime, system, ...status } = await callNextHandler();
    const exitDeadline = addHour(system.exitDeadline);
    return { ...status, serverTime: addHour(serverTime), system: { ...system, exitDeadline } };
  });
  await renderApp({ scenario: server.createScenario({ exitDelaySec: 60 }) });
  await pressButton('Away arm', 'radio');
  await advanceTime(20.5);
  expect(screen.getByRole('timer')).toHaveTextContent('40');
});

test.each(['Dashboard', 'Devices', 'History'])(
  'renders nothing on %s for an unchanged status',
  async (route) => {
    // Starts on a whole minute, so that no clock-driven label is due during the test.
    jest.setSystemTime(new Date('2030-01-01T12:00:00Z'));
    const onRender = jest.fn();
    const wrapper = ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        {children}
      </Profiler>
    );
    await renderApp({ scenario: server.createScenario(), route, wrapper });
    await advanceTime(1);
    onRender.mockClear();
    const requestCount = server.getRequests(STATUS_ROUTE).length;
    await advanceTime(6);

    expect(server.getRequests(STATUS_ROUTE)).toHaveLength(requestCount + 2);
    expect(onRender).not.toHaveBeenCalled();
  },
);
