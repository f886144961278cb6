import { formatPhone, type AlarmContact } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useTestContactMutation } from '../../api/contactsApi';
import { useToast } from '../../hooks';
import { ConfirmedActionRow } from '../shared/ConfirmedActionRow';

export function ContactTestRow({
  contact,
  isDisabled,
}: {
  contact: AlarmContact;
  isDisabled: boolean;
}) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [testContact] = useTestContactMutation();
  const { label } = contact;

  async function sendTest(): Promise<void> {
    await testContact(contact).unwrap();
    showToast(t('panelSettings.contacts.testQueued', { label }));
  }

  return (
    <ConfirmedActionRow
      icon="send"
      title={t('panelSettings.contacts.test')}
      question={t('panelSettings.contacts.testQuestion', { label })}
      message={t('panelSettings.contacts.testMessage', { phone: formatPhone(contact.phone) })}
      isDisabled={isDisabled}
      onConfirm={sendTest}
    />
  );
}
