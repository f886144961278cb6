import { createStringField, createUuidField, parseInput, VaktaError } from '@vakta/core';
import { Router } from 'express';
import { object } from 'yup';
import { bindCameraSimulator, reissuePendingBindToken } from '../cameras/cameraSetup';
import { CameraSimulator, listCameraSimulators } from '../cameras/cameraSimulator';
import { decodeSetupCode } from '../cameras/decodeSetupCode';
import type { DevContext } from '../devContext';

const bindSchema = object({
  /** Without a setup code, the camera takes the newest pending bind, of `systemId` if given. */
  setupCode: createStringField(),
  systemId: createUuidField(),
  /** An earlier camera's serial binds that camera again. */
  serial: createStringField((value) => value.trim().toUpperCase()),
});

export function createCameraRouter(devContext: DevContext): Router {
  function getSimulator(serial: string): CameraSimulator {
    const simulator = devContext.simulators.get(serial);
    if (simulator instanceof CameraSimulator) return simulator;
    throw new VaktaError('not_found', 'serial matches no camera simulator');
  }

  return Router()
    .get('/cameras', async (_request, response) => {
      const { rows: devices } = await devContext.context.pool.query<{
        id: string;
        systemId: string;
        name: string;
      }>(`SELECT id, system_id AS "systemId", name FROM devices WHERE kind = 'camera'`);
      const items = listCameraSimulators(devContext).map(({ identity, isPublishing }) => {
        const device = devices.find(({ id }) => id === identity.deviceId) ?? null;
        return { serial: identity.serial, device, isOnline: isPublishing && device !== null };
      });
      response.json({ items });
    })
    .post('/cameras', async (request, response) => {
      const { setupCode, systemId, serial } = parseInput(bindSchema, request.body);
      const bindToken = setupCode
        ? decodeSetupCode(setupCode).bindToken
        : await reissuePendingBindToken(devContext, systemId);
      response.json(await bindCameraSimulator(devContext, bindToken, serial));
    })
    .post('/cameras/:serial/offline', async (request, response) => {
      await getSimulator(request.params.serial).stop();
      response.status(204).end();
    })
    .post('/cameras/:serial/online', async (request, response) => {
      await getSimulator(request.params.serial).start();
      response.status(204).end();
    });
}
