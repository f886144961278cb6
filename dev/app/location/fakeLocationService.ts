import type { LocationService } from '@vakta/mobile/src/platform/location/locationService';
import type { FakeServiceOptions } from '../fakeServices';

export function createFakeLocationService(_options: FakeServiceOptions) {
  return {} as LocationService;
}
