import { useNavigation } from '@react-navigation/native';
import { formatPhone, updateMemberSchema, type Membership } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useRemoveMemberMutation, useUpdateMemberMutation } from '../../api/membersApi';
import { EmptyState, RowGroup, Screen } from '../../components';
import { useSchemaForm, useToast } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { ConfirmedActionRow } from '../shared/ConfirmedActionRow';
import { SubmitButton } from '../shared/SubmitButton';
import { UnsavedChangesGuard } from '../shared/UnsavedChangesGuard';
import { AccessFields } from './AccessFields';
import { getMemberName, useMembers } from './useMembers';

function MemberEditor({ member }: { member: Membership }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const [updateMember] = useUpdateMemberMutation();
  const [removeMember, removal] = useRemoveMemberMutation();
  const { id, systemId, status, role, expiresAt } = member;
  const name = getMemberName(member);

  async function closeAfterRequest(request: Promise<unknown>, message: string): Promise<void> {
    await request;
    showToast(message);
    navigation.goBack();
  }

  const { control, hasUnsavedChanges, ...submission } = useSchemaForm(updateMemberSchema, {
    defaultValues: { role, expiresAt },
    onSubmit: (values) =>
      closeAfterRequest(updateMember({ ...values, id, systemId }).unwrap(), t('common.saved')),
  });

  return (
    <Screen
      title={status === 'active' ? name : t('members.invitation')}
      subtitle={formatPhone(member.inviteTarget)}
      onBack={navigation.goBack}
      footer={<SubmitButton label={t('common.save')} submission={submission} />}
    >
      <AccessFields control={control} />
      <RowGroup>
        <ConfirmedActionRow
          icon="user-x"
          isDestructive
          title={t(`members.remove.${status}.action`)}
          question={t(`members.remove.${status}.question`)}
          message={t(`members.remove.${status}.message`, { name })}
          onConfirm={() =>
            closeAfterRequest(removeMember(member).unwrap(), t(`members.remove.${status}.done`))
          }
        />
      </RowGroup>
      <UnsavedChangesGuard
        isActive={hasUnsavedChanges && !removal.isLoading && !removal.isSuccess}
      />
    </Screen>
  );
}

export function MemberDetailScreen({ navigation, route }: ScreenProps<'MemberDetail'>) {
  const { t } = useTranslation();
  const { members, fallback } = useMembers();
  const member = members?.find(({ id }) => id === route.params.membershipId);
  // The key restarts the form when someone else changes this member.
  if (member) return <MemberEditor key={`${member.role} ${member.expiresAt}`} member={member} />;
  return (
    <Screen onBack={navigation.goBack}>
      {fallback ?? <EmptyState icon="user-x" title={t('members.notFound')} />}
    </Screen>
  );
}
