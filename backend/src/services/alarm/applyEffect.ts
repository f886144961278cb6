import { createPanelConfig, type AlarmEffect, type AlarmState } from '@vakta/core';
import type { Transaction } from '../../db/transaction';
import { createJob, enqueueJobs, type JobType } from '../../models/jobs';
import { deleteOutboxCommand, insertOutboxEntry } from '../../models/panels/outbox';
import { updateCommandOutcome, setCommandDevice } from '../../models/systems/commands';
import { deleteDevice, insertDevice, updateDeviceState } from '../../models/systems/devices';
import type { LockedSystem } from '../../models/systems/systemLock';
import { recordEvents } from '../events/recordEvents';
import { joinIncident } from '../incidents/joinIncident';
import { openIncident } from '../incidents/openIncident';
import { resolveIncident } from '../incidents/resolveIncident';
import { queueEntryWarning, queueOutageSms, queueRecoverySms } from '../notifications/warnings';

/** One job per system, due at the earliest of its deadlines. */
export const ALARM_DEADLINE_JOB: JobType<{ systemId: string; deadlineMs: number }> =
  'alarm_deadline';

/** After an outage, a panel has this long to deliver a buffered disarm before a deadline fires. */
export const BUFFERED_EVENT_GRACE_MS = 2000;

/** Queues the full configuration. A null `state` tells the panel that it is unclaimed. */
export function queuePanelConfig(
  transaction: Transaction,
  serial: string,
  state: AlarmState | null,
  now: Date,
): Promise<void> {
  const message = { type: 'config' as const, ...createPanelConfig(state) };
  return insertOutboxEntry(transaction, serial, { message, deadline: null }, now);
}

/** Stores one effect of the transition that led to `state`. */
export async function applyEffect(
  transaction: Transaction,
  system: LockedSystem,
  state: AlarmState,
  effect: AlarmEffect,
  now: Date,
): Promise<void> {
  const { id: systemId, panelSerial } = system;
  switch (effect.type) {
    case 'record_event':
      await recordEvents(transaction, systemId, [effect.event], now);
      return;
    case 'open_incident':
      return openIncident(transaction, systemId, effect.incident, now);
    case 'join_incident':
      return joinIncident(transaction, systemId, effect.incident, now);
    case 'resolve_incident':
      return resolveIncident(transaction, systemId, effect.incident, now);
    case 'warn_entry_delay': {
      const warning = { device: effect.device, deadline: new Date(effect.deadline) };
      return queueEntryWarning(transaction, systemId, warning, now);
    }
    case 'send_outage_sms':
      return queueOutageSms(transaction, system, new Date(state.lastSeen ?? now), now);
    case 'send_recovery_sms':
      return queueRecoverySms(transaction, system, now);
    case 'send_command': {
      if (!panelSerial) return;
      const { commandId, command, deadline } = effect;
      const message = { type: 'command' as const, commandId, ...command };
      return insertOutboxEntry(transaction, panelSerial, { message, deadline }, now);
    }
    case 'complete_command':
      await Promise.all([
        updateCommandOutcome(transaction, effect.commandId, effect, now),
        panelSerial && deleteOutboxCommand(transaction, panelSerial, effect.commandId),
      ]);
      return;
    case 'send_config':
      if (panelSerial) await queuePanelConfig(transaction, panelSerial, state, now);
      return;
    case 'add_device':
      await insertDevice(transaction, { ...effect.device, systemId }, now);
      return setCommandDevice(transaction, effect.commandId, effect.device.id);
    case 'update_device':
      return updateDeviceState(transaction, effect.device);
    case 'remove_device':
      return deleteDevice(transaction, effect.device.id);
    case 'schedule_deadline': {
      const { deadlineMs } = effect;
      // An overdue deadline comes from a queued frame, and a disarm may be queued behind that.
      const runAtMs =
        deadlineMs < now.getTime() ? now.getTime() + BUFFERED_EVENT_GRACE_MS : deadlineMs;
      const job = createJob(ALARM_DEADLINE_JOB, { systemId, deadlineMs }, runAtMs, systemId);
      return enqueueJobs(transaction, [job]);
    }
    default:
      return effect satisfies never;
  }
}
