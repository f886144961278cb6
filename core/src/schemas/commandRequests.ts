import { array, boolean, lazy, object, type AnyObjectSchema, type ISchema } from 'yup';
import { ENTRY_DELAY_SEC, EXIT_DELAY_SEC, MAX_DEVICE_COUNT, SIREN_SEC } from '../limits';
import {
  createEnumField,
  createIntegerField,
  createRule,
  createTextField,
  createUuidField,
  parseInput,
} from '../validation';
import type { CommandAction, CommandRequest } from './commands';
import { SENSITIVITIES, SENSOR_KINDS } from './devices';
import { ARMED_MODES, SIREN_VOLUMES } from './systems';

export const panelSettingsSchema = object({
  entryDelaySec: createIntegerField(ENTRY_DELAY_SEC).required(),
  exitDelaySec: createIntegerField(EXIT_DELAY_SEC).required(),
  sirenSec: createIntegerField(SIREN_SEC).required(),
  sirenVolume: createEnumField(SIREN_VOLUMES).required(),
});

export const deviceParamsSchema = object({
  entryDelaySec: createIntegerField(ENTRY_DELAY_SEC).nullable(),
  chime: boolean(),
  sensitivity: createEnumField(SENSITIVITIES),
  is24Hour: boolean(),
  supervised: boolean(),
  activeInHomeMode: boolean(),
  followsEntryDelay: boolean(),
});

export const cameraBindSchema = object({
  name: createTextField().required(),
  room: createTextField().default(''),
});

const modeField = createEnumField(ARMED_MODES).required();

function requireAnyField(schema: AnyObjectSchema) {
  const requirement = `have at least one of ${Object.keys(schema.fields).join(', ')}`;
  return schema.test(
    createRule<object>('required', requirement, (params) =>
      Object.values(params).some((value) => value !== undefined),
    ),
  );
}

const panelParameterSchema = object({ params: requireAnyField(panelSettingsSchema.partial()) });
const deviceParameterSchema = object({
  deviceId: createUuidField().required(),
  params: requireAnyField(deviceParamsSchema),
});

const PAYLOAD_SCHEMA_BY_ACTION: Record<CommandAction, ISchema<unknown>> = {
  arm: object({ mode: modeField }),
  bypass: object({
    mode: modeField,
    deviceIds: array(createUuidField().required()).max(MAX_DEVICE_COUNT).required(),
  }),
  disarm: object({}),
  emergency: object({}),
  sensor_learn: object({ kind: createEnumField(SENSOR_KINDS).required() }),
  camera_bind: cameraBindSchema,
  parameter_save: lazy((payload?: { deviceId?: unknown } | null) =>
    (payload?.deviceId ?? null) === null ? panelParameterSchema : deviceParameterSchema,
  ),
  device_remove: object({ deviceId: createUuidField().required() }),
};

const actionSchema = object({
  action: createEnumField(Object.keys(PAYLOAD_SCHEMA_BY_ACTION) as CommandAction[]).required(),
});

/** Validates the body of `POST /systems/:systemId/commands`. Throws `validation_failed`. */
export function parseCommandRequest(body: unknown): CommandRequest {
  const { action } = parseInput(actionSchema, body);
  const { payload } = parseInput(object({ payload: PAYLOAD_SCHEMA_BY_ACTION[action] }), {
    payload: (body as { payload?: unknown }).payload ?? {},
  });
  return { action, payload } as CommandRequest;
}

export const commandHeadersSchema = object({ idempotencyKey: createTextField(255) });
