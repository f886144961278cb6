import type { Language } from '../schemas/accounts';
import type { DescribableEvent, EventRecord, SystemEvent } from '../schemas/events';
import { formatSensor } from './deviceNames';
import { listSentences } from './eventSentences';
import { formatEventNames, getEventSource } from './eventTitles';
import { getTranslator } from './translator';

/** For the codes whose summary adds only names to the title, returns those names. */
function findShortSummary(event: DescribableEvent, language: Language): string | undefined {
  const source = getEventSource(event, language);
  switch (event.code) {
    case 'alarm_raised':
      return formatSensor(getTranslator(language), event.deviceName, event.params.room);
    case 'armed':
    case 'disarmed':
      return ['app', 'remote'].includes(event.params.source) ? source : undefined;
    case 'settings_changed':
      return formatEventNames(event, language);
    case 'incident_resolved':
    case 'contacts_changed':
    case 'fault_started':
    case 'fault_cleared':
      return source;
    default:
      return undefined;
  }
}

/** The full description of an event, with its actor and the old and new values. */
export function describeEvent(
  event: DescribableEvent,
  language: Language,
  timeZone: string,
): string {
  return listSentences(event, language, timeZone).join(' ');
}

/** The description as lines below the event's title, without a sentence that restates the title. */
export function getEventSubtitle(
  event: DescribableEvent,
  language: Language,
  timeZone: string,
): string {
  const [summary, ...details] = listSentences(event, language, timeZone);
  return [findShortSummary(event, language) ?? summary, ...details].join('\n');
}

export function localizeEvent(
  record: EventRecord,
  language: Language,
  timeZone: string,
): SystemEvent {
  return { ...record, detail: describeEvent(record, language, timeZone) };
}
