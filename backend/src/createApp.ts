import { MAX_MESSAGE_BYTES, VaktaError } from '@vakta/core';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ServerContext } from './context';
import { createErrorHandler } from './middleware/handleError';
import { createRequestLogger } from './middleware/logRequests';
import { routerFactories } from './routes';

const PREFLIGHT_CACHE_SEC = 7200;

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use(cors({ origin: context.config.corsOrigins, maxAge: PREFLIGHT_CACHE_SEC }));
  app.use((_request, response, next) => {
    // A cached response would show a state that is no longer true.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: MAX_MESSAGE_BYTES }));
  app.use(routerFactories.map((createRouter) => createRouter(context)));
  app.use((request) => {
    throw new VaktaError('not_found', `no ${request.method} route matches the path`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
