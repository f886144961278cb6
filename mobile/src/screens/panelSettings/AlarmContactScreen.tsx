import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../routeTypes';
import { ContactForm } from './ContactForm';
import { SettingsFrame } from './SettingsFrame';
import { useContacts } from './useContacts';

export function AlarmContactScreen({ route }: ScreenProps<'AlarmContact'>) {
  const { t } = useTranslation();
  const { contacts, fallback } = useContacts();
  const title = t(`panelSettings.contacts.${route.params.contactId ? 'edit' : 'add'}`);
  if (!contacts) return <SettingsFrame title={title}>{fallback}</SettingsFrame>;
  return <ContactForm {...route.params} title={title} contacts={contacts} />;
}
