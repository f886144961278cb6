import { deleteClaimedJob } from '../../models/jobs';
import { escalateIncident } from '../../services/incidents/escalateIncident';
import { changeIncident } from '../../services/incidents/incidentAccess';
import { ESCALATION_JOB } from '../../services/incidents/incidentNotifications';
import { defineJobHandler } from '../jobHandler';

export const escalationHandler = defineJobHandler({
  type: ESCALATION_JOB,
  concurrency: 4,
  async runJob(context, job) {
    await changeIncident(context, job.payload, async (scope) => {
      if (await deleteClaimedJob(scope.transaction, job)) {
        await escalateIncident(scope, job.payload.purpose);
      }
    });
  },
});
