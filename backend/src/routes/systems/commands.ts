import {
  assertPermission,
  commandHeadersSchema,
  parseCommandRequest,
  parseInput,
  PERMISSION_BY_ACTION,
  VaktaError,
  type Command,
  type CommandRequest,
} from '@vakta/core';
import { Router, type Request } from 'express';
import { requirePermission } from '../../middleware/authorization';
import { findCommand } from '../../models/systems/commands';
import { commitCommand } from '../../services/alarm/issueCommand';
import { getIdParameter } from '../pathParameters';
import { SYSTEM_PATH, type RouterFactory } from '../routerFactory';

export const createCommandRouter: RouterFactory = (context) => {
  async function submitCommand(
    request: Request,
    parseRequest: () => CommandRequest,
  ): Promise<Command> {
    const { systemId, userId, name, role } = await requirePermission(context, request, 'view');
    const commandRequest = parseRequest();
    assertPermission(role, PERMISSION_BY_ACTION[commandRequest.action]);
    const { idempotencyKey } = parseInput(commandHeadersSchema, {
      idempotencyKey: request.get('Idempotency-Key') || undefined,
    });
    const options = { systemId, request: commandRequest, actor: { userId, name }, idempotencyKey };
    return commitCommand(context, options);
  }

  return Router()
    .post(`${SYSTEM_PATH}/commands`, async (request, response) => {
      const command = await submitCommand(request, () => parseCommandRequest(request.body));
      response.status(202).json(command);
    })
    .delete(`${SYSTEM_PATH}/devices/:deviceId`, async (request, response) => {
      const command = await submitCommand(request, () => ({
        action: 'device_remove',
        payload: { deviceId: getIdParameter(request, 'deviceId') },
      }));
      response.status(202).json(command);
    })
    .get(`${SYSTEM_PATH}/commands/:commandId`, async (request, response) => {
      const { systemId } = await requirePermission(context, request, 'view');
      const commandId = getIdParameter(request, 'commandId');
      const command = await findCommand(context.pool, systemId, commandId);
      if (!command) {
        throw new VaktaError('not_found', 'commandId matches no command of this system');
      }
      response.json(command);
    });
};
