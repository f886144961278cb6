import type { JobHandler } from '../jobHandler';

export const scheduleJobHandlers: JobHandler[] = [];
