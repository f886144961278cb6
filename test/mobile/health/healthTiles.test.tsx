import { screen, within } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp, server, waitUntilSettled } from '../support';

const READINGS_ROUTE = 'GET /systems/:systemId/readings';

async function openDashboard(statusBody = {}, scenarioOptions = {}) {
  const scenario = server.createScenario(scenarioOptions);
  const now = new Date().toISOString();
  server.addRoute(READINGS_ROUTE, () => ({
    from: now,
    to: now,
    bucketSec: 300,
    buckets: [],
    gaps: [],
  }));
  scenario.panel.emitStatus(statusBody);
  await renderApp({ scenario });
  return scenario;
}

test.each([
  [
    'normal',
    'en',
    { battery: 87, signal: 4, tempC: 21.5, mains: true },
    [
      'Battery: 87%.',
      'Signal strength: 4 of 5 bars.',
      'Indoor temperature: 21.5 °C.',
      'Mains power: On.',
    ],
  ],
  [
    'warning',
    'sv',
    { battery: 0, signal: 1, tempC: 0, mains: false },
    [
      'Batteri: 0 %. Lågt.',
      'Signalstyrka: 1 av 5 staplar. Svag.',
      'Temperatur inne: 0,0 °C. Frostrisk.',
      'Elnät: Avbrott.',
    ],
  ],
  [
    'unknown',
    'en',
    { battery: null, signal: null, tempC: null, mains: null },
    ['Battery', 'Signal strength', 'Indoor temperature', 'Mains power'].map(
      (title) => `${title}: No reading.`,
    ),
  ],
])('speaks %s readings in language %s', async (_state, language, statusBody, expectedLabels) => {
  await openDashboard(statusBody, { language });
  for (const label of expectedLabels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test.each([
  ['panel', (scenario) => scenario.panel.disconnect(), 95],
  ['phone', () => server.dropRequests(), 10],
])('marks readings as last known while the %s is offline', async (_source, disconnect, seconds) => {
  disconnect(await openDashboard({ battery: 87 }));
  await advanceTime(seconds);
  await pressButton('Battery: 87%. Last known.');
  expect(screen.getByText(/These values may have changed/)).toBeOnTheScreen();
});

test('keeps the battery warning and the summary until the fault clears at 25%', async () => {
  const { panel } = await openDashboard({ battery: 19 });
  panel.emitStatus({ battery: 24 });
  await advanceTime(4);
  expect(screen.getByLabelText('Battery: 24%. Low.')).toBeOnTheScreen();
  expect(screen.getByTestId('attention-summary')).toHaveTextContent(/Low battery.*Panel · 24%/);

  panel.emitStatus({ battery: 25 });
  await waitUntilSettled();
  expect(screen.getByLabelText('Battery: 25%.')).toBeOnTheScreen();
  expect(screen.queryByTestId('attention-summary')).toBeNull();
});

test('sums up several faults, most urgent first, and lists their sources', async () => {
  await openDashboard({ mains: false, zones: [{ zone: 'd-6', battery: 14 }] });
  expect(screen.getByText('Power cut · Low battery')).toBeOnTheScreen();
  await pressButton(/2 things need attention/);
  expect(screen.getByText('Basement leak · 14%')).toBeOnTheScreen();
});

test('lists a triggered detector until it restores', async () => {
  const { panel, devices } = await openDashboard();
  panel.emitEvent({ zone: devices.waterDetector.zone, code: 'water' });
  await waitUntilSettled();
  expect(screen.getByTestId('attention-summary')).toHaveTextContent(
    /Still detecting water.*Basement leak/,
  );

  panel.emitEvent({ zone: devices.waterDetector.zone, code: 'restore' });
  await waitUntilSettled();
  expect(screen.queryByTestId('attention-summary')).toBeNull();
});

test('lists devices worst first and names those that need a new battery', async () => {
  await openDashboard({ zones: [{ zone: 'd-3', battery: 9 }] });
  await pressButton(/^Battery:/);
  const rows = screen.getAllByTestId('device-reading');
  ['Front door', 'Basement leak', 'Hall motion'].forEach((name, index) =>
    expect(within(rows[index]).getByText(name)).toBeOnTheScreen(),
  );
  expect(screen.getByText('Replace the battery in: Front door.')).toBeOnTheScreen();
});

test('offers a retry when the chart fails to load, and explains an empty period', async () => {
  await openDashboard();
  const restoreRoute = server.dropRequests(READINGS_ROUTE);
  await pressButton(/^Mains power:/);
  restoreRoute();
  await pressButton('Try again');
  expect(screen.getByText(/No readings in this period/)).toBeOnTheScreen();
});
