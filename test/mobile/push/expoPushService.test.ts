import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { createExpoPushService } from '../../../mobile/src/platform/push/expoPushService';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-notifications');
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const ALARM_DATA = { type: 'alarm', systemId: 'system', deviceId: 'device', eventId: 'event' };
const createNotification = (data) => ({ request: { identifier: 'id', content: { data } } });

let push;
beforeEach(() => {
  jest.resetAllMocks();
  push = createExpoPushService();
});

test('creates an alarm channel with its own sound, an audible and a quiet channel', async () => {
  await push.configureChannels({ alarm: 'Larm', warning: 'Varningar', activity: 'Händelser' });
  const { MAX, HIGH, LOW } = Notifications.AndroidImportance;
  expect(Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls)).toMatchObject({
    alarm: {
      name: 'Larm',
      importance: MAX,
      sound: 'alarm.wav',
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    },
    warning: { name: 'Varningar', importance: HIGH },
    activity: { name: 'Händelser', importance: LOW, sound: null },
  });
});

test.each([
  [{ granted: true }, 'MAX', 'granted'],
  [{ granted: true }, 'NONE', 'denied'],
  [{ granted: true, status: 'denied' }, 'MAX', 'denied'],
  [{ granted: false, canAskAgain: true }, 'MAX', 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'MAX', 'denied'],
])(
  'maps permission %j with alarm channel importance %s to %s',
  async (response, importance, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance[importance],
    });
    expect(await push.getPermission()).toBe(expected);
  },
);

test.each([true, false])(
  'sets allowCriticalAlerts to the entitlement value %s',
  async (isEntitled) => {
    Constants.expoConfig = {
      ios: {
        entitlements: { 'com.apple.developer.usernotifications.critical-alerts': isEntitled },
      },
    };
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
    await push.requestPermission();
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: isEntitled },
    });
  },
);

test('returns the device token without contacting the hosted push service', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token-1' });
  expect(await push.getToken()).toEqual({ token: 'token-1', platform: 'ios' });
  expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
});

test('rejects a token request that stays pending', async () => {
  jest.useFakeTimers();
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));
  const request = push.getToken();
  jest.runAllTimers();
  await expect(request).rejects.toThrow('no device push token');
});

test('reports each distinct token once', () => {
  const listener = jest.fn();
  push.addTokenListener(listener);
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;
  for (const data of ['token-1', 'token-1', 'token-2']) emitToken({ type: 'android', data });
  expect(listener.mock.calls.map(([{ token }]) => token)).toEqual(['token-1', 'token-2']);
});

test.each([
  ['alarm', true],
  ['activity', false],
])('shows type %s in the foreground with shouldPlaySound %s', async (type, shouldPlaySound) => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification(createNotification({ ...ALARM_DATA, type }))).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound,
  });
});

describe('a notification that arrives in the foreground', () => {
  const content = { title: 'Fire alarm', body: 'Kitchen', data: ALARM_DATA };
  const remoteMessage = { data: { channelId: 'alarm' }, notification: null };

  function emitNotification(trigger) {
    for (const [listener] of Notifications.addNotificationReceivedListener.mock.calls) {
      listener({ request: { identifier: 'tag', content, trigger } });
    }
  }

  test('is presented on its channel if it is an FCM data message', () => {
    emitNotification({ type: 'push', remoteMessage });
    expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
      [
        {
          identifier: 'tag',
          content: { ...content, sound: true },
          trigger: { channelId: 'alarm' },
        },
      ],
    ]);
  });

  test.each([
    { type: 'push', payload: {} },
    { type: 'push', remoteMessage: { ...remoteMessage, notification: {} } },
    { type: 'channel', channelId: 'alarm' },
    null,
  ])('is left to the notification handler with trigger %j', (trigger) => {
    emitNotification(trigger);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

test('reports the launch tap, clears it, and ignores a tap without a system', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: createNotification(ALARM_DATA),
  });
  const listener = jest.fn();
  push.addTapListener(listener);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();

  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  const faultData = { type: 'fault', systemId: 'system' };
  for (const data of [undefined, { type: 'alarm' }, faultData]) {
    emitResponse({ notification: createNotification(data) });
  }
  expect(listener.mock.calls).toEqual([[ALARM_DATA], [faultData]]);
});

test('presents a reminder on the warning channel with a button that opens the unlocked app', async () => {
  const data = { type: 'reminder', systemId: 'system', action: 'arm' };
  await push.presentNotification({
    id: 'leave',
    title: 'Title',
    body: 'Body',
    actionLabel: 'Arm',
    data,
  });
  const [categoryIdentifier, actions] = Notifications.setNotificationCategoryAsync.mock.lastCall;
  expect(actions).toMatchObject([
    { buttonTitle: 'Arm', options: { opensAppToForeground: true, isAuthenticationRequired: true } },
  ]);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    {
      identifier: 'leave',
      content: { data, categoryIdentifier },
      trigger: { channelId: 'warning' },
    },
  ]);
});
