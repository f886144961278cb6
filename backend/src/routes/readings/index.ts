import type { RouterFactory } from '../routerFactory';

export const readingRouters: RouterFactory[] = [];
