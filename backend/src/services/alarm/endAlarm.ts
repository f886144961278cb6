import type { Actor } from '@vakta/core';
import { commitSystemChange, type AlarmContext } from './applySystemChange';

/** Resolves one incident and keeps the mode. Does nothing if the incident is not active. */
export function endAlarm(
  context: AlarmContext,
  systemId: string,
  incidentId: string,
  { userId, name }: Actor,
): Promise<void> {
  const actor = { userId, name };
  return commitSystemChange(context, systemId, { type: 'end_incident', incidentId, actor });
}
