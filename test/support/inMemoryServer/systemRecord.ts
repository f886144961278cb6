import { randomUUID } from 'node:crypto';
import {
  createAlarmState,
  createEventRecord,
  HOME_RADIUS_M,
  STATUS_POLL_TIMEOUT_SEC,
  transitionAlarmState,
} from '@vakta/core';

export const getCurrentTime = () => new Date().toISOString();

export function createSystemRecord(fields, stateFields) {
  return {
    fields: {
      id: randomUUID(),
      homeLat: null,
      homeLng: null,
      homeRadiusM: HOME_RADIUS_M.default,
      ...fields,
    },
    state: createAlarmState({ hasRestoreReports: true, ...stateFields }),
    version: 1,
    panel: null,
    contactCount: 0,
    memberships: [],
    commands: [],
    commandsByKey: new Map(),
    incidents: [],
    /** Newest first. */
    events: [],
    deadlineTimer: undefined,
    pollListeners: new Set(),
  };
}

export function incrementVersion(system) {
  system.version += 1;
  for (const endPoll of system.pollListeners) endPoll();
}

export function waitForNextVersion(system) {
  return new Promise((resolve) => {
    const timer = setTimeout(endPoll, STATUS_POLL_TIMEOUT_SEC * 1000);
    function endPoll() {
      clearTimeout(timer);
      system.pollListeners.delete(endPoll);
      resolve(undefined);
    }
    system.pollListeners.add(endPoll);
  });
}

export function recordEvent(system, draft, id = randomUUID()) {
  system.events.unshift(
    createEventRecord(draft, { id, systemId: system.fields.id, createdAt: getCurrentTime() }),
  );
}

const findById = (items, id) => items.find((item) => item.id === id);

const EFFECT_HANDLERS = {
  record_event: (system, { event }) => recordEvent(system, event),
  open_incident(system, { incident: { id, kind, trigger, sender } }) {
    const { zone, room, deviceId, deviceName } = trigger;
    const device = deviceId && { id: deviceId, name: deviceName };
    recordEvent(
      system,
      sender
        ? { code: 'emergency_raised', params: {}, actor: sender }
        : { code: 'alarm_raised', params: { kind, zone, room }, device },
      id,
    );
    system.incidents.push({
      id,
      systemId: system.fields.id,
      kind,
      startedAt: getCurrentTime(),
      triggers: [trigger],
      senderId: sender?.userId ?? null,
      senderName: sender?.name ?? null,
      isAcknowledged: false,
      resolvedAt: null,
      resolvedByName: null,
      acknowledgements: [],
      deliveries: [],
      position: null,
    });
  },
  join_incident(system, { incident: { id, trigger, shouldNotify, sender } }) {
    const incident = findById(system.incidents, id);
    if (sender || incident.triggers.every(({ zone }) => zone !== trigger.zone)) {
      incident.triggers.push(trigger);
    }
    if (shouldNotify) incident.isAcknowledged = false;
    if (sender) {
      recordEvent(system, {
        code: 'emergency_repeated',
        params: { incidentId: id },
        actor: sender,
      });
    }
  },
  resolve_incident(system, { incident: { id, actor } }) {
    const { kind } = Object.assign(findById(system.incidents, id), {
      resolvedAt: getCurrentTime(),
      resolvedByName: actor?.name ?? null,
      position: null,
    });
    recordEvent(system, { code: 'incident_resolved', params: { incidentId: id, kind }, actor });
  },
  send_command: (system, { commandId, command }) =>
    system.panel.receiveCommand({ commandId, ...command }),
  complete_command: (system, { type, commandId, ...result }) =>
    Object.assign(findById(system.commands, commandId), result, { completedAt: getCurrentTime() }),
  add_device: (system, { commandId, device }) =>
    Object.assign(findById(system.commands, commandId), { deviceId: device.id }),
  schedule_deadline(system, { deadlineMs }) {
    clearTimeout(system.deadlineTimer);
    system.deadlineTimer = setTimeout(
      () => applyInput(system, { type: 'deadline' }),
      deadlineMs - Date.now(),
    );
  },
};

/** Applies a state machine input. Effects on gateways and on the panel's configuration are dropped. */
export function applyInput(system, input) {
  const { state, effects } = transitionAlarmState(system.state, input, Date.now(), randomUUID);
  if (state === system.state && effects.length === 0) return;
  system.state = state;
  if (input.type === 'command') {
    system.commands.push({
      ...input.request,
      id: input.commandId,
      systemId: system.fields.id,
      issuedBy: input.actor.userId,
      status: 'pending',
      createdAt: getCurrentTime(),
      completedAt: null,
    });
  }
  for (const effect of effects) EFFECT_HANDLERS[effect.type]?.(system, effect);
  incrementVersion(system);
}
