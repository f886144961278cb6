import { DAY_SEC, INVITATION_LIFETIME_SEC, inviteMemberSchema } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useInviteMemberMutation } from '../../api/membersApi';
import { Card, Screen } from '../../components';
import { useSchemaForm, useServices, useToast } from '../../hooks';
import { EmailField } from '../auth/accountFields';
import type { ScreenProps } from '../routeTypes';
import { SubmitButton } from '../shared/SubmitButton';
import { UnsavedChangesGuard } from '../shared/UnsavedChangesGuard';
import { AccessFields } from './AccessFields';

export function InviteMemberScreen({ navigation, route }: ScreenProps<'InviteMember'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { region } = useServices().device.getLocale();
  const [inviteMember] = useInviteMemberMutation();
  const { control, hasUnsavedChanges, ...submission } = useSchemaForm(inviteMemberSchema, {
    defaultValues: { inviteTarget: '', region, role: 'arm' as const, expiresAt: null },
    async onSubmit(values) {
      await inviteMember({ ...values, systemId: route.params.systemId }).unwrap();
      showToast(t('members.invite.done'));
      navigation.goBack();
    },
    fieldByErrorCode: { already_member: 'inviteTarget' },
  });

  return (
    <Screen
      title={t('members.invite.title')}
      onBack={navigation.goBack}
      footer={<SubmitButton label={t('members.invite.submit')} submission={submission} />}
    >
      <Card>
        <EmailField
          control={control}
          name="inviteTarget"
          label={t('members.invite.address')}
          hint={t('members.invite.hint', { dayCount: INVITATION_LIFETIME_SEC / DAY_SEC })}
          autoComplete="off"
        />
      </Card>
      <AccessFields control={control} />
      <UnsavedChangesGuard isActive={hasUnsavedChanges} />
    </Screen>
  );
}
