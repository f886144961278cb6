import { useNavigation } from '@react-navigation/native';
import { formatPhone, MAX_CONTACT_COUNT } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { Avatar, joinDetails, Row, RowGroup, SectionLabel, SectionNote } from '../../components';
import { useSystemStatus } from '../../hooks';
import { useContacts } from './useContacts';

export function ContactList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system, contactCount } = useSystemStatus();
  const { contacts, fallback } = useContacts();
  const openContact = (contactId?: string) =>
    navigation.navigate('AlarmContact', { systemId: system.id, contactId });

  return (
    <>
      <SectionLabel
        title={t('panelSettings.contacts.title')}
        detail={t('common.countOfMax', { current: contactCount, max: MAX_CONTACT_COUNT })}
      />
      {contacts ? (
        <RowGroup>
          {contacts.map(({ id, label, phone, channels }, index) => (
            <Row
              key={id}
              testID="contact-row"
              leading={<Avatar name={String(index + 1)} />}
              title={label}
              subtitle={`${formatPhone(phone)}\n${joinDetails(...channels.map((channel) => t(`names.contactChannels.${channel}`)))}`}
              onPress={() => openContact(id)}
            />
          ))}
          {contacts.length < MAX_CONTACT_COUNT && (
            <Row
              icon="plus"
              title={t('panelSettings.contacts.add')}
              onPress={() => openContact()}
            />
          )}
        </RowGroup>
      ) : (
        fallback
      )}
      <SectionNote text={t('panelSettings.contacts.explanation')} />
    </>
  );
}
