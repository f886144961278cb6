import { verificationConfirmSchema, type VerificationConfirmRequest } from '@vakta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useConfirmVerificationMutation,
  useRequestVerificationMutation,
} from '../../api/accountsApi';
import { membersApi } from '../../api/membersApi';
import { OptionChips, Screen } from '../../components';
import { useAppDispatch, useAppSelector, useToast } from '../../hooks';
import { selectUser, userUpdated } from '../../store/slices/sessionSlice';
import { CodeFlow } from '../auth/codes/CodeFlow';
import type { ScreenProps } from '../routeTypes';

export function VerifyAddressScreen({ navigation, route }: ScreenProps<'VerifyAddress'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { email, isEmailVerified } = useAppSelector(selectUser) ?? {};
  const [kind, setKind] = useState(route.params.kind ?? (isEmailVerified ? 'phone' : 'email'));
  const [requestVerification] = useRequestVerificationMutation();
  const [confirmVerification] = useConfirmVerificationMutation();
  const purpose = route.params.kind ?? 'invitation';

  async function confirmCode(values: VerificationConfirmRequest): Promise<void> {
    dispatch(userUpdated(await confirmVerification(values).unwrap()));
    dispatch(membersApi.util.invalidateTags(['Invitations']));
    showToast(t(`profile.verify.${kind}.done`));
    navigation.goBack();
  }

  return (
    <Screen
      title={t(`profile.verify.${purpose}.title`)}
      subtitle={t(`profile.verify.${purpose}.subtitle`)}
      onBack={navigation.goBack}
    >
      <CodeFlow
        key={kind}
        kind={kind}
        defaultAddress={kind === 'email' && !isEmailVerified ? email : null}
        schema={verificationConfirmSchema}
        submitLabel={t('profile.verify.submit')}
        requestCode={(address) => requestVerification({ [kind]: address }).unwrap()}
        confirmCode={confirmCode}
      >
        {purpose === 'invitation' && (
          <OptionChips
            label={t('profile.verify.invitation.channel')}
            options={
              [
                { value: 'email', label: t('profile.verify.invitation.byEmail'), icon: 'mail' },
                {
                  value: 'phone',
                  label: t('profile.verify.invitation.bySms'),
                  icon: 'message-square',
                },
              ] as const
            }
            value={kind}
            onChange={setKind}
          />
        )}
      </CodeFlow>
    </Screen>
  );
}
