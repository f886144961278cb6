import { parseInput, readingQuerySchema } from '@vakta/core';
import { Router } from 'express';
import { requirePermission } from '../../middleware/authorization';
import { getReadingHistory } from '../../services/panels/readingHistory';
import { SYSTEM_PATH, type RouterFactory } from '../routerFactory';

export const createReadingRouter: RouterFactory = (context) =>
  Router().get(`${SYSTEM_PATH}/readings`, async (request, response) => {
    const { systemId } = await requirePermission(context, request, 'view');
    const query = parseInput(readingQuerySchema, { ...request.query });
    response.json(await getReadingHistory(context, systemId, query));
  });
