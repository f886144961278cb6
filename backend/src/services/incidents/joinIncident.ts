import type { Actor, IncidentTrigger } from '@vakta/core';
import type { Transaction } from '../../db/transaction';
import { enqueueJobs } from '../../models/jobs';
import { clearAcknowledgement } from '../../models/notifications/events';
import { findIncidentRecord, updateTriggers } from '../../models/notifications/incidents';
import { recordEvents } from '../events/recordEvents';
import { requireIncident } from './incidentAccess';
import { createAlertJobs } from './incidentNotifications';

/** Bounds the triggers without a device: emergency holds and unknown zones. */
const MAX_TRIGGER_COUNT = 100;

interface FurtherTrigger {
  id: string;
  trigger: IncidentTrigger;
  shouldNotify: boolean;
  /** Set for a repeated emergency. */
  sender?: Actor | null;
}

/** Lists each zone once, and each emergency hold. */
function appendTrigger(triggers: IncidentTrigger[], trigger: IncidentTrigger): IncidentTrigger[] {
  const isListed = trigger.zone !== null && triggers.some(({ zone }) => zone === trigger.zone);
  const isFull = trigger.deviceId === null && triggers.length >= MAX_TRIGGER_COUNT;
  return isListed || isFull ? triggers : [...triggers, trigger];
}

/** Adds a trigger to an active incident. `shouldNotify` also alerts everyone again. */
export async function joinIncident(
  transaction: Transaction,
  systemId: string,
  { id, trigger, shouldNotify, sender }: FurtherTrigger,
  now: Date,
): Promise<void> {
  const storedIncident = requireIncident(await findIncidentRecord(transaction, systemId, id));
  const incident = {
    ...storedIncident,
    triggers: appendTrigger(storedIncident.triggers, trigger),
    ...(shouldNotify && { notifiedTrigger: trigger, notifiedAt: now.toISOString() }),
  };
  await updateTriggers(transaction, incident);
  if (sender) {
    const draft = {
      code: 'emergency_repeated',
      params: { incidentId: id },
      actor: sender,
    } as const;
    await recordEvents(transaction, systemId, [draft], now);
  }
  if (shouldNotify) {
    await clearAcknowledgement(transaction, id);
    await enqueueJobs(transaction, createAlertJobs(incident, now));
  }
}
