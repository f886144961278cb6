export * from './alarmEffect';
export * from './alarmInput';
export * from './alarmState';
