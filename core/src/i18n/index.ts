export * from './accountMessages';
export * from './describeEvent';
export { getDefaultDeviceName } from './deviceNames';
export * from './eventTitles';
export * from './formatPhone';
export * from './notifications';
export * from './siteTime';
export type { Translation } from './translation';
export { getTranslator, NAME_TRANSLATIONS } from './translator';
