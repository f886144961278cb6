import type { RouterFactory } from '../routerFactory';

export const alarmRouters: RouterFactory[] = [];
