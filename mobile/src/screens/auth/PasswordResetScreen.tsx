import { passwordResetConfirmSchema } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import {
  useConfirmPasswordResetMutation,
  useRequestPasswordResetMutation,
} from '../../api/accountsApi';
import { Screen } from '../../components';
import type { ScreenProps } from '../routeTypes';
import { CodeFlow } from './codes/CodeFlow';
import { useCompleteSignIn } from './useCompleteSignIn';

export function PasswordResetScreen({ navigation, route }: ScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const completeSignIn = useCompleteSignIn(route.params.selectedLanguage);
  const [requestReset] = useRequestPasswordResetMutation();
  const [confirmReset] = useConfirmPasswordResetMutation();
  return (
    <Screen
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle')}
      onBack={navigation.goBack}
    >
      <CodeFlow
        kind="email"
        defaultAddress={route.params.email}
        schema={passwordResetConfirmSchema}
        submitLabel={t('auth.reset.submit')}
        requestCode={(email) => requestReset({ email }).unwrap()}
        confirmCode={(values) => confirmReset(values).unwrap().then(completeSignIn)}
      />
    </Screen>
  );
}
