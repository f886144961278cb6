import { useIsFocused } from '@react-navigation/native';
import type { Invitation } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useAnswerInvitationMutation, useListInvitationsQuery } from '../../api/membersApi';
import {
  Button,
  ButtonRow,
  Card,
  IconBadge,
  Inline,
  Pill,
  Stack,
  Text,
  useIsLargeText,
} from '../../components';
import { useAppDispatch, useAppSelector, useFormatters, useToast } from '../../hooks';
import { selectIsInForeground } from '../../store/slices/connectionSlice';
import { fetchSystems } from '../../store/systemThunks';
import { ROLE_ICONS } from './RoleOptions';

const POLL_INTERVAL_MS = 5000;

function InvitationCard({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const dispatch = useAppDispatch();
  const { formatDate } = useFormatters();
  const { showToast, showError } = useToast();
  const [answerInvitation, { isLoading, isSuccess, originalArgs }] = useAnswerInvitationMutation();
  const { id, systemName, inviterName, role, expiresAt, timeZone } = invitation;
  const isAnswered = isLoading || isSuccess;

  async function sendAnswer(answer: 'accept' | 'decline'): Promise<void> {
    const { error } = await answerInvitation({ id, answer });
    if (error) return showError(error);
    showToast(t(`members.invitations.${answer}.done`, { systemName }));
    await dispatch(fetchSystems());
  }

  return (
    <Card testID="invitation-card">
      <Inline>
        {!isLargeText && <IconBadge icon="mail" size={48} />}
        <Stack gap={0} isFlexible>
          <Text variant="button">{systemName}</Text>
          <Text variant="secondary">
            {t('members.invitations.from', { name: inviterName ?? t('names.formerMember') })}
          </Text>
        </Stack>
      </Inline>
      <Inline gap={8} isWrapping>
        <Pill icon={ROLE_ICONS[role]} tone="primary" label={t(`names.roles.${role}`)} />
        {!!expiresAt && (
          <Pill
            icon="calendar"
            tone="neutral"
            label={t('members.invitations.until', { date: formatDate(expiresAt, timeZone) })}
          />
        )}
      </Inline>
      <Text variant="secondary">{t(`members.roleDescriptions.${role}`)}</Text>
      <ButtonRow>
        {(['accept', 'decline'] as const).map((answer) => (
          <Button
            key={answer}
            label={t(`members.invitations.${answer}.action`)}
            variant={answer === 'accept' ? 'filled' : 'outline'}
            isPending={isAnswered && originalArgs?.answer === answer}
            isDisabled={isAnswered}
            onPress={() => sendAnswer(answer)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}

export function InvitationList() {
  const isFocused = useIsFocused();
  const isInForeground = useAppSelector(selectIsInForeground);
  const { data } = useListInvitationsQuery(undefined, {
    skip: !isFocused || !isInForeground,
    pollingInterval: POLL_INTERVAL_MS,
  });
  return data?.items.map((invitation) => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}
