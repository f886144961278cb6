import type { PushChannel, PushData, PushTokenRequest } from '@vakta/core';

/** `denied` can be changed only in the phone's settings. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

interface ReminderData {
  type: 'reminder';
  systemId: string;
  action: 'arm' | 'disarm';
}

export type NotificationData = PushData | ReminderData;

interface LocalNotification {
  /** Replaces a presented notification with the same id. */
  id: string;
  title: string;
  body: string;
  /** Adds a button that has the same effect as a tap on the notification. */
  actionLabel?: string;
  data: ReminderData;
}

type RemoveListener = () => void;

export interface PushService {
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  /** Shows the operating system's prompt. */
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the app's page in the phone's settings. */
  openSettings(): Promise<void>;
  /** Creates or renames the Android notification channels. */
  configureChannels(names: Record<PushChannel, string>): Promise<void>;
  /** Rejects when the phone cannot register with its push transport. */
  getToken(): Promise<PushTokenRequest>;
  addTokenListener(listener: (token: PushTokenRequest) => void): RemoveListener;
  /** Reports notifications that arrive while the app is in the foreground. */
  addMessageListener(listener: (data: NotificationData) => void): RemoveListener;
  /** Reports each tap once, starting with the tap that launched the app. */
  addTapListener(listener: (data: NotificationData) => void): RemoveListener;
  presentNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  dismissAllNotifications(): Promise<void>;
}
