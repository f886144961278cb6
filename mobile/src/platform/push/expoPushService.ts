import { ALARM_SOUND_FILE_NAME, type PushChannel, type PushTokenRequest } from '@vakta/core';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { applyTimeout } from '../applyTimeout';
import type { NotificationData, NotificationPermission, PushService } from './pushService';

const CRITICAL_ALERTS_ENTITLEMENT = 'com.apple.developer.usernotifications.critical-alerts';

/** iOS leaves a token request pending for as long as the phone is offline. */
const TOKEN_TIMEOUT_MS = 20_000;

const CHANNELS: Record<PushChannel, Omit<Notifications.NotificationChannelInput, 'name'>> = {
  alarm: {
    importance: Notifications.AndroidImportance.MAX,
    sound: ALARM_SOUND_FILE_NAME,
    // Alarm usage plays at the alarm volume, also while the ringer is muted.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    bypassDnd: true,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    enableVibrate: true,
    vibrationPattern: [0, 800, 200, 800, 200, 800],
  },
  warning: { importance: Notifications.AndroidImportance.HIGH, enableVibrate: true },
  activity: { importance: Notifications.AndroidImportance.LOW, sound: null },
};

async function resolvePermission({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<NotificationPermission> {
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  // On Android the permission can stay granted while the app or one channel is blocked.
  if (status === 'denied') return 'denied';
  const alarmChannel = await Notifications.getNotificationChannelAsync('alarm');
  return alarmChannel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

function toTokenRequest({ type, data }: Notifications.DevicePushToken): PushTokenRequest {
  return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
}

function readData({ request }: Notifications.Notification): NotificationData | null {
  const { data } = request.content;
  const isValid = typeof data?.type === 'string' && typeof data.systemId === 'string';
  return isValid ? (data as unknown as NotificationData) : null;
}

/**
 * Android pushes are FCM data messages, which expo-notifications presents only while the app is
 * in the background. In the foreground it skips the notification handler, so they would be silent.
 */
function presentDataMessage({ request }: Notifications.Notification): void {
  const message = (request.trigger as Notifications.PushNotificationTrigger | null)?.remoteMessage;
  if (!message?.data.channelId || message.notification) return;
  const { title, body, data } = request.content;
  void Notifications.scheduleNotificationAsync({
    identifier: request.identifier,
    content: { title, body, data, sound: true },
    trigger: { channelId: message.data.channelId },
  });
}

export function createExpoPushService(): PushService {
  Notifications.addNotificationReceivedListener(presentDataMessage);
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: readData(notification)?.type !== 'activity',
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => resolvePermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      const allowCriticalAlerts =
        Constants.expoConfig?.ios?.entitlements?.[CRITICAL_ALERTS_ENTITLEMENT] === true;
      return resolvePermission(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true, allowCriticalAlerts },
        }),
      );
    },

    openSettings: () => Linking.openSettings(),

    async configureChannels(names) {
      for (const id of Object.keys(CHANNELS) as PushChannel[]) {
        await Notifications.setNotificationChannelAsync(id, { ...CHANNELS[id], name: names[id] });
      }
    },

    async getToken() {
      const request = Notifications.getDevicePushTokenAsync();
      return toTokenRequest(await applyTimeout(request, TOKEN_TIMEOUT_MS, 'device push token'));
    },

    addTokenListener(listener) {
      // Every token request also emits this event, with an unchanged token.
      let lastToken: unknown;
      const subscription = Notifications.addPushTokenListener((token) => {
        if (token.data !== lastToken) listener(toTokenRequest(token));
        lastToken = token.data;
      });
      return () => subscription.remove();
    },

    addMessageListener(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const data = readData(notification);
        if (data) listener(data);
      });
      return () => subscription.remove();
    },

    addTapListener(listener) {
      const handleResponse = (response: Notifications.NotificationResponse) => {
        // Otherwise the next JavaScript start would read the same tap again.
        Notifications.clearLastNotificationResponse();
        const data = readData(response.notification);
        if (data) listener(data);
        // Android keeps a notification after a tap on its button.
        void Notifications.dismissNotificationAsync(response.notification.request.identifier);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },

    async presentNotification({ id, title, body, actionLabel, data }) {
      const categoryIdentifier = actionLabel && `${data.type}_${data.action}`;
      if (categoryIdentifier) {
        await Notifications.setNotificationCategoryAsync(categoryIdentifier, [
          {
            identifier: 'open',
            buttonTitle: actionLabel,
            options: { opensAppToForeground: true, isAuthenticationRequired: true },
          },
        ]);
      }
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: { ...data },
          sound: true,
          interruptionLevel: 'timeSensitive',
          ...(categoryIdentifier && { categoryIdentifier }),
        },
        trigger: { channelId: 'warning' satisfies PushChannel },
      });
    },

    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
    dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),
  };
}
