import type { Incident } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { Banner, useAnnouncement } from '../../../components';
import {
  isReached,
  listContactRecipients,
  listMemberRecipients,
  type Recipient,
} from './recipients';

const joinNames = (recipients: Recipient[]) => recipients.map(({ name }) => name).join(', ');

/** Who is coming and who has been alerted. */
export function ResponseSummary({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const recipients = [...listMemberRecipients(incident), ...listContactRecipients(incident)];
  const responders = recipients.filter(({ status }) => status === 'responding');
  const reachedRecipients = recipients.filter(isReached);
  const respondersText =
    responders.length > 0
      ? t('incident.onTheWay', { count: responders.length, names: joinNames(responders) })
      : undefined;
  useAnnouncement(respondersText);
  if (reachedRecipients.length === 0) {
    return (
      <Banner
        testID="response-summary"
        tone="warning"
        title={t(recipients.length > 0 ? 'incident.nobodyReached' : 'incident.nobodyToAlert')}
      />
    );
  }
  return (
    <Banner
      testID="response-summary"
      tone={respondersText ? 'success' : 'primary'}
      icon={respondersText ? 'navigation' : 'users'}
      title={respondersText ?? t('incident.nobodyOnTheWay')}
      message={t('incident.alerted', { names: joinNames(reachedRecipients) })}
    />
  );
}
