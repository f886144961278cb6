import { detectorTestSchema, parseInput, type Actor, type AlarmInput } from '@vakta/core';
import { Router, type RequestHandler } from 'express';
import { requirePermission } from '../../middleware/authorization';
import { commitMemberInput } from '../../services/alarm/commitMemberInput';
import { SYSTEM_PATH, type RouterFactory } from '../routerFactory';

const SENSOR_TEST_PATH = `${SYSTEM_PATH}/sensor-test`;

export const createSensorTestRouter: RouterFactory = (context) => {
  function createHandler(createInput: (actor: Actor, body: unknown) => AlarmInput): RequestHandler {
    return async (request, response) => {
      const requester = await requirePermission(context, request, 'manageDevices');
      await commitMemberInput(context, requester, 'manageDevices', (actor) =>
        createInput(actor, request.body),
      );
      response.status(204).end();
    };
  }

  return Router()
    .post(
      SENSOR_TEST_PATH,
      createHandler((actor) => ({ type: 'sensor_test_start', actor })),
    )
    .delete(
      SENSOR_TEST_PATH,
      createHandler((actor) => ({ type: 'sensor_test_finish', actor })),
    )
    .put(
      `${SENSOR_TEST_PATH}/detector`,
      createHandler((actor, body) => ({
        type: 'detector_test_start',
        actor,
        ...parseInput(detectorTestSchema, body),
      })),
    );
};
