import { Router } from 'express';
import { requirePermission } from '../../middleware/authorization';
import { createCameraStream } from '../../services/cameras/streams';
import { getIdParameter } from '../pathParameters';
import { SYSTEM_PATH, type RouterFactory } from '../routerFactory';

export const createStreamRouter: RouterFactory = (context) =>
  Router().get(`${SYSTEM_PATH}/devices/:deviceId/stream`, async (request, response) => {
    const requester = await requirePermission(context, request, 'view');
    response.json(
      await createCameraStream(context, requester, getIdParameter(request, 'deviceId')),
    );
  });
