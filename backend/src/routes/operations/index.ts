import type { RouterFactory } from '../routerFactory';
import { createHealthRouter } from './health';

export const operationRouters: RouterFactory[] = [createHealthRouter];
