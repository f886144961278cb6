import type { JobHandler } from '../jobHandler';

export const cameraJobHandlers: JobHandler[] = [];
