import { signUpSchema } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useSignUpMutation } from '../../api/accountsApi';
import { Screen } from '../../components';
import { useAppDispatch, useLanguage, useSchemaForm } from '../../hooks';
import { startSession } from '../../store/sessionThunks';
import type { ScreenProps } from '../routeTypes';
import { FormCard } from '../shared/FormCard';
import { EmailField, NameField, NewPasswordField } from './accountFields';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [signUp] = useSignUpMutation();
  const { control, form, ...submission } = useSchemaForm(signUpSchema, {
    defaultValues: { name: '', email: '', password: '' },
    onSubmit: async (values) =>
      dispatch(startSession(await signUp({ ...values, language }).unwrap())),
    fieldByErrorCode: { email_taken: 'email' },
  });

  return (
    <Screen
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      onBack={navigation.goBack}
    >
      <FormCard submitLabel={t('auth.signUp.submit')} submission={submission}>
        <NameField
          control={control}
          name="name"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField
          control={control}
          name="email"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={control}
          name="password"
          label={t('auth.fields.password')}
          enterKeyHint="go"
          onSubmitEditing={submission.submitForm}
        />
      </FormCard>
    </Screen>
  );
}
