import {
  Button,
  Card,
  IconButton,
  Inline,
  Logo,
  Stack,
  Text,
  Touchable,
} from '@vakta/mobile/src/components';
import { reloadAppAsync } from 'expo';
import type { FakePushService, PresentedNotification } from './fakePushService';

interface NotificationBannerProps {
  push: FakePushService;
  notification: PresentedNotification;
  onOpen: () => void;
}

export function NotificationBanner({ push, notification, onOpen }: NotificationBannerProps) {
  const { id, title, body, actionLabel } = notification;

  function openNotification(): void {
    onOpen();
    void push.tapNotification(notification);
  }

  async function openFromColdStart(): Promise<void> {
    await push.storeLaunchTap(notification);
    await reloadAppAsync();
  }

  return (
    <Card
      testID="notification"
      gap={4}
      style={{ padding: 10, boxShadow: '0 6px 24px rgba(12, 12, 24, 0.28)' }}
    >
      <Inline gap={0}>
        <Touchable aria-label={`${title}. ${body}`} onPress={openNotification} style={{ flex: 1 }}>
          <Inline gap={8}>
            <Logo size={32} />
            <Stack gap={0} isFlexible>
              <Text variant="secondaryStrong" numberOfLines={1}>
                {title}
              </Text>
              <Text variant="secondary" numberOfLines={2}>
                {body}
              </Text>
            </Stack>
          </Inline>
        </Touchable>
        <IconButton icon="power" label="Tap with the app closed" onPress={openFromColdStart} />
        <IconButton icon="x" label="Dismiss" onPress={() => push.dismissNotification(id)} />
      </Inline>
      {!!actionLabel && (
        <Button label={actionLabel} variant="tinted" isCompact onPress={openNotification} />
      )}
    </Card>
  );
}
