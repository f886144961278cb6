/** Inclusive bounds and the default of a numeric setting. */
interface SettingRange {
  min: number;
  max: number;
  default: number;
}

export const ENTRY_DELAY_SEC: SettingRange = { min: 0, max: 240, default: 30 };
export const EXIT_DELAY_SEC: SettingRange = { min: 0, max: 255, default: 60 };
export const SIREN_SEC: SettingRange = { min: 30, max: 900, default: 180 };
export const HOME_RADIUS_M: SettingRange = { min: 100, max: 2000, default: 200 };

export const LATITUDE_DEG = { min: -90, max: 90 };
export const LONGITUDE_DEG = { min: -180, max: 180 };

export const MAX_CONTACT_COUNT = 5;
export const MAX_MEMBER_COUNT = 20;
export const MAX_DEVICE_COUNT = 64;
export const MAX_SCHEDULE_COUNT = 10;
export const MAX_NAME_LENGTH = 60;
export const MAX_MESSAGE_BYTES = 64 * 1024;
export const MAX_SIGNAL_LEVEL = 5;
export const RECENT_EVENT_COUNT = 5;

export const COMMAND_TIMEOUT_SEC = 15;
export const HEARTBEAT_INTERVAL_SEC = 30;
export const OFFLINE_TIMEOUT_SEC = 3 * HEARTBEAT_INTERVAL_SEC;
export const OUTAGE_SMS_DELAY_SEC = 5 * 60;
export const SUPERVISION_CYCLE_SEC = 15 * 60;
export const DEVICE_MISSING_TIMEOUT_SEC = 2 * SUPERVISION_CYCLE_SEC;
export const LEARN_TIMEOUT_SEC = 60;
export const CAMERA_BIND_TIMEOUT_SEC = 120;
export const STATUS_POLL_TIMEOUT_SEC = 3;
export const SENSOR_TEST_TIMEOUT_SEC = 15 * 60;
export const DETECTOR_TEST_TIMEOUT_SEC = 60;

export const LOW_BATTERY_PERCENT = 20;
export const LOW_BATTERY_CLEAR_PERCENT = 25;
export const FROST_TEMPERATURE_C = 5;
export const FROST_CLEAR_TEMPERATURE_C = 7;
