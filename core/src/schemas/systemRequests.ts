import { object, type InferType } from 'yup';
import { HOME_RADIUS_M, LATITUDE_DEG, LONGITUDE_DEG } from '../limits';
import {
  createEnumField,
  createIntegerField,
  createNumberField,
  createSerialField,
  createTextField,
  createTimeZoneField,
} from '../validation';
import { createUuidField } from '../validation/fields';
import { LANGUAGES } from './accounts';
import { SITE_TYPES } from './systems';

export const claimPanelSchema = object({
  panelSerial: createSerialField().required(),
  name: createTextField().required(),
  siteType: createEnumField(SITE_TYPES).required(),
  timeZone: createTimeZoneField().required(),
});
export type ClaimPanelRequest = InferType<typeof claimPanelSchema>;

export const replacePanelSchema = claimPanelSchema.pick(['panelSerial']);
export type ReplacePanelRequest = InferType<typeof replacePanelSchema>;

export const updateSystemSchema = object({
  name: createTextField().required().optional(),
  siteType: createEnumField(SITE_TYPES),
  timeZone: createTimeZoneField(),
  language: createEnumField(LANGUAGES),
  homeLat: createNumberField(LATITUDE_DEG),
  homeLng: createNumberField(LONGITUDE_DEG),
  homeRadiusM: createIntegerField(HOME_RADIUS_M),
}).test(
  'required',
  ({ homeLat, homeLng }, { createError }) =>
    (homeLat === undefined) === (homeLng === undefined) ||
    createError({ path: homeLat === undefined ? 'homeLat' : 'homeLng' }),
);
export type UpdateSystemRequest = InferType<typeof updateSystemSchema>;

export const statusQuerySchema = object({
  afterVersion: createIntegerField({ min: 0, max: Number.MAX_SAFE_INTEGER }),
});

export const updateDeviceSchema = object({
  name: createTextField().required().optional(),
  /** An empty string clears the room. */
  room: createTextField(),
});
export type UpdateDeviceRequest = InferType<typeof updateDeviceSchema>;

export const detectorTestSchema = object({ deviceId: createUuidField().required() });
