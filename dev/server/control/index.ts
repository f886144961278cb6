import { createErrorHandler } from '@vakta/backend/middleware/handleError';
import cors from 'cors';
import express, { Router } from 'express';
import { createMediaRouter } from '../cameras/mediaRouter';
import type { DevContext } from '../devContext';
import { createCameraRouter } from './cameras';
import { createClockRouter } from './clock';
import { createMessageRouter } from './messages';
import { createPanelRouter } from './panels';
import { createScenarioRouter } from './scenarios';
import { createSimulatorRouter } from './simulators';

/** The dev control API, which the console and the browser tests drive. */
export function createControlRouter(devContext: DevContext): Router {
  const { config, logger } = devContext.context;
  return Router().use(
    cors({ origin: config.corsOrigins }),
    express.json(),
    createClockRouter(devContext),
    createMessageRouter(devContext),
    createPanelRouter(devContext),
    createScenarioRouter(devContext),
    createSimulatorRouter(devContext),
    createCameraRouter(devContext),
    createMediaRouter(devContext),
    createErrorHandler(logger),
  );
}
