import type { RouterFactory } from '../routerFactory';

export const cameraRouters: RouterFactory[] = [];
