import type { RouterFactory } from '../routerFactory';

export const scheduleRouters: RouterFactory[] = [];
