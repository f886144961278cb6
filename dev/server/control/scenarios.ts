import { Router } from 'express';
import type { DevContext } from '../devContext';
import { createScenario } from '../scenarios/createScenario';

export function createScenarioRouter(devContext: DevContext): Router {
  return Router().post('/scenarios', async (request, response) => {
    response.json(await createScenario(devContext, request.body));
  });
}
