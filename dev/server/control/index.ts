import { createErrorHandler } from '@vakta/backend/middleware/handleError';
import cors from 'cors';
import express, { Router } from 'express';
import type { DevContext } from '../devContext';
import { createClockRouter } from './clock';
import { createMessageRouter } from './messages';

/** The dev control API, which the console and the browser tests drive. */
export function createControlRouter(devContext: DevContext): Router {
  const { config, logger } = devContext.context;
  return Router().use(
    cors({ origin: config.corsOrigins }),
    express.json(),
    createClockRouter(devContext),
    createMessageRouter(devContext),
    createErrorHandler(logger),
  );
}
