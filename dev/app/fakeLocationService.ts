import { getDistanceM } from '@vakta/mobile/src/map/mapCamera';
import {
  hasLocationPermission,
  type Coordinates,
  type GeofenceRegion,
  type GeofenceReport,
  type LocationAccess,
  type LocationService,
} from '@vakta/mobile/src/platform/location/locationService';
import { SITE_FIXTURES } from '../server/scenarios/sites';
import type { FakeServiceOptions } from './fakeServices';

const STORAGE_KEY = 'fake-location';
const ACCURACY_M = 12;

interface PhoneState {
  position: Coordinates;
  access: LocationAccess;
  regions: GeofenceRegion[];
}

/** The operating system's part of location: permission prompts, the position and region monitoring. */
export function createFakeLocationService({
  channel,
  storage,
}: FakeServiceOptions): LocationService {
  const phone: PhoneState = {
    position: { lat: SITE_FIXTURES.home.homeLat, lng: SITE_FIXTURES.home.homeLng },
    access: {
      permission: 'undetermined',
      canAskAgain: true,
      isPrecise: true,
      areServicesEnabled: true,
    },
    regions: [],
  };
  const restoration = storage
    .getItem(STORAGE_KEY)
    .then((text) => Object.assign(phone, JSON.parse(text ?? '{}')));
  // Not stored: like a phone, the fake reports every region again at each process start.
  const reportedStates = new Map<string, GeofenceReport['state']>();
  let handleReport: ((report: GeofenceReport) => Promise<void>) | undefined;

  function reportRegionStates(): void {
    if (phone.access.permission !== 'always' || !phone.access.areServicesEnabled) return;
    for (const region of phone.regions) {
      const state = getDistanceM(phone.position, region) <= region.radiusM ? 'inside' : 'outside';
      if (reportedStates.get(region.id) === state) continue;
      reportedStates.set(region.id, state);
      void handleReport?.({ regionId: region.id, state });
    }
  }

  async function updatePhone(
    changes: Partial<Omit<PhoneState, 'access'>>,
    access: Partial<LocationAccess> = {},
  ): Promise<void> {
    await restoration;
    Object.assign(phone, changes, { access: { ...phone.access, ...access } });
    if (changes.regions) reportedStates.clear();
    reportRegionStates();
    await storage.setItem(STORAGE_KEY, JSON.stringify(phone));
  }

  channel.addListener('move_phone', ({ lat, lng }) => void updatePhone({ position: { lat, lng } }));
  channel.addListener('set_location_access', ({ access }) => {
    const promptState = access.permission && { canAskAgain: access.permission === 'undetermined' };
    void updatePhone({}, { ...promptState, ...access });
  });

  return {
    getAccess: () => restoration.then(() => phone.access),
    async requestPermission(permission) {
      await restoration;
      if (phone.access.canAskAgain && phone.access.permission !== 'always') {
        await updatePhone({}, { permission });
      }
      return phone.access;
    },
    async getCurrentPosition() {
      await restoration;
      if (!hasLocationPermission(phone.access) || !phone.access.areServicesEnabled) {
        throw new Error(`position is unavailable with access ${JSON.stringify(phone.access)}`);
      }
      return { ...phone.position, accuracyM: ACCURACY_M };
    },
    setGeofenceRegions: (regions) => updatePhone({ regions }),
    setGeofenceHandler(handler) {
      handleReport = handler;
      void restoration.then(reportRegionStates);
    },
    openSettings: async () => console.info('Change the location permission in the dev console.'),
  };
}
