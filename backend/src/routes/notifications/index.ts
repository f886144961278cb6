import type { RouterFactory } from '../routerFactory';

export const notificationRouters: RouterFactory[] = [];
