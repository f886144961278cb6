import type { JobHandler } from '../jobHandler';

export const readingJobHandlers: JobHandler[] = [];
