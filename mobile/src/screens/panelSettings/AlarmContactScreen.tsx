import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../routeTypes';
import { ContactForm } from './ContactForm';
import { SettingsFrame } from './SettingsFrame';
import { useContacts } from './useContacts';

export function AlarmContactScreen({ route }: ScreenProps<'AlarmContact'>) {
  const { t } = useTranslation();
  const { contacts, fallback } = useContacts();
  return (
    <SettingsFrame
      title={t(
        route.params.contactId ? 'panelSettings.contacts.edit' : 'panelSettings.contacts.add',
      )}
    >
      {contacts ? <ContactForm {...route.params} contacts={contacts} /> : fallback}
    </SettingsFrame>
  );
}
