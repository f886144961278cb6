import { signInSchema, type Language } from '@vakta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInMutation } from '../../api/accountsApi';
import { Button, FormPasswordField, Logo, Screen, Stack, Text } from '../../components';
import { useSchemaForm } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { FormCard } from '../shared/FormCard';
import { EmailField } from './accountFields';
import { LanguageChips } from './LanguageChips';
import { useCompleteSignIn } from './useCompleteSignIn';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const [selectedLanguage, setSelectedLanguage] = useState<Language>();
  const completeSignIn = useCompleteSignIn(selectedLanguage);
  const [signIn] = useSignInMutation();
  const { control, form, ...submission } = useSchemaForm(signInSchema, {
    defaultValues: { email: '', password: '' },
    onSubmit: (values) => signIn(values).unwrap().then(completeSignIn),
    fieldByErrorCode: { invalid_credentials: 'password' },
  });

  return (
    <Screen isCentered>
      <Stack align="center" gap={8} style={{ paddingVertical: 8 }}>
        <Logo size={64} />
        <Text variant="title" align="center" role="heading" aria-level={1}>
          {t('auth.welcome')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('auth.tagline')}
        </Text>
      </Stack>
      <FormCard submitLabel={t('auth.signIn')} submission={submission}>
        <EmailField
          control={control}
          name="email"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <Stack gap={0}>
          <FormPasswordField
            control={control}
            name="password"
            label={t('auth.fields.password')}
            enterKeyHint="go"
            onSubmitEditing={submission.submitForm}
          />
          <Stack align="flex-end" style={{ marginBottom: -12, marginRight: -12 }}>
            <Button
              label={t('auth.forgotPassword')}
              variant="text"
              isCompact
              onPress={() =>
                navigation.navigate('PasswordReset', {
                  email: form.getValues('email'),
                  selectedLanguage,
                })
              }
            />
          </Stack>
        </Stack>
      </FormCard>
      <Button
        label={t('auth.sms.action')}
        icon="message-square"
        variant="outline"
        onPress={() => navigation.navigate('SmsSignIn', { selectedLanguage })}
      />
      <Button
        label={t('auth.signUp.action')}
        icon="user-plus"
        variant="tinted"
        onPress={() => navigation.navigate('SignUp')}
      />
      <Stack align="center">
        <LanguageChips onChange={setSelectedLanguage} />
      </Stack>
    </Screen>
  );
}
