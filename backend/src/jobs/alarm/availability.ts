import { OFFLINE_TIMEOUT_SEC } from '@vakta/core';
import { createJob, enqueueJobs, type JobType } from '../../models/jobs';
import { findSilentSystems } from '../../models/panels/heartbeats';
import { commitTimerInput } from '../../services/alarm/commitTimerInput';
import { defineJobHandler } from '../jobHandler';

const OFFLINE_TIMEOUT_MS = OFFLINE_TIMEOUT_SEC * 1000;
/** A sweep that starts later than this shows that no process was running. */
const MAX_SWEEP_LAG_MS = 15_000;

const AVAILABILITY_CHECK_JOB: JobType<{ systemId: string }> = 'panel_availability_check';

/** Queues a check of each silent panel, and runs again when the next one could be offline. */
export const availabilitySweepHandler = defineJobHandler({
  type: 'panel_availability_sweep',
  concurrency: 1,
  intervalMs: OFFLINE_TIMEOUT_MS,
  async runJob({ pool, clock, outageMonitor }, job) {
    const nowMs = clock.now();
    const isOverdue = nowMs - job.runAt.getTime() > MAX_SWEEP_LAG_MS;
    // Panels get a full timeout to report after an outage of the backend or its database.
    const graceEndMs = (isOverdue ? nowMs : outageMonitor.getLastOutageMs()) + OFFLINE_TIMEOUT_MS;
    if (nowMs < graceEndMs) return { runAtMs: graceEndMs };

    const cutoff = new Date(nowMs - OFFLINE_TIMEOUT_MS);
    const { systemIds, oldestStatusAt } = await findSilentSystems(pool, cutoff);
    await enqueueJobs(
      pool,
      systemIds.map((systemId) => createJob(AVAILABILITY_CHECK_JOB, { systemId }, nowMs, systemId)),
    );
    return { runAtMs: (oldestStatusAt?.getTime() ?? nowMs) + OFFLINE_TIMEOUT_MS };
  },
});

export const availabilityCheckHandler = defineJobHandler({
  type: AVAILABILITY_CHECK_JOB,
  // A regional network failure silences many panels at once and must not fill the pool.
  concurrency: 2,
  runJob: (context, { payload }) =>
    commitTimerInput(context, payload.systemId, { type: 'availability_check' }),
});
