import { ALARM_DEADLINE_JOB, BUFFERED_EVENT_GRACE_MS } from '../../services/alarm/applyEffect';
import { commitTimerInput } from '../../services/alarm/commitTimerInput';
import { defineJobHandler } from '../jobHandler';

export const deadlineHandler = defineJobHandler({
  type: ALARM_DEADLINE_JOB,
  concurrency: 16,
  async runJob(context, { payload, runAt }) {
    const graceEndMs = context.outageMonitor.getLastOutageMs() + BUFFERED_EVENT_GRACE_MS;
    // A deadline is postponed only once, so repeated outages cannot suppress an alarm.
    const wasPostponed = runAt.getTime() > payload.deadlineMs;
    if (!wasPostponed && context.clock.now() < graceEndMs) return { runAtMs: graceEndMs };
    return commitTimerInput(context, payload.systemId, { type: 'deadline' });
  },
});
