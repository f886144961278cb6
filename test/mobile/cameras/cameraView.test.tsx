import { act, screen } from '@testing-library/react-native';
import { VaktaError } from '@vakta/core';
import { activePlayers } from 'expo-video';
import { advanceTime, pressButton, renderApp, server, waitUntilSettled } from '../support';

const STREAM_ROUTE = 'GET /systems/:systemId/devices/:deviceId/stream';
const INTERRUPTED_TEXT = 'No picture from the camera. Trying again…';

const getPlayer = () => [...activePlayers][0];
const emitPlayerEvent = (name, event = {}) => act(() => getPlayer().emit(name, event));
const startPlayback = () => emitPlayerEvent('statusChange', { status: 'readyToPlay' });

async function openCamera({
  lifetimeSec = 600,
  scenario = server.createScenario({ hasCamera: true }),
} = {}) {
  let urlCount = 0;
  server.addRoute(STREAM_ROUTE, () => ({
    url: `stream-${++urlCount}`,
    expiresAt: new Date(Date.now() + lifetimeSec * 1000),
  }));
  const app = await renderApp({ scenario, role: 'viewer', route: 'Camera' });
  await startPlayback();
  return app;
}

test('plays muted until the sound is turned on', async () => {
  await openCamera();
  expect(screen.getByText('Live')).toBeOnTheScreen();
  expect(getPlayer().play).toHaveBeenCalled();
  expect(getPlayer().muted).toBe(true);
  await pressButton('Turn sound on');
  expect(getPlayer().muted).toBe(false);
});

test('switches to a fresh URL before the old one expires', async () => {
  await openCamera({ lifetimeSec: 80 });
  await advanceTime(10);
  expect(getPlayer().uri).toBe('stream-1');
  for (let step = 0; step < 10 && getPlayer().uri === 'stream-1'; step++) await advanceTime(5);
  expect(getPlayer().uri).toBe('stream-2');
});

test.each([
  ['fails', 'statusChange', { status: 'error' }, 0],
  ['ends', 'playToEnd', {}, 0],
  ['stalls', 'statusChange', { status: 'loading' }, 15],
])('stops showing Live and reconnects when the stream %s', async (_case, name, event, delaySec) => {
  await openCamera();
  await emitPlayerEvent(name, event);
  expect(screen.queryByText('Live')).toBeNull();
  await advanceTime(delaySec);
  expect(screen.getByText(INTERRUPTED_TEXT)).toBeOnTheScreen();

  await advanceTime(6);
  expect(getPlayer().uri).toBe('stream-2');
  await startPlayback();
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('releases the player in the background and resumes with a fresh URL', async () => {
  const app = await openCamera();
  await act(async () => app.setForeground(false));
  await waitUntilSettled();
  expect(activePlayers.size).toBe(0);
  await act(async () => app.setForeground(true));
  await waitUntilSettled();
  expect(getPlayer().uri).toBe('stream-2');
});

test('Reconnect replaces the player', async () => {
  await openCamera();
  await pressButton('Reconnect');
  expect([...activePlayers].map(({ uri }) => uri)).toEqual(['stream-2']);
});

test('does not show the camera as online while the backend is unreachable', async () => {
  await openCamera();
  expect(screen.getByText('Online')).toBeOnTheScreen();
  server.dropRequests();
  await advanceTime(10);
  expect(screen.queryByText('Online')).toBeNull();
  expect(screen.getByText('Status unknown')).toBeOnTheScreen();
});

test('shows Offline before the next poll when the stream request reports camera_offline', async () => {
  const scenario = server.createScenario({ hasCamera: true });
  let system;
  scenario.updateSystem((storedSystem) => (system = storedSystem));
  await openCamera({ scenario });
  // Availability is derived from time, so it changes without a new version.
  system.state.devices.find(({ kind }) => kind === 'camera').online = false;
  server.addRoute(STREAM_ROUTE, () => {
    throw new VaktaError('camera_offline', 'camera is offline');
  });
  await pressButton('Reconnect');
  expect(screen.queryByText('Online')).toBeNull();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
