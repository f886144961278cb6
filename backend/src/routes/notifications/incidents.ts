import { acknowledgeSchema, parseInput, positionSchema, type Permission } from '@vakta/core';
import { Router, type Request } from 'express';
import { requirePermission } from '../../middleware/authorization';
import { commitMemberInput } from '../../services/alarm/commitMemberInput';
import { getIncident } from '../../services/incidents/incidentAccess';
import { acknowledgeIncident, sharePosition } from '../../services/incidents/respondToIncident';
import { queueTestAlarm } from '../../services/notifications/memberPushes';
import { getIdParameter } from '../pathParameters';
import { SYSTEM_PATH, type RouterFactory } from '../routerFactory';

const INCIDENT_PATH = `${SYSTEM_PATH}/incidents/:eventId`;

export const createIncidentRouter: RouterFactory = (context) => {
  async function authorizeRequest(request: Request, permission: Permission) {
    const requester = await requirePermission(context, request, permission);
    const key = { systemId: requester.systemId, incidentId: getIdParameter(request, 'eventId') };
    return { requester, key };
  }

  return Router()
    .get(INCIDENT_PATH, async (request, response) => {
      const { key } = await authorizeRequest(request, 'view');
      response.json(await getIncident(context, key));
    })
    .post(`${SYSTEM_PATH}/events/:eventId/acknowledge`, async (request, response) => {
      const { requester, key } = await authorizeRequest(request, 'acknowledge');
      const { isResponding } = parseInput(acknowledgeSchema, request.body);
      response.json(await acknowledgeIncident(context, key, requester, isResponding));
    })
    .post(`${INCIDENT_PATH}/resolve`, async (request, response) => {
      const { requester, key } = await authorizeRequest(request, 'disarm');
      await commitMemberInput(context, requester, 'disarm', (actor) => ({
        type: 'end_incident',
        incidentId: key.incidentId,
        actor,
      }));
      response.json(await getIncident(context, key));
    })
    .put(`${INCIDENT_PATH}/position`, async (request, response) => {
      const { requester, key } = await authorizeRequest(request, 'emergency');
      await sharePosition(context, key, requester.userId, parseInput(positionSchema, request.body));
      response.status(204).end();
    })
    .post(`${SYSTEM_PATH}/test-alarm`, async (request, response) => {
      const { systemId, userId } = await requirePermission(context, request, 'view');
      await queueTestAlarm(context, systemId, userId);
      response.status(202).end();
    });
};
