import type { Language } from '../schemas/accounts';
import type { DescribableEvent } from '../schemas/events';
import { formatPhone } from './formatPhone';
import { getTranslator } from './translator';

/** The short title of an event's row. */
export function getEventTitle(event: DescribableEvent, language: Language): string {
  const t = getTranslator(language);
  switch (event.code) {
    case 'alarm_raised':
      return t(`names.incidentKinds.${event.params.kind}`);
    case 'emergency_raised':
      return t('names.incidentKinds.emergency');
    case 'incident_resolved':
      return t('eventTitles.incident_resolved', {
        kind: t(`names.incidentKinds.${event.params.kind}`),
      });
    case 'armed':
      return t(`eventTitles.armed.${event.params.mode}`);
    case 'fault_started':
      return t(`names.faults.${event.params.fault}`);
    case 'fault_cleared':
      return t(`eventTitles.fault_cleared.${event.params.fault}`);
    default:
      return t(`eventTitles.${event.code}`);
  }
}

/** Names what caused an event: its actor, else its device, a schedule, the panel or the service. */
export function getEventSource(event: DescribableEvent, language: Language): string {
  const t = getTranslator(language);
  if (event.actorName) return event.actorName;
  if (event.actorUserId) return t('names.formerMember');
  if (event.deviceName) return event.deviceName;
  switch (event.code) {
    case 'alarm_raised':
      return t('names.unknownSensor');
    case 'armed':
    case 'disarmed':
      if (event.params.source === 'schedule') return t('eventSources.schedule');
      return t(event.params.source === 'remote' ? 'names.deviceKinds.remote' : 'names.panel');
    case 'schedule_failed':
      return t('eventSources.schedule');
    case 'fault_started':
    case 'fault_cleared':
    case 'incident_resolved':
      return t('names.panel');
    default:
      return t('eventSources.system');
  }
}

/** Names the event's source and, if different, the device or member that it concerns. */
export function formatEventNames(event: DescribableEvent, language: Language): string {
  const memberName = 'memberName' in event.params && event.params.memberName;
  const names = [
    getEventSource(event, language),
    event.deviceName,
    memberName && formatPhone(memberName),
  ];
  return [...new Set(names)].filter(Boolean).join(' · ');
}
