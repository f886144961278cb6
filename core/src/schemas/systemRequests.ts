import { object, type InferType } from 'yup';
import { HOME_RADIUS_M } from '../limits';
import {
  createEnumField,
  createIntegerField,
  createNumberField,
  createSerialField,
  createTextField,
  createTimeZoneField,
} from '../validation';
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
  homeLat: createNumberField({ min: -90, max: 90 }),
  homeLng: createNumberField({ min: -180, max: 180 }),
  homeRadiusM: createIntegerField(HOME_RADIUS_M),
}).test(
  'required',
  ({ homeLat, homeLng }, { createError }) =>
    (homeLat === undefined) === (homeLng === undefined) ||
    createError({ path: homeLat === undefined ? 'homeLat' : 'homeLng' }),
);
export type UpdateSystemRequest = InferType<typeof updateSystemSchema>;
