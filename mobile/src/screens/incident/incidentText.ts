import type { IncidentSummary } from '@vakta/core';
import type { TFunction } from 'i18next';

/** "Front door, Hall" for a sensor; "Anna needs help" for an active emergency. */
export function describeIncidentSource(
  summary: IncidentSummary,
  t: TFunction,
  userId?: string,
): string {
  if (summary.kind === 'emergency') {
    const name = summary.senderName ?? t('names.formerMember');
    if (summary.senderId === userId) return t('incident.sentByYou');
    return summary.resolvedAt ? name : t('incident.needsHelp', { name });
  }
  const [trigger] = summary.triggers;
  const name = trigger?.deviceName ?? t('names.unknownSensor');
  const room = trigger?.room ?? '';
  return name.toLowerCase().includes(room.toLowerCase()) ? name : `${name}, ${room}`;
}
