import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressButton, renderApp, server } from '../support';
import { COMMAND_ROUTE } from '../support/routes';

const CODE_LABEL = 'Setup code for the camera';
const PASSWORD = 'wifi-secret';

async function submitNetwork(ssid, password) {
  server.addRoute(COMMAND_ROUTE, async (_request, callNextHandler) => ({
    ...(await (await callNextHandler()).json()),
    bindToken: 'token',
  }));
  const app = await renderApp({ scenario: server.createScenario(), route: 'AddCamera' });
  await fillField('Wi-Fi name', ssid);
  await fillField('Wi-Fi password', password);
  await pressButton('Show setup code');
  return app;
}

test('names a short password and a trailing space, and sends nothing', async () => {
  await submitNetwork('Ekbacken ', 'short');
  expect(screen.getByText(/at least 8 characters/)).toBeOnTheScreen();
  expect(screen.getByText(/starts or ends with a space/)).toBeOnTheScreen();
  expect(server.getRequests(COMMAND_ROUTE)).toEqual([]);
});

test('keeps the Wi-Fi password out of requests and the store', async () => {
  const app = await submitNetwork('Ekbacken', PASSWORD);
  expect(screen.getByLabelText(CODE_LABEL)).toBeOnTheScreen();
  expect(JSON.stringify([server.getRequests(), app.runtime.store.getState()])).not.toContain(
    PASSWORD,
  );
});

test('times out after 120 s, retries with a new token and keeps the entered values', async () => {
  await submitNetwork('Ekbacken', PASSWORD);
  await advanceTime(118);
  expect(screen.getByLabelText(CODE_LABEL)).toBeOnTheScreen();
  await advanceTime(3);
  expect(screen.getByText('The camera did not connect')).toBeOnTheScreen();
  expect(screen.queryByLabelText(CODE_LABEL)).toBeNull();

  await pressButton('Retry');
  expect(screen.getByLabelText(CODE_LABEL)).toBeOnTheScreen();
  expect(server.getRequests(COMMAND_ROUTE)).toHaveLength(2);
  await pressButton('Change Wi-Fi details');
  expect(screen.getByLabelText('Wi-Fi password')).toHaveDisplayValue(PASSWORD);
});

test('shows the refusal when the system has 64 devices', async () => {
  server.failRequests(COMMAND_ROUTE, 'device_limit_reached');
  await submitNetwork('Ekbacken', '');
  expect(screen.getByText(/devices\. Remove/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Wi-Fi name')).toHaveDisplayValue('Ekbacken');
});
