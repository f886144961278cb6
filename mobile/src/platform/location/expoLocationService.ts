import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { applyTimeout } from '../applyTimeout';
import type { GeofenceState, LocationAccess, LocationService } from './locationService';

const GEOFENCE_TASK_NAME = 'vakta-geofence';
const POSITION_TIMEOUT_MS = 20_000;

function getGeofenceState({ state }: Location.LocationRegion): GeofenceState | null {
  if (state === Location.GeofencingRegionState.Inside) return 'inside';
  return state === Location.GeofencingRegionState.Outside ? 'outside' : null;
}

async function getAccess(): Promise<LocationAccess> {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  const grantedLevel = background.granted ? 'always' : 'foreground';
  const refusal = foreground.status === 'undetermined' ? 'undetermined' : 'denied';
  return {
    permission: foreground.granted ? grantedLevel : refusal,
    canAskAgain: (foreground.granted ? background : foreground).canAskAgain,
    isPrecise: foreground.ios?.accuracy === 'full' || foreground.android?.accuracy === 'fine',
    areServicesEnabled,
  };
}

export const expoLocationService: LocationService = {
  getAccess,

  async requestPermission(level) {
    if (level === 'always') await Location.requestBackgroundPermissionsAsync();
    else await Location.requestForegroundPermissionsAsync();
    return getAccess();
  },

  async getCurrentPosition() {
    const request = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    const { coords } = await applyTimeout(request, POSITION_TIMEOUT_MS, 'position');
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  },

  async setGeofenceRegions(regions) {
    if (regions.length > 0) {
      await Location.startGeofencingAsync(
        GEOFENCE_TASK_NAME,
        regions.map(({ id, lat, lng, radiusM }) => ({
          identifier: id,
          latitude: lat,
          longitude: lng,
          radius: radiusM,
        })),
      );
    } else if (await TaskManager.isTaskRegisteredAsync(GEOFENCE_TASK_NAME)) {
      // On Android, stopGeofencingAsync throws once the permission is revoked.
      await TaskManager.unregisterTaskAsync(GEOFENCE_TASK_NAME);
    }
  },

  setGeofenceHandler(handleReport) {
    TaskManager.defineTask<{ region: Location.LocationRegion }>(
      GEOFENCE_TASK_NAME,
      async ({ data, error }) => {
        // A monitoring error carries no region. The next foreground registers the regions again.
        if (error) return;
        // iOS gives the unknown state the event type Exit, so `eventType` is not used.
        const state = getGeofenceState(data.region);
        const regionId = data.region.identifier;
        if (state && regionId) await handleReport({ regionId, state });
      },
    );
  },

  async openSettings() {
    // iOS has no public link to its Location Services page.
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  },
};
