import { array, boolean, lazy, mixed, object } from 'yup';
import { MAX_DEVICE_COUNT, MAX_SIGNAL_LEVEL } from '../limits';
import {
  createEnumField,
  createIntegerField,
  createNumberField,
  createRule,
  createStringField,
  createTextField,
  createValidationError,
  normalizeSerial,
  parseInput,
} from '../validation';
import { SENSOR_KINDS } from './devices';
import { PANEL_EVENT_CODES, type PanelMessage } from './panelProtocol';
import { ARM_MODES } from './systems';

const MAX_ID_LENGTH = 64;
const MAX_REASON_LENGTH = 200;
const NON_NEGATIVE_RANGE = { min: 0, max: Number.MAX_SAFE_INTEGER };
// Only the form is checked: `ts` drives no deadline, and a wrong clock must not cost an alarm.
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d[\d:.,Z+-]{0,20}$/i;

const zoneField = createTextField(MAX_ID_LENGTH).required();
const textIdField = createTextField(MAX_ID_LENGTH);
const numericIdField = createNumberField(NON_NEGATIVE_RANGE);

const readingFields = {
  battery: createIntegerField({ min: 0, max: 100 }).nullable(),
  signal: createIntegerField({ min: 0, max: MAX_SIGNAL_LEVEL }).nullable(),
  tempC: createNumberField({ min: -100, max: 200 }).nullable(),
};

const envelopeSchema = object({
  serial: createStringField().required(),
  ts: mixed<string | number>()
    .required()
    .test(
      createRule<unknown>('invalid', 'be an ISO 8601 time or Unix milliseconds', (value) =>
        typeof value === 'string' ? ISO_TIME_PATTERN.test(value) : Number.isFinite(value),
      ),
    ),
  id: lazy((value: unknown) => (typeof value === 'number' ? numericIdField : textIdField)),
  type: createStringField().oneOf(['status', 'event', 'ack']).required(),
});

const statusBodySchema = object({
  ...readingFields,
  mains: boolean().nullable(),
  arm: createEnumField(ARM_MODES),
  zones: array(
    object({
      zone: zoneField,
      open: boolean(),
      ...readingFields,
      lastSeenAgeSec: createNumberField(NON_NEGATIVE_RANGE),
    }),
  ).max(MAX_DEVICE_COUNT),
});

const eventBodySchema = object({
  zone: zoneField,
  code: createEnumField(PANEL_EVENT_CODES).required(),
  kind: createEnumField(SENSOR_KINDS),
  replayed: boolean(),
});

const ackBodySchema = object({
  commandId: textIdField.required(),
  ok: boolean().required(),
  reason: createTextField(MAX_REASON_LENGTH),
});

const SCHEMA_BY_TYPE = new Map<unknown, typeof envelopeSchema>(
  Object.entries({ status: statusBodySchema, event: eventBodySchema, ack: ackBodySchema }).map(
    ([type, body]) => [type, envelopeSchema.shape({ body: body.default(undefined).required() })],
  ),
);

/** Validates a parsed frame from the panel that authenticated as `serial`. */
export function parsePanelMessage(frame: unknown, serial: string): PanelMessage {
  const type = (frame as { type?: unknown } | null)?.type;
  const message = parseInput(SCHEMA_BY_TYPE.get(type) ?? envelopeSchema, frame) as PanelMessage;
  if (message.serial !== serial && normalizeSerial(message.serial) !== serial) {
    throw createValidationError([
      { field: 'serial', rule: 'serial', message: `serial must be ${serial}, as authenticated` },
    ]);
  }
  return message;
}
