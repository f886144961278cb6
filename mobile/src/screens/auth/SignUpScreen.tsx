import { MIN_PASSWORD_LENGTH, signUpSchema } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { accountsApi } from '../../api/accountsApi';
import { FormPasswordField, FormTextField, Screen } from '../../components';
import { useAppDispatch, useLanguage, useSchemaForm } from '../../hooks';
import { startSession } from '../../store/sessionThunks';
import type { ScreenProps } from '../routeTypes';
import { FormCard } from '../shared/FormCard';
import { INPUT_PROPS } from './inputProps';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [signUp] = accountsApi.useSignUpMutation();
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
        <FormTextField
          control={control}
          name="name"
          label={t('auth.fields.name')}
          hint={t('auth.fields.nameHint')}
          {...INPUT_PROPS.name}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormTextField
          control={control}
          name="email"
          label={t('auth.fields.email')}
          {...INPUT_PROPS.email}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormPasswordField
          control={control}
          name="password"
          label={t('auth.fields.password')}
          hint={t('auth.fields.passwordHint', { min: MIN_PASSWORD_LENGTH })}
          isNew
          enterKeyHint="go"
          onSubmitEditing={submission.submitForm}
        />
      </FormCard>
    </Screen>
  );
}
