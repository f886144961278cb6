import { VaktaError } from '@vakta/core';
import { Router } from 'express';
import { pingDatabase } from '../../db/pool';
import type { RouterFactory } from '../routerFactory';

export const createHealthRouter: RouterFactory = ({ pool, subscriptions }) =>
  Router()
    .get('/healthz', (_request, response) => {
      response.json({ status: 'ok' });
    })
    .get('/readyz', async (_request, response) => {
      if (!subscriptions.isListening()) {
        throw new VaktaError('service_unavailable', 'LISTEN connection is not established');
      }
      await pingDatabase(pool);
      response.json({ status: 'ready' });
    });
