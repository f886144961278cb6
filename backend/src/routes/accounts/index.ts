import type { RouterFactory } from '../routerFactory';

export const accountRouters: RouterFactory[] = [];
