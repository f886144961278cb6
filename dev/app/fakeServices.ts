import type {
  KeyValueStorage,
  PlatformServices,
} from '@vakta/mobile/src/platform/platformServices';
import type { AppChannel } from './appChannel';
import { createFakeLocationService } from './fakeLocationService';
import { createFakeScannerService } from './fakeScannerService';
import { createFakeSecureStorage } from './fakeSecureStorage';
import { fetchAsset } from './fetchAsset';
import { createFakePushService } from './push/fakePushService';

export interface FakeServiceOptions extends Pick<PlatformServices, 'apiUrl' | 'fetch'> {
  channel: AppChannel;
  /** Holds what the operating system would keep across app starts. */
  storage: KeyValueStorage;
}

/** Stand-ins for the services that a browser lacks. */
export function createFakeServices(options: FakeServiceOptions) {
  return {
    secureStorage: createFakeSecureStorage(options.storage),
    scanner: createFakeScannerService(options.channel),
    push: createFakePushService(options),
    location: createFakeLocationService(options),
    readAsset: fetchAsset,
  } satisfies Partial<PlatformServices>;
}
