import type { Language } from '../schemas/accounts';
import type { DescribableEvent } from '../schemas/events';
import { describeContactChanges, describeSettingChange } from './describeChanges';
import { formatSensor } from './deviceNames';
import { getEventSource, getEventTitle } from './eventTitles';
import { formatPhone } from './formatPhone';
import { toSiteTime } from './siteTime';
import { getTranslator, type Translator } from './translator';

type EventWithParam<Name extends string> = Extract<
  DescribableEvent,
  { params: Record<Name, unknown> }
>;

interface RenderContext {
  t: Translator;
  language: Language;
  timeZone: string;
  actor: string;
  device: string;
}

function describeModeChange(event: EventWithParam<'source'>, context: RenderContext): string {
  const { t, actor } = context;
  const state = getEventTitle(event, context.language);
  if (event.params.source === 'panel') return t('eventDetails.modeByPanel', { state });
  return event.params.source === 'schedule' && event.actorName
    ? t('eventDetails.modeBySchedule', { state, schedule: event.actorName })
    : t('events.armed', { state, actor });
}

function describeFault({ code, params }: EventWithParam<'fault'>, context: RenderContext) {
  const { t, language, device } = context;
  const sentence = t(`events.${code}.${params.fault}`, { device });
  if (params.value === null) return [sentence];
  const value = t(params.fault === 'frost' ? 'values.celsius' : 'values.percent', {
    value: params.value.toLocaleString(language),
  });
  return [sentence, t('eventDetails.reading', { value })];
}

function describeMemberChange(event: EventWithParam<'memberName'>, context: RenderContext): string {
  const { t, actor, timeZone } = context;
  const member = formatPhone(event.params.memberName ?? t('names.formerMember'));
  const values = { actor, member, role: t(`names.roles.${event.params.role}`) };
  switch (event.code) {
    case 'member_role_changed':
      return t('events.member_role_changed', {
        ...values,
        oldRole: t(`names.roles.${event.params.oldRole}`),
      });
    case 'member_expiry_changed': {
      const { expiresAt } = event.params;
      if (expiresAt === null) return t('eventDetails.expiryRemoved', values);
      // Only the English format has a month name, so no other moment locale is needed.
      const date = toSiteTime(expiresAt, timeZone).locale('en').format(t('formats.dateTime'));
      return t('events.member_expiry_changed', { ...values, date });
    }
    default:
      return t(`events.${event.code}`, values);
  }
}

function describeScheduleEvent(event: EventWithParam<'scheduleName'>, { t, actor }: RenderContext) {
  const { scheduleName, mode, time } = event.params;
  const summary = t('values.schedule', { mode: t(`names.armModes.${mode}`), time });
  const schedule = scheduleName ? `${scheduleName} (${summary})` : summary;
  const sentence = t(`events.${event.code}`, { actor, schedule });
  if (event.code !== 'schedule_failed') return [sentence];
  const devices = event.params.deviceNames.join(', ');
  return [sentence, t(`eventDetails.scheduleFailures.${event.params.reason}`, { devices })];
}

/** Returns an event's summary sentence, followed by one sentence per detail. */
export function listSentences(
  event: DescribableEvent,
  language: Language,
  timeZone: string,
): string[] {
  const t = getTranslator(language);
  const actor = getEventSource(event, language);
  const device = event.deviceName ?? t('names.panel');
  const context = { t, language, timeZone, actor, device };
  const describeDevices = (key: 'bypassed' | 'missingDevices', names: string[]) =>
    names.length > 0 ? [t(`eventDetails.${key}`, { devices: names.join(', ') })] : [];

  switch (event.code) {
    case 'alarm_raised': {
      const kind = t(`names.incidentKinds.${event.params.kind}`);
      const sensor = formatSensor(t, event.deviceName, event.params.room);
      return [t('events.alarm_raised', { kind, sensor })];
    }
    case 'incident_resolved': {
      const kind = t(`names.incidentKinds.${event.params.kind}`);
      return [t('events.incident_resolved', { kind, actor })];
    }
    case 'armed':
      return [
        describeModeChange(event, context),
        ...describeDevices('bypassed', event.params.bypassedDeviceNames),
      ];
    case 'disarmed':
      return [describeModeChange(event, context)];
    case 'mode_confirmed': {
      const mode = t(`names.armModes.${event.params.mode}`);
      return [t('events.mode_confirmed', { actor, mode })];
    }
    case 'command_failed':
    case 'command_timeout':
      return [t(`events.${event.code}`, { actor, command: t(`commands.${event.params.action}`) })];
    case 'fault_started':
    case 'fault_cleared':
      return describeFault(event, context);
    case 'settings_changed':
      return [
        event.deviceName
          ? t('eventDetails.deviceSettingsChanged', { actor, device })
          : t('events.settings_changed', { actor }),
        ...event.params.changes.map((change) => describeSettingChange(t, change)),
      ];
    case 'contacts_changed':
      return [
        t('events.contacts_changed', { actor }),
        ...describeContactChanges(t, event.params.oldContacts, event.params.newContacts),
      ];
    case 'contact_tested':
      return [t('events.contact_tested', { actor, label: event.params.label })];
    case 'learn_started': {
      const kind = t(`names.deviceKinds.${event.params.kind}`);
      return [t('events.learn_started', { actor, kind })];
    }
    case 'member_invited':
    case 'invitation_accepted':
    case 'invitation_declined':
    case 'invitation_cancelled':
    case 'member_role_changed':
    case 'member_expiry_changed':
    case 'member_removed':
    case 'member_left':
    case 'member_expired':
    case 'ownership_transferred':
      return [describeMemberChange(event, context)];
    case 'schedule_created':
    case 'schedule_updated':
    case 'schedule_deleted':
    case 'schedule_skipped':
    case 'schedule_resumed':
    case 'schedule_failed':
      return describeScheduleEvent(event, context);
    case 'sensor_test_finished':
      return [
        t('events.sensor_test_finished', { respondedCount: event.params.respondedCount }),
        ...describeDevices('missingDevices', event.params.missingDeviceNames),
      ];
    default:
      return [t(`events.${event.code}`, { actor, device })];
  }
}
