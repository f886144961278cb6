import { parseInput, statusQuerySchema } from '@vakta/core';
import { Router } from 'express';
import { requirePermission } from '../../middleware/authorization';
import { findSystemStatus } from '../../models/systems/systemViews';
import { createSystemNotFoundError } from '../../services/systems/getSystem';
import { waitForNewVersion } from '../../services/systems/waitForNewVersion';
import { SYSTEM_PATH, type RouterFactory } from '../routerFactory';

export const createStatusRouter: RouterFactory = (context) =>
  Router().get(`${SYSTEM_PATH}/status`, async (request, response) => {
    let requester = await requirePermission(context, request, 'view');
    const { afterVersion } = parseInput(statusQuerySchema, { ...request.query });
    if (afterVersion !== undefined) {
      await waitForNewVersion(context, requester.systemId, afterVersion);
      if (request.socket.destroyed) return;
      // The session or the membership may have ended during the wait.
      requester = await requirePermission(context, request, 'view');
    }
    const status = await findSystemStatus(context.pool, requester, new Date(context.clock.now()));
    if (!status) throw createSystemNotFoundError(requester.systemId);
    response.json(status);
  });
