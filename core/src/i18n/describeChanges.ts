import type { Language } from '../schemas/accounts';
import type { SENSITIVITIES } from '../schemas/devices';
import type { ContactSnapshot, SettingChange } from '../schemas/events';
import type { SiteType } from '../schemas/systems';
import type { Translator } from './translator';

function formatSettingValue(
  t: Translator,
  field: SettingChange['field'],
  value: SettingChange['newValue'],
): string {
  if (value === null && field === 'entryDelaySec') return t('values.panelDefault');
  if (value === null || value === '') return t('values.none');
  if (typeof value === 'boolean') return t(value ? 'values.on' : 'values.off');
  switch (field) {
    case 'entryDelaySec':
    case 'exitDelaySec':
    case 'sirenSec':
      return t('values.seconds', { value });
    case 'homeRadiusM':
      return t('values.meters', { value });
    case 'sirenVolume':
    case 'sensitivity':
      return t(`names.levels.${value as (typeof SENSITIVITIES)[number]}`);
    case 'siteType':
      return t(`names.siteTypes.${value as SiteType}`);
    case 'language':
      return t(`names.languages.${value as Language}`);
    default:
      return String(value);
  }
}

export function describeSettingChange(t: Translator, change: SettingChange): string {
  return t('eventDetails.settingChanged', {
    setting: t(`names.settings.${change.field}`),
    oldValue: formatSettingValue(t, change.field, change.oldValue),
    newValue: formatSettingValue(t, change.field, change.newValue),
  });
}

function formatContact(t: Translator, { label, phone, channels }: ContactSnapshot): string {
  const channelNames = channels.map((channel) => t(`names.contactChannels.${channel}`));
  return `${label} (${[phone, ...channelNames].join(', ')})`;
}

function findByPhone(contacts: ContactSnapshot[], { phone }: ContactSnapshot) {
  return contacts.find((contact) => contact.phone === phone);
}

/** Returns one sentence per difference. Contacts are matched by phone number. */
export function describeContactChanges(
  t: Translator,
  oldContacts: ContactSnapshot[],
  newContacts: ContactSnapshot[],
): string[] {
  const sentences = oldContacts
    .filter((contact) => !findByPhone(newContacts, contact))
    .map((contact) => t('eventDetails.contactRemoved', { contact: formatContact(t, contact) }));

  for (const contact of newContacts) {
    const previous = findByPhone(oldContacts, contact);
    const oldContact = previous && formatContact(t, previous);
    const newContact = formatContact(t, contact);
    if (!oldContact) sentences.push(t('eventDetails.contactAdded', { contact: newContact }));
    else if (oldContact !== newContact) {
      sentences.push(t('eventDetails.contactChanged', { oldContact, newContact }));
    }
  }

  const oldOrder = oldContacts.filter((contact) => findByPhone(newContacts, contact));
  const newOrder = newContacts.filter((contact) => findByPhone(oldContacts, contact));
  if (oldOrder.some((contact, index) => contact.phone !== newOrder[index]?.phone)) {
    sentences.push(
      t('eventDetails.settingChanged', {
        setting: t('eventDetails.contactOrder'),
        oldValue: oldContacts.map((contact) => contact.label).join(', '),
        newValue: newContacts.map((contact) => contact.label).join(', '),
      }),
    );
  }
  return sentences;
}
