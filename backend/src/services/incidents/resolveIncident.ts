import type { Actor } from '@vakta/core';
import type { Transaction } from '../../db/transaction';
import { findIncidentRecord, markIncidentResolved } from '../../models/notifications/incidents';
import { recordEvents } from '../events/recordEvents';
import { cancelObsoleteCalls } from './contactSequence';
import { queueFollowUps } from './followUps';
import { requireIncident } from './incidentAccess';

/** Ends an active incident, cancels its unstarted calls and tells those already notified. */
export async function resolveIncident(
  transaction: Transaction,
  systemId: string,
  { id, actor }: { id: string; actor: Actor | null },
  now: Date,
): Promise<void> {
  const activeIncident = requireIncident(await findIncidentRecord(transaction, systemId, id));
  const params = { incidentId: id, kind: activeIncident.kind };
  const [event] = await recordEvents(
    transaction,
    systemId,
    [{ code: 'incident_resolved', params, actor }],
    now,
  );
  const { id: eventId, createdAt, actorName, actorUserId } = event!;
  await markIncidentResolved(transaction, id, eventId);

  const incident = {
    ...activeIncident,
    resolvedAt: createdAt,
    resolvedByName: actorName,
    resolvedByUserId: actorUserId,
  };
  await cancelObsoleteCalls({ transaction, incident, now });
  await queueFollowUps({ transaction, incident, now });
}
