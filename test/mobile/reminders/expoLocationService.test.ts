import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { expoLocationService as service } from '../../../mobile/src/platform/location/expoLocationService';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };

beforeEach(() => jest.useFakeTimers().clearAllMocks());

test.each([
  [UNDETERMINED, UNDETERMINED, { permission: 'undetermined', canAskAgain: true }],
  [DENIED, UNDETERMINED, { permission: 'denied', canAskAgain: false }],
  [
    { ...GRANTED, ios: { accuracy: 'full' } },
    DENIED,
    { permission: 'foreground', canAskAgain: false, isPrecise: true },
  ],
  [{ ...GRANTED, ios: { accuracy: 'reduced' } }, GRANTED, { isPrecise: false }],
  [{ ...GRANTED, android: { accuracy: 'coarse' } }, GRANTED, { isPrecise: false }],
  [
    { ...GRANTED, android: { accuracy: 'fine' } },
    GRANTED,
    { permission: 'always', isPrecise: true },
  ],
])('maps foreground %j and background %j', async (foreground, background, expectedAccess) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await service.getAccess()).toMatchObject({ ...expectedAccess, areServicesEnabled: false });
});

test('reports known region states, and ignores errors and the unknown state that iOS calls Exit', async () => {
  const handleReport = jest.fn();
  service.setGeofenceHandler(handleReport);
  const [, runTask] = TaskManager.defineTask.mock.lastCall;
  const { Enter, Exit } = Location.GeofencingEventType;
  const { Inside, Outside, Unknown } = Location.GeofencingRegionState;
  await runTask({ data: null, error: { code: 0, message: 'location unknown' } });
  for (const [eventType, state] of [
    [Exit, Unknown],
    [Enter, Inside],
    [Exit, Outside],
  ]) {
    await runTask({ data: { eventType, region: { identifier: 'home', state } }, error: null });
  }
  expect(handleReport.mock.calls.flat()).toEqual([
    { regionId: 'home', state: 'inside' },
    { regionId: 'home', state: 'outside' },
  ]);
});

test('registers regions under the defined task', async () => {
  service.setGeofenceHandler(jest.fn());
  await service.setGeofenceRegions([{ id: 'home', lat: 59, lng: 18, radiusM: 200 }]);
  expect(Location.startGeofencingAsync).toHaveBeenCalledWith(
    TaskManager.defineTask.mock.lastCall[0],
    [{ identifier: 'home', latitude: 59, longitude: 18, radius: 200 }],
  );
});

test.each([true, false])(
  'stops by unregistering only a registered task (%s)',
  async (isRegistered) => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);
    await service.setGeofenceRegions([]);
    expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledTimes(Number(isRegistered));
    expect(Location.startGeofencingAsync).not.toHaveBeenCalled();
    expect(Location.stopGeofencingAsync).not.toHaveBeenCalled();
  },
);

test('returns a position, or rejects after 20 s without a fix', async () => {
  Location.getCurrentPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 59, longitude: 18, accuracy: 9 },
  });
  expect(await service.getCurrentPosition()).toEqual({ lat: 59, lng: 18, accuracyM: 9 });

  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const position = service.getCurrentPosition();
  jest.advanceTimersByTime(20_000);
  await expect(position).rejects.toThrow('no position within 20000 ms');
});

test("opens Android's location settings while location services are off", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  await service.openSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  await service.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
