import type { IncidentSummary } from '@vakta/core';
import type { TFunction } from 'i18next';

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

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
