import { object, type InferType } from 'yup';
import { createEnumField, createTextField } from '../validation';

const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** Also the ids of the Android notification channels. */
export type PushChannel = 'alarm' | 'warning' | 'activity';

export const ALARM_SOUND_FILE_NAME = 'alarm.wav';

export interface PushData {
  type:
    | 'alarm'
    | 'emergency'
    | 'entry_delay'
    | 'resolved'
    | 'fault'
    | 'activity'
    | 'test'
    | 'invitation';
  systemId: string;
  deviceId?: string;
  /** The incident's id for `alarm`, `emergency` and `resolved`. */
  eventId?: string;
}

export const pushTokenSchema = object({
  token: createTextField(512).required(),
  platform: createEnumField(PUSH_PLATFORMS).required(),
});
export type PushTokenRequest = InferType<typeof pushTokenSchema>;
