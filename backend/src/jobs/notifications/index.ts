import { deleteEventBatch } from '../../models/events';
import { deleteClaimedJob } from '../../models/jobs';
import { HISTORY_REMOVAL_JOB } from '../../services/events/history';
import {
  CONTACT_JOB_BY_CHANNEL,
  CONTACT_RETRY_JOB_BY_CHANNEL,
} from '../../services/incidents/contactSequence';
import { escalateIncident } from '../../services/incidents/escalateIncident';
import { changeIncident } from '../../services/incidents/incidentAccess';
import { ESCALATION_JOB } from '../../services/incidents/incidentNotifications';
import { MESSAGE_JOB_BY_CHANNEL } from '../../services/notifications/messages';
import { PUSH_JOB_BY_CHANNEL } from '../../services/notifications/pushJobs';
import { defineJobHandler, type JobHandler } from '../jobHandler';
import { deliverMessage } from './deliverMessage';
import { deliverPush } from './deliverPush';
import { deliverToContact } from './deliverToContact';

const HISTORY_BATCH_SIZE = 2000;

const escalationHandler = defineJobHandler({
  type: ESCALATION_JOB,
  concurrency: 4,
  async runJob(context, job) {
    await changeIncident(context, job.payload, async (scope) => {
      if (await deleteClaimedJob(scope.transaction, job))
        await escalateIncident(scope, job.payload.purpose);
    });
  },
});

const historyRemovalHandler = defineJobHandler({
  type: HISTORY_REMOVAL_JOB,
  concurrency: 1,
  async runJob({ pool, clock }, { payload }) {
    const deletedCount = await deleteEventBatch(pool, payload.systemId, HISTORY_BATCH_SIZE);
    return deletedCount === HISTORY_BATCH_SIZE ? { runAtMs: clock.now() } : undefined;
  },
});

export const notificationJobHandlers: JobHandler[] = [
  defineJobHandler({ type: PUSH_JOB_BY_CHANNEL.alarm, concurrency: 256, runJob: deliverPush }),
  defineJobHandler({ type: PUSH_JOB_BY_CHANNEL.warning, concurrency: 32, runJob: deliverPush }),
  escalationHandler,
  defineJobHandler({ type: CONTACT_JOB_BY_CHANNEL.sms, concurrency: 64, runJob: deliverToContact }),
  defineJobHandler({
    type: CONTACT_JOB_BY_CHANNEL.voice,
    concurrency: 32,
    runJob: deliverToContact,
  }),
  defineJobHandler({ type: PUSH_JOB_BY_CHANNEL.activity, concurrency: 16, runJob: deliverPush }),
  ...Object.values(CONTACT_RETRY_JOB_BY_CHANNEL).map((type) =>
    defineJobHandler({ type, concurrency: 8, runJob: deliverToContact }),
  ),
  ...Object.values(MESSAGE_JOB_BY_CHANNEL).map((type) =>
    defineJobHandler({ type, concurrency: 8, runJob: deliverMessage }),
  ),
  historyRemovalHandler,
];
