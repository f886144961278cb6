import { parseInput, updateDeviceSchema } from '@vakta/core';
import { Router } from 'express';
import { requirePermission } from '../../middleware/authorization';
import { relabelDevice } from '../../services/systems/relabelDevice';
import { getIdParameter } from '../pathParameters';
import { SYSTEM_PATH, type RouterFactory } from '../routerFactory';

/** Removing a device is a command, so the command router has that route. */
export const createDeviceRouter: RouterFactory = (context) =>
  Router().patch(`${SYSTEM_PATH}/devices/:deviceId`, async (request, response) => {
    const requester = await requirePermission(context, request, 'manageDevices');
    const deviceId = getIdParameter(request, 'deviceId');
    const labels = parseInput(updateDeviceSchema, request.body);
    response.json(await relabelDevice(context, requester, deviceId, labels));
  });
