import {
  ARM_MODES,
  createValidationError,
  MAX_DEVICE_COUNT,
  MAX_SIGNAL_LEVEL,
  normalizeSerial,
  PANEL_EVENT_CODES,
  SENSOR_KINDS,
  type FieldIssue,
  type PanelMessage,
} from '@vakta/core';
import { z } from 'zod';
import {
  booleanSchema,
  createEnumSchema,
  createNumberSchema,
  createTextSchema,
} from './frameFields';

const MAX_ID_LENGTH = 64;
const MAX_REASON_LENGTH = 200;
// Only the form is checked: `ts` drives no deadline, and a wrong clock must not cost an alarm.
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d[\d:.,Z+-]{0,20}$/i;
const TIME_ERROR = 'must be an ISO 8601 time or Unix milliseconds';

const identifierSchema = createTextSchema(1, MAX_ID_LENGTH);

const readingFields = {
  battery: createNumberSchema('integer', 0, 100).nullable(),
  signal: createNumberSchema('integer', 0, MAX_SIGNAL_LEVEL).nullable(),
  tempC: createNumberSchema('number', -100, 200).nullable(),
};

const zoneReportSchema = z.object(
  {
    zone: identifierSchema,
    open: booleanSchema.optional(),
    ...readingFields,
    lastSeenAgeSec: createNumberSchema('number', 0, Number.MAX_SAFE_INTEGER),
  },
  'must be an object',
);

function createFrameSchema<Type extends string, Body extends z.ZodRawShape>(
  type: Type,
  body: Body,
) {
  return z.object({
    serial: z.string('must be text'),
    ts: z.union([z.number(), z.string().regex(ISO_TIME_PATTERN, TIME_ERROR)], TIME_ERROR),
    id: z
      .union(
        [
          z.number('must not be negative').min(0).max(Number.MAX_SAFE_INTEGER, 'is too large'),
          createTextSchema(0, MAX_ID_LENGTH),
        ],
        'must be a number or text',
      )
      .optional(),
    type: z.literal(type),
    body: z.object(body, 'must be an object'),
  });
}

const frameSchema = z.discriminatedUnion(
  'type',
  [
    createFrameSchema('status', {
      ...readingFields,
      mains: booleanSchema.nullish(),
      arm: createEnumSchema(ARM_MODES).optional(),
      // The length is checked first, which bounds the work and the error message.
      zones: z
        .array(z.unknown(), `must be an array of at most ${MAX_DEVICE_COUNT} items`)
        .max(MAX_DEVICE_COUNT)
        .pipe(z.array(zoneReportSchema))
        .optional(),
    }),
    createFrameSchema('event', {
      zone: identifierSchema,
      code: createEnumSchema(PANEL_EVENT_CODES),
      kind: createEnumSchema(SENSOR_KINDS).optional(),
      replayed: booleanSchema.optional(),
    }),
    createFrameSchema('ack', {
      commandId: identifierSchema,
      ok: booleanSchema,
      reason: createTextSchema(0, MAX_REASON_LENGTH).optional(),
    }),
  ],
  {
    error: ({ code }) =>
      code === 'invalid_union'
        ? 'must be one of status, event, ack'
        : 'must be an object with a type',
  },
);

const compiledFrameSchema = z.compile(frameSchema, { strict: true });

function toFieldIssue({ path, message }: z.core.$ZodIssue): FieldIssue {
  const field = z.core.toDotPath(path) || 'frame';
  return { field, rule: 'invalid', message: `${field} ${message}` };
}

/** Validates a parsed frame from the panel that authenticated as `serial`. */
export function parsePanelMessage(frame: unknown, serial: string): PanelMessage {
  const { data: message, error } = compiledFrameSchema.safeParse(frame);
  if (error) throw createValidationError(error.issues.map(toFieldIssue));
  if (message.serial !== serial && normalizeSerial(message.serial) !== serial) {
    throw createValidationError([
      { field: 'serial', rule: 'serial', message: `serial must be ${serial}, as authenticated` },
    ]);
  }
  return message;
}
