import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, server } from '../support';

test('a system with a sensor, notifications and a contact shows no checklist', async () => {
  await renderApp({ scenario: server.createScenario() });
  expect(screen.getByTestId('dashboard-screen')).toBeOnTheScreen();
  expect(screen.queryByTestId('setup-checklist')).toBeNull();
});

test('without a sensor, the checklist cannot be hidden and leads to the missing steps', async () => {
  server.addRoute('GET /systems/:systemId/status', async (_request, callNextHandler) => {
    const status = await callNextHandler();
    const devices = status.devices.filter(({ kind }) => kind === 'remote');
    return { ...status, devices, contactCount: 0 };
  });
  server.addRoute('GET /systems/:systemId/contacts', () => ({ items: [] }));
  await renderApp({ scenario: server.createScenario() });

  expect(screen.getByText(/1 of 3/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Add a sensor/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Hide' })).toBeNull();
  await pressButton(/Add an alarm contact/);
  expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
});

test('a hidden checklist stays hidden after a restart, until notifications stop working', async () => {
  const scenario = server.createScenario();
  scenario.updateSystem((system) => (system.contactCount = 0));
  const app = await renderApp({ scenario });
  await pressButton('Hide');
  const restartedApp = await app.restartApp();
  expect(screen.queryByTestId('setup-checklist')).toBeNull();

  await restartedApp.restartApp({
    configurePhone: ({ services }) => (services.push.getPermission = async () => 'denied'),
  });
  expect(screen.getByRole('button', { name: /Turn on notifications/ })).toBeOnTheScreen();
});
