import type { Language } from '../schemas/accounts';
import type { DescribableEvent } from '../schemas/events';
import type { IncidentKind, IncidentTrigger } from '../schemas/incidents';
import { describeEvent } from './describeEvent';
import { formatSensor } from './deviceNames';
import { formatSiteTime, toSiteTime } from './siteTime';
import { getTranslator } from './translator';

/** What a push, SMS or call says, independent of language. Serializable as JSON. */
export type NotificationContent =
  | {
      type: 'alarm' | 'repeat';
      kind: IncidentKind;
      trigger: IncidentTrigger;
      senderName: string | null;
    }
  | {
      type: 'resolved';
      kind: IncidentKind;
      senderName: string | null;
      actorName: string | null;
      resolvedAt: string;
    }
  | { type: 'event'; event: DescribableEvent & { createdAt: string } }
  | { type: 'entry_delay'; deviceName: string | null; deadline: string }
  | { type: 'responding'; kind: IncidentKind; actorName: string }
  | { type: 'outage'; lastSeen: string }
  | { type: 'invitation' | 'contact_test'; actorName: string }
  | { type: 'test' };

interface Site {
  name: string;
  timeZone: string;
}

export function renderPush(content: NotificationContent, site: Site, language: Language) {
  const t = getTranslator(language);
  const formatTime = (time: string) => formatSiteTime(time, site.timeZone);
  const createText = (subject: string, body: string) => ({
    title: t('messages.title', { subject, site: site.name }),
    body,
  });

  switch (content.type) {
    case 'alarm':
    case 'repeat': {
      const { kind, trigger, senderName } = content;
      const body = t(kind === 'emergency' ? 'messages.emergency' : 'messages.alarm', {
        actor: senderName ?? t('names.formerMember'),
        sensor: formatSensor(t, trigger.deviceName, trigger.room),
        time: formatTime(trigger.triggeredAt),
      });
      return createText(
        t(`names.incidentKinds.${kind}`),
        content.type === 'repeat' ? `${body} ${t('messages.repeat')}` : body,
      );
    }
    case 'resolved': {
      const isEndedBySender = content.actorName === content.senderName;
      const emergencyKey = isEndedBySender ? 'resolvedBySender' : 'resolvedEmergency';
      return createText(
        t('eventTitles.incident_resolved', { kind: t(`names.incidentKinds.${content.kind}`) }),
        t(`messages.${content.kind === 'emergency' ? emergencyKey : 'resolved'}`, {
          sender: content.senderName ?? t('names.formerMember'),
          actor: content.actorName ?? t('names.panel'),
          time: formatTime(content.resolvedAt),
        }),
      );
    }
    case 'event': {
      // Pushes can arrive out of order, so each states the time of its event.
      const time = formatTime(content.event.createdAt);
      return {
        title: t('messages.activityTitle', { site: site.name, time }),
        body: describeEvent(content.event, language, site.timeZone),
      };
    }
    case 'entry_delay':
      return createText(
        t('messages.entryTitle'),
        t('messages.entry', {
          sensor: formatSensor(t, content.deviceName, null),
          time: toSiteTime(content.deadline, site.timeZone).format('HH:mm:ss'),
        }),
      );
    case 'responding':
      return createText(
        t(`names.incidentKinds.${content.kind}`),
        t('messages.responding', { actor: content.actorName }),
      );
    case 'outage':
      return createText(
        t('names.faults.panel_offline'),
        t('messages.outage', { time: formatTime(content.lastSeen) }),
      );
    case 'invitation':
      return createText(
        t('messages.invitationTitle'),
        t('messages.invitation', { actor: content.actorName, site: site.name }),
      );
    case 'contact_test':
      return createText(
        t('messages.testTitle'),
        t('messages.contactTest', { actor: content.actorName }),
      );
    case 'test':
      return createText(t('messages.testTitle'), t('messages.test'));
  }
}

/** The text of an SMS or a call to an alarm contact. */
export function renderContactMessage(
  content: NotificationContent,
  site: Site,
  language: Language,
): string {
  return getTranslator(language)('messages.contact', renderPush(content, site, language));
}
