import type { PushService } from '@vakta/mobile/src/platform/push/pushService';
import type { FakeServiceOptions } from '../fakeServices';

export function createFakePushService(_options: FakeServiceOptions) {
  return {} as PushService;
}

export type FakePushService = ReturnType<typeof createFakePushService>;
