import { changePasswordSchema } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useChangePasswordMutation } from '../../api/accountsApi';
import { FormPasswordField, Screen } from '../../components';
import { useAppDispatch, useAppSelector, useSchemaForm, useToast } from '../../hooks';
import { selectUser, userUpdated } from '../../store/slices/sessionSlice';
import { NewPasswordField } from '../auth/accountFields';
import type { ScreenProps } from '../routeTypes';
import { FormCard } from '../shared/FormCard';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { hasPassword, isEmailVerified } = useAppSelector(selectUser) ?? {};
  const [changePassword] = useChangePasswordMutation();
  const { control, form, ...submission } = useSchemaForm(changePasswordSchema, {
    defaultValues: { currentPassword: hasPassword ? '' : undefined, password: '' },
    async onSubmit(values) {
      dispatch(userUpdated(await changePassword(values).unwrap()));
      showToast(t('profile.password.done'));
      navigation.goBack();
    },
    fieldByErrorCode: { incorrect_password: 'currentPassword' },
  });

  return (
    <Screen
      title={t(hasPassword ? 'profile.password.change' : 'profile.password.set')}
      subtitle={hasPassword ? t('auth.reset.subtitle') : undefined}
      onBack={navigation.goBack}
    >
      <FormCard submitLabel={t('common.save')} submission={submission}>
        {hasPassword && (
          <FormPasswordField
            control={control}
            name="currentPassword"
            label={t('profile.password.current')}
            hint={t(
              isEmailVerified
                ? 'profile.password.forgotten'
                : 'profile.password.forgottenUnverified',
            )}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
        )}
        <NewPasswordField
          control={control}
          name="password"
          onSubmitEditing={submission.submitForm}
        />
      </FormCard>
    </Screen>
  );
}
