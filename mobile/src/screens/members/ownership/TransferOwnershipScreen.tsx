import { formatPhone } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useTransferOwnershipMutation } from '../../../api/systemsApi';
import { Avatar, EmptyState, RowGroup, Screen } from '../../../components';
import { useToast } from '../../../hooks';
import type { ScreenProps } from '../../routeTypes';
import { ConfirmedActionRow } from '../../shared/ConfirmedActionRow';
import { getMemberName, useMembers } from '../useMembers';

export function TransferOwnershipScreen({ navigation, route }: ScreenProps<'TransferOwnership'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { members, fallback } = useMembers();
  const [transferOwnership] = useTransferOwnershipMutation();
  const candidates = members?.filter(({ status, role }) => status === 'active' && role !== 'owner');

  return (
    <Screen
      title={t('members.transfer.title')}
      subtitle={t('members.transfer.subtitle')}
      onBack={navigation.goBack}
    >
      {fallback}
      {candidates?.length === 0 && (
        <EmptyState
          icon="users"
          title={t('members.transfer.emptyTitle')}
          message={t('members.transfer.emptyMessage')}
          actionLabel={t('members.invite.title')}
          onAction={() => navigation.navigate('InviteMember', route.params)}
        />
      )}
      {!!candidates?.length && (
        <RowGroup>
          {candidates.map((member) => {
            const name = getMemberName(member);
            return (
              <ConfirmedActionRow
                key={member.id}
                leading={<Avatar name={name} />}
                title={name}
                subtitle={formatPhone(member.inviteTarget)}
                hasChevron
                question={t('members.transfer.question', { name })}
                message={t('members.transfer.message')}
                confirmLabel={t('members.transfer.title')}
                onConfirm={async () => {
                  await transferOwnership(member).unwrap();
                  showToast(t('members.transfer.done', { name }));
                  navigation.goBack();
                }}
              />
            );
          })}
        </RowGroup>
      )}
    </Screen>
  );
}
