import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import { createStoredSession, STORED_STATE_KEY } from '../../support/storedSession';
import { advanceTime, pressButton, server, waitUntilSettled } from '../support';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => {
  const bugsnag = { apiKey: 'a'.repeat(32), notifyUrl: 'https://127.0.0.1/crash-reports' };
  const expoConfig = { version: '1.0.0', extra: { apiUrl: 'https://127.0.0.1', bugsnag } };
  return { ...jest.requireActual('expo-constants'), __esModule: true, default: { expoConfig } };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-location');
jest.mock('expo-notifications');
jest.mock('expo-secure-store');
jest.mock('expo-task-manager');

const HOME = { homeLat: 59.3, homeLng: 18.1, homeRadiusM: 200 };
const PERMISSION = { granted: true, ios: { accuracy: 'full' } };

/** A signed-in phone at home, with every permission and the leave reminder. */
async function preparePhone({ members: { owner }, systemId }, regionId) {
  const storedState = new Map(createStoredSession(owner, systemId)).get(STORED_STATE_KEY);
  const reminders = JSON.stringify({
    bySystemId: { [systemId]: { leave: { isEnabled: true }, return: { isEnabled: false } } },
    regions: { [regionId]: { systemId, state: 'inside' } },
  });
  await AsyncStorage.setItem(
    STORED_STATE_KEY,
    JSON.stringify({ ...JSON.parse(storedState), reminders }),
  );
  SecureStore.getItemAsync.mockImplementation(async (key) =>
    key === 'sessionToken' ? owner.token : null,
  );
  Location.getForegroundPermissionsAsync.mockResolvedValue(PERMISSION);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(PERMISSION);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Notifications.getPermissionsAsync.mockResolvedValue(PERMISSION);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'device-token' });
  globalThis.fetch = server.fetch;
}

test('the production entry serves a geofence event without a view, then arms from the reminder', async () => {
  const scenario = server.createScenario();
  scenario.updateSystem((system) => Object.assign(system.fields, HOME));
  const regionId = [scenario.systemId, ...Object.values(HOME)].join(':');
  await preparePhone(scenario, regionId);
  AppState.currentState = 'background';

  jest.requireActual('../../../mobile/index');
  // Both must be registered while the entry module evaluates.
  const [[, runGeofenceTask]] = TaskManager.defineTask.mock.calls;
  const [[RootComponent]] = registerRootComponent.mock.calls;

  const region = { identifier: regionId, state: Location.GeofencingRegionState.Outside };
  await Promise.all([runGeofenceTask({ data: { region } }), waitUntilSettled()]);
  const [[reminder]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(reminder.content.data).toMatchObject({ action: 'arm', systemId: scenario.systemId });
  expect(server.getRequests()).toMatchObject([
    { line: `GET /systems/${scenario.systemId}/status` },
  ]);

  AppState.currentState = 'active';
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  render(<RootComponent />);
  await pressButton('Settings', 'tab');
  const [[emitTap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  await act(async () => emitTap({ notification: { request: reminder } }));
  await pressButton(/^Away/, 'radio');
  await advanceTime(1);

  expect(screen.getByTestId('exit-delay')).toBeVisible();
  expect(server.getRequests('PUT /me/push-token')).toMatchObject([
    { body: { token: 'device-token', platform: 'ios' } },
  ]);
  expect(Location.startGeofencingAsync.mock.lastCall[1]).toMatchObject([{ identifier: regionId }]);
  expect(server.getRequests('POST /crash-reports')).toEqual([]);
});
