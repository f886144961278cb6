import type { Delivery, Incident } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Inline,
  joinDetails,
  Pill,
  Row,
  RowDetails,
  RowGroup,
  SectionLabel,
  Text,
} from '../../../components';
import { useFormatters, useSystemStatus } from '../../../hooks';
import type { Tone } from '../../../theme';
import {
  getDeliveryStatus,
  listContactRecipients,
  listMemberRecipients,
  type RecipientStatus,
} from './recipients';

const TONE_BY_STATUS: Record<RecipientStatus, Tone> = {
  responding: 'success',
  acknowledged: 'success',
  answered: 'success',
  delivered: 'success',
  push_sent: 'primary',
  sent: 'primary',
  queued: 'neutral',
  pending: 'warning',
  calling: 'warning',
  busy: 'warning',
  no_answer: 'warning',
  push_off: 'warning',
  failed: 'error',
  cancelled: 'neutral',
  not_notified: 'neutral',
};

function StatusPill({ status }: { status: RecipientStatus }) {
  const { t } = useTranslation();
  return <Pill tone={TONE_BY_STATUS[status]} label={t(`incident.statuses.${status}`)} />;
}

export function MemberRecipientList({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const { timeZone } = useSystemStatus().system;
  const { formatTime } = useFormatters();
  const members = listMemberRecipients(incident);
  if (members.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('members.title')} />
      <RowGroup>
        {members.map(({ id, name, status, updatedAt }) => (
          <Row
            key={id}
            testID="incident-member"
            leading={<Avatar name={name} />}
            title={name}
            subtitle={updatedAt && formatTime(updatedAt, timeZone)}
            isWrapping
            trailing={<StatusPill status={status} />}
          />
        ))}
      </RowGroup>
    </>
  );
}

function AttemptLine({ attempt }: { attempt: Delivery }) {
  const { t } = useTranslation();
  const { timeZone } = useSystemStatus().system;
  const { formatTime } = useFormatters();
  const channel = attempt.channel === 'voice' ? 'voice' : 'sms';
  return (
    <Inline justify="space-between" align="flex-start">
      <Text variant="secondary">
        {joinDetails(
          attempt.purpose === 'resolved'
            ? t('incident.followUpSms')
            : t(`names.contactChannels.${channel}`),
          t(`incident.statuses.${getDeliveryStatus(attempt)}`),
        )}
      </Text>
      <Text variant="secondary" style={{ flexShrink: 0 }}>
        {formatTime(attempt.updatedAt, timeZone)}
      </Text>
    </Inline>
  );
}

export function ContactRecipientList({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const contacts = listContactRecipients(incident);
  return (
    <>
      <SectionLabel title={t('panelSettings.contacts.title')} />
      <RowGroup>
        {contacts.length === 0 && (
          <Row icon="phone-off" tone="neutral" title={t('incident.noContacts')} />
        )}
        {contacts.map(({ id, name, status, attempts }, index) => (
          <View key={id} testID="incident-contact">
            <Row
              leading={<Avatar name={String(index + 1)} />}
              title={name}
              isWrapping
              trailing={<StatusPill status={status} />}
            />
            <RowDetails>
              {attempts.map((attempt) => (
                <AttemptLine key={attempt.id} attempt={attempt} />
              ))}
            </RowDetails>
          </View>
        ))}
      </RowGroup>
    </>
  );
}
