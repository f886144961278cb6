import type { JobHandler } from '../jobHandler';

export const alarmJobHandlers: JobHandler[] = [];
