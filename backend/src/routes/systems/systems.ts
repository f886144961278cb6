import {
  claimPanelSchema,
  parseInput,
  replacePanelSchema,
  transferOwnershipSchema,
  updateSystemSchema,
} from '@vakta/core';
import { Router } from 'express';
import { requirePermission, requireSession } from '../../middleware/authorization';
import { listSystemSummaries } from '../../models/systems/systemViews';
import { changeSystemDetails } from '../../services/systems/changeSystemDetails';
import { claimPanel, replacePanel } from '../../services/systems/claims';
import { removeSystem, transferOwnership } from '../../services/systems/ownership';
import { API_PATH, SYSTEM_PATH, type RouterFactory } from '../routerFactory';

export const createSystemRouter: RouterFactory = (context) =>
  Router()
    .get(`${API_PATH}/systems`, async (request, response) => {
      const { userId } = await requireSession(context, request);
      const now = new Date(context.clock.now());
      response.json({ items: await listSystemSummaries(context.pool, userId, now) });
    })
    .post(`${API_PATH}/systems`, async (request, response) => {
      const session = await requireSession(context, request);
      response.json(await claimPanel(context, session, parseInput(claimPanelSchema, request.body)));
    })
    .patch(SYSTEM_PATH, async (request, response) => {
      const requester = await requirePermission(context, request, 'manageSettings');
      const input = parseInput(updateSystemSchema, request.body);
      response.json(await changeSystemDetails(context, requester, input));
    })
    .delete(SYSTEM_PATH, async (request, response) => {
      await removeSystem(context, await requirePermission(context, request, 'deleteSystem'));
      response.status(204).end();
    })
    .post(`${SYSTEM_PATH}/transfer`, async (request, response) => {
      const requester = await requirePermission(context, request, 'transferOwnership');
      const { membershipId } = parseInput(transferOwnershipSchema, request.body);
      await transferOwnership(context, requester, membershipId);
      response.status(204).end();
    })
    .put(`${SYSTEM_PATH}/panel`, async (request, response) => {
      const requester = await requirePermission(context, request, 'replacePanel');
      const { panelSerial } = parseInput(replacePanelSchema, request.body);
      response.json(await replacePanel(context, requester, panelSerial));
    });
