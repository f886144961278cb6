import type { JobHandler } from '../jobHandler';

export const accountJobHandlers: JobHandler[] = [];
