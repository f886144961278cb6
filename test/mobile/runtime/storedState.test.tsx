import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { STORED_STATE_KEY, STORED_TOKEN_KEY } from '../../support/storedSession';
import { pressButton, renderApp, server } from '../support';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');
const fixtureNames = readdirSync(FIXTURE_DIRECTORY).filter((name) =>
  name.startsWith('storedState'),
);

function openStoredState(serializedState) {
  server.dropRequests();
  const storedValues = new Map([
    [STORED_TOKEN_KEY, 'token'],
    [STORED_STATE_KEY, serializedState],
  ]);
  return renderApp({ storedValues });
}

test.each(fixtureNames)('opens %s without a connection', async (fixtureName) => {
  const slices = JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, fixtureName), 'utf8'));
  // redux-persist serializes each slice separately.
  const entries = Object.entries(slices).map(([name, slice]) => [name, JSON.stringify(slice)]);
  const { services } = await openStoredState(JSON.stringify(Object.fromEntries(entries)));

  const dashboard = screen.getByTestId('dashboard-screen');
  for (const text of [/Villa Ekbacken/, /Senast känt/, /Larmat hemma/, /Brandlarm/]) {
    expect(dashboard).toHaveTextContent(text);
  }
  await pressButton('Enheter', 'tab');
  expect(screen.getByText('Front door')).toBeOnTheScreen();
  expect(services.crashReporter.reportError).not.toHaveBeenCalled();
});

test('has a fixture for the current version', async () => {
  const { runtime } = await renderApp();
  expect(fixtureNames).toContain(`storedStateV${runtime.store.getState()._persist.version}.json`);
});

test('opens signed out when the stored state is corrupt', async () => {
  const logSpy = jest.spyOn(console, 'log').mockImplementation();
  await openStoredState('{"session":"{\\"us');
  logSpy.mockRestore();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
