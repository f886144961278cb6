import type { FakePushService } from './fakePushService';

export function NotificationOverlay(_props: { push: FakePushService }) {
  return null;
}
