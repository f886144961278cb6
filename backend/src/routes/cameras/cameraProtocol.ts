import {
  CAMERA_PATH,
  cameraBindRequestSchema,
  cameraHeartbeatSchema,
  parseInput,
} from '@vakta/core';
import getBasicCredentials from 'basic-auth';
import { Router } from 'express';
import { createIpRateLimiter } from '../../middleware/ipRateLimiter';
import { authenticateCamera } from '../../services/cameras/authenticateCamera';
import { bindCamera } from '../../services/cameras/bindCamera';
import { recordCameraHeartbeat } from '../../services/cameras/supervision';
import type { RouterFactory } from '../routerFactory';

export const createCameraProtocolRouter: RouterFactory = (context) =>
  Router()
    .post(
      `${CAMERA_PATH}/bind`,
      createIpRateLimiter(context, 'cameraBindsPerIp'),
      async (request, response) => {
        response.json(await bindCamera(context, parseInput(cameraBindRequestSchema, request.body)));
      },
    )
    .post(`${CAMERA_PATH}/heartbeat`, async (request, response) => {
      const credentials = getBasicCredentials(request);
      const camera = await authenticateCamera(context, credentials?.name, credentials?.pass);
      const { signal } = parseInput(cameraHeartbeatSchema, request.body);
      await recordCameraHeartbeat(context, camera, signal);
      response.status(204).end();
    });
