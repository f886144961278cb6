import { object, type InferType } from 'yup';
import { MAX_SIGNAL_LEVEL } from '../limits';
import { createIntegerField, createRule, createStringField, createTextField } from '../validation';

export const CAMERA_PATH = '/camera/v1';
export const STREAM_URL_LIFETIME_SEC = 600;

// The serial is the user name in HTTP Basic authentication, so it cannot contain a colon.
const CAMERA_SERIAL_PATTERN = /^[A-Z0-9._-]{1,64}$/;

/** Returns the upper-case serial, or null if `input` is not a camera serial. */
export function normalizeCameraSerial(input: string): string | null {
  const serial = input.trim().toUpperCase();
  return CAMERA_SERIAL_PATTERN.test(serial) ? serial : null;
}

export const cameraBindRequestSchema = object({
  bindToken: createTextField(128).required(),
  serial: createStringField((value) => normalizeCameraSerial(value) ?? value)
    .test(
      createRule<string>(
        'invalid',
        'have at most 64 letters, digits, dots, dashes or underscores',
        (value) => value === '' || normalizeCameraSerial(value) !== null,
      ),
    )
    .required(),
});
export type CameraBindRequest = InferType<typeof cameraBindRequestSchema>;

export interface CameraBinding {
  deviceId: string;
  secret: string;
  publishUrl: string;
}

export const cameraHeartbeatSchema = object({
  signal: createIntegerField({ min: 0, max: MAX_SIGNAL_LEVEL }).nullable().default(null),
});

export interface CameraStream {
  /** An HLS playlist. The URL carries its own authorization. */
  url: string;
  expiresAt: string;
}
