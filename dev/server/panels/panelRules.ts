import { randomUUID } from 'node:crypto';
import type { CancelTimer, Clock } from '@vakta/backend/clock';
import {
  createAlarmDevice,
  createAlarmState,
  transitionAlarmState,
  type AlarmEffect,
  type AlarmInput,
  type ArmMode,
  type CommandRequest,
  type IncidentKind,
  type PanelConfig,
} from '@vakta/core';

/** The alarm rules as a panel runs them for its own siren. A device's id is its zone. */
export function createPanelRules(
  clock: Clock,
  armMode: ArmMode,
  reportAlarm: (zone: string) => void,
) {
  let state = createAlarmState({ armMode, hasRestoreReports: true });
  let cancelDeadline: CancelTimer | undefined;
  let sirenEndMs = 0;

  function setSiren(isOn: boolean): void {
    sirenEndMs = isOn ? clock.now() + state.settings.sirenSec * 1000 : 0;
  }

  function applyEffect(effect: AlarmEffect): void {
    if (effect.type === 'schedule_deadline') {
      cancelDeadline?.();
      const delayMs = effect.deadlineMs - clock.now();
      cancelDeadline = clock.setTimer(() => applyInput({ type: 'deadline' }), delayMs);
    } else if (effect.type === 'send_command' && effect.command.action.startsWith('siren_')) {
      setSiren(effect.command.action === 'siren_start');
    }
  }

  function applyInput(input: AlarmInput, nowMs = clock.now()): void {
    const onlineState = { ...state, lastSeen: new Date(nowMs).toISOString() };
    const result = transitionAlarmState(onlineState, input, nowMs, randomUUID);
    // The reports that the rules expect from a panel are the ones that this panel has to send.
    const { expectedAlarmReports, devices } = result.state;
    state = {
      ...result.state,
      expectedAlarmReports: [],
      devices: devices.map((device) => ({ ...device, id: device.zone ?? device.id })),
    };
    result.effects.forEach(applyEffect);
    for (const { zone } of expectedAlarmReports) reportAlarm(zone);
  }

  /** Throws the rules' `VaktaError` if they refuse the request. */
  function executeRequest(request: CommandRequest): void {
    const commandId = randomUUID();
    applyInput({ type: 'command', commandId, request, actor: null });
    applyInput({
      type: 'panel_message',
      message: { serial: '', ts: clock.now(), type: 'ack', body: { commandId, ok: true } },
    });
  }

  function endIncidents(kind?: IncidentKind): void {
    for (const incident of state.incidents) {
      if (kind && incident.kind !== kind) continue;
      applyInput({ type: 'end_incident', incidentId: incident.id, actor: null });
    }
  }

  function applyConfig({ claimed, settings, zones }: PanelConfig): void {
    if (!claimed) {
      state = createAlarmState({ hasRestoreReports: true });
      setSiren(false);
    }
    const addedAt = new Date(clock.now()).toISOString();
    const devices = zones.map((config) => {
      const known = state.devices.find(({ zone }) => zone === config.zone);
      return createAlarmDevice({
        addedAt,
        ...known,
        ...config,
        id: config.zone,
        name: config.zone,
      });
    });
    state = { ...state, settings, devices };
  }

  return {
    applyInput,
    applyConfig,
    executeRequest,
    endIncidents,
    setSiren,
    getState: () => state,
    isSirenOn: () => clock.now() < sirenEndMs,
    stop: () => cancelDeadline?.(),
  };
}

export type PanelRules = ReturnType<typeof createPanelRules>;
