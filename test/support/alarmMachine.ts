import {
  createAlarmDevice,
  createAlarmState,
  DEFAULT_PANEL_SETTINGS,
  getAlarmView,
  transitionAlarmState,
} from '@vakta/core';

export const START_MS = Date.parse('2027-01-11T12:00:00Z');
export const ANNA = { userId: 'anna', name: 'Anna' };
export const ERIK = { userId: 'erik', name: 'Erik' };

/** Each key is the device's id, zone and name. */
export const SENSORS = {
  door: { kind: 'door' },
  patio: { kind: 'door', params: { entryDelaySec: 10 } },
  window: { kind: 'door', params: { entryDelaySec: 0 } },
  safe: { kind: 'door', params: { is24Hour: true } },
  motion: { kind: 'motion' },
  hall: { kind: 'motion', params: { followsEntryDelay: true } },
  garage: { kind: 'motion', params: { activeInHomeMode: true } },
  smoke: { kind: 'smoke' },
  water: { kind: 'water' },
  panic: { kind: 'panic' },
  remote: { kind: 'remote' },
};

export const getTimeAt = (elapsedSec) => new Date(START_MS + elapsedSec * 1000).toISOString();

export function createTestDevice(id, fields) {
  return createAlarmDevice({ id, zone: id, name: id, addedAt: getTimeAt(0), ...fields });
}

const filterEffects = (effects, type) => effects.filter((effect) => effect.type === type);

/**
 * Drives `transitionAlarmState` in simulated time, with one timer as the backend has.
 * The state is stored as JSON and frozen between inputs. Input methods return their effects.
 */
export function createAlarmMachine({ settings = {}, ...fields } = {}) {
  let idCount = 0;
  let timerMs = null;
  const generateId = () => `id-${++idCount}`;
  const storeState = (state) =>
    JSON.parse(JSON.stringify(state), (_key, value) => Object.freeze(value));

  const machine = {
    nowMs: START_MS,
    isPanelReporting: true,
    effects: [],
    state: storeState(
      createAlarmState({
        devices: Object.entries(SENSORS).map(([id, sensor]) => createTestDevice(id, sensor)),
        settings: { ...DEFAULT_PANEL_SETTINGS, ...settings },
        lastSeen: getTimeAt(0),
        hasRestoreReports: true,
        ...fields,
      }),
    ),

    applyInput(input) {
      const lastSeen = machine.isPanelReporting
        ? new Date(machine.nowMs).toISOString()
        : machine.state.lastSeen;
      const { state, effects } = transitionAlarmState(
        { ...machine.state, lastSeen },
        input,
        machine.nowMs,
        generateId,
      );
      machine.state = storeState(state);
      machine.effects.push(...effects);
      timerMs = filterEffects(effects, 'schedule_deadline')[0]?.deadlineMs ?? timerMs;
      return effects;
    },
    advanceTime(durationSec) {
      const endMs = machine.nowMs + durationSec * 1000;
      while (timerMs !== null && timerMs <= endMs) {
        machine.nowMs = Math.max(machine.nowMs, timerMs);
        timerMs = null;
        machine.applyInput({ type: 'deadline' });
      }
      machine.nowMs = endMs;
    },

    sendMessage: (type, body, { isStaleConnection = false, ...envelope } = {}) =>
      machine.applyInput({
        type: 'panel_message',
        message: { serial: 'serial', ts: machine.nowMs, id: generateId(), type, body, ...envelope },
        isStaleConnection,
      }),
    sendEvent: (zone, code, body = {}) => machine.sendMessage('event', { zone, code, ...body }),
    sendStatus: (body = {}) => machine.sendMessage('status', body),
    sendAck: (commandId, body = {}) => machine.sendMessage('ack', { commandId, ok: true, ...body }),

    /** Returns the command's id. */
    issueCommand(action, payload = {}, options = {}) {
      const commandId = generateId();
      machine.applyInput({
        type: 'command',
        commandId,
        request: { action, payload },
        actor: ANNA,
        ...options,
      });
      return commandId;
    },
    runCommand: (action, payload = {}, options = {}) =>
      machine.sendAck(machine.issueCommand(action, payload, options)),
    armSystem(mode) {
      machine.runCommand('arm', { mode });
      machine.advanceTime(machine.state.settings.exitDelaySec);
    },
    endIncident: (kind) =>
      machine.applyInput({
        type: 'end_incident',
        incidentId: machine.state.incidents.find((incident) => incident.kind === kind)?.id,
        actor: ANNA,
      }),

    getView: () => getAlarmView(machine.state, machine.nowMs),
    getDevice: (id) => machine.state.devices.find((device) => device.id === id),
    getIncidentKinds: () => machine.state.incidents.map(({ kind }) => kind).sort(),
    getEffects: (type) => filterEffects(machine.effects, type),
    getEvents: (...codes) =>
      machine
        .getEffects('record_event')
        .map(({ event }) => event)
        .filter(({ code }) => codes.includes(code)),
    getSentActions: () => machine.getEffects('send_command').map(({ command }) => command.action),
    getCommandStatus: (commandId) =>
      machine.getEffects('complete_command').findLast((effect) => effect.commandId === commandId)
        ?.status ?? 'pending',
  };
  return machine;
}
