import { smsVerifySchema } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useRequestSmsCodeMutation, useVerifySmsCodeMutation } from '../../api/accountsApi';
import { Screen } from '../../components';
import { useLanguage } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { CodeFlow } from './codes/CodeFlow';
import { useCompleteSignIn } from './useCompleteSignIn';

export function SmsSignInScreen({ navigation, route }: ScreenProps<'SmsSignIn'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const completeSignIn = useCompleteSignIn(route.params.selectedLanguage);
  const [requestSmsCode] = useRequestSmsCodeMutation();
  const [verifySmsCode] = useVerifySmsCodeMutation();
  return (
    <Screen
      title={t('auth.sms.title')}
      subtitle={t('auth.sms.subtitle')}
      onBack={navigation.goBack}
    >
      <CodeFlow
        kind="phone"
        schema={smsVerifySchema}
        submitLabel={t('auth.signIn')}
        requestCode={(phone) => requestSmsCode({ phone, language }).unwrap()}
        confirmCode={(values) =>
          verifySmsCode({ ...values, language })
            .unwrap()
            .then(completeSignIn)
        }
      />
    </Screen>
  );
}
