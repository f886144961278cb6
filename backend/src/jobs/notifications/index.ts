import type { JobHandler } from '../jobHandler';

export const notificationJobHandlers: JobHandler[] = [];
