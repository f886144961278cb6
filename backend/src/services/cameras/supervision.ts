import { DEVICE_MISSING_TIMEOUT_SEC, OFFLINE_TIMEOUT_SEC } from '@vakta/core';
import type { ServerContext } from '../../context';
import { runInTransaction, type Transaction } from '../../db/transaction';
import {
  findCamera,
  setCameraMissing,
  updateCameraHeartbeat,
  type Camera,
} from '../../models/cameras/cameras';
import { createJob, enqueueJobs, type ClaimedJob, type JobType } from '../../models/jobs';
import { lockSystem } from '../../models/systems/systemLock';
import { recordEvents } from '../events/recordEvents';

/** One job per camera. It reschedules itself, so that a heartbeat writes no job. */
export const CAMERA_SUPERVISION_JOB: JobType<{ deviceId: string }> = 'camera_supervision';

const MISSING_TIMEOUT_MS = DEVICE_MISSING_TIMEOUT_SEC * 1000;

export function scheduleCameraSupervision(
  transaction: Transaction,
  deviceId: string,
  now: Date,
): Promise<void> {
  return enqueueJobs(transaction, [
    createJob(CAMERA_SUPERVISION_JOB, { deviceId }, now.getTime() + MISSING_TIMEOUT_MS, deviceId),
  ]);
}

function recordMissingState(
  { pool, clock }: ServerContext,
  { id, systemId, name }: Camera,
  isMissing: boolean,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const now = new Date(clock.now());
    await lockSystem(transaction, systemId);
    if (!(await setCameraMissing(transaction, id, isMissing))) return;
    const code = isMissing ? 'fault_started' : 'fault_cleared';
    const params = { fault: 'device_missing', value: null } as const;
    await recordEvents(transaction, systemId, [{ code, params, device: { id, name } }], now);
    if (!isMissing) await scheduleCameraSupervision(transaction, id, now);
  });
}

export async function recordCameraHeartbeat(
  context: ServerContext,
  camera: Camera,
  signal: number | null,
): Promise<void> {
  await updateCameraHeartbeat(context.pool, camera.id, signal, new Date(context.clock.now()));
  if (camera.isMissing) await recordMissingState(context, camera, false);
}

/** Opens a fault for a camera that has sent no heartbeat for two supervision cycles. */
export async function superviseCamera(
  context: ServerContext,
  job: ClaimedJob<{ deviceId: string }>,
): Promise<{ runAtMs: number } | void> {
  const camera = await findCamera(context.pool, job.payload.deviceId);
  if (!camera) return;
  const deadlineMs = Math.max(
    camera.lastSeen.getTime() + MISSING_TIMEOUT_MS,
    // No heartbeat can arrive during a backend outage.
    context.outageMonitor.getLastOutageMs() + OFFLINE_TIMEOUT_SEC * 1000,
  );
  if (context.clock.now() < deadlineMs) return { runAtMs: deadlineMs };
  await recordMissingState(context, camera, true);
}
