import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp, server } from '../support';

const expectCardText = (pattern) =>
  expect(screen.getByTestId('system-card')).toHaveTextContent(pattern);

test('follows the arm state, an alarm and the connection of the panel', async () => {
  const { members, panel, devices } = server.createScenario({ armMode: 'away' });
  await renderApp({ member: members.owner });
  expectCardText(/Villa Ekbacken.*Armed away.*Online/);

  panel.emitEvent({ zone: devices.frontDoor.zone, code: 'intrusion' });
  await advanceTime(4);
  expectCardText(/Entry delay running/);

  panel.disconnect();
  await advanceTime(95);
  expectCardText(/Alarm.*Offline.*1 open alarm/);

  await pressButton(/Burglar alarm/);
  expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeOnTheScreen();
});

test('shows a guest when access ends, in site time', async () => {
  const { arm: member } = server.createScenario().members;
  member.membership.expiresAt = '2030-07-01T16:00:00.000Z';
  await renderApp({ member });
  expectCardText(/Your access ends 1 Jul 2030 18:00/);
});

test('marks the cards as last known while the backend is unreachable', async () => {
  await renderApp({ member: server.createScenario().members.owner });
  server.dropRequests();
  await advanceTime(4);
  expectCardText(/Disarmed.*Last known/);
  expect(screen.queryByText('Online')).toBeNull();
});

test('shows no empty state before the backend has answered', async () => {
  const restoreRequests = server.dropRequests();
  await renderApp({ member: server.createUser() });
  expect(screen.getByText('No connection to Vakta')).toBeOnTheScreen();
  expect(screen.queryByText('No systems yet')).toBeNull();

  restoreRequests();
  await advanceTime(1);
  expect(screen.getByText('No systems yet')).toBeOnTheScreen();
});

test('closes a system and drops its cache when access ends', async () => {
  const scenario = server.createScenario();
  const { storedValues } = await renderApp({ scenario, role: 'arm', route: 'Practice' });
  scenario.updateSystem((system) => {
    system.memberships = system.memberships.filter(({ role }) => role !== 'arm');
  });
  await advanceTime(4);

  expect(await screen.findByText('No systems yet')).toBeOnTheScreen();
  expect(screen.getByText('You no longer have access to this system.')).toBeOnTheScreen();
  expect([...storedValues.values()].join()).not.toContain(scenario.systemId);
});
