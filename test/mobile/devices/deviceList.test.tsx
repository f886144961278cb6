import { screen } from '@testing-library/react-native';
import { groupByRoom } from '../../../mobile/src/screens/devices/groupByRoom';
import { advanceTime, renderApp, server, waitUntilSettled } from '../support';

test('groups rooms regardless of case and spaces, in the alphabet of the language', () => {
  const rooms = ['Övervåning', 'Hall', ' hall ', '', 'ÖVERVÅNING', 'Vind'];
  const groups = groupByRoom(
    rooms.map((room) => ({ room })),
    'sv',
  );
  expect(groups.map(({ room, data }) => [room, data.length])).toEqual([
    ['', 1],
    ['Hall', 2],
    ['Vind', 1],
    ['Övervåning', 2],
  ]);
});

test('shows open, low battery and offline devices and counts them', async () => {
  const scenario = server.createScenario();
  await renderApp({ scenario, route: 'Devices' });
  scenario.panel.emitStatus({
    zones: [
      { zone: 'd-2', open: true },
      { zone: 'd-6', battery: 14 },
      { zone: 'd-5', lastSeenAgeSec: 1800 },
    ],
  });
  await waitUntilSettled();
  expect(screen.getByText('8 of 64 · 3 need attention')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Patio door, Door sensor, Open/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Basement leak, Water detector, Battery 14%/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Smoke detector, Offline/)).toBeOnTheScreen();
});

test('marks sensors but not cameras as last known while the panel is offline', async () => {
  const scenario = server.createScenario({ hasCamera: true });
  scenario.panel.disconnect();
  await advanceTime(90);
  await renderApp({ scenario, route: 'Devices' });
  expect(screen.getByLabelText(/^Front door, Door sensor, Last known, Closed/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Hall camera, Camera, Online/)).toBeOnTheScreen();
});
