import { Router } from 'express';

export function createHealthRouter(): Router {
  return Router().get('/healthz', (_request, response) => {
    response.json({ status: 'ok' });
  });
}
