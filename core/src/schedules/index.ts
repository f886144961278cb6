export * from './runTimes';
export * from './schedule';
