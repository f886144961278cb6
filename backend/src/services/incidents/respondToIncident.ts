import { localizeEvent, VaktaError, type PositionRequest, type SystemEvent } from '@vakta/core';
import type { ServerContext } from '../../context';
import type { Session } from '../../models/accounts/access';
import { enqueueJobs } from '../../models/jobs';
import { upsertAcknowledgement } from '../../models/notifications/acknowledgements';
import { acknowledgeEvent } from '../../models/notifications/events';
import { updatePosition } from '../../models/notifications/incidents';
import { createPushJob, type Push } from '../notifications/pushJobs';
import { cancelObsoleteCalls } from './contactSequence';
import { changeIncident, requireIncident, type IncidentKey } from './incidentAccess';

/** Records that a member has seen an incident, which stops its repeats. Returns its event. */
export async function acknowledgeIncident(
  context: ServerContext,
  key: IncidentKey,
  { userId, name, language }: Session,
  isResponding: boolean | undefined,
): Promise<SystemEvent> {
  const { systemId, incidentId } = key;
  const event = await changeIncident(
    context,
    key,
    async ({ transaction, incident, now }, system) => {
      const record = await acknowledgeEvent(transaction, incidentId, userId, now);
      const { wasResponding } = await upsertAcknowledgement(
        transaction,
        { incidentId, userId, isResponding },
        now,
      );
      await cancelObsoleteCalls({
        transaction,
        incident: { ...incident, isAcknowledged: true },
        now,
      });
      if (isResponding && !wasResponding && !incident.resolvedAt) {
        const push: Push = {
          content: { type: 'responding', kind: incident.kind, actorName: name },
          data: { type: 'activity', systemId, eventId: incidentId },
          channel: 'activity',
          audience: { excludedUserId: userId },
        };
        await enqueueJobs(transaction, [createPushJob(push, now)]);
      }
      return localizeEvent(record, language, system.timeZone);
    },
  );
  return requireIncident(event);
}

/** Attaches the sender's position to an active emergency. */
export async function sharePosition(
  context: ServerContext,
  key: IncidentKey,
  userId: string,
  position: PositionRequest,
): Promise<void> {
  const result = await changeIncident(context, key, async ({ transaction, incident, now }) => {
    if (incident.senderId !== userId) {
      throw new VaktaError('forbidden', 'only the sender of an emergency can set its position');
    }
    if (incident.resolvedAt) throw new VaktaError('conflict', 'the incident is already resolved');
    await updatePosition(transaction, incident.id, { ...position, recordedAt: now.toISOString() });
  });
  requireIncident(result);
}
