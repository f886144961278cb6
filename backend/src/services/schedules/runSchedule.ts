import { isRunMissed, OFFLINE_TIMEOUT_SEC, VaktaError, type EventParamsByCode } from '@vakta/core';
import type { ServerContext } from '../../context';
import { runInTransaction, type Transaction } from '../../db/transaction';
import { listDevices } from '../../models/systems/devices';
import type { ScheduleRecord } from '../../models/systems/schedules';
import { lockSystem } from '../../models/systems/systemLock';
import { issueCommand } from '../alarm/issueCommand';
import { recordEvents } from '../events/recordEvents';
import { findSchedule, getNextOccurrence, saveSchedule, toEventParams } from './scheduleRecords';

type Failure = Pick<EventParamsByCode['schedule_failed'], 'reason' | 'deviceNames'>;

const REFUSAL_REASONS = ['arm_blocked', 'panel_offline', 'alarm_in_progress'] as const;

/** Returns the refusal, if any. The command path reports a later timeout or negative ack. */
async function issueArmCommand(
  context: ServerContext,
  transaction: Transaction,
  record: ScheduleRecord,
  now: Date,
): Promise<Failure | null> {
  const { systemId, name, mode } = record;
  try {
    await issueCommand(context, transaction, {
      systemId,
      request: { action: 'arm', payload: { mode } },
      actor: { userId: null, name: name ?? record.time },
      schedule: toEventParams(record),
    });
    return null;
  } catch (error) {
    if (!(error instanceof VaktaError)) throw error;
    const faultyIds = error.details?.faults?.map(({ deviceId }) => deviceId) ?? [];
    const devices = await listDevices(transaction, systemId, now);
    return {
      reason: REFUSAL_REASONS.find((reason) => reason === error.code) ?? 'failed',
      deviceNames: devices.filter(({ id }) => faultyIds.includes(id)).map((device) => device.name),
    };
  }
}

/**
 * Executes the schedule's occurrence if it is due. Moving `dueAt` in the same transaction makes
 * each occurrence run once, however many processes call this. `postponed` asks for another call.
 */
export function runSchedule(
  context: ServerContext,
  systemId: string,
  scheduleId: string,
): Promise<'finished' | 'postponed'> {
  return runInTransaction(context.pool, async (transaction) => {
    await lockSystem(transaction, systemId);
    const record = await findSchedule(transaction, systemId, scheduleId);
    if (!record?.dueAt) return 'finished';
    const nowMs = context.clock.now();
    const now = new Date(nowMs);
    if (record.dueAt > now) {
      // The clock may have been set back since the job was claimed.
      await saveSchedule(transaction, record);
      return 'finished';
    }

    if (!record.isSkipped) {
      const failure: Failure | null = isRunMissed(record.dueAt.getTime(), nowMs)
        ? { reason: 'missed', deviceNames: [] }
        : await issueArmCommand(context, transaction, record, now);
      // After a backend outage every panel seems offline until it has reconnected.
      const isRecovering =
        nowMs < context.outageMonitor.getLastOutageMs() + OFFLINE_TIMEOUT_SEC * 1000;
      if (failure?.reason === 'panel_offline' && isRecovering) return 'postponed';
      if (failure) {
        const params = { ...toEventParams(record), ...failure };
        await recordEvents(transaction, systemId, [{ code: 'schedule_failed', params }], now);
      }
    }
    const dueAt = getNextOccurrence(record, record.dueAt);
    await saveSchedule(transaction, { ...record, dueAt, isSkipped: false });
    return 'finished';
  });
}
