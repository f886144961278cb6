export * from './alarmEffect';
export * from './alarmInput';
export * from './alarmState';
export * from './alarmView';
export * from './armFaults';
export { createAlarmDevice } from './installation/learnMode';
export { requiresWritePath, TRIGGER_BY_DEVICE_KIND } from './panel/handleStatus';
export * from './panel/panelConfig';
export * from './transitionAlarmState';
