import { randomUUID } from 'node:crypto';
import {
  acknowledgeSchema,
  assertPermission,
  eventQuerySchema,
  parseCommandRequest,
  parseInput,
  PERMISSION_BY_ACTION,
  positionSchema,
  VaktaError,
} from '@vakta/core';
import { createResponse } from './router';
import { applyInput, getCurrentTime, incrementVersion, waitForNextVersion } from './systemRecord';
import { getSystemStatus, listEvents } from './views';

const toActor = (user) => ({ userId: user.id, name: user.name });

function getById(items, id) {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new VaktaError('not_found', `id ${id} matches nothing in this system`);
  return item;
}

export function createAlarmRoutes({ requirePermission, sessionsByToken }) {
  function getIncidentView(system, incidentId) {
    const members = system.memberships.map(({ user }) => ({
      ...toActor(user),
      hasPushToken: [...sessionsByToken.values()].some(
        (session) => session.user === user && session.pushToken,
      ),
    }));
    return { ...getById(system.incidents, incidentId), members };
  }

  return {
    'GET /systems/:systemId/status': async (request) => {
      const { system } = requirePermission(request, 'view');
      if (request.query.afterVersion === String(system.version)) await waitForNextVersion(system);
      return getSystemStatus(requirePermission(request, 'view'));
    },

    'POST /systems/:systemId/commands': (request) => {
      const { system, user, role } = requirePermission(request, 'view');
      const commandRequest = parseCommandRequest(request.body);
      assertPermission(role, PERMISSION_BY_ACTION[commandRequest.action]);
      const commandId = randomUUID();
      const key = `${user.id} ${request.headers.get('Idempotency-Key') ?? commandId}`;
      if (!system.commandsByKey.has(key)) {
        applyInput(system, {
          type: 'command',
          commandId,
          request: commandRequest,
          actor: toActor(user),
        });
        system.commandsByKey.set(key, getById(system.commands, commandId));
      }
      return createResponse(202, system.commandsByKey.get(key));
    },

    'GET /systems/:systemId/commands/:commandId': (request) =>
      getById(requirePermission(request, 'view').system.commands, request.params.commandId),

    'GET /systems/:systemId/schedules': (request) => {
      requirePermission(request, 'view');
      return { items: [] };
    },

    'GET /systems/:systemId/events': (request) => {
      const membership = requirePermission(request, 'view');
      const { type: types, cursor, limit } = parseInput(eventQuerySchema, request.query);
      const events = listEvents(membership).filter(
        ({ type }) => types.length === 0 || types.includes(type),
      );
      const remaining = events.slice(events.findIndex(({ id }) => id === cursor) + 1);
      const items = remaining.slice(0, limit);
      return { items, nextCursor: remaining.length > limit ? items.at(-1).id : undefined };
    },

    'POST /systems/:systemId/events/:eventId/acknowledge': (request) => {
      const membership = requirePermission(request, 'acknowledge');
      const { system, user } = membership;
      const incident = getById(system.incidents, request.params.eventId);
      const previous = incident.acknowledgements.find(({ userId }) => userId === user.id);
      const acknowledgement = previous ?? {
        userId: user.id,
        userName: user.name,
        isResponding: false,
        acknowledgedAt: getCurrentTime(),
      };
      Object.assign(acknowledgement, parseInput(acknowledgeSchema, request.body));
      if (!previous) incident.acknowledgements.push(acknowledgement);
      if (!incident.isAcknowledged) {
        incident.isAcknowledged = true;
        Object.assign(getById(system.events, incident.id), {
          acknowledgedBy: user.id,
          acknowledgedAt: getCurrentTime(),
        });
      }
      incrementVersion(system);
      return getById(listEvents(membership), incident.id);
    },

    'GET /systems/:systemId/incidents/:eventId': (request) =>
      getIncidentView(requirePermission(request, 'view').system, request.params.eventId),

    'POST /systems/:systemId/incidents/:eventId/resolve': (request) => {
      const { system, user } = requirePermission(request, 'disarm');
      const incidentId = request.params.eventId;
      applyInput(system, { type: 'end_incident', incidentId, actor: toActor(user) });
      return getIncidentView(system, incidentId);
    },

    'PUT /systems/:systemId/incidents/:eventId/position': (request) => {
      const { system } = requirePermission(request, 'emergency');
      getById(system.incidents, request.params.eventId).position = {
        ...parseInput(positionSchema, request.body),
        recordedAt: getCurrentTime(),
      };
      incrementVersion(system);
    },
  };
}
