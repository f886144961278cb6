import { Pill, Touchable } from '@vakta/mobile/src/components';
import { waitForTimeout } from '@vakta/mobile/src/tasks/waitForTimeout';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FakePushService } from './fakePushService';
import { NotificationBanner } from './NotificationBanner';

const POLL_INTERVAL_MS = 500;
const BANNER_DURATION_MS = 8000;

async function pollPushes(push: FakePushService, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    // The dev server is unreachable while it restarts; the next poll catches up.
    await push.receivePushes().catch(() => {});
    await waitForTimeout(POLL_INTERVAL_MS, signal);
  }
}

/** Shows each audible notification as a banner, then keeps it in a tray behind a counter. */
export function NotificationOverlay({ push }: { push: FakePushService }) {
  const { top } = useSafeAreaInsets();
  const notifications = useSyncExternalStore(push.addChangeListener, push.getNotifications);
  const [bannerId, setBannerId] = useState<string | null>(null);
  const [isTrayOpen, setIsTrayOpen] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout>;
    const removeListener = push.addArrivalListener(({ id, channel }) => {
      if (channel === 'activity') return;
      setBannerId(id);
      clearTimeout(timer);
      timer = setTimeout(() => setBannerId(null), BANNER_DURATION_MS);
    });
    void pollPushes(push, controller.signal);
    return () => {
      controller.abort();
      clearTimeout(timer);
      removeListener();
    };
  }, [push]);

  function setTrayOpen(isOpen: boolean): void {
    setIsTrayOpen(isOpen);
    setBannerId(null);
  }

  if (notifications.length === 0) return null;
  const visibleNotifications = notifications.filter(({ id }) => isTrayOpen || id === bannerId);
  return (
    <View testID="notification-overlay" style={[styles.overlay, { top }]}>
      <Touchable
        aria-label="Tray"
        aria-expanded={isTrayOpen}
        onPress={() => setTrayOpen(!isTrayOpen)}
        style={styles.counter}
      >
        <Pill icon="bell" label={`× ${notifications.length}`} />
      </Touchable>
      {visibleNotifications.length > 0 && (
        <ScrollView contentContainerStyle={styles.list}>
          {visibleNotifications.map((notification) => (
            <NotificationBanner
              key={notification.id}
              push={push}
              notification={notification}
              onOpen={() => setTrayOpen(false)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: '100%', maxHeight: '80%', pointerEvents: 'box-none' },
  counter: { alignSelf: 'center' },
  list: { gap: 8, paddingHorizontal: 8, paddingTop: 4, paddingBottom: 28 },
});
