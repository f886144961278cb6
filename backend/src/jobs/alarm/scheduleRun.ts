import { runSchedule } from '../../services/schedules/runSchedule';
import { SCHEDULE_RUN_JOB } from '../../services/schedules/scheduleRecords';
import { defineJobHandler } from '../jobHandler';

const RETRY_DELAY_MS = 5000;

export const scheduleRunHandler = defineJobHandler({
  type: SCHEDULE_RUN_JOB,
  // Many sites arm in the same minute, and must leave the pool free for alarms.
  concurrency: 2,
  async runJob(context, { payload }) {
    const outcome = await runSchedule(context, payload.systemId, payload.scheduleId);
    if (outcome === 'postponed') return { runAtMs: context.clock.now() + RETRY_DELAY_MS };
  },
});
