import { eventQuerySchema, parseInput } from '@vakta/core';
import { Router } from 'express';
import { requirePermission } from '../../middleware/authorization';
import { getHistoryPage } from '../../services/events/history';
import { SYSTEM_PATH, type RouterFactory } from '../routerFactory';

export const createEventRouter: RouterFactory = (context) =>
  Router().get(`${SYSTEM_PATH}/events`, async (request, response) => {
    const requester = await requirePermission(context, request, 'view');
    const query = parseInput(eventQuerySchema, { ...request.query });
    response.json(await getHistoryPage(context.pool, requester, query));
  });
