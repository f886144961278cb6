import type { RouterFactory } from '../routerFactory';
import { createCameraProtocolRouter } from './cameraProtocol';
import { createMediaAuthRouter } from './mediaAuth';
import { createStreamRouter } from './streams';

export const cameraRouters: RouterFactory[] = [
  createCameraProtocolRouter,
  createMediaAuthRouter,
  createStreamRouter,
];
