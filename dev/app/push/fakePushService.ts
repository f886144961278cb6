import type { PushChannel } from '@vakta/core';
import type {
  NotificationData,
  NotificationPermission,
  PushService,
} from '@vakta/mobile/src/platform/push/pushService';
import type { SentMessage } from '../../controlApi';
import type { FakeServiceOptions } from '../fakeServices';

export interface PresentedNotification {
  id: string;
  title: string;
  body: string;
  actionLabel?: string;
  channel: PushChannel;
  data: NotificationData;
}

/** What the operating system keeps across app starts. */
interface PhoneState {
  token: string;
  permission: NotificationPermission;
  isRegistrationFailing: boolean;
  lastMessageId: string | null;
  /** Newest first. */
  notifications: PresentedNotification[];
  launchTap: NotificationData | null;
}

const STORAGE_KEY = 'fake-push';
const MAX_NOTIFICATION_COUNT = 20;

function createListenerSet<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emitValue: (value: Value) => listeners.forEach((listener) => listener(value)),
    addListener(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A notification tray that receives what the dev server's fake push gateway sent. */
export function createFakePushService({ channel, storage, apiUrl, fetch }: FakeServiceOptions) {
  const taps = createListenerSet<NotificationData>();
  const arrivals = createListenerSet<PresentedNotification>();
  const changes = createListenerSet<void>();
  let state: PhoneState = {
    token: `phone-${Math.random().toString(36).slice(2)}`,
    permission: 'granted',
    isRegistrationFailing: false,
    lastMessageId: null,
    notifications: [],
    launchTap: null,
  };

  async function updateState(getChanges: () => Partial<PhoneState>): Promise<void> {
    await restoration;
    state = { ...state, ...getChanges() };
    changes.emitValue();
    await storage.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  const restoration = storage.getItem(STORAGE_KEY).then(async (json) => {
    if (json) state = JSON.parse(json) as PhoneState;
    else await storage.setItem(STORAGE_KEY, JSON.stringify(state));
    changes.emitValue();
  });

  channel.addListener(
    'set_notification_permission',
    ({ permission }) => void updateState(() => ({ permission })),
  );
  channel.addListener(
    'set_push_registration',
    ({ isFailing }) => void updateState(() => ({ isRegistrationFailing: isFailing })),
  );

  const listOtherNotifications = (id: string) =>
    state.notifications.filter((other) => other.id !== id);
  const dismissNotification = (id: string) =>
    updateState(() => ({ notifications: listOtherNotifications(id) }));
  const getPermission = () => restoration.then(() => state.permission);

  async function showNotification(notification: PresentedNotification): Promise<void> {
    if ((await getPermission()) !== 'granted') return;
    await updateState(() => ({
      notifications: [notification, ...listOtherNotifications(notification.id)].slice(
        0,
        MAX_NOTIFICATION_COUNT,
      ),
    }));
    arrivals.emitValue(notification);
  }

  const service: PushService = {
    getPermission,
    async requestPermission() {
      await updateState(() =>
        state.permission === 'undetermined' ? { permission: 'granted' } : {},
      );
      return state.permission;
    },
    // The console's controls stand in for the phone's settings, and a browser has no channels.
    openSettings: async () => {},
    configureChannels: async () => {},
    async getToken() {
      await restoration;
      if (state.isRegistrationFailing) throw new Error('push registration is set to fail');
      return { token: state.token, platform: 'android' };
    },
    addTokenListener: () => () => {},
    addMessageListener: (listener) => arrivals.addListener(({ data }) => listener(data)),
    addTapListener(listener) {
      void updateState(() => {
        if (state.launchTap) listener(state.launchTap);
        return { launchTap: null };
      });
      return taps.addListener(listener);
    },
    presentNotification: (notification) =>
      showNotification({ ...notification, channel: 'warning' }),
    dismissNotification,
    dismissAllNotifications: () => updateState(() => ({ notifications: [] })),
  };

  return {
    ...service,
    /** Delivers a scripted notification without the dev server. */
    showNotification,
    getNotifications: () => state.notifications,
    addChangeListener: changes.addListener,
    addArrivalListener: arrivals.addListener,

    async tapNotification({ id, data }: PresentedNotification): Promise<void> {
      taps.emitValue(data);
      await dismissNotification(id);
    },

    /** Stores the tap for the next app start, as the operating system does for a closed app. */
    storeLaunchTap: ({ id, data }: PresentedNotification) =>
      updateState(() => ({ launchTap: data, notifications: listOtherNotifications(id) })),

    /** Shows the pushes that were sent to this phone's token since the last call. */
    async receivePushes(): Promise<void> {
      await restoration;
      const response = await fetch(`${apiUrl}/dev/messages?recipient=${state.token}`);
      const { items } = (await response.json()) as { items: SentMessage[] };
      const lastIndex = items.findIndex(({ id }) => id === state.lastMessageId);
      for (const { id, text, data, pushChannel = 'alarm' } of items.slice(lastIndex + 1)) {
        const [title = '', ...bodyLines] = text.split('\n');
        if (data) {
          await showNotification({
            id,
            title,
            body: bodyLines.join('\n'),
            channel: pushChannel,
            data,
          });
        }
        await updateState(() => ({ lastMessageId: id }));
      }
    },
  };
}

export type FakePushService = ReturnType<typeof createFakePushService>;
