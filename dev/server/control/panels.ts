import { parseInput } from '@vakta/core';
import { Router } from 'express';
import { boolean, object } from 'yup';
import type { DevContext } from '../devContext';
import { addUnclaimedPanel } from '../panels/panelSetup';

const panelSchema = object({ startSimulator: boolean().default(false) });

export function createPanelRouter(devContext: DevContext): Router {
  return Router().post('/panels', async (request, response) => {
    const { startSimulator } = parseInput(panelSchema, request.body);
    response.json(await addUnclaimedPanel(devContext, startSimulator));
  });
}
