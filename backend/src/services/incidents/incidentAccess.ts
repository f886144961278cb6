import { VaktaError, type Incident } from '@vakta/core';
import type { ServerContext } from '../../context';
import { runInTransaction, type Transaction } from '../../db/transaction';
import {
  findIncident,
  findIncidentRecord,
  type IncidentRecord,
} from '../../models/notifications/incidents';
import { lockSystem, type LockedSystem } from '../../models/systems/systemLock';

export interface IncidentKey {
  systemId: string;
  incidentId: string;
}

export interface IncidentScope {
  transaction: Transaction;
  incident: IncidentRecord;
  now: Date;
}

export function requireIncident<Result>(result: Result | null): Result {
  if (result === null) {
    throw new VaktaError('not_found', 'eventId matches no incident of this system');
  }
  return result;
}

export async function getIncident(
  { pool, clock }: ServerContext,
  { systemId, incidentId }: IncidentKey,
): Promise<Incident> {
  return requireIncident(await findIncident(pool, systemId, incidentId, new Date(clock.now())));
}

/**
 * Runs `operation` under the system lock, whose commit wakes the open screens.
 * Resolves with null if the incident or its system does not exist.
 */
export function changeIncident<Result>(
  { pool, clock }: ServerContext,
  { systemId, incidentId }: IncidentKey,
  operation: (scope: IncidentScope, system: LockedSystem) => Promise<Result>,
): Promise<Result | null> {
  return runInTransaction(pool, async (transaction) => {
    const [system, incident] = await Promise.all([
      lockSystem(transaction, systemId),
      findIncidentRecord(transaction, systemId, incidentId),
    ]);
    return (
      system && incident && operation({ transaction, incident, now: new Date(clock.now()) }, system)
    );
  });
}
